// Bounds the search for a word's edges in text that has no spaces.
const LONGEST_WORD = 300;
const LONGEST_NAME = 300;
const MOST_SEARCH_TERMS = 20;

/** Any gap but a single space. */
export const UNTIDY_SPACE = /[\s\0-\x1f]{2,}|[^\S ]|[\0-\x1f]/g;

export function isSpaceAt(text, index) {
  const code = text.charCodeAt(index);
  return code <= 32 || code === 160;
}

/** Counts by the gaps of tidy text, which is many times faster than a regex without a JIT. */
export function countWords(text) {
  let count = 0;
  for (const line of text.split('\n'))
    for (let at = line ? 0 : -1; at >= 0; at = line.indexOf(' ', at + 1)) count += 1;
  return count;
}

/** A title or site name, short enough to show and to say in one utterance. */
export function tidyName(name) {
  return excerpt(name, LONGEST_NAME);
}

/** Lower case and without accents, so that "cafe" finds "Café". */
export function searchForm(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/’/g, "'")
    .toLowerCase();
}

export function searchTerms(search) {
  return (searchForm(search).match(/\S+/g) ?? []).slice(0, MOST_SEARCH_TERMS);
}

export function wordSet(words) {
  return new Set(words.match(/\S+/g));
}

export function collapseSpaces(text) {
  return text.replace(UNTIDY_SPACE, ' ').trim();
}

export function skipSpaces(text, from) {
  let index = from;
  while (isSpaceAt(text, index)) index += 1;
  return index;
}

/** The range of the word at `offset`, or of the next word when `offset` is between two. */
export function wordAt(text, offset) {
  const inside = skipSpaces(text, offset);
  let start = inside;
  let end = inside;
  while (start > Math.max(0, inside - LONGEST_WORD) && !isSpaceAt(text, start - 1)) start -= 1;
  while (end < Math.min(text.length, inside + LONGEST_WORD) && !isSpaceAt(text, end)) end += 1;
  return { start, end };
}

/** The opening of a text on one line, cut between words. */
export function excerpt(text, length) {
  const opening = collapseSpaces(text.slice(0, length + 1));
  if (text.length <= length) return opening;
  const lastGap = opening.lastIndexOf(' ');
  return `${lastGap > 0 ? opening.slice(0, lastGap) : opening}…`;
}

/** A text's words, without their case or punctuation. */
export function plainWords(text) {
  return text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Equal for texts that have the same words. */
export const wordsKey = (text) => plainWords(text).join(' ');

export const escapeForRegExp = (text) => text.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&');
