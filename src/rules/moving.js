import { indexAt, sectionsOf } from '../text/content.js';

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
