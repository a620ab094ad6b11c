import { MIN_ARTICLE_WORDS } from '../../config/limits.js';
import { Outcome } from '../../config/outcomes.js';
import { isEnglish } from '../../text/language.js';
import { countWords } from '../../text/words.js';
import { isBlock, textOf } from '../markup/blocks.js';
import { isCodeOrCell } from '../markup/codeAndTables.js';
import { eachInSteps } from '../markup/eachInSteps.js';
import { withoutTitle } from '../pageFacts/names.js';
import { withoutBackMatter, withoutMailFooter } from './backMatter.js';
import { findBody } from './findBody.js';
import { isPaywalled } from './paywall.js';
import { shownBlocks } from './shownBlocks.js';
import { trimEnds } from './trimEnds.js';

// Chinese and Japanese have no spaces to count words by.
const MOST_LETTERS_PER_WORD = 15;
const LONGEST_SAMPLE = 100_000;

/** Steps that give `{ shown, wordCount, outcome }`, and the indexes of its `top` and `bottom` blocks. */
export function* findArticle(outline, names) {
  const body = yield* findBody(outline, names.headline);
  const found = withoutTitle(yield* shownBlocks(outline, body, { dropsRepeats: true }), names);
  const shown = trimEnds(withoutBackMatter(withoutMailFooter(found)), names.headline);
  const blocks = [];
  let wordCount = 0;
  let sample = '';
  yield* eachInSteps(shown, (block) => {
    if (!isBlock(block) || block.use !== 'text' || isCodeOrCell(block)) return;
    blocks.push(block);
    wordCount += countWords(textOf(block));
    if (sample.length < LONGEST_SAMPLE) sample += `${block.text}\n`;
  });
  const outcome = isPaywalled(outline, blocks, wordCount)
    ? Outcome.PAYWALL
    : judge(sample, wordCount);
  return {
    shown,
    wordCount,
    outcome,
    top: blocks[0]?.index ?? 0,
    bottom: blocks.at(-1)?.index ?? 0,
  };
}

function judge(text, wordCount) {
  const isShort = wordCount < MIN_ARTICLE_WORDS;
  const isUnspaced = text.length > MOST_LETTERS_PER_WORD * wordCount;
  if ((!isShort || isUnspaced) && !isEnglish(text)) return Outcome.NON_ENGLISH;
  return isShort ? Outcome.TOO_SHORT : Outcome.OK;
}
