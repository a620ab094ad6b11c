import { MAX_FEED_BYTES, MAX_PDF_BYTES } from '../config/limits.js';
import { decodeText, isText } from '../text/decoding.js';
import { readPage } from './article/readPage.js';
import { isPdf, readPdf } from './pdf/readPdf.js';

/** How much of a document's start `detect` needs. */
export const OPENING_BYTES = 1024;

/**
 * Every kind of document that can become an item. The first to detect a document reads it.
 * - `detect(opening)` says whether a document that starts with these bytes is of this format.
 * - `read(bytes, { url, contentType, onProgress })` gives `{ outcome, title, siteName?, content }`,
 *   or a promise of it, and throws an AppError past a limit. It awaits `onProgress(fraction)`.
 * - `type` is the media type.
 * - `extension` is there if a file of this format can be added, and ends the name it is kept under.
 */
const FORMATS = [
  {
    type: 'application/pdf',
    extension: 'pdf',
    maxBytes: MAX_PDF_BYTES,
    detect: isPdf,
    read: readPdf,
  },
  {
    type: 'text/html',
    // What looks like a page may turn out to be a feed.
    maxBytes: MAX_FEED_BYTES,
    detect: isText,
    read: (bytes, { url, contentType }) => readPage(decodeText(bytes, contentType), url),
  },
];

export function detectFormat(bytes) {
  const opening = bytes.subarray(0, OPENING_BYTES);
  return FORMATS.find(({ detect }) => detect(opening));
}

export function formatOfFile(fileName) {
  return FORMATS.find(({ extension }) => fileName.endsWith(`.${extension}`));
}
