import { MIN_ARTICLE_WORDS } from '../../config/limits.js';
import { hostOf } from '../../text/addresses.js';
import { isEnglish } from '../../text/language.js';
import { joinParagraphs } from '../../text/paragraphs.js';
import { countWords } from '../../text/words.js';
import { findFeedLinks } from './feedLinks.js';
import { findBody } from './findBody.js';
import { findNames, repeatsTitle } from './names.js';
import { readOutline } from './outline.js';
import { isPaywalled } from './paywall.js';
import { spokenBlocks } from './spokenBlocks.js';
import { trimEnds } from './trimEnds.js';

// Chinese and Japanese have no spaces to count words by.
const MOST_LETTERS_PER_WORD = 15;

/**
 * A web page as `{ state, title, siteName, text, feeds }`. `state` is ok, paywall, tooShort or
 * nonEnglish, and `text` is given whatever the state.
 */
export function readPage(html, url) {
  const host = /^https?:\/\//i.test(url) ? hostOf(url) : '';
  const outline = readOutline(html, (href) => !href.includes('//') || href.includes(host));
  const { title, siteName, headline } = findNames(outline, host);
  const body = findBody(outline, headline);
  const found = spokenBlocks(outline.blocks, body).filter((block) => !repeatsTitle(block, title));
  const spoken = trimEnds(found, headline);
  const text = joinParagraphs(spoken);
  const feeds = findFeedLinks(outline.declarations, url);
  return { state: judge(text, outline, spoken), title, siteName, text, feeds };
}

function judge(text, outline, spoken) {
  const wordCount = countWords(text);
  const isShort = wordCount < MIN_ARTICLE_WORDS;
  if (isPaywalled(outline, spoken, wordCount)) return 'paywall';
  const isUnspaced = text.length > MOST_LETTERS_PER_WORD * wordCount;
  if ((!isShort || isUnspaced) && !isEnglish(text)) return 'nonEnglish';
  return isShort ? 'tooShort' : 'ok';
}
