import { createClock } from './clock.js';

/** The Clock, except that out of sight a pause to let the screen draw waits for no timer. */
export function createPhoneClock({ foreground }) {
  const clock = createClock();
  foreground.onReturn(clock.pulse);
  foreground.onLeave(clock.pulse);

  function after(delay, callback) {
    if (delay <= 0 && !foreground.isActive()) Promise.resolve().then(clock.pulse);
    return clock.after(delay, callback);
  }

  return { ...clock, after };
}
