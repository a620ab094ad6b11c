import { listMostSavedHosts } from '../../database/articles.js';
import { listSites } from '../../database/sites.js';
import { AppError } from '../../i18n/AppError.js';
import { hostOf, resolveAddress } from '../../text/addresses.js';
import { fetchDocument } from '../fetchDocument.js';
import { findFeedOfPage } from './discoverFeed.js';

const SUGGESTED = 5;
const HOSTS_TRIED = 20;

/** The feeds of the hosts that the listener saves from most and does not follow yet. */
export async function findSuggestions(app) {
  if (!(await app.network.isOnline())) throw new AppError('offline');
  const followed = new Set((await listSites(app.db)).map(({ homeUrl }) => hostOf(homeUrl)));
  const homes = (await listMostSavedHosts(app.db, HOSTS_TRIED + followed.size))
    .filter((url) => !followed.has(hostOf(url)))
    .map((url) => resolveAddress('/', url))
    .filter(Boolean)
    .slice(0, HOSTS_TRIED);

  const found = new Map();
  while (found.size < SUGGESTED && homes.length > 0) {
    const batch = homes.splice(0, SUGGESTED - found.size);
    for (const feed of await Promise.all(batch.map((url) => findFeedOfHome(app, url)))) {
      if (feed && !feed.isFollowed) found.set(feed.feedUrl, feed);
    }
  }
  return [...found.values()];
}

async function findFeedOfHome(app, url) {
  const { state, feeds } = await fetchDocument(app, url);
  return state === 'noConnection' ? null : findFeedOfPage(app, { url, state, feeds });
}
