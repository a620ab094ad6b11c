import { SECOND } from '../config/time.js';
import { wordAt } from '../text/words.js';

// 150 words a minute, to start with. Each finished sentence corrects it for the voice in use.
const FIRST_GUESS = 15 / SECOND;
const SHORTEST_SAMPLE = SECOND;

/** Guesses which word is being said, for voices that report none. It only moves the highlight. */
export function createWordEstimator(clock) {
  let charactersPerMs = FIRST_GUESS;
  let running = null;

  function start(text, rate, onWord) {
    stop();
    const run = { startedAt: clock.now(), workload: text.length / rate };
    const step = (offset) => {
      onWord(offset);
      const next = wordAt(text, wordAt(text, offset).end).start;
      if (next <= offset || next >= text.length) return;
      run.cancel = clock.after((next - offset) / rate / charactersPerMs, () => step(next));
    };
    running = run;
    step(0);
  }

  function stop() {
    running?.cancel?.();
    running = null;
  }

  function finish() {
    const elapsed = running && clock.now() - running.startedAt;
    if (elapsed >= SHORTEST_SAMPLE) {
      charactersPerMs = (charactersPerMs + running.workload / elapsed) / 2;
    }
    stop();
  }

  return { start, stop, finish };
}
