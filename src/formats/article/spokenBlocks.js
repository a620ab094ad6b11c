import { isMostly, textOf } from './blocks.js';
import { CLOSING_SECTION, CREDIT, LABEL, LONGEST_BOILERPLATE, POINTER } from './boilerplate.js';
import { isLeftOut } from './roles.js';

const HAS_WORDS = /[\p{L}\d]/u;
const LINKED_FRACTION_OF_POINTER = 0.3;

/** The blocks inside `body` that are worth hearing, each with its `text`. */
export function spokenBlocks(blocks, body) {
  const spokenBoxes = new Set([body]);
  for (const box of spokenBoxes) {
    for (const child of box.children) if (!isLeftOut(child)) spokenBoxes.add(child);
  }
  return blocks
    .slice(body.first, body.end)
    .filter((block) => spokenBoxes.has(block.box) && !isBoilerplate(block));
}

function isBoilerplate(block) {
  const text = textOf(block);
  if (text.length > LONGEST_BOILERPLATE) return false;
  if (!HAS_WORDS.test(text) || isMostly(block, block.clutterLength)) return true;
  // trimEnds needs these to see where the article stops.
  if (block.isHeading && CLOSING_SECTION.test(text)) return false;
  if (isCaption(block) || LABEL.test(text) || CREDIT.test(text)) return true;
  return block.linkLength > LINKED_FRACTION_OF_POINTER * block.length && POINTER.test(text);
}

function isCaption({ followsImage, isHeading, italicLength, length, box }) {
  return followsImage && !isHeading && (italicLength === length || box.name === 'center');
}
