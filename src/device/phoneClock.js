import { AppState } from 'react-native';
import { createClock } from './clock.js';

/** The Clock, except that out of sight a pause to let the screen draw waits for no timer. */
export function createPhoneClock() {
  const clock = createClock();
  AppState.addEventListener('change', clock.pulse);

  function after(delay, callback) {
    if (delay <= 0 && AppState.currentState === 'background') Promise.resolve().then(clock.pulse);
    return clock.after(delay, callback);
  }

  return { ...clock, after };
}
