import { sentenceAt, sentenceFrom } from '../text/sentences.js';

const HAS_WORDS = /[\p{L}\p{N}]/u;

/**
 * What to say, an utterance at a time: the `intro` lines, then `text` from the offset `from`.
 * An utterance is `{ text, toWritten }`, plus `sentence` and `start` when it comes from the text.
 */
export function* readScript({ intro = [], text = '', from = 0 }, toSpoken) {
  for (const line of intro) yield toSpoken(line);

  for (
    let sentence = sentenceAt(text, from);
    sentence;
    sentence = sentenceFrom(text, sentence.end)
  ) {
    const start = Math.max(sentence.start, from);
    const spoken = toSpoken(text.slice(start, sentence.end));
    // Some engines never answer an utterance with nothing to say.
    if (HAS_WORDS.test(spoken.text)) yield { ...spoken, sentence, start };
  }
}
