import { readMarkupSteps } from '../article/readMarkup.js';
import { plainTextToMarkup } from '../plainText/toMarkup.js';

const OPENING_LENGTH = 2000;
const TAG = /<\/?[a-z][a-z\d]*(?:\s|\/?>)/i;
// What wallabag stores, in the user's language, for a page that it couldn't fetch.
const FAILURE_NOTICE = /wallabag can.{1,6}t retrieve|doc\.wallabag\.org\/\S*errors_during/;
const LONGEST_NOTICE = 500;

/**
 * If the export carries an article's text, a function that gives steps to its content. The text is
 * in the entry, or in a file beside it that `findCopy(name)` gives the reader of.
 */
export function findContentReader({ text, copyName }, url, findCopy) {
  const readCopy = copyName && findCopy?.(copyName);
  if (!readCopy && !isArticleText(text)) return null;
  return function* readContent() {
    const saved = readCopy ? yield* readCopy() : text;
    const isMarkup = TAG.test(saved.slice(0, OPENING_LENGTH));
    return yield* readMarkupSteps(isMarkup ? saved : yield* plainTextToMarkup(saved), url);
  };
}

function isArticleText(text = '') {
  return text.length > LONGEST_NOTICE || (text.trim() !== '' && !FAILURE_NOTICE.test(text));
}
