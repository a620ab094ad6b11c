import { writePlan } from '../../src/database/entitlement.js';
import { findItem } from '../../src/database/items.js';
import { createPlayer } from '../../src/player/createPlayer.js';
import { isActive } from '../../src/player/playback.js';
import { defaultPrefs } from '../../src/rules/prefs.js';
import { createHandSpeech } from './handSpeech.js';
import { openTestApp, settle } from './testApp.js';

const MOST_STEPS = 5000;

export async function openTestPlayer({ isPaid = true, ...services } = {}) {
  const app = await openTestApp({ speech: createHandSpeech(), ...services });
  if (isPaid) await writePlan(app.db, { source: 'lifetime' });
  return startPlayer(app);
}

/** A new player on an app's data, as after a restart. */
export async function startPlayer(app) {
  const { speech, playerControls } = app;
  const prefs = { ...defaultPrefs };
  speech.stop();
  const player = createPlayer(app, {
    getPrefs: () => prefs,
    onError(error) {
      throw error;
    },
  });
  await player.restore();

  /** Lets the engine talk until the player stops or `isEnough()`. */
  async function listen(isEnough = () => false) {
    for (let step = 0; step < MOST_STEPS; step += 1) {
      await settle();
      if (!isActive(player.getState()) || isEnough()) return;
      if (speech.queue.length > 0) speech.finish();
    }
    throw new Error('The player never finished.');
  }

  const stored = (id) => findItem(app.db, id);
  const queued = () => speech.queue.map(({ text }) => text);
  return { app, player, prefs, speech, controls: playerControls, listen, stored, queued };
}
