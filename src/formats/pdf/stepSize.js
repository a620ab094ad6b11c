const ITEMS_PER_STEP = 256;

/** Whether a loop over many small items should yield at this one: see text/steps.js. */
export const isStepEnd = (index) => index % ITEMS_PER_STEP === ITEMS_PER_STEP - 1;

/** `forEach`, in steps. */
export function* eachInSteps(items, visit) {
  for (let index = 0; index < items.length; index += 1) {
    visit(items[index], index);
    if (isStepEnd(index)) yield;
  }
}
