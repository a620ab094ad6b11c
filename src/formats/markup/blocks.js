import { decodeHTML, decodeHTMLAttribute } from 'entities/decode';
import { UNTIDY_SPACE } from '../../text/words.js';
import { PLAIN } from './styles.js';

export const createPiece = (written, style) => ({ written, style, start: 0, end: 0 });

export const LINE_BREAK = createPiece('\n', PLAIN);
export const SPACE = createPiece(' ', PLAIN);

const ALL_USUAL = /^[ -~¡-¬®-ÿ‐-‧]*$/;
const INVISIBLE = /[\u00AD\u200B\u2060\uFEFF]/g;
// Lines that run this long were wrapped to fit a screen, and are not verse.
const WRAPPED_LINE = /[^\n]{58}\n/;
const SENTENCE_END = /[.!?…:。]["'”’)\]]{0,3}$/;

/**
 * A paragraph, heading or cell, as pieces of undecoded text that each have one style. The lengths
 * say how much of it is linked, in italics, or clutter, which includes links to the site's own pages.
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
    // The picture just above it, and the notes that were written inside its sentences.
    picture: null,
    notes: null,
    anchorCount: 0,
    // How it is shown: as 'text', 'caption', 'note' or 'unspoken' text.
    use: 'text',
  };
}

export function measureBlock(block) {
  const { pieces } = block;
  for (let index = 0; index < pieces.length; index += 1) {
    const { written, style } = pieces[index];
    if (style === PLAIN) continue;
    const { length } = written.trim();
    if (style.href !== null) block.linkLength += length;
    if (style.isSiteLink || style.isClutter) block.clutterLength += length;
    if (style.emphasis) block.italicLength += length;
  }
}

/** Tells blocks from the pictures that they are listed with. */
export const isBlock = ({ pieces }) => pieces !== undefined;

export const isMostly = (block, length) => length >= 0.75 * block.length;

export const endsSentence = (text) => SENTENCE_END.test(text.trimEnd().slice(-4));

export const lengthOf = (parts) => parts.reduce((sum, { length }) => sum + length, 0);

export const writtenIn = (pieces) => pieces.map(({ written }) => written).join('');

export const decode = (written) => (written.includes('&') ? decodeHTML(written) : written);

export const decodeValue = (written = '') =>
  written.includes('&') ? decodeHTMLAttribute(written) : written;

/** Text as written in markup, decoded and on one line. */
export const tidyText = (written) => singleSpaced(written, ' ').trim();

function singleSpaced(written, replacement) {
  const text = decode(written);
  if (!text.includes('  ') && ALL_USUAL.test(text)) return text;
  return text.replace(INVISIBLE, '').replace(UNTIDY_SPACE, replacement);
}

const keepLineEnd = (space) => (space.includes('\n') ? '\n' : ' ');

/** Decoding and tidying are slow, so they wait until a block's words are wanted. */
export function textOf(block) {
  if (block.text !== null) return block.text;
  if (!block.box.setting.pre) return (block.text = joinPieces(block.pieces, ' '));
  const lines = joinPieces(block.pieces, keepLineEnd);
  return (block.text = WRAPPED_LINE.test(lines) ? lines.replaceAll('\n', ' ') : lines);
}

/** The tidy text of `pieces`. Each is given its `start` and `end` in that text. */
export function joinPieces(pieces, spacing = ' ') {
  let text = '';
  let gap = '';
  for (let index = 0; index < pieces.length; index += 1) {
    const piece = pieces[index];
    const isGap = piece === LINE_BREAK || piece === SPACE;
    const spaced = isGap ? piece.written : singleSpaced(piece.written, spacing);
    const words = spaced.trim();
    if (gap !== '\n' && spaced[0] <= ' ') gap = spaced[0];
    if (words === '') continue;
    text = text === '' ? words : text + gap + words;
    piece.start = text.length - words.length;
    piece.end = text.length;
    const last = spaced[spaced.length - 1];
    gap = last <= ' ' ? last : '';
  }
  return text;
}
