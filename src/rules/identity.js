import { addressKey } from '../text/addresses.js';
import { fingerprint } from '../text/fingerprint.js';

// Caches sometimes serve an older or empty copy of a feed, so keys outlive their listing a while.
const UNLISTED_KEYS_KEPT = 600;

export const siteIdOf = (feedUrl) => fingerprint(addressKey(feedUrl));

/** Equal for one story wherever it is listed, such as in two of a newspaper's feeds. */
export const storyKey = ({ id, url, title }) => (url ? `${addressKey(url)} ${title}` : id);

/** The first of each story among `items`. */
export function withoutRepeats(items) {
  const met = new Set();
  return items.filter((item) => {
    const isRepeat = met.has(item.id) || met.has(storyKey(item));
    met.add(item.id).add(storyKey(item));
    return !isRepeat;
  });
}

/**
 * Tells a feed's new entries from those met before. An entry is known by its guid and also by its
 * link and title, so it stays the same post when either changes.
 */
export function findUnseen(entries, seenKeys) {
  const seen = new Set(seenKeys);
  const listed = new Set();
  const reusedGuids = findReusedGuids(entries);
  const unseen = [];
  for (const entry of entries) {
    const keys = keysOf(entry, reusedGuids);
    if (!keys.some((key) => seen.has(key) || listed.has(key))) unseen.push({ entry, key: keys[0] });
    for (const key of keys) listed.add(key);
  }
  const unlisted = seenKeys.filter((key) => !listed.has(key)).slice(0, UNLISTED_KEYS_KEPT);
  return { unseen, keysToRemember: [...listed, ...unlisted] };
}

function keysOf({ guid, url, title, readMarkup }, reusedGuids) {
  const names = [];
  if (guid && !reusedGuids.has(guid)) names.push(`guid ${guid}`);
  // Short notes often share a day's page, and differ only in the fragment.
  if (url) names.push(`link ${addressKey(url)}#${url.split('#')[1] ?? ''} ${title}`);
  if (names.length === 0) names.push(`text ${title || readMarkup()}`);
  return names.map(fingerprint);
}

// Some generators give every entry the same guid.
function findReusedGuids(entries) {
  const titles = new Map();
  const reused = new Set();
  for (const { guid, title } of entries) {
    if (titles.has(guid) && titles.get(guid) !== title) reused.add(guid);
    titles.set(guid, title);
  }
  return reused;
}
