import { readMarkup } from '../../../src/formats/article/readMarkup.js';
import { spokenText } from '../../../src/text/content.js';
import { prose } from '../../support/content.js';
import { readPage } from '../../support/documents.js';

export const PAGE_URL = 'https://harbour.example/stories/ferry';
export const TITLE = 'The ferry returns';
export const HEADLINE = `<h1>${TITLE}</h1>`;

/** Five paragraphs of forty words. */
export const STORY = prose(200);
export const TEXTS = STORY.split('\n\n');

/** The story's paragraphs from `start` up to `end`, as markup. */
export const paragraphs = (start, end) =>
  TEXTS.slice(start, end)
    .map((text) => `<p>${text}</p>`)
    .join('\n');

export const page = (body, head = '') =>
  `<!doctype html><html><head>${head}<title>${TITLE}</title></head><body>${body}</body></html>`;

export const read = (body, head) => readPage(page(body, head), PAGE_URL);

export const readArticle = (inside, head) => read(`<article>${HEADLINE}${inside}</article>`, head);

/** The story's text when `markup` interrupts it. */
export const textAround = (markup) => readArticle(paragraphs(0, 2) + markup + paragraphs(2)).text;

export const markupToText = (html) => spokenText(readMarkup(html, PAGE_URL));

/** Content's blocks or ranges, each with its text in place of its offsets. */
export const withTexts = (content, spans = content.blocks) =>
  spans.map(({ start, end, ...span }) => ({ ...span, text: content.text.slice(start, end) }));

export const blocksOf = (html, options) => withTexts(readMarkup(html, PAGE_URL, options));

export const jsonLd = (fields) =>
  `<script type="application/ld+json">${JSON.stringify(fields)}</script>`;
