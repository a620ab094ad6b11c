import { readsAsFormula } from '../layout/wording.js';
import { markCaptions, markFigureLabels } from './figures.js';
import { markNotes } from './notes.js';
import { Role } from './roles.js';
import { markTables } from './tables.js';

// Paragraphs are compared in pairs. A page with more than this is taken a part at a time.
const MOST_AT_ONCE = 400;
const EQUATION_NUMBER = /^\([A-Z]?[\d.]+[a-z]?\)$/;
const LONGEST_SCRAP = 30;

/** Marks what stands outside the running text, a page at a time. */
export function* markAsides(paragraphs, body, title) {
  let lastProse = null;
  let lastNote = null;
  for (let from = 0, to = 1; from < paragraphs.length; from = to) {
    while (to - from < MOST_AT_ONCE && paragraphs[to]?.page === paragraphs[from].page) to += 1;
    const page = paragraphs.slice(from, to);
    // In a short paper the running header does not recur often enough to have been dropped.
    if (body.isPaper && from > 0 && page[0].text === title) page[0].role ??= Role.NOTE;
    markCaptions(page, lastProse);
    markNotes(page, body, lastNote);
    markFormulas(page);
    markCode(page, body);
    markTables(page, body);
    markFigureLabels(page, body);
    lastProse = page.findLast(({ role, isProse }) => !role && isProse) ?? lastProse;
    lastNote = page.findLast(({ role }) => role === Role.NOTE);
    yield;
  }
}

function markFormulas(page) {
  page.forEach((paragraph, index) => {
    const { text, role, mathShare, isProse, isBulleted } = paragraph;
    if (role || isProse || isBulleted) return;
    if (!EQUATION_NUMBER.test(text) && !readsAsFormula(text, mathShare)) return;
    if (paragraph.first.cellEnds.length > 2 && !text.includes('=')) return;
    paragraph.role = Role.FORMULA;
    // Limits, indexes and the halves of fractions are lines of their own.
    for (const step of [-1, 1])
      for (let at = index + step; isScrap(page[at]); at += step) page[at].role = Role.FORMULA;
  });
}

function isScrap(paragraph) {
  return (
    paragraph?.role === null &&
    paragraph.text.length < LONGEST_SCRAP &&
    !/\p{L}{4}/u.test(paragraph.text)
  );
}

// A typed letter that a book quotes is in a fixed width too, but is prose.
function markCode(page, body) {
  if (body.face.isFixedWidth) return;
  page.forEach((paragraph, index) => {
    if (paragraph.role || !paragraph.face.isFixedWidth) return;
    const isComment = page[index - 1]?.role === Role.CODE && /^[/#*]|[;{}=]/.test(paragraph.text);
    if (!paragraph.isProse || isComment) paragraph.role = Role.CODE;
  });
}
