import { createLineJoiner } from './hyphenation.js';
import { BULLET, endsSentence, LIST_LABEL, startsInLowerCase } from './wording.js';

// Distances are in ems.
const INDENT = 0.7;
const RAGGED_EDGE = 2;
const NARROWEST_PROSE = 10;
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
    let open = findUnfinished(paragraphs, block, page);
    block.lines.forEach((line, index) => {
      if (index > 0 && startsParagraph(line, block.lines[index - 1], block)) open = null;
      if (open) {
        open.opening += joiner.leadInto(open.ending, line.text);
        open.ending = line.text;
        open.isBold &&= line.isBold;
      } else {
        const { size, isBold, isRow } = line;
        open = { opening: '', ending: line.text.replace(BULLET, ''), size, isBold, isRow, page };
        paragraphs.push(open);
      }
      open.text = open.opening + open.ending;
      open.end = { line, block, page };
    });
  }

  return { paragraphs, addBlock };
}

const sizeRatio = (a, b) => Math.max(a.size / b.size, b.size / a.size);

function startsParagraph(line, above, block) {
  if (BULLET.test(line.text) || sizeRatio(line, above) > 1.35) return true;
  if (line.isRow && above.isRow) return true;
  const isAfterSentence = endsSentence(above.text);
  if (startsInLowerCase(line.text) && !isAfterSentence) return false;
  if (sizeRatio(line, above) > 1.1 || above.isRow || hadRoomFor(line, above, block)) return true;
  if (line.isBold !== above.isBold && (above.isBold || isAfterSentence)) return true;
  if (LIST_LABEL.test(line.text)) return isAfterSentence || line.left < above.left - 1;
  return isAfterSentence && line.left - above.left > INDENT * line.size;
}

// A line that stops although the next word would have fitted was ended on purpose.
function hadRoomFor(line, above, block) {
  const letters = line.text.indexOf(' ') + 1 || line.text.length;
  const wordWidth = ((line.right - line.left) * letters) / line.text.length;
  return block.right - above.right > wordWidth + RAGGED_EDGE * line.size;
}

// The paragraph that this block's first line carries on, if any.
function findUnfinished(paragraphs, block, page) {
  const [line] = block.lines;
  if (line.isRow || BULLET.test(line.text) || LIST_LABEL.test(line.text)) return null;
  const isCutShort = ({ end }) =>
    page - end.page <= 1 &&
    sizeRatio(line, end.line) < 1.06 &&
    line.isBold === end.line.isBold &&
    !end.line.isRow &&
    !endsSentence(end.line.text) &&
    end.line.right - end.line.left > NARROWEST_PROSE * line.size &&
    !hadRoomFor(line, end.line, end.block);
  const isWrapped = ({ opening }) => opening !== '';

  const last = paragraphs.at(-1);
  if (!last) return null;
  if (startsInLowerCase(line.text)) {
    if (isCutShort(last)) return last;
    return paragraphs.slice(-MOST_INTERRUPTIONS).filter(isWrapped).findLast(isCutShort);
  }
  const isNewColumn = page !== last.end.page || line.y < last.end.line.y;
  return isNewColumn && isWrapped(last) && isCutShort(last) ? last : null;
}
