import { decodeHTML } from 'entities/decode';
import { collapseSpaces } from '../../text/words.js';

/** Stands for a <br> among a block's pieces. */
export const LINE_BREAK = '\0';

const UNUSUAL_CHARACTER = /[^ -~¡-¬®-ÿ‐-‧]/;
// Stands where a note's marker was, so that brackets left around it go too.
const MARKER_GAP = '\u200B';
const INVISIBLE = /\s?[[(]\u200B[\])]|[\u00AD\u200B\u2060\uFEFF]/g;
const NOTE_MARKER = /^(?:\(?\d{1,3}\)?|\[(?:\w{1,3}|\w+ (?:\d+|needed)|\w+\?)\]|[*†‡§¶#^↑]+|↩.?)$/;
const MOST_MARKER_PIECES = 7;
const LONGEST_MARKER = 40;

/**
 * A paragraph or heading, as pieces of undecoded text. The lengths say how much of it is linked,
 * in italics, or clutter, which includes links to the site's own pages.
 */
export function createBlock(index) {
  return {
    index,
    box: null,
    pieces: [],
    text: null,
    length: 0,
    linkLength: 0,
    clutterLength: 0,
    italicLength: 0,
    isHeading: false,
    followsImage: false,
  };
}

export const isMostly = (block, length) => length >= 0.75 * block.length;

export const lengthOf = (parts) => parts.reduce((sum, { length }) => sum + length, 0);

/** Decoding and tidying are slow, so they wait until a block's words are wanted. */
export function textOf(block) {
  block.text ??= block.pieces.join('').split(LINE_BREAK).map(tidyText).filter(Boolean).join('\n');
  return block.text;
}

/** Text as written in markup, decoded and on one line. */
export function tidyText(written) {
  const text = (written.includes('&') ? decodeHTML(written) : written).trim();
  const isTidy = !text.includes('  ') && !UNUSUAL_CHARACTER.test(text);
  return isTidy ? text : collapseSpaces(text.replace(INVISIBLE, ''));
}

/** How far a block has got, for dropNoteMarker. */
export function placeIn({ index, pieces, length, linkLength, clutterLength, italicLength }) {
  return {
    index,
    count: pieces.length,
    sizes: { length, linkLength, clutterLength, italicLength },
  };
}

/** Takes back the text since `place` if it points to a note. The 2 of m² has no link or brackets. */
export function dropNoteMarker(block, { index, count, sizes }) {
  if (block.index !== index || block.pieces.length - count > MOST_MARKER_PIECES) return;
  if (block.length - sizes.length > LONGEST_MARKER) return;
  const text = tidyText(block.pieces.slice(count).join(''));
  if (NOTE_MARKER.test(text) && (block.linkLength > sizes.linkLength || text.startsWith('['))) {
    block.pieces.splice(count, Infinity, MARKER_GAP);
    Object.assign(block, sizes);
  }
}

/** A block as a part of the content. */
export function toPart(block) {
  const text = textOf(block);
  if (block.isHeading) return { type: 'heading', level: Number(block.box.name[1]), text };
  let level = 0;
  for (let { box } = block; box; box = box.parent) {
    if (box.name === 'blockquote') return { type: 'quote', text };
    if (box.name === 'li') level += 1;
  }
  return level > 0 ? { type: 'item', level, text } : { type: 'paragraph', text };
}
