import pLimit from 'p-limit';
import { DOWNLOADS_AT_ONCE, FEEDS_AT_ONCE } from '../config/limits.js';
import { openDatabase } from '../database/openDatabase.js';
import { createRequestLimiter } from './feeds/requestLimiter.js';
import { createItemOpener } from './openItem.js';
import { watchSignal } from './signal.js';
import { withYielding } from './yielding.js';

/** Makes `open(services)` run once for those services, unless it fails. */
export function sharedPerServices(open) {
  const opened = new WeakMap();
  return (services, ...rest) => {
    if (!opened.has(services)) {
      opened.set(services, open(services, ...rest));
      opened.get(services).catch(() => opened.delete(services));
    }
    return opened.get(services);
  };
}

/**
 * The `app` that every job takes: the services, plus
 * - `db`, the open database;
 * - `signal`, which knows when nothing answers (see signal.js);
 * - `once(key, task)`, which joins a running task with that key rather than start another;
 * - `openItem(id)`, which gives an item with its content, to read or to hear;
 * - `limitFeedRequests(request, isUrgent)`, which holds feed requests to six at once;
 * - `limitPictures(task)`, which does the same for pictures;
 * - `limitFeedWrites(task)`, which lets one feed be read while one is stored, so that Play can get in.
 * The screens and the background task can share a process, and then share this too.
 * `onUpgrade(fraction)` is called while an older database is brought up to date.
 */
export const openApp = sharedPerServices(async (services, onUpgrade) => {
  const db = await openDatabase(services, withYielding(services.clock, onUpgrade));
  const running = new Map();

  function once(key, task) {
    if (!running.has(key))
      running.set(
        key,
        task().finally(() => running.delete(key)),
      );
    return running.get(key);
  }

  return {
    ...services,
    ...watchSignal({ ...services, db, once }),
    db,
    once,
    openItem: createItemOpener(db.forPlayer),
    limitFeedRequests: createRequestLimiter(FEEDS_AT_ONCE),
    limitFeedWrites: pLimit(2),
    limitPictures: pLimit(DOWNLOADS_AT_ONCE),
  };
});
