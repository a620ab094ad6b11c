import { writeDeletions } from '../../database/deletions.js';
import { deleteSite, findSites, insertSites } from '../../database/sites.js';
import { idOfAddress } from '../../rules/identity.js';
import { hostOf } from '../../text/addresses.js';
import { tidyName } from '../../text/words.js';
import { atomic } from '../atomic.js';

/** The followed site that any of `feedUrls` belongs to. */
export async function findFollowed(app, feedUrls) {
  return (await findSites(app.db, feedUrls.map(idOfAddress)))[0];
}

export function toSite({ feedUrl, homeUrl, title, topic }, followedAt) {
  return {
    id: idOfAddress(feedUrl),
    feedUrl,
    homeUrl: homeUrl ?? feedUrl,
    title: tidyName(title ?? '') || hostOf(feedUrl),
    topic,
    followedAt,
  };
}

/** Follows `{ feedUrl, title?, homeUrl?, topic? }` at once, with no request, and returns the site. */
export async function followSite(app, feed) {
  const site = toSite(feed, app.clock.now());
  await insertSites(app.db, [site]);
  return site;
}

export const unfollowSite = atomic(async ({ db, clock }, id) => {
  await deleteSite(db, id);
  await writeDeletions(db, [{ key: id, deletedAt: clock.now() }]);
});
