import { decodeHTMLAttribute } from 'entities/decode';
import { escapeUTF8 } from 'entities/escape';
import { MAX_NESTING } from '../config/limits.js';
import { AppError } from '../i18n/AppError.js';
import { t } from '../i18n/index.js';
import { collapseSpaces } from '../text/words.js';
import { readAttributes } from './article/readAttributes.js';
import { tidyLabel } from './readLater/labels.js';
import { forEachTag } from './readLater/tags.js';

// Published lists leave quotes and HTML unescaped, so a quote ends a value only where a value can end.
const QUOTED_VALUE = /=\s*(["'])([^]*?)(?:(\1)(?=\s*(?:[\w:.-]+\s*=|(?:\/?>\s*)?$))|$)/g;
const HAS_FEED_ADDRESS = /xmlurl\s*=\s*(?:["']\s*)?[^\s"']/i;
const NAME_AND_PASSWORD = /^(https?:\/\/)[^/?#]*@/i;
const NOT_ALLOWED_IN_XML = /[\ud800-\udfff\ufffe\uffff]/gu;

/** Steps that add each feed of an OPML file, well formed or not, to `collector`. */
export function* readOpml(xml, collector) {
  const openGroups = [];
  let row = 0;
  let lastFeed = null;
  let isInFeed = false;
  let isWhole = false;

  yield* forEachTag(xml, 'outline|body|opml', (tag, source) => {
    isWhole = tag === '/body' || tag === '/opml';
    if (tag === '/outline' && !isInFeed) openGroups.pop();
    isInFeed = false;
    if (tag !== 'outline') return;

    const group = openGroups[openGroups.length - 1] ?? null;
    const staysOpen = !source.trimEnd().endsWith('/>');
    // Some apps give their folders type="rss" too.
    if (HAS_FEED_ADDRESS.test(source) || (!staysOpen && readOutline(source).claimsToBeFeed)) {
      lastFeed = { source, group };
      collector.addFeed((row += 1), readFeed, lastFeed);
      isInFeed = staysOpen;
    } else if (staysOpen) {
      if (openGroups.length === MAX_NESTING) throw new AppError('tooDeep');
      openGroups.push(tidyLabel(readOutline(source).title) || group);
    }
  });

  if (row === 0) throw new AppError('noFeedsListed');
  const { title, link } = readFeed(lastFeed);
  if (!isWhole) collector.addFailure(row, title || link, t('import.cutShort'));
}

function readFeed({ source, group }) {
  const { title, link, homeLink } = readOutline(source);
  if (link || !HAS_FEED_ADDRESS.test(source)) return { title, link, homeLink, group };
  return { title: title || source, fault: t('import.unclosedQuote') };
}

function readOutline(source) {
  const { attributes } = readAttributes(source.replace(QUOTED_VALUE, escapeInnerQuotes));
  const read = (name) => decodeHTMLAttribute(attributes[name] ?? '').trim();
  const claimsToBeFeed = /^(?:rss|atom)$/i.test(read('type'));
  return {
    title: read('text') || read('title'),
    link: read('xmlurl') || (claimsToBeFeed ? read('url') : ''),
    homeLink: read('htmlurl'),
    claimsToBeFeed,
  };
}

function escapeInnerQuotes(_, openingQuote, value, closingQuote) {
  return `="${value.replaceAll('"', '&quot;')}${closingQuote ? '"' : ''}`;
}

/** `[{ title, feedUrl, homeUrl, groupName }]` as an OPML 2.0 document. */
export function writeOpml(sites) {
  const groups = new Map();
  for (const site of sites) {
    const name = site.groupName ?? '';
    if (!groups.has(name)) groups.set(name, []);
    groups.get(name).push(writeFeed(site));
  }
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<opml version="2.0">',
    '  <head>',
    `    <title>${escapeXml(t('import.opmlTitle'))}</title>`,
    '  </head>',
    '  <body>',
    ...[...groups].flatMap(writeGroup).map((line) => `    ${line}`),
    '  </body>',
    '</opml>',
    '',
  ].join('\n');
}

function writeGroup([groupName, feeds]) {
  if (!groupName) return feeds;
  const name = escapeXml(groupName);
  const indented = feeds.map((line) => `  ${line}`);
  return [`<outline text="${name}" title="${name}">`, ...indented, '</outline>'];
}

function writeFeed({ title, feedUrl, homeUrl }) {
  const write = (value) => escapeXml(value.replace(NAME_AND_PASSWORD, '$1'));
  const name = write(title || feedUrl);
  const home = homeUrl ? ` htmlUrl="${write(homeUrl)}"` : '';
  return `<outline type="rss" text="${name}" title="${name}" xmlUrl="${write(feedUrl)}"${home}/>`;
}

// XML 1.0 has no way to write most control characters, so they become spaces.
function escapeXml(text) {
  return escapeUTF8(collapseSpaces(text.replace(NOT_ALLOWED_IN_XML, '')));
}
