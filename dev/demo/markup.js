import { escapeUTF8 as escape } from 'entities/escape';

// Feeds and pages as sites write them. An entry is `{ title, url, publishedAt, text }`, and may
// have a `guid`, an `author`, an `image`, and `markup` to use in place of its text.

const paragraphsOf = (text) => text.split('\n\n');
const bodyOf = ({ markup, text }) =>
  markup ??
  paragraphsOf(text)
    .map((paragraph) => `<p>${escape(paragraph)}</p>`)
    .join('\n');
const wrap = (before, value, after) => (value ? before + escape(value) + after : '');

/** RSS that carries each post's full text. */
export function rssFeed({ title, homeUrl, icon, entries }) {
  const items = entries.map(
    (entry) => `<item>
      <title>${escape(entry.title)}</title>
      <link>${escape(entry.url)}</link>
      <guid isPermaLink="false">${escape(entry.guid ?? entry.url)}</guid>
      ${entry.publishedAt ? `<pubDate>${new Date(entry.publishedAt).toUTCString()}</pubDate>` : ''}
      ${wrap('<author>', entry.author, '</author>')}
      ${wrap('<enclosure type="image/png" url="', entry.image, '"/>')}
      <content:encoded><![CDATA[${bodyOf(entry)}]]></content:encoded>
    </item>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
    <rss version="2.0" xmlns:content="http://purl.org/rss/1.0/modules/content/"><channel>
      <title>${escape(title)}</title><link>${escape(homeUrl)}</link>
      ${wrap('<image><url>', icon, '</url></image>')}${items.join('')}
    </channel></rss>`;
}

/** Atom that carries only each post's first paragraph. */
export function atomFeed({ title, homeUrl, icon, entries }) {
  const items = entries.map(
    (entry) => `<entry>
      <id>${escape(entry.url)}</id>
      <title>${escape(entry.title)}</title>
      <link href="${escape(entry.url)}"/>
      <updated>${new Date(entry.publishedAt).toISOString()}</updated>
      ${wrap('<author><name>', entry.author, '</name></author>')}
      ${wrap('<link rel="enclosure" type="image/png" href="', entry.image, '"/>')}
      <summary>${escape(paragraphsOf(entry.text)[0])}</summary>
    </entry>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
    <feed xmlns="http://www.w3.org/2005/Atom">
      <title>${escape(title)}</title><link href="${escape(homeUrl)}"/>
      ${wrap('<icon>', icon, '</icon>')}${items.join('')}
    </feed>`;
}

/** An article with the usual clutter around it. */
export function webPage(page) {
  const { title, author, publishedAt, image, icon, siteName = '', feedUrl } = page;
  const date = publishedAt && new Date(publishedAt).toISOString();
  return `<!doctype html><html lang="en"><head>
      <meta charset="utf-8"><title>${escape(title)}</title>
      <meta property="og:site_name" content="${escape(siteName)}">
      ${wrap('<meta name="author" content="', author, '">')}
      ${wrap('<meta property="article:published_time" content="', date, '">')}
      ${wrap('<meta property="og:image" content="', image, '">')}
      ${wrap('<link rel="icon" href="', icon, '">')}
      ${wrap('<link rel="alternate" type="application/rss+xml" href="', feedUrl, '">')}
    </head><body>
      <nav><a href="/">Home</a> <a href="/about">About</a></nav>
      <article><h1>${escape(title)}</h1>${bodyOf(page)}</article>
      <aside class="newsletter"><p>Sign up for our weekly letter.</p></aside>
      <footer>All rights reserved.</footer>
    </body></html>`;
}
