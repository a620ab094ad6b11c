import { forEachInSteps } from '../../../text/steps.js';
import { addTo, commonest } from '../layout/counts.js';
import { sizeRatio } from '../layout/paragraphs.js';
import { namesReferences } from './headingWords.js';

export const ABSTRACT =
  /^(?:A ?[Bb] ?[Ss] ?[Tt] ?[Rr] ?[Aa] ?[Cc] ?[Tt]|abstract)(?:$| ?[.:—–-]| [A-Z][a-z]* [a-z])/;
/** A cover or a title page may come before the abstract. */
export const OPENING_PAGES = 3;
const LONGEST_NAME = 30;
// A longer file with references is a book.
const MOST_PAPER_PAGES = 60;
// In points. Slides have references too, and larger type.
const LARGEST_PAPER_TYPE = 13;

/**
 * What is usual in a document: the `size` and `face` of its prose and the `width` of a full line.
 * `isPaper` is true if it has an abstract or references.
 */
export function* surveyBody(paragraphs) {
  const [sizes, names, widths, faces] = [new Map(), new Map(), new Map(), new Map()];
  const isShort = paragraphs.at(-1).page <= MOST_PAPER_PAGES;
  let hasAbstract = false;
  let hasReferences = false;
  yield* forEachInSteps(
    paragraphs,
    ({ text, page, size, face, left, right, isProse, lineCount }) => {
      hasAbstract ||= page <= OPENING_PAGES && ABSTRACT.test(text);
      hasReferences ||= isShort && page > 1 && text.length < LONGEST_NAME && namesReferences(text);
      // Tables and references may outweigh the prose, so they count only where there is none.
      const weight = isProse && !hasReferences ? text.length : text.length / 10;
      addTo(sizes, Math.round(size * 10) / 10, weight);
      addTo(names, face.name, weight);
      faces.set(face.name, face);
      if (lineCount > 2) addTo(widths, Math.round(right - left), weight);
    },
  );
  const width = commonest(widths) ?? Infinity;
  return {
    size: commonest(sizes),
    face: faces.get(commonest(names)),
    width,
    isPaper: (hasAbstract || hasReferences) && commonest(sizes) <= LARGEST_PAPER_TYPE,
  };
}

export const isBodySize = (paragraph, body) => sizeRatio(paragraph, body) < 1.05;

export const isSmall = ({ size }, body) => size < body.size * 0.95;

export const isLarge = ({ size }, body) => size > body.size * 1.15;

/** Whether a paragraph is one line of cells. */
export function isRow({ first, lineCount, isProse }) {
  return first.isRow ? lineCount === 1 || !isProse : first.cellEnds.length > 1 && !isProse;
}
