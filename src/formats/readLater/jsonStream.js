// JSON.parse can't be paused, and streaming parsers are far slower without a JIT. So the text is cut
// between the members of its lists and objects, and JSON.parse reads each run of them.
import { MAX_NESTING } from '../../config/limits.js';
import { AppError } from '../../i18n/AppError.js';
import { PIECE_LENGTH } from '../../text/textStream.js';
import { backslashesBefore, endOfString, findWholeMembers } from './jsonMembers.js';

const OBJECT_PER_LINE = /\}\s*\n\{/g;
/** An object with more keys than this is a list by another name. */
export const MOST_KEYS = 100;

export const isObject = (value) => typeof value === 'object' && value !== null;

/**
 * The value of a text stream of JSON or JSON Lines. A long list is never held: its members go to
 * `shrink(members, depth)` a few at a time, and it becomes the list of what that gives. The
 * outermost list is at depth 0.
 */
export async function parseJsonStream(stream, shrink) {
  const lines = createContainer('[');
  const open = [lines];
  let isInOverlongString = false;

  function add(members) {
    const container = open.at(-1);
    const { isList, held, shrunk } = container;
    container.held = isList ? held.concat(members) : Object.assign(held, members);
    container.size += Object.keys(members).length;
    if (container.size <= (isList ? 1 : MOST_KEYS)) return;
    shrunk.push(shrink(Object.values(container.held), open.length - (lines.size > 0 ? 1 : 2)));
    container.held = isList ? [] : {};
  }

  function tryParsing(source) {
    const members = source.replace(/^\s*,/, '');
    try {
      if (open.length === 1) return JSON.parse(`[${members.replace(OBJECT_PER_LINE, '},{')}]`);
      return JSON.parse(open.at(-1).isList ? `[${members}]` : `{${members}}`);
    } catch {
      return null;
    }
  }

  const parse = (source) => tryParsing(source) ?? refuse();

  function enter(before, bracket) {
    if (open.length > MAX_NESTING) throw new AppError('tooDeep');
    open.push(createContainer(bracket, parse(`${before}{}`)));
  }

  function leave() {
    const { held, shrunk, amongMembers } = open.pop();
    if (!amongMembers) refuse();
    const key = Object.keys(amongMembers).find((name) => isObject(amongMembers[name]));
    add(Object.assign(amongMembers, { [key]: shrunk.length > 0 ? shrunk : held }));
  }

  await stream.forEachPiece((piece, { isLast, isLongest }) => {
    if (isInOverlongString) {
      const end = endOfString(piece, 0);
      isInOverlongString = end < 0;
      return end < 0 ? piece.length - (backslashesBefore(piece, piece.length) % 2) : end;
    }
    // This is the end of a member if it parses, which is far quicker to try than to scan for.
    const likelyEnd = piece.lastIndexOf('},', PIECE_LENGTH) + 1;
    const members = likelyEnd > 0 && tryParsing(piece.slice(0, likelyEnd));
    if (members) {
      add(members);
      return likelyEnd;
    }
    const { end, isClosed, openAt, stringAt } = findWholeMembers(piece);
    if (isClosed || end > 0 || isLast) {
      add(parse(isClosed || end > 0 ? piece.slice(0, end) : piece));
      if (isClosed) leave();
      return isClosed ? end + 1 : end;
    }
    if (piece.length - openAt > PIECE_LENGTH / 2) {
      enter(piece.slice(0, openAt), piece[openAt]);
      return openAt + 1;
    }
    if (!isLongest) return 0;
    // A text too long to be an article costs only itself.
    add(parse(`${piece.slice(0, stringAt)}null`));
    isInOverlongString = true;
    return stringAt + 1;
  });
  if (open.length > 1) refuse();
  return lines.size > 1 ? lines.shrunk : lines.held[0];
}

function refuse() {
  throw new AppError('damagedJson');
}

// A list or object that is still open. `amongMembers` are its parent's, with `{}` in its place.
function createContainer(bracket, amongMembers) {
  const isList = bracket === '[';
  return { isList, held: isList ? [] : {}, size: 0, shrunk: [], amongMembers };
}
