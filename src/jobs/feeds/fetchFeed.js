import { FEED_TIME_LIMIT, MAX_FEED_BYTES } from '../../config/limits.js';
import { parseFeedSteps } from '../../formats/feed/parseFeed.js';
import { authorization } from '../../text/logins.js';
import { runStepsYielding } from '../../text/steps.js';
import { withYielding } from '../yielding.js';

const ACCEPT = 'application/rss+xml, application/atom+xml, application/feed+json, */*;q=0.8';
const SAFE_HEADER_VALUE = /^[ -~]{1,500}$/;

export function requestFeed(http, { feedUrl, login, etag, lastModified }, signal) {
  const headers = { Accept: ACCEPT, ...authorization(login) };
  if (SAFE_HEADER_VALUE.test(etag ?? '')) headers['If-None-Match'] = etag;
  if (SAFE_HEADER_VALUE.test(lastModified ?? '')) headers['If-Modified-Since'] = lastModified;
  return http.get(feedUrl, {
    headers,
    maxBytes: () => MAX_FEED_BYTES,
    timeLimit: FEED_TIME_LIMIT,
    signal,
  });
}

/** The whole feed in the `text` that came from `url`, or null. */
export function readFeed({ clock, log }, text, url, letOthersIn = withYielding(clock)) {
  return runStepsYielding(parseFeedSteps(text, url), letOthersIn).catch(
    log.caught(`reading the feed ${url}`, null),
  );
}
