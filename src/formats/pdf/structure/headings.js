import { forEachInSteps } from '../../../text/steps.js';
import { isInCapitals, startsInLowerCase } from '../layout/wording.js';
import { namesDivision, namesSection, numberingOf, readsAsHeading } from './headingWords.js';
import { isAside, Role } from './roles.js';
import { isLarge, isRow, isSmall } from './survey.js';

// "2.1. Sea walls. The first was…", where the heading shares a line with its text.
const RUN_IN = /^\d{1,2}(?:\.\d{1,2})*\.? (?:[^.]{3,90}\.|[^.:]{3,90}:)(?= \p{Lu})/u;
const THEOREM =
  /^(?:theorem|lemma|corollary|proposition|definition|proof|remark|claim)\b ?(?:[\d.(]|$)/i;
// How many headings may stand between a heading and its text.
const MOST_STACKED = 3;
// As a fraction of the body's size. Small capitals can be nearly this small.
const SMALLEST_TYPE = 0.78;

/** The paragraphs, with each heading marked and a paragraph to itself. */
export function* markHeadings(paragraphs, body, joiner) {
  const marked = [];
  const text = paragraphs.filter((paragraph) => !isAside(paragraph));
  let next = 0;
  yield* forEachInSteps(paragraphs, (paragraph) => {
    if (paragraph === text[next]) next += 1;
    const above = marked.at(-1);
    if (paragraph.role) marked.push(paragraph);
    else if (!readsAsHeading(paragraph)) marked.push(...splitRunIn(paragraph, body));
    else if (above?.role === Role.HEADING && isRestOf(above, paragraph)) {
      above.text = joiner.leadInto(above.text, paragraph.text) + paragraph.text;
      above.bottom = paragraph.bottom;
    } else if (looksLikeHeading(paragraph, text.slice(next, next + MOST_STACKED), body)) {
      paragraph.role = Role.HEADING;
      marked.push(paragraph);
    } else marked.push(...splitRunIn(paragraph, body));
  });
  return marked;
}

/** Whether a paragraph that reads as a heading is set like one, given those `following` it. */
export function looksLikeHeading(paragraph, following, body) {
  const { text, size } = paragraph;
  if (isRow(paragraph) && !isLarge(paragraph, body)) return false;
  const look = lookOf(paragraph, body);
  if (look.isStrong && !body.isPaper) return true;
  if (startsInLowerCase(text) || THEOREM.test(text)) return false;
  if (namesSection(text) && !paragraph.isProse) return look.isUnlikeBody || look.isAlone;
  if (size < body.size * SMALLEST_TYPE) return false;
  const isNumbered = numberingOf(text) !== null || namesDivision(text);
  return (isNumbered ? isNumberedHeading : isPlainHeading)(paragraph, look, following, body);
}

function lookOf(paragraph, body) {
  const { text, size, face, last, startsBlock, endsBlock } = paragraph;
  const isBold = face.isBold && !body.face.isBold && (last.isBold || numberingOf(text) !== null);
  const isStrong = isLarge(paragraph, body) || (isBold && size > body.size - 1.1);
  const isUnlikeBody =
    isStrong || face.name !== body.face.name || size > body.size * 1.05 || isInCapitals(text);
  return { isStrong, isUnlikeBody, isAlone: startsBlock && endsBlock };
}

// The items of a list are numbered too, but they sit together and are often sentences.
function isNumberedHeading({ text, isProse, startsBlock }, look, following) {
  const leadsToProse = following.some((each) => each.isProse);
  if (look.isStrong) return leadsToProse || startsBlock;
  if (text.endsWith('.') && (isProse || !look.isUnlikeBody)) return false;
  const isSubsection = numberingOf(text)?.depth > 1;
  if (look.isUnlikeBody)
    return (startsBlock || isInCapitals(text)) && (leadsToProse || isSubsection);
  return look.isAlone && leadsToProse && (isSubsection || following[0].lineCount > 2);
}

// With neither a number nor weight, a heading must stand straight over a paragraph.
function isPlainHeading(paragraph, look, following, body) {
  const { text, lineCount, startsBlock } = paragraph;
  if (text.endsWith(':')) return false;
  if (look.isStrong) return following.some((each) => each.isProse);
  if (!look.isUnlikeBody || (isSmall(paragraph, body) && !isInCapitals(text))) return false;
  const [next] = following;
  const isOverProse = next?.lineCount > 1 && next.isProse && !startsInLowerCase(next.text);
  return isOverProse && startsBlock && lineCount === 1 && /^\p{Lu}.*[\p{L}?]$/u.test(text);
}

// The lines of a long heading are often centred or widely spaced, which parts them.
function isRestOf(heading, { text, page, top, size, face }) {
  const isAlike = face.name === heading.face.name && Math.abs(size - heading.size) < 0.1;
  const isJustBelow =
    page === heading.page && top > heading.bottom && top - heading.bottom < size * 0.8;
  const isSameCase = isInCapitals(text) === isInCapitals(heading.text);
  return isAlike && isJustBelow && isSameCase && !numberingOf(text) && !namesSection(heading.text);
}

function splitRunIn(paragraph, body) {
  const opening = RUN_IN.exec(paragraph.text)?.[0];
  if (!opening || !body.isPaper) return [paragraph];
  const isSetOff = paragraph.first.runs
    .slice(0, 3)
    .some(
      ({ font, length }) => font.face.name !== paragraph.face.name && length > opening.length / 3,
    );
  // A numbered list may open its items in bold as well.
  const isSection = numberingOf(opening)?.depth > 1 || namesSection(opening);
  return isSetOff && isSection ? splitHeading(paragraph, opening.length) : [paragraph];
}

/** A paragraph as two: a heading of its first `length` characters, and the rest. */
export function splitHeading(paragraph, length) {
  const { text } = paragraph;
  return [
    { ...paragraph, text: text.slice(0, length).trim(), role: Role.HEADING },
    { ...paragraph, text: text.slice(length).trim() },
  ];
}
