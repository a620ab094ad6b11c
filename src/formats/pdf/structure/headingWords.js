// What the words of a heading say about it.

const LONGEST_HEADING = 160;
const MOST_LINES = 3;
const NUMBER =
  /^(?:(\d{1,2}(?:\.\d{1,2})*|[A-Z](?:\.\d{1,2})+)\.?|([IVX]+)\.?|([A-Z])\.)(?: \|)? (?=[\p{Lu}\d“"]|\p{Ll}-)/u;
const DIVISION = /^(?:appendix|annex|chapter|part|section)(?: (?:[\dIVX]+|[a-z]|one)\b|$|:)/i;
const MAIN_SECTION =
  /^(?:introduction|background|(?:related|previous|future) works?|(?:materials? and )?methods?|methodology|experiments?|results?(?: and discussion)?|evaluation|discussion|conclusions?(?: and .*)?)[.:]?$/i;
const OUTER_SECTION =
  /^(?:abstract|acknowledge?ments?|appendi(?:x\b.*|ces)|(?:table of )?contents|preface|foreword)[.:]?$/i;
const REFERENCES =
  /^(?:(?:selected |list of )?(?:references?|bibliography)(?: and notes| cited| list)?|notes and references|(?:works|literature|sources) cited|end ?notes)[.:]?$/i;

/** How a heading is numbered: its `depth` is 2 for "3.1", and 0 for a letter, which may be any. */
export function numberingOf(text) {
  const [label, digits, roman] = NUMBER.exec(text) ?? [];
  if (!label) return null;
  return { label, depth: digits ? digits.split('.').length : Number(Boolean(roman)) };
}

export const withoutNumber = (text) => text.replace(NUMBER, '');

/** Such as "Chapter 3" or "Appendix B: Proofs". */
export const namesDivision = (text) => DIVISION.test(text);

export const namesMainSection = (text) => MAIN_SECTION.test(withoutNumber(text));

export const namesReferences = (text) => REFERENCES.test(withoutNumber(text));

/** A section that comes before or after the main ones, and often looks unlike them. */
export const namesOuterSection = (text) =>
  OUTER_SECTION.test(withoutNumber(text)) || namesReferences(text);

export const namesSection = (text) => namesMainSection(text) || namesOuterSection(text);

export function readsAsHeading({ text, lineCount, isBulleted }) {
  if (text.length > LONGEST_HEADING || lineCount > MOST_LINES || isBulleted) return false;
  if (/[,;]$/.test(text) || !/\p{L}{2}/u.test(text)) return false;
  return !text.endsWith('.') || numberingOf(text) !== null || namesSection(text);
}
