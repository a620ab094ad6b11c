import { deleteExpiredListings } from '../../database/listings.js';
import { findSite, listSites, updateCheckedSite } from '../../database/sites.js';
import { afterRedirect } from '../../rules/siteAddress.js';
import { isDue, retryTime, wasCheckedAhead } from '../../rules/siteHealth.js';
import { dayOf } from '../../text/calendar.js';
import { parseDate } from '../../text/parseDate.js';
import { withYielding } from '../yielding.js';
import { readFeed, requestFeed } from './fetchFeed.js';
import { storeFeed } from './storeFeed.js';

/**
 * Checks every feed and expires old posts. A second call joins the checks that are running.
 * `isAsked` means that the listener asked, and then no site's Retry-After holds it back.
 */
export function checkAllFeeds(app, { isAsked = false } = {}) {
  return app.once(`refresh ${isAsked}`, async () => {
    const sites = (await listSites(app.db)).filter(
      (site) => isAsked || isDue(site, app.clock.now()),
    );
    // Sound sites go first, as failing ones may hang. Then the longest unchecked, since the system
    // may end a background refresh early.
    sites.sort(
      (a, b) =>
        Math.sign(a.failCount) - Math.sign(b.failCount) || a.lastCheckedAt - b.lastCheckedAt,
    );
    await checkSites(app, sites);
    await deleteExpiredListings(app.db, app.clock.now());
  });
}

/** Gives newly followed sites their first check, ahead of any refresh. */
export async function checkUncheckedSites(app) {
  const unchecked = (await listSites(app.db)).filter(({ lastCheckedAt }) => lastCheckedAt === null);
  await checkSites(app, unchecked, true);
}

/** Stores each feed as it arrives. Only a failure to store is thrown, and only at the end. */
async function checkSites(app, sites, isUrgent) {
  const checks = sites.map(({ id, feedUrl }) =>
    app.once(`check ${id} ${feedUrl}`, () => checkSite(app, id, isUrgent)),
  );
  await Promise.allSettled(checks);
  await Promise.all(checks);
}

async function checkSite(app, id, isUrgent) {
  const check = await app.limitFeedRequests((signal) => requestSite(app, id, signal), isUrgent);
  if (check) await app.limitFeedWrites(() => recordCheck(app, check));
}

// Resolves to null when there is no connection, which is no fault of the site's.
async function requestSite(app, id, signal) {
  const site = await findSite(app.db, id);
  if (!site || !(await app.network.isOnline())) return null;
  // Under a wrong clock new posts looked too old to add, so the whole feed is needed again.
  if (wasCheckedAhead(site, app.clock.now()))
    Object.assign(site, { etag: null, lastModified: null });
  try {
    // The bytes are let go, since a large feed is slow to store.
    const { bytes, text, ...response } = await requestFeed(app.signal, site, signal);
    return { site, response, letOthersIn: withYielding(app.clock), body: text() };
  } catch (error) {
    app.log.error(`checking ${site.feedUrl}`, error);
    return error.code === 'offline' ? null : { site };
  }
}

async function recordCheck(app, { site, response, body, letOthersIn }) {
  const now = app.clock.now();
  const feed = response?.ok && (await readFeed(app, body, response.url, letOthersIn));
  const { etag, lastModified } = feed ? response : site;
  const check = { lastCheckedAt: now, etag, lastModified };
  if (!feed && response?.status !== 304) {
    if (response?.ok === false)
      app.log.error(`checking ${site.feedUrl}`, new Error(`HTTP ${response.status}`));
    const retryAt = retryTime(response?.retryAfter, now);
    return updateCheckedSite(app.db, site, { ...check, failCount: site.failCount + 1, retryAt });
  }
  const confirmedAt = Math.max(site.confirmedAt, Math.min(now, parseDate(response.date)));
  const success = {
    ...check,
    lastSuccessAt: now,
    failCount: 0,
    retryAt: null,
    confirmedAt,
    ...afterRedirect(site, response.url, dayOf(now)),
  };
  return feed
    ? storeFeed(app, site, { feed, check: success }, letOthersIn)
    : updateCheckedSite(app.db, site, success);
}
