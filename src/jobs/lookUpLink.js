import { Outcome } from '../config/outcomes.js';
import { AppError } from '../i18n/AppError.js';
import { isSaved } from '../rules/status.js';
import { findAddress, isMediaAddress } from '../text/addresses.js';
import { splitLogin } from '../text/logins.js';
import { describeFeed } from './feeds/discoverFeed.js';
import { findFollowed } from './feeds/follow.js';
import { requestPage, withLaterPages } from './fetchDocument.js';
import { findPageItem } from './library/save.js';

/**
 * What can be done with a pasted or shared link, as `{ url, login, isOffline, isSaved, feed, page,
 * plainUrl }`. `feed` is there when something can be followed, and `page` when the link may be an
 * article. `plainUrl` is an http address to offer, when one typed without its scheme didn't answer.
 */
export async function lookUpLink(app, input, { exceptSiteId } = {}) {
  const address = findAddress(input);
  if (!address) throw new AppError('invalidAddress');
  const { url, login } = splitLogin(address);
  if (isMediaAddress(url)) throw new AppError('media');

  const isOffline = !(await app.network.isOnline());
  const found = {
    url,
    login,
    isOffline,
    isSaved: await isInLibrary(app, url),
    feed: null,
    page: null,
  };
  const site = await findFollowed(app, [url]);
  if (site && site.id !== exceptSiteId) return { ...found, feed: { ...site, isFollowed: true } };

  const page = !isOffline && (await reach(app, url, login));
  if (!page) {
    const mayLackHttps = !isOffline && !/https?:\/\//i.test(input);
    const plainUrl = mayLackHttps ? url.replace(/^https:/, 'http:') : undefined;
    return { ...found, page: { outcome: Outcome.NO_CONNECTION }, plainUrl };
  }
  if (page.feed)
    return {
      ...found,
      feed: await describeFeed(app, page.feed, { feedUrl: url, login, finalUrl: page.url }),
    };
  found.isSaved ||= page.outcome === Outcome.OK && (await isInLibrary(app, page.url));
  return { ...found, page: await withLaterPages(app, page) };
}

async function isInLibrary(app, url) {
  const item = await findPageItem(app, url);
  return Boolean(item && isSaved(item));
}

async function reach(app, url, login) {
  try {
    return await requestPage(app, url, { login });
  } catch (error) {
    if (error.code !== 'unreachable') throw error;
    app.log.error(`looking up ${url}`, error);
    return null;
  }
}
