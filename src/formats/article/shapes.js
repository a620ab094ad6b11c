import { isPlainlyEnglish } from '../../text/language.js';
import { lengthOf, textOf } from './blocks.js';

const CODE_SYMBOL = /[{}=<>_$#\\|]|\);|\/\//g;
const LETTERS_PER_SYMBOL = 100;
const LONGEST_DATA_CELL = 120;
const LONGEST_CAPTION = 200;
const LONGEST_TEASER = 400;

/** A finished box's role, where what it holds says more than its names did. */
export function roleByShape(box, blocks) {
  if (box.name === 'pre') return isCode(box, blocks) ? 'data' : '';
  if (box.name === 'table' && isDataTable(box)) return 'data';
  if (box.name === 'figure' && isQuotation(box)) return '';
  if (box.name === 'header' && isSectionHeading(box)) return '';
  if (box.name === 'div' && isCaptionedImage(box, blocks[box.first])) return 'clutter';
  return box.role;
}

/** A linked heading with a line or two about the page that it leads to. */
export function isTeaser(box, blocks) {
  if (box.end - box.first < 2 || box.length > LONGEST_TEASER) return false;
  return blocks
    .slice(box.first, box.end)
    .some((block) => block.isHeading && block.linkLength === block.length);
}

// Mailing lists and old essays set their prose in <pre> too.
function isCode({ children, first }, blocks) {
  if (children.length > 0) return true;
  const text = blocks.slice(first).map(textOf).join(' ');
  const symbols = text.match(CODE_SYMBOL)?.length ?? 0;
  return symbols * LETTERS_PER_SYMBOL > text.length || !isPlainlyEnglish(text);
}

// A table that only lays text out has one column, or cells that are mostly paragraphs.
function isDataTable(table) {
  if (table.attributes.role === 'presentation') return false;
  const rows = table.children.flatMap((child) => (child.name === 'tr' ? child : child.children));
  const cells = rows.flatMap((row) => row.children);
  if (rows.length < 2 || cells.length < 1.5 * rows.length) return false;
  return lengthOf(cells.filter(({ length }) => length > LONGEST_DATA_CELL)) < table.length / 2;
}

function isQuotation({ children, attributes }) {
  let [child] = children;
  while (child?.name === 'div') [child] = child.children;
  return child?.name === 'blockquote' && !/pull/i.test(attributes.class);
}

function isSectionHeading({ children: [child], length }) {
  return child?.length === length && (child.name === 'h2' || child.name === 'h3');
}

function isCaptionedImage(box, block) {
  if (!box.hasImage || box.end - box.first > 1 || box.length > LONGEST_CAPTION) return false;
  return block.followsImage && !block.isHeading;
}
