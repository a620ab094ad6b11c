import { latin1toString } from '@exodus/bytes/single-byte.js';
import { readBigEndian } from '../file/bytes.js';
import { textOfGlyphName } from './glyphNames.js';

// The Compact Font Format. Its encoding takes codes to glyphs, and its charset glyphs to name ids.

const CHARSET = 15;
const ENCODING = 16;
// Offsets up to these stand for the format's ready-made tables.
const LAST_BUILT_IN = { charset: 2, encoding: 1 };
const HAS_SUPPLEMENT = 0x80;
const MOST_CODES = 256;
const LONGEST_ITEM = 1024;

// Ids up to 95 are printable ASCII. These follow, and then rarely used ones.
const LAST_ASCII_ID = 95;
const AFTER_ASCII =
  "¡¢£⁄¥ƒ§¤'“«‹›ﬁﬂ–†‡·¶•‚„”»…‰¿`´ˆ˜¯˘˙¨˚¸˝˛ˇ—ÆªŁØŒºæıłøœß¹¬µ™Ð½±Þ¼÷¦°þ¾²®−ð×³©" +
  'ÁÂÄÀÅÃÇÉÊËÈÍÎÏÌÑÓÔÖÒÕŠÚÛÜÙÝŸŽáâäàåãçéêëèíîïìñóôöòõšúûüùýÿž';
const OTHER_IDS = { 8: '’', 65: '‘', 266: 'ff', 267: 'ffi', 268: 'ffl' };
const FIRST_OWN_ID = 391;

/** The text that a compact font gives its codes. Empty if it uses a standard encoding. */
export function readCompactEncoding(program) {
  const fontNames = readList(program, program[2]);
  const fonts = readList(program, fontNames.end);
  const ownNames = readList(program, fonts.end);
  const offsets = readSettings(fonts.item(0));
  if (!(offsets.get(ENCODING) > LAST_BUILT_IN.encoding)) return new Map();

  function textOfId(id) {
    if (id >= FIRST_OWN_ID)
      return textOfGlyphName(latin1toString(ownNames.item(id - FIRST_OWN_ID)));
    if (id in OTHER_IDS) return OTHER_IDS[id];
    return id <= LAST_ASCII_ID ? String.fromCharCode(id + 31) : AFTER_ASCII[id - LAST_ASCII_ID - 1];
  }
  const ids = readCharset(program, offsets.get(CHARSET) ?? 0);
  const entries = readCodes(program, offsets.get(ENCODING), ids);
  return new Map(entries.map(([code, id]) => [code, textOfId(id)]));
}

function readList(program, start) {
  const count = readBigEndian(program, start, 2);
  const size = program[start + 2];
  const beforeItems = start + 2 + (count + 1) * size;
  const offset = (index) => beforeItems + readBigEndian(program, start + 3 + index * size, size);
  return {
    item: (index) => program.subarray(offset(index), offset(index + 1)).subarray(0, LONGEST_ITEM),
    end: count === 0 ? start + 2 : offset(count),
  };
}

// Each setting's last whole number. A setting's key is a byte under 22, and follows its numbers.
function readSettings(bytes) {
  const settings = new Map();
  let value = 0;
  for (let at = 0; at < bytes.length; at += 1) {
    const byte = bytes[at];
    if (byte === 12) at += 1;
    else if (byte < 22) settings.set(byte, value);
    else if (byte === 28 || byte === 29) {
      const size = byte === 28 ? 2 : 4;
      value = readBigEndian(bytes, at + 1, size);
      at += size;
    } else if (byte === 30) {
      while (at < bytes.length && (bytes[at] & 15) !== 15) at += 1;
    } else value = byte < 247 ? byte - 139 : (byte - 247) * 256 + bytes[(at += 1)] + 108;
  }
  return settings;
}

// The name ids of the glyphs that can have codes. They are listed one by one, or in ranges.
function readCharset(program, start) {
  if (start <= LAST_BUILT_IN.charset) return countFrom(1, MOST_CODES);
  const countSize = program[start];
  const ids = [];
  for (let at = start + 1; ids.length < MOST_CODES && at < program.length; at += 2 + countSize)
    ids.push(
      ...countFrom(readBigEndian(program, at, 2), readBigEndian(program, at + 2, countSize)),
    );
  return ids;
}

// Gives `[code, name id]` pairs. Codes too are listed one by one, or in ranges.
function readCodes(program, start, ids) {
  const countSize = program[start] & 1;
  const codes = [];
  let at = start + 2;
  for (let left = program[start + 1]; left > 0; left -= 1, at += 1 + countSize)
    codes.push(...countFrom(program[at], readBigEndian(program, at + 1, countSize)));
  const entries = codes.slice(0, MOST_CODES).map((code, index) => [code, ids[index]]);
  const extras = program[start] & HAS_SUPPLEMENT ? program[at] : 0;
  for (let extra = at + 1; extra < at + extras * 3; extra += 3)
    entries.push([program[extra], readBigEndian(program, extra + 1, 2)]);
  return entries;
}

function countFrom(first, more) {
  return Array.from({ length: Math.min(more + 1, MOST_CODES) }, (_, index) => first + index);
}
