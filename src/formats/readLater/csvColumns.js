import { previewRows } from './csvRows.js';
import { keywordOf } from './labels.js';
import { readSavedDate } from './savedDates.js';

const SAMPLE_LENGTH = 65_536;
const SAMPLE_ROWS = 40;
const LONGEST_COLUMN_NAME = 40;
const DELIMITERS = [',', ';', '\t', '|'];

// The likeliest name comes first: Matter's "Saved" is a yes or no, beside a column of dates.
const COLUMN_NAMES = Object.entries({
  link: `url link href uri address webaddress articleurl originalurl givenurl resolvedurl itemurl
    pageurl sourceurl urls links`,
  title: 'title articletitle resolvedtitle giventitle itemtitle pagetitle headline name',
  date: `timeadded saveddate datesaved savedat savedon dateadded addeddate adddate addedat addedon
    created createdat createdon creationdate datecreated createddate timestamp lastinteractiondate
    added date time saved`,
  folder: 'folder foldername collection list category',
  status: 'status location state',
  read: 'read isread',
  archived: 'archived isarchived archive',
  queued: 'inqueue',
}).map(([meaning, names]) => [meaning, names.split(/\s+/)]);

// The columns that tell which app wrote a table.
const APP_COLUMNS = {
  instapaper: ['folder', 'selection'],
  raindrop: ['folder', 'excerpt'],
  wallabag: ['mimetype', 'creationdate'],
};

const isLink = (cell) => /^\s*https?:\/\/\S+\s*$/i.test(cell);
const nameOf = (cell) =>
  cell.length > LONGEST_COLUMN_NAME ? '' : keywordOf(cell.replace(/\(.*\)/, ''));

/**
 * How to read a table, as `{ delimiter, headerRow, width, columns, app }`, or null if it
 * has no links. `columns` gives the index for each meaning. `headerRow` is 0 if there is no header.
 */
export function findLayout(text) {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const tables = DELIMITERS.map((delimiter) => ({
    delimiter,
    rows: previewRows(sample, delimiter, SAMPLE_ROWS),
  }));
  return best(tables.flatMap(layoutsByName)) ?? best(tables.flatMap(layoutsByContent));
}

function best(layouts) {
  return layouts.sort((a, b) => b.score - a.score)[0] ?? null;
}

function layoutsByName({ delimiter, rows }) {
  return rows.flatMap((cells, index) => {
    if (cells.some(isLink)) return [];
    const names = cells.map(nameOf);
    const columns = nameColumns(names);
    if (columns.link === undefined) return [];
    const app = Object.keys(APP_COLUMNS).find((name) =>
      APP_COLUMNS[name].every((column) => names.includes(column)),
    );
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

function nameColumns(names) {
  const columns = {};
  for (const [meaning, knownNames] of COLUMN_NAMES) {
    const name = knownNames.find((known) => names.includes(known));
    if (name) columns[meaning] = names.indexOf(name);
  }
  return columns;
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
    ...nameColumns(rows[headerRow - 1]?.map(nameOf) ?? []),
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
