import { DOCUMENT_TIME_LIMIT, MAX_ARTICLE_PAGES, MIN_ARTICLE_WORDS } from '../config/limits.js';
import { Outcome } from '../config/outcomes.js';
import { detectFormat, OPENING_BYTES } from '../formats/documents.js';
import { mayBeFeed } from '../formats/feed/parseFeed.js';
import { AppError } from '../i18n/AppError.js';
import { judgeAnswer, outcomeOfStatus, redirectOf } from '../rules/answers.js';
import { addressKey, hostOf, isMediaAddress, isMediaType } from '../text/addresses.js';
import { appendNewBlocks, countSpokenWords } from '../text/content.js';
import { authorization } from '../text/logins.js';
import { readFeed } from './feeds/fetchFeed.js';
import { withYielding } from './yielding.js';

const MOST_REDIRECTING_PAGES = 4;
const OUTCOME_OF_ERROR = {
  offline: Outcome.NO_CONNECTION,
  unreachable: Outcome.LOAD_FAILED,
  media: Outcome.MEDIA,
  binary: Outcome.BINARY,
};

/** The whole document at `url` (see formats/documents.js), with its final `url`. Every failure is an outcome. */
export async function fetchDocument(app, url) {
  return withLaterPages(app, await fetchPage(app, url));
}

async function fetchPage(app, url) {
  try {
    return await requestPage({ ...app, http: app.signal }, url);
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    app.log.error(`fetching ${url}`, error);
    return { outcome: OUTCOME_OF_ERROR[error.code] ?? Outcome.TOO_LARGE };
  }
}

/** The first page of the document that `url` leads to. It throws when there is no answer to read. */
export async function requestPage(app, url, { login, redirects = 0 } = {}) {
  if (isMediaAddress(url)) throw new AppError('media');
  const response = await app.http.get(url, {
    headers: { Accept: 'text/html, */*;q=0.8', ...authorization(login) },
    openingBytes: OPENING_BYTES,
    maxBytes: (contentType, opening) => formatOf(url, contentType, opening).maxBytes,
    timeLimit: DOCUMENT_TIME_LIMIT,
  });
  if (!response.ok) {
    app.log.error(`fetching ${url}`, new Error(`HTTP ${response.status}`));
    return {
      outcome: outcomeOfStatus(response.status),
      url: response.url,
      needsLogin: response.status === 401,
    };
  }
  const document = await readDocument(app, url, response);
  const target = redirects < MOST_REDIRECTING_PAGES && redirectOf(response, document);
  if (target) return requestPage(app, target, { redirects: redirects + 1 });
  return { ...judgeAnswer(url, response, document), url: response.url };
}

function formatOf(url, contentType, opening) {
  if (isMediaType(contentType)) throw new AppError('media');
  const format =
    !/^image\//i.test(contentType) && detectFormat(opening, { name: url, contentType });
  if (!format) throw new AppError('binary');
  return format;
}

async function readDocument(app, url, response) {
  const { bytes, contentType } = response;
  const format = formatOf(url, contentType, bytes);
  const isText = format.type.startsWith('text/');
  const feed = isText && mayBeFeed(bytes) && (await readFeed(app, response.text(), response.url));
  if (feed) return { outcome: Outcome.FEED, title: feed.title, feed };
  if (feed === null && /rss|atom|(?:text|application)\/xml/i.test(contentType))
    return { outcome: Outcome.LOAD_FAILED };
  const document = await format.read(bytes, {
    url: response.url,
    contentType,
    onProgress: withYielding(app.clock),
  });
  // Servers put their own short messages in plain text.
  if (isText && document.outcome === Outcome.OK) return judgeLength(document);
  // A book's pictures are read from its file.
  return format.isBook ? { ...document, book: { bytes, extension: format.extension } } : document;
}

/** An article's `first` page with the pages that follow it. */
export async function withLaterPages(app, first) {
  const hasText = ({ outcome }) => outcome === Outcome.OK || outcome === Outcome.TOO_SHORT;
  if (!hasText(first) || !first.nextPageUrl) return first;
  const visited = new Set([addressKey(first.url)]);
  const isNew = (url) => url && hostOf(url) === hostOf(first.url) && !visited.has(addressKey(url));
  let { content, nextPageUrl } = first;
  const unfinished = (outcome) => ({
    ...first,
    outcome,
    content: { ...content, isIncomplete: true },
  });

  while (isNew(nextPageUrl)) {
    if (visited.size === MAX_ARTICLE_PAGES) return unfinished(Outcome.OK);
    visited.add(addressKey(nextPageUrl));
    const page = await fetchPage(app, nextPageUrl);
    if (!hasText(page)) return unfinished(Outcome.CUT_SHORT);
    content = appendNewBlocks(content, page.content);
    ({ nextPageUrl } = page);
  }
  return judgeLength({ ...first, content });
}

function judgeLength(document) {
  const isShort = countSpokenWords(document.content) < MIN_ARTICLE_WORDS;
  return { ...document, outcome: isShort ? Outcome.TOO_SHORT : Outcome.OK };
}
