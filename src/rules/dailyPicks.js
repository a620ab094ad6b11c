import { PICK_TRIES_PER_DAY } from '../config/limits.js';
import { startOfDay } from '../text/calendar.js';

export const WITH_TEXT = ['full', 'summaryOnly'];
const DAYS_BEFORE_RETRY = [1, 7, 30, 90];

/** A dead domain looks like bad Wi-Fi, so each failure makes a link wait longer for its next try. */
export function nextTryAt(failCount, now) {
  return startOfDay(now, DAYS_BEFORE_RETRY[Math.min(failCount, DAYS_BEFORE_RETRY.length) - 1]);
}

/**
 * Which saves may fill a slot after `failedTries` today. Links that failed on earlier days get only
 * half of the tries, or a run of dead ones would keep every newer save from being reached.
 */
export function pickableFetchStates(failedTries) {
  if (failedTries >= PICK_TRIES_PER_DAY) return WITH_TEXT;
  return failedTries >= PICK_TRIES_PER_DAY / 2
    ? [...WITH_TEXT, 'pending']
    : [...WITH_TEXT, 'pending', 'failed'];
}
