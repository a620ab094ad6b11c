import { BLOCK_GAP, buildContent } from '../../text/content.js';
import { WALKED } from './eachInSteps.js';

const PARTS_PER_STEP = 500;
const RANGES_PER_STEP = 5000;

/** Steps that do what buildContent does. The first picture leads, unless `facts` has an `image`. */
export function* toContent(parts, facts) {
  const image = facts?.image ?? parts.find(({ type }) => type === 'image')?.src ?? null;
  let end = endOfStep(parts, 0);
  const content = buildContent(parts.slice(0, end), { ...facts, image });
  while (end < parts.length) {
    yield WALKED;
    const start = end;
    end = endOfStep(parts, start);
    append(content, buildContent(parts.slice(start, end)));
  }
  return content;
}

function endOfStep(parts, start) {
  const last = Math.min(parts.length, start + PARTS_PER_STEP);
  let end = start;
  for (let ranges = 0; end < last && ranges < RANGES_PER_STEP; end += 1) {
    ranges += parts[end].ranges?.length ?? 0;
  }
  return end;
}

function append(content, { text, blocks, ranges }) {
  const { length } = content.text;
  const gap = length > 0 && text ? BLOCK_GAP : '';
  const shift = (span) => {
    // A picture with no caption stays where the text before it ends.
    const by = span.end === 0 ? length : length + gap.length;
    span.start += by;
    span.end += by;
    return span;
  };
  content.text += gap + text;
  content.blocks.push(...blocks.map(shift));
  ranges.forEach((range) => content.ranges.push(shift(range)));
}
