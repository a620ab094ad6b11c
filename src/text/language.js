import { francAll } from 'franc-min';

const SAMPLE_LENGTH = 1000;
// Below this the detector guesses, and refusing to read English is the worse mistake.
const SHORTEST_TO_JUDGE = 120;
const CLOSE_ENOUGH = 0.97;

/** Looks at the middle too, so that an opening quotation in another language does not decide. */
export function isEnglish(text) {
  if (text.length < SHORTEST_TO_JUDGE || readsAsEnglish(text, 0)) return true;
  return text.length > SAMPLE_LENGTH && readsAsEnglish(text, Math.floor(text.length / 2));
}

function readsAsEnglish(text, from) {
  const scores = francAll(text.slice(from, from + SAMPLE_LENGTH));
  return scores.some(([language, score]) => language === 'eng' && score >= CLOSE_ENOUGH);
}
