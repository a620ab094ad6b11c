import { indexAt, sectionsOf } from '../text/content.js';
import { sentenceAt, sentenceBefore } from '../text/sentences.js';

// Going back within this many characters of a start goes to the start before it.
export const JUST_STARTED = 45;

const STARTS = {
  paragraph: ({ blocks }) => blocks.filter(({ isSpoken }) => isSpoken),
  section: (content) => sectionsOf(content).filter(({ start }) => isSpokenFrom(content, start)),
};

const isSpokenFrom = ({ blocks }, offset) => blocks[indexAt(blocks, offset)]?.isSpoken;

/** Where a step of one `unit` (paragraph or section) leads from `position`. `direction` is 1 or -1. */
export function positionAfterStep(content, position, unit, direction) {
  const starts = STARTS[unit](content).map(({ start }) => start);
  if (direction > 0) return starts.find((start) => start > position) ?? position;
  const here = starts.findLastIndex((start) => start <= position);
  return starts[position - starts[here] < JUST_STARTED ? here - 1 : here] ?? 0;
}

// A listener who wants to keep a sentence reaches the button a word or two into the next.
const REACTION_LENGTH = 12;

export function sentenceJustHeard({ text, blocks }, position) {
  const current = sentenceAt(text, position);
  const earlier =
    position - current.start < REACTION_LENGTH &&
    blocks.findLast(({ isSpoken, start }) => isSpoken && start < current.start);
  return earlier ? sentenceBefore(text, Math.min(earlier.end, current.start)) : current;
}
