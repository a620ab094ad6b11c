import Papa from 'papaparse';
import { stepsBetween } from '../../text/steps.js';

// Each try may scan to the end of the file, so after this many the rest is read line by line.
const MOST_RETRIES = 2;
const LENGTH_PER_STEP = 16_384;
const LINE_END = /\r\n?|\n/g;

/** The cells of the first rows of `text`. */
export function previewRows(text, delimiter, count) {
  return Papa.parse(evenOut(text, delimiter), { delimiter, newline: '\n', preview: count }).data;
}

/**
 * Steps that call `visit(cells, hasStrayQuote)` for every row, empty ones too. A quote that is never
 * closed runs on over the rows below it, so its line is split with no regard for quotes and those
 * rows are read again. `looksMerged(cells)` points out where that happened and left valid CSV.
 */
export function forEachRow(text, { delimiter, looksMerged }, visit) {
  function* read(source, retries) {
    let unfinishedRow = '';
    for (let at = 0; at < source.length;) {
      const pieceEnd = lineEndAfter(source, at + Math.max(LENGTH_PER_STEP, unfinishedRow.length));
      const piece = unfinishedRow + evenOut(source.slice(at, pieceEnd), delimiter);
      const rows = parseRows(piece, delimiter);
      const done = pieceEnd / source.length;
      if (done < 1) unfinishedRow = piece.slice(rows.pop().start);
      for (const { cells, isBroken, start, end } of rows) {
        if (!isBroken && !looksMerged(cells)) visit(cells, false);
        else yield* stepsBetween(done, done, repair(piece.slice(start, end), retries));
      }
      at = pieceEnd;
      yield done;
    }
  }

  function* repair(source, retries) {
    const [first, ...swallowed] = (source.endsWith('\n') ? source.slice(0, -1) : source).split(
      '\n',
    );
    visit(first.split(delimiter), true);
    if (swallowed.length === 0) return;
    for (const piece of retries < MOST_RETRIES ? [swallowed.join('\n')] : swallowed) {
      if (piece) yield* read(piece, retries + 1);
      else visit([], false);
    }
  }

  return read(text, 0);
}

function lineEndAfter(text, from) {
  LINE_END.lastIndex = from;
  return LINE_END.test(text) ? LINE_END.lastIndex : text.length;
}

function parseRows(piece, delimiter) {
  const rows = [];
  let start = 0;
  Papa.parse(piece, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }) {
      rows.push({ cells: data, isBroken: errors.length > 0, start, end: meta.cursor });
      start = meta.cursor;
    },
  });
  return rows;
}

// Papa takes one kind of line end in a file, and sees no opening quote after a space.
function evenOut(text, delimiter) {
  const lines = text.replaceAll('\r\n', '\n').replaceAll('\r', '\n');
  if (!lines.includes(`${delimiter} "`)) return lines;
  const gapBeforeQuote = `[${delimiter}] (?="(?:"")*(?!")|""(?:[${delimiter}]|$))`;
  return lines.replace(new RegExp(gapBeforeQuote, 'gm'), delimiter);
}
