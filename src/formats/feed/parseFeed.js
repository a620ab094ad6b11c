import { MAX_FEED_BYTES } from '../../config/limits.js';
import { refuseIfLarger } from '../sizeLimit.js';
import { parseJsonFeed } from './jsonFeed.js';
import { parseXmlFeed } from './xmlFeed.js';

/**
 * RSS, Atom or JSON Feed as `{ title, homeUrl, entries }`. Each entry is
 * `{ guid, url, title, publishedAt, hasMedia, readMarkup }`; its body is decoded only when asked
 * for. Throws an AppError for anything but a whole feed.
 */
export function parseFeed(text, feedUrl) {
  refuseIfLarger(text.length, MAX_FEED_BYTES);
  return /^\s*\{/.test(text) ? parseJsonFeed(text.trim(), feedUrl) : parseXmlFeed(text, feedUrl);
}
