import { collapseSpaces, escapeForRegExp, searchForm, searchTerms, wordAt } from './words.js';

const BEFORE_MATCH = 40;
const AFTER_MATCH = 120;
const ACCENTED = Array.from({ length: 0x180 - 0xc0 }, (_, index) =>
  String.fromCharCode(0xc0 + index),
);
const SPELLINGS = new Map([["'", "'’"]]);
for (const letter of ACCENTED) {
  const plain = searchForm(letter);
  SPELLINGS.set(plain, (SPELLINGS.get(plain) ?? plain) + letter);
}

// Whatever its case and accents, so that "cafe" finds "Café".
function patternOf(words) {
  const letters = [...words].map((letter) =>
    SPELLINGS.has(letter) ? `[${SPELLINGS.get(letter)}]` : escapeForRegExp(letter),
  );
  return new RegExp(letters.join('').replaceAll(' ', String.raw`\s+`), 'gi');
}

/** The ranges of `text` where a typed phrase stands, up to `most` of them. */
export function findPhrase(text, typed, most) {
  const phrase = searchTerms(typed).join(' ');
  const ranges = [];
  for (const { 0: found, index } of phrase ? text.matchAll(patternOf(phrase)) : []) {
    const isInsideWord = /^\p{L}\p{L}/u.test(text.slice(index - 1, index + 1));
    if (!isInsideWord && ranges.push({ start: index, end: index + found.length }) === most) break;
  }
  return ranges;
}

/** `{ before, match, after }` for the line of `text` that a search finds, or null if it lacks a word. */
export function findLine(text, search) {
  const terms = searchTerms(search);
  const firsts = terms.map((term) => findPhrase(text, term, 1)[0]);
  if (!firsts.every(Boolean)) return null;
  return lineAround(text, (terms.length > 1 && findPhrase(text, search, 1)[0]) || firsts[0]);
}

export function lineAround(text, { start, end }) {
  const from = Math.min(start, wordAt(text, Math.max(0, start - BEFORE_MATCH)).start);
  const onOneLine = (part) => part.replace(/\s+/g, ' ');
  return {
    before: (from > 0 ? '…' : '') + onOneLine(text.slice(from, start)),
    match: collapseSpaces(text.slice(start, end)),
    after: onOneLine(text.slice(end, end + AFTER_MATCH)),
  };
}
