const LONGEST_HOLD = 50;

/** Wraps a long job's `onProgress`, so that awaiting it lets the screen draw every so often. */
export function withBreathing(clock, onProgress) {
  let lastBreath = clock.now();
  return async (share) => {
    if (clock.now() - lastBreath < LONGEST_HOLD) return;
    onProgress?.(share);
    await new Promise((resolve) => clock.after(0, resolve));
    lastBreath = clock.now();
  };
}
