import { resolveAddress } from '../../text/addresses.js';

const FEED_TYPE = /^application\/(?:(?:rss|atom)\+xml|feed\+json)/i;

/** The feeds that a page advertises, posts before comments. */
export function findFeedLinks(root, pageUrl) {
  const base = resolveAddress(root.querySelector('base')?.getAttribute('href'), pageUrl) ?? pageUrl;
  const isForComments = (link) => /comments/i.test(link.rawAttrs);
  const urls = root
    .querySelectorAll('link')
    .filter((link) => /\balternate\b/i.test(link.getAttribute('rel')))
    .filter((link) => FEED_TYPE.test(link.getAttribute('type')))
    .sort((a, b) => isForComments(a) - isForComments(b))
    .map((link) => resolveAddress(link.getAttribute('href'), base));
  return [...new Set(urls.filter(Boolean))];
}
