import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

// Only a definite "no" counts, so that an unsure phone still tries.
const isOnline = ({ isConnected }) => isConnected !== false;

/**
 * Network
 * - `isOnline()` resolves to whether requests are worth trying.
 * - `onChange(listener)` passes it the new answer, and returns its own cancel function.
 */
export function createNetwork() {
  return {
    isOnline: () => getNetworkStateAsync().then(isOnline, () => true),
    onChange(listener) {
      const subscription = addNetworkStateListener((state) => listener(isOnline(state)));
      return () => subscription.remove();
    },
  };
}
