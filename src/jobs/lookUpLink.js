import { findArticlesAt } from '../database/articles.js';
import { AppError } from '../i18n/AppError.js';
import { addressKey, findAddress, isMediaAddress } from '../text/addresses.js';
import { describeFeed } from './feeds/discoverFeed.js';
import { readDocument, requestDocument } from './fetchDocument.js';

/**
 * What can be done with a pasted or shared link, as `{ url, isOffline, feed, page, isSaved }`.
 * `feed` is there when something can be followed, and `page` when the link may be an article.
 */
export async function lookUpLink(app, input) {
  const typed = findAddress(input);
  if (!typed) throw new AppError('invalidAddress');
  if (isMediaAddress(typed)) throw new AppError('media');

  const isOffline = !(await app.network.isOnline());
  const { url, response } = isOffline ? { url: typed } : await reach(app, typed, input);
  const isSaved = (await findArticlesAt(app.db, [addressKey(url)])).length > 0;
  const found = { url, isOffline, isSaved, feed: null, page: null };
  if (!response) return { ...found, page: { state: 'noConnection' } };

  const page = await readDocument(app, response);
  if (page.feed) return { ...found, feed: await describeFeed(app, page.feed, url, response) };
  if (page.state === 'media') throw new AppError('media');
  return { ...found, page: { ...page, url: response.url } };
}

// An address typed without its scheme may belong to a site that has no https.
async function reach(app, url, input) {
  const response = await requestDocument(app, url);
  if (response || /https?:\/\//i.test(input)) return { url, response };
  const plain = url.replace(/^https:/, 'http:');
  const second = await requestDocument(app, plain);
  return second ? { url: plain, response: second } : { url };
}
