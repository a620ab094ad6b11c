import { ItemKind } from '../config/itemKinds.js';
import { chapterAt } from '../text/chapters.js';

// Half an hour.
const LONG_FILE_WORDS = 4500;

/** The section that a book or long paper is followed by at `offset`. Other items have none. */
export function sectionAt({ kind, wordCount }, content, offset) {
  const isDocument = kind === ItemKind.FILE || content.sections !== null;
  const isLong = kind === ItemKind.BOOK || wordCount >= LONG_FILE_WORDS * (isDocument ? 1 : 2);
  return isLong ? chapterAt(content, offset) : null;
}
