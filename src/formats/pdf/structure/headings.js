import { isInCapitals, startsInLowerCase } from '../layout/wording.js';
import { eachInSteps } from '../stepSize.js';
import { namesDivision, namesSection, numberingOf, readsAsHeading } from './headingWords.js';
import { isAside, Role } from './roles.js';
import { isLarge, isRow, isSmall } from './survey.js';

// "2.1. Sea walls. The first was…", where the heading shares a line with its text.
const RUN_IN = /^\d{1,2}(?:\.\d{1,2})*\.? (?:[^.]{3,90}\.|[^.:]{3,90}:)(?= \p{Lu})/u;
const THEOREM =
  /^(?:theorem|lemma|corollary|proposition|definition|proof|remark|claim)\b ?(?:[\d.(]|$)/i;
// How many headings may stand between a heading and its text.
const MOST_STACKED = 3;

/** The paragraphs, with each heading marked and a paragraph to itself. */
export function* markHeadings(paragraphs, body, joiner) {
  const marked = [];
  const text = paragraphs.filter((paragraph) => !isAside(paragraph));
  let next = 0;
  yield* eachInSteps(paragraphs, (paragraph) => {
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
  const { text, size, face, startsBlock, endsBlock } = paragraph;
  const numbering = numberingOf(text);
  if (isRow(paragraph) && !isLarge(paragraph, body)) return false;
  const isBold = face.isBold && !body.face.isBold && size > body.size - 1.1;
  const isStrong =
    isLarge(paragraph, body) || (isBold && (paragraph.last.isBold || numbering !== null));
  const isUnlike =
    isStrong || face.name !== body.face.name || isInCapitals(text) || size > body.size * 1.05;
  const isAlone = startsBlock && endsBlock;
  if (namesSection(text) && !startsInLowerCase(text) && !paragraph.isProse)
    return isUnlike || isAlone;
  if (!body.isPaper && isStrong) return true;
  if (startsInLowerCase(text) || THEOREM.test(text) || size < body.size * 0.78) return false;

  const leadsToProse = following.some(({ isProse }) => isProse);
  if (numbering || namesDivision(text)) {
    if (isStrong) return leadsToProse || startsBlock;
    const isSentence = text.endsWith('.') && (paragraph.isProse || !isUnlike);
    const isSetApart = isUnlike
      ? startsBlock
      : isAlone && (numbering?.depth > 1 || following[0]?.lineCount > 2);
    return isSetApart && !isSentence && (leadsToProse || (isUnlike && numbering?.depth > 1));
  }
  if (text.endsWith(':')) return false;
  if (isStrong) return leadsToProse;
  const isOverProse =
    following[0]?.isProse && following[0].lineCount > 1 && !startsInLowerCase(following[0].text);
  const isBrief = paragraph.lineCount === 1 && /^\p{Lu}.*[\p{L}?]$/u.test(text);
  return (
    isUnlike &&
    startsBlock &&
    isBrief &&
    isOverProse &&
    (!isSmall(paragraph, body) || isInCapitals(text))
  );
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
