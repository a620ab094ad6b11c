import { writePlan } from '../../src/database/entitlement.js';
import { createClock } from '../../src/device/clock.js';
import { createPlayer } from '../../src/player/createPlayer.js';
import { isActive } from '../../src/player/playback.js';
import { defaultPrefs } from '../../src/rules/prefs.js';

/** The real jobs' `app`, on a database in memory. */
export async function openThrowawayApp({ isOnline }) {
  // Loaded only now, because SQLite needs the WebAssembly that `node --jitless` lacks.
  const { openTestApp } = await import('../../test/support/testApp.js');
  const app = await openTestApp({ fetch, clock: createClock() });
  app.network.setOnline(isOnline);
  await writePlan(app.db, { source: 'lifetime' });
  return app;
}

/** Plays `ids` through the real player, and returns each utterance that it sent as `{ id, text }`. */
export async function listenTo(app, ids) {
  const utterances = [];
  const speech = {
    listVoices: async () => [{ id: 'voice', language: 'en-US', quality: 0 }],
    speak(text, { onStart, onDone }) {
      utterances.push({ id: player.getState().item.id, text });
      setImmediate(onStart);
      setImmediate(onDone);
    },
    stop() {},
  };
  function onError(error) {
    throw error;
  }
  const player = createPlayer({ ...app, speech }, { getPrefs: () => defaultPrefs, onError });
  await player.playItems(ids);
  while (isActive(player.getState())) await new Promise((resolve) => setTimeout(resolve, 5));
  return utterances;
}

export const textsOf = (utterances) => utterances.map(({ text }) => text);

/** `{ items, spoken }`, with what was said for each of `ids` added to the item in the same place. */
export async function withSpoken(app, items, ids) {
  const utterances = await listenTo(app, ids.filter(Boolean));
  const saidFor = (index) => textsOf(utterances.filter(({ id }) => id === ids[index]));
  return {
    items: items.map((item, index) => ({ ...item, spoken: saidFor(index) })),
    spoken: textsOf(utterances),
  };
}
