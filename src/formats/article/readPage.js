import { MIN_ARTICLE_WORDS } from '../../config/limits.js';
import { Outcome } from '../../config/outcomes.js';
import { hostOf } from '../../text/addresses.js';
import { buildContent } from '../../text/content.js';
import { isEnglish } from '../../text/language.js';
import { runSteps } from '../../text/steps.js';
import { countWords } from '../../text/words.js';
import { textOf } from './blocks.js';
import { findFeedLinks } from './feedLinks.js';
import { findBody } from './findBody.js';
import { findNames, repeatsTitle } from './names.js';
import { readOutline } from './outline.js';
import { toParts } from './parts.js';
import { isPaywalled } from './paywall.js';
import { shownBlocks } from './shownBlocks.js';
import { trimEnds } from './trimEnds.js';

// Chinese and Japanese have no spaces to count words by.
const MOST_LETTERS_PER_WORD = 15;

/**
 * A web page as `{ outcome, title, siteName, content, feeds, isCutShort }`. The outcome is OK, PAYWALL,
 * TOO_SHORT or NON_ENGLISH, and `content` is given whichever it is.
 */
export const readPage = (html, url) => runSteps(readPageSteps(html, url));

export function* readPageSteps(html, url) {
  const host = /^https?:\/\//i.test(url) ? hostOf(url) : '';
  const outline = yield* readOutline(html, {
    staysOnSite: (href) => !href.includes('//') || href.includes(host),
  });
  const { title, siteName, headline } = findNames(outline, host);
  const body = findBody(outline, headline);
  const shown = yield* shownBlocks(outline, body);
  const found = shown.filter(
    (block) => block.pieces && textOf(block) && !repeatsTitle(block, title),
  );
  const spoken = trimEnds(found, headline);
  const isCutShort = stopsEarly(html);
  const content = buildContent(yield* toParts(spoken, [], url), { isIncomplete: isCutShort });
  const feeds = findFeedLinks(outline.declarations, url);
  return {
    outcome: judge(content.text, outline, spoken),
    title,
    siteName,
    content,
    feeds,
    isCutShort,
  };
}

// A page may leave out its last closing tags on purpose, but then it leaves out its others too.
function stopsEarly(html) {
  const has = (tag) => html.lastIndexOf(tag) >= 0 || html.includes(tag.toUpperCase());
  return !['</html', '</body', '</main', '</article'].some(has) && has('<body') && has('</p>');
}

function judge(text, outline, spoken) {
  const wordCount = countWords(text);
  const isShort = wordCount < MIN_ARTICLE_WORDS;
  if (isPaywalled(outline, spoken, wordCount)) return Outcome.PAYWALL;
  const isUnspaced = text.length > MOST_LETTERS_PER_WORD * wordCount;
  if ((!isShort || isUnspaced) && !isEnglish(text)) return Outcome.NON_ENGLISH;
  return isShort ? Outcome.TOO_SHORT : Outcome.OK;
}
