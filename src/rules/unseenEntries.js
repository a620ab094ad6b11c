import { addressKey } from '../text/addresses.js';
import { fingerprint } from '../text/fingerprint.js';
import { forEachInSteps, mapInSteps } from '../text/steps.js';

// Caches sometimes serve an older or empty copy of a feed, so keys outlive their listing a while.
const UNLISTED_KEYS_KEPT = 600;

/**
 * Tells a feed's new entries from those met before, as `{ unseen: [{ entry, key }], remember }`.
 * An entry is known by its guid and also by its link and title, so it stays the same post when
 * either changes. `remember(skipped)` gives the records to pass as `seenRecords` next time, less
 * those of the `skipped` entries. A record is a key, and then the dates and texts seen under it.
 */
export function* findUnseen(entries, seenRecords) {
  const seen = new Map(
    yield* mapInSteps(seenRecords, (record) => [record.split(' ', 1)[0], record]),
  );
  const reusedGuids = findReusedGuids(entries);
  const listed = new Map();
  const unseen = [];
  yield* forEachInSteps(entries, (entry) => {
    const { guidKey, linkKey, marks } = identify(entry, reusedGuids);
    const namesake = `${seen.get(linkKey) ?? ''}${listed.get(linkKey) ?? ''}`;
    // A daily post can keep its link and title. Its guid, date and text are then all new.
    const isReissue =
      guidKey && namesake.includes(' ') && !marks.some((mark) => namesake.includes(mark));
    const isKnown = seen.has(guidKey) || listed.has(guidKey) || (namesake && !isReissue);
    if (!isKnown)
      unseen.push({ entry, key: guidKey ?? linkKey, ownKeys: [guidKey, !namesake && linkKey] });
    if (guidKey) listed.set(guidKey, guidKey);
    if (linkKey) listed.set(linkKey, (listed.get(linkKey) ?? linkKey) + marks.join(''));
  });

  function remember(skipped) {
    for (const { ownKeys } of skipped) ownKeys.forEach((key) => listed.delete(key));
    const unlisted = [...seen].filter(([key]) => !listed.has(key)).map(([, record]) => record);
    const kept = Math.max(UNLISTED_KEYS_KEPT, seen.size - listed.size);
    return [...listed.values(), ...unlisted.slice(0, kept)];
  }

  return { unseen, remember };
}

function identify({ guid, url, title, publishedAt, bodySample, readMarkup }, reusedGuids) {
  const guidKey = guid && !reusedGuids.has(guid) ? fingerprint(`guid ${guid}`) : null;
  if (!url)
    return {
      guidKey,
      linkKey: guidKey ? null : fingerprint(`text ${title || readMarkup()}`),
      marks: [],
    };
  // Short notes often share a day's page, and differ only in the fragment.
  const [page, fragment = ''] = url.split('#');
  const linkKey = fingerprint(`link ${addressKey(page)}#${fragment} ${title}`);
  return { guidKey, linkKey, marks: [` ${publishedAt}`, ` ${fingerprint(bodySample)}`] };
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
