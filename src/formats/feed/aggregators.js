import { decodeHTMLAttribute } from 'entities/decode';
import { resolveAddress } from '../../text/addresses.js';

// What sites such as Reddit and Hacker News put at the end of each entry.
const ENDING_LENGTH = 2000;
const TRAILER =
  /submitted by\s(?=.*\[link\])|(?:<p>)?(?:Article|Comments) URL:\s*<a |^\s*(?:<p>)?<a [^<>]*>Comments<\/a>(?:<\/p>)?\s*$/s;
const LINK = /<a href="([^"]+)">\[link\]<\/a>/;

/** An entry's `{ markup, isAggregated, linkedUrl }`, less an aggregator's points and links. */
export function withoutTrailer(markup) {
  const ending = markup.slice(-ENDING_LENGTH);
  const at = ending.includes('omments') ? ending.search(TRAILER) : -1;
  if (at < 0) return { markup, isAggregated: false, linkedUrl: null };
  const link = LINK.exec(ending)?.[1];
  return {
    markup: markup.slice(0, markup.length - ending.length + at),
    isAggregated: true,
    linkedUrl: link ? resolveAddress(decodeHTMLAttribute(link)) : null,
  };
}
