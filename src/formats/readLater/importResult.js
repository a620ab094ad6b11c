import { AppError } from '../../i18n/AppError.js';
import { t } from '../../i18n/index.js';
import { addressKey, findAddress, resolveAddress } from '../../text/addresses.js';
import { excerpt } from '../../text/words.js';
import { forEachInSteps, stepsBetween } from '../shared/steps.js';
import { distinctTags, readTags, remembering, tidyLabel } from './labels.js';
import { createDateReader } from './savedDates.js';
import { findContentReader } from './savedText.js';

const LONGEST_VALUE = 80;
const UNDECODED = '\uFFFD';
// Stricter than what can be typed into Add, since a stray cell such as "Node.js" is no address.
const LACKS_ONLY_SCHEME = /^(?:feed:|www\.|[\w.-]{1,250}\.[a-z]{2,24}\/)\S*$/i;

/** Steps that use up a collector's `rows` and give readImport's result. */
export function* buildImportResult(rows, { dateOrder, findCopy }) {
  const dates = createDateReader(dateOrder);
  const tagsOf = remembering(readTags);
  const feeds = new Map();
  const articles = new Map();
  const failed = [];

  yield* stepsBetween(0, 0.35, forEachInSteps(rows, readRow));
  yield* stepsBetween(0.35, 1, forEachInSteps(rows, placeRow));
  if (failed.length === rows.length) throw new AppError('noUsableRows', failed[0]);
  const duplicates = rows.length - failed.length - feeds.size - articles.size;
  return { feeds: [...feeds.values()], articles: [...articles.values()], duplicates, failed };

  function readRow({ kind, part, row, read, source }, index) {
    const entry = read(source);
    const date = entry.date?.trim() ?? '';
    dates.note(date);
    rows[index] = { kind, part, row, date, entry };
  }

  function placeRow({ kind, part, row, date, entry }, index) {
    rows[index] = null;
    const link = entry.link?.trim() ?? '';
    const url = readAddress(link);
    const reason = entry.fault ?? findFault(link, url);
    // Pocket writes the address where it had no title.
    const title = entry.title.trim() === link ? '' : tidyLabel(entry.title);
    if (reason) {
      failed.push({ row, value: describeRow(part, `${entry.title} ${link}`), reason });
    } else if (dates.isRounded(date)) {
      const value = describeRow(part, title || url);
      failed.push({ row, value, reason: t('import.roundedDate', { date }) });
    } else if (kind === 'feed') {
      const feed = { url, title, homeUrl: readAddress(entry.homeLink), group: entry.group };
      addOrMerge(feeds, feed, mergeFeed);
    } else {
      const savedAt = dates.read({ row, date, usualDateOrder: entry.usualDateOrder });
      addOrMerge(articles, toArticle(url, title, savedAt, entry), mergeArticle);
    }
  }

  function toArticle(url, title, savedAt, entry) {
    const { isArchived, folder, tags, author } = entry;
    const article = { url, title, savedAt, isArchived, folder, tags: tagsOf(tags) };
    const readContent = findContentReader(entry, url, findCopy);
    if (author?.trim()) article.author = tidyLabel(author);
    if (readContent) article.readContent = readContent;
    return article;
  }
}

function readAddress(link) {
  if (/^https?:/i.test(link)) return resolveAddress(link);
  return LACKS_ONLY_SCHEME.test(link) ? findAddress(link) : null;
}

function findFault(link, url) {
  if (link.includes(UNDECODED)) return t('import.notUtf8');
  if (url) return null;
  return t(link ? 'import.notAnAddress' : 'import.noAddress');
}

function describeRow(part, words) {
  return [part, excerpt(words.trim(), LONGEST_VALUE)].filter(Boolean).join(': ');
}

function addOrMerge(byAddress, item, merge) {
  const key = addressKey(item.url);
  const first = byAddress.get(key);
  if (first) merge(first, item);
  else byAddress.set(key, item);
}

function mergeFeed(first, repeat) {
  first.title ||= repeat.title;
  first.homeUrl ??= repeat.homeUrl;
  first.group ??= repeat.group;
}

function mergeArticle(first, repeat) {
  first.title ||= repeat.title;
  first.folder ??= repeat.folder;
  first.isArchived ||= repeat.isArchived;
  if (repeat.savedAt !== null) first.savedAt = Math.min(first.savedAt ?? Infinity, repeat.savedAt);
  if (repeat.tags.length > 0) first.tags = distinctTags([...first.tags, ...repeat.tags]);
  if (repeat.author) first.author ??= repeat.author;
  if (repeat.readContent) first.readContent ??= repeat.readContent;
}
