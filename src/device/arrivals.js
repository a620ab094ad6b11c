import { addEventListener } from 'expo-linking';
import { AppState } from 'react-native';

/** Calls back each time the app comes to the front, and returns its own cancel function. */
export function onReturn(listener) {
  const changes = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => changes.remove();
}

/**
 * Calls `collect` whenever a link or share may be waiting, and returns its own cancel function.
 * No event announces one that launched the app, or that made Android build a new activity for a
 * process that was still running.
 */
export function onArrival(collect) {
  let isListening = true;
  Promise.resolve().then(() => isListening && collect());
  const links = addEventListener('url', () => collect());
  const cancelReturns = onReturn(collect);
  return () => {
    isListening = false;
    links.remove();
    cancelReturns();
  };
}
