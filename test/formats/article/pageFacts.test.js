import { readPage } from '../../support/documents.js';
import { HEADLINE, PAGE_URL, TITLE, jsonLd, page, paragraphs, read, readArticle } from './pages.js';

const TIME = '2025-03-04T10:00:00Z';
const DAY = new Date(2025, 2, 4).getTime();

test.each([
  [
    'JSON-LD',
    '',
    jsonLd({
      '@graph': [
        { '@type': 'Article', author: { '@id': '#a' }, datePublished: TIME },
        { '@type': 'Person', '@id': '#a', name: 'Ann Alder' },
      ],
    }),
    Date.parse(TIME),
  ],
  [
    'meta tags',
    '',
    `<meta name="author" content="Ann Alder"><meta property="article:published_time" content="${TIME}">`,
    Date.parse(TIME),
  ],
  [
    'marked elements',
    `<a rel="author" href="/ann">Ann Alder</a> <time datetime="${TIME}">Today</time>`,
    '',
    Date.parse(TIME),
  ],
  ['a plain line', '<p>By Ann Alder | March 4, 2025</p>', '', DAY],
])('the author and date are read from %s', (_, byline, head, publishedAt) => {
  expect(readArticle(byline + paragraphs(), head).content).toMatchObject({
    author: 'Ann Alder',
    publishedAt,
  });
});

test("neither a commenter nor odd data gives the page's facts", () => {
  const comment = `<div class="comments"><b class="author">Bo Birch</b><time datetime="${TIME}">Now</time></div>`;
  const head = jsonLd([
    null,
    4,
    { '@type': ['Article', {}], author: [null, { name: 7 }], image: [{}], datePublished: {} },
  ]);
  expect(readArticle(paragraphs() + comment, head).content).toMatchObject({
    author: null,
    publishedAt: null,
    image: null,
  });
});

test('the headline beats a title that was reworded for search engines', () => {
  expect(
    readArticle(paragraphs(), '<meta property="og:title" content="Ferry returns: 9 facts">').title,
  ).toBe(TITLE);
});

test('the lead picture is the declared one, or else the first', () => {
  const inside = `<img src="/first.jpg">${paragraphs()}`;
  expect(readArticle(inside).image).toBe('https://harbour.example/first.jpg');
  expect(readArticle(inside, '<meta property="og:image" content="/lead.jpg">').image).toBe(
    'https://harbour.example/lead.jpg',
  );
});

test('the icon is a PNG where there is one, and never an SVG', () => {
  const svg = '<link rel="icon" href="/i.svg">';
  const others =
    '<link rel="shortcut icon" href="/i.ico"><link rel="apple-touch-icon" href="/i.png">';
  expect(read('', svg + others).icon).toBe('https://harbour.example/i.png');
  expect(read('', svg).icon).toBeNull();
});

test('a feed may be only an ordinary link', () => {
  const links =
    '<a href="/feedback">Feedback</a><a href="/why-rss">Why I like RSS</a><a href="//feeds.example/7" title="RSS feed"></a>';
  expect(read(`<footer>${links}</footer>`).feeds).toEqual(['https://feeds.example/7']);
});

describe('a meta refresh', () => {
  const refresh = (content) => `<meta http-equiv="Refresh" content="${content}">`;
  const TARGET = 'https://quay.example/a?b=1&c=2';

  test.each([
    ['on an empty page', '', refresh("0; URL='https://quay.example/a?b=1&amp;c=2'"), TARGET],
    [
      "in a link shortener's noscript",
      '',
      `<noscript>${refresh(`0;${TARGET}`)}</noscript>`,
      TARGET,
    ],
    ["in an app's noscript", '', `<noscript>${refresh('0;url=/no-scripts')}</noscript>`, null],
    ['on an article', paragraphs(), `<noscript>${refresh(`0;url=${TARGET}`)}</noscript>`, null],
    ['that reloads', '', refresh('5'), null],
    ['after a long wait', '', refresh('900;url=/signed-out'), null],
    ['to a script', '', refresh('0;url=javascript:go()'), null],
  ])('%s', (_, body, head, target) => {
    expect(read(body, head).redirectUrl).toBe(target);
  });
});

test.each([
  ['', '<a href="?page=3">3</a><a href="?page=2">2</a>', '?page=2'],
  ['/2/', '<a href="../3/">Next page</a>', '/3/'],
  ['.html', '<a href="ferry-2.html">Next »</a>', '-2.html'],
  ['?page=2', '<link rel="next" href="?page=3">', '?page=3'],
  ['', '<a rel="next" href="/stories/bridge">Next</a>', null],
  ['/41', '<a rel="next" href="42">Next</a>', null],
  ['', '<a rel="next" href="ferry-2">The ferry sails again</a>', null],
  ['', '<a href="ferry/comment-page-2">2</a>', null],
  ['', '<div id="comments"><a href="?page=2">2</a></div>', null],
])('after the page at “%s”, %s leads to %s', (here, pager, next) => {
  const { nextPageUrl } = readPage(page(HEADLINE + paragraphs() + pager), PAGE_URL + here);
  expect(nextPageUrl).toBe(next && PAGE_URL + next);
});
