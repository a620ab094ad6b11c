import { MIN_ARTICLE_WORDS } from '../../config/limits.js';
import { Outcome } from '../../config/outcomes.js';
import { hostOf } from '../../text/addresses.js';
import { runSteps } from '../../text/steps.js';
import { WALKED, withoutProgress } from '../markup/eachInSteps.js';
import { readOutline } from '../markup/outline.js';
import { isFull } from '../markup/outlineBuilder.js';
import { toParts } from '../markup/parts.js';
import { toContent } from '../markup/toContent.js';
import { findByline } from '../pageFacts/byline.js';
import { createClueTest } from '../pageFacts/clues.js';
import { findIcon, findLeadPicture, readDeclarations } from '../pageFacts/declarations.js';
import { dataMarkup, noscriptMarkup } from '../pageFacts/embedded.js';
import { findFeedLinks } from '../pageFacts/feedLinks.js';
import { findNames, isSameTitle } from '../pageFacts/names.js';
import { findNextPage, findRedirect } from '../pageFacts/otherPages.js';
import { findArticle } from './findArticle.js';
import { createPageRoles } from './roles.js';

/**
 * A web page as `{ outcome, title, siteName, content, feeds, isCutShort, icon, redirectUrl,
 * nextPageUrl }`. The outcome is OK, PAYWALL, TOO_SHORT or NON_ENGLISH, and `content` is given
 * whichever it is. The last three are addresses, or null.
 */
export const readPage = (html, url) => runSteps(readPageSteps(html, url));

export function* readPageSteps(html, url) {
  const host = /^https?:\/\//i.test(url) ? hostOf(url) : '';
  const staysOnSite = (href) => !href.includes('//') || href.includes(host);
  const options = { roles: createPageRoles(), staysOnSite };
  const outline = yield* readOutline(html, { ...options, isClue: createClueTest() });
  const declared = readDeclarations(outline.declarations, url);
  const names = findNames(outline, declared, host);
  yield WALKED;

  let article = yield* findArticle(outline, names);
  let redirectUrl = null;
  // A paywall is not too short, so text that a site holds back is never taken from its data.
  if (article.outcome === Outcome.TOO_SHORT) {
    const { data, noscript } = yield* readCopies(outline, names, options);
    article = yield* longestOf(article, [data, noscript], names);
    if (article.outcome === Outcome.TOO_SHORT) {
      redirectUrl = findRedirect(declared, url, readDeclarations(noscript.declarations, url).meta);
    }
  }

  const page = { html, url, top: names.headline?.index ?? article.top, bottom: article.bottom };
  const links = outline.clues.filter(({ name, attributes }) => name === 'a' && attributes.href);
  const byline = findByline(outline, declared, page);
  yield WALKED;
  const feeds = findFeedLinks(declared, links, html);
  const nextPageUrl = findNextPage(declared, links, page);
  const isCutShort = stopsEarly(html);
  yield WALKED;
  const parts = yield* toParts(article.shown, [], declared.baseUrl);
  const image = findLeadPicture(declared);
  const isIncomplete = isCutShort || isFull(outline);
  return {
    outcome: article.outcome,
    title: names.title,
    siteName: names.siteName,
    content: yield* toContent(parts, { ...byline, image, isIncomplete }),
    feeds,
    isCutShort,
    icon: findIcon(declared),
    redirectUrl,
    nextPageUrl,
  };
}

// Outlines of what a page carries for its scripts to draw, and for browsers that run none.
function* readCopies({ declarations }, names, options) {
  const read = (markup) => withoutProgress(readOutline(markup, options));
  return {
    noscript: yield* read(noscriptMarkup(declarations)),
    data: yield* read(dataMarkup(declarations, (title) => isSameTitle(title, names.title))),
  };
}

function* longestOf(article, copies, { title }) {
  let longest = article;
  for (const copy of copies) {
    const found = yield* findArticle(copy, { title });
    if (found.wordCount >= Math.max(MIN_ARTICLE_WORDS, longest.wordCount)) longest = found;
  }
  return longest;
}

// A page may leave out its last closing tags on purpose, but then it leaves out its others too.
function stopsEarly(html) {
  if (html.slice(-100).includes('</html')) return false;
  const has = (tag) => html.includes(tag) || html.includes(tag.toUpperCase());
  return has('<body') && has('</p>') && !['</html', '</body', '</main', '</article'].some(has);
}
