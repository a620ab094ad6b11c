import { LEADING, NUMBERING, OPENERS, TRAILING } from './abbreviations.js';
import { isSpaceAt, skipSpaces, wordAt } from './words.js';

// Engines refuse long utterances, so a sentence that never ends is cut here.
const LONGEST_SENTENCE = 1000;
const LOOKAHEAD = 40;

// A blank line, or stops with the quotes, brackets and citation marks that cling to them.
const POSSIBLE_END =
  /\n[ \t\r]*\n|([.!?…]+(?: \.){0,4})(["'”’»)\]]*)(?:\[[\w ,–-]{1,20}\]|[¹²³⁰⁴-⁹])*(?=\s|[A-Z][a-z]+,? )/g;
const NEXT_WORD = /^\s*["'“‘«([¿¡]*([\p{L}\d]+|\S)(\.?)/u;
const OPENING_MARKS = /^.*["“‘«([—–]|^'/;
const ABBREVIATIONS = new Set(
  [...LEADING, ...NUMBERING, ...TRAILING].map((word) => word.toLowerCase()),
);
const DOTTED = /(?:^|-)(?:[A-Za-z]\.)+[A-Za-z]$/;
const LIST_MARKER = /^(?:\d{1,3}(?:\.\d+)*|[a-z]|[IVX]+|[ivx]+)$/;

/** The range of the first sentence that starts at or after `from`, or null at the end. */
export function sentenceFrom(text, from) {
  const start = skipSpaces(text, from);
  if (start >= text.length) return null;
  let end = start + firstSentenceLength(text.slice(start, start + LONGEST_SENTENCE + LOOKAHEAD));
  while (isSpaceAt(text, end - 1)) end -= 1;
  return { start, end };
}

/** The sentence that holds `offset`. Only its paragraph is read, however long the text is. */
export function sentenceAt(text, offset) {
  let sentence = sentenceFrom(text, text.lastIndexOf('\n\n', offset) + 1);
  while (sentence && sentence.end <= offset) sentence = sentenceFrom(text, sentence.end);
  return sentence;
}

/** The last sentence that starts before `offset`, or null. */
export function sentenceBefore(text, offset) {
  let index = offset - 1;
  while (isSpaceAt(text, index)) index -= 1;
  return index < 0 ? null : sentenceAt(text, index);
}

export function splitSentences(text) {
  const sentences = [];
  for (let range = sentenceFrom(text, 0); range; range = sentenceFrom(text, range.end)) {
    sentences.push(text.slice(range.start, range.end));
  }
  return sentences;
}

function firstSentenceLength(text) {
  for (const match of text.matchAll(POSSIBLE_END)) {
    const end = match.index + match[0].length;
    if (end > LONGEST_SENTENCE) break;
    if (!match[1] || (endsSentence(text, match) && !isInsideQuote(text, end))) return end;
  }
  if (text.length <= LONGEST_SENTENCE) return text.length;
  const pause = text.lastIndexOf(', ', LONGEST_SENTENCE);
  return pause + 1 || text.lastIndexOf(' ', LONGEST_SENTENCE) + 1 || LONGEST_SENTENCE;
}

function endsSentence(text, match) {
  const [whole, stop, closers] = match;
  const after = match.index + whole.length;
  const [, next = '', nextStop] = NEXT_WORD.exec(text.slice(after, after + LOOKAHEAD)) ?? [];
  const { start } = wordAt(text, match.index);
  const word = text.slice(start, match.index).replace(OPENING_MARKS, '');
  // A forgotten space is told from a name such as "java.util.List" by the words on both sides.
  if (!isSpaceAt(text, after))
    return /^[\p{Ll}'’-]{3,}$/u.test(word) && !ABBREVIATIONS.has(word) && OPENERS.has(next);
  if (start === 0 && stop === '.' && LIST_MARKER.test(word)) return false;
  // "iPhones" may open a sentence. "she asked" does not, unless this writer uses no capitals.
  if (/^[\p{Ll},;:]+$/u.test(next)) {
    return (
      whole === '.' && /^[a-z]/.test(text) && /^[a-z']{2,}$/.test(word) && !ABBREVIATIONS.has(word)
    );
  }
  if (/^(?:…|\.\.\.|\. \. \.)$/.test(stop)) return next !== 'I' && !closers.startsWith(']');
  if (stop !== '.' || closers) return true;

  if (LEADING.has(word)) return false;
  if (NUMBERING.has(word.toLowerCase()) && /^\d/.test(next)) return false;
  const isAbbreviation =
    /^\p{Lu}$/u.test(word) || DOTTED.test(word) || TRAILING.has(word.toLowerCase());
  const nextIsInitial = next.length === 1 && nextStop;
  return !isAbbreviation || (OPENERS.has(next) && !nextIsInitial);
}

// A quotation is spoken in one breath, unless it runs on too long to follow on screen.
const LONGEST_QUOTE = 240;

function isInsideQuote(text, offset) {
  for (const quote of text.matchAll(/“[^“”\n]*”|(?<![^\s([—])"[^"\n]*"/g)) {
    if (quote.index >= offset) break;
    if (offset < quote.index + quote[0].length) return quote[0].length <= LONGEST_QUOTE;
  }
  return false;
}
