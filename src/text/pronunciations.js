import { escapeForRegExp } from './words.js';

const ENGINE_MARKUP = /[<>[\]\\\0-\x1f]/g;
const APOSTROPHE = /['’ʼ]/g;

const fold = (term) => term.toLowerCase().replace(APOSTROPHE, "'");
const isCapitals = (term) => /\p{Lu}.*\p{Lu}/u.test(term) && !/\p{Ll}/u.test(term);

/** The listener's pronunciations as one rewrite (see rewrites.js). */
export function pronouncing(pronunciations) {
  const terms = pronunciations
    .map(({ written }) => written)
    .sort((a, b) => b.length - a.length)
    .map((term) => escapeForRegExp(term).replace(APOSTROPHE, APOSTROPHE.source));

  // A word in capitals is another word: "US" is not "us".
  function say(found) {
    const alike = pronunciations.filter(({ written }) => fold(written) === fold(found));
    const exact = alike.find(({ written }) => isCapitals(written) === isCapitals(found));
    // A name is still itself when a whole line is set in capitals.
    const name = isCapitals(found) && alike.find(({ written }) => /^\p{Lu}.{3}/u.test(written));
    return (exact ?? name)?.said?.replace(ENGINE_MARKUP, ' ') ?? found;
  }

  return [
    new RegExp(String.raw`(?<![\p{L}\d])(?:${terms.join('|') || '(?!)'})(?![\p{L}\d])`, 'giu'),
    say,
  ];
}
