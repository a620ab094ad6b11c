import { MAX_FEED_BYTES } from '../../config/limits.js';
import { parseFeed } from '../../formats/feed/parseFeed.js';

const ACCEPT = 'application/rss+xml, application/atom+xml, application/feed+json, */*;q=0.8';
const SAFE_HEADER_VALUE = /^[ -~]{1,500}$/;

export function requestFeed(app, { feedUrl, etag, lastModified }) {
  const headers = { Accept: ACCEPT };
  if (SAFE_HEADER_VALUE.test(etag ?? '')) headers['If-None-Match'] = etag;
  if (SAFE_HEADER_VALUE.test(lastModified ?? '')) headers['If-Modified-Since'] = lastModified;
  return app.http.get(feedUrl, { headers, maxBytes: () => MAX_FEED_BYTES });
}

/** The whole feed in a response, or null. `text` is its body, if that is already decoded. */
export function readFeed(response, text) {
  try {
    return parseFeed(text ?? response.text(), response.url);
  } catch {
    return null;
  }
}
