import { createChannel } from './channel.js';

/** Online until `setOnline(false)`, whatever the browser says. */
export function createSwitchableNetwork() {
  const changes = createChannel();
  let online = true;
  return {
    isOnline: async () => online,
    onChange: changes.listen,
    setOnline(isOnline) {
      online = isOnline;
      changes.send(isOnline);
    },
  };
}
