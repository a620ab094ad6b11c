import { findFeedOfPage } from '../../src/jobs/feeds/discoverFeed.js';
import { followSite } from '../../src/jobs/feeds/follow.js';
import { findSuggestions } from '../../src/jobs/feeds/suggestions.js';
import { saveLink } from '../../src/jobs/library/save.js';
import { lookUpLink } from '../../src/jobs/lookUpLink.js';
import { numbered, titlesOf } from '../support/seed.js';
import { openTestApp, settle } from '../support/testApp.js';

let app;
beforeEach(async () => {
  app = await openTestApp();
});

async function feedBehind(input) {
  const { feed, page } = await lookUpLink(app, input);
  return feed ?? findFeedOfPage(app, page);
}

test('a feed offers Follow, until it is followed under any spelling of its address', async () => {
  const { feedUrl } = app.web.publish('Harbour', []);
  expect(await lookUpLink(app, feedUrl)).toMatchObject({
    page: null,
    feed: { title: 'Harbour', isFollowed: false },
  });
  await followSite(app, { feedUrl: 'http://www.harbour.example/feed.xml/' });
  expect(await feedBehind(feedUrl)).toMatchObject({ isFollowed: true });
});

test('a page leads to the feed that it links to', async () => {
  const { feedUrl } = app.web.publish('Elsewhere', []);
  app.web.servePage('https://harbour.example/tides', { feedUrl });
  expect(await feedBehind('Worth a listen: https://harbour.example/tides!')).toMatchObject({
    feedUrl,
  });
});

test('a site that links to no feed is tried at the usual paths', async () => {
  app.web.servePage('https://harbour.example');
  expect(await feedBehind('harbour.example')).toBeNull();
  const { feedUrl } = app.web.publish('Harbour', []);
  expect(await feedBehind('harbour.example')).toMatchObject({ feedUrl });
});

test('an address is tried over plain http only when the listener says so', async () => {
  app.web.servePage('http://old.example/essay?token=X');
  const { url, plainUrl } = await lookUpLink(app, 'old.example/essay?token=X');
  expect([url, ...app.web.requests]).toEqual(Array(2).fill('https://old.example/essay?token=X'));
  expect(await lookUpLink(app, plainUrl)).toMatchObject({ page: { outcome: 'ok' } });
  expect((await lookUpLink(app, 'https://old.example/essay')).plainUrl).toBeUndefined();
});

test('offline, a followed feed is still known', async () => {
  await followSite(app, { feedUrl: 'https://harbour.example/feed.xml' });
  app.network.setOnline(false);
  expect(await lookUpLink(app, 'harbour.example/feed.xml')).toMatchObject({
    page: null,
    feed: { isFollowed: true },
  });
});

test.each([{ status: 503 }, { status: 401 }, { body: '<rss><channel><item>' }, undefined])(
  'a feed that answers %j is unavailable, not missing',
  async (answer) => {
    app.web.servePage('https://harbour.example/', { feedUrl: '/news' });
    app.web.serve('https://harbour.example/news', answer);
    await expect(feedBehind('https://harbour.example/')).rejects.toMatchObject({
      code: 'feedUnavailable',
    });
  },
);

test.each(['application/zip', 'application/octet-stream', 'text/html'])(
  'a binary served as %s is refused from its first bytes',
  async (type) => {
    let chunks = 0;
    const pull = (controller) => ((chunks += 1), controller.enqueue(new Uint8Array(4096)));
    app.web.serve('https://a.example/big', {
      body: new ReadableStream({ pull }),
      headers: { 'content-type': type },
    });
    await expect(lookUpLink(app, 'https://a.example/big')).rejects.toMatchObject({
      code: 'binary',
    });
    expect(chunks).toBeLessThan(4);
  },
);

test('suggestions come as they are found, and hosts that all fail are not "nothing"', async () => {
  for (const url of ['https://slow.example/1', 'https://slow.example/2', 'https://quick.example/1'])
    await saveLink(app, url);
  await expect(findSuggestions(app)).rejects.toMatchObject({ code: 'hostsUnreachable' });

  app.web.serve('https://slow.example/', () => new Promise(() => {}));
  app.web.servePage('https://quick.example/', app.web.publish('quick', []));
  const onFound = jest.fn();
  findSuggestions(app, onFound);
  await settle();
  expect(titlesOf(onFound.mock.lastCall[0])).toEqual(['quick']);
});

test.each([
  ['not an address', 'invalidAddress'],
  ['file:///etc/hosts', 'invalidAddress'],
  ['https://radio.example/show.mp3?x=1', 'media'],
  ['https://radio.example/stream', 'media'],
])('%s is refused as %s', async (input, code) => {
  app.web.serve('https://radio.example/stream', {
    body: 'ID3',
    headers: { 'content-type': 'audio/mpeg' },
  });
  await expect(lookUpLink(app, input)).rejects.toMatchObject({ code });
});

test('suggests the five most-saved hosts that have a feed and are not followed', async () => {
  for (const [rank, name] of ['feedless', 'followed', ...numbered('site', 6)].entries()) {
    app.web.servePage(`https://${name}.example/`);
    if (name !== 'feedless') app.web.publish(name, []);
    for (const path of numbered('/', 10 - rank))
      await saveLink(app, `https://${name}.example${path}`);
  }
  await followSite(app, { feedUrl: 'https://followed.example/feed.xml' });
  expect(app.web.requests).toEqual([]);
  expect(titlesOf(await findSuggestions(app))).toEqual(numbered('site', 5));
  expect(app.web.requests.join()).not.toMatch(/site6|followed/);
});
