import { MAX_IMPORT_BYTES, MAX_PAGE_BYTES } from '../../config/limits.js';
import { AppError } from '../../i18n/AppError.js';
import { refuseIfLarger } from '../../text/bytes.js';
import { decodeText } from '../../text/decoding.js';
import { forEachInSteps, stepsBetween } from '../../text/steps.js';
import { listZip, unpackEntry } from '../zip/readZip.js';

const WORKBOOK_PART = /^(?:xl\/|Index\/Tables\/)/;
const OFFICE_PART = /^(?:\[Content_Types\]\.xml|content\.xml|Index\/Document\.iwa)$/;
const HIDDEN_FILE = /(?:^|\/)(?:__MACOSX\/|\.[^./])/;
const PAGE_FILE = /^(.+)\.html?$/i;
const FEED_LIST = /\.opml$/i;
// Only the first kind that has saves is read. Beside it, the rest are highlights or history.
// Omnivore's content folder holds the articles themselves.
const KINDS_OF_LIST = [/\.[ct]sv$/i, /^(?!(?:.*\/)?content\/).*\.(?:html?|xml)$/i, /\.json$/i];
const LIMIT_CODES = ['tooManyRows', 'tooDeep'];

/** Steps that pass each export in a ZIP to the steps of `readText(text, collector)`. */
export function* readZipExport(bytes, collector, readText) {
  const { lists, pages } = yield* stepsBetween(0, 0, sortEntries(bytes));
  const refusals = [];
  let unpackedSize = 0;

  function findCopy(name) {
    const page = pages.get(PAGE_FILE.exec(name)?.[1] ?? name);
    return page?.size > 0 ? () => unpackPage(bytes, page) : null;
  }

  function* readParts(parts) {
    unpackedSize += parts.reduce((sum, { size }) => sum + size, 0);
    refuseIfLarger(unpackedSize, MAX_IMPORT_BYTES);
    const unread = [];
    for (const [index, part] of inOrder(parts).entries()) {
      const [from, half, to] = [0, 0.5, 1].map((share) => (index + share) / parts.length);
      const text = decodeText(yield* stepsBetween(from, half, unpackEntry(bytes, part)));
      collector.startPart(parts.length > 1 ? part.name : '', findCopy);
      try {
        yield* stepsBetween(half, to, readText(text, collector));
      } catch (error) {
        if (!(error instanceof AppError) || LIMIT_CODES.includes(error.code)) throw error;
        unread.push({ name: part.name, error });
        refusals.push(error);
      }
      yield to;
    }
    if (unread.length === parts.length) return;
    for (const { name, error } of unread) {
      collector.startPart(name);
      collector.addFailure(1, '', error.message);
    }
  }

  for (const kind of KINDS_OF_LIST) {
    if (collector.isEmpty()) yield* readParts(lists.get(kind));
  }
  yield* stepsBetween(1, 1, readParts(lists.get(FEED_LIST)));
  if (collector.isEmpty()) {
    throw refusals.find(({ code }) => code === 'noSavedLinks') ?? new AppError('noExportInZip');
  }
}

function* sortEntries(bytes) {
  const lists = new Map([FEED_LIST, ...KINDS_OF_LIST].map((kind) => [kind, []]));
  const pages = new Map();
  let isOfficeFile = false;
  yield* forEachInSteps(yield* listZip(bytes), (entry) => {
    const { name } = entry;
    if (WORKBOOK_PART.test(name)) throw new AppError('importIsWorkbook');
    isOfficeFile ||= OFFICE_PART.test(name);
    if (HIDDEN_FILE.test(name)) return;
    lists.forEach((entries, kind) => kind.test(name) && entries.push(entry));
    const pageName = PAGE_FILE.exec(name.slice(name.lastIndexOf('/') + 1))?.[1];
    if (pageName) pages.set(pageName, entry);
  });
  if (isOfficeFile) throw new AppError('importIsOfficeFile');
  return { lists, pages };
}

// By name, with part 20 before part 100.
function inOrder(parts) {
  return parts
    .map((part) => ({ part, key: part.name.replace(/\d+/g, (digits) => digits.padStart(12, '0')) }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ part }) => part);
}

function* unpackPage(bytes, page) {
  refuseIfLarger(page.size, MAX_PAGE_BYTES);
  return decodeText(yield* stepsBetween(0, 0, unpackEntry(bytes, page)));
}
