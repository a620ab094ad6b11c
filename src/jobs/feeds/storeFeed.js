import { POST_LIFETIME } from '../../config/limits.js';
import { DAY } from '../../config/time.js';
import { writeIcon } from '../../database/pictures.js';
import { readSeenKeys, writeSeenKeys } from '../../database/seenEntries.js';
import { findSite, updateSite } from '../../database/sites.js';
import { surveyFeed } from '../../rules/feedSurvey.js';
import { findUnseen } from '../../rules/unseenEntries.js';
import { hostOf } from '../../text/addresses.js';
import { tidyName } from '../../text/words.js';
import { atomic } from '../atomic.js';
import { learnRepeatedLines } from '../repeatedLines.js';
import { addPosts } from './addPosts.js';
import { toPost } from './toPost.js';

const SAMPLE_POSTS = 4;

/** Adds a feed's new entries as posts, together with the site's `checkFields` or not at all. */
export const storeFeed = atomic(async (app, siteId, feed, checkFields) => {
  const { db } = app;
  const stored = await findSite(db, siteId);
  if (!stored) return;
  const site = { ...stored, ...namesFrom(feed, stored) };
  // This phone's clock may be behind.
  const now = Math.max(app.clock.now(), site.confirmedAt);
  // An entry with no date, or a future one, is dated when it is first seen.
  const dateOf = ({ entry }) => Math.min(entry.publishedAt ?? now, now);
  const isWanted = (found) => dateOf(found) > oldestWanted(site, now);

  const { unseen, remember } = findUnseen(feed.entries, await readSeenKeys(db, siteId));
  const wanted = unseen.filter(isWanted);
  const survey = wanted.length > 0 && surveyFeed(site, feed.entries);
  const posts = wanted.flatMap((found) => {
    const post = toPost(app, found, site, survey);
    return post ? { ...post, listedAt: dateOf(found) } : [];
  });
  if (posts.length > 0) {
    // A few older entries show what a site says in every post, even if it seldom posts.
    const older = unseen
      .filter((found) => !isWanted(found))
      .slice(0, Math.max(0, SAMPLE_POSTS - posts.length));
    const samples = older.flatMap((found) => toPost(app, found, site, survey) ?? []);
    const skipRepeated = await learnRepeatedLines(app, site.homeUrl, [...posts, ...samples]);
    await addPosts(
      app,
      site,
      posts.map((post) => ({ ...post, content: skipRepeated(post.content) })),
    );
  }

  if (feed.icon) await writeIcon(db, site.homeUrl, feed.icon, { isFallback: true });
  const latest = (times, known) => times.reduce((a, b) => Math.max(a, b), known);
  const pastDates = unseen.map(({ entry }) => entry.publishedAt).filter((date) => date <= now);
  const confirmedAt = latest(pastDates, checkFields.confirmedAt);
  // What only this phone's clock calls too old is looked at again next time.
  const isInDoubt = (found) => !isWanted(found) && dateOf(found) > confirmedAt - POST_LIFETIME;
  await writeSeenKeys(db, siteId, remember(unseen.filter(isInDoubt)));
  await updateSite(db, siteId, {
    ...checkFields,
    title: site.title,
    homeUrl: site.homeUrl,
    newestPostAt: latest(unseen.map(dateOf), site.newestPostAt),
    confirmedAt,
  });
});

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
