import { decodeHTMLStrict, decodeXML } from 'entities/decode';
import { escapeText } from 'entities/escape';
import { collapseSpaces } from '../../text/words.js';
import { CDATA_END, CDATA_START } from './fieldEnd.js';

const LOOKS_LIKE_MARKUP =
  /<\/[a-z][\w:]*>|<(?:[abip]|br|hr|em|strong|span|font|img|div|li)(?:[\s/][^<>]*)?>/i;

/** A map from each name among an element's children to the first of them that has content. */
export function fieldsOf({ children }) {
  const fields = new Map();
  for (let index = children.length - 1; index >= 0; index -= 1)
    if (children[index].source.trim()) fields.set(children[index].name, children[index]);
  return fields;
}

/** The first of `fields` that has one of `names`, which are tried in order. */
export const findField = (fields, names) => fields.get(names.find(fields.has, fields));

export function readAttribute(element, name) {
  const value = element.attributes[name];
  return value && decodeXML(value);
}

/** A field's content with the XML escaping undone. Entities that a DTD defines stay as written. */
export function readValue(field) {
  if (!field) return '';
  const { source } = field;
  const unescape = isInlineXhtml(field) ? String : decodeXML;
  let value = '';
  let cursor = 0;
  for (let at = source.indexOf(CDATA_START); at >= 0; at = source.indexOf(CDATA_START, cursor)) {
    const close = source.indexOf(CDATA_END, at);
    const end = close < 0 ? source.length : close;
    value += unescape(source.slice(cursor, at)) + source.slice(at + CDATA_START.length, end);
    cursor = end + CDATA_END.length;
  }
  return (value + unescape(source.slice(cursor))).trim();
}

/** RSS never says whether a title is HTML, so "Using <div>" stays but "<b>New</b>" is unwrapped. */
export function readTitle(field) {
  const value = readValue(field);
  const hasTags = field?.attributes.type !== 'text' && /<\/[a-z]|<br\b/i.test(value);
  return tidyTitle(hasTags ? value.replace(/<br\b[^<>]*>/gi, ' ').replace(/<[^<>]*>/g, '') : value);
}

export function tidyTitle(title) {
  return collapseSpaces(decodeHTMLStrict(title));
}

/** A body as HTML, whichever way the feed wrote it. */
export function readBody(field) {
  const value = readValue(field);
  if (/^text(?:\/plain)?$/.test(field?.attributes.type)) return plainTextAsMarkup(value);
  return LOOKS_LIKE_MARKUP.test(value) ? value : markParagraphs(value.replaceAll('<', '&lt;'));
}

export function plainTextAsMarkup(text) {
  return markParagraphs(escapeText(text));
}

function markParagraphs(text) {
  return text && `<p>${text.replace(/\n[ \t\r]*\n/g, '</p><p>')}</p>`;
}

function isInlineXhtml({ attributes, source }) {
  return attributes.type?.includes('xhtml') && source.includes('<');
}

const SAMPLE_LENGTH = 60;

/** Enough of a body to tell it from another, at a cost that doesn't grow with it. */
export function sampleOf(body) {
  return `${body.length}${body.slice(0, SAMPLE_LENGTH)}${body.slice(-SAMPLE_LENGTH)}`;
}
