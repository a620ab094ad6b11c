import { resolveAddress } from '../../text/addresses.js';
import { decodeValue } from '../markup/blocks.js';
import { textsOf } from './clues.js';

const FEED_TYPE = /^\s*application\/(?:(?:rss|atom|rdf)\+xml|feed\+json)/i;
const MAY_BE_FEED = /rss|feed|atom|\.xml/i;
const FEED_ADDRESS =
  /(?:\/(?:feed\/?|(?:rss|atom|feed|index)\.xml)|\.(?:rss|atom)|[?&](?:feed|format)=(?:rss2?|atom))$/i;
const FEED_LABEL =
  /^(?:(?:subscribe|follow)(?: \w+){0,2} )?(?:(?:rss|atom)(?: 2\.0)?(?: feed)?|feed)$/i;

/** The feeds that a page advertises, posts before comments, or else those that it links to. */
export function findFeedLinks({ links, baseUrl }, anchors, html) {
  let feeds = links.filter(({ rel, type }) => FEED_TYPE.test(type) && /\balternate\b/i.test(rel));
  if (feeds.length === 0) {
    feeds = anchors
      .filter((anchor) => leadsToFeed(anchor, html))
      .map(({ attributes }) => attributes);
  }
  const postFeeds = feeds.filter(({ title, href }) => !/\bcomments\b/i.test(`${title} ${href}`));
  const addresses = [...postFeeds, ...feeds].map(({ href }) =>
    resolveAddress(decodeValue(href), baseUrl),
  );
  return [...new Set(addresses.filter(Boolean))];
}

function leadsToFeed(anchor, html) {
  const { href, type, title, 'aria-label': label } = anchor.attributes;
  if (!MAY_BE_FEED.test(href)) return false;
  if (FEED_TYPE.test(type) || FEED_ADDRESS.test(href)) return true;
  return [title, label, textsOf(anchor, html).join(' ')].some((name) => FEED_LABEL.test(name));
}
