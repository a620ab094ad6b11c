import { RATE } from '../config/limits.js';
import { indexAt } from '../text/content.js';
import { isSpaceAt, skipSpaces, wordAt } from '../text/words.js';

const WORDS_PER_SECOND = 2.5;

export function clampRate(rate) {
  const stepped = Math.round(rate / RATE.step) * RATE.step;
  return Number(Math.min(RATE.max, Math.max(RATE.min, stepped)).toFixed(2));
}

export function secondsLeft({ wordCount, progress }, rate) {
  return (wordCount * (1 - progress)) / (WORDS_PER_SECOND * rate);
}

/** The start of the word `seconds` of speech away from `position`. Negative goes back. */
export function positionAfterSkip({ text, blocks }, position, seconds, rate) {
  const step = seconds < 0 ? previousWordStart : nextWordStart;
  const isSpoken = (offset) => blocks[indexAt(blocks, offset)]?.isSpoken;
  // A passage that is usually skipped counts while the listener is in it.
  let isInSkipped = !isSpoken(position);
  let reached = wordAt(text, position).start;
  let wordsLeft = Math.round(Math.abs(seconds) * WORDS_PER_SECOND * rate);
  for (let at = reached, next; wordsLeft > 0 && (next = step(text, at)) !== at; at = next) {
    isInSkipped &&= !isSpoken(next);
    if (!isInSkipped && !isSpoken(next)) continue;
    reached = next;
    wordsLeft -= 1;
  }
  return reached;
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
