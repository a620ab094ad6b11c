import { MAX_FEED_ELEMENTS, MAX_NESTING } from '../../config/limits.js';
import { AppError } from '../../i18n/AppError.js';
import { wordSet } from '../../text/words.js';
import { createTagReader, endOfComment, indexOrEnd } from '../markup/readTag.js';
import { withLast } from '../markup/withLast.js';
import { CDATA_END, CDATA_START, createFieldEndFinder } from './fieldEnd.js';

// The elements that hold text in RSS or Atom, whatever their prefix.
const TEXT_FIELDS = wordSet(`
  title subtitle description summary content encoded link guid id pubdate date published updated
  issued created modified category creator author comments icon url
`);
const FULLEST_AFTER_THINNING = 0.9;
const NO_CHILDREN = [];
const STEP_LENGTH = 32_000;

/**
 * Steps that give a feed's XML as a tree of `{ name, attributes, children, source, isClosed }`. Text
 * fields, where broken markup lives, are kept as written in `source`. So they can't break the tree,
 * and only those in use are ever decoded. Whenever the tree grows too large, the steps of
 * `thin(children)` choose which of the longest list of children stay.
 */
export function* parseXml(xml, thin) {
  const tree = createTreeBuilder();
  const tagAt = createTagReader(xml);
  const findFieldEnd = createFieldEndFinder(xml);

  // Gives the offset at which to go on.
  function readFrom(at) {
    const tag = tagAt(at);
    if (!tag) return endOfNonTag(xml, at);
    const { name, fullName, attributes } = tag;
    const inside = at + tag.length;
    // An Atom link needs no closing.
    if (!tag.isEnd && !tag.isSelfClosing && TEXT_FIELDS.has(name) && !('href' in attributes)) {
      const { end, resumeAt } = findFieldEnd(inside, fullName);
      tree.add({
        name: fullName,
        attributes,
        children: NO_CHILDREN,
        source: xml.slice(inside, end),
      });
      return resumeAt;
    }
    if (!tag.isEnd) tree.open(fullName, attributes);
    if (tag.isEnd || tag.isSelfClosing) tree.close(fullName);
    return inside;
  }

  let stepEnd = STEP_LENGTH;
  for (let at = xml.indexOf('<'); at >= 0; at = xml.indexOf('<', readFrom(at))) {
    if (at < stepEnd) continue;
    yield at / xml.length;
    if (tree.isFull()) yield* tree.makeRoom(thin);
    stepEnd = at + STEP_LENGTH;
  }
  return tree.root;
}

function endOfNonTag(xml, at) {
  if (xml.startsWith(CDATA_START, at)) return indexOrEnd(xml, CDATA_END, at);
  return '!?'.includes(xml[at + 1]) ? endOfComment(xml, at) : at + 1;
}

function createTreeBuilder() {
  const root = createElement('', {});
  const path = [root];
  let count = 0;

  function add(element) {
    count += 1;
    const parent = path[path.length - 1];
    parent.children = withLast(parent.children, element);
  }

  function open(name, attributes) {
    if (path.length > MAX_NESTING) throw new AppError('tooDeep');
    const element = createElement(name, attributes);
    add(element);
    path.push(element);
  }

  // Closes whatever was left open inside it too. A stray closing tag is ignored.
  function close(name) {
    let depth = path.length - 1;
    while (depth > 0 && path[depth].name !== name) depth -= 1;
    if (depth === 0) return;
    path[depth].isClosed = true;
    while (path.length > depth) path.pop();
  }

  function* makeRoom(thin) {
    const parent = path.reduce((a, b) => (b.children.length > a.children.length ? b : a));
    // The last may still be open.
    const last = parent.children.pop();
    parent.children = [...(yield* thin(parent.children)), last];
    count = sizeOf(root);
    if (count > MAX_FEED_ELEMENTS * FULLEST_AFTER_THINNING) throw new AppError('tooManyElements');
  }

  return { root, add, open, close, makeRoom, isFull: () => count > MAX_FEED_ELEMENTS };
}

const sizeOf = ({ children }) => children.reduce((size, child) => size + sizeOf(child), 1);

function createElement(name, attributes) {
  return { name, attributes, children: [], source: '', isClosed: false };
}
