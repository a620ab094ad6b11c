import { decodeHTMLAttribute } from 'entities/decode';
import { escapeUTF8 } from 'entities/escape';
import { MAX_NESTING } from '../config/limits.js';
import { AppError } from '../i18n/AppError.js';
import { t } from '../i18n/index.js';
import { collapseSpaces } from '../text/words.js';
import { forEachTag } from './readLater/tags.js';

const ATTRIBUTE_START = /[\s"']([\w:.-]+)\s*=\s*(?:(["'])|([^\s>]*))/g;
// Published lists leave quotes and HTML unescaped, so a quote ends a value only where a value can end.
const VALUE_END = {
  '"': /"(?=\s*(?:[\w:.-]+\s*=|\/?>|\/?$))/g,
  "'": /'(?=\s*(?:[\w:.-]+\s*=|\/?>|\/?$))/g,
};
const NOT_ALLOWED_IN_XML = /[\ud800-\udfff\ufffe\uffff]/gu;

/** Adds each feed of an OPML file, well formed or not, to `collector`. */
export function readOpml(xml, collector) {
  let row = 0;
  let depth = 0;
  let lastFeed = '';
  let isWhole = false;

  forEachTag(xml, 'outline|body|opml', (tag, source) => {
    isWhole = tag === '/body' || tag === '/opml';
    if (tag === '/outline') depth = Math.max(0, depth - 1);
    if (tag !== 'outline') return;

    const attributes = readAttributes(source);
    const read = (name) => decodeHTMLAttribute(attributes.get(name) ?? '').trim();
    const title = read('text') || read('title');
    const hasChildren = !source.includes('/>');
    // Some apps give their folders type="rss" too.
    const claimsToBeFeed = !hasChildren && /^(?:rss|atom)$/i.test(read('type'));
    const link = read('xmlurl') || (claimsToBeFeed ? read('url') : '');

    if (!attributes.has('xmlurl') && /xmlurl\s*=/i.test(source)) {
      collector.addFailure((row += 1), title || source, t('import.unclosedQuote'));
    } else if (link || claimsToBeFeed) {
      collector.addFeed({ row: (row += 1), link, title, homeLink: read('htmlurl') });
      lastFeed = title || link;
    } else if (hasChildren && (depth += 1) > MAX_NESTING) {
      throw new AppError('tooDeep');
    }
  });

  if (row === 0) throw new AppError('noFeedsListed');
  if (!isWhole) collector.addFailure(row, lastFeed, t('import.cutShort'));
}

function readAttributes(source) {
  const attributes = new Map();
  ATTRIBUTE_START.lastIndex = 0;
  for (let start = ATTRIBUTE_START.exec(source); start; start = ATTRIBUTE_START.exec(source)) {
    const name = start[1].toLowerCase();
    const valueEnd = VALUE_END[start[2]];
    let value = start[3];
    if (valueEnd) {
      valueEnd.lastIndex = ATTRIBUTE_START.lastIndex;
      const end = valueEnd.exec(source);
      if (!end) break;
      value = source.slice(ATTRIBUTE_START.lastIndex, end.index);
      ATTRIBUTE_START.lastIndex = end.index;
    }
    if (!attributes.has(name)) attributes.set(name, value);
  }
  return attributes;
}

/** `[{ title, feedUrl, homeUrl }]` as an OPML 2.0 document. */
export function writeOpml(sites) {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<opml version="2.0">',
    '  <head>',
    `    <title>${escapeXml(t('import.opmlTitle'))}</title>`,
    '  </head>',
    '  <body>',
    ...sites.map(writeOutline),
    '  </body>',
    '</opml>',
    '',
  ].join('\n');
}

function writeOutline({ title, feedUrl, homeUrl }) {
  const name = escapeXml(title || feedUrl);
  const home = homeUrl ? ` htmlUrl="${escapeXml(homeUrl)}"` : '';
  return `    <outline type="rss" text="${name}" title="${name}" xmlUrl="${escapeXml(feedUrl)}"${home}/>`;
}

// XML 1.0 has no way to write most control characters, so they become spaces.
function escapeXml(text) {
  return escapeUTF8(collapseSpaces(text.replace(NOT_ALLOWED_IN_XML, '')));
}
