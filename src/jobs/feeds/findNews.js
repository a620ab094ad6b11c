import { POST_LIFETIME } from '../../config/limits.js';
import { DAY } from '../../config/time.js';
import { surveyFeed } from '../../rules/feedSurvey.js';
import { findUnseen } from '../../rules/unseenEntries.js';
import { hostOf } from '../../text/addresses.js';
import { tidyName } from '../../text/words.js';
import { toPost } from './toPost.js';

const SAMPLE_POSTS = 4;
const POSTS_PER_BATCH = 100;

/**
 * What is new in a site's feed, as `{ posts, laterBatches, samples, newKeys }`, and the site's new
 * `fields`. So that a huge feed's posts are never all held, each later batch is the steps to its own.
 */
export function* findNews(app, stored, { seenKeys, feed, check }) {
  const names = namesFrom(feed, stored);
  const site = { ...stored, ...names };
  // This phone's clock may be behind.
  const now = Math.max(app.clock.now(), site.confirmedAt);
  // An entry with no date, or a future one, is dated when it is first seen.
  const dateOf = ({ entry }) => Math.min(entry.publishedAt ?? now, now);
  const isWanted = (found) => dateOf(found) > oldestWanted(site, now);

  const { unseen, remember } = yield* findUnseen(feed.entries, seenKeys);
  const wanted = unseen.filter(isWanted);
  const survey = wanted.length > 0 && (yield* surveyFeed(site, feed.entries));
  function* toPosts(list) {
    const posts = [];
    for (const found of list) {
      const post = yield* toPost(app, found, site, survey);
      if (post) posts.push(Object.assign(post, { listedAt: dateOf(found) }));
    }
    return posts;
  }
  const posts = yield* toPosts(wanted.slice(0, POSTS_PER_BATCH));
  const laterBatches = [];
  for (let from = POSTS_PER_BATCH; from < wanted.length; from += POSTS_PER_BATCH)
    laterBatches.push(toPosts(wanted.slice(from, from + POSTS_PER_BATCH)));
  // A few older entries show what a site says in every post, even if it seldom posts.
  const older = posts.length > 0 ? unseen.filter((found) => !isWanted(found)) : [];
  const samples = yield* toPosts(older.slice(0, Math.max(0, SAMPLE_POSTS - posts.length)));

  const latest = (times, known) => times.reduce((a, b) => Math.max(a, b), known);
  const pastDates = unseen.map(({ entry }) => entry.publishedAt).filter((date) => date <= now);
  const confirmedAt = latest(pastDates, check.confirmedAt);
  const newestPostAt = latest(unseen.map(dateOf), site.newestPostAt);
  // What only this phone's clock calls too old is looked at again next time.
  const isInDoubt = (found) => !isWanted(found) && dateOf(found) > confirmedAt - POST_LIFETIME;
  return {
    posts,
    laterBatches,
    samples,
    newKeys: remember(unseen.filter(isInDoubt)),
    fields: { ...check, ...names, newestPostAt, confirmedAt },
  };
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
