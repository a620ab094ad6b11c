import { plainWords, tidyName } from '../../text/words.js';
import { textOf } from '../markup/blocks.js';
import { tidyValue } from './declarations.js';

const SEPARATOR = /( (?:[|·•»–—-]|::|--) )/;
const LONGEST_HEADLINE = 300;
// The rest of a title is the site's name and its section.
const LEAST_FRACTION_OF_TITLE = 0.4;

const LEAST_SHARED_WORDS = 0.3;
const MOST_HEADINGS = 300;
const TITLE_REACH = 10;

const essence = (text) => text.toLowerCase().replace(/[^\p{L}\d]/gu, '');

/** `{ title, siteName, headline }`. `headline` is the block that shows the title, if one does. */
export function findNames({ blocks }, { meta, tabTitle }, host) {
  const declared = (key) => tidyValue(meta.get(key));
  const declaredSite = declared('og:site_name') || declared('application-name');
  const siteKeys = [declaredSite, host, ...host.split('.').slice(0, -1)]
    .map(siteKey)
    .filter(Boolean);
  const isSite = (text) => siteKeys.includes(siteKey(text));

  const titles = [declared('og:title'), declared('twitter:title'), tabTitle].filter(
    (title) => title && !isSite(title),
  );
  const headline = findHeadline(blocks, titles, isSite);
  const shown = headline ? tidyName(textOf(headline)) : '';
  // The declared title is often reworded for search engines, so the writer's own comes first.
  const isOwnTitle = titles.some((title) => sharesWords(shown, title));
  return {
    title:
      titles.length > 0 && !isOwnTitle ? withoutSite(titles[0], shown, isSite) : shown || tabTitle,
    siteName: declaredSite || (tabTitle.split(SEPARATOR).find(isSite) ?? ''),
    headline,
  };
}

/** `shown` without the blocks near its start that only say the title again. */
export function withoutTitle(shown, { title, headline }) {
  const isTitle = (each) =>
    each === headline ||
    (each.text && !each.box.setting.cell?.table.isData && repeatsTitle(each, title));
  return shown
    .slice(0, TITLE_REACH)
    .filter((each) => !isTitle(each))
    .concat(shown.slice(TITLE_REACH));
}

function repeatsTitle(block, title) {
  const text = textOf(block);
  return Math.abs(text.length - title.length) < 5 && essence(text) === essence(title);
}

/** Whether two titles are the same, but for a site's name or the like. */
export function isSameTitle(...titles) {
  const [short, long] = titles.map(essence).sort((one, other) => one.length - other.length);
  return long.includes(short) && short.length > LEAST_FRACTION_OF_TITLE * long.length;
}

const siteKey = (name) => essence(name).replace(/^the/, '');

function sharesWords(shown, title) {
  const words = plainWords(shown);
  const declared = new Set(plainWords(title));
  const shared = words.filter((word) => declared.has(word)).length;
  return shared > 1 && shared >= LEAST_SHARED_WORDS * Math.min(words.length, declared.size);
}

function findHeadline(blocks, titles, isSite) {
  const keys = titles.map(essence);
  const parts = titles.flatMap((title) => title.split(SEPARATOR, 1)).map(essence);
  const headings = blocks
    .filter(({ isHeading, length }) => isHeading && length <= LONGEST_HEADLINE)
    .slice(0, MOST_HEADINGS);
  const topHeadings = headings.filter(
    (block) => block.box.setting.heading === 1 && !isSite(textOf(block)),
  );

  function isInTitle(block) {
    const key = essence(textOf(block));
    const isMostOf = (title) =>
      title.includes(key) && key.length > LEAST_FRACTION_OF_TITLE * title.length;
    return (parts.includes(key) || keys.some(isMostOf)) && !isSite(key);
  }

  // A linked heading may be the site's name, or this article in a list of recent ones.
  const unlinked = topHeadings.filter(({ linkLength }) => linkLength === 0);
  const others = headings.filter(({ box }) => box.setting.heading > 1);
  return (
    unlinked.find(isInTitle) ??
    unlinked.find((block) =>
      titles.some((title) => sharesWords(textOf(block), title.split(SEPARATOR)[0])),
    ) ??
    others.find(isInTitle) ??
    topHeadings.findLast(isInTitle) ??
    unlinked[0]
  );
}

// A dash may be part of the title, so it cuts only where the page shows what is on one side.
function withoutSite(title, shown, isSite) {
  const parts = title.split(SEPARATOR);
  if (essence(title) === essence(shown)) return title;
  for (let at = 1; at < parts.length; at += 2) {
    const sides = [parts.slice(0, at).join(''), parts.slice(at + 1).join('')];
    const side = sides.find((text) => essence(text) === essence(shown));
    if (side) return side;
  }
  if (parts.length > 1 && isSite(parts[0])) return parts.slice(2).join('');
  const hasSuffix = isSite(parts.at(-1)) || /[|·•»:]/.test(parts.at(-2) ?? '');
  return hasSuffix ? parts.slice(0, -2).join('') : title;
}
