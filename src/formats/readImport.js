import { MAX_IMPORT_BYTES } from '../config/limits.js';
import { AppError } from '../i18n/AppError.js';
import { refuseIfLarger } from '../text/bytes.js';
import { decodeText } from '../text/decoding.js';
import { readOpml } from './opml.js';
import { findLayout } from './readLater/csvColumns.js';
import { readCsvExport } from './readLater/csvExport.js';
import { readHtmlExport } from './readLater/htmlExport.js';
import { createRowCollector } from './readLater/rowCollector.js';
import { unzipExports } from './readLater/zipExport.js';

const OPENING_LENGTH = 8192;
const FIRST_KNOWN_TAG = /<(?:(opml|outline)|((?:\w+:)?(?:rss|feed|rdf))|html|dl|a)[\s>]/i;
const JSON_START = /^(?:\{\s*["}]|\[\s*["{\]])/;
const ZIP_SIGNATURES = ['PK\x03\x04', 'PK\x05\x06'];
const REFUSED_SIGNATURES = new Map([
  ['%PDF', 'importIsPdf'],
  ['\xd0\xcf\x11\xe0', 'importIsWorkbook'],
]);
const LIMIT_CODES = ['tooManyRows', 'tooDeep'];

/**
 * An OPML file or a read-later export, told apart by content, as
 * `{ feeds: [{ url, title, homeUrl }], articles: [{ url, title, savedAt, isArchived, folder }],
 * duplicates, failed: [{ row, value, reason }] }`. Throws an AppError when nothing can be used.
 * After 'ambiguousDates', call again with `dateOrder` 'dayFirst' or 'monthFirst'.
 */
export function readImport(bytes, { dateOrder } = {}) {
  refuseIfLarger(bytes.length, MAX_IMPORT_BYTES);
  const signature = String.fromCharCode(...bytes.subarray(0, 4));
  if (REFUSED_SIGNATURES.has(signature)) throw new AppError(REFUSED_SIGNATURES.get(signature));

  const collector = createRowCollector();
  if (ZIP_SIGNATURES.includes(signature)) readZip(bytes, collector);
  else readText(decodeText(bytes), collector);
  return collector.finish(dateOrder);
}

function readText(text, collector) {
  const opening = text.trimStart().slice(0, OPENING_LENGTH);
  if (!opening) throw new AppError('emptyImport');
  if (JSON_START.test(opening)) {
    throw new AppError(opening.includes('jsonfeed.org') ? 'importIsFeed' : 'importIsJson');
  }

  // A table comes first, because its cells may hold markup.
  const layout = !opening.startsWith('<') && findLayout(text);
  const [knownTag, opmlTag, feedTag] = FIRST_KNOWN_TAG.exec(opening) ?? [];
  if (layout) readCsvExport(text, layout, collector);
  else if (opmlTag) readOpml(text, collector);
  else if (feedTag) throw new AppError('importIsFeed');
  else if (knownTag || /^<!doctype/i.test(opening)) readHtmlExport(text, collector);
  else throw new AppError(/^<|\0/.test(opening) ? 'notAnExport' : 'noLinkColumn');
}

function readZip(bytes, collector) {
  const parts = unzipExports(bytes);
  const refusals = [];
  for (const { name, content } of parts) {
    if (parts.length > 1) collector.startPart(name);
    try {
      readText(decodeText(content), collector);
    } catch (error) {
      if (!(error instanceof AppError) || LIMIT_CODES.includes(error.code)) throw error;
      refusals.push(error);
      collector.addFailure(1, '', error.message);
    }
  }
  if (refusals.length === parts.length) {
    throw refusals.find(({ code }) => code === 'noSavedLinks') ?? new AppError('noExportInZip');
  }
}
