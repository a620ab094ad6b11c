import { remembered } from './remembered.js';
import { forEachInSteps, runSteps } from './steps.js';
import { countWords } from './words.js';

/**
 * Content is an item's text with its structure. Every format makes it, and it travels whole.
 * - `text` is all that is shown. Positions are character offsets into it.
 * - `blocks` are `{ type, start, end, isSpoken }`, in order, with a blank line between them:
 *   - heading, with `level` from 1; paragraph, where a line break is kept; quote; code; note;
 *   - item, with `level` from 1 for its depth, and `number` in a numbered list;
 *   - table, a row to a line with tabs between cells, and `hasHeader`;
 *   - image, whose text is its caption, with `src`, `alt`, and `width` and `height` if known.
 * - `ranges` are `{ type, start, end }` in order of `start`, each within one block: link (with
 *   `href`), emphasis, strong or code.
 * - `sections` are `{ title, level, start }` if the document has contents of its own, else null.
 * - `author`, `publishedAt` and `image` (the lead picture's address) are null if unknown.
 * - `isIncomplete` is true when more of the text is known to exist.
 * - `linkedFrom` is where a link blog's own words end and the article it points to starts, or null.
 * - `isPlain` is true for text that was stored without its structure.
 */
export const EMPTY_CONTENT = {
  text: '',
  blocks: [],
  ranges: [],
  sections: null,
  author: null,
  publishedAt: null,
  image: null,
  isIncomplete: false,
  linkedFrom: null,
  isPlain: false,
};

const SPOKEN_TYPES = ['heading', 'paragraph', 'item', 'quote'];
export const BLOCK_TYPES = [...SPOKEN_TYPES, 'code', 'table', 'image', 'note'];
export const RANGE_TYPES = ['link', 'emphasis', 'strong', 'code'];
export const BLOCK_GAP = '\n\n';

/**
 * Content from `parts`: blocks that have their own `text`, and `ranges` that count from its start.
 * A part's type says whether it is spoken, unless it has `isSpoken`.
 */
export function buildContent(parts, facts) {
  const blocks = [];
  const ranges = [];
  let whole = '';
  for (const { text, ranges: ownRanges, ...block } of parts) {
    if (text) whole += whole ? BLOCK_GAP + text : text;
    const end = whole.length;
    const start = end - text.length;
    blocks.push({ isSpoken: SPOKEN_TYPES.includes(block.type), ...block, start, end });
    ownRanges?.forEach((range) => ranges.push(shifted(range, start)));
  }
  return { ...EMPTY_CONTENT, ...facts, text: whole, blocks, ranges };
}

const shifted = (range, by) => ({ ...range, start: range.start + by, end: range.end + by });

/** Whether `range`, which may be missing, shares any text with the other. */
export const overlaps = (range, { start, end }) => range?.start < end && range.end > start;

export const textIn = ({ text }, { start, end }) => text.slice(start, end);

/** The prose that is read aloud, with a second blank line above each heading. */
export function spokenText(content) {
  return content.blocks
    .filter(({ isSpoken }) => isSpoken)
    .map((block) => (block.type === 'heading' ? '\n' : '') + textIn(content, block))
    .join(BLOCK_GAP)
    .trim();
}

const tallyOf = remembered(() => ({ words: null }));

/** Steps that do what countSpokenWords does. A long text's count is slow, and so it is remembered. */
export function* countSpokenWordsSteps(content) {
  const tally = tallyOf(content.blocks);
  if (tally.words !== null) return tally.words;
  let words = 0;
  yield* forEachInSteps(content.blocks, (block) => {
    if (block.isSpoken) words += countWords(textIn(content, block));
  });
  return (tally.words = words);
}

export const countSpokenWords = (content) => runSteps(countSpokenWordsSteps(content));

/** The index of the first of `ranges` that ends after `offset`, or their number if none does. */
export function indexAt(ranges, offset) {
  let low = 0;
  let high = ranges.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (ranges[middle].end > offset) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** The document's own contents, or else its headings. */
export function sectionsOf(content) {
  return (
    content.sections ??
    content.blocks
      .filter(({ type }) => type === 'heading')
      .map((block) => ({ title: textIn(content, block), level: block.level, start: block.start }))
  );
}

/** The parts that `buildContent` would make this content from. */
export function partsOf(content) {
  let next = 0;
  return content.blocks.map(({ start, end, ...block }) => {
    const ranges = [];
    for (; content.ranges[next]?.start < end; next += 1)
      ranges.push(shifted(content.ranges[next], -start));
    return { ...block, text: content.text.slice(start, end), ranges };
  });
}

/** `content` and then a `later` page of it, less the opening and closing that each page repeats. */
export function appendNewBlocks(content, later) {
  const [parts, added] = [content, later].map(partsOf);
  const keyOf = ({ text, src }) => `${src} ${text}`;
  const known = new Set(parts.map(keyOf));
  const isNew = (part) => !known.has(keyOf(part));
  return buildContent(
    [...parts, ...added.slice(added.findIndex(isNew), added.findLastIndex(isNew) + 1)],
    content,
  );
}

/** Steps that move the text, blocks and ranges of `more` to the end of `content`, which is still being built. */
export function* appendContent(content, more) {
  const { length } = content.text;
  const gap = length > 0 && more.text ? BLOCK_GAP : '';
  content.text += gap + more.text;
  for (const list of ['blocks', 'ranges']) {
    yield* forEachInSteps(more[list], (range) => {
      // A picture with no caption stays where the text before it ends.
      const by = range.end === 0 ? length : length + gap.length;
      range.start += by;
      range.end += by;
      content[list].push(range);
    });
  }
}
