import { remembered } from '../../../text/remembered.js';
import { unlessBroken } from '../file/damage.js';
import { indexRanges } from '../file/ranges.js';
import { END, KEYWORD, Scanner } from '../file/Scanner.js';

// How many values make up one entry in each kind of section.
const ENTRY_SIZES = new Map([
  ['begincodespacerange', 2],
  ['beginbfchar', 2],
  ['begincidchar', 2],
  ['beginbfrange', 3],
  ['begincidrange', 3],
]);

const parseOnce = remembered(parseCharacterMap);

/**
 * A CMap stream, which takes codes to text or to character ids, as `{ codeSpaces, lookUp }`. One
 * that is missing or broken knows no codes.
 */
export const readCharacterMap = (file, stream) => parseOnce(stream, file);

function parseCharacterMap(stream, file) {
  const codeSpaces = [];
  const singles = new Map();
  const ranges = [];

  function addEntry(section, [from, to, target]) {
    const first = toCode(from);
    if (section.endsWith('char')) singles.set(first, to);
    else if (target !== undefined) ranges.push({ first, last: toCode(to), target });
    else codeSpaces.push({ size: from.length, low: from.charCodeAt(0), high: to.charCodeAt(0) });
  }
  if (stream.stream) unlessBroken(() => readEntries(file.readStream(stream), addEntry));

  const findRange = indexRanges(ranges);
  function lookUp(code) {
    if (singles.has(code)) return advance(singles.get(code), 0);
    const { first, target } = findRange(code) ?? {};
    return Array.isArray(target) ? advance(target[code - first], 0) : advance(target, code - first);
  }
  return { codeSpaces, lookUp };
}

function readEntries(bytes, addEntry) {
  const scanner = new Scanner(bytes);
  for (let token = scanner.next(); token !== END; token = scanner.next()) {
    const section = scanner.keyword;
    const size = token === KEYWORD && ENTRY_SIZES.get(section);
    if (!size) continue;
    const values = scanner.readUntil(section.replace('begin', 'end'));
    for (let at = 0; at + size <= values.length; at += size)
      addEntry(section, values.slice(at, at + size));
  }
}

function toCode(bytes) {
  let code = 0;
  for (let at = 0; at < bytes.length; at += 1) code = code * 256 + bytes.charCodeAt(at);
  return code;
}

// A target is a character id or UTF-16 text. In a range, its end counts up with the code.
function advance(target, steps) {
  if (typeof target === 'number') return target + steps;
  if (typeof target !== 'string') return undefined;
  let text = '';
  for (let at = 0; at < target.length; at += 2) {
    const unit = toCode(target.slice(at, at + 2));
    text += String.fromCharCode(at + 2 < target.length ? unit : unit + steps);
  }
  return text;
}
