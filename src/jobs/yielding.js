const LONGEST_HOLD = 15;

/** Wraps a long job's `onProgress`, so that awaiting it lets the screen draw every so often. */
export function withYielding(clock, onProgress) {
  let lastYieldAt = clock.now();
  return async (fraction) => {
    if (clock.now() - lastYieldAt < LONGEST_HOLD) return;
    onProgress?.(fraction);
    await new Promise((resolve) => clock.after(0, resolve));
    lastYieldAt = clock.now();
  };
}
