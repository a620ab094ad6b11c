import { DAY, MINUTE } from '../../src/config/time.js';
import { writeQueue } from '../../src/database/playQueue.js';
import { deleteSite, findSite, updateSite } from '../../src/database/sites.js';
import { checkAllFeeds } from '../../src/jobs/feeds/checkFeeds.js';
import { loadItem } from '../../src/jobs/fullText.js';
import { saveLink, savePost } from '../../src/jobs/library/save.js';
import { deleteItem, passPost } from '../../src/jobs/library/setAside.js';
import { findSiteTrouble } from '../../src/rules/siteHealth.js';
import { daysAgo, NOW, prose } from '../support/content.js';
import { followFeed, latest, library, titled, titlesOf } from '../support/seed.js';
import { openTestApp } from '../support/testApp.js';

let app;
beforeEach(async () => {
  app = await openTestApp();
});

async function republish(posts, daysLater = 0) {
  app.clock.advance(daysLater * DAY);
  app.web.publish('Harbour', posts);
  await checkAllFeeds(app);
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
  expect((await latest(app)).map(({ date }) => date)).toEqual([NOW, NOW]);
  expect(await republish(posts, 12)).toEqual([]);
  expect(await republish(posts, 1)).toEqual([]);
  expect(await app.db.all('SELECT id FROM posts UNION SELECT id FROM texts')).toEqual([]);
});

test('expiry spares the Library copy and the post that is playing', async () => {
  await followFeed(app, 'Harbour', titled('Saved', 'Playing'));
  const [saved, playing] = await latest(app);
  await savePost(app, saved.id);
  await writeQueue(app.db, { currentId: playing.id, isStarted: true, upNextIds: [] });
  expect(await republish([], 15)).toEqual([]);
  for (const { id } of [saved, playing]) expect((await loadItem(app, id)).text).toBe(prose(320));
});

test('a post is the same after its guid, scheme or title changes, even once passed', async () => {
  await followFeed(app, 'Harbour', [
    { title: 'Tides', url: 'http://harbour.example/t' },
    { title: 'Ropse', guid: '2' },
  ]);
  await passPost(app, (await latest(app))[0].id);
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

  await deleteItem(app, (await latest(app))[0].id);
  await republish(posts);
  expect(titlesOf(await library(app))).toEqual(['Aged']);
});

test('a saved link and its post are one item, whichever came first', async () => {
  const early = await saveLink(app, 'https://www.harbour.example/tides?utm_source=mail');
  await followFeed(app, 'Harbour', titled('Tides', 'Ropes'));
  const later = await saveLink(app, 'http://harbour.example/ropes/');
  expect(await latest(app)).toMatchObject([
    { id: early, isSaved: true },
    { id: later, isSaved: true },
  ]);
  expect(await library(app)).toHaveLength(2);
});

test('unfollowing removes the posts and keeps what was saved', async () => {
  const site = await followFeed(app, 'Harbour', titled('Tides', 'Ropes'));
  await savePost(app, (await latest(app))[0].id);
  await deleteSite(app.db, site.id);
  expect(await latest(app)).toEqual([]);
  expect(await app.db.all('SELECT id FROM texts')).toEqual([{ id: (await library(app))[0].id }]);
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
