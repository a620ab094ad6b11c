import { t } from '../i18n/index.js';
import { hostOf, withoutTrailingPunctuation } from './addresses.js';

// Written forms that no voice should say as they stand. Each is `[pattern, say(...match)]`.
// Ordinary numbers and abbreviations are left to the engine.

const regex = (strings, ...parts) => new RegExp(String.raw(strings, ...parts), 'gu');
const silent = (pattern) => [pattern, () => ' '];
const omitted = (pattern) => [pattern, () => ''];

const NOT_A_NAME = String.raw`(?!(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)(?:uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?\b|Spring|Summer|Autumn|Fall|Winter|Since|Born|Died|In\b|From|Until|Updated)`;
const NAME = String.raw`(?:(?:van|von|de|der|le|di) )*\p{Lu}[\p{L}'’-]+`;
const AUTHORS = String.raw`${NOT_A_NAME}${NAME}(?:(?:, ${NAME}){0,5},? (?:and|&) ${NAME}| et al\.?)?`;
const YEAR = String.raw`(?:1[6-9]|20)\d\d[a-z]?`;
const YEARS = String.raw`${YEAR}(?:[,;] ?(?:${YEAR}|[a-z]\b))*(?:(?:, (?:pp?\. ?)?|: ?)\d[\d–-]*)?`;
const CITATION = String.raw`(?:(?:e\.g\.|see|also|cf\.),? )*${AUTHORS},? ${YEARS}`;
const NOTE_NUMBERS = String.raw`[1-9]\d{0,2}(?:[,–-] ?\d{1,3})*`;
const RAISED = '[¹²³⁰⁴-⁹]';

export const REWRITES = [
  silent(/(?:https?:\/\/)?pic\.(?:twitter|x)\.com\/\w+|https?:\/\/t\.co\/\w+/g),
  omitted(/ ?\(?(?:https?:\/\/(?:dx\.)?doi\.org\/|\bdoi:? ?)*\b10\.\d{4,9}\/[^\s"]*[^\s".,;]/gi),
  [/(?:https?:\/\/|\bwww\.)[^\s<>"“”]+/gi, sayAddress],
  omitted(regex` ?[(\[]${CITATION}(?:[;,] ${CITATION})*[)\]]|(?<= et al\.?) [(\[]${YEARS}[)\]]`),
  omitted(regex` ?\[(?:${NOTE_NUMBERS}|note \d+|citation needed|edit)\]`),
  // A "(1)" that a clause follows is numbering it.
  omitted(
    regex`(?<!\b(?:[Ee]qs?\.?|[Ee]quations?|in|by|from|and|of|to)) \(${NOTE_NUMBERS}\)(?=[.,;:]|$)|(?<=[.,;”])\(${NOTE_NUMBERS}\)`,
  ),
  omitted(regex`(?<=[.,;:!?”])${RAISED}+`),
  silent(
    /(?<=^|[.…\]] ?)[[(]?(?:Read [Mm]ore|Continue [Rr]eading|Keep [Rr]eading)(?:[^.!?]{0,80}[»→]|[\s.…)\]]*)$/g,
  ),
  silent(
    /(?![©®™])[\p{Extended_Pictographic}\u{1F1E6}-\u{1F1FF}\u{1F3FB}-\u{1F3FF}\u200D\uFE0F\u20E3]+/gu,
  ),
  // Engines obey <tags> and [[commands]], which an article must not be able to give.
  silent(/<(?=[a-z/?!])|(?<=[a-z"'/])>|\[{2,}|\]{2,}|[\0-\x08\x0b-\x1f]/gi),

  [/\b(?:[kcm]?m|ft|in|yd|mi)[²³]/g, (unit) => unit],
  [regex`(?<=[\d)]|\b\p{L}{1,2})(⁻?(?:${RAISED}+|ⁿ))|(?<=\d|\b\p{L})\^\{?([−-]?\d+)\}?`, sayPower],
  [
    /(?<=\d) ?([¼-¾⅐-⅞]|[¹²³⁴-⁹][⁄/][₂-₉])|(?<=(?<![\d/.,-])\d{1,3})[ -]([1-9][⁄/](?:[2-8]|16))(?![\d/])/g,
    sayFraction,
  ],
  [
    /[\u{1D400}-\u{1D7FF}ℂℊ-ℎℐ-ℒℕℙ-ℝℤℨℬ-ℱℳℴⒶ-ⓩ０-９Ａ-Ｚａ-ｚ\u{1F130}-\u{1F149}]+/gu,
    (styled) => styled.normalize('NFKC'),
  ],
];

function sayAddress(found) {
  const address = withoutTrailingPunctuation(found);
  const host = hostOf(/^https?:\/\//i.test(address) ? address : `https://${address}`);
  return host + found.slice(address.length);
}

function sayPower(_, raised, typed) {
  const power = (typed ?? raised.normalize('NFKC')).replace(/[−-]/, `${t('spoken.minus')} `);
  return ` ${t(power === '2' || power === '3' ? `spoken.power${power}` : 'spoken.power', { power })}`;
}

function sayFraction(found, sign, typed) {
  const [count, parts] = (typed ?? sign.normalize('NFKC')).split(/[⁄/]/).map(Number);
  if (count >= parts) return found;
  const part = t(`spoken.part${parts}`);
  return ` ${t(count === 1 ? 'spoken.andOnePart' : 'spoken.andParts', { count, part })}`;
}
