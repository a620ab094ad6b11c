import { UNKNOWN } from './fonts/readFont.js';

const SAMPLE_LENGTH = 800;
const SAMPLES = 5;
const SHORTEST_TO_JUDGE = 12;
const FEWEST_LETTERS_TO_COUNT = 120;
const SHORTEST_PASSAGE = 200;
const SIGN_OF_ENGLISH = / (?:the|and|for|that|with|of|to) /;
const SEPARATORS = /[\s\-–—/_@.,:’'|=]+/;
const ENCLOSING_MARKS = /^[“‘"«„¿¡([$£€#*+−]{1,2}|[”"»)\];!?%*®™°]{1,2}$/g;
const NUMBER = /^\d+[a-z]{0,3}$/;
const LATIN_WORD = /^(?:[a-zß-ž]*(?:[A-ZÀ-Þ][a-zß-ž]+){0,3}|[A-ZÀ-ÞĀ-ž]+s?)$/;
const UNSAYABLE = /^[b-df-hj-np-tv-xz]{3,}$|[b-df-hj-np-tv-xz]{6}/i;
// A few of these vouch for a text that is mostly code or formulas.
const COMMON_WORD = /^(?:the|and|for|that|with|this|from|are|not|of|to|is|if|else|return)$/i;
// The other nine make up well over half of real text, even code, and a third of shuffled text.
const INFREQUENT_LETTERS = /[^aeilnorst]+/gi;
const OTHER_SCRIPT = /[\u0370-\u1fff\u3040-\ud7ff]/;

/** Whether a fragment's font gave real text, rather than unknown glyphs or a wrong guess. */
export function isLegible({ text, font }) {
  if (text.includes(UNKNOWN)) {
    const unknown = text.split(UNKNOWN).length - 1;
    if (unknown > 1 && unknown > text.length / 3) return false;
  }
  return !font.isGuessed || !isGibberish(text.slice(0, SAMPLE_LENGTH));
}

/** Whether a text is mostly not words of any language, as when a font's codes are misread. */
export function isGarbled(text) {
  const step = Math.max(SAMPLE_LENGTH, Math.floor(text.length / SAMPLES));
  const samples = Array.from({ length: SAMPLES }, (_, index) =>
    text.slice(index * step, index * step + SAMPLE_LENGTH),
  );
  return isGibberish(samples.join(' '));
}

/** Whether a block's lines are garbled, in a file whose other fonts may be sound. */
export function isGarbledPassage(lines) {
  if (lines.some(({ text }) => SIGN_OF_ENGLISH.test(text))) return false;
  const passage = lines.map(({ text }) => text).join(' ');
  return passage.length >= SHORTEST_PASSAGE && isGibberish(passage.slice(0, SAMPLE_LENGTH));
}

function isGibberish(text) {
  let total = 0;
  let sayable = 0;
  let common = 0;
  for (const token of text.split(SEPARATORS)) {
    total += token.length;
    if (COMMON_WORD.test(token)) common += token.length;
    if (isSayable(token.replace(ENCLOSING_MARKS, ''))) sayable += token.length;
  }
  if (total < SHORTEST_TO_JUDGE || common > total * 0.03) return false;
  const letters = text.replace(/[^a-z]+/gi, '');
  const canCount = letters.length >= Math.max(FEWEST_LETTERS_TO_COUNT, total / 2);
  const frequent = letters.replace(INFREQUENT_LETTERS, '').length / letters.length;
  if (canCount && frequent > 0.54) return false;
  return (canCount && frequent < 0.47) || sayable < total * 0.55;
}

function isSayable(word) {
  if (word !== '' && LATIN_WORD.test(word)) return !UNSAYABLE.test(word);
  return NUMBER.test(word) || OTHER_SCRIPT.test(word);
}
