import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '../config/limits.js';
import { AppError } from '../i18n/AppError.js';
import { createChunkReader, refuseIfLarger } from '../text/bytes.js';
import { decodeText } from '../text/decoding.js';
import { progressBetween, runStepsYielding } from '../text/steps.js';
import { openTextStream } from '../text/textStream.js';
import { detectFormat, OPENING_BYTES } from './documents.js';
import { countOpmlRows, readOpml } from './opml.js';
import { findLayout, isTable } from './readLater/csvColumns.js';
import { countCsvRows, readCsvExport } from './readLater/csvExport.js';
import { countHtmlRows, isHtmlExport, readHtmlExport } from './readLater/htmlExport.js';
import { countJsonRows, readJsonExport } from './readLater/jsonExport.js';
import { createRowCollector } from './readLater/rowCollector.js';
import { createRowCounter } from './readLater/rowLimit.js';
import { forEachSavedText } from './readLater/savedText.js';
import { openZipExport } from './readLater/zipExport.js';
import { isZip } from './zip/readZip.js';

const CHUNK_BYTES = 32_768;
const OPENING_LENGTH = 8192;
const FIRST_KNOWN_TAG = /<(?:(opml|outline)|((?:\w+:)?(?:rss|feed|rdf))|html|dl|a)[\s>]/i;
const JSON_START = /^(?:\{\s*["}]|\[\s*[{\]](?!\(| \w))/;
const XML_START = /^<(?:\?xml|svg)\b/i;
const EXPORT_NAME = /\.(?:[ct]sv|json|opml)$/i;
const OLD_OFFICE_SIGNATURE = '\xd0\xcf\x11\xe0';
// Even packed, no row takes fewer than five bytes.
const LARGEST_UNCOUNTED = 5 * MAX_IMPORT_ROWS;
// The share of the work that is done once the rows have been counted, and found.
const ROWS_COUNTED = 0.1;
const ROWS_FOUND = 0.9;

/**
 * An OPML file or a read-later export, told apart by content, as:
 * - `feeds`: `[{ url, title, homeUrl, group }]`;
 * - `articles`: `{ length, batches }`, where each batch is a function that gives `[{ url, title,
 *   savedAt, isArchived, folder, tags, author? }]`;
 * - `duplicates`, a count, and `failed`: `[{ row, value, reason }]`;
 * - `forEachText(visit, onProgress)`, if the export has articles' texts: see savedText.js.
 *
 * The file is read in pieces, with `onProgress(fraction)` awaited between them. Rejects with an
 * AppError when nothing can be used. After 'ambiguousDates', call again with `dateOrder` 'dayFirst'
 * or 'monthFirst'.
 */
export async function readImport(file, { dateOrder, onProgress } = {}) {
  const between = (from, to) => progressBetween(from, to, onProgress);
  const forEachList = await openExport(file, between(0, 0));
  const readRows = (collector, report) => forEachList(readList('read'), collector, report);
  if (file.size > LARGEST_UNCOUNTED) await refuseTooManyRows(forEachList, between(0, ROWS_COUNTED));
  const { hasTexts, ...found } = await collectRows(readRows, dateOrder, between);
  return hasTexts ? { ...found, forEachText: forEachSavedText.bind(null, readRows) } : found;
}

async function openExport(file, onProgress) {
  const opening = await file.read(0, OPENING_BYTES);
  refuseOtherKinds(opening);
  refuseIfLarger(file.size, MAX_IMPORT_BYTES);
  if (isZip(opening)) return openZipExport(file, onProgress);
  return async (read, collector, report) =>
    read(await openTextStream(createChunkReader(file, CHUNK_BYTES), report), collector);
}

// Counting takes a moment, where reading that many rows takes several seconds.
async function refuseTooManyRows(forEachList, onProgress) {
  try {
    await forEachList(readList('count'), createRowCounter(), onProgress);
  } catch (error) {
    // Any other refusal is for the reading to make, since the count is only rough.
    if (!(error instanceof AppError) || error.code.startsWith('tooMany')) throw error;
  }
}

async function collectRows(readRows, dateOrder, between) {
  const collector = createRowCollector(dateOrder);
  await readRows(collector, between(ROWS_COUNTED, ROWS_FOUND));
  return runStepsYielding(collector.finish(), between(ROWS_FOUND, 1));
}

// Throws, saying what can be added, unless a file that starts with these bytes may be an export.
function refuseOtherKinds(opening) {
  const format = detectFormat(opening);
  if (format && !format.type.startsWith('text/')) throw new AppError('importIsDocument');
  if (format || isZip(opening)) return;
  const isOffice = String.fromCharCode(...opening.subarray(0, 4)) === OLD_OFFICE_SIGNATURE;
  throw new AppError(isOffice ? 'importIsOfficeFile' : 'unknownFileKind');
}

/** Whether a text file is data, which readImport reads or refuses, rather than something to hear. */
export function isForImport(openingBytes, name = '') {
  const text = decodeText(openingBytes).trimStart();
  if (!text || JSON_START.test(text) || EXPORT_NAME.test(name)) return true;
  if (!text.startsWith('<')) return isTable(text);
  const [knownTag, opmlTag, feedTag] = FIRST_KNOWN_TAG.exec(text) ?? [];
  return Boolean(opmlTag || feedTag || isHtmlExport(text) || (!knownTag && XML_START.test(text)));
}

const readList = (task) => (stream, collector) => {
  const reader = findReader(stream.opening);
  return reader[task](stream, collector, reader.layout);
};

function findReader(text) {
  const opening = text.trimStart().slice(0, OPENING_LENGTH);
  if (!opening) throw new AppError('emptyImport');
  if (JSON_START.test(opening)) {
    if (/"version"\s*:\s*"[^"]*jsonfeed\.org/.test(opening)) throw new AppError('importIsFeed');
    return { count: countJsonRows, read: readJsonExport };
  }

  // A table comes first, because its cells may hold markup.
  const layout = !opening.startsWith('<') && findLayout(text);
  if (layout) return { count: countCsvRows, read: readCsvExport, layout };
  const [knownTag, opmlTag, feedTag] = FIRST_KNOWN_TAG.exec(opening) ?? [];
  if (opmlTag) return { count: countOpmlRows, read: readOpml };
  if (feedTag) throw new AppError('importIsFeed');
  if (isHtmlExport(text)) return { count: countHtmlRows, read: readHtmlExport };
  if (knownTag || /^<!doctype/i.test(opening)) throw new AppError('importIsPage');
  if (opening.split('\n').some((line) => JSON_START.test(line))) throw new AppError('damagedJson');
  throw new AppError(opening.startsWith('<') ? 'unknownFileKind' : 'noLinkColumn');
}
