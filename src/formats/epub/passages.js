import { textIn } from '../../text/content.js';
import { forEachInSteps } from '../../text/steps.js';
import { plainWords } from '../../text/words.js';
import { Part, partOfFileName, partOfTitle, partOfTypes } from './partNames.js';

const LONGEST_LABEL = 120;
const LONGEST_NOTICE = 4000;
const SHORTEST_PROSE = 250;
const CONTENTS_LABEL = /^(?:table of )?contents\W?$/i;
const SENTENCE_END = /\p{Ll}[.!?…]["'”’)]*$/u;
const SHORTEST_SENTENCE = 20;
const SIGNS_OF_COPYRIGHT_PAGE = [
  /©|\bcopyright,? (?:\(c\) )?\d{4}/i,
  /all rights reserved/i,
  /\be?ISBN\b/,
  /library of congress|british library/i,
  /first (?:published|edition|printing)|published (?:by|in)|printed in/i,
  /no part of this|work of fiction|is licensed/i,
];

/**
 * Steps that cut the blocks from `first` to `end` wherever a file, a heading, an entry in the contents
 * or a landmark begins. `marks` are `{ index, path?, types?, title? }`, and each passage is
 * `{ blocks, isContents, path, types, title }`, from the marks at its start.
 */
export function* cutIntoPassages(content, { first, end }, marks) {
  const marksAt = new Map();
  yield* forEachInSteps(marks, ({ index, ...mark }) => {
    // A file that follows an empty one takes its place.
    const earlier = mark.path ? {} : marksAt.get(index);
    marksAt.set(index, {
      ...mark,
      ...earlier,
      types: `${earlier?.types ?? ''} ${mark.types ?? ''}`,
    });
  });

  const passages = [];
  let isInContents = false;
  yield* forEachInSteps(content.blocks.slice(first, end), (block, offset) => {
    const mark = marksAt.get(first + offset);
    const opensContents =
      CONTENTS_LABEL.test(labelIn(content, block)) || CONTENTS_LABEL.test(mark?.title ?? '');
    // Each line of the contents may be set as a heading.
    const isContentsLine = isInContents && content.blocks[first + offset + 1]?.type === 'heading';
    if (mark || opensContents || offset === 0 || (block.type === 'heading' && !isContentsLine)) {
      isInContents = opensContents || /\btoc\b/.test(mark?.types ?? '');
      passages.push({
        path: '',
        types: '',
        title: '',
        ...mark,
        isContents: isInContents,
        blocks: [],
      });
    }
    passages.at(-1).blocks.push(block);
  });
  return passages;
}

const lengthOf = ({ start, end }) => end - start;
const labelIn = (content, block) =>
  block && lengthOf(block) <= LONGEST_LABEL ? textIn(content, block) : '';

function isSentence({ text }, block, shortest) {
  if (!block.isSpoken || block.type === 'heading' || lengthOf(block) < shortest) return false;
  return SENTENCE_END.test(text.slice(block.end - 5, block.end));
}

/** What a passage's names and words show. `part` is undefined if they don't say. */
export function describePassage(content, { blocks, path, types, title }, book) {
  const length = blocks.at(-1).end - blocks[0].start;
  const label = labelIn(
    content,
    blocks.find((block) => lengthOf(block) > 0),
  );
  const proseIndex = blocks.findIndex((block) => isSentence(content, block, SHORTEST_PROSE));
  const isShort = length <= LONGEST_NOTICE;
  const text = isShort ? content.text.slice(blocks[0].start, blocks.at(-1).end) : '';
  const hasSentence = blocks.some((block) => isSentence(content, block, SHORTEST_SENTENCE));
  const named = [partOfTypes(types), partOfTitle(title), partOfTitle(label)].filter(Boolean);

  function guessPart() {
    const signs = SIGNS_OF_COPYRIGHT_PAGE.filter((sign) => sign.test(text)).length;
    if (signs > 1 || (signs === 1 && !title && proseIndex < 0)) return Part.NOTICE;
    if (!hasSentence && repeats(label, book.title)) return Part.OPENING;
    return isShort || proseIndex < 0 ? partOfFileName(path) : undefined;
  }

  return {
    // Some programs call every file a chapter, so any other name says more.
    part: named.find((part) => part !== Part.BODY) ?? named[0] ?? guessPart(),
    length,
    hasSentence,
    proseIndex,
  };
}

function repeats(label, title) {
  const [labelWords, titleWords] = [label, title].map((text) => `${plainWords(text).join(' ')} `);
  return (
    Boolean(label && title) &&
    (labelWords.startsWith(titleWords) || titleWords.startsWith(labelWords))
  );
}
