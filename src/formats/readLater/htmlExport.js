import { decodeHTML, decodeHTMLAttribute } from 'entities/decode';
import { MAX_NESTING } from '../../config/limits.js';
import { AppError } from '../../i18n/AppError.js';
import { t } from '../../i18n/index.js';
import { readAttributes } from '../markup/readAttributes.js';
import { describeList } from './labels.js';
import { countMatches } from './rowLimit.js';
import { forEachTag } from './tags.js';

const OPENING_LENGTH = 16_384;
const APP_TITLE = /<title>\s*(?:(pocket|instapaper)|read it later)\W+export\s*</i;
const SIGNS_OF_EXPORT = [
  /<!doctype\s+netscape-bookmark/i,
  APP_TITLE,
  /<a\s[^<>]*\b(?:add_date|time_added)\s*=/i,
];
const BARE_LIST = /<h1>\s*unread\s*<|<dt>\s*<a\s+href/i;
const PAGE_LAYOUT_TAG = /<(?:div|nav|main|article|section|script|style|link|img|table|\/p)[\s>]/i;

const LISTED_LINK = /<(?:dt|li)>\s*<a\s/gi;
const LINKDING_ARCHIVE = 'linkding:archived';
const RUNS_INTO_ATTRIBUTE = /\s\w+=$/;
const BROWSER_OWN_FOLDER = /(?:toolbar|unfiled_bookmarks)_folder|com\.apple\.ReadingList/i;
const NO_LIST = { folder: null, isArchived: false };

export function isHtmlExport(html) {
  const opening = html.slice(0, OPENING_LENGTH);
  if (SIGNS_OF_EXPORT.some((sign) => sign.test(opening))) return true;
  return BARE_LIST.test(opening) && !PAGE_LAYOUT_TAG.test(opening);
}

export const countHtmlRows = (stream, counter) => countMatches(stream, LISTED_LINK, counter);

/**
 * Adds each link of an HTML export to `collector`. Pocket and Instapaper write a list under
 * each heading. Browsers nest a <DL> under each folder's heading, and never close <DT>, <DD> or <P>.
 */
export async function readHtmlExport(stream, collector) {
  const opening = stream.opening.slice(0, OPENING_LENGTH);
  const app =
    APP_TITLE.exec(opening)?.[1]?.toLowerCase() ?? (/<dl/i.test(opening) ? 'browser' : 'unknown');
  const openFolders = [];
  let section = NO_LIST;
  let nextFolder = null;
  let itemTag = null;
  let row = 0;

  function addLink(source) {
    const { attributes, text, isClosed } = readElement(source);
    const { href = '', tags = '' } = attributes;
    const date = attributes.add_date ?? attributes.time_added;
    const isInDescription = itemTag === 'dd' && !date;
    // Firefox lists its own searches, such as Most Visited, as place: links.
    if (isInDescription || href.startsWith('place:') || (!href && !itemTag)) return;
    row += 1;
    if ((!href && !isClosed) || (href.endsWith('=') && RUNS_INTO_ATTRIBUTE.test(href))) {
      collector.addFailure(row, text || href || source, t('import.unclosedQuote'));
      return;
    }
    const list = openFolders[openFolders.length - 1] ?? (itemTag === 'li' ? section : NO_LIST);
    collector.addArticle(row, {
      link: decodeHTMLAttribute(href),
      title: text,
      date,
      isArchived: list.isArchived || tags.includes(LINKDING_ARCHIVE),
      folder: list.folder,
      tags: decodeHTMLAttribute(tags.replace(LINKDING_ARCHIVE, '')),
    });
  }

  function openFolder() {
    if (openFolders.length >= MAX_NESTING) throw new AppError('tooDeep');
    const parent = openFolders[openFolders.length - 1] ?? NO_LIST;
    openFolders.push({
      folder: nextFolder?.folder ?? parent.folder,
      isArchived: nextFolder?.isArchived || parent.isArchived,
    });
    nextFolder = null;
    itemTag = null;
  }

  await forEachTag(stream, 'a|d[ltd]|li|[ou]l|h[1-6]', (tag, source) => {
    if (tag === 'a') addLink(source);
    else if (tag === 'dt' || tag === 'dd' || tag === 'li') itemTag = tag;
    else if (tag === 'dl') openFolder();
    else if (tag === '/dl') openFolders.pop();
    else if (tag[0] === 'h') {
      // An app's own lists are all at the top.
      const owner = openFolders.length <= 1 ? app : undefined;
      section = BROWSER_OWN_FOLDER.test(source)
        ? NO_LIST
        : describeList(readElement(source).text, owner);
      nextFolder = tag === 'h1' ? null : section;
    }
  });
  if (row === 0) throw new AppError('noSavedLinks');
}

function readElement(source) {
  const { attributes, end } = readAttributes(source);
  const written = end < 0 ? '' : source.slice(end);
  // "Using <div>" is a title that wasn't escaped, but "<b>New</b>" is markup.
  const text = decodeHTML(written.includes('</') ? written.replace(/<[^<>]*>/g, '') : written);
  return { attributes, text, isClosed: end >= 0 };
}
