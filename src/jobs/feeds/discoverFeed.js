import { Outcome } from '../../config/outcomes.js';
import { mayBeFeed } from '../../formats/feed/parseFeed.js';
import { AppError } from '../../i18n/AppError.js';
import { mayFollowLink } from '../../text/addresses.js';
import { isSameOrigin } from '../../text/logins.js';
import { runStepsYielding } from '../../text/steps.js';
import { withYielding } from '../yielding.js';
import { readFeed, requestFeed } from './fetchFeed.js';
import { findFollowed, toSite } from './follow.js';
import { hasOnlyEpisodes } from './toPost.js';

const USUAL_PATHS = ['feed', 'rss', 'feed.xml', 'rss.xml', 'atom.xml', 'index.xml'];
const LINKS_TRIED = 4;
const DEEPEST_BLOG = 2;

/** What the Follow button needs to know about a feed that was just read. */
export async function describeFeed(app, feed, { feedUrl, login, finalUrl }) {
  const site = toSite({ ...feed, feedUrl });
  const isFollowed = Boolean(await findFollowed(app, [feedUrl, finalUrl]));
  const isPodcast = await runStepsYielding(
    hasOnlyEpisodes(app, site, feed.entries),
    withYielding(app.clock),
  );
  return { feedUrl, login, title: site.title, homeUrl: site.homeUrl, isFollowed, isPodcast };
}

/**
 * The feed of the site that a page is on, or null if it has none. `feeds` are those that the page
 * advertises. Throws `feedUnavailable` when it may have one that can't be had just now.
 * `access` is `{ url, login }` if the listener gave a login.
 */
export async function findFeedOfPage(app, { url, outcome, feeds = [], access }) {
  const links = feeds.filter((link) => mayFollowLink(link, url)).slice(0, LINKS_TRIED);
  const loginFor = (feedUrl) =>
    access?.login && isSameOrigin(feedUrl, access.url) ? access.login : null;
  let isUnsure = false;
  for (const addresses of whereToLook(url, links, outcome === Outcome.OK)) {
    const attempts = addresses.map((feedUrl) =>
      tryFeed(app, { feedUrl, login: loginFor(feedUrl) }, links.includes(feedUrl)),
    );
    for (const attempt of attempts) {
      const { feed, mayBeThere } = await attempt;
      if (feed) return feed;
      isUnsure ||= mayBeThere;
    }
  }
  if (isUnsure) throw new AppError('feedUnavailable');
  return null;
}

// Rounds of addresses. A blog can have a folder of a larger site, so the page's own folders go first.
function whereToLook(pageUrl, links, isArticle) {
  const { origin, pathname } = new URL(pageUrl);
  const names = pathname.split('/').filter((name) => name && !/^\d+$|\.\w+$/.test(name));
  const folders = names
    .slice(0, DEEPEST_BLOG)
    .map((_, depth) => `${origin}/${names.slice(0, depth + 1).join('/')}/`)
    .filter((folder) => `${origin}${pathname}/`.startsWith(folder))
    .reverse();
  const guessesIn = (folder) => USUAL_PATHS.map((path) => folder + path);
  const isNear = (link) => folders.some((folder) => link.startsWith(folder));
  const near = links.filter(isNear).map((link) => [link]);
  const far = links.filter((link) => !isNear(link)).map((link) => [link]);
  const guesses = folders.map(guessesIn);
  const mayBeBlogFront =
    !isArticle || (names.length === 1 && pathname.endsWith('/') && !names[0].includes('-'));
  return [
    ...near,
    ...(mayBeBlogFront ? [...guesses, ...far] : [...far, ...guesses]),
    guessesIn(`${origin}/`),
  ];
}

async function tryFeed(app, address, isAdvertised) {
  const response = await requestFeed(app.http, address).catch(
    app.log.caught(`looking for ${address.feedUrl}`),
  );
  if (!response) return { mayBeThere: isAdvertised };
  const { ok, status, bytes } = response;
  if (!ok) return { mayBeThere: status === 429 || status >= 500 || (isAdvertised && status < 404) };
  if (!mayBeFeed(bytes)) return { mayBeThere: false };
  const feed = await readFeed(app, response.text(), response.url);
  // WordPress has one of these under every post.
  if (/^comments (?:on|for)\b/i.test(feed?.title)) return { mayBeThere: false };
  return {
    feed: feed && (await describeFeed(app, feed, { ...address, finalUrl: response.url })),
    mayBeThere: true,
  };
}
