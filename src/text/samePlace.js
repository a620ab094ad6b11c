import { wordAt } from './words.js';

const CONTEXT_LENGTH = 200;
const WORD = /[\p{L}\p{N}]+/gu;
const BETWEEN_WORDS = String.raw`[^\p{L}\p{N}]+`;
// How many words before and from the place must match, surest first.
const CONTEXTS = [[6, 8], [0, 8], [6, 1], [0, 4], [3, 1], [6, 0], [3, 0]]; // prettier-ignore

/** Where the words at `offset` in `oldText` stand in `newText`, or null if they are gone. */
export function findSamePlace(oldText, offset, newText) {
  if (offset === 0 || oldText === newText) return offset;
  const before = oldText.slice(Math.max(0, offset - CONTEXT_LENGTH), offset).match(WORD) ?? [];
  const after = oldText.slice(offset, offset + CONTEXT_LENGTH).match(WORD) ?? [];

  for (const [beforeCount, afterCount] of CONTEXTS) {
    const leading = beforeCount > 0 ? before.slice(-beforeCount) : [];
    const following = after.slice(0, afterCount);
    if (leading.length + following.length === 0) continue;
    const pattern = `(${[...leading, ''].join(BETWEEN_WORDS)})${following.join(BETWEEN_WORDS)}`;
    const [nearest] = [...newText.matchAll(new RegExp(pattern, 'gu'))]
      .map((match) => match.index + match[1].length)
      .sort((a, b) => Math.abs(a - offset) - Math.abs(b - offset));
    if (nearest !== undefined) return wordAt(newText, nearest).start;
  }
  return null;
}

/** Like findSamePlace, but a place whose words are gone goes back to the nearest that remain. */
export function movePlace(oldText, offset, newText) {
  for (let back = 0; back < offset; back = back * 2 || CONTEXT_LENGTH) {
    const found = findSamePlace(oldText, wordAt(oldText, offset - back).start, newText);
    if (found !== null) return found;
  }
  return 0;
}
