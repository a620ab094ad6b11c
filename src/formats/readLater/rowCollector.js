import { AppError } from '../../i18n/AppError.js';
import { t } from '../../i18n/index.js';
import { findAddress, resolveAddress } from '../../text/addresses.js';
import { excerpt } from '../../text/words.js';
import { distinctTags, readTags, remembering, tidyLabel } from './labels.js';
import { copyOf, createDistinctList, createPackedList } from './packedList.js';
import { createRowCounter } from './rowLimit.js';
import { createDateReader } from './savedDates.js';

const LONGEST_VALUE = 80;
const UNDECODED = '\uFFFD';
// Stricter than what can be typed into Add, since a stray cell such as "Node.js" is no address.
const LACKS_ONLY_SCHEME = /^(?:feed:|www\.|[\w.-]{1,250}\.[a-z]{2,24}\/)\S*$/i;

/** A collector (see rowLimit.js) whose `finish()` gives the steps to most of readImport's result. */
export function createRowCollector(dateOrder) {
  const counter = createRowCounter();
  const dates = createDateReader(dateOrder);
  const tagsOf = remembering(readTags);
  const feeds = createDistinctList(mergeFeed);
  const articles = createDistinctList(mergeArticle);
  const failed = [];
  // The rows from the first one whose date only the rest of the file can settle.
  const waiting = createPackedList();
  let currentPart = '';
  let hasTexts = false;

  function add(kind, row, entry) {
    counter.count(1, kind);
    const found = { kind, row, entry, part: currentPart, date: entry.date?.trim() ?? '' };
    const isSettled = dates.note(found.date);
    if (isSettled && waiting.isEmpty()) place(found);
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
      feeds.add({ url, title, homeUrl: readAddress(entry.homeLink), group: entry.group });
    } else {
      const { isArchived, folder, tags, author, usualDateOrder } = entry;
      const savedAt = dates.read({ row, date, usualDateOrder });
      const article = { url, title, savedAt, isArchived, folder, tags: tagsOf(tags) };
      if (author?.trim()) article.author = tidyLabel(author);
      articles.add(article);
    }
  }

  function* finish() {
    const batches = waiting.batches();
    for (const [index, unpack] of batches.entries()) {
      yield index / batches.length;
      unpack().forEach(place);
    }
    const count = counter.total();
    if (failed.length === count) throw new AppError('noUsableRows', failed[0]);
    const found = {
      feeds: feeds.finish().batches.flatMap((unpack) => unpack()),
      articles: articles.finish(),
    };
    const duplicates = count - failed.length - found.feeds.length - found.articles.length;
    return { ...found, duplicates, failed, hasTexts };
  }

  return {
    ...counter,
    addFeed: (row, entry) => add('feed', row, entry),
    addArticle: (row, entry) => add('article', row, entry),
    addFailure: (row, title, fault) => add('failure', row, { title, fault }),
    addText: () => (hasTexts = true),
    startPart: ({ name }) => (currentPart = name),
    finish,
  };
}

export function readAddress(link) {
  if (/^https?:/i.test(link)) return resolveAddress(link);
  return LACKS_ONLY_SCHEME.test(link) ? findAddress(link) : null;
}

function findFault(link, url) {
  if (link.includes(UNDECODED)) return t('import.notUtf8');
  if (url) return null;
  return t(link ? 'import.notAnAddress' : 'import.noAddress');
}

function describeRow(part, words) {
  return copyOf([part, excerpt(words.trim(), LONGEST_VALUE)].filter(Boolean).join(': '));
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
}
