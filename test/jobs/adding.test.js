import { findFeedOfPage } from '../../src/jobs/feeds/discoverFeed.js';
import { followSite } from '../../src/jobs/feeds/follow.js';
import { findSuggestions } from '../../src/jobs/feeds/suggestions.js';
import { saveLink } from '../../src/jobs/library/save.js';
import { lookUpLink } from '../../src/jobs/lookUpLink.js';
import { numbered, titlesOf } from '../support/seed.js';
import { openTestApp } from '../support/testApp.js';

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

test('only an address typed without a scheme falls back to plain http', async () => {
  app.web.servePage('http://old.example/essay');
  expect(await lookUpLink(app, 'old.example/essay')).toMatchObject({
    url: 'http://old.example/essay',
    page: { state: 'ok' },
  });
  expect(await lookUpLink(app, 'https://old.example/essay')).toMatchObject({
    page: { state: 'noConnection' },
  });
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
