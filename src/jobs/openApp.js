import pLimit from 'p-limit';
import { FEEDS_AT_ONCE } from '../config/limits.js';
import { openDatabase } from '../database/openDatabase.js';

/** Makes `open(services)` run once for those services, unless it fails. */
export function sharedPerServices(open) {
  const opened = new WeakMap();
  return (services) => {
    if (!opened.has(services)) {
      opened.set(services, open(services));
      opened.get(services).catch(() => opened.delete(services));
    }
    return opened.get(services);
  };
}

/**
 * The `app` that every job takes: the services, plus
 * - `db`, the open database;
 * - `once(key, task)`, which joins a running task with that key rather than start another;
 * - `limitFeedRequests(task)`, which holds feed requests to six at once;
 * - `limitFeedWrites(task)`, which queues one feed at a time for the database, so that Play can get in.
 * The screens and the background task can share a process, and then share this too.
 */
export const openApp = sharedPerServices(async (services) => {
  const db = await openDatabase(services.sqlite);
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
    db,
    once,
    limitFeedRequests: pLimit(FEEDS_AT_ONCE),
    limitFeedWrites: pLimit(1),
  };
});
