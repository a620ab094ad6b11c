import { MIN_FULL_POST_WORDS, POST_LIFETIME } from '../../config/limits.js';
import { markupToText } from '../../formats/article/markupToText.js';
import { t } from '../../i18n/index.js';
import { isSummary } from '../../rules/fullText.js';
import { addressKey, isMediaAddress, mayFollowLink } from '../../text/addresses.js';
import { fingerprint } from '../../text/fingerprint.js';
import { excerpt, measure, tidyName } from '../../text/words.js';

const SUMMARY_LENGTH = 220;
const BORROWED_TITLE_LENGTH = 70;

/** An entry with no date, or a future one, is dated when it is first seen. */
export function dateOfEntry({ publishedAt }, now) {
  return Math.min(publishedAt ?? now, now);
}

/** A feed entry as a post, or null when there is nothing in it to read. */
export function toPost(entry, key, site, now) {
  const url = entry.url && mayFollowLink(entry.url, site.feedUrl) ? entry.url : null;
  const body = measure(readBody(entry));
  const isMedia = entry.hasMedia || (url && isMediaAddress(url));
  if ((isMedia && body.wordCount < MIN_FULL_POST_WORDS) || (!url && !body.text)) return null;

  const publishedAt = dateOfEntry(entry, now);
  return {
    id: fingerprint(`${site.id} ${key}`),
    siteId: site.id,
    guid: entry.guid,
    url,
    urlKey: url && addressKey(url),
    title: tidyName(entry.title) || excerpt(body.text, BORROWED_TITLE_LENGTH) || t('item.untitled'),
    publishedAt,
    expiresAt: publishedAt + POST_LIFETIME,
    summary: excerpt(body.text, SUMMARY_LENGTH),
    state: 'new',
    fetchState: url && isSummary(body) ? 'pending' : 'full',
    // Judging the language is slow, so it waits until the post is opened or queued.
    readState: 'pending',
    ...body,
  };
}

// A body past our limits costs its own text, never the feed.
function readBody(entry) {
  try {
    return markupToText(entry.readMarkup());
  } catch {
    return '';
  }
}
