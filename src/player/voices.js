import { rankVoices, voiceInUse } from '../rules/voices.js';

export async function listVoices({ speech }) {
  const { locale } = Intl.DateTimeFormat().resolvedOptions();
  return rankVoices(await speech.listVoices(), locale);
}

/** Asks afresh each time, because engines fall silent on a voice that has been removed. */
export async function findVoiceId(app, chosenId) {
  return voiceInUse(await listVoices(app), chosenId)?.id;
}
