import { array, assert, asyncProperty, constantFrom, nat, oneof, record } from 'fast-check';
import { AppError } from '../../src/i18n/AppError.js';

const SYNTAX = [...'<>&"\'/[]{}(),;\\\n0'].map((character) => character.charCodeAt(0));

const HARMS = {
  cutOff: (bytes, at) => bytes.slice(0, at),
  remove: (bytes, at, length) => [...bytes.slice(0, at), ...bytes.slice(at + length)],
  repeat: (bytes, at, length) => [...bytes.slice(0, at + length), ...bytes.slice(at)],
  replace: (bytes, at, _, byte) => [...bytes.slice(0, at), byte, ...bytes.slice(at + 1)],
  insert: (bytes, at, _, byte) => [...bytes.slice(0, at), byte, ...bytes.slice(at)],
};

/** An arbitrary copy of `bytes` that has been cut or mutated in a few places. */
function damaged(bytes) {
  const harm = record({
    kind: constantFrom(...Object.keys(HARMS)),
    at: nat(bytes.length),
    length: nat(60),
    byte: oneof(nat(255), constantFrom(...SYNTAX)),
  });
  const apply = (current, { kind, at, length, byte }) => HARMS[kind](current, at, length, byte);
  return array(harm, { minLength: 1, maxLength: 4 }).map((harms) =>
    Uint8Array.from(harms.reduce(apply, [...bytes])),
  );
}

/** However `bytes` are damaged, `read` gives a result or an AppError. */
export function expectResultOrRefusal(bytes, read) {
  const property = asyncProperty(damaged(bytes), async (input) => {
    try {
      await read(input);
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
    }
  });
  return assert(property, { seed: 7, numRuns: 300 });
}
