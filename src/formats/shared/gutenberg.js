import { indexAt } from '../../text/content.js';

const START_MARKER = /^\*{3} ?START OF TH(?:E|IS) PROJECT GUTENBERG/im;
const END_MARKER = /^(?:\*{3} ?)?End of (?:the |this )?Project Gutenberg/im;
// The header and the licence are each well within this many characters of their end of the book.
const REACH = 40_000;

/**
 * Silences the header and licence that Project Gutenberg puts around a book. Gives the blocks
 * between them, which in any other book is all of them, as the indexes `{ first, end }`.
 */
export function silenceGutenbergNotices({ text, blocks }) {
  const tailStart = Math.max(0, text.length - REACH);
  const headerEnd = text.slice(0, REACH).search(START_MARKER);
  const inTail = text.slice(tailStart).search(END_MARKER);
  const first = headerEnd < 0 ? 0 : indexAt(blocks, headerEnd) + 1;
  const end = inTail < 0 ? blocks.length : Math.max(first, indexAt(blocks, tailStart + inTail));
  for (const block of [...blocks.slice(0, first), ...blocks.slice(end)]) block.isSpoken = false;
  return { first, end };
}
