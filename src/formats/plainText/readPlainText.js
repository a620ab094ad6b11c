import { stepsBetween } from '../../text/steps.js';
import { tidyName } from '../../text/words.js';
import { readMarkupSteps } from '../article/readMarkup.js';
import { silenceGutenbergNotices } from '../shared/gutenberg.js';
import { judgeContent } from '../shared/outcome.js';
import { findBlocks, isLabel, namesDivision } from './blocks.js';
import { startsInLowerCase } from './lines.js';
import { blocksToMarkup } from './toMarkup.js';

const LONGEST_TITLE = 120;
const HEADER_LENGTH = 2000;
const MOST_LINES_UNDER_TITLE = 5;
const NUMBER_OR_LINK = /^\d+[.)] |^[IVX]+\.?$|:\/\//;
const GREETING = /^(?:dear|hi|hello|hey|good (?:morning|afternoon|evening))\b/i;
const QUESTION = /^\p{Lu}[^.!?]*[?!]$/u;
const BYLINE = /^[Bb]y ((?:\p{Lu}[\p{L}.'’-]* ){1,3}\p{Lu}[\p{L}'’-]+)$/mu;

/** Steps that give plain text as a document: see documents.js. */
export function* readPlainTextSteps(text) {
  const blocks = yield* stepsBetween(0, 0.5, findBlocks(text));
  const statedTitle = readHeader(text, 'Title');
  const title = statedTitle ?? takeTitle(blocks);
  const author =
    readHeader(text, 'Author') ?? BYLINE.exec(blocks[0]?.text.slice(0, HEADER_LENGTH))?.[1] ?? null;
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

// The player announces the title, so it is not also read as the first line.
function takeTitle(blocks) {
  const [first, second] = blocks;
  if (!second || first.type === 'item' || first.type === 'quote') return '';
  const [line, ...below] = first.text.split('\n');
  if (line.length > LONGEST_TITLE) return '';
  // A byline and a date may come straight under a title, but so may a poem's second line.
  const isVerse =
    below.length > MOST_LINES_UNDER_TITLE ||
    below.some((text) => second.type === 'lines' || startsInLowerCase(text.replace(/^by/, 'By')));
  const isWordedAsTitle = first.type === 'heading' || isLabel(line) || QUESTION.test(line);
  const isSomethingElse = GREETING.test(line) || namesDivision(line) || NUMBER_OR_LINK.test(line);
  if (isVerse || !isWordedAsTitle || isSomethingElse) return '';
  if (below.length > 0) first.text = below.join('\n');
  else blocks.shift();
  return tidyName(line);
}
