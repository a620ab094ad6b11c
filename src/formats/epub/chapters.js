import { escapeUTF8 } from 'entities/escape';
import { MAX_EPUB_BLOCKS, MAX_EPUB_MARKUP_BYTES } from '../../config/formatLimits.js';
import { MEGABYTE } from '../../config/limits.js';
import { AppError } from '../../i18n/AppError.js';
import { appendContent, EMPTY_CONTENT } from '../../text/content.js';
import { stepsBetween } from '../../text/steps.js';
import { readMarkupSteps } from '../article/readMarkup.js';
import { readAttributes } from '../markup/readAttributes.js';
import { resolveTarget } from './archive.js';

const OPENING_LENGTH = 8192;
const TAGS_BEFORE_TEXT = /<body\b[^<>]*>(?:\s*<[^<>]*>){0,6}/i;
const PART_TAG = /<(?:body|section|div|nav|article)(?=\s)/gi;
// EPUB 2 has no types, so books mark these with a class.
const MARGIN_NUMBER = /\sclass="(?:l|line|page)-?(?:num|number|no)"/g;
const FOOTNOTE = /(?:<div|<p) class="footnotes?"/g;
// The share of a chapter's work that is unpacking it.
const UNPACKED = 0.4;

/**
 * Steps that read the files of the `spine` into one `content`. They also give:
 * - `chapters`, as `{ path, types, index }`, where `index` is that of the file's first block;
 * - `blockIndexOf({ path, id })`, which is undefined for a place that is not in the text;
 * - `lost`, the fraction of the files that couldn't be read.
 */
export function* readChapters(archive, spine) {
  const sizeOf = ({ path, isPicture }) => (isPicture ? 0 : (archive.find(path)?.size ?? 0));
  const totalSize = spine.reduce((sum, file) => sum + sizeOf(file), 0) || 1;
  if (totalSize > MAX_EPUB_MARKUP_BYTES) {
    throw new AppError('bookTooLong', { megabytes: MAX_EPUB_MARKUP_BYTES / MEGABYTE });
  }
  const content = { ...EMPTY_CONTENT, blocks: [], ranges: [] };
  const chapters = new Map();
  let sizeRead = 0;

  for (const file of spine) {
    const { path, isPicture } = file;
    const [from, unpacked, to] = [0, UNPACKED, 1].map(
      (share) => (sizeRead + share * sizeOf(file)) / totalSize,
    );
    sizeRead += sizeOf(file);
    const html = isPicture
      ? pageFor(path)
      : yield* stepsBetween(from, unpacked, archive.readText(path));
    if (html === null) continue;
    const chapter = {
      path,
      types: declaredTypes(html),
      index: content.blocks.length,
      anchors: new Map(),
    };
    const own = yield* stepsBetween(unpacked, to, readChapter(html, chapter, archive));
    yield* stepsBetween(to, to, append(content, own));
    chapters.set(path, chapter);
    yield to;
  }

  function blockIndexOf({ path, id }) {
    const chapter = chapters.get(archive.find(path)?.name);
    const index = chapter?.anchors.get(id) ?? chapter?.index;
    return index < content.blocks.length ? index : undefined;
  }

  const lost = 1 - chapters.size / spine.length;
  return { content, chapters: [...chapters.values()], blockIndexOf, lost };
}

const pageFor = (picturePath) => `<img src="/${escapeUTF8(picturePath)}">`;

function readChapter(html, { path, index, anchors }, archive) {
  const typed = html.replace(MARGIN_NUMBER, ' hidden').replace(FOOTNOTE, '$& role="doc-footnote"');
  return readMarkupSteps(typed, undefined, {
    isWhole: true,
    resolvePicture: (src) => archive.find(resolveTarget(src, path).path)?.name ?? null,
    onAnchor: (id, blockIndex) => anchors.has(id) || anchors.set(id, index + blockIndex),
  });
}

/** What the elements around a file's first words say it is, such as "frontmatter titlepage". */
function declaredTypes(html) {
  const tags = TAGS_BEFORE_TEXT.exec(html.slice(0, OPENING_LENGTH))?.[0] ?? '';
  return [...tags.matchAll(PART_TAG)]
    .map((tag) => readAttributes(tags, tag.index + tag[0].length).attributes)
    .map((attributes) => attributes['epub:type'] ?? attributes.role?.replace('doc-', '') ?? '')
    .join(' ');
}

function* append(content, more) {
  if (content.blocks.length + more.blocks.length > MAX_EPUB_BLOCKS) {
    throw new AppError('tooManyParagraphs', { most: MAX_EPUB_BLOCKS.toLocaleString('en') });
  }
  yield* appendContent(content, more);
}
