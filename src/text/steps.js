// Long work is written as a generator that yields, every few milliseconds, the fraction it has done.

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
