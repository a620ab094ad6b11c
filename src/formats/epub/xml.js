import { decodeHTMLStrict } from 'entities/decode';
import { Parser } from 'htmlparser2';
import { MAX_NESTING } from '../../config/limits.js';
import { AppError } from '../../i18n/AppError.js';
import { collapseSpaces, tidyName } from '../../text/words.js';

const LENGTH_PER_STEP = 16_384;

const withoutPrefix = (name) => name.slice(name.indexOf(':') + 1).toLowerCase();

/**
 * Steps that give XML as a tree of `{ name, attributes, children }`, where a child may be a string.
 * Books choose their own namespace prefixes, so names have none.
 */
export function* parseXml(xml) {
  const root = { name: '', attributes: {}, children: [] };
  const open = [root];
  const parser = new Parser(
    {
      onopentagname(name) {
        if (open.length > MAX_NESTING) throw new AppError('tooDeep');
        const element = { name: withoutPrefix(name), attributes: {}, children: [] };
        open.at(-1).children.push(element);
        open.push(element);
      },
      onattribute: (name, value) => (open.at(-1).attributes[withoutPrefix(name)] = value),
      ontext: (text) => open.at(-1).children.push(text),
      onclosetag: () => open.length > 1 && open.pop(),
    },
    { xmlMode: true },
  );
  for (let at = 0; at < xml.length; at += LENGTH_PER_STEP) {
    parser.write(xml.slice(at, at + LENGTH_PER_STEP));
    yield at / xml.length;
  }
  parser.end();
  return root;
}

/** The elements of that name at any depth, without those inside one another. */
export function findAll(parent, name, found = []) {
  for (const child of parent?.children ?? []) {
    if (child.name === name) found.push(child);
    else if (child.children) findAll(child, name, found);
  }
  return found;
}

export const findChild = (parent, name) => parent?.children.find((child) => child.name === name);

/** Whether an attribute that lists words, such as `properties`, has this one. */
export const lists = (attribute, word) => attribute?.split(/\s+/).includes(word) ?? false;

const allText = (node) =>
  node.children ? node.children.map(allText).join('') + (node.name === 'br' ? ' ' : '') : node;

/** An element's words on one line. Books use HTML's entities here, though XML has none of them. */
export const labelOf = (element) =>
  element ? tidyName(collapseSpaces(decodeHTMLStrict(allText(element)))) : '';
