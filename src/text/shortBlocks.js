import { sentenceFrom } from './sentences.js';
import { skipSpaces } from './words.js';

const LONGEST_BLOCK = 1000;
const KEEPS_LINES = ['code', 'table'];

/**
 * The blocks of `content`, with long ones cut between sentences or lines, since each spoken word
 * redraws its block. Each piece has the `whole` block that it is from.
 */
export function shortBlocks({ text, blocks }) {
  return blocks.flatMap((whole) => {
    const keepsLines = KEEPS_LINES.includes(whole.type);
    const longest = keepsLines ? 8 * LONGEST_BLOCK : LONGEST_BLOCK;
    const pieces = [];
    let { start } = whole;
    while (whole.end - start > longest && whole.type !== 'image') {
      const end = keepsLines
        ? text.indexOf('\n', start + longest / 2)
        : sentenceEndAfter(text, start, longest / 2);
      if (end < 0 || end >= whole.end) break;
      pieces.push({ ...whole, start, end, whole });
      start = keepsLines ? end + 1 : skipSpaces(text, end);
    }
    return [...pieces, { ...whole, start, whole }];
  });
}

function sentenceEndAfter(text, start, length) {
  let end = start;
  while (end - start < length) end = sentenceFrom(text, end).end;
  return end;
}
