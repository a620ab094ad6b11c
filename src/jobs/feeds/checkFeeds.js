import { deleteExpiredPosts } from '../../database/posts.js';
import { findSite, listSites, updateSite } from '../../database/sites.js';
import { retryTime } from '../../rules/siteHealth.js';
import { readFeed, requestFeed } from './fetchFeed.js';
import { storeFeed } from './storeFeed.js';

/** Expires old posts and checks every feed. A second call joins the one that is running. */
export function checkAllFeeds(app) {
  return app.once('refresh', async () => {
    await deleteExpiredPosts(app.db, app.clock.now());
    // Longest unchecked first, since the system may end a background refresh early.
    const sites = (await listSites(app.db)).sort((a, b) => a.lastCheckedAt - b.lastCheckedAt);
    await checkSites(app, sites);
  });
}

/** Gives newly followed sites their first check. */
export async function checkUncheckedSites(app) {
  const sites = await listSites(app.db);
  await checkSites(
    app,
    sites.filter(({ lastCheckedAt }) => lastCheckedAt === null),
  );
}

/** Stores each feed as it arrives. Only a failure to store is thrown, and only at the end. */
async function checkSites(app, sites) {
  const checks = sites.map(({ id }) => app.once(`check ${id}`, () => checkSite(app, id)));
  await Promise.allSettled(checks);
  await Promise.all(checks);
}

async function checkSite(app, id) {
  const result = await app.limitFeedRequests(async () => {
    const site = await findSite(app.db, id);
    const isDue = site && site.retryAt <= app.clock.now() && (await app.network.isOnline());
    return isDue ? { site, response: await requestFeed(app, site).catch(() => null) } : null;
  });
  if (result) await app.limitFeedWrites(() => recordCheck(app, result));
}

async function recordCheck(app, { site, response }) {
  const { id } = site;
  const now = app.clock.now();
  const success = { lastCheckedAt: now, lastSuccessAt: now, failCount: 0, retryAt: null };
  const feed = response?.ok && readFeed(response);
  if (feed) {
    const { etag, lastModified } = response;
    await storeFeed(app, id, feed, { ...success, etag, lastModified });
  } else if (response?.status === 304) {
    await updateSite(app.db, id, success);
  } else if (response || (await app.network.isOnline())) {
    const retryAt = retryTime(response?.retryAfter, now);
    await updateSite(app.db, id, { lastCheckedAt: now, failCount: site.failCount + 1, retryAt });
  }
}
