import { latin1toString } from '@exodus/bytes/single-byte.js';
import { findWord, hasWordAt, readBigEndian } from '../file/bytes.js';
import { textOfGlyphName } from './glyphNames.js';

// An embedded font is opened only when nothing else says what its glyphs are.

const LONGEST_TYPE_1_HEADER = 64 * 1024;

/** The text that a Type 1 font gives its codes. Empty if it uses the standard encoding. */
export function readType1Encoding(program) {
  const opening = program.subarray(0, LONGEST_TYPE_1_HEADER);
  const header = latin1toString(opening.subarray(0, findWord(opening, 'eexec')));
  const entries = [...header.matchAll(/dup (\d+) ?\/([\w.]+) put/g)];
  return new Map(entries.map(([, code, name]) => [Number(code), textOfGlyphName(name)]));
}

/** The character of each glyph id in a TrueType font, from its Unicode table read backwards. */
export function readTrueTypeCharacters(program) {
  const short = (at) => readBigEndian(program, at, 2);
  const characters = new Map();
  const table = findUnicodeTable(program, short);
  if (table === null) return characters;

  // The table is four arrays of equal size: ends, starts, deltas and offsets.
  const size = short(table + 6);
  let code = 0;
  for (let end = table + 14; end < table + 14 + size; end += 2) {
    const [start, delta, offset] = [1, 2, 3].map((array) => end + 2 + array * size);
    for (code = Math.max(code, short(start)); code <= short(end); code += 1) {
      const base = short(offset) ? short(offset + short(offset) + 2 * (code - short(start))) : code;
      const glyph = base && (base + short(delta)) & 0xffff;
      const canExist = glyph > 0 && glyph < program.length;
      if (canExist && !characters.has(glyph)) characters.set(glyph, String.fromCharCode(code));
    }
  }
  return characters;
}

function findUnicodeTable(program, short) {
  const records = (start, count, size) =>
    Array.from({ length: count }, (_, index) => start + index * size);
  const entry = records(12, short(4), 16).find((at) => hasWordAt(program, 'cmap', at));
  if (!entry) return null;
  const tables = readBigEndian(program, entry + 8, 4);
  for (const at of records(tables + 4, short(tables + 2), 8)) {
    const isUnicode = short(at) === 0 || (short(at) === 3 && short(at + 2) === 1);
    const table = tables + readBigEndian(program, at + 4, 4);
    if (isUnicode && short(table) === 4) return table;
  }
  return null;
}
