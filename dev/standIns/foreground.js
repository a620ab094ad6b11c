import { createChannel } from './channel.js';

/** In front until `setActive(false)`, which plays the part of locking the phone. */
export function createSwitchableForeground() {
  const returns = createChannel();
  const leaves = createChannel();
  let isActive = true;
  return {
    isActive: () => isActive,
    onReturn: returns.listen,
    onLeave: leaves.listen,
    setActive(isNowActive) {
      isActive = isNowActive;
      (isActive ? returns : leaves).send();
    },
  };
}
