import { AppError } from '../../i18n/AppError.js';
import { t } from '../../i18n/index.js';
import { cellAt, createArticleReader } from './articleRow.js';
import { forEachRow } from './csvRows.js';
import { countMatches } from './rowLimit.js';
import { readSavedDate } from './savedDates.js';

// A spreadsheet may save its whole empty sheet below the data, but nothing saves more.
const MOST_EMPTY_ROWS = 2 ** 20;
const LINE_WITH_LINK = /:\/\/.*/g;

export async function countCsvRows(stream, counter, layout) {
  // An article's text has links on many lines.
  if ('text' in layout.columns) await readCsvExport(stream, counter, layout);
  else await countMatches(stream, LINE_WITH_LINK, counter);
}

/** Adds each row of a table to `collector`. `layout` is from findLayout. */
export async function readCsvExport(stream, collector, layout) {
  const { delimiter, headerRow, columns } = layout;
  const readArticle = createArticleReader(layout, collector);
  const looksMerged = (cells) => holdsOtherRows(cells, layout);
  let linkHeading = null;
  let row = 0;
  let filledRows = 0;

  await forEachRow(stream, { delimiter, looksMerged }, (cells, hasStrayQuote) => {
    row += 1;
    if (row - filledRows > MOST_EMPTY_ROWS) collector.count(MOST_EMPTY_ROWS);
    const link = cellAt(cells, columns.link).trim();
    if (row === headerRow) linkHeading = link || null;
    // Parts that were joined into one file each bring their header.
    if (row <= headerRow || link === linkHeading) return;
    if (!link && !cells.join('').trim()) return;
    filledRows += 1;

    const fault = findFault(cells, hasStrayQuote, layout);
    if (fault) collector.addFailure(row, cells.join(delimiter), fault);
    else collector.addArticle(row, readArticle(cells));
  });
  if (filledRows === 0) throw new AppError('noSavedLinks');
}

// Cells that have slipped out of their columns would give half a link, or the wrong date.
function findFault(cells, hasStrayQuote, { width, columns }) {
  if (hasStrayQuote && (cells.length !== width || cellAt(cells, columns.link).includes('"'))) {
    return t('import.unclosedQuote');
  }
  const hasSlipped =
    overflows(cells, width) && !readSavedDate(cellAt(cells, columns.date), 'dayFirst');
  return hasSlipped ? t('import.extraCells') : null;
}

function overflows(cells, width) {
  return cells.length > width && cells.slice(width).join('').trim() !== '';
}

// An inch mark in a later title can close a stray quote, and then the CSV itself is valid.
function holdsOtherRows(cells, { delimiter, width, columns }) {
  if (overflows(cells, width)) return cells.some((cell) => cell.includes('\n'));
  const title = cellAt(cells, columns.title);
  const hasRowInTitle = title.includes('\n') && title.includes(delimiter) && title.includes('://');
  return hasRowInTitle || cellAt(cells, columns.link).trim().includes('\n');
}
