import { MAX_IMPORT_ROWS } from '../../config/limits.js';
import { AppError } from '../../i18n/AppError.js';

export function tooManyRows() {
  return new AppError('tooManyRows', { most: MAX_IMPORT_ROWS.toLocaleString('en') });
}

const asGiven = (entry) => entry;

/**
 * Collects the `rows` that the readers find. A row is only counted here, and `read(source)` is left
 * until all are in, so that a file with too many is refused at once.
 * - `addFeed(row, read, source)`, where `read` gives `{ link, title, homeLink, group }`.
 * - `addArticle(row, read, source)`, where `read` gives `{ link, title, date, isArchived, folder,
 *   tags }`, and any of `usualDateOrder`, `author`, `text` and `copyName`.
 * - `addFailure(row, title, fault)`. `read` may give `{ title, fault }` too.
 * - `startPart(name)`, before each file of a ZIP, whose rows are numbered from 1 again.
 */
export function createRowCollector() {
  const rows = [];
  let part = '';

  const adding = (kind) => (row, read, source) => {
    if (rows.length >= MAX_IMPORT_ROWS) throw tooManyRows();
    rows.push({ kind, part, row, read, source });
  };

  return {
    rows,
    addFeed: adding('feed'),
    addArticle: adding('article'),
    addFailure: (row, title, fault) => adding('failure')(row, asGiven, { title, fault }),
    startPart: (name) => (part = name),
  };
}
