import { createChannel } from './channel.js';

/**
 * Online until `setOnline(false)`, whatever the browser says. While `isWeak` it still says online,
 * but a fetch made through `carry(fetch)` gets no answer.
 */
export function createSwitchableNetwork() {
  const changes = createChannel();
  let online = true;
  const network = {
    isWeak: false,
    setWeak: (isWeak) => void (network.isWeak = isWeak),
    carry: (fetch) => (url, options) =>
      network.isWeak ? new Promise(() => {}) : fetch(url, options),
    hasWifi: true,
    isOnWifi: async () => network.hasWifi,
    isOnline: async () => online,
    onChange: changes.listen,
    setOnline(isOnline) {
      online = isOnline;
      changes.send(isOnline);
    },
  };
  return network;
}
