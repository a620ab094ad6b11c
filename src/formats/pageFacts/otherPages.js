// Where a page leads when it only redirects, or is only part of its article.
import { addressKey, hostOf, resolveAddress } from '../../text/addresses.js';
import { decodeValue } from '../markup/blocks.js';
import { isWithin } from '../markup/boxes.js';
import { textsOf } from './clues.js';

const REFRESH = /^\s*([\d.]+)\s*[;,\s]\s*(?:url\s*=\s*)?["']?([^"']+)/i;
// A longer wait is a session that times out, or a page that reloads.
const LONGEST_WAIT_SECONDS = 15;

// Matched against an address's key. A bare number may be a post's instead: "/comic/2".
const NAMED_PAGE =
  /[?&](?:page|paged|pg|page_?n\w+)=(\d{1,3})(?=&|$)|[/_,-]page[/_-]?(\d{1,3})(?=(?:\.\w+)?(?:\?|$))/i;
const BARE_PAGE = /[/_,-](\d\d?)(?=(?:\.\w+)?(?:\?|$))/;
const NEXT_LABEL = /^\W*(?:(?:next|continued?)(?: reading| on)?(?: page.*)?)?\W*$/i;
// In blocks after the article's last.
const PAGER_REACH = 30;

/** Where a page with no article of its own sends its reader by a meta refresh, or null. */
export function findRedirect({ meta, baseUrl }, url, hiddenMeta) {
  const target = (refresh = '') => {
    const [, wait, link] = REFRESH.exec(decodeValue(refresh)) ?? [];
    const address = wait <= LONGEST_WAIT_SECONDS ? resolveAddress(link, baseUrl) : null;
    return address?.split('#')[0] === url?.split('#')[0] ? null : address;
  };
  // In <noscript>, a link shortener's leads to another site, and an app's to "Turn on JavaScript".
  const hidden = target(hiddenMeta.get('refresh'));
  const leavesSite = hidden && resolveAddress(url) && hostOf(hidden) !== hostOf(url);
  return target(meta.get('refresh')) ?? (leavesSite ? hidden : null);
}

/** The next page of the article that ends at block `bottom`: its own address, one number on. */
export function findNextPage({ links, baseUrl }, anchors, { html, url, bottom }) {
  if (!/^https?:\/\//i.test(url)) return null;
  const here = addressKey(url);
  const numbered = splitPageNumber(here);
  const digits = ['2', String((numbered?.number ?? 1) + 1)];
  const slug = (numbered?.stem ?? here)
    .split('?')[0]
    .split('/')
    .at(-1)
    .replace(/\.\w+$/, '');

  function follow({ href }) {
    const isElsewhere = /^(?:https?:)?\//.test(href) && !href.includes(slug);
    if (isElsewhere || !digits.some((each) => href.includes(each)) || /#.*comment/i.test(href))
      return null;
    const address = resolveAddress(decodeValue(href), baseUrl);
    const next = address && splitPageNumber(addressKey(address));
    // A front page or an archive has pages too, but they are not one article's.
    if (!next || !/[/?].*[a-z]/i.test(next.stem)) return null;
    if (next.stem === here && next.number === 2) return { ...next, address, isSecond: true };
    const isNext = next.stem === numbered?.stem && next.number === numbered.number + 1;
    return isNext ? { ...next, address } : null;
  }

  for (const anchor of anchors) {
    const next = anchor.index <= bottom + PAGER_REACH && follow(anchor.attributes);
    if (!next || isWithin(anchor, isCommentList)) continue;
    const label = textsOf(anchor, html).join(' ');
    const namesPage = label === String(next.number) || /\b(?:next page|page \d)/i.test(label);
    if (namesPage || ((next.isNamed || next.isSecond) && NEXT_LABEL.test(label)))
      return next.address;
  }
  const declared = links.filter(({ rel }) => /^next$/i.test(rel)).map(follow);
  return (
    declared.find((next) => next?.isNamed || (next?.isSecond && /\/2\/?$/.test(next.address)))
      ?.address ?? null
  );
}

function splitPageNumber(key) {
  const named = NAMED_PAGE.exec(key);
  const match = named ?? BARE_PAGE.exec(key);
  if (!match) return null;
  const rest = key.slice(0, match.index) + key.slice(match.index + match[0].length);
  const stem = rest.includes('?') ? rest : rest.replace('&', '?');
  return { stem, number: Number(match[1] ?? match[2]), isNamed: named !== null };
}

const isCommentList = ({ role, holdsMain, attributes }) =>
  role === 'apart' && !holdsMain && /comment/i.test(`${attributes.class} ${attributes.id}`);
