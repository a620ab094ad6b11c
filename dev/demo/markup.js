import { escapeUTF8 as escape } from 'entities/escape';

// Feeds and pages as sites write them. An entry is `{ title, url, publishedAt, text, guid? }`.

const paragraphsOf = (text) => text.split('\n\n');
const asMarkup = (text) =>
  paragraphsOf(text)
    .map((paragraph) => `<p>${escape(paragraph)}</p>`)
    .join('\n');

/** RSS that carries each post's full text. */
export function rssFeed({ title, homeUrl, entries }) {
  const items = entries.map(
    (entry) => `<item>
      <title>${escape(entry.title)}</title>
      <link>${escape(entry.url)}</link>
      <guid isPermaLink="false">${escape(entry.guid ?? entry.url)}</guid>
      ${entry.publishedAt ? `<pubDate>${new Date(entry.publishedAt).toUTCString()}</pubDate>` : ''}
      <content:encoded><![CDATA[${asMarkup(entry.text)}]]></content:encoded>
    </item>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
    <rss version="2.0" xmlns:content="http://purl.org/rss/1.0/modules/content/"><channel>
      <title>${escape(title)}</title><link>${escape(homeUrl)}</link>${items.join('')}
    </channel></rss>`;
}

/** Atom that carries only each post's first paragraph. */
export function atomFeed({ title, homeUrl, entries }) {
  const items = entries.map(
    (entry) => `<entry>
      <id>${escape(entry.url)}</id>
      <title>${escape(entry.title)}</title>
      <link href="${escape(entry.url)}"/>
      <updated>${new Date(entry.publishedAt).toISOString()}</updated>
      <summary>${escape(paragraphsOf(entry.text)[0])}</summary>
    </entry>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
    <feed xmlns="http://www.w3.org/2005/Atom">
      <title>${escape(title)}</title><link href="${escape(homeUrl)}"/>${items.join('')}
    </feed>`;
}

/** An article with the usual clutter around it. */
export function webPage({ title, text, siteName = '', feedUrl }) {
  return `<!doctype html><html lang="en"><head>
      <meta charset="utf-8"><title>${escape(title)}</title>
      <meta property="og:site_name" content="${escape(siteName)}">
      ${feedUrl ? `<link rel="alternate" type="application/rss+xml" href="${escape(feedUrl)}">` : ''}
    </head><body>
      <nav><a href="/">Home</a> <a href="/about">About</a></nav>
      <article><h1>${escape(title)}</h1>${asMarkup(text)}</article>
      <aside class="newsletter"><p>Sign up for our weekly letter.</p></aside>
      <footer>All rights reserved.</footer>
    </body></html>`;
}
