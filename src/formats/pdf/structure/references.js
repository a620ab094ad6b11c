import { isStepEnd } from '../stepSize.js';
import { namesDivision, namesReferences, namesSection } from './headingWords.js';
import { isHeading, Role } from './roles.js';

const SOURCE = /\b(?:1[5-9]|20)\d\d[a-z]?\b|\bpp\.|https?:|\bdoi\b|\bibid\b/i;
const LABEL = /^(?:\[[^\]]{1,20}\]|\(?\d{1,3}[.)]?) ?\p{Lu}/u;
const AUTHOR =
  /^\S{0,20} ?(?:(?:[A-Z]\.[ -]?){1,3}\p{Lu}\p{L}|[\p{L}’-]{2,30},? [A-Z]{1,2}(?:[.,]| \())/u;
// Sentences are full of these, and the titles of works are not.
const VERB_OR_PRONOUN =
  / (?:is|are|was|were|be|been|has|have|had|can|we|he|she|it|they|this|that|which)(?= )/gi;
const SAMPLE_LENGTH = 600;
const LONGEST_NAME = 40;
// How many characters of prose show that a list has ended.
const PROSE_AFTER_LIST = 400;
const SAMPLED = 6;
const FEWEST_UNNAMED = 4;

/** Marks each list of references, with its heading if it has one. */
export function* markReferences(paragraphs) {
  for (let index = 0; index < paragraphs.length; index += 1) {
    if (isStepEnd(index)) yield;
    const { text, role } = paragraphs[index];
    const isNamed = text.length < LONGEST_NAME && role !== Role.TITLE && namesReferences(text);
    if (!isNamed && !opensUnnamedList(paragraphs, index)) continue;
    const from = isNamed ? index + 1 : index;
    if (!paragraphs.slice(from, from + SAMPLED).some(readsAsReference)) continue;
    const to = yield* findEnd(paragraphs, from);
    if (to === from) continue;
    if (isNamed) paragraphs[index].role = Role.SILENT_HEADING;
    for (const entry of paragraphs.slice(from, to))
      if (!isOfFigure(entry)) entry.role = Role.REFERENCE;
    index = to - 1;
  }
}

const isOfFigure = ({ role }) => role === Role.CAPTION || role === Role.TABLE_ROW;

// Some journals set the list under a rule, with no heading, and a figure may cut a list in two.
function opensUnnamedList(paragraphs, index) {
  const isEntry = (each) =>
    !each.role && AUTHOR.test(each.text) && !readsAsSentences(each) && readsAsReference(each);
  if (!isEntry(paragraphs[index])) return false;
  return paragraphs.slice(index, index + SAMPLED).filter(isEntry).length >= FEWEST_UNNAMED;
}

function* findEnd(paragraphs, from) {
  let end = from;
  let prose = 0;
  for (let at = from; at < paragraphs.length && prose < PROSE_AFTER_LIST; at += 1) {
    if (isStepEnd(at)) yield;
    const paragraph = paragraphs[at];
    if (isHeading(paragraph) && !dividesList(paragraphs, at)) break;
    if (isOfFigure(paragraph)) continue;
    const isRestOfEntry =
      at === end && at > from && !paragraph.startsBlock && !readsAsSentences(paragraph);
    if (isRestOfEntry || readsAsReference(paragraph)) [end, prose] = [at + 1, 0];
    else if (paragraph.isProse && !paragraph.role) prose += paragraph.text.length;
  }
  return end;
}

// Such as "Primary sources", or a line of an entry that only looks like a heading.
function dividesList(paragraphs, index) {
  const { text } = paragraphs[index];
  if (namesSection(text) || namesDivision(text)) return false;
  const following = paragraphs.slice(index + 1, index + 4);
  return !following.some(readsAsSentences) && following.filter(readsAsReference).length >= 2;
}

function perWord(pattern, text) {
  const sample = text.slice(0, SAMPLE_LENGTH);
  return (sample.match(pattern)?.length ?? 0) / sample.split(' ').length;
}

const readsAsSentences = ({ text, isProse }) => isProse && perWord(VERB_OR_PRONOUN, text) > 0.05;

function readsAsReference(paragraph) {
  const { text } = paragraph;
  if (text[0] === '[' && LABEL.test(text)) return true;
  if (!SOURCE.test(text)) return false;
  return (
    perWord(/[.,:;]/g, text) > (readsAsSentences(paragraph) && !AUTHOR.test(text) ? 0.35 : 0.15)
  );
}
