/** A screen that is only data: `isAwake` is whether it is being kept on. */
export function createLocalScreen() {
  const screen = { isAwake: false, setAwake: async (isAwake) => void (screen.isAwake = isAwake) };
  return screen;
}
