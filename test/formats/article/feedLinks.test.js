import { read } from './pages.js';

const link = (href, type = 'application/rss+xml') =>
  `<link rel="alternate" type="${type}" href="${href}">`;
const feedsIn = (head) => read('<p>Welcome.</p>', head).feeds;

test('upper case, unquoted attributes and any order are read', () => {
  expect(feedsIn('<LINK HREF=all.atom TYPE=application/atom+xml REL=Alternate>')).toEqual([
    'https://harbour.example/stories/all.atom',
  ]);
});

test('the base applies, and entities are decoded as in an attribute', () => {
  const head = `<base href="https://quay.example/site/">${link('?a=feed&amp;b=rss&copy=1')}`;
  expect(feedsIn(head)).toEqual(['https://quay.example/site/?a=feed&b=rss&copy=1']);
});

test('posts come before comments, and each feed comes once', () => {
  expect(feedsIn(link('/comments/feed') + link('/feed') + link('/feed'))).toEqual([
    'https://harbour.example/feed',
    'https://harbour.example/comments/feed',
  ]);
});

test.each([
  ['a link in a comment', `<!-- ${link('/old.xml')} -->`],
  ['a sitemap', '<link rel="sitemap" type="application/xml" href="/sitemap.xml">'],
  ["a site's API", link('/wp-json/posts/1', 'application/json')],
  ['a link that is not http', link('javascript:void(0)')],
])('%s is not a feed', (_, head) => {
  expect(feedsIn(head)).toEqual([]);
});
