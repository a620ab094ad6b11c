import { Role } from './roles.js';
import { isLarge, isRow } from './survey.js';

// How many lines without cells may come between rows, as when a cell wraps.
const LONGEST_BREAK = 2;
const FIGURE = /^[^\p{L}]*\d[^\p{L}]*$|^[ivx]+$/u;
const LONGEST_CELL = 60;

/** A row's text with a tab between its cells. */
export function withTabs({ text, first }) {
  if (!text.startsWith(first.text.slice(0, -1))) return text;
  const starts = [0, ...first.cellEnds.map((end) => end + 1)];
  return starts.map((start, index) => text.slice(start, first.cellEnds[index])).join('\t');
}

/** Marks a page's runs of rows that hold data. Terms set beside their meanings are left as text. */
export function markTables(page, body) {
  for (let from = 0; from < page.length; from += 1) {
    if (page[from].role || !isRow(page[from])) continue;
    const run = page.slice(from, findLastRow(page, from, body) + 1);
    const rows = run.filter(isRow);
    if (rows.filter(holdsData).length >= Math.max(2, rows.length / 2))
      for (const paragraph of run) paragraph.role = Role.TABLE_ROW;
    from += run.length - 1;
  }
}

function findLastRow(page, from, body) {
  let last = from;
  for (let at = from + 1; at <= last + 1 + LONGEST_BREAK && page[at]?.role === null; at += 1) {
    const { isProse, startsBlock, lineCount } = page[at];
    if (isRow(page[at])) last = at;
    else if ((isProse && (startsBlock || lineCount > 1)) || isLarge(page[at], body)) break;
  }
  return last;
}

function holdsData(row) {
  const cells = withTabs(row).split('\t');
  if (FIGURE.test(cells.at(-1))) return true;
  return cells.length > 2 && cells.every(({ length }) => length < LONGEST_CELL);
}
