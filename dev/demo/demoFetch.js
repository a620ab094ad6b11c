import { HOUR } from '../../src/config/time.js';
import { startOfDay } from '../../src/text/calendar.js';
import { atomFeed, rssFeed, webPage } from './markup.js';
import { demoSites, PAYWALLED_HOST } from './sites.js';

/** Answers for the demo sites, with posts dated from today, and passes all else to `realFetch`. */
export function withDemoSites(realFetch, clock) {
  return async (url, options) => {
    const { hostname, pathname } = new URL(url);
    if (hostname === PAYWALLED_HOST) return new Response('', { status: 402 });
    const site = demoSites.find(({ host }) => host === hostname);
    return site ? answer(site, pathname, clock.now()) : realFetch(url, options);
  };
}

function answer({ host, title, format, posts }, path, now) {
  const homeUrl = `https://${host}/`;
  const entries = posts.map((post) => ({
    ...post,
    url: homeUrl + post.slug,
    publishedAt: Math.min(now, startOfDay(now, -post.daysAgo) + post.hour * HOUR),
  }));
  if (path === '/feed.xml') {
    const feed = (format === 'atom' ? atomFeed : rssFeed)({ title, homeUrl, entries });
    return new Response(feed, { headers: { 'content-type': 'application/xml' } });
  }

  const front = { title, text: entries.map((entry) => entry.title).join('\n\n') };
  const page = path === '/' ? front : entries.find(({ slug }) => path === `/${slug}`);
  if (!page) return new Response('', { status: 404 });
  const html = webPage({ ...page, siteName: title, feedUrl: '/feed.xml' });
  return new Response(html, { headers: { 'content-type': 'text/html' } });
}
