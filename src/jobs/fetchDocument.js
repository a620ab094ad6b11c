import { MAX_FEED_BYTES, MAX_PDF_BYTES } from '../config/limits.js';
import { readPage } from '../formats/article/readPage.js';
import { mayBeFeed } from '../formats/feed/parseFeed.js';
import { isPdf, readPdf } from '../formats/pdf/readPdf.js';
import { AppError } from '../i18n/AppError.js';
import { hostOf, isMediaAddress, isMediaType } from '../text/addresses.js';
import { readFeed } from './feeds/fetchFeed.js';
import { withYielding } from './yielding.js';

const STATE_OF_STATUS = { 401: 'paywall', 402: 'paywall', 404: 'gone', 410: 'gone' };
const SIGN_IN_WORDS = /wi-?fi|wlan|hotspot|captive|guest network|internet access/i;

/** The article at `url`, as `{ state, title?, siteName?, text? }`. Every failure is a state. */
export async function fetchDocument(app, url) {
  if (isMediaAddress(url)) return { state: 'media' };
  try {
    const response = await requestDocument(app, url);
    const document = response && (await readDocument(app, response));
    return !document || isSignInPage(url, response, document)
      ? { state: 'noConnection' }
      : document;
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return { state: error.code === 'media' ? 'media' : 'tooLarge' };
  }
}

// Public Wi-Fi sends every plain http request to a page of its own, which says nothing of the link.
function isSignInPage(url, response, { state }) {
  if (state !== 'tooShort' || !url.startsWith('http:')) return false;
  return (
    hostOf(response.url) !== hostOf(url) ||
    (response.url.startsWith('http:') && SIGN_IN_WORDS.test(response.text()))
  );
}

/** The response, or null when the site can't be reached. */
export async function requestDocument(app, url) {
  try {
    return await app.http.get(url, {
      headers: { Accept: 'text/html, */*;q=0.8' },
      maxBytes,
      isPatient: true,
    });
  } catch (error) {
    if (error.code === 'unreachable') return null;
    throw error;
  }
}

function maxBytes(contentType) {
  if (isMediaType(contentType)) throw new AppError('media');
  return /^text\/|xml|json/i.test(contentType) ? MAX_FEED_BYTES : MAX_PDF_BYTES;
}

export async function readDocument(app, response) {
  if (!response.ok) return { state: STATE_OF_STATUS[response.status] ?? 'loadFailed' };
  if (isPdf(response.bytes)) return readPdf(response.bytes, { onPage: withYielding(app.clock) });
  if (/^image\//i.test(response.contentType)) return { state: 'tooShort' };
  const text = response.text();
  const feed = mayBeFeed(text) && readFeed(response, text);
  return feed ? { state: 'feed', title: feed.title, feed } : readPage(text, response.url);
}
