import { findItems } from '../../src/database/items.js';
import { updateSite } from '../../src/database/sites.js';
import { saveItems } from '../../src/jobs/library/status.js';
import { entriesOf } from '../../src/player/playback.js';
import { followFeed, latest, numbered, saveArticles, titled, titlesOf } from '../support/seed.js';
import { openTestPlayer, startPlayer } from '../support/testPlayer.js';

const lineUp = async (app, player) =>
  titlesOf(
    await findItems(
      app.db,
      entriesOf(player.getState()).map(({ id }) => id),
    ),
  );
const asides = (speech) => speech.said.filter((line) => /^(Next|Skipping|Summary)/.test(line));

test('Play Latest mixes sites, with Play first ones ahead', async () => {
  const { app, player } = await openTestPlayer();
  const b = await followFeed(app, 'B', titled('B1', 'B2'));
  await followFeed(app, 'A', titled(...numbered('A', 5)));
  await player.playLatest();
  expect(await lineUp(app, player)).toEqual(['A1', 'B1', 'A2', 'B2', 'A3', 'A4', 'A5']);

  await updateSite(app.db, b.id, { playFirst: true });
  await player.playLatest();
  expect(await lineUp(app, player)).toEqual(['B1', 'B2', ...numbered('A', 5)]);
});

test('Play reads the picks and then new posts, and a saved post only once', async () => {
  const { app, player, speech, listen } = await openTestPlayer();
  await saveArticles(app, ['Old']);
  await followFeed(app, 'Harbour', titled('Tides', 'Ropes'));
  await saveItems(app, [(await latest(app))[1].id]);
  await player.playToday();
  await listen();
  expect(asides(speech)).toEqual(['Next: Ropes, from Harbour.', 'Next: Tides, from Harbour.']);
  expect((await latest(app)).map(({ isHeard }) => isHeard)).toEqual([true, true]);
  expect(await player.playToday()).toBe(false);
});

test('a story that two followed feeds list is heard once', async () => {
  const { app, player, listen } = await openTestPlayer();
  for (const title of ['World', 'Europe'])
    await followFeed(app, title, [{ title: 'Vote', url: 'https://news.example/vote' }]);
  await player.playLatest();
  expect(await lineUp(app, player)).toEqual(['Vote']);
  await listen();
  expect(await player.playLatest()).toBe(false);
});

test('Play pressed before dead picks are found out still reads three live ones', async () => {
  const { app, player, listen, stored } = await openTestPlayer();
  await saveArticles(app, [...numbered('dead', 6), ...numbered('live', 3)], { text: '' });
  numbered('dead', 6).forEach((name) =>
    app.web.serve(`https://saves.example/${name}`, { status: 404 }),
  );
  numbered('live', 3).forEach((name) => app.web.servePage(`https://saves.example/${name}`));
  await player.playToday();
  await listen();
  for (const id of numbered('live', 3)) expect(await stored(id)).toMatchObject({ isHeard: true });
});

test('offline, stored text plays, and the rest is skipped with its reason and stays unheard', async () => {
  const { app, player, speech, listen, stored } = await openTestPlayer();
  await saveArticles(app, ['A', 'C']);
  await saveArticles(app, ['B', 'B2'], { text: '' });
  app.network.setOnline(false);
  await player.playItems(['A', 'B', 'B2', 'C']);
  await listen();
  expect(asides(speech)).toEqual(['Skipping B. Needs a connection.', 'Next: C, from Saves.']);
  const states = await Promise.all(['A', 'B', 'C'].map(stored));
  expect(states.map(({ isHeard }) => isHeard)).toEqual([true, false, true]);
  expect(app.web.requests).toEqual([]);
});

test('a summary plays after the words "Summary only"', async () => {
  const { app, player, queued } = await openTestPlayer();
  const { entries } = await followFeed(app, 'Ledger', titled('Markets'), { isSummaries: true });
  app.web.serve(entries[0].url, { status: 402 });
  await player.playLatest();
  expect(queued()).toEqual(['Markets, from Ledger.', 'Summary only.']);
});

test('fetches the next three items ahead, and no more', async () => {
  const { app, player, speech, listen } = await openTestPlayer();
  await saveArticles(app, numbered('A', 8), { text: '' });
  const urls = numbered('A', 8).map((name) => app.web.servePage(`https://saves.example/${name}`));
  await player.playItems(numbered('A', 8));
  await listen(() => speech.said.length === 30);
  expect(app.web.requests).toEqual(urls.slice(0, 4));
});

test('the queue can be added to, jumped about and thinned, and survives a restart', async () => {
  const { app, player } = await openTestPlayer();
  await saveArticles(app, ['A', 'B', 'C', 'D', 'E']);
  await player.playItems(['A', 'B', 'C', 'D']);
  await player.playNext(['E']);
  await player.playNext(['D']);
  expect(await lineUp(app, player)).toEqual(['A', 'D', 'E', 'B', 'C']);
  await player.playNow('B');
  await player.remove(['E']);
  expect(await lineUp(app, player)).toEqual(['B', 'A', 'D', 'C']);
  await player.remove(['B']);
  expect(player.getState().status).toBe('playing');
  expect(await lineUp(app, (await startPlayer(app)).player)).toEqual(['A', 'D', 'C']);
});
