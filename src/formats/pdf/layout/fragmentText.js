import { GAP, RAISED_END, RAISED_START } from '../content/Fragments.js';
import { UNKNOWN } from '../fonts/readFont.js';

// After a word or its punctuation, not after a digit, a unit or a variable, where it is a power.
const NOTE_MARKER = new RegExp(
  `([a-z]{3}|[.,;:?!”’"])( ?)${RAISED_START}[\\d,–*†‡\\s-]{1,20}${RAISED_END}`,
  'g',
);
const UNSPOKEN = new RegExp(`[${RAISED_START}${RAISED_END}${UNKNOWN}]`, 'g');
const LEADER = /(?:[._·…] ?){5,}/g;
// In ems.
const NARROWEST_SPACE = 0.16;
const WIDEST_TRACKING = 0.6;

/** A fragment's words with single spaces, less note markers, dot leaders and unknown glyphs. */
export function fragmentText(fragment) {
  let text = closeUpLetters(fragment);
  if (text.includes(RAISED_START)) text = text.replace(NOTE_MARKER, withoutMarker);
  text = text.replace(UNSPOKEN, '').replace(LEADER, ' ');
  return (text.includes('  ') ? text.replace(/ +/g, ' ') : text).trim();
}

// The gap after a marker falls inside its brackets.
const withoutMarker = (match, before, space) =>
  space || match.at(-2) === ' ' ? `${before} ` : before;

// In a letter-spaced heading every letter has a gap after it, and only the wider gaps part words.
function closeUpLetters({ text, gaps }) {
  if (gaps.length === 0) return text;
  if (gaps.length < text.length / 3) return text.replaceAll(GAP, ' ');
  const tracking = [...gaps].sort((a, b) => a - b)[gaps.length >> 1];
  // A few letters or figures may just as well be words of their own.
  const isWord = /(?:[A-Za-z]\t){3}/.test(text);
  const widest = isWord ? Math.min(tracking + 0.15, WIDEST_TRACKING) : NARROWEST_SPACE;
  return text
    .split(GAP)
    .map((letters, index) => (gaps[index] > widest ? `${letters} ` : letters))
    .join('');
}
