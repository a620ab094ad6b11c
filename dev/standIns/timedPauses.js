/** Gives a browser's speech the `pauseBefore` that phones' engines have, by a timer. */
export function withTimedPauses(speech, clock) {
  let queue = [];
  let cancelPause = null;

  function sayFirst() {
    const [utterance] = queue;
    const { text, pauseBefore = 0, onDone, onError } = utterance;
    const thenNext = (report) => () => {
      if (queue[0] !== utterance) return;
      queue.shift();
      if (queue.length > 0) sayFirst();
      report();
    };
    cancelPause = clock.after(pauseBefore, () =>
      speech.speak(text, { ...utterance, onDone: thenNext(onDone), onError: thenNext(onError) }),
    );
  }

  return {
    listVoices: speech.listVoices,
    speak(text, options) {
      if (queue.push({ text, ...options }) === 1) sayFirst();
    },
    stop() {
      queue = [];
      cancelPause?.();
      speech.stop();
    },
  };
}
