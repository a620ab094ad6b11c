import { plainWords } from '../../../text/words.js';
import { isInCapitals } from '../layout/wording.js';
import { isGarbled } from '../legibility.js';
import { namesDivision, namesSection, numberingOf } from './headingWords.js';
import { readNames } from './names.js';
import { Role } from './roles.js';
import { ABSTRACT, isLarge, isSmall } from './survey.js';
import { withTabs } from './tables.js';

const LONGEST_TITLE = 250;
// What programs fill in when the author gave no title.
const PLACEHOLDERS = [
  /^(?:untitled|unknown|no title|microsoft (?:word|powerpoint|excel) -)/i,
  /^\(?(?:title|anonymous|unspecified|(?:powerpoint )?presentation|document|slide|layout|book) ?\d*\)?$/i,
  /\.(?:pdf|docx?|rtf|odt|txt|md|pptx?|xlsx?|indd|qx[dp]|pages|tex|dvi|e?ps|html?|tiff?|jpe?g|png)$/i,
  /^(?:[a-z]+:\/\/|about:|[a-z]:\\|\/)/i,
  /[\0-\x1f\ufffd]|\d\.\.\d/,
  /\btemplate(?: v?[\d.]+)?$|^(?:paper|insert|your|type) .*title|^(?:formatting )?instructions for authors/i,
];
const PUBLICATION =
  /\b(?:proceedings|journal|magazine|transactions|conference|symposium|preprint|vol\.|volume \d|issn|arxiv)|^(?:\w+ )?(?:article|paper|report)$/i;

/** A text's letters and digits alone, for comparing it with another. */
export const lettersOf = (text) => plainWords(text.normalize('NFKC')).join('');

/** The title in a file's properties, or '' if a program made it up. */
export function believedTitle(stated) {
  // One word with digits or underscores in it is a file's name or a job number.
  const isCode = !stated.includes(' ') && /[\d_]/.test(stated);
  return isBelievable(stated) && !isCode ? stated : '';
}

/**
 * Chooses between the `stated` title and the printed one. Gives `{ title, paragraphs }`: the
 * `opening` paragraphs again, with the printed title as one of them.
 */
export function markTitle(opening, body, stated) {
  const candidates = findCandidates(opening, body);
  const onFirstPage = candidates.filter(({ lines }) => lines[0].page === opening[0].page);
  const [likeliest] = onFirstPage.sort((a, b) => b.weight - a.weight);
  const agreed = candidates.find(
    ({ text, weight }) =>
      lettersOf(text) === lettersOf(stated) && !(weight < likeliest?.weight * 0.7),
  );
  const printed =
    agreed ?? (likeliest && outranks(likeliest, stated, opening, body) ? likeliest : null);
  if (!printed) return { title: stated, paragraphs: opening };

  const { lines, text } = printed;
  const title = agreed ? stated : text;
  // The first of several headings that look the same names the document, but is a section too.
  const hasPeers = candidates.some(
    (other) => other.text !== text && isAlike(other.lines[0], lines[0]),
  );
  if (hasPeers && !agreed && !body.isPaper) return { title, paragraphs: opening };
  const paragraphs = [...opening];
  const whole = { ...lines[0], text, bottom: lines.at(-1).bottom, role: Role.TITLE };
  paragraphs.splice(opening.indexOf(lines[0]), lines.length, whole);
  return { title, paragraphs };
}

// Publishers and templates leave their own names in a file's properties.
function outranks({ lines, text }, stated, opening, body) {
  if (!stated) return true;
  if (lines[0].page > 1) return false;
  if (body.isPaper || PUBLICATION.test(stated)) return true;
  const printedWords = new Set(
    opening.flatMap((each) => plainWords(each.text.slice(0, LONGEST_TITLE))),
  );
  const isUnrelated = plainWords(stated).every(
    (word) => word.length < 4 || !printedWords.has(word),
  );
  return isUnrelated && lines[0].size > body.size * 1.4 && text.includes(' ');
}

// Runs of lines that stand out, as `{ lines, text, weight }`.
function findCandidates(opening, body) {
  const candidates = [];
  const abstract = opening.find(({ text }) => ABSTRACT.test(text));
  for (let from = 0, to = 1; from < opening.length; from = to, to += 1) {
    const { face, size, page, top, text: firstText } = opening[from];
    if (page === abstract?.page && top > abstract.top) continue;
    const isMarked =
      (face.isBold && !body.face.isBold) || (body.isPaper && isInCapitals(firstText));
    if (!isLarge(opening[from], body) && (!isMarked || isSmall(opening[from], body))) continue;
    while (to < opening.length && isNextLine(opening[to - 1], opening[to])) to += 1;
    const lines = opening.slice(from, to);
    const text = lines
      .map((line) => line.text)
      .join(' ')
      .replace(/ ?[*∗⋆†‡]+$/, '');
    const isSection =
      namesSection(text) || namesDivision(text) || /^[1I]\b/.test(numberingOf(text)?.label);
    if (isSection || !isBelievable(text) || (/[.,;]$/.test(text) && !isLarge(lines[0], body)))
      continue;
    candidates.push({
      lines,
      text,
      weight: Math.round(size) * likelihood(text, opening[to], body),
    });
  }
  return candidates;
}

const isAlike = (a, b) => a.face.name === b.face.name && Math.abs(a.size - b.size) < 0.2;

function isNextLine(above, paragraph) {
  const gap = (paragraph.top - above.bottom) / above.size;
  const isSameCase =
    isInCapitals(above.text) === isInCapitals(paragraph.text) || above.text.endsWith(':');
  return (
    paragraph.page === above.page && isAlike(above, paragraph) && isSameCase && gap > 0 && gap < 1.4
  );
}

// A journal may print its own name larger than the title, but the authors follow the title.
function likelihood(text, next, body) {
  if (!body.isPaper) return 1;
  if (PUBLICATION.test(text) || /^journal homepage/i.test(next?.text) || !text.includes(' '))
    return 0.6;
  return next && readNames(withTabs({ text: next.first.text, first: next.first })).length > 0
    ? 1.15
    : 1;
}

function isBelievable(title) {
  if (title.length > LONGEST_TITLE || !/\p{L}{2}/u.test(title)) return false;
  return !PLACEHOLDERS.some((placeholder) => placeholder.test(title)) && !isGarbled(title);
}
