import { hostOf, withoutTrailingPunctuation } from './addresses.js';

const WEB_ADDRESS = String.raw`(?:https?:\/\/|\bwww\.)[^\s<>"“”]+`;
const SILENT = [
  String.raw`\[(?:[1-9]\d{0,2}(?:[,–-] ?\d{1,3})*|note \d+|citation needed|edit)\]`,
  String.raw`(?<=[.,;:!?”])[¹²³⁰⁴-⁹]+`,
  String.raw`(?![©®™])[\p{Extended_Pictographic}\u{1F1E6}-\u{1F1FF}\u{1F3FB}-\u{1F3FF}\u200D\uFE0F\u20E3]+`,
  // Engines obey <tags> and [[commands]], which an article must not be able to give.
  String.raw`<(?=[a-z\/?!])|(?<=[a-z"'\/])>|\[{2,}|\]{2,}|[\u0000-\u0008\u000B-\u001F]`,
].join('|');
const ENGINE_MARKUP = /[<>[\]\\\0-\x1f]/g;
const APOSTROPHE = /['’ʼ]/g;

const escapeForRegExp = (text) => text.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&');
const termPattern = (term) => escapeForRegExp(term).replace(APOSTROPHE, APOSTROPHE.source);
const fold = (term) => term.toLowerCase().replace(APOSTROPHE, "'");
const isCapitals = (term) => /\p{Lu}.*\p{Lu}/u.test(term) && !/\p{Ll}/u.test(term);

/**
 * Makes a function that turns written text into `{ text, toWritten }`: what the voice should say,
 * and a map from an offset in that back to the written text.
 */
export function createSpokenForm(pronunciations) {
  const longestFirst = pronunciations
    .map(({ written }) => written)
    .sort((a, b) => b.length - a.length);
  const terms = longestFirst.map(termPattern).join('|') || '(?!)';
  const pattern = new RegExp(
    String.raw`(${WEB_ADDRESS})|(?<![\p{L}\d])(${terms})(?![\p{L}\d])|${SILENT}`,
    'giu',
  );

  // A word in capitals is another word: "US" is not "us".
  function sayTerm(found) {
    const alike = pronunciations.filter(({ written }) => fold(written) === fold(found));
    const exact = alike.find(({ written }) => isCapitals(written) === isCapitals(found));
    // A name is still itself in a heading set in capitals.
    const name = isCapitals(found) && alike.find(({ written }) => /^\p{Lu}.{3}/u.test(written));
    return (exact ?? name)?.said?.replace(ENGINE_MARKUP, ' ') ?? found;
  }

  return (written) => {
    const edits = [];
    let growth = 0;
    const text = written.replace(pattern, (found, address, term, at) => {
      const said = address ? sayAddress(address) : sayTerm(term ?? ' ');
      const spokenStart = at + growth;
      growth += said.length - found.length;
      edits.push({ at, spokenStart, spokenEnd: spokenStart + said.length, growth });
      return said;
    });
    return { text, toWritten: (offset) => writtenOffset(edits, offset) };
  };
}

function sayAddress(found) {
  const address = withoutTrailingPunctuation(found);
  const host = hostOf(/^https?:\/\//i.test(address) ? address : `https://${address}`);
  return host + found.slice(address.length);
}

function writtenOffset(edits, offset) {
  const edit = edits.findLast(({ spokenStart }) => spokenStart <= offset);
  if (!edit) return offset;
  return offset < edit.spokenEnd ? edit.at : offset - edit.growth;
}
