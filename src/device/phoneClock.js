import { MediaControl } from 'expo-media-control';
import { Platform } from 'react-native';
import { createClock } from './clock.js';

// Any cheap native call would do: its answer queues behind the native events that are waiting.
const nativeRoundTrip = () => MediaControl.isEnabled();

/** The Clock, whose `after(0)` lets native events in even while Android has stopped the timers. */
export function createPhoneClock({ foreground }) {
  const clock = createClock();
  foreground.onReturn(clock.pulse);
  foreground.onLeave(clock.pulse);

  function after(delay, callback) {
    const areTimersStopped = Platform.OS === 'android' && !foreground.isActive();
    if (delay <= 0 && areTimersStopped) nativeRoundTrip().then(clock.pulse);
    return clock.after(delay, callback);
  }

  return { ...clock, after };
}
