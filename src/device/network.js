import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

// Only a definite "no" counts, so that an unsure phone still tries.
const isOnline = ({ isConnected }) => isConnected !== false;

/**
 * Network
 * - `isOnline()` resolves to whether requests are worth trying.
 * - `onChange(listener)` passes it the latest answer, which may be the same as the last, and
 *   returns its own cancel function.
 */
export function createNetwork({ foreground, log }) {
  const ask = () => getNetworkStateAsync().then(isOnline, log.caught('network', true));
  return {
    isOnline: ask,
    onChange(listener) {
      const changes = addNetworkStateListener((state) => listener(isOnline(state)));
      // Android tells a dozing app that it has no network, and sends no event when it wakes.
      const cancelReturns = foreground.onReturn(() => ask().then(listener));
      return () => {
        changes.remove();
        cancelReturns();
      };
    },
  };
}
