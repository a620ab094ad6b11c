import { MAX_FEED_BYTES } from '../../config/limits.js';
import { resolveAddress } from '../../text/addresses.js';
import { refuseIfLarger } from '../../text/bytes.js';
import { parseJsonFeed } from './jsonFeed.js';
import { parseXmlFeed } from './xmlFeed.js';

const OPENING_LENGTH = 20_000;

/** A quick test that every feed passes and few pages do. */
export function mayBeFeed(text) {
  return /<(?:\w+:)?(?:rss|feed|rdf)\b|^\s*\{/i.test(text.slice(0, OPENING_LENGTH));
}

/**
 * RSS, Atom or JSON Feed as `{ title, homeUrl, entries }`. Each entry is
 * `{ guid, url, title, publishedAt, hasMedia, readMarkup }`; its body is decoded only when asked
 * for. Throws an AppError for anything but a whole feed.
 */
export function parseFeed(text, feedUrl) {
  refuseIfLarger(text.length, MAX_FEED_BYTES);
  return /^\s*\{/.test(text)
    ? parseJsonFeed(text.trim(), feedUrl)
    : parseXmlFeed(text, resolveAddress(feedUrl));
}
