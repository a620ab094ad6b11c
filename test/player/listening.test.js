import { prose } from '../support/content.js';
import { saveArticles } from '../support/seed.js';
import { settle } from '../support/testApp.js';
import { openTestPlayer, startPlayer } from '../support/testPlayer.js';

const FIRST = 'The old ferry number 1 came back to the harbour.';
const SECOND = 'Half of the town walked down to quay number 2.';
const THIRD = 'Nobody thought that repair number 3 would take so long.';

async function playing(text = prose(2000), prefs = {}) {
  const rig = await openTestPlayer();
  Object.assign(rig.prefs, prefs);
  await saveArticles(rig.app, ['A'], { text });
  await rig.player.playItems(['A']);
  rig.speech.finishNaming();
  const word = () => text.slice(rig.player.getState().word.start, rig.player.getState().word.end);
  return { ...rig, text, word };
}

test('keeps one sentence queued ahead of the one being spoken', async () => {
  const { speech, queued } = await playing();
  expect(queued()).toEqual([FIRST, SECOND]);
  speech.finish();
  expect(queued()).toEqual([SECOND, THIRD]);
});

test('pauses and resumes at the word, ignoring what the stopped engine still reports', async () => {
  const { player, speech, queued, stored } = await playing();
  speech.reach('came');
  player.pause();
  for (const late of speech.dropped)
    [late.onStart, late.onDone, late.onError].forEach((call) => call());
  expect(queued()).toEqual([]);
  expect(await stored('A')).toMatchObject({
    position: FIRST.indexOf('came'),
    isHeard: false,
  });

  await player.resume();
  expect(queued()).toEqual(['came back to the harbour.', SECOND]);
});

test('after a kill, a new player offers the same sentence', async () => {
  const { app, speech } = await playing();
  speech.finish();
  speech.reach('quay');
  const { player, queued } = await startPlayer(app);
  expect(player.getState()).toMatchObject({ status: 'paused', item: { id: 'A' } });
  await player.resume();
  expect(queued()[0]).toBe(SECOND);
});

test('a new rate takes effect from the current word', async () => {
  const { player, prefs, speech } = await playing();
  speech.reach('back');
  prefs.rate = 2;
  await player.applyPrefs();
  expect(speech.queue[0]).toMatchObject({ text: 'back to the harbour.', rate: 2 });
});

test.each([
  [1, 38],
  [2, 75],
])('at %s×, 15 seconds is %s words', async (rate, words) => {
  const { player, text } = await playing(prose(2000), { rate });
  await player.skip(15);
  expect(text.slice(0, player.getState().position).match(/\S+/g)).toHaveLength(words);
  await player.skip(-15);
  await player.skip(-15);
  expect(player.getState().position).toBe(0);
});

test.each([
  ['94% of a long text', 2000, 0.94, false],
  ['96% of a long text', 2000, 0.96, true],
  ['24 seconds from the end', 200, 0.7, false],
  ['16 seconds from the end', 200, 0.8, true],
])('seeking to %s', async (_, words, fraction, isHeard) => {
  const { player, text, stored } = await playing(prose(words));
  await player.seek(Math.round(text.length * fraction));
  expect(await stored('A')).toMatchObject({ isHeard });
  expect(player.getState().status).toBe('playing');
});

test('a seek and a pause while an item loads keep the place that was asked for', async () => {
  const { app, player, speech, stored, queued } = await openTestPlayer();
  await saveArticles(app, ['A']);
  speech.listVoices = async () => (await player.seek(49), player.pause(), speech.voices);
  await player.playItems(['A']);
  expect(await stored('A')).toMatchObject({ position: 49 });
  expect(queued()).toEqual([]);
});

test.each([
  ['in its last few seconds starts again', (text) => text.length - 30, FIRST],
  [
    'Heard, with half an hour to go, carries on',
    (text) => text.indexOf('number 9549'),
    'number 9549 came back to the harbour.',
  ],
])('a long item left %s', async (_, placeIn, expected) => {
  const { app, player, text, queued, stored } = await playing(prose(100_000));
  await saveArticles(app, ['B']);
  await player.seek(placeIn(text));
  await player.playNow('B');
  await player.playNow('A');
  app.speech.finishNaming();
  expect([queued()[0], (await stored('A')).isHeard]).toEqual([expected, true]);
});

test('a voice’s preview lets the article carry on, unless it was paused', async () => {
  const { player, speech, queued } = await playing();
  speech.reach('came');
  await player.say('Hello.');
  await player.say('Hello again.');
  speech.finish();
  await settle();
  expect(queued()[0]).toBe('came back to the harbour.');

  player.pause();
  await player.say('Hello.');
  speech.finish();
  await settle();
  expect(queued()).toEqual([]);
});

test('the highlight stays on the written word when the spoken text differs', async () => {
  const pronunciations = [{ written: 'fresnel', said: 'fray nell' }];
  const { speech, word, queued } = await playing(
    'See 🚢 https://www.example.com/a?b=1, Fresnel[12] said.',
    { pronunciations },
  );
  expect(queued()[0].replace(/ +/g, ' ')).toBe('See example.com, fray nell said.');
  const highlights = ['example', 'nell', 'said'].map((spoken) => (speech.reach(spoken), word()));
  expect(highlights).toEqual(['https://www.example.com/a?b=1,', 'Fresnel[12]', 'said.']);
});

test('with no word events the highlight is estimated, and a pause skips nothing', async () => {
  const { app, player, speech, word, queued } = await playing();
  speech.reach();
  app.clock.advance(1000);
  expect(word()).toBe('number');
  app.clock.advance(5000);
  expect(word()).toBe('harbour.');
  player.pause();
  await player.resume();
  expect(queued()[0]).toBe(FIRST);
});

test.each([
  ['errors', ({ speech }) => speech.queue[0].onError()],
  ['says "done" without speaking', ({ speech }) => speech.queue[0].onDone()],
  ['goes silent', ({ app }) => app.clock.advance(8000)],
])('an engine that %s is retried, then reported, and nothing is marked', async (_, fail) => {
  const rig = await playing(`${FIRST} ${SECOND}`);
  fail(rig);
  fail(rig);
  expect(rig.queued()).toEqual([FIRST, SECOND]);
  fail(rig);
  expect(rig.player.getState()).toMatchObject({ status: 'paused', problem: 'engine' });
  expect(await rig.stored('A')).toMatchObject({ isHeard: false, position: 0 });
});

test('uses the chosen voice, else the best, and asks for one when there is none', async () => {
  const { app, player, prefs, speech } = await openTestPlayer();
  await saveArticles(app, ['A']);
  speech.voices.push({ id: 'fine', language: 'en-AU', quality: 2 });
  prefs.voiceId = 'uninstalled';
  await player.playItems(['A']);
  expect(speech.queue[0].voiceId).toBe('fine');

  prefs.voiceId = 'plain';
  await player.applyPrefs();
  expect(speech.queue[0].voiceId).toBe('plain');

  speech.voices = [];
  await player.applyPrefs();
  await settle();
  expect(player.getState()).toMatchObject({ status: 'paused', problem: 'noVoice' });
});
