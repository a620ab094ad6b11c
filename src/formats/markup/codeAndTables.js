// A <pre> is not always code, and a <table> is not always data.
import { lengthOf, textOf } from './blocks.js';

const CODE_NAME = /code|lang|highlight|syntax|source|prettyprint|brush|hljs|terminal|console/i;
const CODE_SYMBOL = /[{}=<>_$#\\|]|\);|\/\/|\w\(| --?[a-z]/g;
const LETTERS_PER_SYMBOL = 40;
const COMMON_WORD = /\b(?:the|an?|and|of|to|is|are|was|that|with|my|your?|we|it|I)\b/g;
const END_OF_CLAUSE = /[a-z][,.!?]$/gm;
const LETTERS_PER_COMMON_WORD = 45;
const SAMPLED_BLOCKS = 20;
const SAMPLED_LETTERS = 1000;
const SAMPLED_ROWS = 200;
const LONGEST_DATA_CELL = 120;
const BULLET = /^(?:[^\p{L}\d]{1,2}|\d\d?[.)])$/u;

const countOf = (pattern, text) => text.match(pattern)?.length ?? 0;
const sampleOf = (block) => textOf(block).slice(0, SAMPLED_LETTERS);

/** Decides what a finished box is, if it is a <pre> or a <table>. */
export function judgeCodeOrTable(box, blocks) {
  const { name, setting } = box;
  if (name === 'pre') setting.pre.isCode ||= holdsCode(box, blocks);
  if (name === 'table') Object.assign(setting.table, judgeTable(box, blocks));
  box.hasCodeOrTable ||= name === 'pre' || name === 'table';
}

function looksLikeCode(text) {
  const symbols = countOf(CODE_SYMBOL, text);
  return symbols * LETTERS_PER_SYMBOL > text.length && symbols >= countOf(COMMON_WORD, text);
}

function looksLikeProse(text) {
  const count = countOf(COMMON_WORD, text) + countOf(END_OF_CLAUSE, text);
  return count > 1 && count * LETTERS_PER_COMMON_WORD > text.length && !looksLikeCode(text);
}

// Mailing lists, old essays and poems are set in <pre> too.
function holdsCode({ first, attributes, parent }, blocks) {
  if (CODE_NAME.test(`${attributes.class} ${parent.attributes.class}`)) return true;
  const texts = blocks.slice(first, first + SAMPLED_BLOCKS).map(sampleOf);
  return lengthOf(texts.filter(looksLikeProse)) <= lengthOf(texts) / 3;
}

/** Whether a block of a <pre> is code. A <pre> of prose may have examples between its paragraphs. */
export const isCodeBlock = (block) =>
  block.box.setting.pre.isCode || looksLikeCode(sampleOf(block));

export const isInDataTable = ({ box }) => box.setting.cell?.table.isData === true;

export const isCodeOrCell = (block) => block.box.setting.pre?.isCode || isInDataTable(block);

// A table that only lays text out has one column, a column of bullets, or cells of paragraphs.
function judgeTable(table, blocks) {
  const layout = { isData: false, isWordy: false };
  if (table.attributes.role === 'presentation' || table.hasCodeOrTable) return layout;
  const sample = ({ children }) => children.slice(0, SAMPLED_ROWS);
  const rows = sample(table)
    .flatMap((child) => (child.name === 'tr' ? child : sample(child)))
    .slice(0, SAMPLED_ROWS);
  const cells = rows.flatMap(sample);
  if (rows.length < 2 || cells.length < 1.5 * rows.length) return layout;
  const isWordy =
    lengthOf(cells.filter(({ length }) => length > LONGEST_DATA_CELL)) >= lengthOf(cells) / 2;
  const hasHeaders = cells.filter(({ name }) => name === 'th').length > 1;
  const isListRow = ({ children, first }) =>
    children.length === 1 || (children.length === 2 && BULLET.test(textOf(blocks[first])));
  return { isData: hasHeaders || (!isWordy && !rows.every(isListRow)), isWordy };
}
