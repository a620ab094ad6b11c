import { createLineJoiner } from './hyphenation.js';
import { BULLET, endsSentence, LIST_LABEL, runsOn, startsInLowerCase } from './wording.js';

// Distances are in ems.
const INDENT = 0.7;
const RAGGED_EDGE = 2;
const NARROWEST_PROSE = 10;
const PUSHED_DOWN = 1.7;
// How many footnotes and captions may come between the halves of a paragraph.
const MOST_INTERRUPTIONS = 8;

/**
 * Builds `paragraphs`, as `[{ text, size, isBold, isRow, page }]`, from blocks given in reading
 * order. A paragraph carries on across columns and pages.
 */
export function createParagraphBuilder() {
  const paragraphs = [];
  const joiner = createLineJoiner();

  function addBlock(block, page) {
    for (const line of block.lines) joiner.learn(line.text);
    const breaks = findBreaks(block);
    let open = findUnfinished(paragraphs, block, page);
    block.lines.forEach((line, index) => {
      if (breaks[index]) open = null;
      if (open) {
        if (open.ending) open.opening += joiner.leadInto(open.ending, line.text);
        open.ending = line.text;
        open.isBold &&= line.isBold;
      } else {
        const { size, isBold, isRow } = line;
        open = { opening: '', ending: line.text.replace(BULLET, ''), size, isBold, isRow, page };
        paragraphs.push(open);
      }
      open.text = open.opening + open.ending;
      open.end = { line, index, block, page };
    });
  }

  return { paragraphs, addBlock };
}

const sizeRatio = (a, b) => Math.max(a.size / b.size, b.size / a.size);
const isWide = ({ left, right, size }) => right - left > NARROWEST_PROSE * size;

// For each line of a block, whether it starts a paragraph after the line above.
function findBreaks(block) {
  const { lines } = block;
  const breaks = lines.map((line, index) => index > 0 && startsParagraph(line, block, index - 1));
  // In a list or an address the longest line looks full, but no sentence runs on anywhere.
  const isList =
    breaks.filter(Boolean).length >= Math.max(2, lines.length / 3) &&
    !lines.some((line, index) => index > 0 && runsOn(lines[index - 1], line));
  return isList ? lines.map((_, index) => index > 0) : breaks;
}

function startsParagraph(line, block, aboveIndex) {
  const above = block.lines[aboveIndex];
  if (BULLET.test(line.text) || sizeRatio(line, above) > 1.35) return true;
  if (line.isRow && above.isRow) return true;
  if (runsOn(above, line) || above.text.endsWith('-')) return false;
  if (sizeRatio(line, above) > 1.1 || above.isRow) return true;
  if (hadRoomFor(line, block, aboveIndex)) return true;
  const isAfterSentence = endsSentence(above.text);
  if (line.isBold !== above.isBold && (above.isBold || isAfterSentence)) return true;
  if (LIST_LABEL.test(line.text))
    return isAfterSentence || line.left < above.left - 1 || LIST_LABEL.test(above.text);
  return isAfterSentence && line.left - above.left > INDENT * line.size;
}

// A line that stops although the next word would have fitted was ended on purpose. Prose is
// measured against the lines around it, because it narrows beside a picture.
function hadRoomFor(next, block, index) {
  const line = block.lines[index];
  const letters = next.text.indexOf(' ') + 1 || next.text.length;
  const wordWidth = ((next.right - next.left) * letters) / next.text.length;
  const around = block.lines.slice(Math.max(0, index - 1), index + 2);
  const isInProse = isWide(line) && !endsSentence(line.text);
  const edge = isInProse ? Math.max(...around.map(({ right }) => right)) : block.right;
  return edge - line.right > wordWidth + RAGGED_EDGE * next.size;
}

// The paragraph that this block's first line carries on, if any.
function findUnfinished(paragraphs, block, page) {
  const [line] = block.lines;
  if (line.isRow || BULLET.test(line.text) || LIST_LABEL.test(line.text)) return null;
  const isAlike = ({ end }) => page - end.page <= 1 && sizeRatio(line, end.line) < 1.06;
  const isWrapped = ({ opening }) => opening !== '';
  const isCutShort = ({ end }) =>
    end.line === end.block.lines.at(-1) &&
    line.isBold === end.line.isBold &&
    !end.line.isRow &&
    !endsSentence(end.line.text) &&
    isWide(end.line) &&
    !hadRoomFor(line, end.block, end.index);

  const recent = paragraphs.slice(-MOST_INTERRUPTIONS).filter(isAlike);
  const last = recent.at(-1);
  if (!last) return null;
  if (startsInLowerCase(line.text))
    return isCutShort(last) ? last : recent.filter(isWrapped).findLast(isCutShort);
  // A new page or column, or a line that a superscript has pushed down a little.
  const mayRunOn = page !== last.end.page || line.y - last.end.line.y < PUSHED_DOWN * line.size;
  return mayRunOn && isWrapped(last) && isCutShort(last) ? last : null;
}
