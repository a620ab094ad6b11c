import { MAX_PAGE_BYTES } from '../config/limits.js';
import { createDecoder } from './decoding.js';

/** A piece is this long, unless it starts with an entry that is longer. */
export const PIECE_LENGTH = 16_384;
// An entry may hold an article's text, and none can be longer than this.
const LONGEST_PIECE = MAX_PAGE_BYTES;
const OPENING_LENGTH = 65_536;

/**
 * A text too large to hold, to be read once. `readChunk()` resolves to `{ bytes, done }`, where
 * `done` is the fraction given so far. Resolves to the text's `opening` and:
 * - `forEachPiece(take)`. `take(piece, { isLast, isLongest })` gives the length of the whole entries
 *   that it took, and the next piece starts there. If that is 0, the piece comes again, longer.
 * - `reread(part)`, which gives a string the same `forEachPiece`.
 * - `pause()`, which awaits `onProgress(done)`, as happens between pieces.
 */
export async function openTextStream(readChunk, onProgress) {
  let decoder;
  let done = 0;
  const pause = () => onProgress?.(done);

  async function readMore(length) {
    let more = '';
    while (done < 1 && more.length < length) {
      const chunk = await readChunk();
      ({ done } = chunk);
      if (chunk.bytes.length > 0) decoder ??= createDecoder(chunk.bytes);
      more += decoder?.decode(chunk.bytes, { stream: done < 1 }) ?? '';
      await pause();
    }
    return more;
  }

  const opening = await readMore(OPENING_LENGTH);
  return {
    opening,
    pause,
    forEachPiece: (take) => forEachPiece({ text: opening, readMore, pause }, take),
    reread: (text) => ({
      forEachPiece: (take) => forEachPiece({ text, readMore: () => '', pause }, take),
    }),
  };
}

async function forEachPiece({ text, readMore, pause }, take) {
  let start = 0;
  let length = PIECE_LENGTH;
  for (;;) {
    // A character past the piece tells whether it is the last.
    const lacking = start + length + 1 - text.length;
    const more = lacking > 0 && (await readMore(lacking));
    if (more) [text, start] = [text.slice(start) + more, 0];
    const isLast = start + length >= text.length;
    const isLongest = isLast || length === LONGEST_PIECE;
    const taken = await take(text.slice(start, start + length), { isLast, isLongest });
    start += taken === 0 && isLongest ? length : taken;
    if (start >= text.length) return;
    length = taken > 0 || isLongest ? PIECE_LENGTH : Math.min(2 * length, LONGEST_PIECE);
    await pause();
  }
}
