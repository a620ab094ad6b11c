import { AppError } from '../../i18n/AppError.js';
import { t } from '../../i18n/index.js';
import { forEachRow } from './csvRows.js';
import { describeList, keywordOf } from './labels.js';
import { tooManyRows } from './rowCollector.js';
import { readSavedDate } from './savedDates.js';

// A spreadsheet may save its whole empty sheet below the data, but nothing saves more.
const MOST_EMPTY_ROWS = 2 ** 20;

/** Adds each row of a table to `collector`. `layout` is from findLayout. */
export function readCsvExport(text, layout, collector) {
  const { delimiter, headerRow, columns, app = 'unknown' } = layout;
  const usualDateOrder = app === 'wallabag' ? 'dayFirst' : undefined;
  const listOf = remembering((name) => describeList(name, app));
  const saysArchived = archiveTest(columns);
  const looksMerged = (cells) => holdsOtherRows(cells, layout);
  let linkHeading = null;
  let row = 0;
  let filledRows = 0;

  forEachRow(text, { delimiter, looksMerged }, (cells, hasStrayQuote) => {
    row += 1;
    if (row - filledRows > MOST_EMPTY_ROWS) throw tooManyRows();
    const link = cellAt(cells, columns.link).trim();
    if (row === headerRow) linkHeading = link || null;
    // Parts that were joined into one file each bring their header.
    if (row <= headerRow || link === linkHeading) return;
    if (!link && !cells.join('').trim()) return;
    filledRows += 1;

    const fault = findFault(cells, hasStrayQuote, layout);
    if (fault) {
      collector.addFailure(row, cells.join(delimiter), fault);
      return;
    }
    const list = listOf(cellAt(cells, columns.folder));
    collector.addArticle({
      row,
      link,
      title: cellAt(cells, columns.title) || (link ? '' : cells.join(' ')),
      date: cellAt(cells, columns.date),
      isArchived: list.isArchived || saysArchived(cells),
      folder: list.folder,
      usualDateOrder,
    });
  });
  if (filledRows === 0) throw new AppError('noSavedLinks');
}

function cellAt(cells, index) {
  return index === undefined ? '' : (cells[index] ?? '');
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

function archiveTest({ status, read, archived, queued }) {
  const yes = /^(?:true|yes|y|x|10*|read|archived|wahr|vrai|verdadero)$/;
  const signs = [
    { index: status, pattern: /^(?:archived?|read|done|finished)$/ },
    { index: read, pattern: yes },
    { index: archived, pattern: yes },
    { index: queued, pattern: /^(?:false|no|n|0+|falsch|faux|falso)$/ },
  ]
    .filter(({ index }) => index !== undefined)
    .map(({ index, pattern }) => ({
      index,
      fits: remembering((cell) => pattern.test(keywordOf(cell))),
    }));
  return (cells) => signs.some((sign) => sign.fits(cellAt(cells, sign.index)));
}

// These columns repeat a handful of values over thousands of rows.
function remembering(compute) {
  const answers = new Map();
  return (cell) => {
    if (!answers.has(cell)) answers.set(cell, compute(cell));
    return answers.get(cell);
  };
}
