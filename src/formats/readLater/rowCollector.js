import { MAX_IMPORT_ROWS } from '../../config/limits.js';
import { AppError } from '../../i18n/AppError.js';
import { t } from '../../i18n/index.js';
import { addressKey, findAddress, resolveAddress } from '../../text/addresses.js';
import { excerpt } from '../../text/words.js';
import { tidyLabel } from './labels.js';
import { createDateReader, findRoundedDates } from './savedDates.js';

const LONGEST_VALUE = 80;
const UNDECODED = '\uFFFD';
// Stricter than what can be typed into Add, since a stray cell such as "Node.js" is no address.
const LACKS_ONLY_SCHEME = /^(?:feed:|www\.|[\w.-]{1,250}\.[a-z]{2,24}\/)\S*$/i;

export function tooManyRows() {
  return new AppError('tooManyRows', { most: MAX_IMPORT_ROWS.toLocaleString('en') });
}

/**
 * Collects rows as each reader finds them written, and turns them into readImport's result:
 * - `addFeed({ row, link, title, homeLink })`
 * - `addArticle({ row, link, title, date, isArchived, folder, usualDateOrder })`
 * - `addFailure(row, value, reason)`
 * - `startPart(name)`, before each file of a ZIP, whose rows are numbered from 1 again
 */
export function createRowCollector() {
  const feeds = [];
  const articles = [];
  const failures = [];
  let part = { name: '', index: 0 };

  function add(list, entry) {
    if (feeds.length + articles.length + failures.length >= MAX_IMPORT_ROWS) throw tooManyRows();
    entry.part = part;
    list.push(entry);
  }

  function addFailure(row, value, reason) {
    add(failures, { row, value, reason });
  }

  function addLink(list, entry) {
    const link = entry.link.trim();
    entry.url = readAddress(link);
    const fault = findFault(link, entry.url);
    if (fault) addFailure(entry.row, `${entry.title} ${link}`, t(fault));
    else add(list, entry);
  }

  function readArticles(dateOrder) {
    const rounded = findRoundedDates(articles);
    for (const entry of rounded) {
      const reason = t('import.roundedDate', { date: entry.date.trim() });
      failures.push({ ...entry, value: entry.title || entry.url, reason });
    }
    const dateOf = createDateReader(articles, dateOrder);
    return articles
      .filter((entry) => !rounded.has(entry))
      .map((entry) => ({
        url: entry.url,
        title: titleOf(entry),
        savedAt: dateOf(entry),
        isArchived: entry.isArchived,
        folder: entry.folder,
      }));
  }

  function finish(dateOrder) {
    const allFeeds = feeds.map((entry) => ({
      url: entry.url,
      title: titleOf(entry),
      homeUrl: readAddress(entry.homeLink),
    }));
    const allArticles = readArticles(dateOrder);
    const failed = failures
      .sort((a, b) => a.part.index - b.part.index || a.row - b.row)
      .map(describeFailure);
    const usable = allFeeds.length + allArticles.length;
    if (usable === 0) throw new AppError('noUsableRows', failed[0]);

    const kept = {
      feeds: distinct(allFeeds, mergeFeed),
      articles: distinct(allArticles, mergeArticle),
    };
    return { ...kept, duplicates: usable - kept.feeds.length - kept.articles.length, failed };
  }

  return {
    addFeed: (entry) => addLink(feeds, entry),
    addArticle: (entry) => addLink(articles, entry),
    addFailure,
    startPart: (name) => (part = { name, index: part.index + 1 }),
    finish,
  };
}

function readAddress(link) {
  if (/^https?:/i.test(link)) return resolveAddress(link);
  return LACKS_ONLY_SCHEME.test(link) ? findAddress(link) : null;
}

function findFault(link, url) {
  if (link.includes(UNDECODED)) return 'import.notUtf8';
  if (url) return null;
  return link ? 'import.notAnAddress' : 'import.noAddress';
}

// Pocket writes the address where it had no title.
function titleOf({ title, link }) {
  return title.trim() === link.trim() ? '' : tidyLabel(title);
}

function describeFailure({ part, row, value, reason }) {
  const words = excerpt(value.trim(), LONGEST_VALUE);
  return { row, value: [part.name, words].filter(Boolean).join(': '), reason };
}

function distinct(items, merge) {
  const byAddress = new Map();
  items.forEach((item) => {
    const key = addressKey(item.url);
    const first = byAddress.get(key);
    if (first) merge(first, item);
    else byAddress.set(key, item);
  });
  return [...byAddress.values()];
}

function mergeFeed(first, repeat) {
  first.title ||= repeat.title;
  first.homeUrl ??= repeat.homeUrl;
}

function mergeArticle(first, repeat) {
  first.title ||= repeat.title;
  first.folder ??= repeat.folder;
  first.isArchived ||= repeat.isArchived;
  if (repeat.savedAt !== null) first.savedAt = Math.min(first.savedAt ?? Infinity, repeat.savedAt);
}
