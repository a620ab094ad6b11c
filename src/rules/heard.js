import { ItemKind } from '../config/itemKinds.js';
import { positionAt } from '../text/progress.js';
import { secondsLeft } from './pace.js';

const HEARD_PROGRESS = 0.95;
const HEARD_SECONDS_LEFT = 20;
const FINISHED_SECONDS_LEFT = 5;

/** Whether Play carries on from an item's place. From the last few seconds it starts again. */
export function hasPlace(item) {
  return item.position > 0 && secondsLeft(item, 1) >= FINISHED_SECONDS_LEFT;
}

export const resumePosition = (item) => (hasPlace(item) ? item.position : 0);

export function countsAsHeard(item, rate) {
  return item.progress >= HEARD_PROGRESS || secondsLeft(item, rate) < HEARD_SECONDS_LEFT;
}

/** How long Play would take to finish an item. */
export function minutesLeft(item, rate) {
  const seconds = secondsLeft(hasPlace(item) ? item : { ...item, progress: 0 }, rate);
  return Math.max(1, Math.round(seconds / 60));
}

/** Where the reader opens an item that hasn't been read by eye. A book opens at its body. */
export function openingPosition(item, content) {
  return resumePosition(item) || (item.kind === ItemKind.BOOK ? positionAt(content, 0) : 0);
}
