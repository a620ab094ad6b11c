/**
 * Clock
 * - `now()` is the time in milliseconds.
 * - `after(ms, callback)` calls back once, and returns its own cancel function.
 * - `pulse()` runs the callbacks that are due. A locked Android phone stops JavaScript timers but
 *   not native events, so those call this.
 */
export function createClock(now = Date.now) {
  const waiting = new Set();

  function after(delay, callback) {
    const cancel = () => {
      clearTimeout(timer);
      waiting.delete(entry);
    };
    const fire = () => {
      cancel();
      callback();
    };
    const entry = { dueAt: now() + delay, fire };
    const timer = setTimeout(fire, delay);
    waiting.add(entry);
    return cancel;
  }

  function pulse() {
    for (const entry of [...waiting]) if (waiting.has(entry) && entry.dueAt <= now()) entry.fire();
  }

  return { now, after, pulse };
}
