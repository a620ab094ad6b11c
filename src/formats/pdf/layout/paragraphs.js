import { styleOf } from './style.js';
import {
  BULLET,
  endsSentence,
  hasCommonWord,
  isInCapitals,
  LIST_LABEL,
  readsAsFormula,
  readsAsProse,
  runsOn,
} from './wording.js';

// Distances are in ems.
const INDENT = 0.7;
const RAGGED_EDGE = 2;
const NARROWEST_PROSE = 10;
const DISPLAY_INDENT = 1.5;

/**
 * A block's paragraphs, which stop where the block does. Each has:
 * - its `text` and `page`, and its place as `left`, `right`, `top` and `bottom`;
 * - its `first` and `last` lines, their `lineCount`, and the `room` left after the last;
 * - its `size`, and its `face` and `mathShare` as in style.js;
 * - `isProse`, `isBulleted`, `isSideways`, `startsBlock` and `endsBlock`;
 * - a `role` and a heading's `level`, which ../structure/ fills in.
 */
export function findParagraphs(block, page, joiner) {
  for (const line of block.lines) joiner.learn(line.text);
  forgetFalseRows(block);
  const paragraphs = [];
  let from = 0;
  [...findBreaks(block), true].forEach((isBreak, to) => {
    if (!isBreak) return;
    paragraphs.push(toParagraph(block, from, to, page, joiner));
    from = to;
  });
  return paragraphs.filter(({ text }) => text !== '');
}

// A formula drawn as a picture leaves a gap in its line, as wide as one between cells.
function forgetFalseRows({ lines, left }) {
  const isMidSentence = (above, line) =>
    above &&
    line &&
    line.left - left < line.size &&
    runsOn(above, line) &&
    readsAsProse(`${above.text} ${line.text}`);
  lines.forEach((line, index) => {
    if (
      line.isRow &&
      (isMidSentence(lines[index - 1], line) || isMidSentence(line, lines[index + 1]))
    )
      line.isRow = !hasCommonWord(line.text);
  });
}

function toParagraph(block, from, to, page, joiner) {
  const lines = block.lines.slice(from, to);
  const first = lines[0];
  const last = lines.at(-1);
  const text = lines
    .map((line, index) =>
      line === last ? line.text : joiner.leadInto(line.text, lines[index + 1].text),
    )
    .join('')
    .replace(BULLET, '');
  const { face, mathShare } = styleOf(lines);
  return {
    text,
    page,
    left: Math.min(first.left, last.left),
    right: Math.max(first.right, last.right),
    top: first.y - first.size * 0.7,
    bottom: last.y,
    first,
    last,
    lineCount: lines.length,
    room: roomAfter(block, to - 1),
    size: lines[(lines.length - 1) >> 1].size,
    face,
    mathShare,
    isProse: readsAsProse(text),
    isBulleted: BULLET.test(first.text),
    isSideways: block.isSideways === true,
    startsBlock: from === 0,
    endsBlock: to === block.lines.length,
    role: null,
    level: 0,
  };
}

export const sizeRatio = (a, b) => Math.max(a.size / b.size, b.size / a.size);
export const isWide = ({ left, right, size }) => right - left > NARROWEST_PROSE * size;

// For each line of a block, whether it starts a paragraph after the line above.
function findBreaks(block) {
  const { lines } = block;
  const hangs = hasHangingIndents(lines);
  const breaks = lines.map(
    (line, index) => index > 0 && startsParagraph(line, block, index - 1, hangs),
  );
  // In a list or an address the longest line looks full, but no sentence runs on anywhere.
  const isList =
    breaks.filter(Boolean).length >= Math.max(2, lines.length / 3) &&
    !lines.some((line, index) => index > 0 && runsOn(lines[index - 1], line));
  return isList ? lines.map((_, index) => index > 0) : breaks;
}

// In a list of references it is an entry's later lines that are indented, often in mid-sentence.
function hasHangingIndents(lines) {
  const aboveIndents = lines.filter(
    (line, index) => lines[index + 1]?.left - line.left > INDENT * line.size,
  );
  const unfinished = aboveIndents.filter(({ text }) => !endsSentence(text));
  return unfinished.length > Math.max(2, aboveIndents.length / 2);
}

function startsParagraph(line, block, aboveIndex, hangs) {
  const above = block.lines[aboveIndex];
  if (BULLET.test(line.text) || sizeRatio(line, above) > 1.35) return true;
  if (line.isRow && above.isRow) return true;
  if (isDisplayed(line, block) !== isDisplayed(above, block)) return true;
  if (runsOn(above, line) || above.text.endsWith('-')) return false;
  if (sizeRatio(line, above) > 1.1 || above.isRow) return true;
  if (hadRoomFor(line, roomAfter(block, aboveIndex))) return true;
  const isAfterSentence = endsSentence(above.text);
  if (line.isBold !== above.isBold && (above.isBold || isAfterSentence)) return true;
  if (aboveIndex === 0 && isInCapitals(above.text) && /^[\dIVX]+\.? /.test(above.text))
    return !isInCapitals(line.text);
  if (LIST_LABEL.test(line.text))
    return isAfterSentence || line.left < above.left - 1 || LIST_LABEL.test(above.text);
  const indent = hangs ? above.left - line.left : line.left - above.left;
  return isAfterSentence && indent > INDENT * line.size;
}

function isDisplayed(line, block) {
  const isSetIn = line.left - block.left > DISPLAY_INDENT * line.size;
  return isSetIn && readsAsFormula(line.text, styleOf([line]).mathShare);
}

// Prose is measured against the lines around it, because it narrows beside a picture.
function roomAfter({ lines, right }, index) {
  const line = lines[index];
  if (!isWide(line) || endsSentence(line.text)) return right - line.right;
  const edge = Math.max((lines[index - 1] ?? line).right, (lines[index + 1] ?? line).right);
  return Math.max(0, edge - line.right);
}

/** A line that left `room` for the first word of the `next` was ended on purpose. */
export function hadRoomFor(next, room) {
  const letters = next.text.indexOf(' ') + 1 || next.text.length;
  const wordWidth = ((next.right - next.left) * letters) / next.text.length;
  return room > wordWidth + RAGGED_EDGE * next.size;
}
