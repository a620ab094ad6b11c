import { wordSet } from '../../text/words.js';
import { readAttributes } from './readAttributes.js';
import { BLOCKS, CONTROLS, ENDED_BY, RAW, VOIDS } from './tags.js';

// Atom's <xhtml:p> is a paragraph, but Word's <o:p> is not.
const TAG_NAME = /<(\/?)((?:(?!o:)[a-zA-Z]\w*:)?([a-zA-Z][^\s/>]*))/y;
const MOST_REMEMBERED = 4000;
const LONGEST_REMEMBERED = 400;
const LONGEST_CLASS = 20_000;

export const NO_ATTRIBUTES = {};

const describe = (name) => ({
  isBlock: BLOCKS.has(name),
  isVoid: VOIDS.has(name),
  isRaw: RAW.has(name),
  endedBy: ENDED_BY.get(name),
  // The <div> in <p><button><div> ends nothing outside the button.
  isScope: BLOCKS.has(name) || CONTROLS.has(name),
});
const INLINE = describe('span');
const KINDS = new Map(
  [...BLOCKS, ...VOIDS, ...RAW, ...CONTROLS].map((name) => [name, describe(name)]),
);

const BARE_TAGS = new Map(
  [...KINDS.keys(), ...wordSet('a b code em i span strong')]
    .flatMap((name) => [`<${name}>`, `</${name}>`])
    .map((written) => [written, readTag(written, 0)]),
);

/**
 * Makes a function that gives the tag at an offset of `html`, or null if the "<" there is text.
 * Most of a page's tags are repeats, so they are read once and shared. Don't change them.
 */
export function createTagReader(html) {
  const known = new Map();
  let closing = -1;
  return (at) => {
    if (closing <= at) closing = html.indexOf('>', at) + 1 || html.length;
    if (closing - at > LONGEST_REMEMBERED) return readTag(html, at);
    const written = html.slice(at, closing);
    let tag = BARE_TAGS.get(written) ?? known.get(written);
    if (tag) return tag;
    tag = readTag(html, at);
    if (tag?.length === written.length && known.size < MOST_REMEMBERED) known.set(written, tag);
    return tag;
  };
}

function readTag(html, at) {
  TAG_NAME.lastIndex = at;
  const match = TAG_NAME.exec(html);
  if (!match) return null;
  const afterName = TAG_NAME.lastIndex;
  const { attributes, end } = readAttributes(html, afterName);
  // Classes meet many regexes, and no real one is this long.
  if (attributes.class?.length > LONGEST_CLASS) attributes.class = '';
  const name = match[3].toLowerCase();
  return {
    name,
    fullName: match[2].toLowerCase(),
    kind: KINDS.get(name) ?? INLINE,
    attributes: end > afterName + 1 ? attributes : NO_ATTRIBUTES,
    isEnd: match[1] === '/',
    // The slash of <a href=/about/> belongs to the address.
    isSelfClosing: end > 0 && html[end - 2] === '/' && !endsInAddress(html, end, attributes),
    length: (end < 0 ? html.length : end) - at,
  };
}

function endsInAddress(html, end, { href }) {
  return Boolean(href) && html.endsWith(`=${href}>`, end);
}

/** Where the content of a raw element that begins at `start` ends, or -1 if it is never closed. */
export function findRawEnd(html, start, { name, fullName }) {
  const ending = `</${fullName}`;
  let from = start;
  let depth = 1;
  for (let at = html.indexOf('</', start); at >= 0; at = html.indexOf('</', at + 2)) {
    if (html.slice(at, at + ending.length).toLowerCase() !== ending) continue;
    if (name === 'svg') depth += html.slice(from, at).split('<svg').length - 1;
    from = at;
    depth -= 1;
    if (depth === 0) return at;
  }
  return -1;
}

export function indexOrEnd(html, sought, from) {
  const index = html.indexOf(sought, from);
  return index < 0 ? html.length : index;
}

/** Just past the comment, declaration or instruction that starts at `at`. */
export function endOfComment(html, at) {
  const ending = html.startsWith('<!--', at) ? '-->' : '>';
  return indexOrEnd(html, ending, at + 2) + ending.length;
}
