import { COLUMN_GAP, WORD_GAP } from '../content/Fragments.js';
import { isInCapitals, startsInLowerCase } from './wording.js';

// Distances are in ems.
const TOUCHING = 0.5;
const CELL_GAP = 2;
const NARROWEST_COLUMN = 8;
const WIDEST_LABEL = 3;
const TALLEST_STACK = 0.9;
const WIDEST_STACK = 5;
const SMALL_CAPITALS = 1.45;

const FEWEST_COLUMN_LINES = 3;
const MOST_COLUMNS = 12;
const INDENT_POINTS = 30;

/**
 * Joins a page's fragments into lines, in the order drawn. The cells of a table's row make one
 * line, marked `isRow`, with the offsets between them in `cellEnds`. Columns of prose stay apart
 * even if they were drawn straight across.
 */
export function findLines(allFragments) {
  const fragments = mendLines(allFragments);
  const columns = findInterleavedColumns(fragments);
  const lines = [];
  let line = null;
  for (const fragment of fragments) {
    const column =
      columns.length > 0 ? columns.findLastIndex((each) => isInOrAfter(each, fragment)) : -1;
    if (line?.column === column && (isFurtherAlong(line, fragment) || isStacked(line, fragment))) {
      const gap = (fragment.left - line.right) / line.size;
      line.isRow ||= gap > CELL_GAP && widthOf(line) > WIDEST_LABEL;
      if (gap > COLUMN_GAP) line.cellEnds.push(line.text.length);
      append(line, fragment);
    } else {
      const { text, left, right, y, size, runs } = fragment;
      line = {
        text,
        left,
        right,
        y,
        size,
        runs,
        column,
        cellEnds: [],
        isRow: false,
        isBold: false,
      };
      lines.push(line);
    }
  }
  lines.forEach(settleStyle);
  return columns.length > 0 ? lines.sort((a, b) => a.column - b.column) : lines;
}

const widthOf = ({ left, right, size }) => (right - left) / size;

function isFurtherAlong(line, next) {
  const size = Math.max(line.size, next.size);
  return Math.abs(next.y - line.y) < size * 0.45 && next.left > line.right - size;
}

// The parts of a fraction, and the limits of a sum, stand one over another within their line.
function isStacked(line, next) {
  if (Math.abs(next.y - line.y) > TALLEST_STACK * line.size || next.left <= line.left) return false;
  const gap = (next.left - line.right) / line.size;
  const isPartOfFormula = ({ font, size }) => font.face.isMath || size < line.size * 0.9;
  return (
    gap > -WIDEST_STACK && gap < CELL_GAP && [line.runs.at(-1), next.runs[0]].some(isPartOfFormula)
  );
}

function settleStyle(line) {
  const { runs, size } = line;
  line.isBold =
    runs[0].font.face.isBold && runs.every(({ font }) => font.face.isBold || font.face.isMath);
  if (runs.length === 1 || !isInCapitals(line.text)) return;
  // Small capitals are often capitals at a smaller size. The line's size is that of its initials.
  for (const run of runs)
    if (run.size < size * SMALL_CAPITALS) line.size = Math.max(line.size, run.size);
}

function append(line, next) {
  if (next.text.length > line.text.length) Object.assign(line, { size: next.size, y: next.y });
  line.text += next.left - line.right > WORD_GAP * line.size ? ` ${next.text}` : next.text;
  line.right = Math.max(line.right, next.right);
  for (const run of next.runs) line.runs.push(run);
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
    if (!areWide || !isProse || !startsInLowerCase(fragment.text)) return;
    const left = Math.round(fragment.left);
    if (!starts.has(left)) starts.set(left, []);
    starts.get(left).push(fragment.y);
  });
  const common = [...starts.keys()].filter(
    (left) => starts.get(left).length >= FEWEST_COLUMN_LINES,
  );
  const edges = common.slice(0, MOST_COLUMNS).sort((a, b) => a - b);
  return edges
    .filter((left, index) => index === 0 || left - edges[index - 1] > INDENT_POINTS)
    .map((left) =>
      measureColumn(
        left,
        starts.get(left).sort((a, b) => a - b),
        fragments,
      ),
    );
}

// A column reaches up and down from its lines as far as text that runs across its edge.
function measureColumn(left, baselines, fragments) {
  const column = { left, top: -Infinity, bottom: Infinity };
  for (const { y } of fragments.filter(
    (each) => each.left < left - INDENT_POINTS && each.right > left,
  )) {
    if (y < baselines[0]) column.top = Math.max(column.top, y);
    if (y > baselines.at(-1)) column.bottom = Math.min(column.bottom, y);
  }
  return column;
}

const isInOrAfter = (column, { left, y }) =>
  left > column.left - 1 && y > column.top && y < column.bottom;
