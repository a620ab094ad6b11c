// What a line's words say about what it is, and how it joins its neighbours.

const SAMPLE_LENGTH = 240;
const FEWEST_PROSE_WORDS = 4;
const LOWER_CASE_WORD = / [a-zß-ÿ]{2}/g;
const COMMON_WORD = / (?:the|is|are|be|we|to|of|as|that|it|can)(?= )/g;
const MATH_SIGN = /[=<>±×←-⋿]/;
// A word that stands alone, unlike the name of a function.
const PLAIN_WORD =
  /(?:^| )(?!(?:max|min|log|exp|sin|cos|arg|lim|mod)\b)\p{L}\p{Ll}{2,}(?=[ ,.:;-]|$)/gu;

export const startsInLowerCase = (text) => /^\p{Ll}(?![.)] )/u.test(text);

export const endsSentence = (text) => /[.!?:…][”’"')\]]*$/.test(text.slice(-4));

export const runsOn = (above, line) => startsInLowerCase(line.text) && !endsSentence(above.text);

export const BULLET = /^[•·∙⋅‣⁃■-◿☐-☒✀-➿]+ ?/;

export const LIST_LABEL = /^(?:[-–*+]|\[\d+\]|\(?(?:\d{1,3}|[a-z]|[ivx]+)[.)]) /;

export const isInCapitals = (text) => !/[a-z]{2}/.test(text) && /[A-Z]{3}/.test(text);

/** Sentences are mostly lower-case words. Names, addresses, figures and formulas are not. */
export function readsAsProse(text) {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const count = sample.match(LOWER_CASE_WORD)?.length ?? 0;
  return count >= FEWEST_PROSE_WORDS && count * 2 >= sample.split(' ').length;
}

/** `mathShare` is the fraction of the text that is set in fonts for mathematics. */
export function readsAsFormula(text, mathShare) {
  const sample = text.slice(0, SAMPLE_LENGTH);
  if (mathShare < 0.2 && !MATH_SIGN.test(sample)) return false;
  if (sample.match(COMMON_WORD)?.length > 1) return false;
  const words = sample.match(PLAIN_WORD) ?? [];
  return words.length <= FEWEST_PROSE_WORDS && words.join('').length < sample.length * 0.35;
}

export const hasCommonWord = (text) => text.search(COMMON_WORD) >= 0;
