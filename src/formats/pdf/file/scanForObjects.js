import { latin1toString } from '@exodus/bytes/single-byte.js';
import { findWord, hasWordAt } from './bytes.js';
import { asDictionary, Dictionary } from './Dictionary.js';

const NUMBERS_BEFORE_OBJ = /(\d+)\s+\d+\s*$/;
const NUMBERS_BYTES = 20;
const STRUCTURAL_TYPE = /\/Type\s*\/(ObjStm|XRef)\b/;
const OPENING_BYTES = 1024;

/**
 * Searches a file whose index is wrong or missing. Gives `{ trailer, objects }`, the objects as
 * `{ number, offset, type }` in file order, so that a later version of one comes later.
 */
export function scanForObjects(file) {
  const objects = findObjects(file.bytes);
  const trailers = [
    ...findAll(file.bytes, 'trailer').map((at) =>
      file.scan(file.bytes, at, (scanner) => scanner.nextIs('trailer') && scanner.next()),
    ),
    ...objects
      .filter(({ type }) => type === 'XRef')
      .map(({ offset }) => file.objectAt(offset)?.value),
  ];
  const entries = trailers.flatMap((trailer) => [...asDictionary(trailer).entries]);
  return { trailer: new Dictionary(new Map(entries), file.resolve), objects };
}

function findObjects(bytes) {
  const places = findAll(bytes, 'obj');
  return places.flatMap((at, index) => {
    if (hasWordAt(bytes, 'end', at - 3)) return [];
    const before = latin1toString(bytes.subarray(Math.max(0, at - NUMBERS_BYTES), at));
    const numbers = NUMBERS_BEFORE_OBJ.exec(before);
    if (!numbers) return [];
    const end = Math.min(at + OPENING_BYTES, places[index + 1] ?? bytes.length);
    const type = STRUCTURAL_TYPE.exec(latin1toString(bytes.subarray(at, end)))?.[1];
    return { number: Number(numbers[1]), offset: at - numbers[0].length, type };
  });
}

function findAll(bytes, word) {
  const places = [];
  for (let at = findWord(bytes, word); at >= 0; at = findWord(bytes, word, at + 1)) places.push(at);
  return places;
}
