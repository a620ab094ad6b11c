import { BLOCK_GAP, EMPTY_CONTENT } from './content.js';
import { skipSpaces } from './words.js';

const HEADING_GAP = '\n\n\n';

/** Content for text with a blank line between paragraphs and two above a heading. Offsets hold. */
export function plainContent(text) {
  const blocks = [];
  for (let start = skipSpaces(text, 0); start < text.length;) {
    const gap = text.indexOf(BLOCK_GAP, start);
    const end = gap < 0 ? text.length : gap;
    const isHeading = text.endsWith(HEADING_GAP, start);
    const kind = isHeading ? { type: 'heading', level: 2 } : { type: 'paragraph' };
    blocks.push({ ...kind, start, end, isSpoken: true });
    start = skipSpaces(text, end);
  }
  return { ...EMPTY_CONTENT, text, blocks, isPlain: true };
}
