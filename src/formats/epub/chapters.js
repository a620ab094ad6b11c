import { escapeUTF8 } from 'entities/escape';
import { MAX_EPUB_BLOCKS, MAX_EPUB_MARKUP_BYTES } from '../../config/formatLimits.js';
import { MEGABYTE } from '../../config/limits.js';
import { AppError } from '../../i18n/AppError.js';
import { appendContent, EMPTY_CONTENT } from '../../text/content.js';
import { stepsBetween } from '../../text/steps.js';
import { readMarkupSteps } from '../article/readMarkup.js';
import { readAttributes } from '../markup/readAttributes.js';
import { refuseIfMore } from '../shared/refuseIfMore.js';
import { resolveTarget } from './archive.js';

const OPENING_LENGTH = 8192;
const TAGS_BEFORE_TEXT = /<body\b[^<>]*>(?:\s*<[^<>]*>){0,6}/i;
const PART_TAG = /<(?:body|section|div|nav|article)(?=\s)/gi;
// EPUB 2 has no types, so books mark these with a class.
const MARGIN_NUMBER = /\sclass="(?:l|line|page)-?(?:num|number|no)"/g;
const FOOTNOTE = /(?:<div|<p) class="footnotes?"/g;
const PARAGRAPH_END = /<\/(?:p|li)>/g;
// The share of the work that is unpacking.
const UNPACKED = 0.4;

/**
 * Steps that read the files of the `spine` into one `content`. They also give:
 * - `chapters`, as `{ path, types, index }`, where `index` is that of the file's first block;
 * - `blockIndexOf({ path, id })`, which is undefined for a place that is not in the text;
 * - `lost`, the fraction of the files that couldn't be read.
 */
export function* readChapters(archive, spine) {
  const files = yield* stepsBetween(0, UNPACKED, unpackSpine(archive, spine));
  const content = { ...EMPTY_CONTENT, blocks: [], ranges: [] };
  const chapters = new Map();

  function* addChapter({ path, html }) {
    const index = content.blocks.length;
    const chapter = { path, types: declaredTypes(html), index, anchors: new Map() };
    const own = yield* readChapter(html, chapter, archive);
    refuseTooManyBlocks(index + own.blocks.length);
    yield* stepsBetween(1, 1, appendContent(content, own));
    chapters.set(path, chapter);
  }
  yield* stepsBetween(UNPACKED, 1, eachFileInSteps(files, addChapter));

  function blockIndexOf({ path, id }) {
    const chapter = chapters.get(archive.find(path)?.name);
    const index = chapter?.anchors.get(id) ?? chapter?.index;
    return index < content.blocks.length ? index : undefined;
  }

  const lost = 1 - chapters.size / spine.length;
  return { content, chapters: [...chapters.values()], blockIndexOf, lost };
}

// Paragraphs are counted on the way, so that a book with too many is refused before any is read.
function* unpackSpine(archive, spine) {
  const sizeOf = ({ path, isPicture }) => (isPicture ? 0 : (archive.find(path)?.size ?? 0));
  const files = spine.map((file) => ({ ...file, size: sizeOf(file) }));
  if (totalSize(files) > MAX_EPUB_MARKUP_BYTES) {
    throw new AppError('bookTooLong', { megabytes: MAX_EPUB_MARKUP_BYTES / MEGABYTE });
  }
  let paragraphs = 0;
  yield* eachFileInSteps(files, function* (file) {
    file.html = file.isPicture ? pageFor(file.path) : yield* archive.readText(file.path);
    paragraphs += file.html?.match(PARAGRAPH_END)?.length ?? 0;
    refuseTooManyBlocks(paragraphs);
  });
  return files.filter(({ html }) => html !== null);
}

const totalSize = (files) => files.reduce((sum, { size }) => sum + size, 0);

// Each file's share of the progress goes by its size.
function* eachFileInSteps(files, toSteps) {
  const total = totalSize(files) || 1;
  let done = 0;
  for (const file of files) {
    yield* stepsBetween(done / total, (done + file.size) / total, toSteps(file));
    done += file.size;
    yield done / total;
  }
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

const refuseTooManyBlocks = (count) => refuseIfMore(count, MAX_EPUB_BLOCKS, 'tooManyParagraphs');
