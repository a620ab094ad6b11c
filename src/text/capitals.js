import { wordSet } from './words.js';

const CAPITAL_WORD = /\p{Lu}[\p{Lu}'’]+/gu;
const NUMERAL_OR_INITIALS = /^(?:C?(?:XC|XL|L?X{0,3})(?:IX|IV|V?I{0,3})|[^AEIOUY]+)$/;
const WELL_KNOWN = wordSet('AI API CEO CIA DNA EU FAQ FBI RNA UI UK UN USA UX');

/**
 * A heading in capitals as ordinary words of the same length, since engines spell capitals out.
 * A word stays as it is if the `prose` under the heading has it in capitals too.
 */
export function inOrdinaryCase(heading, prose) {
  if (/\p{Ll}/u.test(heading)) return heading;
  const acronyms = new Set(
    prose.match(/(?<=\p{Ll}[^\p{L}\n]{1,3})\p{Lu}{2,}|\p{Lu}{2,}(?=s?[^\p{L}\n]{1,3}\p{Ll})/gu),
  );
  return heading.replace(CAPITAL_WORD, (word) => {
    const lower = word.toLowerCase();
    const isKept = acronyms.has(word) || WELL_KNOWN.has(word) || NUMERAL_OR_INITIALS.test(word);
    return isKept || lower.length !== word.length ? word : word[0] + lower.slice(1);
  });
}
