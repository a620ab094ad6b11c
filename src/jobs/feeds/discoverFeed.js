import { Outcome } from '../../config/outcomes.js';
import { mayBeFeed } from '../../formats/feed/parseFeed.js';
import { AppError } from '../../i18n/AppError.js';
import { mayFollowLink, resolveAddress } from '../../text/addresses.js';
import { readFeed, requestFeed } from './fetchFeed.js';
import { findFollowed, toSite } from './follow.js';

const USUAL_PATHS = ['feed', 'rss', 'feed.xml', 'rss.xml', 'atom.xml', 'index.xml'];
const LINKS_TRIED = 4;

/** What the Follow button needs to know about a feed that was just read from `feedUrl`. */
export async function describeFeed(app, feed, feedUrl, response) {
  const { title, homeUrl } = toSite({ ...feed, feedUrl });
  const isFollowed = Boolean(await findFollowed(app, [feedUrl, response.url]));
  return { feedUrl, title, homeUrl, isFollowed };
}

/**
 * The feed of the site that a page is on, or null if it has none. `feeds` are those that the page
 * advertises. Throws `feedUnavailable` when it may have one that can't be had just now.
 */
export async function findFeedOfPage(app, { url, outcome, feeds = [] }) {
  const links = feeds.filter((link) => mayFollowLink(link, url)).slice(0, LINKS_TRIED);
  // A page that is no article may be the front of a blog within a larger site.
  const section = outcome !== Outcome.OK && url.replace(/\/?(?:[?#].*)?$/, '/');
  const folders = [...new Set([section, resolveAddress('/', url)])].filter(Boolean);
  const rounds = [
    ...links.map((link) => [link]),
    ...folders.map((folder) => USUAL_PATHS.map((path) => folder + path)),
  ];

  let isUnsure = false;
  for (const addresses of rounds) {
    for (const attempt of addresses.map((address) =>
      tryFeed(app, address, links.includes(address)),
    )) {
      const { feed, mayBeThere } = await attempt;
      if (feed) return feed;
      isUnsure ||= mayBeThere;
    }
  }
  if (isUnsure) throw new AppError('feedUnavailable');
  return null;
}

async function tryFeed(app, feedUrl, isAdvertised) {
  const response = await requestFeed(app.http, { feedUrl }).catch(
    app.log.caught(`looking for ${feedUrl}`),
  );
  if (!response) return { mayBeThere: isAdvertised };
  const { ok, status, bytes } = response;
  if (!ok) return { mayBeThere: status === 429 || status >= 500 || (isAdvertised && status < 404) };
  if (!mayBeFeed(bytes)) return { mayBeThere: false };
  const feed = readFeed(app, response);
  return { feed: feed && (await describeFeed(app, feed, feedUrl, response)), mayBeThere: true };
}
