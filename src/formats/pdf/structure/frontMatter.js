import { sizeRatio } from '../layout/paragraphs.js';
import { endsSentence } from '../layout/wording.js';
import { looksLikeHeading } from './headings.js';
import {
  namesMainSection,
  namesOuterSection,
  numberingOf,
  readsAsHeading,
} from './headingWords.js';
import { namesInstitution, readNames, withoutMarks } from './names.js';
import { Role } from './roles.js';
import { ABSTRACT, isRow, isSmall } from './survey.js';
import { withTabs } from './tables.js';

const DETAILS =
  /^(?:(?:additional )?key ?words(?: and phrases)?|index terms|ccs concepts|categories and subject descriptors|general terms|acm reference format|article (?:info|history)|(?:jel|pacs|msc|ams|(?:\d{4} )?mathematics subject)\b[\w ]{0,30}|citation|(?:academic )?editor|funding|competing interests|data availability(?: statement)?|corresponding authors?|correspondence|e-?mail(?: address(?:es)?)?|copyright|date)(?:$| ?[.:—–-])/i;
const HISTORY = /^(?:manuscript )?(?:received|accepted|published|available online)\b.{0,30}\d{4}/i;
const KEYWORDS = /^K(?:ey ?words|EY ?WORDS) [A-Z]/;
const SUMMARY = /^(?:(?:executive )?summary|foreword|preface|overview)$/i;
const SHORTEST_ABSTRACT = 200;

/**
 * Marks what surrounds a paper's abstract, so that listening runs title, authors, abstract, body.
 * Gives the `opening` paragraphs again, each author parted from the address below.
 */
export function markFrontMatter(opening, body) {
  const afterTitle = opening.findIndex(({ role }) => role === Role.TITLE) + 1;
  const start = findStartOfText(opening, afterTitle, body);
  if (start < 0) return opening;
  const credits = markCredits(opening.slice(afterTitle, start), body);
  const above = opening.slice(0, afterTitle);
  for (const paragraph of above) if (!isLongProse(paragraph)) paragraph.role ??= Role.NOTE;
  markDetails(opening.slice(start), body);
  return [...above, ...credits, ...opening.slice(start)];
}

const isDetail = ({ text }) => [DETAILS, KEYWORDS, HISTORY].some((label) => label.test(text));

function isLongProse(paragraph) {
  const { text, isProse } = paragraph;
  return isProse && text.length > SHORTEST_ABSTRACT && !text.includes('@') && !isDetail(paragraph);
}

function opensBody(paragraph) {
  if (!readsAsHeading(paragraph) || isRow(paragraph)) return false;
  const { text } = paragraph;
  return (
    namesMainSection(text) ||
    (/^[1I]\.? $/.test(numberingOf(text)?.label) && !namesInstitution(text) && !text.includes(','))
  );
}

// The abstract if it is named, or else the first prose or heading.
function findStartOfText(opening, from, body) {
  const find = (test) => opening.findIndex((paragraph, index) => index >= from && test(paragraph));
  const named = find((paragraph) => ABSTRACT.test(paragraph.text) || opensBody(paragraph));
  if (named >= 0 && !opensBody(opening[named])) return named;
  const isSentences = (each) =>
    each.isProse &&
    each.lineCount > 1 &&
    !isSmall(each, body) &&
    endsSentence(each.text) &&
    !namesInstitution(each.text);
  const start = find(
    (each) => isLongProse(each) || (isSentences(each) && !isDetail(each)) || opensBody(each),
  );
  return start > from && isFirstHeading(opening[start - 1], opening.slice(start), body)
    ? start - 1
    : start;
}

// A report's first heading stands where a name might, but later headings look the same.
function isFirstHeading(paragraph, later, body) {
  if (SUMMARY.test(paragraph.text)) return true;
  const isPeer = (each) =>
    each.face === paragraph.face && sizeRatio(each, paragraph) < 1.01 && readsAsHeading(each);
  return (
    isPeer(paragraph) &&
    looksLikeHeading(paragraph, later, body) &&
    later.some((each) => !each.role && isPeer(each))
  );
}

// Authors are set alike, which tells a second author from the town of the first.
function markCredits(credits, body) {
  let model = null;
  return credits.flatMap((paragraph, index) => {
    const { text, first, page } = paragraph;
    if (page > credits[0].page) return paragraph;
    const { face } = first.runs[0].font;
    const isAlike =
      !model || (face.name === model.face.name && Math.abs(first.size - model.size) < 0.3);
    const isInAddress = index > 0 && continuesAddress(credits[index - 1], paragraph);
    const isNames = (words) =>
      isAlike && !isInAddress && readNames(withTabs({ text: words, first })).length > 0;
    const names = [text, first.text].find(isNames);
    const isSubtitle = index === 0 && !/\d/.test(text);
    const isSentence = paragraph.isBulleted || (endsSentence(text) && !isSmall(paragraph, body));
    const isText =
      paragraph.isProse &&
      (isSubtitle || isSentence) &&
      !namesInstitution(text) &&
      !isDetail(paragraph);
    if (names || !isText) paragraph.role = Role.NOTE;
    if (!names) return paragraph;
    model ??= { face, size: first.size };
    const authors = {
      ...paragraph,
      text: withoutMarks(withTabs({ text: names, first })),
      role: Role.AUTHORS,
    };
    return names === text
      ? authors
      : [authors, { ...paragraph, text: text.slice(names.length).trim() }];
  });
}

function continuesAddress(above, paragraph) {
  const isAlike = above.face === paragraph.face && sizeRatio(above, paragraph) < 1.02;
  return (
    isAlike &&
    !paragraph.startsBlock &&
    !/\band$/.test(above.text) &&
    readNames(above.text).length === 0
  );
}

// Keywords and the like, and the small print that shares the first page with the body.
function markDetails(paragraphs, body) {
  const { page } = paragraphs[0];
  const abstract = paragraphs.find(({ isProse }) => isProse);
  let isInBody = false;
  paragraphs.forEach((paragraph, index) => {
    const { text, isProse } = paragraph;
    const isSmallType = isSmall(paragraph, body);
    if (paragraph.page > page + (isInBody ? 0 : 1)) return;
    if (opensBody(paragraph)) isInBody ||= !isSmallType || numberingOf(text) !== null;
    if (opensBody(paragraph) || namesOuterSection(text) || paragraph === abstract) return;
    if (!isSmallType && isProse && text.length > SHORTEST_ABSTRACT) return;

    const isUnderLabel = paragraphs[index - 1]?.text.replace(DETAILS, '') === '';
    const isAddress = !isProse && namesInstitution(text) && /[,@]/.test(text);
    const isOutsideBody =
      isInBody && !numberingOf(text) && !isWithinColumn(paragraph, paragraphs, body);
    const isSmallPrint = isSmallType && !isRow(paragraph) && (isAddress || isOutsideBody);
    if (isDetail(paragraph) || isUnderLabel || isSmallPrint) paragraph.role ??= Role.NOTE;
  });
}

// As a quotation is, which has more of the body below it.
function isWithinColumn({ page, left, right, bottom }, paragraphs, body) {
  const below = paragraphs.filter((each) => each.page === page && each.top > bottom);
  return below.some(
    (each) => each.isProse && !isSmall(each, body) && each.left < right && each.right > left,
  );
}
