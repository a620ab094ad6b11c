import { Outcome } from '../../config/outcomes.js';
import { textIn } from '../../text/content.js';
import { judgeLanguage } from '../../text/language.js';

const MOST_SAMPLED_BLOCKS = 200;

/** The outcome for a document that was read whole. A licence or a listing has no say in its language. */
export function judgeContent(content) {
  const spoken = content.blocks.filter(({ isSpoken }) => isSpoken);
  if (spoken.length === 0) return Outcome.NO_TEXT;
  const step = Math.ceil(spoken.length / MOST_SAMPLED_BLOCKS);
  const sample = spoken.filter((_, index) => index % step === 0);
  const text = sample.map((block) => textIn(content, block)).join(' ');
  return judgeLanguage(text);
}
