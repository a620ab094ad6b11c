import { DAY, SECOND } from '../config/time.js';
import { parseDate } from '../text/parseDate.js';

const STALE_AFTER = 30 * DAY;
const UNREACHABLE_AFTER_FAILURES = 5;
// A mistaken Retry-After must not silence a feed for good.
const LONGEST_WAIT = 2 * DAY;

/** `{ since, isUnreachable }` for a feed that has stopped updating, or null for a healthy one. */
export function findSiteTrouble(site, now) {
  const since = site.newestPostAt ?? site.lastSuccessAt ?? site.followedAt;
  const isUnreachable = site.failCount >= UNREACHABLE_AFTER_FAILURES;
  const isStale = site.newestPostAt !== null && now - site.newestPostAt > STALE_AFTER;
  return isUnreachable || isStale ? { since, isUnreachable } : null;
}

/** When a Retry-After header, in seconds or as a date, allows the next request. */
export function retryTime(retryAfter, now) {
  const time = /^\d+$/.test(retryAfter) ? now + retryAfter * SECOND : parseDate(retryAfter);
  return time && Math.min(time, now + LONGEST_WAIT);
}

/** A check that seems to lie in the future was made under a wrong clock, and nothing from it holds. */
export const wasCheckedAhead = ({ lastCheckedAt }, now) => lastCheckedAt > now;

export const isDue = (site, now) => site.retryAt <= now || wasCheckedAhead(site, now);
