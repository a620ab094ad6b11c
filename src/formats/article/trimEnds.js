import { isMostly, lengthOf } from './blocks.js';
import {
  CLOSING_SECTION,
  APPENDIX,
  BYLINE,
  LONGEST_BOILERPLATE,
  SENTENCE_END,
  SIGN_OFF,
} from './boilerplate.js';

const LONGEST_FRAGMENT = 100;
// More unpunctuated lines than this are the text itself: a poem, say.
const MOST_TRIMMED = 0.3;
const LEAST_BEFORE_CLOSING_SECTION = 800;

/** `spoken` without the bylines and labels above an article, or the appeals and comments below. */
export function trimEnds(spoken, headline) {
  const article = afterHeadline(beforeClosingSection(spoken), headline);
  let first = article.findIndex(isProse);
  let last = article.findLastIndex((block) => isProse(block) && !introduces(block));
  if (article[first - 1]?.isHeading) first -= 1;
  while (continues(article[last], article[last + 1])) last += 1;
  const trimmed = article.slice(first, last + 1);
  const own = article.filter((block) => !isBoilerplate(block));
  return lengthOf(trimmed) >= (1 - MOST_TRIMMED) * lengthOf(own) ? trimmed : own;
}

function afterHeadline(spoken, headline) {
  if (!headline) return spoken;
  const above = spoken.filter(({ index }) => index < headline.index);
  const start = lengthOf(above) > LONGEST_BOILERPLATE ? 0 : above.length;
  return spoken.slice(start).filter((block) => block !== headline);
}

function beforeClosingSection(spoken) {
  let end = spoken.length;
  let lengthAbove = lengthOf(spoken);
  // "Comments" is only a chapter of a programming guide if others of its level follow it.
  const chapterLevels = new Set();
  for (let index = end - 1; lengthAbove >= LEAST_BEFORE_CLOSING_SECTION; index -= 1) {
    const { isHeading, text, length, box } = spoken[index];
    lengthAbove -= length;
    if (!isHeading || chapterLevels.has(box.name)) continue;
    if (CLOSING_SECTION.test(text)) end = index;
    else if (!APPENDIX.test(text)) chapterLevels.add(box.name);
  }
  return spoken.slice(0, end);
}

function isProse(block) {
  const { text, box } = block;
  if (block.isHeading || isMostly(block, block.linkLength) || isBoilerplate(block)) return false;
  const isItemOrQuote = [box, box.parent].some((each) => /^(?:li|blockquote)$/.test(each?.name));
  return text.length > LONGEST_FRAGMENT || SENTENCE_END.test(text) || isItemOrQuote;
}

// A closing line needs no full stop if it is set just like the paragraph above it.
function continues(above, block) {
  if (!above || block?.index !== above.index + 1 || block.linkLength > 0) return false;
  const { name, parent, attributes } = block.box;
  const isAlike = parent === above.box.parent && attributes.class === above.box.attributes.class;
  return name === 'p' && isAlike && !isBoilerplate(block) && !introduces(block);
}

const introduces = ({ text }) => text.endsWith(':') && text.length <= LONGEST_FRAGMENT;

function isBoilerplate({ text }) {
  return text.length <= LONGEST_BOILERPLATE && (BYLINE.test(text) || SIGN_OFF.test(text));
}
