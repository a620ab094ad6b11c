import { PICK_TRIES_PER_DAY } from '../config/limits.js';
import { Outcome, RETRYABLE_OUTCOMES } from '../config/outcomes.js';
import { dayOf, startOfDay } from '../text/calendar.js';

const DAYS_BEFORE_RETRY = [1, 7, 30, 90];

/** Each failure makes a link wait longer for its next try. */
export function nextTryAt(failCount, now) {
  return startOfDay(now, DAYS_BEFORE_RETRY[Math.min(failCount, DAYS_BEFORE_RETRY.length) - 1]);
}

/**
 * Which links may be fetched for a slot after `failedTries` today. Those that failed on earlier days
 * get only half of the tries, or a run of dead ones would keep every newer save from being reached.
 */
export function pickableOutcomes(failedTries) {
  if (failedTries >= PICK_TRIES_PER_DAY) return [];
  return failedTries >= PICK_TRIES_PER_DAY / 2 ? [Outcome.PENDING] : RETRYABLE_OUTCOMES;
}

export function dayAround(now) {
  const yesterday = dayOf(startOfDay(now, -1));
  return { now, today: dayOf(now), yesterday, midnight: startOfDay(now, 1) };
}
