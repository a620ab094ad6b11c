import { escapeUTF8 as escape } from 'entities/escape';
import { DAY } from '../../src/config/time.js';
import { listSites } from '../../src/database/sites.js';
import { catchUp } from '../../src/jobs/catchUp.js';
import { loadItem } from '../../src/jobs/content.js';
import { checkAllFeeds } from '../../src/jobs/feeds/checkFeeds.js';
import { findFeedOfPage } from '../../src/jobs/feeds/discoverFeed.js';
import { followSite } from '../../src/jobs/feeds/follow.js';
import { fetchText } from '../../src/jobs/fullText.js';
import { saveLink } from '../../src/jobs/library/save.js';
import { lookUpLink } from '../../src/jobs/lookUpLink.js';
import { shareOpml } from '../../src/jobs/transfer/backUp.js';
import { spokenText } from '../../src/text/content.js';
import { prose } from '../support/content.js';
import { latest, numbered, titled, titlesOf } from '../support/seed.js';
import { openTestApp } from '../support/testApp.js';
import { importText, sharedText } from '../support/transfer.js';

const FEED = 'https://blog.example/feed';
const ARTICLE = 'https://harbour.example/tides';

let app;
beforeEach(async () => {
  app = await openTestApp();
  app.web.servePage(ARTICLE, { title: 'Tides', siteName: 'Harbour' });
});

const entry = (title, link, html, more = '') =>
  `<item><title>${title}</title><link>${link}</link><description>${escape(html)}</description>${more}</item>`;
const feedOf = (entries) => ({
  body: `<rss><channel><title>Blog</title>${entries.join('')}</channel></rss>`,
});

async function follow(...entries) {
  app.web.serve(FEED, feedOf(entries));
  await followSite(app, { feedUrl: FEED });
  await catchUp(app);
}

async function openAll(options) {
  const items = [];
  for (const { id } of await latest(app)) {
    await fetchText(app, id, options);
    const item = await loadItem(app, id);
    items.push({ ...item, text: spokenText(item.content) });
  }
  return items;
}

test('a link blog’s comment is followed by its article, which is fetched only when wanted', async () => {
  await follow(
    entry('Tides', ARTICLE, `<p>Worth your time:</p><blockquote>${prose(20)}</blockquote>`),
  );
  expect(app.web.requests).toEqual([FEED]);
  const text = `Worth your time:\n\n${prose(20)}\n\n\nFrom Harbour: Tides\n\n${prose(400)}`;
  for (const isAsked of [false, true])
    expect(await openAll({ isAsked })).toMatchObject([{ siteName: 'Blog', text }]);

  const id = await saveLink(app, ARTICLE);
  expect(await fetchText(app, id)).toMatchObject({ wordCount: 400, listedAt: null });
});

test('a link blog’s comment is whole when its article is behind a paywall', async () => {
  app.web.serve(ARTICLE, { status: 402 });
  await follow(entry('Tides', ARTICLE, 'Worth your time.'));
  expect(await openAll()).toMatchObject([{ text: 'Worth your time.', isIncomplete: false }]);
});

test.each([
  [
    'https://blog.example/r/1',
    `<table><tr><td>&#32; submitted by &#32; <a href="/u/jo"> /u/jo </a><br/><span><a href="${ARTICLE}">[link]</a></span> <span><a href="/r/1">[comments]</a></span></td></tr></table>`,
  ],
  [
    ARTICLE,
    `<p>Article URL: <a href="${ARTICLE}">${ARTICLE}</a></p><p>Comments URL: <a href="/1">/1</a></p><p>Points: 31</p>`,
  ],
  [ARTICLE, '<a href="https://blog.example/item?id=1">Comments</a>'],
])('an aggregator’s entry is the linked article, with its site', async (link, html) => {
  await follow(entry('On tides', link, html));
  expect(await latest(app)).toMatchObject([{ siteName: 'harbour.example', excerpt: '' }]);
  expect(await openAll()).toMatchObject([
    { title: 'On tides', siteName: 'Harbour', url: ARTICLE, text: prose(400) },
  ]);
});

test.each([1, 7])('%i notes that link to one day’s page keep their own words', async (count) => {
  const notes = numbered('A thought about the ferry, number ', count);
  app.web.servePage('https://blog.example/day', { text: `${notes.join('\n\n')}\n\n${prose(200)}` });
  await follow(
    ...notes.map((note, index) => entry('', `https://blog.example/day#a${index}`, note)),
  );
  expect(await openAll()).toMatchObject(notes.map((text) => ({ text, isIncomplete: false })));
});

test('an article with a teaser and a recording arrives, and a podcast says why it won’t', async () => {
  const recording = '<enclosure url="https://blog.example/a.mp3" type="audio/mpeg"/>';
  const episode = entry(
    'Episode',
    'https://blog.example/1',
    'Notes.',
    `${recording}<itunes:duration>60</itunes:duration>`,
  );
  app.web.serve('https://radio.example/feed', feedOf([episode]));
  expect((await lookUpLink(app, 'https://radio.example/feed')).feed).toMatchObject({
    isPodcast: true,
  });
  await follow(episode, entry('Essay', 'https://blog.example/2', 'A teaser.', recording));
  expect(titlesOf(await latest(app))).toEqual(['Essay']);
});

test('a feed is known by the address it redirects to, and moves there on the third day', async () => {
  const { feedUrl } = app.web.publish('New home', titled('Tides'));
  app.web.serve(FEED, { movedTo: feedUrl });
  await followSite(app, { feedUrl: FEED });
  const addresses = [];
  for (const days of [0, 0, 1, 1]) {
    app.clock.advance(days * DAY);
    await checkAllFeeds(app);
    await importText(app, `<opml><body><outline xmlUrl="${feedUrl}"/></body></opml>`);
    addresses.push(...(await listSites(app.db)).map((site) => site.feedUrl));
    for (const url of [FEED, feedUrl])
      expect((await lookUpLink(app, url)).feed.isFollowed).toBe(true);
  }
  expect(addresses).toEqual([FEED, FEED, FEED, feedUrl]);
});

test.each([undefined, '/feed'])(
  'a blog in a folder is offered its own feed, when its page names %s',
  async (feedUrl) => {
    for (const path of ['feed', 'jane/index.xml'])
      app.web.serve(`https://uni.example/${path}`, feedOf([]));
    const { page } = await lookUpLink(
      app,
      app.web.servePage('https://uni.example/jane/', { feedUrl }),
    );
    expect(await findFeedOfPage(app, page)).toMatchObject({
      feedUrl: 'https://uni.example/jane/index.xml',
    });
  },
);

test('a feed’s password is sent for that feed alone, and stays out of OPML and the log', async () => {
  const login = `Basic ${Buffer.from('jo:p@ss wörd').toString('base64')}`;
  const page = jest.fn(() => ({ status: 500 }));
  app.web.serve('https://blog.example/1', page);
  app.web.serve(FEED, ({ headers }) =>
    headers.Authorization === login ? feedOf([entry('Private', '/1', 'Hello.')]) : { status: 401 },
  );
  expect((await lookUpLink(app, FEED)).page).toMatchObject({ needsLogin: true });

  await followSite(app, (await lookUpLink(app, 'https://jo:p%40ss%20wörd@blog.example/feed')).feed);
  await catchUp(app);
  expect(await latest(app)).toMatchObject([{ title: 'Private', url: 'https://blog.example/1' }]);
  expect(page.mock.lastCall[0].headers.Authorization).toBeUndefined();
  expect((await sharedText(app, shareOpml)) + app.log.read()).not.toMatch(/jo:|am86/);
});
