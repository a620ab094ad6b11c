import { AFTERMATH, BYLINE, LONGEST_BOILERPLATE, SENTENCE_END, SIGN_OFF } from './boilerplate.js';
import { lengthOf } from './blocks.js';

const LONGEST_FRAGMENT = 100;
// More unpunctuated lines than this are the text itself: a poem, say.
const MOST_TRIMMED = 0.3;
const LEAST_BEFORE_AFTERMATH = 800;

/** `spoken` without the bylines and labels above an article, or the appeals and comments below. */
export function trimEnds(spoken, headline) {
  const article = afterHeadline(beforeAftermath(spoken), headline);
  let first = article.findIndex(isProse);
  const last = article.findLastIndex((block) => isProse(block) && !block.text.endsWith(':'));
  if (article[first - 1]?.isHeading) first -= 1;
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

function beforeAftermath(spoken) {
  let heard = 0;
  for (const [index, { isHeading, text }] of spoken.entries()) {
    const isOver = isHeading && heard >= LEAST_BEFORE_AFTERMATH && AFTERMATH.test(text);
    if (isOver) return spoken.slice(0, index);
    heard += text.length;
  }
  return spoken;
}

function isProse(block) {
  const { text, box } = block;
  if (block.isHeading || isBoilerplate(block)) return false;
  if (block.linkLength > 0.8 * block.length) return false;
  return (
    text.length > LONGEST_FRAGMENT ||
    SENTENCE_END.test(text) ||
    [box.name, box.parent?.name].some((name) => name === 'li' || name === 'blockquote')
  );
}

function isBoilerplate({ text }) {
  return text.length <= LONGEST_BOILERPLATE && (BYLINE.test(text) || SIGN_OFF.test(text));
}
