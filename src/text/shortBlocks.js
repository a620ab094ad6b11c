import { sentenceFrom } from './sentences.js';
import { skipSpaces } from './words.js';

const LONGEST_BLOCK = 1000;
const KEEPS_LINES = ['code', 'table'];

/**
 * The blocks of `content`, with long ones cut between sentences or lines, since each spoken word
 * redraws its block. A cut piece has the `whole` block that it is from.
 */
export function shortBlocks({ text, blocks }) {
  return blocks.flatMap((block) =>
    block.end - block.start > LONGEST_BLOCK && block.type !== 'image' ? cutUp(text, block) : block,
  );
}

function cutUp(text, whole) {
  const keepsLines = KEEPS_LINES.includes(whole.type);
  const longest = keepsLines ? 8 * LONGEST_BLOCK : LONGEST_BLOCK;
  const pieces = [];
  let { start } = whole;
  while (whole.end - start > longest) {
    const middle = start + longest / 2;
    const end = keepsLines ? text.indexOf('\n', middle) : (sentenceFrom(text, middle)?.end ?? -1);
    if (end < 0 || end >= whole.end) break;
    pieces.push({ ...whole, start, end, whole });
    start = keepsLines ? end + 1 : skipSpaces(text, end);
  }
  return [...pieces, { ...whole, start, whole }];
}
