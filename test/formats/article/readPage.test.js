import { prose } from '../../support/content.js';
import { readPage } from '../../support/documents.js';
import {
  HEADLINE,
  STORY,
  TEXTS,
  TITLE,
  page,
  paragraphs,
  read,
  readArticle,
  textAround,
} from './pages.js';

const ASIDE = 'Sturdy boots are half price this week at the shop on the quay.';
const LONG_ASIDE = `<p>${`${ASIDE} `.repeat(80)}</p>`;

describe('inside an article', () => {
  test.each([
    ['an advert', `<div class="advertisement"><p>${ASIDE}</p></div>`],
    ["an advert's label", '<div class="x9">Story continues below advertisement</div>'],
    ['a sign-up box', `<div class="NewsletterBox_root__a1"><p>${ASIDE}</p></div>`],
    ['a share bar', '<p><a href="https://social.example/sharer.php?u=1">Tell a friend</a></p>'],
    ['a related link', '<p><b>Read more:</b> <a href="//b.example">The bridge closes</a></p>'],
    ['related links', '<h3>Related</h3><ul><li><a href="/bridge">The bridge closes</a></ul>'],
    ['a figure', `<figure><img alt="A boat"><figcaption>${ASIDE}</figcaption></figure>`],
    ['an unnamed caption', `<div class="my-4"><img><p class="text-sm">${ASIDE}</p></div>`],
    ['a caption in italics', `<p><img></p><p><em>${ASIDE}</em></p>`],
    ['a reading time', '<h4>Ann Alder | 5 min read</h4>'],
    ['an unfilled placeholder', '<p>[SIGN_UP_BOX]</p><p>{{ post.footer }}</p>'],
    ['a credit', '<p>Photograph: Ann Alder</p>'],
    ['scripts and styles', '<script>let a = "<p>leak</p>";</script><style>p{top:0}</style>'],
    ['hidden text', `<p hidden>${ASIDE}</p><p style="display: none">${ASIDE}</p>`],
    ['text for screen readers', `<span class="sr-only">${ASIDE}</span>`],
    [
      'a pull quote',
      `<figure class="wp-block-pullquote"><blockquote>${ASIDE}</blockquote></figure>`,
    ],
    ['code', '<pre><code>sail the boat</code></pre><pre>if (tide) { sail(); }</pre>'],
    ['a data table', '<table><tr><th>Year<th>Trips<tr><td>2024<td>310</table>'],
  ])('%s is left out', (_, markup) => {
    expect(textAround(markup)).toBe(STORY);
  });

  test.each([
    ['short dialogue in nested boxes', '<div><div><span>“Ready?”</span></div></div>', '“Ready?”'],
    ['a quotation in a figure', `<figure><blockquote>${ASIDE}</blockquote></figure>`, ASIDE],
    ['a link to another site', '<ul><li><a href="//b.example">Tide tables</a></ul>', 'Tide tables'],
    ['a heading that links to itself', '<h2 id="ads"><a href="#ads">Posters</a></h2>', '\nPosters'],
    [
      "a section's header",
      '<section id="social-life"><header><h2>Dances</h2></header></section>',
      '\nDances',
    ],
    ['commentary', `<p class="commentary">${ASIDE}</p>`, ASIDE],
  ])('%s is kept', (_, markup, kept) => {
    expect(textAround(markup)).toContain(`${TEXTS[1]}\n\n${kept}\n\n${TEXTS[2]}`);
  });

  test('bylines above and appeals below are trimmed, but a short last line is not', () => {
    const { text } = readArticle(`<p>By Ann Alder</p><div>4 min read</div>${paragraphs()}
      <p>Fair winds</p><p>Enjoyed this? Subscribe for more.</p><h3>More stories</h3>`);
    expect(text).toBe(`${STORY}\n\nFair winds`);
  });

  test('a Comments heading ends the article, unless it is one chapter of several', () => {
    const comments = `${paragraphs()}<h2>Comments</h2><p>${ASIDE}</p>`;
    expect(readArticle(comments).text).toBe(STORY);
    expect(readArticle(`${comments}<h2>Loops</h2><p>They repeat.</p>`).text).toBe(
      `${STORY}\n\n\nComments\n\n${ASIDE}\n\n\nLoops\n\nThey repeat.`,
    );
  });

  test('a poem keeps its unpunctuated lines', () => {
    const lines = [...Array(40).fill('the tide comes in again'), 'And goes.'];
    expect(readArticle(lines.map((line) => `<p>${line}</p>`).join('')).text).toBe(
      lines.join('\n\n'),
    );
  });
});

describe('finding the article', () => {
  const teaser = `<div><h3><a href="/boots">Boots</a></h3><p>${ASIDE} ${ASIDE}</p></div>`;
  const part = (start, end) =>
    `<div class="row"><div class="text">${paragraphs(start, end)}</div></div>`;

  test.each([
    [
      'among menus, dialogs and footers',
      `<nav><a href="/">Home</a></nav><div id="cookieNotice">${LONG_ASIDE}</div>${HEADLINE}${paragraphs()}<footer>${LONG_ASIDE}</footer>`,
    ],
    [
      'above a far longer comment',
      `<div>${paragraphs()}</div><section id="comments">${LONG_ASIDE}</section>`,
    ],
    ['beside many teasers', `<div>${paragraphs()}</div><div>${teaser.repeat(30)}</div>`],
    [
      'folded after its first paragraph',
      `<div>${paragraphs(0, 1)}<div class="rest">${paragraphs(1)}</div></div>`,
    ],
    ['split by an advert', `${part(0, 4)}<div class="ad">${ASIDE}</div>${part(4)}`],
    [
      'in a wrapper named like clutter',
      `<article class="newsletter-post">${HEADLINE}<div class="share-area">${paragraphs()}</div></article>`,
    ],
    [
      'in a post tagged like clutter',
      `<div class="post tag-cookies has-comments">${paragraphs()}</div>`,
    ],
    [
      'under utility classes',
      `<div class="pb-[var(--footer)] md:hidden overflow-hidden">${paragraphs()}</div>`,
    ],
    ['streamed by React', `<div>Loading</div><div hidden id="S:1">${paragraphs()}</div>`],
    ['in a menu that was never closed', `<nav><a href="/">Home</a><main>${paragraphs()}</main>`],
    [
      'laid out in a table',
      `<table><tr><td><a href="/">Home</a><td>Essays<tr><td><a href="/a">Index</a><td><font>${TEXTS.join('<br><br>')}</table>`,
    ],
    ['set as preformatted text', `<pre>${STORY.replace(/(.{60,72}) /g, '$1\n')}</pre>`],
  ])('%s', (_, body) => {
    expect(read(body)).toMatchObject({ state: 'ok', text: STORY });
  });

  test("without the page's address", () => {
    expect(readPage(page(HEADLINE + paragraphs()))).toMatchObject({
      state: 'ok',
      title: TITLE,
      siteName: '',
      text: STORY,
      feeds: [],
    });
  });
});

describe('states', () => {
  test('an empty app shell is too short', () => {
    const shell = '<div id="root"></div><noscript>Turn on JavaScript.</noscript>';
    expect(read(shell)).toMatchObject({ state: 'tooShort', text: '' });
  });

  test('150 words are enough and 149 are not', () => {
    expect(readArticle(`<p>${prose(150)}</p>`).state).toBe('ok');
    expect(readArticle(`<p>${prose(150).replace('old ', '')}</p>`).state).toBe('tooShort');
  });

  test('language is judged from the text, not from its label', () => {
    const german = 'Die alte Fähre kam an einem grauen Morgen in den Hafen zurück. '.repeat(15);
    const japanese = '古いフェリーは曇った朝に港へ戻ってきました。'.repeat(30);
    expect(readPage(`<html lang="de">${paragraphs()}`).state).toBe('ok');
    expect(readPage(`<html lang="en"><p>${german}`)).toMatchObject({
      state: 'nonEnglish',
      text: german.trim(),
    });
    expect(readPage(`<p>${japanese}`).state).toBe('nonEnglish');
  });
});
