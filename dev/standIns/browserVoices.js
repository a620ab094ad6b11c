/** Browsers fill their list of voices some time after it is first asked for, or never. */
export function hasBrowserVoices() {
  const voices = window.speechSynthesis?.getVoices() ?? [];
  return voices.some(({ lang, localService }) => localService && lang.startsWith('en'));
}

/** Speech in the browser's own voices when it has some, and in the `silent` one when it has none. */
export function preferBrowserVoices(browser, silent) {
  let engine = hasBrowserVoices() ? browser : silent;
  return {
    silent,
    async listVoices() {
      const best = hasBrowserVoices() ? browser : silent;
      // eSpeak lists each voice in a hundred variants, named like "English+Alex".
      return (await best.listVoices()).filter(({ name }) => !name.includes('+'));
    },
    speak(text, options) {
      engine = silent.voices.some(({ id }) => id === options.voiceId) ? silent : browser;
      engine.speak(text, options);
    },
    stop: () => engine.stop(),
  };
}
