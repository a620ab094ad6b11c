import { lengthOf, textOf } from './blocks.js';

const CODE_NAME = /code|lang|highlight|syntax|source|prettyprint|brush|hljs|terminal|console/i;
const CODE_SYMBOL = /[{}=<>_$#\\|]|\);|\/\/|\w\(| --?[a-z]/g;
const LETTERS_PER_SYMBOL = 40;
const COMMON_WORD = /\b(?:the|an?|and|of|to|is|are|was|that|with|my|your?|we|it|I)\b|[,.;!?]$/gm;
const LETTERS_PER_COMMON_WORD = 45;
const SAMPLED_BLOCKS = 20;
const SAMPLED_LETTERS = 1000;
const SAMPLED_ROWS = 200;
const LONGEST_DATA_CELL = 120;
const LONGEST_CAPTION = 200;
const LONGEST_TEASER = 400;
const MOST_TEASER_BLOCKS = 12;

/** Corrects a finished box's role and setting, where what it holds says more than its names did. */
export function judgeByShape(box, blocks, isWhole) {
  const { name, setting } = box;
  if (name === 'pre') {
    setting.pre.isCode ||= !holdsProse(box, blocks);
    box.hasCodeOrTable = true;
    box.role = '';
  } else if (name === 'table') {
    setting.table.isData = isDataTable(box, blocks);
    box.hasCodeOrTable = true;
  } else if (isWhole) return;
  else if (name === 'figure' && box.role === '' && !box.hasCodeOrTable && !isQuotation(box)) {
    box.role = 'caption';
  } else if (name === 'header' && isSectionHeading(box)) box.role = '';
  else if (name === 'div' && box.role === '' && isCaptionedImage(box, blocks[box.first])) {
    box.role = 'caption';
  }
}

/** A linked heading with a line or two about the page that it leads to. */
export function isTeaser({ first, end, length }, blocks) {
  if (end - first < 2 || end - first > MOST_TEASER_BLOCKS || length > LONGEST_TEASER) return false;
  return blocks
    .slice(first, end)
    .some((block) => block.isHeading && block.linkLength === block.length);
}

/** Whether a block of a <pre> is code. A <pre> of prose may have examples between its paragraphs. */
export function isCodeBlock(block) {
  const { pre } = block.box.setting;
  if (!pre) return false;
  // What is written as an entity may be only a space.
  if (pre.isCode)
    return (
      block.pieces.some(({ written }) => /^\s*[^\s&\0-\x1f]/.test(written)) || textOf(block) !== ''
    );
  return hasManySymbols(textOf(block).slice(0, SAMPLED_LETTERS));
}

export const isInDataTable = ({ box }) => box.setting.cell?.table.isData === true;

const countOf = (pattern, text) => text.match(pattern)?.length ?? 0;
const hasManySymbols = (text) => countOf(CODE_SYMBOL, text) * LETTERS_PER_SYMBOL > text.length;

// Mailing lists, old essays and poems are set in <pre> too.
function holdsProse({ first, attributes, parent }, blocks) {
  if (CODE_NAME.test(`${attributes.class} ${parent.attributes.class}`)) return false;
  const texts = blocks
    .slice(first, first + SAMPLED_BLOCKS)
    .map((block) => textOf(block).slice(0, SAMPLED_LETTERS));
  const prose = texts.filter((text) => {
    const count = hasManySymbols(text) ? 0 : countOf(COMMON_WORD, text);
    return count > 1 && count * LETTERS_PER_COMMON_WORD > text.length;
  });
  return lengthOf(prose) > lengthOf(texts) / 3;
}

// A table that only lays text out has one column, a column of bullets, or cells of paragraphs.
function isDataTable(table, blocks) {
  if (table.attributes.role === 'presentation' || table.hasCodeOrTable) return false;
  const sample = ({ children }) => children.slice(0, SAMPLED_ROWS);
  const rows = sample(table).flatMap((child) => (child.name === 'tr' ? child : sample(child)));
  const cells = rows.slice(0, SAMPLED_ROWS).flatMap(sample);
  if (rows.length < 2 || cells.length < 1.5 * rows.length) return false;
  if (cells.filter(({ name }) => name === 'th').length > 1) return true;
  const isBullet = ({ first }) => /^(?:[^\p{L}\d]{1,2}|\d\d?[.)])$/u.test(textOf(blocks[first]));
  if (
    rows.every((row) => row.children.length === 1 || (row.children.length === 2 && isBullet(row)))
  ) {
    return false;
  }
  return lengthOf(cells.filter(({ length }) => length > LONGEST_DATA_CELL)) < lengthOf(cells) / 2;
}

function isQuotation({ children }) {
  let [child] = children;
  while (child?.name === 'div') [child] = child.children;
  return child?.name === 'blockquote';
}

function isSectionHeading({ children: [child], length }) {
  return child?.length === length && (child.name === 'h2' || child.name === 'h3');
}

function isCaptionedImage(box, block) {
  if (!box.hasImage || box.end - box.first > 1 || box.length > LONGEST_CAPTION) return false;
  return block.picture !== null && !block.isHeading && !block.box.setting.item;
}
