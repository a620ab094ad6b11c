import { MAX_PAGE_BYTES } from '../../config/limits.js';
import {
  LINE_BREAK,
  SPACE,
  createBlock,
  createPiece,
  endsSentence,
  measureBlock,
} from './blocks.js';
import { createBox, isLeftOut } from './boxes.js';
import { judgeCodeOrTable } from './codeAndTables.js';
import { isFractionSlash, setNumeratorApart } from './inline.js';
import { isIcon } from './pictures.js';
import { NO_ATTRIBUTES } from './readTag.js';
import { LONGEST_RUN } from './walkMarkup.js';
import { withLast } from './withLast.js';

const BEFORE_BLANK_LINE = /(?=\n[ \t\r]*\n)/;
// Blocks, pieces and pictures take memory however little they say, so they count towards the limit.
const LEAST_BYTES_PER_BLOCK = 112;
const LEAST_BYTES_PER_PIECE = 16;

/**
 * Gathers text into `blocks`, and block elements into a tree under `root`. `boxes` lists those that
 * have text, each after its children. `box` and `block` are the ones being filled.
 */
export function createOutlineBuilder(roles) {
  const root = createBox({ name: '', attributes: NO_ATTRIBUTES }, '', null, 0);
  return {
    roles,
    root,
    blocks: [],
    boxes: [],
    pictures: [],
    anchors: [],
    declarations: [],
    clues: [],
    box: root,
    block: createBlock(0),
    lastPicture: null,
    size: 0,
  };
}

export const isFull = ({ size }) => size > MAX_PAGE_BYTES;

export function addText(builder, written, style) {
  if (!builder.box.setting.pre) return addPiece(builder, written, style);
  written.split(BEFORE_BLANK_LINE).forEach((paragraph, index) => {
    if (index > 0 || paragraph.startsWith('\n\n')) endBlock(builder);
    if (paragraph.trim() === '') addSpacing(builder.block, createPiece(paragraph, style));
    else addPiece(builder, paragraph, style);
  });
}

function addSpacing({ pieces }, piece) {
  if (pieces.length < 4 * LONGEST_RUN) pieces.push(piece);
}

function addPiece(builder, written, style) {
  const words = written.trim();
  if (words === '' || words === '&nbsp;') {
    const { pieces } = builder.block;
    if (pieces.length > 0 && pieces[pieces.length - 1].written.trim()) pieces.push(SPACE);
    return;
  }
  if (builder.block.length + words.length > LONGEST_RUN && mayCut(builder.block)) endBlock(builder);
  const { block } = builder;
  if (block.length === 0 && builder.lastPicture && !isIcon(builder.lastPicture.attributes)) {
    block.picture = builder.lastPicture;
  }
  builder.lastPicture = null;
  if (words.length < 9 && isFractionSlash(words)) setNumeratorApart(block, block.pieces.length - 1);
  block.pieces = withLast(block.pieces, createPiece(written, style));
  block.length += words.length;
}

// A giant paragraph is slow to lay out and to skip through, so it is cut between sentences.
function mayCut({ length, pieces }) {
  if (length < LONGEST_RUN / 2) return false;
  return length > 2 * LONGEST_RUN || endsSentence(pieces.at(-1).written);
}

export function breakLine(builder) {
  const { block, box } = builder;
  if (box.setting.pre) addSpacing(block, LINE_BREAK);
  else if (block.pieces.at(-1) === LINE_BREAK) endBlock(builder);
  else if (block.length > 0) block.pieces.push(LINE_BREAK);
}

/** `index` is that of the block which the picture comes before. */
export function addPicture(builder, attributes, style) {
  const { box, block, pictures, anchors } = builder;
  const index = block.index + (block.length > 0 ? 1 : 0);
  builder.lastPicture = { attributes, style, box, index, anchorCount: anchors.length };
  pictures.push(builder.lastPicture);
  box.hasImage = true;
  builder.size += LEAST_BYTES_PER_BLOCK;
}

/** Adds a picture from <noscript>, in place of the lazy copy just before it. */
export function addFallbackPicture(builder, attributes, style) {
  const last = builder.lastPicture;
  const isCopy = last && (last.box === builder.box || last.attributes.alt === attributes.alt);
  if (isCopy && !last.isFallback) builder.pictures.pop();
  addPicture(builder, attributes, style);
  builder.lastPicture.isFallback = true;
}

function endBlock(builder) {
  const { block, box, blocks } = builder;
  if (block.length === 0) return;
  measureBlock(block);
  block.box = box;
  block.isHeading = box.setting.heading > 0;
  block.anchorCount = builder.anchors.length;
  box.length += block.length;
  box.prose += block.length - block.linkLength;
  blocks.push(block);
  builder.size += LEAST_BYTES_PER_BLOCK + block.pieces.length * LEAST_BYTES_PER_PIECE;
  builder.block = createBlock(blocks.length);
}

export function openBox(builder, tag, role) {
  endBlock(builder);
  builder.box = createBox(tag, role, builder.box, builder.blocks.length);
}

export function closeBox(builder) {
  endBlock(builder);
  const { box, blocks } = builder;
  const { parent } = box;
  if (box.setting.pre) builder.block.pieces = [];
  box.end = blocks.length;
  if (box.length > 0) builder.boxes.push(box);
  if (!parent) return;
  parent.hasImage ||= box.hasImage;
  parent.holdsMain ||= box.holdsMain;
  if (box.length > 0) {
    judgeCodeOrTable(box, blocks);
    if (box.name !== 'p') box.role = builder.roles.ofBox(box, blocks);
    parent.hasCodeOrTable ||= box.hasCodeOrTable;
    parent.children.push(box);
    parent.length += box.length;
    if (!isLeftOut(box)) parent.prose += box.prose;
  }
  builder.box = parent;
}
