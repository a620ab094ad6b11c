import { assert, asyncProperty, string } from 'fast-check';
import { MAX_NESTING } from '../../src/config/limits.js';
import { writeOpml } from '../../src/formats/opml.js';
import { t } from '../../src/i18n/index.js';
import { collapseSpaces } from '../../src/text/words.js';
import { expectResultOrRefusal } from '../support/damage.js';
import { bytesOf, read, refusalOf } from './readLater/importing.js';

const FEED = 'https://example.com/feed';
const NEXT = '<outline text="Next" xmlUrl="https://example.org/feed"/>';
const opml = (body) => `<?xml version="1.0"?><opml version="2.0"><body>${body}</body></opml>`;

test.each([
  [
    `<outline type='rss' title='Birds'><outline title='Owl's nest' xmlUrl='${FEED}'/></outline>`,
    "Owl's nest",
  ],
  [`<OUTLINE TEXT = "Owls"XMLURL=" ${FEED} "></OUTLINE>`, 'Owls'],
  [`<outline text="Q & A &ndash; Owls" xmlUrl="${FEED}">`, 'Q & A – Owls'],
  [`<outline text="The "best" <owls>" xmlUrl="${FEED}" />`, 'The "best" <owls>'],
  [
    `<outline text="Owls" description="<a href="/a" title="b">12" c</a><br/>\n" xmlUrl="${FEED}"/>`,
    'Owls',
  ],
  [`<outline type="rss" url="${FEED}"/>`, ''],
  ['<outline text="Owls" xmlUrl="feed://example.com/feed"/>', 'Owls'],
  [
    `<!-- <outline xmlUrl="https://example.net/"/> --><outline text="Owls" xmlUrl="${FEED}"/>`,
    'Owls',
  ],
  [
    `<outline text="Birds"><!-- <outline xmlUrl="https://example.net/"/> --><outline text="Owls" xmlUrl="${FEED}"/></outline>`,
    'Owls',
  ],
])('reads %s', async (outline, title) => {
  expect(await read(opml(outline + NEXT))).toMatchObject({
    feeds: [{ url: FEED, title, homeUrl: null }, { title: 'Next' }],
    failed: [],
  });
});

test('a feed listed in two folders is one feed', async () => {
  const again = '<outline xmlUrl="http://www.example.org/feed/" htmlUrl="https://example.org/"/>';
  expect(await read(opml(NEXT + again))).toEqual({
    feeds: [
      {
        url: 'https://example.org/feed',
        title: 'Next',
        homeUrl: 'https://example.org/',
        group: null,
      },
    ],
    articles: [],
    duplicates: 1,
    failed: [],
  });
});

test('a feed’s group is its innermost folder', async () => {
  const feed = (name, end = '/>') => `<outline xmlUrl="${FEED}/${name}"${end}`;
  const { feeds } = await read(
    opml(`<outline text="Birds">${feed('a', '></outline>')}
      <outline title="Owls">${feed('b')}</outline><outline text="Empty"/>${feed('c')}</outline>${feed('d')}`),
  );
  expect(feeds.map(({ group }) => group)).toEqual(['Birds', 'Owls', 'Birds', null]);
});

test('lists the entries it can’t use', async () => {
  const { feeds, failed } = await read(
    opml(`<outline text="Local" xmlUrl="file:///feed.xml"/><outline text="Blank" type="rss"/>
      <outline text="Open xmlUrl="${FEED}"/>${NEXT}`),
  );
  expect(feeds).toHaveLength(1);
  expect(failed).toMatchObject([
    { row: 1, reason: t('import.notAnAddress') },
    { row: 2, value: 'Blank', reason: t('import.noAddress') },
    { row: 3, reason: t('import.unclosedQuote') },
  ]);
});

test('says when the file was cut short, and follows no half address', async () => {
  const { feeds, failed } = await read(
    `<opml><body>${NEXT}<outline text="Cut" xmlUrl="https://exam`,
  );
  expect(feeds).toHaveLength(1);
  expect(failed.at(-1).reason).toBe(t('import.cutShort'));
});

test('refuses folders nested past the limit', async () => {
  const folders = '<outline text="In">'.repeat(MAX_NESTING + 1);
  expect((await refusalOf(opml(folders + NEXT))).code).toBe('tooDeep');
});

test('gives a result or a refusal however it is damaged', () =>
  expectResultOrRefusal(bytesOf(opml(`<outline text="Birds">${NEXT}</outline>${NEXT}`)), read));

describe('writeOpml', () => {
  test('escapes what XML reserves and leaves out what it forbids', async () => {
    const site = {
      title: 'A & <b>\0"c"\uffff\ud800 🦉',
      feedUrl: `${FEED}?a=1&copy=2`,
      homeUrl: 'https://example.com/',
    };
    const xml = writeOpml([site]);
    expect(xml).toContain('text="A &amp; &lt;b&gt; &quot;c&quot; 🦉"');
    expect((await read(xml)).feeds).toEqual([
      { url: site.feedUrl, title: 'A & <b> "c" 🦉', homeUrl: site.homeUrl, group: null },
    ]);
  });

  test('nests sites in their groups', async () => {
    const sites = ['Q & A', null, 'Q & A'].map((groupName, index) => ({
      feedUrl: `${FEED}/${index}`,
      groupName,
    }));
    expect((await read(writeOpml(sites))).feeds).toMatchObject([
      { url: `${FEED}/0`, group: 'Q & A' },
      { url: `${FEED}/2`, group: 'Q & A' },
      { url: `${FEED}/1`, group: null },
    ]);
  });

  test('leaves out a name and password', async () => {
    const address = 'https://sam:p@ss@example.com/feed';
    const xml = writeOpml([{ title: '', feedUrl: address, homeUrl: address }]);
    expect(xml).not.toMatch(/sam|@/);
    expect((await read(xml)).feeds[0].url).toBe(FEED);
  });

  test('any title survives the round trip', () => {
    const survives = asyncProperty(string({ maxLength: 40 }), async (title) => {
      const { feeds } = await read(writeOpml([{ title, feedUrl: FEED, homeUrl: null }]));
      expect(feeds).toEqual([
        { url: FEED, title: collapseSpaces(title), homeUrl: null, group: null },
      ]);
    });
    return assert(survives, { seed: 7, numRuns: 300, examples: [['&amp;'], ['<!-- " xmlUrl="']] });
  });
});
