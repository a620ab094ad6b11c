import Papa from 'papaparse';

// Each try may scan to the end of the file, so after this many the rest is read line by line.
const MOST_RETRIES = 2;

/** The cells of the first rows of `text`. */
export function previewRows(text, delimiter, count) {
  return Papa.parse(evenOut(text, delimiter), { delimiter, newline: '\n', preview: count }).data;
}

/**
 * Calls `visit(cells, hasStrayQuote)` for every row, empty ones too. A quote that is never closed
 * runs on over the rows below it, so its line is split with no regard for quotes and those rows are
 * read again. `looksMerged(cells)` points out the rows where that happened and left valid CSV.
 */
export function forEachRow(text, { delimiter, looksMerged }, visit) {
  function read(source, retries) {
    let start = 0;
    Papa.parse(source, {
      delimiter,
      newline: '\n',
      // Fast mode splits the whole file before the first row, which would delay a refusal.
      fastMode: false,
      step({ data, errors, meta }) {
        if (errors.length > 0 || looksMerged(data))
          repair(source.slice(start, meta.cursor), retries);
        else visit(data, false);
        start = meta.cursor;
      },
    });
  }

  function repair(source, retries) {
    const [first, ...swallowed] = source.replace(/\n$/, '').split('\n');
    visit(first.split(delimiter), true);
    if (swallowed.length === 0) return;
    for (const piece of retries < MOST_RETRIES ? [swallowed.join('\n')] : swallowed) {
      if (piece) read(piece, retries + 1);
      else visit([], false);
    }
  }

  read(evenOut(text, delimiter), 0);
}

// Papa takes one kind of line end in a file, and sees no opening quote after a space.
function evenOut(text, delimiter) {
  const lines = text.replaceAll('\r\n', '\n').replaceAll('\r', '\n');
  if (!lines.includes(`${delimiter} "`)) return lines;
  const gapBeforeQuote = `[${delimiter}] (?="(?:"")*(?!")|""(?:[${delimiter}]|$))`;
  return lines.replace(new RegExp(gapBeforeQuote, 'gm'), delimiter);
}
