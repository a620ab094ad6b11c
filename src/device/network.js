import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

const UNMETERED = ['WIFI', 'ETHERNET'];

// Only a definite "no" counts, so that an unsure phone still tries.
const isOnline = ({ isConnected }) => isConnected !== false;

/**
 * Network
 * - `isOnline()` resolves to whether requests are worth trying.
 * - `isOnWifi()` resolves to whether the connection is Wi-Fi or a cable.
 * - `onChange(listener)` passes it the latest answer, which may be the same as the last, and
 *   returns its own cancel function.
 */
export function createNetwork({ foreground, log }) {
  const ask = () => getNetworkStateAsync().then(isOnline, log.caught('network', true));
  return {
    isOnline: ask,
    isOnWifi: () =>
      getNetworkStateAsync().then(
        ({ type }) => UNMETERED.includes(type),
        log.caught('network', false),
      ),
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
