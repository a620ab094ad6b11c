import { appendContent, buildContent } from '../../text/content.js';
import { withoutProgress } from './eachInSteps.js';

const PARTS_PER_STEP = 500;
const RANGES_PER_STEP = 5000;

/** Steps that do what buildContent does. The first picture leads, unless `facts` has an `image`. */
export function* toContent(parts, facts) {
  const image = facts?.image ?? parts.find(({ type }) => type === 'image')?.src ?? null;
  let end = endOfStep(parts, 0);
  const content = buildContent(parts.slice(0, end), { ...facts, image });
  while (end < parts.length) {
    const start = end;
    end = endOfStep(parts, start);
    yield* withoutProgress(appendContent(content, buildContent(parts.slice(start, end))));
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
