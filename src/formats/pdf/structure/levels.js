import { forEachInSteps } from '../../../text/steps.js';
import { isInCapitals } from '../layout/wording.js';
import { namesDivision, namesMainSection, namesOuterSection, numberingOf } from './headingWords.js';

const DEEPEST_BY_LOOK = 3;

/** Gives each heading its `level`, from 1, by its bookmark, its number or how much it stands out. */
export function* setLevels(headings, body) {
  const byLook = new Map();
  const hasRomanNumbers = headings.some(({ text }) => text.startsWith('II.'));
  yield* forEachInSteps(headings, (heading) => {
    const { text, size, face } = heading;
    const depth = numberingOf(text)?.depth;
    if (depth > 1) heading.level = depth;
    else if (depth === 0 && hasRomanNumbers) heading.level = 2;
    else if (body.isPaper && namesOuterSection(text)) heading.level = 1;
    else {
      const look = [face.name, Math.round(size * 2), isInCapitals(text)].join();
      if (!byLook.has(look))
        byLook.set(look, { members: [], signs: 0, prominence: prominenceOf(heading) });
      byLook.get(look).members.push(heading);
      if (depth === 1 || namesMainSection(text) || namesDivision(text)) byLook.get(look).signs += 1;
    }
  });

  const looks = [...byLook.values()].sort((a, b) => b.prominence - a.prominence);
  const top = findTopLook(looks, body);
  let level = 1;
  for (const [index, { members }] of looks.entries()) {
    for (const heading of members) heading.level = level;
    if (index === top || (index > top && members.length > 1))
      level = Math.min(level + 1, DEEPEST_BY_LOOK);
  }
  yield* followNumbers(headings);
  followBookmarks(headings);
}

function prominenceOf({ text, size, face }) {
  return Math.round(size * 2) + (isInCapitals(text) ? 0.5 : 0) + (face.isBold ? 0.25 : 0);
}

// The index of the look of main sections. A subtitle or a pull quote may be larger, but is rare.
function findTopLook(looks, body) {
  const isNamed = ({ signs }) => signs > 1;
  const isCommon = ({ members }) => members.length > 2 && members[0].page < members.at(-1).page;
  const tests = [(look) => isNamed(look) || (!body.isPaper && isCommon(look)), isCommon];
  return tests.map((test) => looks.findIndex(test)).find((index) => index >= 0) ?? 0;
}

// Where main sections are numbered, the next number is the next one however it looks, and a
// heading between two of them is a lesser one.
function* followNumbers(headings) {
  let last = null;
  let between = [];
  let depth = 0;
  yield* forEachInSteps(headings, (heading) => {
    const numbering = numberingOf(heading.text);
    if (numbering) depth = numbering.depth;
    else if (heading.level > 1) heading.level = Math.max(heading.level, depth + 1);
    else depth = 0;
    const number = numbering?.depth === 1 ? parseInt(heading.text, 10) : NaN;
    if (number === last?.number + 1 && heading.size > last.size - 0.5) {
      heading.level = 1;
      for (const lesser of between) lesser.level = 2;
    }
    if (heading.level > 1) return;
    if (number >= 0) [last, between] = [{ number, size: heading.size }, []];
    else if (!namesOuterSection(heading.text) && !namesDivision(heading.text))
      between.push(heading);
  });
}

// A heading that the bookmarks leave out is a lesser one, unless it is such as "References".
function followBookmarks(headings) {
  let above = null;
  for (const heading of headings) {
    if (heading.bookmarks) {
      heading.level = heading.bookmarks[0].level;
      above = heading;
    } else if (heading.size < above?.size && !namesOuterSection(heading.text))
      heading.level = Math.max(heading.level, above.level + 1);
  }
}
