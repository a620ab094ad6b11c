import { MAX_NESTING, MAX_PAGE_BYTES } from '../../config/limits.js';
import { AppError } from '../../i18n/AppError.js';
import { refuseIfLarger } from '../../text/bytes.js';
import { WALKED } from './eachInSteps.js';
import { createTagReader, endOfComment, findRawEnd, indexOrEnd } from './readTag.js';

// Old pages leave a <font> open on every line, so only blocks are held to MAX_NESTING itself.
const MOST_OPEN_TAGS = 10 * MAX_NESTING;
const CHARACTERS_PER_STEP = 16_000;

/** Longer text is handed over in runs, cut after a line or a sentence where there is one. */
export const LONGEST_RUN = 4000;

/**
 * Steps that call `open(tag, offset)`, `close(offset)` and `text(written)` in document order, with
 * every open matched by a close. The offsets enclose the element's content. For a script, a drawing
 * and the like they call only `raw(tag, written)`. Entities are left as written. `shouldStop()` is
 * asked between steps.
 */
export function* walkMarkup(html, { open, close, text, raw, shouldStop }) {
  refuseIfLarger(html.length, MAX_PAGE_BYTES);
  const tagAt = createTagReader(html);
  const innermost = new Map();
  const neverClosed = [];
  const root = { name: '', endedBy: undefined, parent: null, scope: null, depth: 0, blockDepth: 0 };
  root.scope = root;
  let current = root;
  let at = 0;

  function enter(tag) {
    const { name, kind } = tag;
    while (kind.isBlock && current.scope.endedBy?.has(name)) leave(current.scope);
    if (name === 'a' && innermost.get(name)?.scope === current.scope) leave(innermost.get(name));
    current = {
      name,
      endedBy: kind.endedBy,
      parent: current,
      scope: current.scope,
      depth: current.depth + 1,
      blockDepth: current.blockDepth + (kind.isBlock ? 1 : 0),
      outerNamesake: innermost.get(name),
    };
    if (current.blockDepth > MAX_NESTING || current.depth > MOST_OPEN_TAGS) {
      throw new AppError('tooDeep');
    }
    if (kind.isScope) current.scope = current;
    innermost.set(name, current);
    open(tag, at + tag.length);
    if (kind.isVoid || tag.isSelfClosing || tag.isEnd) leave(current);
  }

  function leave(element) {
    while (current.depth >= element.depth) {
      innermost.set(current.name, current.outerNamesake);
      current = current.parent;
      close(at);
    }
  }

  function end(tag) {
    const element = innermost.get(tag.name);
    if (element) {
      // A misplaced </b> or </span> must not end the paragraph that it falls in.
      if (tag.kind.isScope || tag.name === 'a' || element.scope === current.scope) leave(element);
    } else if (tag.name === 'p' || tag.name === 'br') enter(tag);
  }

  // Gives the length of the element's content.
  function readRaw(tag) {
    if (tag.isSelfClosing || neverClosed.includes(tag.name)) return 0;
    const start = at + tag.length;
    const stop = findRawEnd(html, start, tag);
    if (stop < 0) {
      neverClosed.push(tag.name);
      return tag.name === 'script' || tag.name === 'style' ? html.length - start : 0;
    }
    raw(tag, html.slice(start, stop));
    return stop - start;
  }

  let nextTag = -1;
  let nextPause = CHARACTERS_PER_STEP;
  while (at < html.length) {
    const isBracket = html[at] === '<';
    const tag = isBracket ? tagAt(at) : null;
    if (tag) {
      if (tag.isEnd) end(tag);
      else if (tag.kind.isRaw) at += readRaw(tag);
      else enter(tag);
      at += tag.length;
    } else if (isBracket && '!?/'.includes(html[at + 1])) {
      at = endOfComment(html, at);
    } else {
      if (nextTag <= at) nextTag = indexOrEnd(html, '<', at + 1);
      const stop = nextTag - at > LONGEST_RUN ? endOfRun(html, at) : nextTag;
      text(html.slice(at, stop));
      at = stop;
    }
    if (at > nextPause && at < html.length) {
      if (shouldStop?.()) break;
      yield (WALKED * at) / html.length;
      nextPause = at + CHARACTERS_PER_STEP;
    }
  }
  while (current !== root) leave(current);
}

function endOfRun(html, start) {
  const run = html.slice(start, start + LONGEST_RUN);
  for (const ending of ['.\n', '. ', '? ', '! ', '。', '\n', ' ', ';']) {
    const index = run.lastIndexOf(ending);
    if (index > LONGEST_RUN / 2) return start + index + 1;
  }
  const splitsPair = /[\uD800-\uDBFF]/.test(run.at(-1));
  return start + LONGEST_RUN - (splitsPair ? 1 : 0);
}
