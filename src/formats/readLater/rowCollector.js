import { MAX_IMPORT_ROWS } from '../../config/limits.js';
import { AppError } from '../../i18n/AppError.js';
import { t } from '../../i18n/index.js';
import { addressKey, findAddress, resolveAddress } from '../../text/addresses.js';
import { forEachInSteps } from '../../text/steps.js';
import { excerpt } from '../../text/words.js';
import { distinctTags, readTags, remembering, tidyLabel } from './labels.js';
import { tooManyRows } from './rowLimit.js';
import { createDateReader } from './savedDates.js';
import { findContentReader } from './savedText.js';

const LONGEST_VALUE = 80;
const UNDECODED = '\uFFFD';
// Stricter than what can be typed into Add, since a stray cell such as "Node.js" is no address.
const LACKS_ONLY_SCHEME = /^(?:feed:|www\.|[\w.-]{1,250}\.[a-z]{2,24}\/)\S*$/i;

/**
 * Collects rows as each reader finds them written:
 * - `addFeed(row, { link, title, homeLink, group })`
 * - `addArticle(row, { link, title, date, isArchived, folder, tags })`, which may also have `author`,
 *   `usualDateOrder`, and the fields that findContentReader takes
 * - `addFailure(row, title, fault)`. A feed or an article may be just `{ title, fault }` too
 * - `startPart(name, findCopy)`, before each file of a ZIP, whose rows are numbered from 1 again
 * - `finish()`, the steps that give readImport's result
 */
export function createRowCollector(dateOrder) {
  const dates = createDateReader(dateOrder);
  const tagsOf = remembering(readTags);
  const feeds = new Map();
  const articles = new Map();
  const failed = [];
  // The rows from the first one whose date only the rest of the file can settle.
  const waiting = [];
  let currentPart = { name: '' };
  let count = 0;

  function add(kind, row, entry) {
    if ((count += 1) > MAX_IMPORT_ROWS) throw tooManyRows();
    const found = { kind, row, entry, part: currentPart, date: entry.date?.trim() ?? '' };
    const isSettled = dates.note(found.date);
    if (isSettled && waiting.length === 0) place(found);
    else waiting.push(found);
  }

  function place({ kind, row, entry, part, date }) {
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
      const { isArchived, folder, tags, author, usualDateOrder } = entry;
      const savedAt = dates.read({ row, date, usualDateOrder });
      const article = { url, title, savedAt, isArchived, folder, tags: tagsOf(tags) };
      const readContent = findContentReader(entry, url, part.findCopy);
      if (author?.trim()) article.author = tidyLabel(author);
      if (readContent) article.readContent = readContent;
      addOrMerge(articles, article, mergeArticle);
    }
  }

  function* finish() {
    yield* forEachInSteps(waiting, place);
    waiting.length = 0;
    if (failed.length === count) throw new AppError('noUsableRows', failed[0]);
    const duplicates = count - failed.length - feeds.size - articles.size;
    return { feeds: [...feeds.values()], articles: [...articles.values()], duplicates, failed };
  }

  return {
    addFeed: (row, entry) => add('feed', row, entry),
    addArticle: (row, entry) => add('article', row, entry),
    addFailure: (row, title, fault) => add('failure', row, { title, fault }),
    startPart: (name, findCopy) => (currentPart = { name, findCopy }),
    isEmpty: () => count === 0,
    finish,
  };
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
  return [part.name, excerpt(words.trim(), LONGEST_VALUE)].filter(Boolean).join(': ');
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
