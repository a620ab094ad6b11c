import { decodeHTMLAttribute } from 'entities/decode';
import { escapeUTF8 } from 'entities/escape';
import { MAX_NESTING } from '../config/limits.js';
import { AppError } from '../i18n/AppError.js';
import { t } from '../i18n/index.js';
import { collapseSpaces } from '../text/words.js';
import { readAttributes } from './markup/readAttributes.js';
import { tidyLabel } from './readLater/labels.js';
import { countMatches } from './readLater/rowLimit.js';
import { forEachTag } from './readLater/tags.js';

// Published lists leave quotes and HTML unescaped, so a quote ends a value only where a value can end.
const QUOTED_VALUE = /=\s*(["'])([^]*?)(?:(\1)(?=\s*(?:[\w:.-]+\s*=|(?:\/?>\s*)?$))|$)/g;
const WELL_FORMED = /^(?:\s+[\w:.-]+="[^"]*"){0,50}\s*\/?>\s*$/;
const NAME_AND_PASSWORD = /^(https?:\/\/)[^/?#]*@/i;
const NOT_ALLOWED_IN_XML = /[\ud800-\udfff\ufffe\uffff]/gu;

export const countOpmlRows = (stream, counter) => countMatches(stream, /xmlurl/gi, counter, 'feed');

/** Adds each feed of an OPML file, well formed or not, to `collector`. */
export async function readOpml(stream, collector) {
  const openGroups = [];
  let row = 0;
  let lastFeed = '';
  let isInFeed = false;
  let isWhole = false;

  await forEachTag(stream, 'outline|body|opml', (tag, source) => {
    isWhole = tag === '/body' || tag === '/opml';
    if (tag === '/outline' && !isInFeed) openGroups.pop();
    isInFeed = false;
    if (tag !== 'outline') return;

    const attributes = readOutlineAttributes(source);
    const read = (name) => decodeHTMLAttribute(attributes[name] ?? '').trim();
    const title = read('text') || read('title');
    const group = openGroups[openGroups.length - 1] ?? null;
    const staysOpen = !source.trimEnd().endsWith('/>');
    // Some apps give their folders type="rss" too.
    const claimsToBeFeed = !staysOpen && /^(?:rss|atom)$/i.test(read('type'));
    const link = read('xmlurl') || (claimsToBeFeed ? read('url') : '');

    if (!('xmlurl' in attributes) && /xmlurl\s*=/i.test(source)) {
      collector.addFailure((row += 1), title || source, t('import.unclosedQuote'));
    } else if (link || claimsToBeFeed) {
      collector.addFeed((row += 1), { link, title, homeLink: read('htmlurl'), group });
      lastFeed = title || link;
      isInFeed = staysOpen;
    } else if (staysOpen) {
      if (openGroups.length === MAX_NESTING) throw new AppError('tooDeep');
      openGroups.push(tidyLabel(title) || group);
    }
  });

  if (row === 0) throw new AppError('noFeedsListed');
  if (!isWhole) collector.addFailure(row, lastFeed, t('import.cutShort'));
}

function readOutlineAttributes(source) {
  const tag = WELL_FORMED.test(source) ? source : source.replace(QUOTED_VALUE, escapeInnerQuotes);
  return readAttributes(tag).attributes;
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
