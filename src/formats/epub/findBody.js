import { silenceGutenbergNotices } from '../shared/gutenberg.js';
import { Part } from './partNames.js';
import { cutIntoPassages, describePassage } from './passages.js';

// How many passages at each end of a book are looked at. An index has one for each letter.
const REACH = 80;
// Anything longer that has no name, or that is named like a title page, is there to be read.
const LONGEST_OPENING = 1500;
const LONGEST_NOTICE = 10_000;
const DECLARED_START = /\b(?:bodymatter|text|start)\b/;

/**
 * Steps that leave a book's front and back matter shown but not spoken. What can't be told from the
 * body is spoken, and so are a preface and an afterword. `marks` are as cutIntoPassages takes them.
 */
export function* silenceAroundBody(content, marks, book) {
  const passages = yield* cutIntoPassages(content, silenceGutenbergNotices(content), marks);
  const describe = (passage) => ({ ...passage, ...describePassage(content, passage, book) });
  const opening = passages.slice(0, REACH).map(describe);
  yield 1;
  const start = findStart(opening);
  const closing = passages.slice(Math.max(start + 1, passages.length - REACH)).map(describe);
  const unspoken = [
    ...opening.slice(0, start),
    ...findLateNotices(opening.slice(start + 1)),
    ...findBackMatter(closing),
  ];
  for (const { blocks } of unspoken) blocks.forEach(silence);

  // The text may follow its contents with no heading of its own.
  const { isContents, blocks, proseIndex } = opening[start] ?? {};
  if (isContents && proseIndex > 0) blocks.slice(0, proseIndex).forEach(silence);
}

const silence = (block) => (block.isSpoken = false);

function isNotice({ part, isContents, proseIndex }) {
  return part === Part.NOTICE && !(isContents && proseIndex >= 0);
}

/** The index of the passage where the body starts. */
function findStart(passages) {
  const declared = passages.findIndex(({ types }) => DECLARED_START.test(types));
  const firstChapter = passages.findIndex(({ part, title }) => part === Part.BODY && title);
  let earliest = 0;
  for (const [index, passage] of passages.entries()) {
    const { part, title, types, length, hasSentence, proseIndex } = passage;
    if (part === Part.BODY) return index;
    const isListed = title !== '' || index === declared;
    const hasText = proseIndex >= 0 || (hasSentence && isListed);
    const comesBeforeBody =
      index < declared || types.includes('frontmatter') || (!isListed && index < firstChapter);
    if (isFrontMatter(passage)) earliest = index + 1;
    else if (length > LONGEST_OPENING || (hasText && !comesBeforeBody)) {
      const isDeclared = declared >= earliest && declared <= index;
      return isDeclared ? declared : findLeadIn(passages, index, earliest);
    }
  }
  // The book is so slight that none of it stands out as the body.
  const first = passages.findIndex(({ part, length }) => !part && length > 0);
  return Math.max(0, first);
}

function isFrontMatter(passage) {
  const { part, length, proseIndex } = passage;
  if (part === Part.OPENING) return length <= LONGEST_OPENING;
  return (
    (isNotice(passage) || part === Part.CREDITS) && (length <= LONGEST_NOTICE || proseIndex < 0)
  );
}

// The body takes in what leads up to its first long paragraph, from a listed heading or a sentence on.
function findLeadIn(passages, index, earliest) {
  const listed = passages.findIndex(({ title }, at) => at >= earliest && title !== '');
  const hasWords = passages.findIndex(({ hasSentence }, at) => at >= earliest && hasSentence);
  return Math.min(...[listed, hasWords, index].filter((at) => at >= 0));
}

// The contents may come between a preface and the first chapter.
function findLateNotices(passages) {
  return passages.filter(
    (passage) => isNotice(passage) && (passage.isContents || /copyright/.test(passage.types)),
  );
}

function findBackMatter(passages) {
  const found = [];
  for (const passage of withInheritedParts(passages).reverse()) {
    const { part, types, length, hasSentence } = passage;
    if (isNotice(passage) || part === Part.REFERENCE) found.push(passage);
    else if (part === Part.BODY) break;
    else if (!part && !types.includes('backmatter') && (hasSentence || length > LONGEST_OPENING))
      break;
  }
  return found;
}

// The letters of an index, or the chapters that notes are listed under, are part of it.
function withInheritedParts(passages) {
  let outer = null;
  return passages.map((passage) => {
    const { type, level } = passage.blocks[0];
    const depth = type === 'heading' ? level : Infinity;
    if (outer && !passage.path && depth > outer.depth) return { ...passage, part: outer.part };
    const passesOn =
      passage.part &&
      passage.part !== Part.BODY &&
      passage.part !== Part.OPENING &&
      !passage.isContents;
    // What opens a file with no heading takes in all of that file.
    outer = passesOn
      ? { part: passage.part, depth: type !== 'heading' && passage.path ? 0 : depth }
      : null;
    return passage;
  });
}
