import { runStepsYielding } from '../../text/steps.js';
import { readMarkupSteps } from '../article/readMarkup.js';
import { plainTextToMarkup } from '../plainText/toMarkup.js';
import { readAddress } from './rowCollector.js';
import { createRowCounter } from './rowLimit.js';

const OPENING_LENGTH = 2000;
const TAG = /<\/?[a-z][a-z\d]*(?:\s|\/?>)/i;
// What wallabag stores, in the user's language, for a page that it couldn't fetch.
const FAILURE_NOTICE = /wallabag can.{1,6}t retrieve|doc\.wallabag\.org\/\S*errors_during/;
const LONGEST_NOTICE = 500;
const TEXTS_PER_BATCH = 50;
const LENGTH_PER_BATCH = 500_000;

/**
 * Awaits `visit([{ url, readContent }])` for the articles whose text is in an export, a few at a
 * time. The texts are too much to keep, so `readRows(collector, onProgress)` reads it again for them.
 */
export async function forEachSavedText(readRows, visit, onProgress) {
  const batches = [];
  const found = [];
  let foundLength = 0;
  let done = 0;
  let findCopy;
  const pause = () => onProgress?.(done);

  function addText({ link, text, copyName }) {
    const url = readAddress(link);
    const copy = copyName && findCopy?.(copyName);
    if (!url || !(copy || isArticleText(text))) return;
    const readContent = async () =>
      runStepsYielding(readSaved(copy ? await copy.read(pause) : text, url), pause);
    found.push({ url, readContent });
    foundLength += Math.max(copy ? copy.size : text.length, LENGTH_PER_BATCH / TEXTS_PER_BATCH);
    if (foundLength < LENGTH_PER_BATCH) return;
    batches.push(found.splice(0));
    foundLength = 0;
  }

  async function visitBatches(fraction) {
    done = fraction;
    for (const batch of batches.splice(0)) await visit(batch);
    await pause();
  }

  const startPart = (part) => ({ findCopy } = part);
  await readRows({ ...createRowCounter(), startPart, addText }, visitBatches);
  batches.push(found);
  await visitBatches(1);
}

function* readSaved(text, url) {
  yield 0;
  const isMarkup = TAG.test(text.slice(0, OPENING_LENGTH));
  return yield* readMarkupSteps(isMarkup ? text : yield* plainTextToMarkup(text), url);
}

function isArticleText(text) {
  return text.length > LONGEST_NOTICE || (text.trim() !== '' && !FAILURE_NOTICE.test(text));
}
