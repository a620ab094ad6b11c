import { HOUR } from '../../src/config/time.js';
import { writePlan } from '../../src/database/entitlement.js';
import { addSamples } from '../../src/jobs/library/save.js';
import { saveItems } from '../../src/jobs/library/status.js';
import { NOW } from '../support/content.js';
import { followFeed, latest, saveArticles, titled } from '../support/seed.js';
import { openTestPlayer, startPlayer } from '../support/testPlayer.js';

async function openFree() {
  const rig = await openTestPlayer({ isPaid: false });
  await addSamples(rig.app);
  await saveArticles(rig.app, ['A', 'B']);
  return rig;
}

test('samples and one other item play, and the gate comes before "Next" is spoken', async () => {
  const { player, speech, controls, listen } = await openFree();
  await player.playItems(['sample-bees', 'A', 'sample-readers', 'B']);
  await listen();
  expect(speech.said.filter((line) => line.startsWith('Next:'))).toHaveLength(2);
  expect(player.getState()).toMatchObject({ item: { id: 'B' }, problem: 'gated' });
  expect(controls.shown).toMatchObject({
    subtitle: 'Choose a plan to keep listening',
    isPlaying: false,
  });
});

test.each([
  ['a new queue', ({ player }) => player.playItems(['B'])],
  ['a row', ({ player }) => player.playNow('B')],
  ['the headphones', ({ controls }) => controls.press('next').then(() => controls.press('play'))],
])('a second item can’t be started from %s', async (_, start) => {
  const rig = await openFree();
  await rig.player.playItems(['A', 'B']);
  rig.speech.reach();
  await start(rig);
  expect(rig.player.getState().problem).toBe('gated');
  expect(rig.queued()).toEqual([]);
  expect(await rig.stored('B')).toMatchObject({ isHeard: false, position: 0 });
});

test('after the Paywall, Play goes back to the unfinished free item', async () => {
  const { player, speech } = await openFree();
  await player.playToday();
  speech.reach('came');
  await player.next();
  await player.playToday();
  expect(player.getState()).toMatchObject({ item: { id: 'A' }, status: 'playing' });
});

test('the free item is spent only when its speech starts', async () => {
  const { player } = await openFree();
  await player.playItems(['A']);
  await player.playItems(['B']);
  expect(player.getState().status).toBe('playing');
});

test('the free post can be saved, left and resumed after a restart', async () => {
  const { app, player, speech } = await openFree();
  await followFeed(app, 'Harbour', titled('Tides'));
  const [{ id }] = await latest(app);
  await player.playItems([id]);
  speech.reach('came');
  await saveItems(app, [id]);
  await player.playItems(['sample-bees']);

  const restarted = await startPlayer(app);
  await restarted.player.playItems([id]);
  expect(restarted.queued()).toEqual(['Continuing: Tides.', 'came back to the harbour.']);
});

test('a subscription that has renewed since it was stored is not gated', async () => {
  const { app, player, speech } = await openFree();
  await player.playItems(['A', 'B']);
  speech.reach();
  await writePlan(app.db, { source: 'monthly', expiresAt: NOW });
  app.billing.currentPlan = async () => ({ source: 'monthly', expiresAt: NOW + HOUR });
  await player.next();
  expect(player.getState()).toMatchObject({ item: { id: 'B' }, status: 'playing' });
});

test('a plan that lapses mid-item lets that item finish', async () => {
  const { app, player, speech, listen, stored } = await openFree();
  await saveArticles(app, ['C']);
  await writePlan(app.db, { source: 'monthly', expiresAt: NOW + HOUR });
  await player.playItems(['A', 'B', 'C']);
  await listen(() => speech.said.length === 25);
  player.pause();
  app.clock.advance(2 * HOUR);
  await player.resume();
  await listen();
  expect(await stored('B')).toMatchObject({ isHeard: true });
  expect(player.getState()).toMatchObject({ item: { id: 'C' }, problem: 'gated' });
});
