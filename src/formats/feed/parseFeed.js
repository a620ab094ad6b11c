import { MAX_FEED_BYTES } from '../../config/limits.js';
import { resolveAddress } from '../../text/addresses.js';
import { refuseIfLarger } from '../../text/bytes.js';
import { decodeText } from '../../text/decoding.js';
import { runSteps } from '../../text/steps.js';
import { parseJsonFeed } from './jsonFeed.js';
import { parseXmlFeed } from './xmlFeed.js';

const OPENING_BYTES = 20_000;

/** A quick test that every feed passes and few pages do. */
export function mayBeFeed(bytes) {
  return /<(?:\w+:)?(?:rss|feed|rdf)\b|^\s*\{/i.test(decodeText(bytes.subarray(0, OPENING_BYTES)));
}

/**
 * RSS, Atom or JSON Feed as `{ title, homeUrl, icon, entries }`. Each entry is `{ guid, url, title,
 * publishedAt, author, image, linkedUrl, hasMedia, isEpisode, hasOnlySummary, bodySample,
 * readMarkup }`; its body is decoded only when asked for. Throws an AppError for anything but a
 * whole feed.
 */
export const parseFeed = (text, feedUrl) => runSteps(parseFeedSteps(text, feedUrl));

export function* parseFeedSteps(text, feedUrl) {
  refuseIfLarger(text.length, MAX_FEED_BYTES);
  yield 0;
  return yield* /^\s*\{/.test(text)
    ? parseJsonFeed(text.trim(), feedUrl)
    : parseXmlFeed(text, resolveAddress(feedUrl));
}
