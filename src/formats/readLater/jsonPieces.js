import { AppError } from '../../i18n/AppError.js';

const LENGTH_PER_PIECE = 65_536;
const LIST_OF_OBJECTS = /^\s*\[(\s*\{\s*"[^"\\]*")/;
const OBJECT_PER_LINE = /\}\s*\n\{/g;

/**
 * Yields `{ value, done }` for a JSON text, where `done` is the fraction read. A long list of objects
 * comes as several shorter lists, because JSON.parse can't be paused. Each has `parseAgain()`.
 */
export function* parseInPieces(json) {
  const [opening, objectStart] = LIST_OF_OBJECTS.exec(json) ?? [];
  if (!opening) {
    const value = parse(json) ?? parse(`[${json.replace(OBJECT_PER_LINE, '},{')}]`);
    if (!value) throw new AppError('damagedJson');
    yield { value, done: 1 };
    return;
  }

  // The objects of an export all start alike. A cut at a nested one doesn't parse, and moves on.
  const separator = objectStart.trimStart();
  let start = opening.length - objectStart.length;
  let length = LENGTH_PER_PIECE;
  while (start < json.length) {
    const cut = json.indexOf(separator, start + length);
    const end = cut < 0 ? json.length : cut;
    const parseAgain = createListParser(json, start, end);
    const value = parseAgain();
    if (value) {
      yield { value, parseAgain, done: end / json.length };
      start = end;
      length = LENGTH_PER_PIECE;
    } else if (cut < 0) throw new AppError('damagedJson');
    else length = (end - start) * 2;
  }
}

function createListParser(json, start, end) {
  if (end === json.length) return () => parse(`[${json.slice(start)}`);
  // The piece ends with a comma, so something has to follow it.
  return () => parse(`[${json.slice(start, end)}null]`)?.slice(0, -1);
}

function parse(json) {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}
