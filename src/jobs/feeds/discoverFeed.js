import { mayFollowLink, resolveAddress } from '../../text/addresses.js';
import { readFeed, requestFeed } from './fetchFeed.js';
import { isFollowing, toSite } from './follow.js';

const USUAL_PATHS = ['feed', 'rss', 'feed.xml', 'rss.xml', 'atom.xml', 'index.xml'];
const LINKS_TRIED = 4;

/** What the Follow button needs to know about a feed that was just read from `feedUrl`. */
export async function describeFeed(app, feed, feedUrl, response) {
  const { title, homeUrl } = toSite({ ...feed, feedUrl });
  return { feedUrl, title, homeUrl, isFollowed: await isFollowing(app, [feedUrl, response.url]) };
}

/** The feed of the site that a page is on, or null. `feeds` are those that the page advertises. */
export async function findFeedOfPage(app, { url, state, feeds = [] }) {
  // A page that is no article may be the front of a blog within a larger site.
  const section = state === 'ok' ? undefined : url;
  return (await findLinkedFeed(app, url, feeds)) ?? guessFeed(app, url, section);
}

async function findLinkedFeed(app, pageUrl, links) {
  for (const link of links.filter((url) => mayFollowLink(url, pageUrl)).slice(0, LINKS_TRIED)) {
    const feed = await tryFeed(app, link);
    if (feed) return feed;
  }
  return null;
}

/** Looks where sites usually keep a feed: under `sectionUrl`, if given, and then at the root. */
async function guessFeed(app, pageUrl, sectionUrl) {
  const folders = [sectionUrl?.replace(/\/?(?:[?#].*)?$/, '/'), resolveAddress('/', pageUrl)];
  for (const folder of new Set(folders.filter(Boolean))) {
    const tries = USUAL_PATHS.map((path) => tryFeed(app, folder + path));
    for (const attempt of tries) {
      const feed = await attempt;
      if (feed) return feed;
    }
  }
  return null;
}

async function tryFeed(app, feedUrl) {
  const response = await requestFeed(app, { feedUrl }).catch(() => null);
  const feed = response?.ok && readFeed(response);
  return feed ? describeFeed(app, feed, feedUrl, response) : null;
}
