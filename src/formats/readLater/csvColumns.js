import { countWords } from '../../text/words.js';
import { previewRows } from './csvRows.js';
import { describeFields } from './fieldNames.js';
import { readSavedDate } from './savedDates.js';

const SAMPLE_LENGTH = 65_536;
const SAMPLE_ROWS = 40;
const MOST_WORDS_ABOVE_TABLE = 15;
const MOST_WORDS_PER_LINK = 5;
const MAY_BE_LINK = /^\s*(?:https?:\/\/|[\w-]+\.\w)\S*\s*$/i;
const DELIMITERS = [',', ';', '\t', '|'];

const isLink = (cell) => /^\s*https?:\/\/\S+\s*$/i.test(cell);

/**
 * How to read a table, as `{ delimiter, headerRow, width, columns, app }`, or null if it
 * has no links. `columns` gives the index for each meaning. `headerRow` is 0 if there is no header.
 */
export function findLayout(text) {
  const tables = sampleTables(text);
  return best(tables.flatMap(layoutsByName)) ?? best(tables.flatMap(layoutsByContent));
}

/** Whether a text is a table or a list of links. Prose may have links, and a line that says "Links". */
export function isTable(text) {
  if (sampleTables(text).some(hasEvenColumns)) return true;
  const layout = findLayout(text);
  if (!layout) return false;
  const rows = previewRows(text.slice(0, SAMPLE_LENGTH), layout.delimiter, SAMPLE_ROWS);
  const hasLink = (cells) => MAY_BE_LINK.test(cells[layout.columns.link] ?? '');
  const isOtherRow = (cells) =>
    !hasLink(cells) && (cells.length === 1 || cells.length !== layout.width);
  const strayWords = countWords(rows.filter(isOtherRow).join('\n'));
  const links = rows.filter(hasLink).length;
  return links > 0 && strayWords <= MOST_WORDS_ABOVE_TABLE + MOST_WORDS_PER_LINK * links;
}

function sampleTables(text) {
  const sample = text.slice(0, SAMPLE_LENGTH);
  return DELIMITERS.map((delimiter) => ({
    delimiter,
    rows: previewRows(sample, delimiter, SAMPLE_ROWS),
  }));
}

// In prose, a comma ends its line or has a space after it.
function hasEvenColumns({ rows }) {
  const [header = [], ...body] = rows.filter((cells) => cells.join('').trim());
  if (header.length < 2 || !header.every((cell) => /^[\p{L}#]/u.test(cell))) return false;
  return body.length > 0 && body.every((cells) => cells.length === header.length);
}

function best(layouts) {
  return layouts.sort((a, b) => b.score - a.score)[0] ?? null;
}

function layoutsByName({ delimiter, rows }) {
  return rows.flatMap((cells, index) => {
    if (cells.some(isLink)) return [];
    const { columns, app } = describeFields(cells);
    if (columns.link === undefined) return [];
    return {
      ...shapeOf(cells, delimiter),
      headerRow: index + 1,
      columns,
      app,
      score:
        Object.keys(columns).length +
        rows.slice(index + 1).filter((row) => isLink(row[columns.link])).length,
    };
  });
}

// For a table whose header was deleted or is in another language, and for a plain list of links.
function layoutsByContent({ delimiter, rows }) {
  const headerRow = rows.findIndex((cells) => cells.some(isLink));
  if (headerRow < 0) return [];
  const body = rows.slice(headerRow).filter((cells) => cells.some((cell) => cell.trim()));
  const findColumn = (fits) => {
    const index = body[0].findIndex(
      (_, column) => body.filter((cells) => fits(cells[column] ?? '')).length > body.length / 2,
    );
    return index < 0 ? undefined : index;
  };
  const isDate = (cell) => !isLink(cell) && readSavedDate(cell) !== null;
  const link = findColumn(isLink);
  if (link === undefined) return [];
  const columns = {
    date: findColumn(isDate),
    title: findColumn((cell) => /\p{L}/u.test(cell) && !isLink(cell) && !isDate(cell)),
    ...describeFields(rows[headerRow - 1] ?? []).columns,
    link,
  };
  const known = Object.values(columns).filter((index) => index !== undefined).length;
  const evenRows = body.filter((cells) => cells.length === body[0].length).length;
  return {
    ...shapeOf(body[0], delimiter),
    headerRow,
    columns,
    score: known + evenRows / body.length,
  };
}

// With one column there is nothing to separate, and a comma is part of its link.
function shapeOf(cells, delimiter) {
  return { width: cells.length, delimiter: cells.length === 1 ? '\t' : delimiter };
}
