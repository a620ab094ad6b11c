import { endsSentence, startsInLowerCase } from '../layout/wording.js';
import { namesSection } from './headingWords.js';
import { Role } from './roles.js';
import { isRow, isSmall } from './survey.js';

const MARKER = /^(?:\d{1,3}(?![\d,%]|\.\d)|[*∗⋆†‡§¶])/;
const COPYRIGHT =
  /^(?:©|copyright (?:©|\(c\)|c? ?\d{4}|is held|held)|permission to (?:make digital|copy without)|this (?:work|article) is licensed)/i;
const IMPRINT =
  /©|all rights reserved|\bIS[SB]N\b|\bdoi(?::|\.org)|^proceedings of|^preprint\b|^arxiv:/i;
const LONGEST_IMPRINT = 300;
// In points. On a slide, the lesser text is larger than this.
const LARGEST_NOTE = 12.5;

/** Marks a page's footnotes and copyright lines. `earlier` is the last note of the page before. */
export function markNotes(page, body, earlier) {
  let lastNote = earlier;
  const text = page.filter((each) => isMainText(each, body));
  page.forEach((paragraph) => {
    if (paragraph.role) return;
    if (isFootnote(paragraph, lastNote, text, body)) lastNote = paragraph;
    if (paragraph === lastNote || isNotice(paragraph, body)) paragraph.role = Role.NOTE;
  });
}

// No footnote has this below it.
function isMainText(paragraph, body) {
  const { role, isProse, last, text } = paragraph;
  if (role || hasRaisedMarker(paragraph)) return false;
  return isProse ? !isSmall(paragraph, body) : last.isBold && !/\d/.test(text);
}

function isNotice(paragraph, body) {
  const { text, isProse } = paragraph;
  if (COPYRIGHT.test(text)) return true;
  const standsAlone =
    paragraph.startsBlock && paragraph.endsBlock && (!isProse || isSmall(paragraph, body));
  return standsAlone && text.length < LONGEST_IMPRINT && IMPRINT.test(text);
}

function hasRaisedMarker({ text, first }) {
  return first.runs[0].size < first.size * 0.85 && MARKER.test(text);
}

function isFootnote(paragraph, lastNote, text, body) {
  if (paragraph.size > LARGEST_NOTE) return false;
  const isMarked = hasRaisedMarker(paragraph);
  if (!isMarked && (!isSmall(paragraph, body) || isRow(paragraph))) return false;
  const column = text.filter(({ left, right }) => left < paragraph.right && right > paragraph.left);
  if (column.some(({ top }) => top > paragraph.bottom)) return false;
  if (isMarked) return true;
  if (namesSection(paragraph.text) || paragraph.first.isBold) return false;
  const gap = lastNote?.page === paragraph.page ? paragraph.top - lastNote.bottom : Infinity;
  if (column.length > 0 && gap > 0 && gap < paragraph.size * 1.2) return true;
  const isRest = lastNote && !endsSentence(lastNote.text) && startsInLowerCase(paragraph.text);
  const opensNote = paragraph.startsBlock && (isRest || MARKER.test(paragraph.text));
  return column.length > 0 && opensNote && /\p{Ll}{3}/u.test(paragraph.text);
}
