import { EMPTY_CONTENT, indexAt } from '../text/content.js';
import { sentenceAt, sentenceFrom } from '../text/sentences.js';

const HAS_WORDS = /[\p{L}\p{N}]/u;

/**
 * What to say, an utterance at a time: the `intro` lines, then `content` from the offset `from`.
 * An utterance is `{ text, toWritten }`, plus `sentence` and `start` when it comes from the text.
 */
export function* readScript(
  { intro = [], content = EMPTY_CONTENT, from = 0, outro = [] },
  toSpoken,
) {
  for (const line of intro) yield toSpoken(line);

  const { text, blocks } = content;
  // A listener who goes to a passage that is usually skipped wants to hear it.
  let isAskedFor = from > 0;
  for (let index = indexAt(blocks, from); index < blocks.length; index += 1) {
    const block = blocks[index];
    isAskedFor &&= !block.isSpoken;
    if (block.isSpoken || isAskedFor) yield* readBlock(text, block, from, toSpoken);
  }

  for (const line of outro) yield toSpoken(line);
}

function* readBlock(text, block, from, toSpoken) {
  for (
    let sentence = sentenceAt(text, Math.max(block.start, from));
    sentence?.start < block.end;
    sentence = sentenceFrom(text, sentence.end)
  ) {
    const start = Math.max(sentence.start, from);
    const spoken = toSpoken(text.slice(start, sentence.end));
    // Some engines never answer an utterance with nothing to say.
    if (HAS_WORDS.test(spoken.text)) yield { ...spoken, sentence, start };
  }
}
