import { isMostly, textOf } from './blocks.js';
import {
  CLOSING_SECTION,
  LONGEST_BOILERPLATE,
  POINTER,
  SENTENCE_END,
  isCredit,
  isLabel,
} from './boilerplate.js';
import { eachInSteps } from './eachInSteps.js';
import { isInDataTable } from './shapes.js';

const HAS_WORDS = /[\p{L}\p{N}]/u;
const LINKED_FRACTION_OF_POINTER = 0.3;
const LEAST_WRAPPED_PROSE = 400;

/** Steps that give the blocks and pictures of `body` that are shown, in order, each with its `use`. */
export function* shownBlocks({ blocks, pictures, isWhole }, body) {
  const uses = new Map();
  const shown = [];
  let pictureCount = 0;
  let previous = null;

  function useOf(box) {
    if (box === body) return 'text';
    const { parent, role } = box;
    if (!parent) return null;
    let outer = parent === body ? 'text' : uses.get(parent);
    if (outer === undefined) uses.set(parent, (outer = useOf(parent)));
    if (!outer || role === '' || role === 'body' || (!isWhole && isWrapper(box, body)))
      return outer;
    return role === 'caption' || role === 'note' ? role : null;
  }

  function addPicturesBefore(index) {
    for (
      ;
      pictureCount < pictures.length && pictures[pictureCount].index <= index;
      pictureCount += 1
    ) {
      if (useOf(pictures[pictureCount].box)) shown.push(pictures[pictureCount]);
    }
  }

  yield* eachInSteps(blocks.slice(body.first, body.end), (block) => {
    addPicturesBefore(block.index);
    const use = useOf(block.box);
    block.use = use && (isWhole ? useInDocument(block, use) : useOnPage(block, use));
    if (!block.use) return;
    if (block.use === 'caption' && previous?.use === 'caption') block.picture ??= previous.picture;
    shown.push((previous = block));
  });
  addPicturesBefore(body.end);
  return shown;
}

// A box that holds most of the text is the text, whatever its class says.
function isWrapper(box, body) {
  if (box.length === body.length && box.length > 0) return box.role !== 'caption' || !box.hasImage;
  return (
    box.prose >= LEAST_WRAPPED_PROSE &&
    body.prose < (box.role === 'apart' ? LEAST_WRAPPED_PROSE : box.prose)
  );
}

function useInDocument(block, use) {
  return use === 'text' && !HAS_WORDS.test(textOf(block)) ? 'unspoken' : use;
}

function useOnPage(block, use) {
  const { box } = block;
  if (box.setting.pre?.isCode || isInDataTable(block)) return use;
  const text = textOf(block);
  // The caption of a table, a listing or a quotation.
  if (use === 'caption' && box.name.endsWith('caption') && box.parent.role === '') return 'note';
  if (text.length > LONGEST_BOILERPLATE) return use;
  if (!HAS_WORDS.test(text)) return null;
  // trimEnds needs these to see where the article stops.
  if (block.isHeading && CLOSING_SECTION.test(text)) return use;
  if (isLabel(text)) return null;
  if (use !== 'text') return use;
  if (isCaption(block) || isCredit(text)) return 'caption';
  if (block.linkLength > LINKED_FRACTION_OF_POINTER * block.length && POINTER.test(text))
    return null;
  return isMostly(block, block.clutterLength) && !isOwnLink(block) ? null : use;
}

// Headings and whole sentences are the writer's own, even when they link within the site.
function isOwnLink({ isHeading, text, pieces }) {
  if (pieces.some(({ style }) => style.isClutter)) return false;
  return isHeading || (text.length > 40 && SENTENCE_END.test(text) && !/[?!:…]$/.test(text));
}

function isCaption({ picture, isHeading, italicLength, length, box }) {
  return picture !== null && !isHeading && (italicLength === length || box.name === 'center');
}
