const NAMING = /^Continuing|, from [\w ]+\.$/;

/** A speech engine that a test works by hand. `queue` holds what it has been asked to say. */
export function createHandSpeech() {
  const speech = {
    voices: [{ id: 'plain', name: 'Plain', language: 'en-US', quality: 0 }],
    queue: [],
    dropped: [],
    said: [],
    listVoices: async () => speech.voices,
    speak: (text, options) => void speech.queue.push({ text, ...options }),
    stop: () => void speech.dropped.push(...speech.queue.splice(0)),

    /** Says the lines that name an item, if they are next. */
    finishNaming() {
      while (NAMING.test(speech.queue[0]?.text)) speech.finish();
    },

    /** Begins the next utterance after any of those, and gets as far as `word` in it. */
    reach(word = '') {
      speech.finishNaming();
      const [{ text, onStart, onWord }] = speech.queue;
      onStart();
      if (word) onWord(text.indexOf(word));
    },

    finish() {
      const { text, onStart, onDone } = speech.queue.shift();
      speech.said.push(text);
      onStart();
      onDone();
    },
  };
  return speech;
}
