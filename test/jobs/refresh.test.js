import { DAY, MINUTE } from '../../src/config/time.js';
import { writeQueue } from '../../src/database/playQueue.js';
import { deleteSite, findSite, updateSite } from '../../src/database/sites.js';
import { loadItem } from '../../src/jobs/content.js';
import { checkAllFeeds } from '../../src/jobs/feeds/checkFeeds.js';
import { discardUnused } from '../../src/jobs/library/discardUnused.js';
import { saveLink } from '../../src/jobs/library/save.js';
import { deleteItems, passPosts, saveItems } from '../../src/jobs/library/status.js';
import { listPicks, preparePicks } from '../../src/jobs/picks.js';
import { findSiteTrouble } from '../../src/rules/siteHealth.js';
import { daysAgo, NOW, prose } from '../support/content.js';
import {
  followFeed,
  latest,
  library,
  listenUpTo,
  numbered,
  titled,
  titlesOf,
} from '../support/seed.js';
import { openTestApp } from '../support/testApp.js';

let app;
beforeEach(async () => {
  app = await openTestApp();
});

async function republish(posts, daysLater = 0) {
  app.clock.advance(daysLater * DAY);
  app.web.publish('Harbour', posts, { serverTime: app.clock.now() });
  await checkAllFeeds(app);
  await discardUnused(app);
  return titlesOf(await latest(app));
}

test('an undated or future post is dated once, expires, and never comes back', async () => {
  const posts = [
    { title: 'Undated', publishedAt: null },
    { title: 'Future', publishedAt: NOW + 400 * DAY },
    { title: 'Stale', publishedAt: daysAgo(15) },
  ];
  await followFeed(app, 'Harbour', posts);
  await republish(posts, 3);
  expect((await latest(app)).map(({ listedAt }) => listedAt)).toEqual([NOW, NOW]);
  expect(await republish(posts, 12)).toEqual([]);
  expect(await republish(posts, 1)).toEqual([]);
  expect(await app.db.all('SELECT id FROM items UNION SELECT id FROM contents')).toEqual([]);
});

test('expiry spares the Library copy and the post that is playing', async () => {
  await followFeed(app, 'Harbour', titled('Saved', 'Playing'));
  const [saved, playing] = await latest(app);
  await saveItems(app, [saved.id]);
  await writeQueue(app.db, { entries: [{ id: playing.id }], isStarted: true, playedOn: null });
  expect(await republish([], 15)).toEqual([]);
  for (const { id } of [saved, playing])
    expect((await loadItem(app, id)).content.text).toBe(prose(320));
});

test('a post is the same after its guid, scheme or title changes, even once passed', async () => {
  await followFeed(app, 'Harbour', [
    { title: 'Tides', url: 'http://harbour.example/t' },
    { title: 'Ropse', guid: '2' },
  ]);
  await passPosts(app, [(await latest(app))[0].id]);
  await republish([]);
  const changed = [
    { title: 'Tides', url: 'https://harbour.example/t/' },
    { title: 'Ropes', guid: '2' },
  ];
  expect(await republish(changed)).toEqual(['Ropse']);
});

test('different posts survive a shared guid and link', async () => {
  const posts = titled('Ferry', 'Market').map((post) => ({
    ...post,
    url: 'https://harbour.example/notices',
  }));
  await followFeed(app, 'Harbour', posts);
  expect(titlesOf(await latest(app))).toEqual(['Ferry', 'Market']);
});

test('podcast episodes are not posts, but an article with a recording is', async () => {
  const { feedUrl } = await followFeed(app, 'Harbour', []);
  const item = (title, text) =>
    `<item><title>${title}</title><description>${text}</description><enclosure url="https://harbour.example/a.mp3" type="audio/mpeg"/></item>`;
  app.web.serve(feedUrl, {
    body: `<rss><channel>${item('Episode', 'Notes.')}${item('Essay', prose(400))}</channel></rss>`,
  });
  await checkAllFeeds(app);
  expect(titlesOf(await latest(app))).toEqual(['Essay']);
});

test('Save every post takes later posts, even aged ones, and never re-saves a deleted one', async () => {
  const site = await followFeed(app, 'Harbour', titled('Before'));
  await updateSite(app.db, site.id, { saveEvery: true });
  const posts = [
    { title: 'Before' },
    { title: 'From the archive', publishedAt: daysAgo(900) },
    { title: 'Aged', publishedAt: NOW + DAY },
    { title: 'Fresh', publishedAt: NOW + 19 * DAY },
  ];
  expect(await republish(posts, 20)).toEqual(['Fresh']);
  expect(titlesOf(await library(app)).sort()).toEqual(['Aged', 'Fresh']);

  await deleteItems(app, [(await latest(app))[0].id]);
  await republish(posts);
  expect(titlesOf(await library(app))).toEqual(['Aged']);
});

test('a saved link and its post are one item, whichever came first', async () => {
  const early = await saveLink(app, 'https://www.harbour.example/tides?utm_source=mail');
  await followFeed(app, 'Harbour', titled('Tides', 'Ropes'));
  const later = await saveLink(app, 'http://harbour.example/ropes/');
  expect(await latest(app)).toMatchObject([
    { id: early, savedAt: NOW },
    { id: later, savedAt: NOW },
  ]);
  expect(await library(app)).toHaveLength(2);
});

test('unfollowing removes the posts and keeps what was saved', async () => {
  const site = await followFeed(app, 'Harbour', titled('Tides', 'Ropes'));
  await saveItems(app, [(await latest(app))[0].id]);
  await deleteSite(app.db, site.id);
  await discardUnused(app);
  expect(await latest(app)).toEqual([]);
  expect(await app.db.all('SELECT id FROM contents')).toEqual([{ id: (await library(app))[0].id }]);
});

test('offline, no check is tried and no failure counted', async () => {
  const site = await followFeed(app, 'Harbour', []);
  app.network.setOnline(false);
  await checkAllFeeds(app);
  expect(app.web.requests).toHaveLength(1);
  expect(await findSite(app.db, site.id)).toMatchObject({ failCount: 0 });
});

test.each(['600', new Date(NOW + 10 * MINUTE).toUTCString()])(
  'honours Retry-After: %s',
  async (value) => {
    const { feedUrl } = await followFeed(app, 'Harbour', []);
    app.web.serve(feedUrl, { status: 429, headers: { 'retry-after': value } });
    const requestsAfter = async (minutes) => {
      app.clock.advance(minutes * MINUTE);
      await checkAllFeeds(app);
      return app.web.requests.length;
    };
    expect([await requestsAfter(0), await requestsAfter(9), await requestsAfter(1)]).toEqual([
      2, 2, 3,
    ]);
  },
);

test('a site is noted after five failures or thirty quiet days', async () => {
  const posts = [{ title: 'Tides', publishedAt: daysAgo(2) }];
  const site = await followFeed(app, 'Harbour', posts);
  const trouble = async () => findSiteTrouble(await findSite(app.db, site.id), app.clock.now());
  app.web.serve(site.feedUrl, { status: 500 });
  for (let check = 0; check < 4; check += 1) await checkAllFeeds(app);
  expect(await trouble()).toBeNull();
  await checkAllFeeds(app);
  expect(await trouble()).toEqual({ since: daysAgo(2), isUnreachable: true });
  await republish(posts);
  expect(await trouble()).toBeNull();
  await republish(posts, 29);
  expect(await trouble()).toEqual({ since: daysAgo(2), isUnreachable: false });
});

test('a story that two feeds list is one row, one save and one pick, and stays deleted', async () => {
  const story = [{ title: 'Vote', url: 'https://news.example/vote' }];
  const publishIn = async (...titles) => {
    titles.forEach((title) => app.web.publish(title, story));
    await checkAllFeeds(app);
  };
  const sites = [];
  for (const title of ['World', 'Europe', 'Late', 'Later'])
    sites.push(await followFeed(app, title, []));
  for (const { id } of sites) await updateSite(app.db, id, { saveEvery: true });
  await publishIn('World', 'Europe');
  await preparePicks(app);
  const [{ id }] = await latest(app);
  await listenUpTo(app, id);
  for (const list of [latest, library, listPicks])
    expect(await list(app)).toMatchObject([{ id, isHeard: true }]);

  await deleteItems(app, [id]);
  await publishIn('Late');
  expect(await library(app)).toEqual([]);
  for (const site of sites.slice(0, 3)) {
    expect(await latest(app)).toHaveLength(1);
    await deleteSite(app.db, site.id);
  }
  await discardUnused(app);
  await publishIn('Later');
  expect([await library(app), titlesOf(await latest(app))]).toEqual([[], ['Vote']]);
});

test('posts that tie keep the feed’s order', async () => {
  const titles = numbered('Note', 250);
  await followFeed(
    app,
    'Harbour',
    titles.map((title) => ({ title, publishedAt: null })),
  );
  expect(titlesOf(await latest(app))).toEqual(titles);
});

test('a daily post with a fixed link and title arrives each day, and an edit doesn’t', async () => {
  const daily = (guid, day, words) => [
    { title: 'Today', guid, publishedAt: daysAgo(day), text: prose(words) },
  ];
  await followFeed(app, 'Harbour', daily('1', 3, 300));
  expect(await republish(daily('edited', 3, 310))).toHaveLength(1);
  expect(await republish(daily('redated', 2, 310))).toHaveLength(1);
  await republish(daily('2', 1, 320));
  expect((await latest(app)).map(({ wordCount }) => wordCount)).toEqual([320, 300]);
});

test('one empty copy of an undated feed brings no expired post back', async () => {
  const posts = numbered('Note', 1000).map((title) => ({
    title,
    publishedAt: null,
    text: 'A note.',
  }));
  await followFeed(app, 'Harbour', posts);
  await republish([], 15);
  await republish([]);
  expect(await republish(posts)).toEqual([]);
});

test.each([true, false])(
  'a clock that was 15 days ahead has cost nothing (online: %s)',
  async (isOnline) => {
    await followFeed(app, 'Harbour', titled('Tides'));
    await listenUpTo(app, (await latest(app))[0].id, 49);
    app.web.publish('Harbour', [{ title: 'Ropes', publishedAt: NOW }]);
    for (const [time, online] of [
      [NOW + 15 * DAY, isOnline],
      [NOW, true],
    ]) {
      app.clock.set(time);
      app.network.setOnline(online);
      await checkAllFeeds(app);
      await discardUnused(app);
    }
    expect(await latest(app)).toMatchObject([{ title: 'Ropes' }, { title: 'Tides', position: 49 }]);
  },
);

test('Retry-After holds back neither a check that is asked for, nor one after a wrong clock', async () => {
  const { feedUrl } = await followFeed(app, 'Harbour', []);
  app.web.serve(feedUrl, { status: 429, headers: { 'retry-after': '3600' } });
  app.clock.set(NOW + 365 * DAY);
  await checkAllFeeds(app);
  app.clock.set(NOW);
  await checkAllFeeds(app);
  await checkAllFeeds(app, { isAsked: true });
  expect(app.web.requests).toHaveLength(4);
});
