import { atomFeed, rssFeed, webPage } from '../../dev/demo/markup.js';
import { hoursAgo, NOW, prose } from './content.js';

const slug = (title) => title.toLowerCase().replace(/\W+/g, '-');

/** A small web held in memory. An address that nothing is served at fails as a dead domain does. */
export function createWeb() {
  const answers = new Map();

  const web = {
    requests: [],

    /** `answer` is `{ body, status, headers }` or `{ movedTo }`, or a function that resolves to one. */
    serve: (url, answer) => answers.set(url, answer),

    servePage(url, page) {
      web.serve(url, { body: webPage({ title: 'A page', text: prose(400), ...page }) });
      return url;
    },

    /** Serves a feed whose posts default to full text, an hour apart. */
    publish(title, posts, { isSummaries, serverTime = NOW } = {}) {
      const homeUrl = `https://${slug(title)}.example/`;
      const entries = posts.map((post, index) => ({
        url: homeUrl + slug(post.title),
        publishedAt: hoursAgo(index + 1),
        text: prose(320),
        ...post,
      }));
      const feedUrl = `${homeUrl}feed.xml`;
      const body = (isSummaries ? atomFeed : rssFeed)({ title, homeUrl, entries });
      web.serve(feedUrl, { body, headers: { date: new Date(serverTime).toUTCString() } });
      return { title, feedUrl, entries };
    },

    async fetch(url, options) {
      web.requests.push(url);
      const served = answers.get(url);
      if (!served) throw new TypeError('fetch failed');
      const { body, movedTo, ...init } =
        typeof served === 'function' ? await served(options) : served;
      if (movedTo) return web.fetch(movedTo, options);
      return Object.defineProperty(new Response(body, init), 'url', { value: url });
    },
  };
  return web;
}
