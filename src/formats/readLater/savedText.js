import { readMarkupSteps } from '../article/readMarkup.js';
import { plainTextToMarkup } from '../plainText/toMarkup.js';

const OPENING_LENGTH = 2000;
const TAG = /<\/?[a-z][a-z\d]*(?:\s|\/?>)/i;
// What wallabag stores, in the user's language, for a page that it couldn't fetch.
const FAILURE_NOTICE = /wallabag can.{1,6}t retrieve|doc\.wallabag\.org\/\S*errors_during/;
const LONGEST_NOTICE = 500;

/**
 * If the export carries an article's text, a function that gives steps to its content. The text is
 * in a file beside the list, which `findCopy(copyName)` gives the reader of, or else it is `text`.
 * Where `readTextAgain()` can give that later, it is not kept.
 */
export function findContentReader({ text, readTextAgain, copyName }, url, findCopy) {
  const readCopy = copyName && findCopy?.(copyName);
  if (readCopy) return fromCopy(readCopy, url);
  if (!isArticleText(text)) return null;
  return readTextAgain ? () => readSaved(readTextAgain(), url) : fromText(text, url);
}

// Were this made in findContentReader, every function made there would keep `text` in memory.
const fromText = (text, url) => () => readSaved(text, url);

function fromCopy(readCopy, url) {
  return function* readContent() {
    return yield* readSaved(yield* readCopy(), url);
  };
}

function* readSaved(text, url) {
  const isMarkup = TAG.test(text.slice(0, OPENING_LENGTH));
  return yield* readMarkupSteps(isMarkup ? text : yield* plainTextToMarkup(text), url);
}

function isArticleText(text = '') {
  return text.length > LONGEST_NOTICE || (text.trim() !== '' && !FAILURE_NOTICE.test(text));
}
