import { POST_LIFETIME } from '../../config/limits.js';
import { DAY } from '../../config/time.js';
import {
  findArticlesAt,
  insertArticles,
  retitleArticle,
  updateArticle,
} from '../../database/articles.js';
import { findPostsAt, insertPosts, syncPostStates } from '../../database/posts.js';
import { readSeenKeys, writeSeenKeys } from '../../database/seenEntries.js';
import { findSite, updateSite } from '../../database/sites.js';
import { obstacleOf } from '../../rules/fullText.js';
import { findUnseen, storyKey } from '../../rules/identity.js';
import { addressKey, hostOf } from '../../text/addresses.js';
import { tidyName } from '../../text/words.js';
import { storeContent } from '../fullText.js';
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

// A post whose link is already in the Library becomes that same item, so it is heard only once.
async function joinWithLibrary(db, posts) {
  const urlKeys = posts.map(({ urlKey }) => urlKey);
  const taken = new Set((await findPostsAt(db, urlKeys)).map(({ id }) => id));
  const saves = (await findArticlesAt(db, urlKeys)).filter(({ id }) => !taken.has(id));
  const unclaimed = new Map(
    saves.map((save) => [save.kind === 'web' ? addressKey(save.url) : storyKey(save), save]),
  );
  const joined = [];
  for (const post of posts) {
    // Different posts can share a link, so a saved post must have the same title too.
    const key = unclaimed.size === 0 || unclaimed.has(post.urlKey) ? post.urlKey : storyKey(post);
    const save = unclaimed.get(key) ?? saves.find(({ id }) => id === post.id);
    unclaimed.delete(key);
    joined.push(save ? await join(db, post, save) : post);
  }
  return joined;
}

// The save's own text stays. If it has none to play, the feed's takes its place.
async function join(db, post, save) {
  const takesFeedText = obstacleOf(save) && post.text;
  const { fetchState, readState, wordCount, textLength, text } = takesFeedText ? post : save;
  const content = { fetchState, readState, wordCount, textLength, text };
  if (takesFeedText) {
    await storeContent(db, save.id, content);
    await updateArticle(db, save.id, { kind: 'savedPost' });
    await retitleArticle(db, { ...save, title: post.title });
  }
  return { ...post, ...content, id: save.id };
}
