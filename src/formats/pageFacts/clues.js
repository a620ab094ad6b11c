// Clues are the elements that may tell a page's author, date, feed or next page.
import { tidyText } from '../markup/blocks.js';

const TELLING_NAME = /author|byline|date|publish|posted/i;
const LONGEST_CLUE = 3000;

/** Makes the `isClue` of readOutline. */
export function createClueTest() {
  const known = new Map();
  return ({ name, attributes }) => {
    if (name === 'a' || name === 'time') return true;
    const names = attributes.itemprop ?? attributes.class;
    if (names === undefined) return false;
    let isTelling = known.get(names);
    if (isTelling === undefined) known.set(names, (isTelling = TELLING_NAME.test(names)));
    return isTelling && name !== 'body' && name !== 'article';
  };
}

/** The runs of text between a clue's tags. */
export function textsOf({ start, end }, html) {
  if (end - start > LONGEST_CLUE) return [];
  return html
    .slice(start, end)
    .split(/<(?:style|script|title)[^<]*|<[^<>]*>/)
    .map(tidyText)
    .filter(Boolean);
}
