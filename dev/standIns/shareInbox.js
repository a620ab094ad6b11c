/** `share(payload)` plays the part of the share sheet. Shares wait until someone listens. */
export function createLocalShareInbox() {
  const waiting = [];
  let listener = null;

  async function deliver() {
    while (listener && waiting.length > 0) await listener(waiting.shift());
  }

  return {
    onShare(newListener) {
      listener = newListener;
      Promise.resolve().then(deliver);
      return () => {
        if (listener === newListener) listener = null;
      };
    },
    share(payload) {
      waiting.push(payload);
      return deliver();
    },
  };
}
