import { writeDeletions } from '../../database/deletions.js';
import { writeIcon } from '../../database/pictures.js';
import { deleteSite, insertSites, listSites } from '../../database/sites.js';
import { idOfAddress } from '../../rules/identity.js';
import { siteAt } from '../../rules/siteAddress.js';
import { hostOf } from '../../text/addresses.js';
import { splitLogin } from '../../text/logins.js';
import { tidyName } from '../../text/words.js';
import { atomic } from '../atomic.js';

/** The followed site that any of `feedUrls` belongs to. */
export async function findFollowed(app, feedUrls) {
  const sites = await listSites(app.db);
  return feedUrls.map((feedUrl) => siteAt(sites, feedUrl)).find(Boolean);
}

export function toSite({ homeUrl, title, topic, group, ...feed }, followedAt) {
  const { url: feedUrl, login } = splitLogin(feed.feedUrl);
  return {
    id: idOfAddress(feedUrl),
    feedUrl,
    login: login ?? feed.login,
    homeUrl: splitLogin(homeUrl ?? feedUrl).url,
    title: tidyName(title ?? '') || hostOf(feedUrl),
    topic,
    groupName: group ?? null,
    followedAt,
  };
}

/** Stores those of `sites` that aren't followed under any address, and returns their number. */
export async function addSites({ db }, sites) {
  const moved = (await listSites(db)).filter(
    ({ id, feedUrl, redirectUrl }) => redirectUrl || id !== idOfAddress(feedUrl),
  );
  return insertSites(
    db,
    sites.filter(({ feedUrl }) => !siteAt(moved, feedUrl)),
  );
}

/** Follows `{ feedUrl, title?, homeUrl?, topic?, icon? }` at once, with no request, and returns the site. */
export async function followSite(app, feed) {
  const site = toSite(feed, app.clock.now());
  await addSites(app, [site]);
  if (feed.icon) await writeIcon(app.db, site.homeUrl, feed.icon);
  return site;
}

export const unfollowSite = atomic(async ({ db, clock }, id) => {
  await deleteSite(db, id);
  await writeDeletions(db, [{ key: id, deletedAt: clock.now() }]);
});
