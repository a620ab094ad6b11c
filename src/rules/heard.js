import { secondsLeft } from './pace.js';

const HEARD_SHARE = 0.95;
const HEARD_SECONDS_LEFT = 20;

export function countsAsHeard(item, position, rate) {
  return (
    position >= item.textLength * HEARD_SHARE ||
    secondsLeft(item, position, rate) < HEARD_SECONDS_LEFT
  );
}
