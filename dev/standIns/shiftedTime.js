const STORAGE_KEY = 'dev.timeShift';

let shift = Number(localStorage.getItem(STORAGE_KEY));

export const shiftedNow = () => Date.now() + shift;

/** Moves the app's clock. The shift outlasts a reload, as the data written under it does. */
export function shiftTime(milliseconds) {
  shift += milliseconds;
  localStorage.setItem(STORAGE_KEY, shift);
}
