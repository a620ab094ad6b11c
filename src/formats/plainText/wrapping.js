import { describeLine, endsSentence, startsInLowerCase } from './lines.js';

const SAMPLED_LINES = 1000;
const NARROWEST_WRAP = 36;
const WIDEST_WRAP = 200;
// Lines copied from a PDF or wrapped by hand fall short of the margin by about this much.
const FULL_FRACTION = 0.85;
// A line this long that stops in mid-sentence is prose, whatever the lines around it do.
const LONGEST_VERSE_LINE = 60;

const runsOn = (line, next) => !endsSentence(line.text) && startsInLowerCase(next.text);

/** Whether the first word of `next` would not have fitted on `line`. */
function isFull(line, next, width) {
  const firstWord = next.text.indexOf(' ') + 1 || next.text.length + 1;
  return line.width + firstWord > width * FULL_FRACTION && line.width * FULL_FRACTION <= width;
}

/** The width that these lines of text were hard-wrapped to, or 0 if they weren't. */
export function findWrapWidth(writtenLines) {
  const step = Math.ceil(writtenLines.length / SAMPLED_LINES);
  const breaks = [];
  for (let index = 1; index < writtenLines.length; index += step) {
    const pair = [writtenLines[index - 1], writtenLines[index]].map(describeLine);
    if (pair.every(Boolean)) breaks.push(pair);
  }
  return widthShownBy(breaks);
}

// Prose breaks in mid-sentence only at the margin. Verse breaks there wherever it likes.
function widthShownBy(breaks) {
  const midSentence = breaks.filter(([line, next]) => !next.marker && runsOn(line, next));
  const widths = midSentence.map(([line]) => line.width).sort((a, b) => a - b);
  const width = widths[Math.floor(widths.length * 0.9)] ?? 0;
  if (width < NARROWEST_WRAP || width > WIDEST_WRAP) return 0;
  const full = midSentence.filter(([line, next]) => isFull(line, next, width));
  const tooLong = breaks.filter(([line]) => line.width * FULL_FRACTION > width);
  return full.length >= midSentence.length * 0.75 && tooLong.length < full.length / 2 ? width : 0;
}

/**
 * Joins the hard-wrapped lines among `lines`, which have no blank line between them. Each line that
 * is left has `isJoined` if others were added to it.
 */
export function joinWrappedLines(lines, usualWidth) {
  if (lines.length === 1) return lines;
  const breaks = lines.slice(1).map((next, index) => [lines[index], next]);
  const fitsUsualWidth = breaks.every(([line, next]) => isFull(line, next, usualWidth));
  if (!fitsUsualWidth && isVerse(lines)) return lines;
  // A quotation may be set narrower than the rest.
  const width = fitsUsualWidth
    ? usualWidth
    : (lines.length > 2 && widthShownBy(breaks)) || usualWidth;

  const joined = [{ first: lines[0], parts: [lines[0].text] }];
  for (const [line, next] of breaks) {
    const { first, parts } = joined[joined.length - 1];
    if (continues(first, line, next, width)) {
      // A word that was broken after its hyphen, or a dash, takes no space.
      parts.push(/\S[-—]$/.test(line.text.slice(-2)) ? '' : ' ', next.marker, next.text);
    } else joined.push({ first: next, parts: [next.text] });
  }
  return joined.map(({ first, parts }) => ({
    ...first,
    text: parts.join(''),
    isJoined: parts.length > 1,
  }));
}

// Some line of a wrapped paragraph starts with a small letter.
function isVerse(lines) {
  return lines.length > 2 && !lines.some(({ text, marker }) => marker || startsInLowerCase(text));
}

/** Whether `next` goes on from `line`, in the paragraph or item that began with `first`. */
function continues(first, line, next, width) {
  if (line.isRule || next.isRule || line.isQuote !== next.isQuote) return false;
  const isAtMargin = isFull(line, next, width);
  const isMidSentence = !endsSentence(line.text);
  // A dash or a number in a sentence may happen to start a line.
  if (next.marker) return !first.marker && isAtMargin && isMidSentence && next.number !== 1;
  if (first.marker && next.indent > first.indent) return true;
  if (!isMidSentence) return isAtMargin && next.indent <= line.indent;
  return isAtMargin || (line.width > LONGEST_VERSE_LINE && startsInLowerCase(next.text));
}
