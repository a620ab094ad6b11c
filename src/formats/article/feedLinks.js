import { decodeHTMLAttribute } from 'entities/decode';
import { resolveAddress } from '../../text/addresses.js';

const FEED_TYPE = /^\s*application\/(?:(?:rss|atom|rdf)\+xml|feed\+json)/i;

/** The feeds that a page advertises, posts before comments. */
export function findFeedLinks(declarations, pageUrl) {
  const linksIn = (tag) =>
    declarations
      .filter(({ name, attributes }) => name === tag && attributes.href)
      .map(({ attributes }) => attributes);
  const resolve = (link, from) => link && resolveAddress(decodeHTMLAttribute(link.href), from);
  const base = resolve(linksIn('base')[0], pageUrl) ?? pageUrl;
  const feeds = linksIn('link').filter(
    ({ rel, type }) => FEED_TYPE.test(type) && /\balternate\b/i.test(rel),
  );
  const postFeeds = feeds.filter(({ title, href }) => !/\bcomments\b/i.test(`${title} ${href}`));
  return [...new Set([...postFeeds, ...feeds].map((link) => resolve(link, base)).filter(Boolean))];
}
