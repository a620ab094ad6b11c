import { prefsChanged, writePrefs } from '../prefs.js';
import { command } from './command.js';

const SPEECH_PREFS = ['rate', 'voiceId', 'pronunciations'];

export const changePrefs = command(async ({ app, player, dispatch, getState }, changes) => {
  const before = getState().prefs;
  dispatch(prefsChanged(changes));
  const { prefs } = getState();
  const affectsSpeech = SPEECH_PREFS.some((name) => prefs[name] !== before[name]);
  await Promise.all([writePrefs(app, prefs), affectsSpeech && player.applyPrefs()]);
});

export const openVoiceSettings = command(({ app }) => app.links.openVoiceSettings());
