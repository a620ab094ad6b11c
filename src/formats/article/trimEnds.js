import { endsSentence, isBlock, isMostly, lengthOf, textOf } from '../markup/blocks.js';
import { isInDataTable } from '../markup/codeAndTables.js';
import { BYLINE, LONGEST_BOILERPLATE, SIGN_OFF } from './boilerplate.js';

const LONGEST_FRAGMENT = 100;
// More unpunctuated lines than this are the text itself: a poem, say.
const MOST_TRIMMED = 0.3;
// How many blocks at each end are looked at.
const REACH = 300;

/** `shown` without the bylines and labels above an article, or the appeals below it. */
export function trimEnds(shown, headline) {
  const article = afterHeadline(shown, headline);
  const ends =
    article.length > 2 * REACH ? [...article.slice(0, REACH), ...article.slice(-REACH)] : article;
  const blocks = ends.filter((each) => isBlock(each) && each.use !== 'caption');
  let first = blocks.findIndex(isProse);
  let last = blocks.findLastIndex((block) => isProse(block) && !introduces(block));
  if (blocks[first - 1]?.isHeading) first -= 1;
  while (continues(blocks[last], blocks[last + 1])) last += 1;

  const kept = blocks.slice(first, last + 1);
  const outside = first < 0 ? blocks : [...blocks.slice(0, first), ...blocks.slice(last + 1)];
  const boilerplate = new Set(outside.filter(isBoilerplate));
  const unknownLength = lengthOf(outside) - lengthOf([...boilerplate]);
  // With no prose, or with too much at stake, only known boilerplate goes.
  if (first < 0 || unknownLength > MOST_TRIMMED * (unknownLength + lengthOf(kept))) {
    return article.filter((each) => !boilerplate.has(each));
  }
  // Pictures next to the text that stays are the article's too.
  const start = article.indexOf(blocks[first - 1]) + 1;
  return article.slice(
    start,
    last + 1 < blocks.length ? article.lastIndexOf(blocks[last + 1]) : undefined,
  );
}

function afterHeadline(shown, headline) {
  if (!headline) return shown;
  const above = shown.slice(0, REACH).filter(({ index }) => index <= headline.index);
  // A list above the headline is a menu or a ticker, but paragraphs mean that it is no headline.
  const paragraphs = above.filter((each) => each.use === 'text' && !each.box.setting.item);
  return lengthOf(paragraphs) > LONGEST_BOILERPLATE ? shown : shown.slice(above.length);
}

function isProse(block) {
  const { item, isQuote, pre } = block.box.setting;
  if (block.isHeading) return false;
  if (block.use !== 'text' || pre || isInDataTable(block)) return true;
  if (isMostly(block, block.linkLength) || isBoilerplate(block)) return false;
  const text = textOf(block);
  return text.length > LONGEST_FRAGMENT || endsSentence(text) || item !== null || isQuote;
}

// A closing line needs no full stop if it is set just like the paragraph or item above it.
function continues(above, block) {
  if (!above || block?.index !== above.index + 1) return false;
  const { name, parent, attributes } = block.box;
  if (parent !== above.box.parent || isBoilerplate(block) || introduces(block)) return false;
  return (
    name === 'li' ||
    (name === 'p' && block.linkLength === 0 && attributes.class === above.box.attributes.class)
  );
}

const introduces = (block) => block.length <= LONGEST_FRAGMENT && textOf(block).endsWith(':');

function isBoilerplate(block) {
  const text = textOf(block);
  return text.length <= LONGEST_BOILERPLATE && (BYLINE.test(text) || SIGN_OFF.test(text));
}
