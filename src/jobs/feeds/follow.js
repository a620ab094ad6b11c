import { findSites, insertSites } from '../../database/sites.js';
import { siteIdOf } from '../../rules/identity.js';
import { hostOf } from '../../text/addresses.js';
import { tidyName } from '../../text/words.js';

export async function isFollowing(app, feedUrls) {
  return (await findSites(app.db, feedUrls.map(siteIdOf))).length > 0;
}

export function toSite({ feedUrl, homeUrl, title, topic, playFirst, saveEvery }, followedAt) {
  return {
    id: siteIdOf(feedUrl),
    feedUrl,
    homeUrl: homeUrl ?? feedUrl,
    title: tidyName(title ?? '') || hostOf(feedUrl),
    topic,
    playFirst: Boolean(playFirst),
    saveEvery: Boolean(saveEvery),
    followedAt,
  };
}

/** Follows `{ feedUrl, title?, homeUrl?, topic? }` at once, with no request, and returns the site. */
export async function followSite(app, feed) {
  const site = toSite(feed, app.clock.now());
  await insertSites(app.db, [site]);
  return site;
}
