import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { readBigEndian } from '../file/bytes.js';
import { unlessBroken } from '../file/damage.js';
import { asDictionary } from '../file/Dictionary.js';
import { indexRanges } from '../file/ranges.js';
import { readCharacterMap } from './characterMap.js';
import { readTrueTypeCharacters } from './fontPrograms.js';

// Predefined encodings whose codes are those of a well-known character set.
const CHARSETS = [
  [/UCS2|UTF16/, 'utf-16be'],
  [/RKSJ/, 'shift_jis'],
  [/^GB.*(?:EUC|2K)/, 'gbk'],
  [/B5/, 'big5'],
  [/^KSC.*(?:EUC|UHC)/, 'euc-kr'],
  [/^EUC/, 'euc-jp'],
];
// Each of Adobe's East Asian collections starts with printable ASCII.
const ASIAN_COLLECTION = /^(?:Japan1|GB1|CNS1|Korea1)$/;
const ASCII_IDS = 95;
// A few bytes of a font can span every character, so each font counts as the worst case.
const LARGEST_CHARACTER_TABLE = 4 * 0x10000;

/** What `readFont` needs to know of a Type 0 font, whose codes stand for character ids. */
export function describeCompositeFont(file, font) {
  const glyphs = asDictionary(font.list('DescendantFonts')[0]);
  const charset = CHARSETS.find(([name]) => name.test(font.string('Encoding')))?.[1];
  const isAsian = ASIAN_COLLECTION.test(glyphs.dictionary('CIDSystemInfo').string('Ordering'));
  const encoding = readCharacterMap(file, font.dictionary('Encoding'));
  const findWidths = indexRanges(readWidths(glyphs));
  let textOfId = null;

  const codeSizes = new Uint8Array(256).fill(2);
  if (charset && charset !== 'utf-16be') codeSizes.fill(1, 0, 0x80);
  for (const { size, low, high } of encoding.codeSpaces) {
    if (size >= 1 && size <= 4) codeSizes.fill(size, low, high + 1);
  }

  const idOf = (code) => encoding.lookUp(code) ?? (charset && code < 0x7f ? code - 31 : code);

  function textOf(code) {
    if (charset && code < 0x80) return String.fromCharCode(code);
    if (charset) return legacyHookDecode(Uint8Array.of(code >> 8, code), charset);
    const id = idOf(code);
    if (isAsian && id <= ASCII_IDS) return String.fromCharCode(id + 31);
    textOfId ??= unlessBroken(() => openProgram(file, glyphs)) ?? (() => undefined);
    return textOfId(id);
  }

  function widthOf(code) {
    const id = idOf(code);
    const { first, widths } = findWidths(id) ?? {};
    const width = Array.isArray(widths) ? file.resolve(widths[id - first]) : widths;
    return (width ?? glyphs.number('DW', 1000)) / 1000;
  }

  return { descriptor: glyphs.dictionary('FontDescriptor'), codeSizes, em: 1, textOf, widthOf };
}

// Entries are either `first [widths]` or `first last width`.
function readWidths(glyphs) {
  const values = glyphs.list('W');
  const ranges = [];
  for (let at = 0; at < values.length; at += Array.isArray(values[at + 1]) ? 2 : 3) {
    const [first, next] = [values[at], values[at + 1]];
    if (Array.isArray(next)) ranges.push({ first, last: first + next.length - 1, widths: next });
    else ranges.push({ first, last: next, widths: values[at + 2] });
  }
  return ranges;
}

function openProgram(file, glyphs) {
  const program = file.readStream(glyphs.dictionary('FontDescriptor').get('FontFile2'));
  file.bytesRead.count(LARGEST_CHARACTER_TABLE);
  const characters = readTrueTypeCharacters(program);
  const glyphIds = glyphs.dictionary('CIDToGIDMap');
  const table = glyphIds.stream && file.readStream(glyphIds);
  return (id) => characters.get(table ? readBigEndian(table, id * 2, 2) : id);
}
