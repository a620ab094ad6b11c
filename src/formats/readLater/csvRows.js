import Papa from 'papaparse';
import { PIECE_LENGTH } from '../../text/textStream.js';

// Each try may scan megabytes, so after this many the rest is read line by line.
const MOST_RETRIES = 2;
const LINE = /[^\n]*\n|[^\n]+/g;

/** The cells of the first rows of `text`. */
export function previewRows(text, delimiter, count) {
  const source = evenOut(text, delimiter, '');
  return Papa.parse(source, { delimiter, newline: '\n', preview: count }).data;
}

/**
 * Calls `visit(cells, hasStrayQuote)` for every row of a text stream, empty ones too. A cell may
 * gain a space at either end. A quote that is never closed runs on over the rows below it, so its
 * line is split with no regard for quotes and those rows are read again. `looksMerged(cells)` points
 * out where that happened and left valid CSV.
 */
export function forEachRow(stream, { delimiter, looksMerged }, visit) {
  const read = ({ forEachPiece }, retries) =>
    forEachPiece(async (piece, ending) => {
      const source = evenOut(piece, delimiter, ' ');
      const rows = parseWholeRows(source, delimiter, ending);
      for (const { cells, isBroken, start, end } of rows) {
        if (!isBroken && !looksMerged(cells)) visit(cells, false);
        else await repair(source.slice(start, end), retries);
      }
      return rows.at(-1)?.end ?? 0;
    });

  async function repair(source, retries) {
    const [first] = source.split('\n', 1);
    visit(first.split(delimiter), true);
    const swallowed = source.slice(first.length + 1);
    for (const part of retries < MOST_RETRIES ? [swallowed] : (swallowed.match(LINE) ?? []))
      await read(stream.reread(part), retries + 1);
  }

  return read(stream, 0);
}

function parseWholeRows(piece, delimiter, { isLast, isLongest }) {
  // A line end that closes the piece may be half of a \r\n.
  const lines = isLast ? piece : piece.slice(0, piece.lastIndexOf('\n', piece.length - 2) + 1);
  const rows = [];
  let start = 0;
  Papa.parse(lines || piece, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }, parser) {
      const isBroken = errors.length > 0;
      const mayGoOn = !isLongest && (!lines || (isBroken && meta.cursor === lines.length));
      if (!mayGoOn) rows.push({ cells: data, isBroken, start, end: meta.cursor });
      start = meta.cursor;
      if (start > PIECE_LENGTH || start === lines.length) parser.abort();
    },
  });
  return rows;
}

// Papa takes one kind of line end in a file, and sees no opening quote after a space. With a space
// for `filler`, everything stays where it was.
function evenOut(text, delimiter, filler) {
  const lines = text.replaceAll('\r\n', `${filler}\n`).replaceAll('\r', '\n');
  if (!lines.includes(`${delimiter} "`)) return lines;
  const quoteAfterGap = `[${delimiter}] "(?=(?:"")*(?!")|" ?(?:[${delimiter}]|$))`;
  return lines.replace(new RegExp(quoteAfterGap, 'gm'), `${delimiter}"${filler}`);
}
