import { stepsBetween } from '../../text/steps.js';

/** The fraction of the work that is done once the markup has been walked. */
export const WALKED = 0.8;

// Work is counted in characters, and handling an item costs about as much as this many.
const WORK_PER_ITEM = 150;
const WORK_PER_STEP = 60_000;

/** Steps that call `visit` with each of `items`, which are blocks or boxes. */
export function* eachInSteps(items, visit) {
  let work = 0;
  for (let index = 0; index < items.length; index += 1) {
    const item = items[index];
    visit(item, index);
    work += WORK_PER_ITEM + (item.pieces ? item.length + WORK_PER_ITEM * item.pieces.length : 0);
    if (work > WORK_PER_STEP) {
      yield WALKED;
      work = 0;
    }
  }
}

/** `steps` as a side job, whose own progress would set the whole job's back. */
export const withoutProgress = (steps) => stepsBetween(WALKED, WALKED, steps);
