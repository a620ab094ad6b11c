import { addEventListener } from 'expo-linking';

/**
 * Calls `collect` whenever a link or share may be waiting, and returns its own cancel function.
 * No event announces one that launched the app, or that made Android build a new activity for a
 * process that was still running.
 */
export function onArrival(foreground, collect) {
  let isListening = true;
  Promise.resolve().then(() => isListening && collect());
  const links = addEventListener('url', () => collect());
  const cancelReturns = foreground.onReturn(collect);
  return () => {
    isListening = false;
    links.remove();
    cancelReturns();
  };
}
