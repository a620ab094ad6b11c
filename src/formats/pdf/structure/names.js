const INSTITUTION =
  /@|\b(?:univ|institut|department|dept\b|school|college|faculty|laborator|labs?\b|cent(?:er|re)\b|academy|hospital|research|scien|engineering|technolog|corporation|association|division|group\b|inc\b|ltd\b|gmbh|usa\b|uk\b|united\b|street|avenue|road\b)/i;
const NAME_WORD =
  /^(?:\p{Lu}[\p{L}’'-]*\.?|(?:\p{Lu}\.-?)+|van|von|de[lnr]?|d[aiu]|l[ae]|bin|al)$/u;
const HONOURS =
  /\b(?:(?:senior |student |life )?(?:member|fellow), IEEE|Ph\.?D|M\.?D|MSc|MPH|Jr)\b\.?/gi;
// Digits, signs and lone letters that point to an affiliation, with the commas between them.
const MARKS = /(?:[ ,]*(?:[^\p{L} .,&’'-]| [a-z](?=,|$| \p{Lu})|,[a-z]\b))+[ ,]*/gu;
const LONGEST_LIST = 1500;

export const namesInstitution = (text) => INSTITUTION.test(text);

/** A line of names as it should be said. */
export const withoutMarks = (text) => text.replace(MARKS, ', ').replace(/^, |, $/g, '');

/** The people in a line that is a list of their names, else an empty list. */
export function readNames(text) {
  if (text.length > LONGEST_LIST || namesInstitution(text)) return [];
  const parts = withoutMarks(text)
    .replace(/^by,? /i, '')
    .replace(HONOURS, '')
    .split(/[,&]|\band\b/i)
    .map((part) => part.trim())
    .filter(({ length }) => length > 1);
  const isNameLike = (part) => part.split(' ').every((word) => NAME_WORD.test(word));
  const fullNames = parts.filter((part) => /^\S+(?: \S+){1,9}$/.test(part));
  return parts.every(isNameLike) && fullNames.length > parts.length / 2 ? parts : [];
}
