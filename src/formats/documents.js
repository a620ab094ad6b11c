import { MAX_EPUB_BYTES, MAX_MARKDOWN_BYTES, MAX_TEXT_BYTES } from '../config/formatLimits.js';
import { MAX_FEED_BYTES, MAX_PDF_BYTES } from '../config/limits.js';
import { refuseIfLarger } from '../text/bytes.js';
import { countSpokenWordsSteps } from '../text/content.js';
import { decodeText, isText } from '../text/decoding.js';
import { runStepsYielding } from '../text/steps.js';
import { readPageSteps } from './article/readPage.js';
import { isEpub, readEpubSteps } from './epub/readEpub.js';
import { readEpubPicture } from './epub/readPicture.js';
import { isMarkdown, isNamedMarkdown } from './markdown/isMarkdown.js';
import { readMarkdownSteps } from './markdown/readMarkdown.js';
import { isPdf, readPdf } from './pdf/readPdf.js';
import { readPlainTextSteps } from './plainText/readPlainText.js';
import { isZip } from './zip/readZip.js';

/** How much of a document's start `detect` needs. */
export const OPENING_BYTES = 4096;

// A binary file's header shows in this much, even if text follows it.
const HEADER_BYTES = 1024;
// RTF, PostScript and a page saved as MHTML are written in text, but not to be read as it is.
const ENCODED_DOCUMENT = /^(?:\{\\rtf|%!PS|From: .?Saved by |MIME-Version: )/;
const PAGE_OR_FEED_START = /^\s*(?:<(?:!doctype|\?xml|html|head|body|rss|feed)\b|\{\s*"|$)/i;
const TAG = /<(?:!--|!doctype|\?xml|\/?[a-z][\w:-]*(?:\s|\/?>))/i;

/**
 * Every kind of document that can become an item. The first to detect a document reads it.
 * - `detect({ bytes, text, name, contentType })` says whether a document that starts so is of this
 *   format. `text` is null unless the bytes are text.
 * - `read(bytes, { url, contentType, onProgress })` resolves to `{ outcome, title, siteName?,
 *   content }`, or rejects with an AppError past a limit. It awaits `onProgress(fraction)`.
 * - `type` is the media type, and `extension` ends the name that an added file is kept under.
 * - `readPicture(file, src)` is there if the pictures are inside the file. It gives bytes or null.
 */
const FORMATS = [
  {
    type: 'application/pdf',
    extension: 'pdf',
    maxBytes: MAX_PDF_BYTES,
    detect: ({ bytes }) => !isZip(bytes) && isPdf(bytes),
    read: readPdf,
  },
  {
    type: 'application/epub+zip',
    extension: 'epub',
    isBook: true,
    maxBytes: MAX_EPUB_BYTES,
    detect: isEpub,
    read: (bytes, { onProgress }) => runStepsYielding(readEpubSteps(bytes), onProgress),
    readPicture: readEpubPicture,
  },
  textFormat({
    type: 'text/html',
    extension: 'html',
    // What looks like a page may turn out to be a feed.
    maxBytes: MAX_FEED_BYTES,
    detect: isPageOrFeed,
    readSteps: readPageSteps,
  }),
  textFormat({
    type: 'text/markdown',
    extension: 'md',
    maxBytes: MAX_MARKDOWN_BYTES,
    detect: isMarkdown,
    readSteps: readMarkdownSteps,
  }),
  textFormat({
    type: 'text/plain',
    extension: 'txt',
    maxBytes: MAX_TEXT_BYTES,
    detect: () => true,
    readSteps: readPlainTextSteps,
  }),
].map(withWordsCounted);

// Whatever takes a document asks for its length next.
function withWordsCounted(format) {
  async function read(bytes, options = {}) {
    const document = await format.read(bytes, options);
    await runStepsYielding(countSpokenWordsSteps(document.content), () => options.onProgress?.(1));
    return document;
  }
  return { ...format, read };
}

function textFormat({ detect, readSteps, ...format }) {
  return {
    ...format,
    detect: (opening) => opening.text !== null && detect(opening),
    async read(bytes, { url, contentType, onProgress }) {
      refuseIfLarger(bytes.length, format.maxBytes);
      return runStepsYielding(readSteps(decodeText(bytes, contentType), url), onProgress);
    },
  };
}

function isPageOrFeed(opening) {
  const { text, name, contentType } = opening;
  if (PAGE_OR_FEED_START.test(text)) return true;
  const firstTag = text.trimStart().search(TAG);
  if (/html|xml/i.test(contentType) || /\.x?html?$/i.test(name)) return firstTag >= 0;
  // Markdown may open with a tag or a comment too.
  return firstTag === 0 && !isNamedMarkdown(opening);
}

/**
 * The format of a document that starts with these bytes, or undefined. Its `name` or address and its
 * `contentType` settle only what the content can't.
 */
export function detectFormat(start, { name, contentType } = {}) {
  const bytes = start.subarray(0, OPENING_BYTES);
  const text = !isZip(bytes) && isText(bytes.subarray(0, HEADER_BYTES)) ? decodeText(bytes) : null;
  const opening = {
    bytes,
    text: ENCODED_DOCUMENT.test(text ?? '') ? null : text,
    name: name?.replace(/^(https?:[^?#]*).*/i, '$1') ?? '',
    contentType: contentType ?? '',
  };
  return FORMATS.find(({ detect }) => detect(opening));
}

export function formatOfFile(fileName) {
  return FORMATS.find(({ extension }) => fileName.endsWith(`.${extension}`));
}
