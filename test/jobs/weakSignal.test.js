import { rssFeed } from '../../dev/demo/markup.js';
import { MINUTE, SECOND } from '../../src/config/time.js';
import { findSite, listSites } from '../../src/database/sites.js';
import { checkAllFeeds, checkUncheckedSites } from '../../src/jobs/feeds/checkFeeds.js';
import { followSite } from '../../src/jobs/feeds/follow.js';
import { updatePicks } from '../../src/store/commands/items.js';
import { playToday } from '../../src/store/commands/listening.js';
import { selectIsOnline } from '../../src/store/shell.js';
import { daysAgo, prose } from '../support/content.js';
import { followFeed, latest, numbered, saveArticles, titled, titlesOf } from '../support/seed.js';
import { openTestApp, passTime, settle } from '../support/testApp.js';
import { openTestStore } from '../support/testStore.js';

test('when nothing answers, stored text speaks within 3 s, and no save or site is blamed', async () => {
  const app = await openTestStore();
  const links = numbered('link', 300);
  await followFeed(app, 'Harbour', []);
  await saveArticles(app, links, { text: '' });
  await saveArticles(app, numbered('stored', 10), { savedAt: daysAgo(1) });
  links.forEach((name) => app.web.servePage(`https://saves.example/${name}`));
  app.network.setWeak(true);
  await app.run(updatePicks(), playToday());
  expect(app.state().playback).toMatchObject({ status: 'loading', isFetching: true });
  expect(app.playerControls.shown.subtitle).toBe('Fetching the text…');

  await passTime(app, 3 * SECOND);
  expect(app.speech.queue[0].text).toBe('Next: stored1, from Saves.');
  checkAllFeeds(app);
  await passTime(app, 2 * MINUTE, SECOND);
  expect(
    await app.db.all(
      "SELECT id FROM items WHERE failCount > 0 OR outcome NOT IN ('ok', 'pending')",
    ),
  ).toEqual([]);
  expect(await listSites(app.db)).toMatchObject([{ failCount: 0 }]);
  expect(selectIsOnline(app.state())).toBe(false);

  app.network.setWeak(false);
  await passTime(app, MINUTE, SECOND);
  expect(selectIsOnline(app.state())).toBe(true);
  expect(await app.stored('link1')).toMatchObject({ outcome: 'ok' });
});

test.each([
  ['arrives, if it keeps coming', 8, 0],
  ['is given up after two minutes', 13, 1],
])('a slow feed %s', async (_, pieces, failCount) => {
  const app = await openTestApp();
  const body = rssFeed({
    title: 'Slow',
    homeUrl: '/',
    entries: [{ title: 'Tides', url: '/t', text: prose(320) }],
  });
  const parts = [...Array(pieces).fill(' '), body].reverse();
  const pull = (controller) =>
    new Promise((resolve) => app.clock.after(10 * SECOND, resolve)).then(() =>
      parts[0] ? controller.enqueue(Buffer.from(parts.pop())) : controller.close(),
    );
  app.web.serve('https://slow.example/feed', { body: new ReadableStream({ pull }) });
  const site = await followSite(app, { feedUrl: 'https://slow.example/feed' });
  await Promise.all([checkAllFeeds(app), passTime(app, 3 * MINUTE, SECOND)]);
  expect(await findSite(app.db, site.id)).toMatchObject({ failCount });
  expect(await latest(app)).toHaveLength(1 - failCount);
});

test('a newly followed site goes ahead of hanging feeds, with never more than six requests open', async () => {
  const app = await openTestApp();
  const signals = [];
  const openRequests = () => signals.filter(({ aborted }) => !aborted).length;
  for (const feedUrl of numbered('https://hanging.example/', 18)) {
    app.web.serve(feedUrl, ({ signal }) => new Promise(() => signals.push(signal)));
    await followSite(app, { feedUrl });
  }
  checkAllFeeds(app);
  await settle();
  await followSite(app, app.web.publish('Harbour', titled('Tides')));
  checkUncheckedSites(app);
  await settle();
  expect(titlesOf(await latest(app))).toEqual(['Tides']);
  expect(openRequests()).toBe(6);
  expect((await listSites(app.db)).filter(({ failCount }) => failCount > 0)).toEqual([]);
});
