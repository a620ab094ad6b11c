import { forEachInSteps } from '../../../text/steps.js';
import { hadRoomFor, isWide, sizeRatio } from '../layout/paragraphs.js';
import { endsSentence, LIST_LABEL, startsInLowerCase } from '../layout/wording.js';
import { isAside, Role } from './roles.js';

// In ems.
const PUSHED_DOWN = 1.7;
// How many paragraphs of a sidebar or a pull quote may come between the halves of another.
const MOST_INTERRUPTIONS = 8;
const FULL_STOP = /(?<!\b(?:al|e\.g|i\.e|etc|vs))[.!?]$/;

/**
 * Joins up each paragraph that a column, a page or an aside has cut in two. Whatever came between
 * its halves then follows it.
 */
export function* joinParagraphs(paragraphs, body, joiner) {
  const joined = [];
  const recent = [];
  // The texts are put together last, so that a very long paragraph is not copied again and again.
  const openings = new Map();
  yield* forEachInSteps(paragraphs, (paragraph, index) => {
    const before = paragraphs[index - 1];
    const open = paragraph.role
      ? findEntry(joined.at(-1), paragraph)
      : findUnfinished(recent, paragraph, before, body);
    if (open) {
      if (!openings.has(open)) openings.set(open, []);
      openings.get(open).push(joiner.leadInto(open.text, paragraph.text));
      const { text, last, room, page, endsBlock, lineCount } = paragraph;
      Object.assign(open, {
        text,
        last,
        room,
        page,
        endsBlock,
        lineCount: open.lineCount + lineCount,
      });
      return;
    }
    joined.push(paragraph);
    if (!isAside(paragraph) && recent.push(paragraph) > MOST_INTERRUPTIONS) recent.shift();
  });
  openings.forEach((texts, open) => (open.text = texts.join('') + open.text));
  return joined;
}

// The reference that this one is the rest of, if any.
function findEntry(above, { role, text }) {
  return role === Role.REFERENCE && above?.role === role && startsInLowerCase(text) ? above : null;
}

// The paragraph that this one carries on, if any. `before` comes just before it in reading order.
function findUnfinished(recent, paragraph, before, body) {
  const { text, first, page } = paragraph;
  if (paragraph.bookmarks || paragraph.isBulleted || LIST_LABEL.test(text)) return null;
  if (first.isRow && paragraph.lineCount === 1) return null;
  const isNear = (open) => page - open.page <= 1 || (open === recent.at(-1) && isAside(before));
  const alike = recent.filter(
    (open) => !open.role && isNear(open) && sizeRatio(paragraph, open) < 1.06,
  );
  const last = alike.at(-1);
  if (!last) return null;

  const isWrapped = (open) => open.lineCount > 1 || open.right - open.left > body.width * 0.85;
  const isCutShort = (open) =>
    first.isBold === open.last.isBold &&
    !open.last.isRow &&
    !endsSentence(open.last.text) &&
    isWide(open.last) &&
    !hadRoomFor(first, open.room);
  const isAfterAside = last === recent.at(-1) && isAside(before);
  if (!paragraph.startsBlock && !isAfterAside) return null;
  if (startsInLowerCase(text)) {
    const isInterrupted =
      isAfterAside || (last === recent.at(-1) && isWrapped(last) && paragraph.isProse);
    if (isCutShort(last) || (isInterrupted && !FULL_STOP.test(last.last.text))) return last;
    return alike.filter(isWrapped).findLast((open) => open.endsBlock && isCutShort(open));
  }
  if (recent.at(-1).role) return null;
  // A new page or column, or a line that a superscript has pushed down a little.
  const isMoved = page !== last.page || first.y - last.last.y < PUSHED_DOWN * first.size;
  const mayRunOn = isAfterAside ? before.role !== Role.FORMULA : isMoved;
  return mayRunOn && isWrapped(last) && isCutShort(last) ? last : null;
}
