// Browsers fill their list of voices a moment after loading, or never.
const VOICES_ARRIVE_WITHIN = 1000;

export async function hasBrowserVoices() {
  const synthesis = window.speechSynthesis;
  if (synthesis?.getVoices().length === 0) {
    await new Promise((resolve) => {
      synthesis.addEventListener('voiceschanged', resolve, { once: true });
      setTimeout(resolve, VOICES_ARRIVE_WITHIN);
    });
  }
  return (synthesis?.getVoices() ?? []).some(
    ({ lang, localService }) => localService && lang.startsWith('en'),
  );
}

/** eSpeak lists each voice in a hundred variants, named like "English+Alex". */
export function withoutVariants(speech) {
  const listVoices = async () =>
    (await speech.listVoices()).filter(({ name }) => !name.includes('+'));
  return { ...speech, listVoices };
}
