import { Outcome } from '../config/outcomes.js';
import { AppError } from '../i18n/AppError.js';
import { isSaved } from '../rules/status.js';
import { findAddress, isMediaAddress } from '../text/addresses.js';
import { describeFeed } from './feeds/discoverFeed.js';
import { findFollowed } from './feeds/follow.js';
import { readDocument, requestDocument } from './fetchDocument.js';
import { findPageItem } from './library/save.js';

/**
 * What can be done with a pasted or shared link, as `{ url, isOffline, isSaved, feed, page,
 * plainUrl }`. `feed` is there when something can be followed, and `page` when the link may be an
 * article. `plainUrl` is an http address to offer, when one typed without its scheme didn't answer.
 */
export async function lookUpLink(app, input) {
  const url = findAddress(input);
  if (!url) throw new AppError('invalidAddress');
  if (isMediaAddress(url)) throw new AppError('media');

  const item = await findPageItem(app, url);
  const isOffline = !(await app.network.isOnline());
  const found = { url, isOffline, isSaved: Boolean(item && isSaved(item)), feed: null, page: null };
  const site = await findFollowed(app, [url]);
  if (site) return { ...found, feed: { ...site, isFollowed: true } };

  const response = !isOffline && (await reach(app, url));
  if (!response) {
    const mayLackHttps = !isOffline && !/https?:\/\//i.test(input);
    const plainUrl = mayLackHttps ? url.replace(/^https:/, 'http:') : undefined;
    return { ...found, page: { outcome: Outcome.NO_CONNECTION }, plainUrl };
  }
  const page = await readDocument(app, url, response);
  return page.feed
    ? { ...found, feed: await describeFeed(app, page.feed, url, response) }
    : { ...found, page };
}

async function reach(app, url) {
  try {
    return await requestDocument(app.http, url);
  } catch (error) {
    if (error.code !== 'unreachable') throw error;
    app.log.error(`looking up ${url}`, error);
    return null;
  }
}
