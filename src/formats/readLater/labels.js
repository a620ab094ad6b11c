import { tidyName, wordSet } from '../../text/words.js';

const lists = (archives, others) => ({ archives: wordSet(archives), others: wordSet(others) });

// The lists that each app makes by itself. In any other app's file, such a name is the user's own.
const BUILT_IN_LISTS = {
  instapaper: lists('archive', 'unread starred liked'),
  pocket: lists('archive readarchive', 'unread mylist saves'),
  raindrop: lists('', 'unsorted'),
  // Safari marks its own lists by name alone, in the language of the Mac.
  browser: lists(
    '',
    `
    bookmarks bookmarksbar bookmarkbar bookmarkstoolbar bookmarkstoolbarfolder bookmarksmenu
    otherbookmarks mobilebookmarks unsortedbookmarks unsorted unlabeled readinglist
    favorites favourites favoritesbar favouritesbar otherfavorites otherfavourites mobilefavorites
    favoris menusignets favoriten lesezeichenmenü favoritos preferiti favorieten`,
  ),
  unknown: lists('archive archived readarchive', 'unread unsorted unfiled uncategorized'),
};

const ALREADY_TIDY = /^[ -~¡-ÿ‐-…]{0,200}$/;
const LONGEST_TAG_LIST = 2000;
const MOST_TAGS = 50;
const MOST_REMEMBERED = 5000;

/** A column name or keyword, whatever its case, spacing and punctuation. */
export function keywordOf(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\d]/gu, '');
}

/** A title or folder name on one line, with accents that macOS stored apart joined again. */
export function tidyLabel(text) {
  const label = text.trim();
  return ALREADY_TIDY.test(label) && !label.includes('  ') ? label : tidyName(label).normalize();
}

/** What being in the list `name` of `app` means, as `{ folder, isArchived }`. With no app, a folder. */
export function describeList(name, app) {
  const label = tidyLabel(name);
  const keyword = keywordOf(label);
  const isArchived = BUILT_IN_LISTS[app]?.archives.has(keyword) ?? false;
  const isFolder = label && !isArchived && !BUILT_IN_LISTS[app]?.others.has(keyword);
  return { folder: isFolder ? label : null, isArchived };
}

/** The distinct tags in a cell such as `a|b`, `a, b` or `["a", "b"]`. */
export function readTags(cell) {
  const written = cell.slice(0, LONGEST_TAG_LIST).trim();
  const quoted = written.startsWith('[') && written.match(/"[^"]*"|'[^']*'/g);
  const tags = quoted
    ? quoted.map((tag) => tag.slice(1, -1))
    : written.replace(/^\[(.*)\]$/, '$1').split(/[,;|]/);
  return distinctTags(tags.map(tidyLabel).filter(Boolean));
}

export const distinctTags = (tags) => [...new Set(tags)].slice(0, MOST_TAGS);

/** Keeps what `compute` gives, for cells that repeat a few values over thousands of rows. */
export function remembering(compute) {
  const answers = new Map();
  return (cell) => {
    if (answers.size > MOST_REMEMBERED) answers.clear();
    if (!answers.has(cell)) answers.set(cell, compute(cell));
    return answers.get(cell);
  };
}
