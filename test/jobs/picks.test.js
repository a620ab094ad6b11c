import { DAY } from '../../src/config/time.js';
import { addSamples } from '../../src/jobs/library/save.js';
import {
  deleteItems,
  dropItems,
  restoreStatuses,
  snoozeItems,
} from '../../src/jobs/library/status.js';
import { explainNoPicks, listPicks, preparePicks, retryPicks } from '../../src/jobs/picks.js';
import { daysAgo } from '../support/content.js';
import { listenUpTo, numbered, saveArticles, titlesOf } from '../support/seed.js';
import { openTestApp } from '../support/testApp.js';

const LIVE = numbered('live', 3);

let app;
beforeEach(async () => {
  app = await openTestApp();
});

async function picksAfter(days = 0) {
  app.clock.advance(days * DAY);
  await preparePicks(app);
  return titlesOf(await listPicks(app));
}

async function saveDeadThenLive(deadCount, answer) {
  const dead = numbered('dead', deadCount);
  await saveArticles(app, [...dead, ...LIVE, 'newest'], { text: '' });
  dead.forEach((name) => app.web.serve(`https://saves.example/${name}`, answer));
  [...LIVE, 'newest'].forEach((name) => app.web.servePage(`https://saves.example/${name}`));
}

test('samples give way to real saves, which then stay fixed for the day', async () => {
  await addSamples(app);
  expect(await picksAfter()).toHaveLength(3);
  await saveArticles(app, ['A']);
  expect(await picksAfter()).toEqual(['A']);
  await saveArticles(app, ['B', 'C', 'D']);
  expect(await picksAfter()).toEqual(['A', 'B', 'C']);
  await saveArticles(app, ['Ancient'], { savedAt: daysAgo(999) });
  expect(await picksAfter()).toEqual(['A', 'B', 'C']);
  expect(await picksAfter(1)).toEqual(['Ancient', 'A', 'B']);
});

test('a heard pick stays today, and a partial one rests a day before it returns', async () => {
  await saveArticles(app, ['A', 'B', 'C', 'D', 'E']);
  await picksAfter();
  await listenUpTo(app, 'A');
  await listenUpTo(app, 'B', 49);
  expect(await picksAfter()).toEqual(['A', 'B', 'C']);
  expect(await picksAfter(1)).toEqual(['C', 'D', 'E']);
  expect(await picksAfter(1)).toEqual(['B', 'C', 'D']);
});

test.each(Object.entries({ snoozeItems, dropItems, deleteItems }))(
  '%s removes a pick with no refill, and can be undone',
  async (_, setAside) => {
    await saveArticles(app, ['A', 'B', 'C', 'D']);
    await picksAfter();
    const before = await setAside(app, ['B']);
    expect(await picksAfter()).toEqual(['A', 'C']);
    await restoreStatuses(app, before);
    expect(await picksAfter()).toEqual(['A', 'B', 'C']);
  },
);

test('a snooze ends when the picks of its seventh day are chosen', async () => {
  await saveArticles(app, ['A']);
  await snoozeItems(app, ['A']);
  expect(await picksAfter(6)).toEqual([]);
  expect(await picksAfter(23 / 24)).toEqual(['A']);
});

test('thirty dead links give way to three playable picks, and are not tried again', async () => {
  await saveDeadThenLive(30, { status: 404 });
  expect(await picksAfter()).toEqual(LIVE);
  expect(await picksAfter(200)).toEqual(LIVE);
  expect(app.web.requests).toHaveLength(33);
});

test('a link that didn’t answer while others did is tried on a later day', async () => {
  await saveDeadThenLive(1);
  expect(await picksAfter()).toEqual(LIVE);
  app.web.servePage('https://saves.example/dead1');
  expect(await picksAfter(1)).toEqual(['dead1', 'live1', 'live2']);
});

test('tries fifty links a day, and dead domains can’t use them up for ever', async () => {
  await saveDeadThenLive(60);
  await Promise.all([picksAfter(), picksAfter()]);
  expect(await picksAfter()).toEqual([]);
  expect(app.web.requests.filter((url) => url.includes('dead'))).toHaveLength(50);
  expect(await picksAfter(1)).toEqual(LIVE);
});

test('when the day’s tries are spent, saves that have their text fill the slots', async () => {
  await saveDeadThenLive(60);
  await saveArticles(app, ['Stored'], { savedAt: daysAgo(1) });
  expect(await picksAfter()).toEqual(['Stored']);
});

test('an offline morning picks the saves that have their text', async () => {
  await saveDeadThenLive(0);
  await saveArticles(app, ['Stored'], { savedAt: daysAgo(1) });
  app.network.setOnline(false);
  expect(await picksAfter()).toEqual(['Stored', 'live1', 'live2']);
});

test('when every link fails the listener is told, and can try again the same day', async () => {
  await saveArticles(app, LIVE, { text: '' });
  LIVE.forEach((name) => app.web.serve(`https://saves.example/${name}`, { status: 503 }));
  expect([await picksAfter(), await explainNoPicks(app)]).toEqual([[], 'picksFailed']);
  LIVE.forEach((name) => app.web.servePage(`https://saves.example/${name}`));
  await retryPicks(app);
  expect(await picksAfter()).toEqual(LIVE);
});

test('being offline costs no pick its place', async () => {
  await saveDeadThenLive(0);
  app.network.setOnline(false);
  expect(await picksAfter()).toEqual(LIVE);
  expect(app.web.requests).toEqual([]);
});

test('a Library of dead links is not called empty', async () => {
  await saveArticles(app, ['dead'], { text: '', outcome: 'gone' });
  expect([await picksAfter(), await explainNoPicks(app)]).toEqual([[], 'picksUnreadable']);
});
