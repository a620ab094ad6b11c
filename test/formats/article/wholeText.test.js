import { readMarkup } from '../../../src/formats/article/readMarkup.js';
import { readPageSteps } from '../../../src/formats/article/readPage.js';
import { readAttributes } from '../../../src/formats/markup/readAttributes.js';
import { buildContent } from '../../../src/text/content.js';
import { decodeText } from '../../../src/text/decoding.js';
import { prose } from '../../support/content.js';
import {
  HEADLINE,
  PAGE_URL,
  STORY,
  TEXTS,
  TITLE,
  blocksOf,
  jsonLd,
  markupToText,
  paragraphs,
  read,
  readArticle,
  textAround,
} from './pages.js';

const OTHER = `<p>${'The bridge was shut for painting, and the buses went the long way round. '.repeat(40)}</p>`;

test.each([
  ['only in JSON-LD', jsonLd({ '@type': 'Article', articleBody: STORY })],
  [
    'only in page data',
    `<script type="application/json">${JSON.stringify({
      posts: [
        { title: 'Bridge', html: OTHER },
        { title: TITLE, html: paragraphs() },
      ],
    })}</script>`,
  ],
  ['only in noscript', `${HEADLINE}<noscript>${paragraphs()}</noscript>`],
  [
    'above a longer story',
    `<main><article>${HEADLINE}${paragraphs()}</article><article><h1>Bridge</h1>${OTHER}</article></main>`,
  ],
  [
    'in a box named like comments',
    `<article>${HEADLINE}<div class="tapToComment">${paragraphs()}</div></article>`,
  ],
  [
    'in a span named like clutter',
    `${HEADLINE}<div><span class="share-text">${paragraphs()}</span></div>`,
  ],
  [
    'with its opening set apart',
    `<article>${HEADLINE}<div>${paragraphs(0, 1)}</div><div class="post-body">${paragraphs(1)}</div></article>`,
  ],
  [
    'sent once for each size of screen',
    `<div class="wide">${paragraphs()}</div><div class="narrow">${paragraphs()}</div>`,
  ],
])('an article %s is read', (_, body) => {
  expect(read(body)).toMatchObject({ state: 'ok', text: STORY });
});

test("text behind a paywall is not taken from the page's data", () => {
  const data = jsonLd({ '@type': 'Article', isAccessibleForFree: false, articleBody: STORY });
  expect(readArticle(paragraphs(0, 1), data)).toMatchObject({ state: 'paywall', text: TEXTS[0] });
});

test.each([
  ['h2', 'North Pier'],
  ['p', 'The harbour board agreed to the repairs last winter.'],
])('a <%s> that is all one link within the site is kept', (tag, text) => {
  expect(textAround(`<${tag}><a href="/earlier">${text}</a></${tag}>`)).toContain(text);
});

test("a chart's labels are not read", () => {
  const labels = Array.from({ length: 12 }, (_, index) => `<div><p>${2010 + index}</p></div>`);
  expect(textAround(`<div><img src="/chart.png">${labels.join('')}</div>`)).toBe(STORY);
});

test('a recipe keeps its ingredients', () => {
  const items = [
    '2 kippers',
    '1 small onion',
    '300 ml of milk',
    '4 floury potatoes',
    'A bunch of parsley',
    'A spoon of mustard',
    'Plenty of black pepper',
    'A knob of salted butter',
  ];
  const recipe = `<section><h2>You need</h2><ul><li>${items.join('<li>')}</ul></section>`;
  expect(readArticle(`<div class="story">${paragraphs()}</div>${recipe}`).text).toContain(
    items.join('\n\n'),
  );
});

test('a guide of short lines is not too short', () => {
  const step = '<div><h3>Next knot</h3><p>Pull the loose end tight:</p><pre>tie --once</pre></div>';
  expect(readArticle(`<div>${paragraphs(0, 1)}</div>${step.repeat(20)}`).state).toBe('ok');
});

test.each(['Unsubscribe', 'UNSUBSCRIBE'])(
  'a newsletter that ends with %s is the letter alone',
  (word) => {
    const letter = `<p><a href="//mail.example/1">View this email in your browser</a></p>
    <div class="newsletter-body">${paragraphs()}</div>
    <p>Had enough? <a href="//mail.example/2">${word}</a>.</p><p>Quay Press, 12 Dock Street, Saltby.</p>`;
    expect(markupToText(letter)).toBe(STORY);
    expect(readArticle(letter.replace(/<\/?div.*?>/g, '')).text).toBe(STORY);
  },
);

test('a charset that is named late is used', () => {
  const html = `<style>${' '.repeat(5000)}</style><meta charset="windows-1252"><p>Café`;
  expect(decodeText(new Uint8Array(Buffer.from(html, 'latin1')))).toBe(html);
});

test('attributes may be quoted, bare or empty', () => {
  expect(readAttributes(`<a HREF=/a/ title='1 > 0' hidden title="b">x`, 2)).toEqual({
    attributes: { href: '/a/', title: '1 > 0', hidden: '' },
    end: 43,
  });
  expect(readAttributes('<a href="/a', 2).end).toBe(-1);
});

describe('long markup', () => {
  const giant = prose(10_000).replaceAll('\n\n', ' ');

  test('a giant paragraph is cut between sentences', () => {
    const texts = blocksOf(`<p>${giant}</p>`).map(({ text }) => text);
    expect(texts.join(' ')).toBe(giant);
    for (const text of texts) expect(text).toMatch(/^.{1,8000}\.$/);
  });

  test('progress only rises', () => {
    const fractions = [...readPageSteps(`<noscript><p>${giant}</noscript>`, PAGE_URL)];
    expect(fractions.length).toBeGreaterThan(5);
    expect(fractions).toEqual([...fractions].sort((one, other) => one - other));
  });

  test('content made in steps is the same as content made at once', () => {
    const src = 'https://harbour.example/a.jpg';
    const parts = [
      { type: 'image', text: '', src, alt: '' },
      { type: 'paragraph', text: 'Ahoy', ranges: [{ type: 'strong', start: 0, end: 4 }] },
    ];
    expect(readMarkup(`<img src="${src}"><p><b>Ahoy</b></p>`.repeat(600))).toEqual(
      buildContent(Array(600).fill(parts).flat(), { image: src }),
    );
  });
});
