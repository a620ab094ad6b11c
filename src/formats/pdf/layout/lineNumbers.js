import { addTo, commonest } from './counts.js';
import { runsOn } from './wording.js';

// Preprints, bills and transcripts number every line, or every fifth, beside the text.

const NUMBER = /^\d{1,5}$/;
const STEPS = [1, 2, 5, 10];
const FEWEST_NUMBERS = 3;
const FEWEST_WITHOUT_PROSE = 8;
const MOST_COLUMNS = 40;
// As a fraction of the page's width.
const MARGIN = 0.1;

/** A page's fragments, less the numbers of its lines. */
export function withoutLineNumbers(fragments, box) {
  const numbers = fragments.filter(({ text }) => text.length <= 5 && NUMBER.test(text));
  const columns = findColumns(numbers).filter((column) => stepOf(column) > 0);
  if (columns.length === 0) return fragments;
  const words = fragments.filter(({ text }) => !NUMBER.test(text));
  const dropped = new Set(columns.filter((column) => numbersLines(column, words, box)).flat());
  return fragments.filter((fragment) => !dropped.has(fragment));
}

// Numbers that stand one under another, each column from the top down.
function findColumns(numbers) {
  const columns = [];
  let right = -Infinity;
  for (const number of numbers.sort((a, b) => a.left - b.left)) {
    if (!(number.left <= right)) columns.push([]);
    columns.at(-1).push(number);
    right = Math.max(right, number.right);
  }
  return columns
    .filter((column) => column.length >= FEWEST_NUMBERS)
    .slice(0, MOST_COLUMNS)
    .map((column) => column.sort((a, b) => a.y - b.y));
}

// What a column counts in, or 0 if it does not count.
function stepOf(column) {
  const steps = new Map();
  column.slice(1).forEach(({ text }, index) => addTo(steps, text - column[index].text));
  const step = commonest(steps);
  return STEPS.includes(step) && steps.get(step) >= (column.length - 1) * 0.75 ? step : 0;
}

// A list or a table counts too, but its numbers are as large as its text, lie within the margins,
// and do not come in the middle of sentences.
function numbersLines(column, words, box) {
  const { left, right, size, y: bottom } = column.at(-1);
  const lines = words.filter(({ y }) => y > column[0].y - size && y < bottom + size);
  const crossing = lines.filter((line) => line.left < right && line.right > left);
  if (lines.length === 0 || crossing.length > lines.length / 10) return false;

  const levels = new Set(column.map(({ y }) => Math.round(y)));
  const midSentence = lines.filter(
    (line, index) =>
      index > 0 && levels.has(Math.round(line.y)) && isWrapped(lines[index - 1], line),
  );
  if (midSentence.length >= Math.max(2, column.length / 5)) return true;
  const margin = (box.right - box.left) * MARGIN;
  const isInMargin = right < box.left + margin || left > box.right - margin;
  const isSmall = lines.filter((line) => size < line.size * 0.85).length > lines.length / 2;
  const lineCount = column.length * stepOf(column);
  const isForEveryLine = lineCount >= Math.max(FEWEST_WITHOUT_PROSE, lines.length / 4);
  return isForEveryLine && (isInMargin || isSmall) && !lines.some((line) => touches(line, right));
}

const isWrapped = (above, line) => above.text.split(' ').length > 4 && runsOn(above, line);

// As the text of a footnote touches its number.
const touches = (line, edge) => Math.abs(line.left - edge) < line.size / 2;
