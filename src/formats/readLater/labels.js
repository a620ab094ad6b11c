import { tidyName, wordSet } from '../../text/words.js';

const ARCHIVES = wordSet('archive archived readarchive');
// Safari marks its own lists by name alone, in the language of the Mac.
const OTHER_BUILT_IN_LISTS = wordSet(`
  unread starred liked unsorted unlabeled unfiled uncategorized inbox mylist saves
  bookmarks bookmarksbar bookmarkbar bookmarkstoolbar bookmarkstoolbarfolder bookmarksmenu
  otherbookmarks mobilebookmarks unsortedbookmarks readinglist
  favorites favourites favoritesbar favouritesbar otherfavorites otherfavourites mobilefavorites
  favoris menusignets favoriten lesezeichenmenü favoritos preferiti favorieten
`);

const ALREADY_TIDY = /^[ -~¡-ÿ‐-…]{0,200}$/;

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

/** What being in the old app's list `name` means, as `{ folder, isArchived }`. */
export function describeList(name) {
  const label = tidyLabel(name);
  const keyword = keywordOf(label);
  const isArchived = ARCHIVES.has(keyword);
  const isFolder = label && !isArchived && !OTHER_BUILT_IN_LISTS.has(keyword);
  return { folder: isFolder ? label : null, isArchived };
}
