/** `listen` returns its own cancel function, and `send` resolves when every listener has. */
export function createChannel() {
  const listeners = new Set();
  return {
    listen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    send: (message) => Promise.all([...listeners].map((listener) => listener(message))),
  };
}
