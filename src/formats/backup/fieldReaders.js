import { resolveAddress } from '../../text/addresses.js';

// A reader returns the value that it is given, or throws if that is not of its kind.

const checked = (isRight) => (value) => {
  if (!isRight(value)) throw new TypeError('A field has a wrong value.');
  return value;
};

export const text = checked((value) => typeof value === 'string');
export const flag = checked((value) => typeof value === 'boolean');
export const time = checked(Number.isSafeInteger);
export const whole = checked((value) => Number.isSafeInteger(value) && value >= 0);
export const fraction = checked((value) => typeof value === 'number' && value >= 0 && value <= 1);
export const address = checked((value) => resolveAddress(text(value)) === value);
export const anyObject = checked((value) => typeof value === 'object' && value !== null);
export const matching = (pattern) => checked((value) => pattern.test(text(value)));
export const oneOf = (values) => checked((value) => values.includes(value));

export const withDefault = (read, fallback) => (value) =>
  value === undefined || value === null ? fallback : read(value);

export const optional = (read) => withDefault(read, null);

export const listOf = (read) => withDefault((list) => list.map((value) => read(value)), []);

/** Reads an object's named fields, and drops any others. */
export function shape(readers) {
  const fields = Object.entries(readers);
  return (source) => {
    const object = {};
    for (const { 0: name, 1: read } of fields) {
      const value = read(source[name]);
      if (value !== undefined) object[name] = value;
    }
    return object;
  };
}
