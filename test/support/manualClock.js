import { NOW } from './content.js';

/** A clock with no timers, like a locked Android phone's. Time passes only when a test says so. */
export function createManualClock(time = NOW) {
  const waiting = new Set();
  const nextDue = (limit) =>
    [...waiting].filter(({ dueAt }) => dueAt <= limit).sort((a, b) => a.dueAt - b.dueAt)[0];

  function advance(delay) {
    const end = time + delay;
    for (let entry = nextDue(end); entry; entry = nextDue(end)) {
      waiting.delete(entry);
      time = Math.max(time, entry.dueAt);
      entry.callback();
    }
    time = Math.max(time, end);
  }

  return {
    now: () => time,
    after(delay, callback) {
      const entry = { dueAt: time + delay, callback };
      waiting.add(entry);
      return () => waiting.delete(entry);
    },
    pulse: () => advance(0),
    /** Lets time pass, running each callback as it falls due. */
    advance,
    /** Changes the time and runs nothing. */
    set: (next) => (time = next),
  };
}
