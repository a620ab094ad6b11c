// Inline elements whose text means something else once it is on the line with the rest.
import { createPiece, lengthOf, tidyText, writtenIn } from './blocks.js';
import { raise } from './formulas.js';

const NOTE_MARKER =
  /^(?:[[(]?\d{1,3}(?: ?[,–-] ?\d{1,3})*[\])]?|\[(?:\w{1,3}|\w+ (?:\d+|needed)|\w+\?)\]|[*†‡§¶#^↑,]+|↩.?)$/;
const MOST_MARKER_PIECES = 12;
const LONGEST_MARKER = 60;
// A number that is not a year, a one-letter variable, a unit or a closing bracket.
const TAKES_POWER =
  /(?:(?<!\b(?:19|20)\d)\d|(?<![\p{L}’'])(?:\p{L}{1,2}|mol|sec|sin|cos|tan|[Cc]hi|feet|inch|miles?|met(?:er|re)s?)|[(+−=*^-] ?\w{1,3}\))$/u;
const NOT_A_POWER = /^(?:st|nd|rd|th|e|er|re|ème|tm|sm|[ao]|[^\p{L}\d]*|.{13,})$/iu;
const FRACTION_SLASH = /^(?:⁄|&frasl;|&#8260;|&#x2044;)$/;
const NUMBER = /^\d{1,4}$/;

function takeFrom(block, count) {
  const pieces = block.pieces.splice(count);
  block.length -= lengthOf(pieces.map(({ written }) => written.trim()));
  return pieces;
}

function rewrite(block, piece, written) {
  block.length += written.trim().length - piece.written.trim().length;
  piece.written = written;
}

function shortTextFrom({ pieces }, count) {
  if (pieces.length - count > MOST_MARKER_PIECES) return '';
  const written = writtenIn(pieces.slice(count)).trim();
  return written.length > LONGEST_MARKER ? '' : tidyText(written);
}

// Each of these is called as its element closes. `count` pieces were in the block when it opened.

/** Takes back a link to a note, such as "[3]". Gives true if the bracket before it went too. */
export function endFragmentLink(block, count, following) {
  const text = shortTextFrom(block, count);
  if (!NOTE_MARKER.test(text)) return false;
  const before = block.pieces[count - 1];
  // "See figure 3" needs its number, and so does a chapter that is headed "3".
  if (/^\d/.test(text) && (!before || /(?:^|[\w\s])(?:\s|&nbsp;)$/.test(before.written.slice(-7))))
    return false;
  takeFrom(block, count);
  const brackets = before?.written.at(-1) + following;
  if (brackets !== '[]' && brackets !== '()') return false;
  rewrite(block, before, before.written.slice(0, -1).trimEnd());
  return true;
}

/** A superscript is a note's marker, a power, or the "th" of a date. */
export function endSuperscript(block, count) {
  const text = shortTextFrom(block, count);
  if (text === '') return;
  const before = tidyText(writtenIn(block.pieces.slice(Math.max(0, count - 2), count)).slice(-20));
  const { style } = block.pieces.findLast(({ written }) => written.trim());
  const isLinked = style.href !== null && style.href !== block.pieces[count - 1]?.style.href;
  const isPower = !isLinked && text[0] !== '[' && TAKES_POWER.test(before);
  // A number that starts a line or a word is a verse's, a note's own, an isotope's or a numerator.
  const startsWord =
    count === 0 || /(?:^|[^.,;:!?”"])\s$/.test(block.pieces[count - 1].written.slice(-2));
  if (isPower ? !NOT_A_POWER.test(text) : startsWord && !isLinked && NUMBER.test(text)) {
    takeFrom(block, count);
    block.pieces.push(createPiece('', style));
    rewrite(block, block.pieces.at(-1), raise(text));
  } else if (NOTE_MARKER.test(text)) takeFrom(block, count);
}

export function endSubscript(block, count) {
  const slash = block.pieces[count - 1];
  if (slash?.written === '/' && setNumeratorApart(block, count - 2)) rewrite(block, slash, '⁄');
}

/** Moves a note out of the sentence that it was written in. */
export function endNote(block, count) {
  if (count === 0) return;
  const isMarker = NOTE_MARKER.test(shortTextFrom(block, count));
  const pieces = takeFrom(block, count);
  const first = pieces.findIndex(({ written }) => /\p{L}/u.test(written));
  if (!isMarker && first >= 0) (block.notes ??= []).push(pieces.slice(first));
}

export const isFractionSlash = (written) => FRACTION_SLASH.test(written);

/** Keeps the 3 of "2 3⁄4" from joining the 2. Gives false if that piece is no number. */
export function setNumeratorApart(block, index) {
  const digits = block.pieces[index]?.written.normalize('NFKC');
  if (!NUMBER.test(digits)) return false;
  const followsDigit = /\d/.test(block.pieces[index - 1]?.written.at(-1));
  rewrite(block, block.pieces[index], followsDigit ? ` ${digits}` : digits);
  return true;
}
