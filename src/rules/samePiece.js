import { isFrontPage } from '../text/addresses.js';
import { textIn } from '../text/content.js';
import { plainWords } from '../text/words.js';

const OPENING_WORDS = 60;
const PAGE_OPENING_WORDS = 250;
const SHORTEST_TELLING_WORD = 5;

const phrasesOf = (words) => words.slice(2).map((_, at) => words.slice(at, at + 3).join(' '));

function fractionFound(wanted, among) {
  const found = new Set(among);
  return wanted.filter((each) => found.has(each)).length / (wanted.length || 1);
}

// A link blog quotes the article that it points to, so quotations prove nothing.
function openingPhrases(content, words) {
  const own = content.blocks
    .filter(({ isSpoken, type }) => isSpoken && type !== 'quote')
    .slice(0, words);
  return phrasesOf(
    plainWords(
      own
        .map((block) => textIn(content, block))
        .join(' ')
        .slice(0, words * 6),
    ),
  );
}

/** Whether `content` opens with the same words as `known` does. */
export function opensAlike(known, content) {
  return (
    fractionFound(
      openingPhrases(known, OPENING_WORDS),
      openingPhrases(content, PAGE_OPENING_WORDS),
    ) >= 0.4
  );
}

export const isSameTitle = (known, title) =>
  fractionFound(plainWords(known), plainWords(title)) >= 0.5;

/** Whether a fetched page is the piece that an item's text is from, and no consent or front page. */
export function isSamePiece(item, { url, title, content }) {
  const hasSameTitle = isSameTitle(item.title, title);
  if (!hasSameTitle && isFrontPage(url)) return false;
  if (opensAlike(item.content, content)) return true;
  // An editor's summary is not quoted from the piece, but it uses the piece's words.
  const telling = plainWords(`${item.title} ${item.excerpt}`).filter(
    (word) => word.length >= SHORTEST_TELLING_WORD,
  );
  return fractionFound(telling, plainWords(content.text)) >= (hasSameTitle ? 0.2 : 0.5);
}
