import { MAX_FEED_BYTES, MAX_NESTING } from '../../config/limits.js';
import { AppError } from '../../i18n/AppError.js';
import { refuseIfLarger } from '../../text/bytes.js';
import { wordSet } from '../../text/words.js';
import { createTagReader, endOfComment, indexOrEnd } from '../markup/readTag.js';
import { CDATA_END, CDATA_START, createFieldEndFinder } from './fieldEnd.js';

// The elements that hold text in RSS or Atom, whatever their prefix.
const TEXT_FIELDS = wordSet(`
  title subtitle description summary content encoded link guid id pubdate date published updated
  issued created modified category creator author comments icon url
`);
// An element takes memory however little it says, so each counts this much towards the size limit.
const LEAST_BYTES_PER_ELEMENT = 20;
const STEP_LENGTH = 32_000;

/**
 * Steps that give a feed's XML as a tree of `{ name, attributes, children, source, isClosed }`. Text
 * fields, where broken markup lives, are kept as written in `source`. So they can't break the tree,
 * and only those in use are ever decoded.
 */
export function* parseXml(xml) {
  const tree = createTreeBuilder();
  const tagAt = createTagReader(xml);
  const findFieldEnd = createFieldEndFinder(xml);

  // Gives the offset at which to go on.
  function readFrom(at) {
    const tag = tagAt(at);
    if (!tag) return endOfNonTag(xml, at);
    const { name, fullName, attributes } = tag;
    const inside = at + tag.length;
    const element = !tag.isEnd && tree.open(fullName, attributes);
    if (!element || tag.isSelfClosing) tree.close(fullName);
    // An Atom link needs no closing.
    else if (TEXT_FIELDS.has(name) && !('href' in attributes)) {
      const { end, resumeAt } = findFieldEnd(inside, fullName);
      element.source = xml.slice(inside, end);
      tree.close(fullName);
      return resumeAt;
    }
    return inside;
  }

  let stepEnd = STEP_LENGTH;
  for (let at = xml.indexOf('<'); at >= 0; at = xml.indexOf('<', readFrom(at))) {
    if (at < stepEnd) continue;
    yield at / xml.length;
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

  function open(name, attributes) {
    if (path.length > MAX_NESTING) throw new AppError('tooDeep');
    refuseIfLarger((count += 1) * LEAST_BYTES_PER_ELEMENT, MAX_FEED_BYTES);
    const element = createElement(name, attributes);
    path[path.length - 1].children.push(element);
    path.push(element);
    return element;
  }

  // Closes whatever was left open inside it too. A stray closing tag is ignored.
  function close(name) {
    let depth = path.length - 1;
    while (depth > 0 && path[depth].name !== name) depth -= 1;
    if (depth === 0) return;
    path[depth].isClosed = true;
    while (path.length > depth) path.pop();
  }

  return { root, open, close };
}

function createElement(name, attributes) {
  return { name, attributes, children: [], source: '', isClosed: false };
}
