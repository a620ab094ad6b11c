import { forEachInSteps } from '../../../text/steps.js';
import { tidyName } from '../../../text/words.js';
import { splitHeading } from './headings.js';
import { isAside, isHeading, Role } from './roles.js';
import { lettersOf } from './title.js';

// Bookmarks for figures, and those that a scanner or a tool for merging files leaves.
const NOT_A_SECTION =
  /^(?:fig(?:ure)?|tab(?:le)?|page|p)[\s._]*\d+(?:$|[.:])|\.(?:pdf|docx?|tiff?|jpe?g)$|^_|^OLE_LINK|^$/i;
const LABEL =
  /^(?:(?:appendix|chapter|section|slide) )?(?:\d+|[A-Z]|[IVX]+)(?:[.-](?:\d+|[A-Z]))*[.:)]? /i;
const LONGEST_HEADING = 200;
// How many paragraphs are searched for one bookmark.
const MOST_SEARCHED = 200;

// A bookmark and its heading often differ in their numbers, case and punctuation.
const keyOf = (text) => lettersOf(text.slice(0, LONGEST_HEADING).replace(LABEL, ''));

/** The bookmarks that stand for sections, their levels counted from 1. */
export function sectionBookmarks(bookmarks, title) {
  const titleKey = keyOf(title);
  let kept = bookmarks.filter((each) => !NOT_A_SECTION.test(each.title));
  // One bookmark that holds all the others is the document itself.
  const holdsAll = kept.length > 2 && kept.slice(1).every(({ level }) => level > kept[0].level);
  if (kept.length > 0 && (holdsAll || keyOf(kept[0].title) === titleKey)) {
    const end = kept.findIndex(({ level }, index) => index > 0 && level <= kept[0].level);
    const raise = (each, index) =>
      end < 0 || index < end ? { ...each, level: each.level - 1 } : each;
    kept = kept.map(raise).slice(1);
  }
  const top = Math.min(...kept.map(({ level }) => level));
  return kept.map((each) => ({
    ...each,
    title: tidyName(each.title),
    level: each.level - top + 1,
  }));
}

/**
 * The paragraphs, with `bookmarks` on each that some lead to. Text that says what its bookmark
 * does becomes a heading.
 */
export function* placeBookmarks(paragraphs, bookmarks) {
  if (bookmarks.length === 0) return paragraphs;
  const pageStarts = [];
  const headingsByKey = new Map();
  yield* forEachInSteps(paragraphs, (paragraph, index) => {
    while (pageStarts.length <= paragraph.page) pageStarts.push(index);
    if (isHeading(paragraph)) headingsByKey.set(keyOf(paragraph.text), paragraph);
  });

  const runIns = new Map();
  for (const bookmark of bookmarks) {
    const key = keyOf(bookmark.title);
    const nearby = paragraphsFrom(bookmark, paragraphs, pageStarts);
    const match = findMatch(nearby, key);
    const target =
      match?.paragraph ?? (bookmark.page ? findFirstText(nearby) : headingsByKey.get(key));
    yield;
    if (!target) continue;
    if (match?.length < target.text.length) runIns.set(target, match.length);
    else if (match && !isHeading(target)) target.role = Role.HEADING;
    (target.bookmarks ??= []).push(bookmark);
  }
  return paragraphs.flatMap((paragraph) => {
    if (!runIns.has(paragraph)) return paragraph;
    const [heading, rest] = splitHeading(paragraph, runIns.get(paragraph));
    return [heading, { ...rest, bookmarks: undefined }];
  });
}

// The text from a bookmark's place to the end of the next page, and then what is above that place.
function paragraphsFrom({ page, y }, paragraphs, pageStarts) {
  const from = pageStarts[page] ?? paragraphs.length;
  const to = Math.max(from + 1, pageStarts[page + 2] ?? paragraphs.length);
  const nearby = paragraphs.slice(from, Math.min(to, from + MOST_SEARCHED));
  const isAbove = (each) => each.page === page && each.bottom < y - each.size;
  return [...nearby.filter((each) => !isAbove(each)), ...nearby.filter(isAbove)];
}

const findFirstText = (nearby) =>
  nearby.find((each) => !isAside(each) && !/^\p{Ll}/u.test(each.text)) ?? nearby[0];

// The paragraph that is the heading or opens with it, and the heading's `length`.
function findMatch(nearby, key) {
  const free = nearby.filter(({ role, bookmarks }) => role !== Role.TITLE && !bookmarks);
  const says = ({ text }) => text.length <= LONGEST_HEADING && keyOf(text) === key;
  const whole = free.filter(isHeading).find(says) ?? free.find(says);
  if (whole) return { paragraph: whole, length: whole.text.length };
  for (const paragraph of free.filter(({ role }) => !role)) {
    const opening = paragraph.text.slice(0, key.length * 2 + 12);
    const stop = [...opening.matchAll(/[.:?] |—/g)].find(
      ({ index }) => keyOf(opening.slice(0, index)) === key,
    );
    if (stop?.index > 0) return { paragraph, length: stop.index + 1 };
  }
  return null;
}
