import { sentenceFrom } from './sentences.js';
import { skipSpaces } from './words.js';

// Stored text is plain: a blank line between paragraphs, and a second one above a heading.
const PARAGRAPH_GAP = '\n\n';
const HEADING_GAP = '\n\n\n';

// A paragraph is drawn again for each spoken word, so none may be huge.
const LONGEST_PARAGRAPH = 1500;

/** `[{ text, isHeading }]` as one text. */
export function joinParagraphs(paragraphs) {
  return paragraphs
    .map(({ text, isHeading }) => (isHeading ? HEADING_GAP : PARAGRAPH_GAP) + text)
    .join('')
    .trim();
}

/** A text's paragraphs, as `[{ start, end, isHeading }]`. */
export function findParagraphs(text) {
  const paragraphs = [];
  for (let start = skipSpaces(text, 0); start < text.length;) {
    const gap = text.indexOf(PARAGRAPH_GAP, start);
    const limit = gap < 0 ? text.length : gap;
    while (start < limit) {
      const end = limit - start > LONGEST_PARAGRAPH ? findBreak(text, start) : limit;
      paragraphs.push({ start, end, isHeading: text.endsWith(HEADING_GAP, start) });
      start = skipSpaces(text, end);
    }
  }
  return paragraphs;
}

function findBreak(text, start) {
  let end = start;
  while (end - start < LONGEST_PARAGRAPH / 2) end = sentenceFrom(text, end)?.end ?? text.length;
  return end;
}
