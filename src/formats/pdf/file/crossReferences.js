import { latin1toString } from '@exodus/bytes/single-byte.js';
import { readBigEndian } from './bytes.js';
import { KINDS, SPACE } from './characters.js';
import { asDictionary } from './Dictionary.js';
import { indexRanges } from './ranges.js';

const TAIL_BYTES = 2048;
const TABLE_ROW_BYTES = 20;
const WIDEST_FIELD = 8;
const MOST_SECTIONS = 200;

/**
 * The file's own index, as `{ trailer, locate }`. `locate(number)` gives `{ offset }`, or
 * `{ container }` for an object packed in a stream. Rows are read on demand, since most objects of
 * a long file are tags and links. Throws if the index is broken.
 */
export function readCrossReferences(file) {
  const tail = latin1toString(file.bytes.subarray(-TAIL_BYTES));
  const offsets = [parseInt(tail.split('startxref').pop(), 10)];
  const sections = [];
  while (sections.length < offsets.length) {
    if (sections.length > MOST_SECTIONS) throw new Error('Too many sections to search');
    const section = readSection(file, offsets[sections.length]);
    sections.push(section);
    for (const key of ['XRefStm', 'Prev']) {
      const offset = section.trailer.number(key);
      if (offset && !offsets.includes(offset)) offsets.push(offset);
    }
  }

  function locate(number) {
    for (const { findRows, readRow } of sections) {
      const rows = findRows(number);
      const place = rows && readRow(rows.start, number - rows.first);
      if (place) return place;
    }
    return null;
  }
  return { trailer: sections[0].trailer, locate };
}

function readSection(file, offset) {
  const table = file.scan(file.bytes, offset, readTable);
  return table ?? readStream(file, asDictionary(file.objectAt(offset)?.value));
}

function readTable(scanner) {
  if (!scanner.nextIs('xref')) return null;
  const ranges = [];
  for (let first = scanner.next(); typeof first === 'number'; first = scanner.next()) {
    const count = scanner.next();
    if (!Number.isInteger(count) || count < 0) return null;
    while (KINDS[scanner.bytes[scanner.at]] === SPACE) scanner.at += 1;
    if (count > 0) ranges.push({ first, last: first + count - 1, start: scanner.at });
    scanner.at += count * TABLE_ROW_BYTES;
  }
  if (scanner.keyword !== 'trailer') return null;

  function readRow(start, index) {
    scanner.at = start + index * TABLE_ROW_BYTES;
    const [offset] = [scanner.next(), scanner.next()];
    return scanner.nextIs('n') && offset !== 0 ? { offset } : null;
  }
  return { trailer: asDictionary(scanner.next()), findRows: indexRanges(ranges), readRow };
}

function readStream(file, trailer) {
  const widths = trailer.list('W').filter((width) => width >= 0 && width <= WIDEST_FIELD);
  if (widths.length !== 3) throw new Error('No cross-references at this offset');
  const [typeWidth, placeWidth, lastWidth] = widths;
  const rowBytes = typeWidth + placeWidth + lastWidth;
  const rows = file.readStream(trailer);
  const runs = trailer.has('Index') ? trailer.list('Index') : [0, trailer.number('Size')];
  const ranges = [];
  for (let index = 0, start = 0; index < runs.length; index += 2) {
    ranges.push({ first: runs[index], last: runs[index] + runs[index + 1] - 1, start });
    start += runs[index + 1] * rowBytes;
  }

  function readRow(start, index) {
    const at = start + index * rowBytes;
    const type = typeWidth ? readBigEndian(rows, at, typeWidth) : 1;
    const place = readBigEndian(rows, at + typeWidth, placeWidth);
    if (type === 1) return { offset: place };
    return type === 2 ? { container: place } : null;
  }
  return { trailer, findRows: indexRanges(ranges), readRow };
}
