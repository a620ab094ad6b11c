import { Marked } from 'marked';
import { MAX_PAGE_BYTES } from '../../config/limits.js';
import { AppError } from '../../i18n/AppError.js';
import { refuseIfLarger } from '../../text/bytes.js';
import { stepsBetween } from '../../text/steps.js';
import { plainWords, tidyName } from '../../text/words.js';
import { readMarkup, readMarkupSteps } from '../article/readMarkup.js';
import { judgeContent } from '../shared/outcome.js';
import { readFrontMatter } from './frontMatter.js';
import { splitIntoPieces } from './pieces.js';

const OPENING_LENGTH = 4000;
const TOP_HEADING = /<h1\b[^<>]*>[^]*?<\/h1>/;
const FOOTNOTE = /^\[\^[^\s\]]{1,40}\]: *(.*(?:\n(?!\[\^).+)*)/gm;
const FOOTNOTE_MARK = /\[\^\w{1,40}\](?=[\s.,;:)]|\[\^)/g;
const LINE_END_AFTER_SENTENCE = /(?:[.!?…]["'”’)*]?|\*\*)\r?\n(?=[\p{Lu}"“]|\*\*)/gu;

const marked = new Marked();

/** Steps that give Markdown as a document: see documents.js. */
export function* readMarkdownSteps(markdown, url) {
  const { body, title: statedTitle, ...facts } = readFrontMatter(markdown);
  const { title, html } = takeTitle(yield* stepsBetween(0, 0.8, toMarkup(body)), statedTitle);
  const content = yield* stepsBetween(0.8, 1, readMarkupSteps(html, url, { isWhole: true }));
  return { outcome: judgeContent(content), title, content: { ...content, ...facts } };
}

function* toMarkup(markdown) {
  const { pieces, withDefinitions } = yield* stepsBetween(0, 0, splitIntoPieces(markdown));
  const hasFootnotes = markdown.includes('\n[^');
  // Pasted text may have only a line break between its paragraphs.
  const hasLinesForParagraphs = !/\n[ \r]*\n/.test(markdown.trim().slice(0, OPENING_LENGTH));
  let html = '';
  for (const [index, piece] of pieces.entries()) {
    const spaced = hasLinesForParagraphs ? piece.replace(LINE_END_AFTER_SENTENCE, '$&\n') : piece;
    html += parse(withDefinitions(hasFootnotes ? withFootnotesAsMarkup(spaced) : spaced));
    refuseIfLarger(html.length, MAX_PAGE_BYTES);
    yield index / pieces.length;
  }
  return html;
}

function parse(markdown) {
  try {
    return marked.parse(markdown);
  } catch (cause) {
    throw cause instanceof RangeError ? new AppError('tooDeep', {}, { cause }) : cause;
  }
}

// marked has no footnotes, and would leave their marks to be spoken.
function withFootnotesAsMarkup(markdown) {
  return markdown
    .replace(FOOTNOTE, '\n<aside role="doc-footnote">\n\n$1\n\n</aside>\n')
    .replace(FOOTNOTE_MARK, '');
}

// The player announces the title, so a heading that gives it is not also read as the first line.
function takeTitle(html, statedTitle) {
  const heading = TOP_HEADING.exec(html.slice(0, OPENING_LENGTH));
  const isFirst = heading && textOf(html.slice(0, heading.index)) === '';
  const title = isFirst ? tidyName(textOf(heading[0])) : '';
  const isTitle =
    title && (!statedTitle || `${plainWords(title)}` === `${plainWords(statedTitle)}`);
  return { title: statedTitle || title, html: isTitle ? html.replace(heading[0], '') : html };
}

const textOf = (html) => readMarkup(html, undefined, { isWhole: true }).text;
