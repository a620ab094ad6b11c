import { AppState } from 'react-native';

/**
 * Foreground
 * - `isActive()` is false while the phone is locked or another app is in front.
 * - `onReturn(listener)` calls back each time the app comes to the front, and `onLeave(listener)`
 *   each time it goes out of sight. Each returns its own cancel function.
 */
export function createForeground() {
  const on = (wanted) => (listener) => {
    const changes = AppState.addEventListener('change', (state) => state === wanted && listener());
    return () => changes.remove();
  };
  return {
    isActive: () => AppState.currentState !== 'background',
    onReturn: on('active'),
    onLeave: on('background'),
  };
}
