import { Outcome } from '../../config/outcomes.js';
import { listMostSavedHosts } from '../../database/saves.js';
import { listSites } from '../../database/sites.js';
import { AppError } from '../../i18n/AppError.js';
import { hostOf, resolveAddress } from '../../text/addresses.js';
import { requestPage } from '../fetchDocument.js';
import { findFeedOfPage } from './discoverFeed.js';

const SUGGESTED = 5;
const HOSTS_TRIED = 20;

/**
 * The feeds of the hosts that the listener saves from most and does not follow yet.
 * `onFound(feeds)` is given those found so far, whenever they change.
 */
export async function findSuggestions(app, onFound) {
  onFound?.([]);
  if (!(await app.network.isOnline())) throw new AppError('offline');
  const homes = await listHomePages(app);
  const feedsByRank = [];
  const found = () => feedsByRank.filter(Boolean);
  let tried = 0;
  let hasFailures = false;

  // One search for each suggestion, which tries host after host until it has a feed.
  async function findOne() {
    while (tried < homes.length) {
      const rank = (tried += 1) - 1;
      const feed = await findFeedOfHome(app, homes[rank]).catch(app.log.caught('suggesting'));
      hasFailures ||= feed === undefined;
      if (!feed || feed.isFollowed || found().some(({ feedUrl }) => feedUrl === feed.feedUrl))
        continue;
      feedsByRank[rank] = feed;
      return onFound?.(found());
    }
  }

  await Promise.all(Array.from({ length: SUGGESTED }, findOne));
  if (hasFailures && found().length === 0) throw new AppError('hostsUnreachable');
  return found();
}

async function listHomePages({ db }) {
  const followed = new Set((await listSites(db)).map(({ homeUrl }) => hostOf(homeUrl)));
  return (await listMostSavedHosts(db, HOSTS_TRIED + followed.size))
    .filter((url) => !followed.has(hostOf(url)))
    .map((url) => resolveAddress('/', url))
    .filter(Boolean)
    .slice(0, HOSTS_TRIED);
}

async function findFeedOfHome(app, url) {
  const page = await requestPage(app, url);
  const feed = await findFeedOfPage(app, page);
  if (!feed && page.outcome === Outcome.LOAD_FAILED) throw new AppError('unreachable');
  return feed;
}
