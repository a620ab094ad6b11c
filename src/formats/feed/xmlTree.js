import { Parser } from 'htmlparser2';
import { MAX_NESTING } from '../../config/limits.js';
import { AppError } from '../../i18n/AppError.js';

const PROSE_FIELD =
  /<((?:\w+:)?(?:title|subtitle|description|summary|content|encoded))(?:\s[^<>]*)?>/gi;
const OPTIONS = { xmlMode: true, decodeEntities: false, lowerCaseTags: true };
export const CDATA_START = '<![CDATA[';
export const CDATA_END = ']]>';

/**
 * XML as a tree of `{ name, attributes, children, source, isClosed }`. `source` is an element's
 * content as written, so that only the fields in use are ever decoded.
 */
export function parseXml(xml) {
  const open = [createElement('', {})];
  let current = open[0];
  let isInCdata = false;
  const parser = new Parser(
    {
      onopentag(name, attributes) {
        if (open.length > MAX_NESTING) throw new AppError('tooDeep');
        const element = createElement(name, attributes);
        current.children.push(element);
        open.push((current = element));
      },
      onclosetag(name, isImplied) {
        open.pop().isClosed = !isImplied;
        current = open[open.length - 1];
      },
      oncdatastart: () => (isInCdata = true),
      oncdataend: () => (isInCdata = false),
      ontext(text) {
        current.source += isInCdata ? CDATA_START + text + CDATA_END : text;
      },
    },
    OPTIONS,
  );

  // Prose is where broken markup lives, so it goes around the tokenizer and can't derail it.
  let cursor = 0;
  const fields = new RegExp(PROSE_FIELD);
  for (let field = fields.exec(xml); field; field = fields.exec(xml)) {
    parser.write(xml.slice(cursor, fields.lastIndex));
    cursor = fields.lastIndex;
    if (current.name !== field[1].toLowerCase()) continue;
    fields.lastIndex = findFieldEnd(xml, cursor, `</${field[1]}`);
    current.source = xml.slice(cursor, fields.lastIndex);
    cursor = fields.lastIndex;
  }
  parser.end(xml.slice(cursor));
  return open[0];
}

function createElement(name, attributes) {
  return { name, attributes, children: [], source: '', isClosed: false };
}

// A field that is never closed ends with its entry.
function findFieldEnd(xml, from, closingTag) {
  for (let at = xml.indexOf('<', from); at >= 0; at = xml.indexOf('<', at + 1)) {
    if (xml.startsWith(closingTag, at)) return at;
    if (xml.startsWith('</item>', at) || xml.startsWith('</entry>', at)) return at;
    if (xml.startsWith(CDATA_START, at)) {
      const end = xml.indexOf(CDATA_END, at);
      if (end < 0) return Math.max(at, xml.lastIndexOf(closingTag));
      at = end;
    }
  }
  return xml.length;
}
