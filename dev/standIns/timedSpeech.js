const MS_PER_WORD = 400;
const REMEMBERED = 200;

const VOICES = [
  { id: 'silent-gb', name: 'Hazel', language: 'en-GB', quality: 1 },
  { id: 'silent-us', name: 'Rowan', language: 'en-US', quality: 0 },
];

/** A silent voice that reports its words at a speaking pace. `spoken` holds what it began lately. */
export function createTimedSpeech({ clock }) {
  const queue = [];
  let cancel = null;

  function beginAfterPause() {
    const { pauseBefore = 0 } = queue[0];
    return clock.after((pauseBefore * speech.msPerWord) / MS_PER_WORD, begin);
  }

  function begin() {
    const { text, onStart } = queue[0];
    speech.spoken = [...speech.spoken.slice(-REMEMBERED), text];
    const offsets = [...text.matchAll(/\S+/g)].map(({ index }) => index);
    cancel = clock.after(0, () => say(offsets));
    onStart();
  }

  function say([offset, ...later]) {
    const { rate, onWord, onDone } = queue[0];
    if (offset === undefined) {
      queue.shift();
      cancel = queue.length > 0 ? beginAfterPause() : null;
      onDone();
    } else {
      cancel = clock.after(speech.msPerWord / rate, () => say(later));
      onWord(offset);
    }
  }

  const speech = {
    voices: VOICES,
    spoken: [],
    msPerWord: MS_PER_WORD,
    listVoices: async () => speech.voices,
    speak(text, options) {
      queue.push({ text, ...options });
      cancel ??= beginAfterPause();
    },
    stop() {
      cancel?.();
      cancel = null;
      queue.length = 0;
    },
  };
  return speech;
}
