import { MAX_NESTING, MAX_PAGE_BYTES } from '../../../src/config/limits.js';
import { decodeText } from '../../../src/text/decoding.js';
import { expectResultOrRefusal } from '../../support/damage.js';
import { readPage } from '../../support/documents.js';
import { markupToText, HEADLINE, PAGE_URL, STORY, TEXTS, page, paragraphs } from './pages.js';

test.each([
  ['too many bytes', 'tooLarge', 'a', MAX_PAGE_BYTES + 1],
  ['blocks nested too deep', 'tooDeep', '<div>', MAX_NESTING + 1],
  ['too many open tags', 'tooDeep', '<b>', 20 * MAX_NESTING],
])('%s are refused as %s', (_, code, unit, count) => {
  expect(() => readPage(unit.repeat(count))).toThrow(expect.objectContaining({ code }));
});

test('a page of too many blocks is read as far as it fits, and says so', () => {
  const { content } = readPage(
    paragraphs() + '<p>And so on.</p>'.repeat(140_000) + '<p>The end.</p>',
  );
  expect(content.isIncomplete).toBe(true);
  expect(content.text.startsWith(STORY) && !content.text.includes('The end.')).toBe(true);
});

test('nesting up to the limit is read', () => {
  expect(readPage('<div>'.repeat(MAX_NESTING - 1) + paragraphs()).text).toBe(STORY);
});

test.each(['<p>', '<li>', '<dd>', '<tr><td>', '<p><b>', '<br><br><font>', '<br><br><a name="a">'])(
  '900 unclosed %s are read',
  (tags) => {
    const { text } = readPage(`${tags}${TEXTS[0]}`.repeat(900));
    expect(text.split('\n\n')).toEqual(Array(900).fill(TEXTS[0]));
  },
);

test.each(['<!-- never closed', '<a href="never closed', '<script>never closed', '<di'])(
  'the text before %s is kept',
  (ending) => {
    expect(readPage(paragraphs() + ending).text).toBe(STORY);
  },
);

test('a damaged page gives tidy text or a refusal', async () => {
  const html = page(
    `<nav><a href="/">Home</a></nav><article class="post">${HEADLINE}${paragraphs(0, 4)}
      <figure><img><blockquote>Calm&nbsp;sea<br>Clear sky<sup><a href="#n">1</a></sup></blockquote></figure>
      <table><tr><th>Year<th>Trips<tr><td>2024<td>310</table><pre>sail();</pre>
      <header><h2>Comments</h2></header><div class="paywall">Subscribe to keep reading</div></article>`,
    `<base href="/a/"><link rel="alternate" type="application/rss+xml" href="feed">
      <meta property="og:site_name" content="Harbour">
      <script type="application/ld+json">{"wordCount":900}</script>`,
  );
  await expectResultOrRefusal(new TextEncoder().encode(html), (bytes) => {
    const markup = decodeText(bytes);
    for (const text of [readPage(markup, PAGE_URL).text, markupToText(markup)]) {
      expect(text).not.toMatch(/ {2}| \n|\n |\n{4}|[^\S \n]/);
    }
  });
});
