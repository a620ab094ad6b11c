import { POST_LIFETIME } from '../../config/limits.js';
import { DAY } from '../../config/time.js';
import { insertArticles } from '../../database/articles.js';
import { insertPosts, syncPostStates } from '../../database/posts.js';
import { readSeenKeys, writeSeenKeys } from '../../database/seenEntries.js';
import { findSite, updateSite } from '../../database/sites.js';
import { findUnseen } from '../../rules/identity.js';
import { hostOf } from '../../text/addresses.js';
import { tidyName } from '../../text/words.js';
import { joinWithLibrary } from './joinWithLibrary.js';
import { dateOfEntry, toPost } from './toPost.js';

/** Adds a feed's new entries as posts, together with the site's `checkFields` or not at all. */
export function storeFeed(app, siteId, feed, checkFields) {
  const now = app.clock.now();
  return app.db.transaction(async (db) => {
    const stored = await findSite(db, siteId);
    if (!stored) return;
    const site = { ...stored, ...namesFrom(feed, stored) };
    const { unseen, keysToRemember } = findUnseen(feed.entries, await readSeenKeys(db, siteId));
    const oldest = oldestWanted(site, now);
    const posts = unseen
      .filter(({ entry }) => dateOfEntry(entry, now) > oldest)
      .map(({ entry, key }) => toPost(entry, key, site, now))
      .filter(Boolean);

    if (posts.length > 0) await addPosts(db, site, await joinWithLibrary(db, posts), now);
    await writeSeenKeys(db, siteId, keysToRemember);
    const newestPostAt = unseen.reduce(
      (newest, { entry }) => Math.max(newest, dateOfEntry(entry, now)),
      site.newestPostAt,
    );
    const { title, homeUrl } = site;
    await updateSite(db, siteId, { ...checkFields, title, homeUrl, newestPostAt });
  });
}

// A title from the directory or an OPML file is usually tidier than the feed's own.
function namesFrom(feed, site) {
  const isUnnamed = site.title === hostOf(site.feedUrl);
  return {
    title: (isUnnamed && tidyName(feed.title)) || site.title,
    homeUrl: feed.homeUrl ?? site.homeUrl,
  };
}

// Save every post also wants what grew old since the last check. Some feeds date by the day only.
function oldestWanted(site, now) {
  const sinceLastCheck = (site.lastSuccessAt ?? site.followedAt) - DAY;
  return Math.min(now - POST_LIFETIME, site.saveEvery ? sinceLastCheck : now);
}

async function addPosts(db, site, posts, now) {
  await insertPosts(
    db,
    posts.filter(({ expiresAt }) => expiresAt > now),
  );
  if (site.saveEvery) {
    const copy = { kind: 'savedPost', siteName: site.title, date: now };
    await insertArticles(
      db,
      posts.map((post) => ({ ...post, ...copy })),
    );
  }
  await syncPostStates(
    db,
    posts.map(({ id }) => id),
  );
}
