import { isBlock, lengthOf, textOf } from '../markup/blocks.js';
import {
  APPENDIX,
  CLOSING_SECTION,
  LONGEST_BOILERPLATE,
  MAIL_FOOTER,
  MAIL_WORD,
  REFERENCES,
  STREET_ADDRESS,
} from './boilerplate.js';

const LEAST_BEFORE_BACK_MATTER = 800;
const LONGEST_HEADING = 60;
// How many blocks from the end each is looked for.
const SECTION_REACH = 3000;
const FOOTER_REACH = 8;
const CITATION = /\b(?:1[5-9]|20)\d\d\b|https?:|www\.|\bn\.d\./;
const SAMPLED_CITATIONS = 10;

/** `shown` without the comments or author's blurb after an article, and with its references unspoken. */
export function withoutBackMatter(shown) {
  let first = 0;
  for (let length = 0; first < shown.length && length < LEAST_BEFORE_BACK_MATTER; first += 1) {
    length += shown[first].length ?? 0;
  }
  let end = shown.length;
  let sectionEnd = end;
  // "Comments" is only a chapter of a programming guide if others of its level follow it.
  const chapterLevels = [];
  for (let index = end - 1; index >= Math.max(first, shown.length - SECTION_REACH); index -= 1) {
    const block = shown[index];
    if (!mayHeadSection(block)) continue;
    const level = block.box.setting.heading;
    if (REFERENCES.test(block.text))
      silenceReferences(shown.slice(index, sectionEnd).filter(isBlock));
    else if (level === 0) continue;
    else if (CLOSING_SECTION.test(block.text) && !chapterLevels[level]) end = index;
    else if (!APPENDIX.test(block.text)) chapterLevels[level] = true;
    sectionEnd = index;
  }
  return end < shown.length ? shown.slice(0, end) : shown;
}

function mayHeadSection({ text, isHeading, box }) {
  if (!text || box.setting.table?.isData) return false;
  return isHeading || (text.length <= LONGEST_HEADING && !box.setting.item);
}

// "References" may also head a chapter on job hunting, so its entries must look like citations.
function silenceReferences(section) {
  const sample = section.slice(1, 1 + SAMPLED_CITATIONS);
  const isCitation = (block) =>
    block.use === 'note' ||
    block.box.setting.item ||
    block.linkLength > block.length / 4 ||
    CITATION.test(textOf(block));
  if (lengthOf(sample.filter(isCitation)) < lengthOf(sample) / 2) return;
  for (const block of section) if (block.use === 'text') block.use = 'unspoken';
}

/** `shown` without a newsletter's unsubscribe line, or the sender's address beside it. */
export function withoutMailFooter(shown) {
  const ending = shown.slice(-FOOTER_REACH);
  const says = ({ text }, pattern) => text?.length <= LONGEST_BOILERPLATE && pattern.test(text);
  if (!ending.some((each) => says(each, MAIL_WORD) && says(each, MAIL_FOOTER))) return shown;
  const rest = ending.filter((each) => !says(each, MAIL_FOOTER) && !says(each, STREET_ADDRESS));
  return shown.slice(0, -FOOTER_REACH).concat(rest);
}
