import { MAX_IMPORT_FEEDS, MAX_IMPORT_ROWS } from '../../config/limits.js';
import { refuseIfMore } from '../shared/refuseIfMore.js';

/**
 * The least that a collector does, which is to count rows and refuse one too many. Readers call:
 * - `addFeed(row, { link, title, homeLink, group })`
 * - `addArticle(row, { link, title, date, isArchived, folder, tags, author?, usualDateOrder? })`
 * - `addText({ link, text, copyName })`, where `copyName` may name a file that has the text
 * - `addFailure(row, title, fault)`
 * - `startPart({ name, findCopy })`, before each file of a ZIP, whose rows are numbered from 1 again
 */
export function createRowCounter() {
  let total = 0;
  let feeds = 0;
  function count(rows, kind) {
    refuseIfMore((total += rows), MAX_IMPORT_ROWS, 'tooManyRows');
    if (kind === 'feed') refuseIfMore((feeds += rows), MAX_IMPORT_FEEDS, 'tooManyFeeds');
  }
  const countOne = () => count(1);
  return {
    count,
    total: () => total,
    addFeed: () => count(1, 'feed'),
    addArticle: countOne,
    addFailure: countOne,
    addText() {},
    startPart() {},
  };
}

/** Counts a row of that `kind` for each match of the global `pattern` in a text stream. */
export function countMatches(stream, pattern, counter, kind) {
  return stream.forEachPiece((piece, { isLongest }) => {
    const matches = piece.match(pattern) ?? [];
    // The last may go on in the next piece.
    const end = isLongest || matches.length === 0 ? piece.length : piece.lastIndexOf(matches.pop());
    counter.count(matches.length, kind);
    return end;
  });
}
