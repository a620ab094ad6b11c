import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'following along';

/**
 * Screen
 * `setAwake(isAwake)` keeps the screen from dimming and locking by itself, or lets it again.
 */
export function createScreen() {
  return {
    setAwake: (isAwake) => (isAwake ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG)),
  };
}
