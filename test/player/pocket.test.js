import { END_OF_ITEM } from '../../src/config/limits.js';
import { MINUTE, SECOND } from '../../src/config/time.js';
import { createClock } from '../../src/device/clock.js';
import { NOW } from '../support/content.js';
import { numbered, saveArticles } from '../support/seed.js';
import { settle } from '../support/testApp.js';
import { openTestPlayer } from '../support/testPlayer.js';

const IDS = numbered('A', 10);

// The real clock, with every timer frozen as on a locked Android phone.
beforeEach(() =>
  jest.useFakeTimers({ now: NOW, doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] }),
);
afterEach(() => jest.useRealTimers());

async function pocketed() {
  const rig = await openTestPlayer({ clock: createClock() });
  await saveArticles(rig.app, IDS, { text: '' });
  IDS.forEach((id) => rig.app.web.servePage(`https://saves.example/${id}`));
  return rig;
}

async function playingInPocket() {
  const rig = await pocketed();
  await rig.player.playItems(IDS);
  rig.speech.reach('ferry');
  return { ...rig, status: () => rig.player.getState().status };
}

test('a ten-item queue is fetched and played to its end on engine events alone', async () => {
  const { listen, stored, controls } = await playingInPocket();
  await listen();
  for (const id of IDS) expect(await stored(id)).toMatchObject({ isHeard: true });
  expect(controls.shown).toBeNull();
});

test('a stalled fetch times out on the audio session’s pulse, and the queue goes on', async () => {
  const { app, player, speech, listen } = await pocketed();
  app.web.serve('https://saves.example/A1', () => new Promise(() => {}));
  player.playItems(['A1', 'A2']);
  await settle();
  for (const seconds of [3, 15]) {
    jest.setSystemTime(NOW + seconds * SECOND);
    app.clock.pulse();
    await settle();
  }
  await listen();
  expect(speech.said.slice(0, 2)).toEqual([
    'Skipping A1. This page didn’t load.',
    'Next: A2, from Saves.',
  ]);
});

test('next on the headphones begins the next item with its announcement', async () => {
  const { controls, queued } = await playingInPocket();
  await controls.press('next');
  expect(queued()[0]).toBe('Next: A2, from Saves.');
  expect(controls.shown).toMatchObject({ title: 'A2', subtitle: 'Saves', isPlaying: true });
});

test('next on the last item plays on, and Play after the end starts the day’s listening', async () => {
  const { player, controls, listen } = await pocketed();
  await player.playItems(['A9']);
  await controls.press('next');
  expect(controls.shown).toMatchObject({ title: 'A9', isPlaying: true });
  await listen();
  await controls.press('play');
  expect(controls.shown).toMatchObject({ title: 'A1', isPlaying: true });
});

test.each([
  [['interrupted'], 'paused'],
  [['interrupted', 'interruptionEnded'], 'playing'],
  [['pause', 'interrupted', 'interruptionEnded'], 'paused'],
  [['interrupted', 'pause', 'interruptionEnded'], 'paused'],
  [['interrupted', 'play', 'pause', 'interruptionEnded'], 'paused'],
  [['toggle', 'toggle'], 'playing'],
])('after %j the player is %s', async (commands, expected) => {
  const { controls, status, queued } = await playingInPocket();
  for (const command of commands) await controls.press(command);
  expect(status()).toBe(expected);
  expect(queued()).toHaveLength(expected === 'playing' ? 2 : 0);
});

test('the sleep timer pauses on time', async () => {
  const { player, speech, status } = await playingInPocket();
  player.setSleep(15);
  jest.setSystemTime(NOW + 14 * MINUTE);
  speech.reach('came');
  expect(status()).toBe('playing');
  jest.setSystemTime(NOW + 15 * MINUTE);
  speech.reach('back');
  expect(player.getState()).toMatchObject({ status: 'paused', sleep: null });
});

test('a sleep timer that ran out during a pause does not stop the next Play', async () => {
  const { player, speech, status } = await playingInPocket();
  player.setSleep(15);
  player.pause();
  jest.setSystemTime(NOW + 480 * MINUTE);
  await player.resume();
  speech.reach();
  expect(status()).toBe('playing');
});

test('the sleep timer can stop at the end of the item, with the next one ready', async () => {
  const { player, speech, listen } = await playingInPocket();
  player.setSleep(END_OF_ITEM);
  await listen();
  expect(player.getState()).toMatchObject({ status: 'paused', item: { id: 'A2' } });
  expect(speech.said.join()).not.toContain('Next');
});
