import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import { addressKey } from '../../text/addresses.js';

const ROWS_PER_BATCH = 250;

/** A string that was cut from a piece of a file can keep all of that piece in memory. Its copy can't. */
export const copyOf = (value) => JSON.parse(JSON.stringify(value));

/**
 * A list that keeps its rows as bytes, in a fraction of the memory. `batches()` gives, for each
 * batch of rows, a function that unpacks it.
 */
export function createPackedList() {
  const packed = [];
  const latest = [];
  const pack = () => packed.push(utf8fromString(`[${latest.splice(0)}]`));
  return {
    push: (row) => latest.push(JSON.stringify(row)) === ROWS_PER_BATCH && pack(),
    isEmpty: () => packed.length + latest.length === 0,
    batches() {
      if (latest.length > 0) pack();
      return packed.map((bytes) => () => JSON.parse(utf8toString(bytes)));
    },
  };
}

/**
 * A packed list with one row for each `url`. `merge(first, repeat)` adds a later row to the first.
 * `finish()` gives `{ length, batches }`.
 */
export function createDistinctList(merge) {
  const list = createPackedList();
  const indexes = new Map();
  const repeats = new Map();

  function add(row) {
    const key = addressKey(row.url);
    const index = indexes.get(key);
    if (index === undefined) {
      indexes.set(copyOf(key), indexes.size);
      list.push(row);
    } else if (repeats.has(index)) merge(repeats.get(index), copyOf(row));
    else repeats.set(index, copyOf(row));
  }

  const withRepeats = (unpack, batch) => () =>
    unpack().map((row, index) => {
      const repeat = repeats.get(batch * ROWS_PER_BATCH + index);
      if (repeat) merge(row, repeat);
      return row;
    });

  function finish() {
    const length = indexes.size;
    indexes.clear();
    return { length, batches: list.batches().map(withRepeats) };
  }

  return { add, finish };
}
