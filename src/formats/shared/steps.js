const ITEMS_PER_STEP = 250;

/** Runs `steps` as the part of a longer job that lies between the fractions `from` and `to`. */
export function* stepsBetween(from, to, steps) {
  let step = steps.next();
  for (; !step.done; step = steps.next()) yield from + (to - from) * step.value;
  return step.value;
}

/** Calls `visit(item, index)` for each of `items`, a few at a time. */
export function* forEachInSteps(items, visit) {
  for (let index = 0; index < items.length; index += 1) {
    if (index % ITEMS_PER_STEP === 0) yield index / items.length;
    visit(items[index], index);
  }
}
