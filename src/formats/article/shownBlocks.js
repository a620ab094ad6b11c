import { endsSentence, isMostly, textOf } from '../markup/blocks.js';
import { isCodeOrCell } from '../markup/codeAndTables.js';
import { eachInSteps } from '../markup/eachInSteps.js';
import { CLOSING_SECTION, LONGEST_BOILERPLATE, POINTER, isCredit, isLabel } from './boilerplate.js';

// A list of nothing but links is a menu.
const LEAST_PROSE_IN_OWN_LIST = 0.1;
const SHORTEST_REPEAT = 120;
const HAS_WORDS = /\w|[\p{L}\p{N}]/u;
const LINKED_FRACTION_OF_POINTER = 0.3;
const LEAST_WRAPPED_PROSE = 400;

/** Steps that give the blocks and pictures of `body` that are shown, in order, each with its `use`. */
export function* shownBlocks({ blocks, pictures }, { box: body, first, end }, options) {
  const { isWhole, dropsRepeats } = options;
  const isRepeat = dropsRepeats && createRepeatTest();
  const uses = new Map();
  const shown = [];
  let pictureCount = 0;
  let previous = null;

  function findUse(box) {
    if (box === body) return 'text';
    const { parent, role } = box;
    if (!parent) return null;
    let outer = parent === body ? 'text' : uses.get(parent);
    if (outer === undefined) uses.set(parent, (outer = findUse(parent)));
    if (!outer || role === '' || role === 'body' || (!isWhole && isWrapper(box, body)))
      return outer;
    return role === 'caption' || role === 'note' ? role : null;
  }

  function addPicturesBefore(index) {
    for (; pictures[pictureCount]?.index <= index; pictureCount += 1) {
      const picture = pictures[pictureCount];
      if (picture.index >= first && findUse(picture.box)) shown.push(picture);
    }
  }

  yield* eachInSteps(blocks.slice(first, end), (block) => {
    addPicturesBefore(block.index);
    const use = findUse(block.box);
    block.use = use && (isWhole ? judgeInDocument(block, use) : judgeOnPage(block, use));
    if (!block.use || (dropsRepeats && isRepeat(block))) return;
    if (block.use === 'caption' && previous?.use === 'caption') block.picture ??= previous.picture;
    if (!isWhole && headsNothing(previous, block) && shown.at(-1) === previous) shown.pop();
    shown.push((previous = block));
  });
  addPicturesBefore(end);
  return shown;
}

// A box that holds most of the text is the text, whatever its class says.
function isWrapper(box, body) {
  if (box.length === body.length && box.length > 0) return box.name !== 'figcaption';
  // The body's prose leaves clutter out, so this compares the box with all the rest.
  return box.prose >= LEAST_WRAPPED_PROSE && box.prose > body.prose && box.role === 'clutter';
}

// A long paragraph that was already shown in another box is part of a second layout of the page.
function createRepeatTest() {
  const firstParents = new Map();
  return ({ text, box, use }) => {
    const { isQuote, cell, item } = box.setting;
    if ((box.name !== 'p' && box.name !== 'div') || isQuote || cell || item) return false;
    if (!(text?.length > SHORTEST_REPEAT) || use !== 'text' || text.includes('\n')) return false;
    if (!firstParents.has(text)) firstParents.set(text, box.parent);
    return firstParents.get(text) !== box.parent;
  };
}

// Everything under this heading was left out.
function headsNothing(heading, next) {
  if (!next.isHeading || !heading?.isHeading || next.index === heading.index + 1) return false;
  return (
    next.box.setting.heading <= heading.box.setting.heading && !CLOSING_SECTION.test(heading.text)
  );
}

function judgeInDocument(block, use) {
  return use === 'text' && !HAS_WORDS.test(textOf(block)) ? 'unspoken' : use;
}

function judgeOnPage(block, use) {
  const { box } = block;
  if (isCodeOrCell(block)) return use;
  const text = textOf(block);
  // The caption of a table, a listing or a quotation.
  if (use === 'caption' && box.name.endsWith('caption') && box.parent.role === '') return 'note';
  if (text.length > LONGEST_BOILERPLATE) return use;
  if (!HAS_WORDS.test(text)) return null;
  // backMatter.js needs these to see where the article stops.
  if (block.isHeading && CLOSING_SECTION.test(text)) return use;
  if (isLabel(text)) return null;
  if (use !== 'text') return use;
  if (isCaption(block) || isCredit(text)) return 'caption';
  if (block.linkLength > LINKED_FRACTION_OF_POINTER * block.length && POINTER.test(text))
    return null;
  return isMostly(block, block.clutterLength) && !isOwnLink(block) ? null : use;
}

// Headings and whole sentences are the writer's own, even when they link within the site.
function isOwnLink({ isHeading, text, pieces, box }) {
  if (pieces.some(({ style }) => style.isClutter)) return false;
  if (box.name === 'li' && box.parent.prose > LEAST_PROSE_IN_OWN_LIST * box.parent.length)
    return true;
  return isHeading || (text.length > 40 && endsSentence(text) && !/[?!:…]$/.test(text));
}

function isCaption({ picture, isHeading, italicLength, length, box }) {
  return picture !== null && !isHeading && (italicLength === length || box.name === 'center');
}
