import { describeFeed } from '../../scripts/inspect/describe.js';
import { MAX_FEED_ELEMENTS, MAX_FEED_ENTRIES } from '../../src/config/limits.js';
import { parseFeed } from '../../src/formats/feed/parseFeed.js';
import { decodeText } from '../../src/text/decoding.js';
import { expectResultOrRefusal } from '../support/damage.js';

const URL = 'https://example.com/blog/feed.xml';
const read = (body, contentType) =>
  describeFeed(parseFeed(decodeText(Buffer.from(body), contentType), URL), URL);

const rss = (items) => `<rss version="2.0"><channel><title>Harbour</title>${items}</channel></rss>`;
const item = (fields) => read(rss(`<item>${fields}</item>`)).items[0];
const atom = (fields, attributes = '') =>
  `<feed ${attributes}><title>Harbour</title><entry xml:base="2025/">${fields}</entry></feed>`;
const entry = (...args) => read(atom(...args)).items[0];

const TIDES = {
  title: 'Tides',
  url: 'https://example.com/tides',
  publishedAt: '2025-03-04T09:00:00.000Z',
  text: 'High water.',
};
const FORMATS = {
  'RSS 2.0':
    rss(`<item><title>Tides</title><link>/tides</link><pubDate>Tue, 04 Mar 25 10:00 +0100</pubDate>
    <description><![CDATA[<p>High <b>water</b>.</p>]]></description></item>`),
  'RSS 1.0': `<rdf:RDF><channel><title>Harbour</title><items><rdf:Seq><rdf:li/></rdf:Seq></items></channel>
    <item rdf:about="https://example.com/tides"><dc:title>Tides</dc:title><dc:date>2025-03-04T09:00Z</dc:date>
    <description>High water.</description></item></rdf:RDF>`,
  Atom: atom(`<title>Tides</title><link href="/tides"/><updated>2025-04-01T00:00:00Z</updated>
    <published>2025-03-04T09:00:00Z</published><content type="html">&lt;p&gt;High water.&lt;/p&gt;</content>`),
  'Atom with a prefix': `<a:feed><a:title>Harbour</a:title><a:entry><a:title>Tides</a:title><a:link href="/tides"/>
    <a:updated>2025-03-04T09:00:00Z</a:updated><a:summary>High water.</a:summary></a:entry></a:feed>`,
  'JSON Feed': JSON.stringify({
    version: 'https://jsonfeed.org/version/1.1',
    title: 'Harbour',
    items: [
      null,
      {
        id: 1,
        title: 'Tides',
        url: '/tides',
        date_published: '2025-03-04T09:00:00Z',
        content_text: 'High water.',
      },
    ],
  }),
};

describe.each(Object.entries(FORMATS))('%s', (_, body) => {
  test.each(['', '\ufeff', '\r\n \n'])('is read after %j', (lead) => {
    expect(read(lead + body)).toMatchObject({ title: 'Harbour', items: [TIDES] });
  });

  test('is refused when it is cut short', () => {
    expect(() => read(body.slice(0, -12))).toThrow('The feed stops before its end.');
  });

  test('gives a result or a refusal however it is damaged', () =>
    expectResultOrRefusal(Buffer.from(body), read));
});

test.each([
  ['Salt & vinegar &mdash; a history', 'Salt & vinegar — a history'],
  ['<![CDATA[It&#8217;s Q&amp;A]]>', 'It’s Q&A'],
  ['Q&amp;amp;A', 'Q&A'],
  ['&lt;em&gt;New&lt;/em&gt; ropes', 'New ropes'],
  ['Using &lt;details&gt; well', 'Using <details> well'],
  ['We <3 boats', 'We <3 boats'],
  ['\n  Two\b\n lines ', 'Two lines'],
])('the title %j', (written, title) => {
  expect(item(`<title>${written}</title><link>/a</link>`)).toMatchObject({
    title,
    url: 'https://example.com/a',
  });
});

test.each([
  ['<link>https://example.com/?a=1&copy=2&amp;b=3</link>', 'https://example.com/?a=1&copy=2&b=3'],
  ['<link><![CDATA[ post ]]></link>', 'https://example.com/blog/post'],
  ['<guid>https://example.com/guid</guid>', 'https://example.com/guid'],
  ['<guid isPermaLink="false">https://example.com/guid</guid>', null],
  ['<guid>1234</guid>', null],
  ['<link>javascript:void(0)</link>', null],
])('the link in %s', (fields, url) => {
  expect(item(fields).url).toBe(url);
});

test('relative RSS links belong to the site, when the feed is served from another host', () => {
  const { items } = read(rss('<link>https://example.org/</link><item><link>/oars</link></item>'));
  expect(items[0].url).toBe('https://example.org/oars');
});

test('Atom links combine each xml:base, and the web page wins', () => {
  const links =
    '<link rel="replies" href="replies"/><link type="application/json" href="oars.json"/><link href="oars"/>';
  expect(entry(links, 'xml:base="https://example.org/journal/"').url).toBe(
    'https://example.org/journal/2025/oars',
  );
});

test.each([
  [
    '<content type="xhtml"><div><p>Use &lt;b&gt;.</p><p>Then rest.</p></div></content>',
    'Use <b>.\n\nThen rest.',
  ],
  ['<content type="text">Use &lt;b&gt;.\n\nThen rest.</content>', 'Use <b>.\n\nThen rest.'],
  ['<content>A Vec&lt;String&gt; grows.</content>', 'A Vec<String> grows.'],
  ['<content src="elsewhere"/><summary>A teaser.</summary>', 'A teaser.'],
])('the body in %j', (fields, text) => {
  expect(entry(fields).text).toBe(text);
});

test('full content beats the teaser, and lookalike titles never win', () => {
  const feed = read(`<rss><channel><image><title>Logo</title></image><title>Harbour</title>
    <item><media:title>Photo</media:title><title>Anchors</title><description>A teaser.</description>
    <content:encoded><![CDATA[<p>All of it.</p><!-- </content:encoded></item> -->]]></content:encoded></item></channel></rss>`);
  expect(feed).toMatchObject({
    title: 'Harbour',
    items: [{ title: 'Anchors', text: 'All of it.' }],
  });
});

test.each([
  ['unclosed tags in a description', '<description>One<br><p>two <a href="x></description></item>'],
  ['an unclosed description', '<description>One</item>'],
  ['an unclosed CDATA section', '<description><![CDATA[One</description></item>'],
  ['a > inside an attribute', `<category term="A > B"/><media:content alt='x > y'/></item>`],
  ['a stray closing tag', '</div></item>'],
  ['no closing tag of its own', ''],
])('an entry with %s costs no other entry', (_, ending) => {
  const other = (title) =>
    `<item><title>${title}</title><description><![CDATA[Fine.]]></description></item>`;
  const { items } = read(
    rss(`${other('A')}<item><title>B</title>${ending}${other('C')}${other('D')}`),
  );
  expect(items.map(({ title }) => title)).toEqual(['A', 'B', 'C', 'D']);
});

test.each([
  [
    'its declaration',
    Buffer.from(
      `<?xml version="1.0" encoding="ISO-8859-1"?>${rss('<item><title>Café</title></item>')}`,
      'latin1',
    ),
  ],
  [
    'a UTF-16 byte-order mark',
    Buffer.from(`\ufeff${rss('<item><title>Café</title></item>')}`, 'utf16le'),
  ],
])('the encoding is taken from %s', (_, bytes) => {
  expect(read(bytes).items[0].title).toBe('Café');
});

test('a server’s warnings around the feed are passed over', () => {
  expect(
    read(`<br><b>Warning</b>: line 3<br>${FORMATS.Atom}<!-- cached -->junk`).items,
  ).toMatchObject([TIDES]);
});

test('entities from a DTD are not expanded', () => {
  const doctype =
    '<!DOCTYPE rss [<!ENTITY a "ha"><!ENTITY b "&a;&a;"><!ENTITY file SYSTEM "secret.txt">]>';
  expect(read(doctype + rss('<item><title>&b; &file;</title></item>')).items[0].title).toBe(
    '&b; &file;',
  );
});

test('a feed with no posts is valid, and a missing date is null', () => {
  expect(read(rss('')).items).toEqual([]);
  expect(item('<title>A</title><pubDate>coming soon</pubDate>').publishedAt).toBeNull();
});

test.each([
  '',
  'Not found',
  '{"error":1}',
  '<html><body><feed></feed></body></html>',
  '<opml><body/></opml>',
])('%j is not a feed', (body) => {
  expect(() => read(body)).toThrow('This isn’t an RSS, Atom or JSON feed.');
});

describe('of a huge feed', () => {
  // The newest is in the middle.
  const posts = Array.from({ length: 80_000 }, (_, index) => ({
    title: `Post ${index}`,
    date_published: new Date(1.7e12 - Math.abs(index - 40_000) * 1000).toISOString(),
  }));
  const toItem = (post) =>
    `<item><title>${post.title}</title><pubDate>${post.date_published}</pubDate></item>`;

  test.each([
    ['XML', () => rss(posts.map(toItem).join(''))],
    ['JSON', () => JSON.stringify({ version: 'jsonfeed', title: 'Harbour', items: posts })],
  ])('in %s, the newest entries are read in its order', (_, write) => {
    const { title, entries } = parseFeed(write(), URL);
    expect([title, entries.length, entries[0].title, entries.at(-1).title]).toEqual([
      'Harbour',
      MAX_FEED_ENTRIES,
      'Post 35000',
      'Post 44999',
    ]);
  });

  test('that can’t be thinned, nothing is', () => {
    const entryOf = (parts) => `<item>${'<a/>'.repeat(parts)}</item>`;
    const feed = rss(entryOf(MAX_FEED_ELEMENTS - 100) + entryOf(50_000));
    expect(() => read(feed)).toThrow(expect.objectContaining({ code: 'tooManyElements' }));
  });
});
