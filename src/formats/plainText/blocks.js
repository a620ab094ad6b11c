import { MAX_TEXT_BLOCKS, MAX_TEXT_LINES } from '../../config/formatLimits.js';
import { forEachInSteps, stepsBetween } from '../../text/steps.js';
import { splitLines } from '../shared/lines.js';
import { refuseIfMore } from '../shared/refuseIfMore.js';
import { describeLine, endsSentence, startsInLowerCase } from './lines.js';
import { findWrapWidth, joinWrappedLines } from './wrapping.js';

const LONGEST_SHORT_LINE = 80;
// A text with no blank lines is taken about this many lines at a time.
const LONGEST_GROUP = 500;
const DIVISION =
  /^(?:chapter|part|book|section|volume|act|scene|canto|letter|appendix) (?:\d+|[ivxlc]+|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve)(?:$|[.:]| ?[-–—])/i;
const UNDERLINE_LEVELS = { '=': 1, '-': 2, '~': 3 };

export const namesDivision = (text) => DIVISION.test(text);

/** Whether a line is worded as a heading or a title is, with no closing punctuation. */
export const isLabel = (text) =>
  /^[\p{L}\d“"‘']/u.test(text) && !startsInLowerCase(text) && !/[.,;:!?…—–-]["'”’)_]*$/.test(text);

/**
 * Steps that give plain text as blocks: `{ type, text }`, where `type` is heading (with `level`),
 * item (with `indent` and `number`), quote, paragraph or lines (whose line breaks are kept).
 */
export function* findBlocks(text) {
  const lines = splitLines(text, MAX_TEXT_LINES);
  yield 0;
  const width = findWrapWidth(lines);
  const blocks = [];
  let group = [];

  function endGroup() {
    if (group.length > 0) blocks.push(...toBlocks(joinWrappedLines(group, width)));
    group = [];
    refuseIfMore(blocks.length, MAX_TEXT_BLOCKS, 'tooManyParagraphs');
  }

  function addLine(written) {
    const line = describeLine(written);
    if (line) group.push(line);
    if (!line || group.length > LONGEST_GROUP * (endsSentence(line.text) ? 1 : 2)) endGroup();
  }

  yield* forEachInSteps(lines, addLine);
  endGroup();
  const marking = forEachInSteps(blocks, (_, index) => markIfHeading(blocks, index));
  yield* stepsBetween(1, 1, marking);
  return blocks;
}

function toBlocks(lines) {
  const blocks = [];
  const standsAlone = lines.length === 1;
  let shortLines = [];

  function endShortLines() {
    if (shortLines.length > 0) blocks.push(...fromShortLines(shortLines));
    shortLines = [];
  }

  lines.forEach((line, index) => {
    const { text, marker, number, indent, isQuote, isRule, isJoined } = line;
    const level = underlineLevel(line, lines[index + 1]);
    const isShort = !isJoined && text.length <= LONGEST_SHORT_LINE;
    if (isShort && !level && !marker && !isQuote && !isRule) return shortLines.push(text);
    endShortLines();
    if (level) blocks.push({ type: 'heading', level, text: marker + text });
    else if (marker) blocks.push({ type: 'item', text, marker, number, indent, standsAlone });
    else if (!isRule) blocks.push({ type: isQuote ? 'quote' : 'paragraph', text });
  });
  endShortLines();
  return blocks;
}

function underlineLevel({ text, isRule, isJoined }, next) {
  if (!next?.isRule || isRule || isJoined || text.length > LONGEST_SHORT_LINE) return undefined;
  return /[.,:]$/.test(text) ? undefined : UNDERLINE_LEVELS[next.text[0]];
}

// Short lines in a row are verse or an address, unless each is a sentence, as in pasted dialogue.
function fromShortLines(texts) {
  if (
    texts.length === 2 &&
    namesDivision(texts[0]) &&
    isLabel(texts[1]) &&
    !namesDivision(texts[1])
  ) {
    return [{ type: 'heading', level: 2, text: texts.join(' ') }];
  }
  const areSentences = texts.slice(1, -1).every(endsSentence);
  const isOwnLine = texts.length < 2 || endsSentence(texts[0]) || isLabel(texts[0]);
  if (areSentences && isOwnLine) return texts.map((text) => ({ type: 'paragraph', text }));
  return [{ type: 'lines', text: texts.join('\n') }];
}

function markIfHeading(blocks, index) {
  const block = blocks[index];
  const next = blocks[index + 1];
  const { type, text } = block;
  if (text.length > LONGEST_SHORT_LINE || !next) return;
  const leadsToText =
    next.type === 'lines' || next.text.length > LONGEST_SHORT_LINE || endsSentence(next.text);
  if (type === 'item') {
    // "2. Methods" heads a section, unless it is one of a list.
    const isInList =
      !block.standsAlone || next.type === 'item' || blocks[index - 1]?.type === 'item';
    if (block.number === null || isInList || !isLabel(text) || !leadsToText) return;
    blocks[index] = { type: 'heading', level: 2, text: block.marker + text };
  } else if (type === 'paragraph') {
    const isInCapitals = /^[A-Z][^a-z]*[A-Z]\.?$|^[IVX]\.?$/.test(text);
    const isHeading = isLabel(text) && !/^By /.test(text) && (leadsToText || next.type === 'item');
    if (isHeading || isInCapitals || namesDivision(text)) {
      blocks[index] = { type: 'heading', level: /^\d+\.\d/.test(text) ? 3 : 2, text };
    }
  }
}
