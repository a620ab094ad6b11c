import { UNKNOWN } from './fonts/readFont.js';

const SAMPLE_LENGTH = 800;
const SAMPLES = 5;
const SHORTEST_TO_JUDGE = 12;
const SEPARATORS = /[\s\-–—/_@.,:’'|=]+/;
const ENCLOSING_MARKS = /^[“‘"«„¿¡([$£€#*+−]{1,2}|[”"»)\];!?%*®™°]{1,2}$/g;
const NUMBER = /^\d+[a-z]{0,3}$/;
const LATIN_WORD = /^(?:[a-zß-ž]*(?:[A-ZÀ-Þ][a-zß-ž]+){0,3}|[A-ZÀ-ÞĀ-ž]+s?)$/;
const UNSAYABLE = /^[b-df-hj-np-tv-xz]{3,}$|[b-df-hj-np-tv-xz]{6}/i;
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

function isGibberish(text) {
  let total = 0;
  let sayable = 0;
  for (const token of text.split(SEPARATORS)) {
    total += token.length;
    if (isSayable(token.replace(ENCLOSING_MARKS, ''))) sayable += token.length;
  }
  return total >= SHORTEST_TO_JUDGE && sayable < total * 0.55;
}

function isSayable(word) {
  if (word !== '' && LATIN_WORD.test(word)) return !UNSAYABLE.test(word);
  return NUMBER.test(word) || OTHER_SCRIPT.test(word);
}
