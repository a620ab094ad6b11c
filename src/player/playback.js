const IDLE = {
  status: 'idle',
  item: null,
  position: 0,
  sentence: null,
  word: null,
  isStarted: false,
  upNext: [],
  problem: null,
  sleep: null,
};

/**
 * The player's state, for screens and the lock screen to watch.
 * - `status` is idle, loading, playing or paused.
 * - `position` is the offset in the text that speech resumes from.
 * - `sentence` and `word` are the ranges to highlight.
 * - `isStarted` is true once the item's own text has begun to be spoken.
 * - `problem` says why it paused unasked: gated, noVoice or engine.
 */
export function createPlayback() {
  const listeners = new Set();
  const playback = {
    state: IDLE,
    update(changes) {
      const previous = playback.state;
      const next = { ...previous, ...changes };
      playback.state = next;
      listeners.forEach((listener) => listener(next, previous));
    },
    reset: () => playback.update(IDLE),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return playback;
}

export const isActive = ({ status }) => status === 'playing' || status === 'loading';
