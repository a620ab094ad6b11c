import { WORD_GAP } from '../content/Fragments.js';
import { addTo } from './counts.js';
import { startsInLowerCase } from './wording.js';

// Distances are in ems.
const TOUCHING = 0.5;
const CELL_GAP = 2;
const NARROWEST_COLUMN = 8;
const WIDEST_LABEL = 3;

const FEWEST_COLUMN_LINES = 3;
const MOST_COLUMNS = 12;
const INDENT_POINTS = 30;

/**
 * Joins a page's fragments into lines, in the order drawn. The cells of a table's row make one
 * line, marked `isRow`. Columns of prose stay apart even if they were drawn straight across.
 */
export function findLines(allFragments) {
  const fragments = mendLines(allFragments);
  const columnStarts = findInterleavedColumns(fragments);
  const lines = [];
  let line = null;
  for (const fragment of fragments) {
    const column = columnStarts.findLastIndex((start) => fragment.left > start - 1);
    if (line?.column === column && isFurtherAlong(line, fragment)) {
      const isCellGap = fragment.left - line.right > CELL_GAP * line.size;
      line.isRow ||= isCellGap && widthOf(line) > WIDEST_LABEL;
      append(line, fragment);
    } else {
      const { text, left, right, y, size, isBold } = fragment;
      lines.push((line = { text, left, right, y, size, isBold, column, isRow: false }));
    }
  }
  return columnStarts.length > 0 ? lines.sort((a, b) => a.column - b.column) : lines;
}

const widthOf = ({ left, right, size }) => (right - left) / size;

function isFurtherAlong(line, next) {
  const size = Math.max(line.size, next.size);
  return Math.abs(next.y - line.y) < size * 0.45 && next.left > line.right - size;
}

function append(line, next) {
  if (next.text.length > line.text.length) Object.assign(line, { size: next.size, y: next.y });
  line.text += next.left - line.right > WORD_GAP * line.size ? ` ${next.text}` : next.text;
  line.right = Math.max(line.right, next.right);
  line.isBold &&= next.isBold;
}

// Puts back words that were drawn out of turn, and drops text drawn twice to look bold or shaded.
function mendLines(fragments) {
  const byPlace = [...fragments].sort(
    (a, b) => Math.round(a.y / 2) - Math.round(b.y / 2) || a.left - b.left,
  );
  const absorbed = new Set();
  let open = null;
  for (const fragment of byPlace) {
    const isNear = (a, b) => Math.abs(a - b) < TOUCHING * fragment.size;
    const isLevel = open !== null && isNear(open.y, fragment.y);
    if (isLevel && isNear(open.left, fragment.left) && open.text === fragment.text) {
      absorbed.add(fragment);
    } else if (isLevel && isNear(open.right, fragment.left)) {
      append(open, fragment);
      absorbed.add(fragment);
    } else open = fragment;
  }
  return fragments.filter((fragment) => !absorbed.has(fragment));
}

// Unlike a table's cells, the lines of a column are wide and mostly start in mid-sentence.
function findInterleavedColumns(fragments) {
  const starts = new Map();
  fragments.forEach((fragment, index) => {
    const before = fragments[index - 1];
    if (!before || !isFurtherAlong(before, fragment)) return;
    const areWide = Math.min(widthOf(before), widthOf(fragment)) > NARROWEST_COLUMN;
    const isProse = [before, fragment].every(({ text }) => text.split(' ').length > 3);
    if (areWide && isProse && startsInLowerCase(fragment.text))
      addTo(starts, Math.round(fragment.left));
  });
  const common = [...starts.keys()].filter((left) => starts.get(left) >= FEWEST_COLUMN_LINES);
  const edges = common.slice(0, MOST_COLUMNS).sort((a, b) => a - b);
  return edges.filter((left, index) => index === 0 || left - edges[index - 1] > INDENT_POINTS);
}
