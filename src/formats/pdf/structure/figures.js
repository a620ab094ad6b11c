import { sizeRatio } from '../layout/paragraphs.js';
import { endsSentence, LIST_LABEL } from '../layout/wording.js';
import { looksLikeHeading } from './headings.js';
import { namesSection, numberingOf, readsAsHeading } from './headingWords.js';
import { Role } from './roles.js';
import { isBodySize, isLarge, isRow, isSmall } from './survey.js';

const CAPTION_LABEL =
  /^(?:(?:supplementary|extended data|appendix) )?(?:fig(?:ure|\.)?|table|algorithm|listing|scheme|chart|exhibit) ?(?:[a-z]?[.-]?\d+(?:[.-]\d+)*[a-z]?|[ivx]+)\b/i;
// Unlike what follows in "Figure 2 shows".
const CAPTION_OPENING = /^(?:$| ?[.:|—–-](?!\d)| [A-Z“])/;
const LEADS_TO_FIGURE = /[ (](?:in|see|of|and|to|from|by|on)$/;
const MOST_CAPTIONS = 12;
const LONGEST_LABEL = 400;
const MOST_LABEL_WORDS = 4;

/** Marks a page's captions. `lastProse` is the last paragraph of prose on the pages before. */
export function markCaptions(page, lastProse) {
  let before = lastProse;
  page.forEach((paragraph, index) => {
    if (paragraph.role) return;
    if (opensCaption(paragraph, before) || continuesCaption(page[index - 1], paragraph, before))
      paragraph.role = Role.CAPTION;
    else if (paragraph.isProse && paragraph.lineCount > 1) before = paragraph;
  });
}

function opensCaption(paragraph, before) {
  const label = CAPTION_LABEL.exec(paragraph.text)?.[0];
  if (!label || !CAPTION_OPENING.test(paragraph.text.slice(label.length))) return false;
  // A column may end at "as shown in", and the next begin "Figure 2. It is…".
  const isAwaited =
    before && LEADS_TO_FIGURE.test(before.last.text) && paragraph.text[label.length] === '.';
  return !(
    isAwaited &&
    sizeRatio(before, paragraph) < 1.02 &&
    paragraph.first.runs[0].font.face === before.face
  );
}

function continuesCaption(above, paragraph, prose) {
  if (above?.role !== Role.CAPTION || isRow(paragraph)) return false;
  const gap = paragraph.top - above.bottom;
  const isUnlikeProse = prose && paragraph.size < prose.size * 0.95;
  const isLabelAlone = above.text.replace(CAPTION_LABEL, '').length <= 1;
  return gap > 0 && gap < paragraph.size && (isUnlikeProse || isLabelAlone);
}

/** Marks the text of figures and tables: whatever no running text parts from a caption. */
export function markFigureLabels(page, body) {
  const captions = page.filter(({ role }) => role === Role.CAPTION).slice(0, MOST_CAPTIONS);
  if (captions.length === 0 && !body.isPaper) return;
  const running = findRunningText(page, body);
  for (const paragraph of page) {
    if (paragraph.role || running.includes(paragraph) || !mayBeLabel(paragraph, body)) continue;
    const near = captions.filter(
      (caption) => !running.some((text) => parts(text, paragraph, caption)),
    );
    const isInTable =
      near.length > 0 && (isRow(paragraph) ? near.some(isOfTable) : near.every(isOfTable));
    if (isInTable) paragraph.role = Role.TABLE_ROW;
    else if (near.length > 0 || (body.isPaper && isStray(paragraph, body)))
      paragraph.role = Role.FIGURE_LABEL;
  }
}

const isOfTable = ({ text }) => /^table/i.test(text);

// Prose, its headings, and the short lines that share a block with it.
function findRunningText(page, body) {
  const running = new Set();
  for (let index = page.length - 1; index >= 0; index -= 1) {
    const [paragraph, next] = [page[index], page[index + 1]];
    if (paragraph.role && !paragraph.role.isSpoken) continue;
    const isOverText =
      running.has(next) && Math.abs(next.top - paragraph.bottom) < 3 * paragraph.size;
    const isText =
      paragraph.role || isBodyText(paragraph, body) || (isOverText && !paragraph.endsBlock);
    if (isText || isHeadingOf(paragraph, page.slice(index + 1, index + 4), isOverText, body))
      running.add(paragraph);
  }
  page.forEach((paragraph, index) => {
    if (!paragraph.role && !paragraph.startsBlock && running.has(page[index - 1]))
      running.add(paragraph);
  });
  return [...running];
}

function isBodyText(paragraph, body) {
  const { text, left, right, face, isProse, isBulleted, lineCount } = paragraph;
  if (isRow(paragraph) || (paragraph.isSideways && lineCount < 3)) return false;
  if (isProse && text.length > LONGEST_LABEL) return true;
  if (!isBodySize(paragraph, body)) return isProse && paragraph.page === 1;
  const mayBeRow = lineCount === 1 && paragraph.first.cellEnds.length > 0 && !endsSentence(text);
  if (mayBeRow) return isBulleted || LIST_LABEL.test(text);
  const isBodyFace = face.name === body.face.name;
  const fillsLine = right - left > body.width * 0.85;
  if (!isProse) return isBulleted || (fillsLine && lineCount > 1 && isBodyFace);
  return isBulleted || fillsLine || (isBodyFace && (lineCount > 2 || endsSentence(text)));
}

function isHeadingOf(paragraph, following, isOverText, body) {
  if (!readsAsHeading(paragraph)) return false;
  const isNamed =
    !isSmall(paragraph, body) && (numberingOf(paragraph.text) || namesSection(paragraph.text));
  return (isOverText || isNamed) && looksLikeHeading(paragraph, following, body);
}

// Slides and leaflets set their own text loosely around a figure.
function mayBeLabel(paragraph, body) {
  if (body.isPaper || isRow(paragraph)) return true;
  if (paragraph.isProse || paragraph.isBulleted || isLarge(paragraph, body)) return false;
  return isSmall(paragraph, body) || paragraph.text.split(' ').length <= MOST_LABEL_WORDS;
}

// Tiny, sideways or wordless text belongs to a figure even if no caption is found.
function isStray({ text, size, isProse, isSideways }, body) {
  return isSideways || (size < body.size * 0.75 && !isProse) || !/\p{L}{2}/u.test(text);
}

// Whether `text` reaches into the space from a label to a caption.
function parts(text, label, caption) {
  const isAcross =
    text.left < Math.max(label.right, caption.right) &&
    text.right > Math.min(label.left, caption.left);
  const isBetween =
    text.bottom > Math.min(label.top, caption.bottom) &&
    text.top < Math.max(label.bottom, caption.top);
  return isAcross && isBetween;
}
