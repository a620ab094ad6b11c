import { MAX_IMPORT_BYTES, MAX_PAGE_BYTES } from '../../config/limits.js';
import { AppError } from '../../i18n/AppError.js';
import { refuseIfLarger } from '../../text/bytes.js';
import { decodeText } from '../../text/decoding.js';
import { forEachInSteps, progressBetween, runStepsYielding } from '../../text/steps.js';
import { openTextStream } from '../../text/textStream.js';
import { wordSet } from '../../text/words.js';
import { createEntryReader, listZipFile, unpackFileEntry } from '../zip/readZip.js';

const WORKBOOK_PART = /^(?:xl\/|Index\/Tables\/)/;
const OFFICE_PART = /^(?:\[Content_Types\]\.xml|content\.xml|Index\/Document\.iwa)$/;
const HIDDEN_FILE = /(?:^|\/)(?:__MACOSX\/|\.[^./])/;
const PAGE_FILE = /^(.+)\.html?$/i;
const FEED_LIST = /\.opml$/i;
// Only the first kind that has saves is read. Beside it, the rest are highlights or history.
// Omnivore's content folder holds the articles themselves.
const KINDS_OF_LIST = [/\.[ct]sv$/i, /^(?!(?:.*\/)?content\/).*\.(?:html?|xml)$/i, /\.json$/i];
// These cost only the part that has them.
const FAULTS_OF_A_PART = wordSet(`
  emptyImport unknownFileKind importIsFeed importIsPage damagedJson
  noLinkColumn noSavedLinks noFeedsListed noLinksInJson
`);

/**
 * Resolves to `forEachList(read, collector, onProgress)`, which awaits `read(stream, collector)` for
 * each export in a ZIP.
 */
export async function openZipExport(file, onProgress) {
  const entries = await listZipFile(file, onProgress);
  const zip = { file, ...(await runStepsYielding(sortEntries(entries), onProgress)) };
  return (...args) => forEachList(zip, ...args);
}

async function forEachList({ file, lists, pages }, read, collector, onProgress) {
  const refusals = [];
  let unpackedSize = 0;

  function findCopy(name) {
    const page = pages.get(PAGE_FILE.exec(name)?.[1] ?? name);
    return page?.size > 0 && { size: page.size, read: (pause) => unpackPage(file, page, pause) };
  }

  async function readParts(parts, report) {
    unpackedSize += parts.reduce((sum, { size }) => sum + size, 0);
    refuseIfLarger(unpackedSize, MAX_IMPORT_BYTES);
    const unread = [];
    for (const [index, part] of inOrder(parts).entries()) {
      const reportPart = progressBetween(index / parts.length, (index + 1) / parts.length, report);
      const stream = await openTextStream(await createEntryReader(file, part), reportPart);
      collector.startPart({ name: parts.length > 1 ? part.name : '', findCopy });
      try {
        await read(stream, collector);
      } catch (error) {
        if (!FAULTS_OF_A_PART.has(error.code)) throw error;
        unread.push({ name: part.name, error });
        refusals.push(error);
      }
    }
    if (unread.length === parts.length) return;
    for (const { name, error } of unread) {
      collector.startPart({ name });
      collector.addFailure(1, '', error.message);
    }
  }

  for (const kind of KINDS_OF_LIST) {
    if (collector.total() === 0) await readParts(lists.get(kind), onProgress);
  }
  await readParts(lists.get(FEED_LIST), progressBetween(1, 1, onProgress));
  if (collector.total() === 0) {
    throw refusals.find(({ code }) => code === 'noSavedLinks') ?? new AppError('noExportInZip');
  }
}

function* sortEntries(entries) {
  const lists = new Map([FEED_LIST, ...KINDS_OF_LIST].map((kind) => [kind, []]));
  const pages = new Map();
  let isOfficeFile = false;
  yield* forEachInSteps(entries, (entry) => {
    const { name } = entry;
    if (WORKBOOK_PART.test(name)) throw new AppError('importIsWorkbook');
    isOfficeFile ||= OFFICE_PART.test(name);
    if (HIDDEN_FILE.test(name)) return;
    lists.forEach((parts, kind) => kind.test(name) && parts.push(entry));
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

async function unpackPage(file, page, pause) {
  refuseIfLarger(page.size, MAX_PAGE_BYTES);
  return decodeText(await unpackFileEntry(file, page, pause));
}
