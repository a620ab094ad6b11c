import { marked } from 'marked';
import { HOUR } from '../../src/config/time.js';
import { startOfDay } from '../../src/text/calendar.js';
import { drawings } from './drawings.js';
import { atomFeed, rssFeed, webPage } from './markup.js';
import { paint } from './paint.js';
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

async function answer({ host, title, author, format, posts }, path, now) {
  const drawing = drawings[path.match(/^\/pictures\/(.+)\.png$/)?.[1]];
  if (drawing) return new Response(await paint(drawing));

  const homeUrl = `https://${host}/`;
  const pictureAt = (name) => `${homeUrl}pictures/${name}.png`;
  const icon = pictureAt(host.split('.')[0]);
  const entries = posts.map((post) => ({
    ...post,
    author,
    url: homeUrl + post.slug,
    markup: marked.parse(post.text),
    image: pictureAt(post.slug),
    publishedAt: Math.min(now, startOfDay(now, -post.daysAgo) + post.hour * HOUR),
  }));
  if (path === '/feed.xml') {
    const feed = (format === 'atom' ? atomFeed : rssFeed)({ title, homeUrl, icon, entries });
    return new Response(feed, { headers: { 'content-type': 'application/xml' } });
  }

  const front = { title, text: entries.map((entry) => entry.title).join('\n\n') };
  const page = path === '/' ? front : entries.find(({ slug }) => path === `/${slug}`);
  if (!page) return new Response('', { status: 404 });
  const html = webPage({ ...page, icon, siteName: title, feedUrl: '/feed.xml' });
  return new Response(html, { headers: { 'content-type': 'text/html' } });
}
