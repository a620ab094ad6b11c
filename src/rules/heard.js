import { RATE } from '../config/limits.js';
import { secondsLeft } from './pace.js';

const HEARD_FRACTION = 0.95;
const HEARD_SECONDS_LEFT = 20;

/** Where Play starts an item. One that was left in its last lines starts again. */
export function resumePosition(item) {
  const isFinished = item.listenState === 'heard' && countsAsHeard(item, item.position, RATE.max);
  return isFinished ? 0 : item.position;
}

export function countsAsHeard(item, position, rate) {
  return (
    position >= item.textLength * HEARD_FRACTION ||
    secondsLeft(item, position, rate) < HEARD_SECONDS_LEFT
  );
}
