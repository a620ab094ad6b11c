import { tidyName } from '../../text/words.js';
import { readMarkupSteps } from '../article/readMarkup.js';
import { silenceGutenbergNotices } from '../shared/gutenberg.js';
import { judgeContent } from '../shared/outcome.js';
import { stepsBetween } from '../shared/steps.js';
import { findBlocks, isLabel, namesDivision } from './blocks.js';
import { blocksToMarkup } from './toMarkup.js';

const LONGEST_TITLE = 120;
const HEADER_LENGTH = 2000;
const GREETING = /^(?:dear|hi|hello|hey|good (?:morning|afternoon|evening))\b/i;
const QUESTION = /^\p{Lu}[^.!?]*[?!]$/u;
const BYLINE = /^[Bb]y ((?:\p{Lu}[\p{L}.'’-]* ){1,3}\p{Lu}[\p{L}'’-]+)$/u;

/** Steps that give plain text as a document: see documents.js. */
export function* readPlainTextSteps(text) {
  const blocks = yield* stepsBetween(0, 0.5, findBlocks(text));
  const statedTitle = readHeader(text, 'Title');
  // The player announces the title, so it is not also read as the first line.
  const title = statedTitle ?? (startsWithTitle(blocks) ? tidyName(blocks.shift().text) : '');
  const author = readHeader(text, 'Author') ?? BYLINE.exec(blocks[0]?.text)?.[1] ?? null;
  const html = yield* stepsBetween(0.5, 0.6, blocksToMarkup(blocks));
  const content = yield* stepsBetween(0.6, 1, readMarkupSteps(html, undefined, { isWhole: true }));
  silenceGutenbergNotices(content);
  return { outcome: judgeContent(content), title, content: { ...content, author } };
}

// Such as Project Gutenberg's "Title: Moby Dick".
function readHeader(text, name) {
  const value = new RegExp(`^${name}: +(\\S.*)`, 'm').exec(text.slice(0, HEADER_LENGTH))?.[1];
  return value && tidyName(value);
}

function startsWithTitle([first, second]) {
  if (!second || first.text.length > LONGEST_TITLE) return false;
  const { type, text } = first;
  if (GREETING.test(text) || namesDivision(text) || /^\d+[.)] |^[IVX]+\.?$|:\/\//.test(text))
    return false;
  return type === 'heading' || (type === 'paragraph' && (isLabel(text) || QUESTION.test(text)));
}
