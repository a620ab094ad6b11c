import { DOCUMENT_TIME_LIMIT } from '../config/limits.js';
import { Outcome } from '../config/outcomes.js';
import { detectFormat, OPENING_BYTES } from '../formats/documents.js';
import { mayBeFeed } from '../formats/feed/parseFeed.js';
import { AppError } from '../i18n/AppError.js';
import { judgeAnswer, outcomeOfStatus } from '../rules/answers.js';
import { isMediaAddress, isMediaType } from '../text/addresses.js';
import { readFeed } from './feeds/fetchFeed.js';
import { withYielding } from './yielding.js';

const OUTCOME_OF_ERROR = {
  offline: Outcome.NO_CONNECTION,
  unreachable: Outcome.LOAD_FAILED,
  media: Outcome.MEDIA,
  binary: Outcome.BINARY,
};

/** The document at `url` (see formats/documents.js), with its final `url`. Every failure is an outcome. */
export async function fetchDocument(app, url) {
  try {
    return await readDocument(app, url, await requestDocument(app.signal, url));
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    app.log.error(`fetching ${url}`, error);
    return { outcome: OUTCOME_OF_ERROR[error.code] ?? Outcome.TOO_LARGE };
  }
}

export async function requestDocument(http, url) {
  if (isMediaAddress(url)) throw new AppError('media');
  return http.get(url, {
    headers: { Accept: 'text/html, */*;q=0.8' },
    openingBytes: OPENING_BYTES,
    maxBytes,
    timeLimit: DOCUMENT_TIME_LIMIT,
  });
}

function maxBytes(contentType, opening) {
  if (isMediaType(contentType)) throw new AppError('media');
  const format = !/^image\//i.test(contentType) && detectFormat(opening);
  if (!format) throw new AppError('binary');
  return format.maxBytes;
}

/** What the `response` to a request for `url` holds. */
export async function readDocument(app, url, response) {
  const { ok, status, bytes, contentType } = response;
  if (!ok) {
    app.log.error(`fetching ${url}`, new Error(`HTTP ${status}`));
    return { outcome: outcomeOfStatus(status), url: response.url };
  }
  const format = detectFormat(bytes);
  const feed = format.type.startsWith('text/') && mayBeFeed(bytes) && readFeed(app, response);
  if (feed) return { outcome: Outcome.FEED, title: feed.title, feed, url: response.url };

  const onProgress = withYielding(app.clock);
  const document = await format.read(bytes, { url: response.url, contentType, onProgress });
  return { ...judgeAnswer(url, response, document), url: response.url };
}
