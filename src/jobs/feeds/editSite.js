import { listItemsOfSite, updateNames } from '../../database/items.js';
import { findSite, updateSite } from '../../database/sites.js';
import { AppError } from '../../i18n/AppError.js';
import { tidyName } from '../../text/words.js';
import { atomic } from '../atomic.js';
import { lookUpLink } from '../lookUpLink.js';
import { findFeedOfPage } from './discoverFeed.js';
import { findFollowed } from './follow.js';

export const changeSite = ({ db, clock }, id, fields) =>
  updateSite(db, id, { ...fields, changedAt: clock.now() });

/** The posts and saves that go by the site's name take the new one. */
export const renameSite = atomic(async (app, id, typed) => {
  const title = tidyName(typed.trim());
  if (!title) throw new AppError('nameMissing');
  const site = await findSite(app.db, id);
  await changeSite(app, id, { title });
  for (const item of await listItemsOfSite(app.db, site))
    await updateNames(app.db, { ...item, siteName: title });
});

/** Moves a site to the feed at a typed address. Its posts and settings stay. */
export async function changeAddress(app, id, typed) {
  const link = await lookUpLink(app, typed, { exceptSiteId: id });
  if (link.page && !link.page.url) throw new AppError(link.isOffline ? 'offline' : 'unreachable');
  if (link.page?.needsLogin) throw new AppError('needsLogin');
  const feed = link.feed ?? (await findFeedOfPage(app, { ...link.page, access: link }));
  if (!feed) throw new AppError('notAFeed');
  const other = await findFollowed(app, [feed.feedUrl]);
  if (other && other.id !== id) throw new AppError('alreadyFollowing');
  const unchecked = {
    etag: null,
    lastModified: null,
    lastCheckedAt: null,
    retryAt: null,
    redirectUrl: null,
  };
  await changeSite(app, id, { ...unchecked, feedUrl: feed.feedUrl, login: feed.login ?? null });
}
