import { PIECE_LENGTH } from '../../text/textStream.js';

// Stops at a bracket, and at a long or escaped string, whose end indexOf finds sooner.
const BETWEEN_BRACKETS = /[^"[\]{}]*(?:"[^"\\]{0,200}"[^"[\]{}]*){0,200}/y;

/**
 * `piece` starts among the members of a list or object. Their `end` is after the last that is whole,
 * or at the closing bracket. A member may be left open at `openAt`, and a string at `stringAt`.
 */
export function findWholeMembers(piece) {
  let end = 0;
  let depth = 0;
  let openAt;
  for (let at = 0; at < piece.length && end < PIECE_LENGTH;) {
    BETWEEN_BRACKETS.lastIndex = at;
    BETWEEN_BRACKETS.test(piece);
    const markAt = BETWEEN_BRACKETS.lastIndex;
    const mark = piece[markAt];
    at = mark === '"' ? endOfString(piece, markAt + 1) : markAt + 1;
    if (at < 0) return { end, openAt, stringAt: markAt };
    if (mark === '{' || mark === '[') {
      if ((depth += 1) === 1) openAt = markAt;
    } else if (mark === '}' || mark === ']') {
      if (depth === 0) return { end: markAt, isClosed: true };
      if ((depth -= 1) === 0) end = at;
    }
  }
  return { end, openAt };
}

export function endOfString(piece, from) {
  let quote = piece.indexOf('"', from);
  while (quote > 0 && backslashesBefore(piece, quote) % 2 === 1)
    quote = piece.indexOf('"', quote + 1);
  return quote < 0 ? -1 : quote + 1;
}

export function backslashesBefore(piece, at) {
  let count = 0;
  while (piece[at - count - 1] === '\\') count += 1;
  return count;
}
