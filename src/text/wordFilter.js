import { forEachInSteps } from './steps.js';
import { searchForm } from './words.js';

// A Bloom filter of the beginnings of a text's words. It can rule a text out of a search, never in.
// Each byte holds six bits above a fixed seventh, so that SQL can read it as a letter.

const BITS_PER_BYTE = 6;
const EMPTY_BYTE = 64;
const BYTES_PER_WORD = 2;
const LENGTH_PER_STEP = 20_000;
const PREFIX_LENGTHS = [3, 4, 5, 7];
const NOT_A_LETTER = /[\0-/:-`{-¿\u2000-\u2bff]+/;

const wordsOf = (text) => searchForm(text).split(NOT_A_LETTER);

function forEachHash(word, visit) {
  let hash = 0x811c9dc5;
  for (let at = 0; at < word.length && at < PREFIX_LENGTHS.at(-1); at += 1) {
    hash = Math.imul(hash ^ word.charCodeAt(at), 0x01000193);
    if (PREFIX_LENGTHS.includes(at + 1)) visit(hash >>> 8, 1 << ((hash & 255) % BITS_PER_BYTE));
  }
}

export function* filterOf(text) {
  const words = new Set();
  for (let start = 0, end; start < text.length; start = end) {
    end = text.indexOf(' ', start + LENGTH_PER_STEP) + 1 || text.length;
    new Set(wordsOf(text.slice(start, end))).forEach(words.add, words);
    yield start / text.length;
  }
  const filter = new Uint8Array(words.size * BYTES_PER_WORD + 1).fill(EMPTY_BYTE);
  const set = (place, bit) => (filter[place % filter.length] |= bit);
  yield* forEachInSteps([...words], (word) => forEachHash(word, set));
  return filter;
}

/** The `{ place, bit }`s that a text's filter has, if it has words that begin with those of `search`. */
export function bitsFor(search) {
  const bits = [];
  for (const word of wordsOf(search)) forEachHash(word, (place, bit) => bits.push({ place, bit }));
  return bits;
}
