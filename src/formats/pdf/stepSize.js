const ITEMS_PER_STEP = 256;

/** Whether a loop over many small items should yield at this one: see text/steps.js. */
export const isStepEnd = (index) => index % ITEMS_PER_STEP === ITEMS_PER_STEP - 1;
