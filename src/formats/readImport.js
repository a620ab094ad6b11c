import { MAX_IMPORT_BYTES } from '../config/limits.js';
import { AppError } from '../i18n/AppError.js';
import { refuseIfLarger } from '../text/bytes.js';
import { decodeText } from '../text/decoding.js';
import { runSteps, stepsBetween } from '../text/steps.js';
import { detectFormat } from './documents.js';
import { readOpml } from './opml.js';
import { findLayout, isTable } from './readLater/csvColumns.js';
import { readCsvExport } from './readLater/csvExport.js';
import { isHtmlExport, readHtmlExport } from './readLater/htmlExport.js';
import { readJsonExport } from './readLater/jsonExport.js';
import { createRowCollector } from './readLater/rowCollector.js';
import { readZipExport } from './readLater/zipExport.js';
import { isZip } from './zip/readZip.js';

const OPENING_LENGTH = 8192;
const FIRST_KNOWN_TAG = /<(?:(opml|outline)|((?:\w+:)?(?:rss|feed|rdf))|html|dl|a)[\s>]/i;
const JSON_START = /^(?:\{\s*["}]|\[\s*[{\]](?!\(| \w))/;
const XML_START = /^<(?:\?xml|svg)\b/i;
const EXPORT_NAME = /\.(?:[ct]sv|json|opml)$/i;
const OLD_OFFICE_SIGNATURE = '\xd0\xcf\x11\xe0';
// The share of the work that is done once the rows have been found.
const ROWS_FOUND = 0.9;

/**
 * An OPML file or a read-later export, told apart by content, as:
 * - `feeds`: `[{ url, title, homeUrl, group }]`;
 * - `articles`: `[{ url, title, savedAt, isArchived, folder, tags }]`, with `author` if it is given,
 *   and `readContent()` if the export has the text. That gives steps, which may throw an AppError;
 * - `duplicates`, a count, and `failed`: `[{ row, value, reason }]`.
 *
 * Throws an AppError when nothing can be used. After 'ambiguousDates', call again with `dateOrder`
 * 'dayFirst' or 'monthFirst'.
 */
export const readImport = (bytes, options) => runSteps(readImportSteps(bytes, options));

export function* readImportSteps(bytes, { dateOrder } = {}) {
  refuseIfLarger(bytes.length, MAX_IMPORT_BYTES);
  refuseOtherKinds(bytes);
  const collector = createRowCollector(dateOrder);
  const finding = isZip(bytes)
    ? readZipExport(bytes, collector, readText)
    : readText(decodeText(bytes), collector);
  yield* stepsBetween(0, ROWS_FOUND, finding);
  return yield* stepsBetween(ROWS_FOUND, 1, collector.finish());
}

/** Throws, saying what can be added, unless a file that starts with these bytes may be an export. */
export function refuseOtherKinds(opening) {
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

function readText(text, collector) {
  const opening = text.trimStart().slice(0, OPENING_LENGTH);
  if (!opening) throw new AppError('emptyImport');
  if (JSON_START.test(opening)) {
    if (/"version"\s*:\s*"[^"]*jsonfeed\.org/.test(opening)) throw new AppError('importIsFeed');
    return readJsonExport(text, collector);
  }

  // A table comes first, because its cells may hold markup.
  const layout = !opening.startsWith('<') && findLayout(text);
  if (layout) return readCsvExport(text, layout, collector);
  const [knownTag, opmlTag, feedTag] = FIRST_KNOWN_TAG.exec(opening) ?? [];
  if (opmlTag) return readOpml(text, collector);
  if (feedTag) throw new AppError('importIsFeed');
  if (isHtmlExport(text)) return readHtmlExport(text, collector);
  if (knownTag || /^<!doctype/i.test(opening)) throw new AppError('importIsPage');
  if (opening.split('\n').some((line) => JSON_START.test(line))) throw new AppError('damagedJson');
  throw new AppError(opening.startsWith('<') ? 'unknownFileKind' : 'noLinkColumn');
}
