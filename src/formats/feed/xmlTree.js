import { Tokenizer } from 'htmlparser2';
import { MAX_FEED_BYTES, MAX_NESTING } from '../../config/limits.js';
import { AppError } from '../../i18n/AppError.js';
import { refuseIfLarger } from '../../text/bytes.js';
import { readAttributes } from '../markup/readAttributes.js';
import { createFieldEndFinder } from './fieldEnd.js';

// The opening tag of any element that holds text in RSS or Atom, whatever its prefix.
const TEXT_FIELD = new RegExp(
  String.raw`<((?:\w+:)?(?:title|subtitle|description|summary|content|encoded|link|guid|id|` +
    String.raw`pubdate|date|published|updated|issued|created|modified|category|creator|author|comments|icon|url))` +
    String.raw`(?:\s[^<>"']*(?:(?:"[^<"]*"|'[^<']*')[^<>"']*){0,30})?(?<!\/)>`,
  'gi',
);
// An element takes memory however little it says, so each counts this much towards the size limit.
const LEAST_BYTES_PER_ELEMENT = 20;
const STEP_LENGTH = 32_000;
const ignore = () => {};

/**
 * A feed's XML as a tree of `{ name, attributes, children, source, isClosed }`. The tokenizer sees
 * only the structure. Text fields, where broken markup lives, go around it and are kept as written
 * in `source`, so they can't derail it and only those in use are ever decoded.
 */
export function* parseXml(xml) {
  const tree = createTreeBuilder(xml);
  const fields = new RegExp(TEXT_FIELD);
  const findFieldEnd = createFieldEndFinder(xml);
  let cursor = 0;
  let stepEnd = STEP_LENGTH;
  let lastFieldEnd = -1;

  function* readStepsBefore(end) {
    for (; stepEnd < end; stepEnd = cursor + STEP_LENGTH) {
      if (cursor < stepEnd) tree.read(cursor, (cursor = stepEnd));
      yield cursor / xml.length;
    }
  }

  for (let tag = fields.exec(xml); tag; tag = fields.exec(xml)) {
    if (tag.index > stepEnd) yield* readStepsBefore(tag.index);
    const name = tag[1].toLowerCase();
    // A field that follows another leaves the tokenizer nothing to find.
    const element =
      cursor === lastFieldEnd && xml.indexOf('<', cursor) === tag.index
        ? tree.begin(name, readAttributes(tag[0], name.length + 1).attributes)
        : tree.read(cursor, fields.lastIndex);
    cursor = fields.lastIndex;
    // It may have been inside a comment, and an Atom link needs no closing.
    if (element.name !== name || 'href' in element.attributes) continue;
    const { end, resumeAt } = findFieldEnd(cursor, name);
    element.source = xml.slice(cursor, end);
    tree.close(name);
    fields.lastIndex = cursor = lastFieldEnd = resumeAt;
  }
  yield* readStepsBefore(xml.length);
  tree.read(cursor, xml.length);
  return tree.root;
}

function createTreeBuilder(xml) {
  const root = createElement('');
  const open = [root];
  let element = root;
  let attribute = '';
  let count = 0;
  // The tokenizer counts only what it was given, which trails the document by what went around it.
  let given = 0;
  let bypassed = 0;
  const slice = (start, end) => xml.slice(start + bypassed, end + bypassed);

  function begin(name, attributes) {
    if (open.length > MAX_NESTING) throw new AppError('tooDeep');
    refuseIfLarger((count += 1) * LEAST_BYTES_PER_ELEMENT, MAX_FEED_BYTES);
    element = createElement(name, attributes);
    open[open.length - 1].children.push(element);
    open.push(element);
    return element;
  }

  // Closes whatever was left open inside it too. A stray closing tag is ignored.
  function close(name) {
    let depth = open.length - 1;
    while (depth > 0 && open[depth].name !== name) depth -= 1;
    if (depth === 0) return;
    open[depth].isClosed = true;
    while (open.length > depth) open.pop();
  }

  const tokenizer = new Tokenizer(
    { xmlMode: true, decodeEntities: false },
    {
      onopentagname: (start, end) => begin(slice(start, end).toLowerCase()),
      onattribname(start, end) {
        attribute = slice(start, end).toLowerCase();
        element.attributes[attribute] = '';
      },
      onattribdata: (start, end) => (element.attributes[attribute] += slice(start, end)),
      onselfclosingtag: () => close(element.name),
      onclosetag: (start, end) => close(slice(start, end).toLowerCase()),
      onattribend: ignore,
      onopentagend: ignore,
      ontext: ignore,
      oncdata: ignore,
      oncomment: ignore,
      ondeclaration: ignore,
      onprocessinginstruction: ignore,
    },
  );

  /** Tokenizes a stretch of the document, and returns the element that is then open. */
  function read(start, end) {
    bypassed = start - given;
    given += end - start;
    tokenizer.write(xml.slice(start, end));
    return open[open.length - 1];
  }

  return { root, read, begin, close };
}

function createElement(name, attributes = {}) {
  return { name, attributes, children: [], source: '', isClosed: false };
}
