import { RATE } from '../config/limits.js';
import { isSpaceAt, skipSpaces, wordAt } from '../text/words.js';

const WORDS_PER_SECOND = 2.5;

export function clampRate(rate) {
  const stepped = Math.round(rate / RATE.step) * RATE.step;
  return Number(Math.min(RATE.max, Math.max(RATE.min, stepped)).toFixed(2));
}

export function secondsLeft({ wordCount, textLength }, position, rate) {
  const wordsLeft = textLength ? wordCount * (1 - position / textLength) : 0;
  return wordsLeft / (WORDS_PER_SECOND * rate);
}

export function minutesLeft(item, rate) {
  return Math.max(1, Math.round(secondsLeft(item, item.position, rate) / 60));
}

/** The start of the word `seconds` of speech away from `position`. Negative goes back. */
export function positionAfterSkip(text, position, seconds, rate) {
  const step = seconds < 0 ? previousWordStart : nextWordStart;
  let { start } = wordAt(text, position);
  for (let words = Math.round(Math.abs(seconds) * WORDS_PER_SECOND * rate); words > 0; words -= 1) {
    start = step(text, start);
  }
  return start;
}

function nextWordStart(text, start) {
  const next = skipSpaces(text, wordAt(text, start).end);
  return next < text.length ? next : start;
}

function previousWordStart(text, start) {
  let index = start - 1;
  while (isSpaceAt(text, index)) index -= 1;
  return index < 0 ? start : wordAt(text, index).start;
}
