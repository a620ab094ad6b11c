import { latin1toString } from '@exodus/bytes/single-byte.js';
import { isStepEnd } from '../stepSize.js';
import { findWord, hasWordAt } from './bytes.js';
import { asDictionary, Dictionary } from './Dictionary.js';

const NUMBERS_BEFORE_OBJ = /(\d+)\s+\d+\s*$/;
const NUMBERS_BYTES = 20;
const STRUCTURAL_TYPE = /\/Type\s*\/(ObjStm|XRef|Pages?)\b/;
const OPENING_BYTES = 1024;
const STEP_BYTES = 128 * 1024;
// A hundred for each page of the longest file.
const MOST_OBJECTS = 200_000;

export function checkObjectCount(count) {
  if (count > MOST_OBJECTS) throw new Error('Too many objects to salvage');
}

/**
 * Searches a file whose index is wrong or missing, in steps. Gives `{ trailer, objects }`, the
 * objects as `{ number, offset, type }` in file order, so that a later version of one comes later.
 */
export function* scanForObjects(file) {
  const objects = yield* findObjects(file.bytes);
  const entries = new Map();
  const adopt = (trailer) =>
    asDictionary(trailer).entries.forEach((value, key) => entries.set(key, value));
  for (const at of yield* findAll(file.bytes, 'trailer')) {
    adopt(file.scan(file.bytes, at, (scanner) => scanner.nextIs('trailer') && scanner.next()));
    yield;
  }
  for (const { offset } of objects.filter(({ type }) => type === 'XRef')) {
    adopt(file.objectAt(offset)?.value);
    yield;
  }
  return { trailer: new Dictionary(entries, file.resolve), objects };
}

function* findObjects(bytes) {
  const places = yield* findAll(bytes, 'obj');
  const objects = [];
  for (const [index, at] of places.entries()) {
    if (isStepEnd(index)) yield;
    const before = latin1toString(bytes.subarray(Math.max(0, at - NUMBERS_BYTES), at));
    const numbers = NUMBERS_BEFORE_OBJ.exec(before);
    if (!numbers) continue;
    const end = Math.min(at + OPENING_BYTES, places[index + 1] ?? bytes.length);
    const type = STRUCTURAL_TYPE.exec(latin1toString(bytes.subarray(at, end)))?.[1];
    objects.push({ number: Number(numbers[1]), offset: at - numbers[0].length, type });
  }
  return objects;
}

// Every place where a keyword opens something, so not the "obj" of "endobj".
function* findAll(bytes, word) {
  const places = [];
  for (let from = 0; from < bytes.length; from += STEP_BYTES) {
    const part = bytes.subarray(0, from + STEP_BYTES + word.length - 1);
    for (let at = findWord(part, word, from); at >= 0; at = findWord(part, word, at + 1)) {
      if (!hasWordAt(bytes, 'end', at - 3)) places.push(at);
    }
    checkObjectCount(places.length);
    yield;
  }
  return places;
}
