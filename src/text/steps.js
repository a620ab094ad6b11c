// Long work is written as a generator that yields, every few milliseconds, the fraction it has done.

const ITEMS_PER_STEP = 100;

/** The result of `steps`, in one go. */
export function runSteps(steps) {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** The result of `steps`, awaiting `onProgress(fraction)` between them so that other work gets in. */
export async function runStepsYielding(steps, onProgress) {
  let step = steps.next();
  for (; !step.done; step = steps.next()) await onProgress?.(step.value);
  return step.value;
}

/** Runs `steps` as the part of a longer job that lies between the fractions `from` and `to`. */
export function* stepsBetween(from, to, steps) {
  let step = steps.next();
  for (; !step.done; step = steps.next()) yield from + (to - from) * step.value;
  return step.value;
}

/** The same, for work that awaits `onProgress(fraction)` itself. */
export const progressBetween = (from, to, onProgress) => (fraction) =>
  onProgress?.(from + (to - from) * fraction);

/** Calls `visit(item, index)` for each of `items`, a few at a time. */
export function* forEachInSteps(items, visit) {
  for (let index = 0; index < items.length; index += 1) {
    if (index % ITEMS_PER_STEP === 0) yield index / items.length;
    visit(items[index], index);
  }
}

export function* mapInSteps(items, convert) {
  const results = [];
  yield* forEachInSteps(items, (item) => results.push(convert(item)));
  return results;
}
