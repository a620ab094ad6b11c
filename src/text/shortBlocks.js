import { sentenceFrom } from './sentences.js';
import { skipSpaces } from './words.js';

const LONGEST_BLOCK = 1500;

/** The blocks of `content`, with long ones cut between sentences, since each word redraws its block. */
export function shortBlocks({ text, blocks }) {
  return blocks.flatMap((block) => {
    const pieces = [];
    let { start } = block;
    while (block.end - start > LONGEST_BLOCK) {
      let end = start;
      while (end - start < LONGEST_BLOCK / 3) end = sentenceFrom(text, end).end;
      pieces.push({ ...block, start, end });
      start = skipSpaces(text, end);
    }
    return [...pieces, { ...block, start }];
  });
}
