import { Tokenizer } from 'htmlparser2';
import { MAX_NESTING, MAX_PAGE_BYTES } from '../../config/limits.js';
import { AppError } from '../../i18n/AppError.js';
import { refuseIfLarger } from '../../text/bytes.js';
import { BLOCKS, ENDED_BY, UNSPOKEN, VOIDS } from './tags.js';

// Old pages leave a <font> open on every line, so only blocks are held to MAX_NESTING itself.
const MOST_OPEN_TAGS = 10 * MAX_NESTING;
const OPTIONS = { decodeEntities: false, recognizeSelfClosing: true };
// Atom's <xhtml:p> is a paragraph, but Word's <o:p> is not.
const NAMESPACE_PREFIX = /^(?!o:)\w+:/;
const NO_ATTRIBUTES = {};

const ignore = () => {};

/**
 * Calls `open(name, attributes, isBlock)`, `close()` and `text(start, end)` in document order, with
 * every open matched by a close. Entities are left as written. htmlparser2's own Parser takes half
 * as long again, and searches all the open tags for each stray end tag.
 */
export function walkMarkup(html, { open, close, text }) {
  refuseIfLarger(html.length, MAX_PAGE_BYTES);
  const tags = new Map();
  const root = { tag: describeTag(''), parent: null, scope: null, depth: 0, blockDepth: 0 };
  root.scope = root;
  let current = root;
  let starting;
  let attributes;
  let attributeName;
  let attributeValue = '';

  function tagAt(start, end) {
    const name = html.slice(start, end).toLowerCase();
    let tag = tags.get(name);
    if (!tag) tags.set(name, (tag = describeTag(name)));
    return tag;
  }

  function enter() {
    const { name, isBlock } = starting;
    while (isBlock && current.scope.tag.endedBy?.has(name)) leave(current.scope);
    if (name === 'a' && starting.innermost?.scope === current.scope) leave(starting.innermost);
    current = {
      tag: starting,
      parent: current,
      scope: current.scope,
      depth: current.depth + 1,
      blockDepth: current.blockDepth + (isBlock ? 1 : 0),
      outerNamesake: starting.innermost,
    };
    if (current.blockDepth > MAX_NESTING || current.depth > MOST_OPEN_TAGS) {
      throw new AppError('tooDeep');
    }
    if (starting.isScope) current.scope = current;
    starting.innermost = current;
    open(name, attributes, isBlock);
  }

  function leave(element) {
    while (current.depth >= element.depth) {
      current.tag.innermost = current.outerNamesake;
      current = current.parent;
      close();
    }
  }

  const tokenizer = new Tokenizer(OPTIONS, {
    onopentagname(start, end) {
      starting = tagAt(start, end);
      attributes = NO_ATTRIBUTES;
    },
    onattribname(start, end) {
      attributeName = html.slice(start, end).toLowerCase();
    },
    onattribdata(start, end) {
      attributeValue = html.slice(start, end);
    },
    onattribend() {
      if (attributes === NO_ATTRIBUTES) attributes = {};
      attributes[attributeName] ??= attributeValue;
      attributeValue = '';
    },
    onopentagend() {
      enter();
      if (starting.isVoid) leave(current);
    },
    onselfclosingtag() {
      enter();
      leave(current);
    },
    onclosetag(start, end) {
      const tag = tagAt(start, end);
      const element = tag.innermost;
      if (element) {
        // A misplaced </b> or </span> must not end the paragraph that it falls in.
        if (tag.isScope || tag.name === 'a' || element.scope === current.scope) leave(element);
      } else if (tag.name === 'p' || tag.name === 'br') {
        starting = tag;
        attributes = NO_ATTRIBUTES;
        this.onselfclosingtag();
      }
    },
    ontext: text,
    oncdata: ignore,
    oncomment: ignore,
    ondeclaration: ignore,
    onprocessinginstruction: ignore,
    onend: ignore,
  });
  tokenizer.write(html);
  tokenizer.end();
  while (current !== root) leave(current);
}

function describeTag(written) {
  const name = written.replace(NAMESPACE_PREFIX, '');
  const isBlock = BLOCKS.has(name);
  return {
    name,
    isBlock,
    isVoid: VOIDS.has(name),
    endedBy: ENDED_BY.get(name),
    // The <div> in <p><button><div> ends nothing outside the button.
    isScope: isBlock || UNSPOKEN.has(name),
    innermost: null,
  };
}
