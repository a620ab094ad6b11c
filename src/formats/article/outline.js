import { MAX_PAGE_BYTES } from '../../config/limits.js';
import { refuseIfLarger } from '../../text/bytes.js';
import { wordSet } from '../../text/words.js';
import { LINE_BREAK, createBlock, dropNoteMarker, placeIn } from './blocks.js';
import { createRoleFinder } from './roles.js';
import { roleByShape } from './shapes.js';
import { HEADINGS } from './tags.js';
import { walkMarkup } from './walkMarkup.js';

const DECLARING = wordSet('base link meta title');
const BLANK_LINE = /\n[ \t\r]*\n/;
// A block takes memory however little it says, so each counts this much towards the size limit.
const LEAST_BYTES_PER_BLOCK = 40;
const PLAIN = { isLink: false, isSiteLink: false, isClutter: false, isItalic: false };

/**
 * Markup as `{ blocks, root, declarations }`. `blocks` is the visible text in order. `root` is a
 * tree of boxes, the block elements with text, each holding the blocks from `first` up to `end`.
 * `declarations` are the tags in which a page describes itself, as `{ name, attributes, text }`.
 */
export function readOutline(html, staysOnSite) {
  const findRole = createRoleFinder();
  const blocks = [];
  const declarations = [];
  const root = createBox('', {}, '', null, 0);
  let box = root;
  let block = createBlock(0);
  let element = PLAIN;
  let declaration = null;
  let unspokenDepth = 0;
  let isAfterImage = false;

  function open(name, attributes, isBlock) {
    if (unspokenDepth > 0) {
      unspokenDepth += 1;
      return;
    }
    if (DECLARING.has(name) || attributes.type === 'application/ld+json') {
      declarations.push((declaration = { name, attributes, text: '' }));
    }
    if (isBlock) endBlock();
    const role = name === 'code' && box.name === 'pre' ? 'unspoken' : findRole(name, attributes);
    if (role === 'unspoken') {
      unspokenDepth = 1;
      isAfterImage &&= name !== 'figcaption';
      return;
    }
    if (name === 'br') breakLine();
    if (name === 'img') box.hasImage = isAfterImage = true;
    if (isBlock) {
      const inherited = element.isClutter ? 'clutter' : '';
      box = createBox(name, attributes, role || inherited, box, blocks.length);
    }
    const href = name === 'a' ? attributes.href : undefined;
    // A heading that links to itself is only a heading.
    const isLink = href !== undefined && !(href.startsWith('#') && HEADINGS.has(box.name));
    element = {
      parent: element,
      isBlock,
      isLink: element.isLink || isLink,
      isSiteLink: isLink ? staysOnSite(href) : element.isSiteLink,
      isClutter: !isBlock && (element.isClutter || role === 'clutter' || role === 'apart'),
      isItalic: element.isItalic || name === 'em' || name === 'i',
      markerPlace: name === 'sup' || href?.includes('#') ? placeIn(block) : null,
    };
  }

  function close() {
    declaration = null;
    if (unspokenDepth > 0) {
      unspokenDepth -= 1;
      return;
    }
    if (element.isBlock) endBox();
    else if (element.markerPlace) dropNoteMarker(block, element.markerPlace);
    element = element.parent;
  }

  function text(start, end) {
    if (declaration) declaration.text += html.slice(start, end);
    if (unspokenDepth > 0) return;
    if (box.name === 'pre') addPreformatted(html.slice(start, end));
    else addPiece(html.slice(start, end));
  }

  function addPreformatted(written) {
    for (const [index, paragraph] of written.split(BLANK_LINE).entries()) {
      if (index > 0) endBlock();
      addPiece(paragraph);
    }
  }

  function addPiece(piece) {
    const words = piece.trim();
    if (words === '' || words === '&nbsp;') {
      if (block.length > 0 && block.pieces.at(-1) !== LINE_BREAK) block.pieces.push(' ');
      return;
    }
    if (block.length === 0) block.followsImage = isAfterImage;
    isAfterImage = false;
    block.pieces.push(piece);
    block.length += words.length;
    if (element.isLink) block.linkLength += words.length;
    if (element.isSiteLink || element.isClutter) block.clutterLength += words.length;
    if (element.isItalic) block.italicLength += words.length;
  }

  function breakLine() {
    if (block.pieces.at(-1) === LINE_BREAK) endBlock();
    else if (block.length > 0) block.pieces.push(LINE_BREAK);
  }

  function endBlock() {
    if (block.length === 0) return;
    block.box = box;
    block.isHeading = HEADINGS.has(box.name);
    box.length += block.length;
    blocks.push(block);
    refuseIfLarger(blocks.length * LEAST_BYTES_PER_BLOCK, MAX_PAGE_BYTES);
    block = createBlock(blocks.length);
  }

  function endBox() {
    endBlock();
    const { parent } = box;
    box.end = blocks.length;
    parent.hasImage ||= box.hasImage;
    parent.holdsMain ||= box.holdsMain;
    if (box.length > 0) {
      box.role = roleByShape(box, blocks);
      parent.children.push(box);
      parent.length += box.length;
    }
    box = parent;
  }

  walkMarkup(html, { open, close, text });
  endBlock();
  root.end = blocks.length;
  return { blocks, root, declarations };
}

/** Whether `block`, which may be missing, lies inside `box`. */
export function holds(box, block) {
  return box.first <= block?.index && block.index < box.end;
}

function createBox(name, attributes, role, parent, first) {
  return {
    name,
    attributes,
    role,
    parent,
    children: [],
    first,
    end: first,
    length: 0,
    hasImage: false,
    holdsMain: name === 'main' || role === 'body',
  };
}
