import { latin1toString } from '@exodus/bytes/single-byte.js';
import { MAX_EPUB_BYTES } from '../../config/formatLimits.js';
import { Outcome } from '../../config/outcomes.js';
import { refuseIfLarger } from '../../text/bytes.js';
import { BLOCK_GAP, EMPTY_CONTENT } from '../../text/content.js';
import { forEachInSteps, stepsBetween } from '../../text/steps.js';
import { judgeContent } from '../shared/outcome.js';
import { isZip } from '../zip/readZip.js';
import { openArchive, resolveTarget } from './archive.js';
import { readChapters } from './chapters.js';
import { readContents } from './contents.js';
import { silenceAroundBody } from './findBody.js';
import { readPackageFile } from './packageFile.js';
import { findAll } from './xml.js';

// The name of a ZIP's first file starts at its 31st byte.
const FIRST_FILE =
  /^[^]{30}(?:mimetype[^]{0,80}application\/epub\+zip|META-INF\/container\.xml|OEBPS\/)/;
const LICENCE_FILE = /(?:^|\/)(?:rights\.xml|sinf\.xml|license\.lcpl)$/i;
// With more than this fraction of the chapters gone, the rest would mislead.
const MOST_LOST = 0.3;

/** A book that was zipped by hand may start like any ZIP, and then its name or type has to tell. */
export function isEpub({ bytes, name, contentType }) {
  if (!isZip(bytes)) return false;
  return (
    FIRST_FILE.test(latin1toString(bytes)) || /\.epub$/i.test(name) || /epub/i.test(contentType)
  );
}

const unread = (outcome, title = '') => ({ outcome, title, content: EMPTY_CONTENT });

/** Steps that give an EPUB 2 or 3 as a document: see documents.js. */
export function* readEpubSteps(bytes) {
  refuseIfLarger(bytes.length, MAX_EPUB_BYTES);
  const archive = yield* stepsBetween(0, 0, openArchive(bytes));
  const book = yield* stepsBetween(0, 0, readPackageFile(archive));
  // Some sellers scramble the chapters without listing them as encrypted.
  const hasLicence = archive.paths.some((path) => LICENCE_FILE.test(path));
  const failure = hasLicence ? Outcome.EPUB_LOCKED : Outcome.EPUB_DAMAGED;
  if (!book?.spine.length) return unread(failure, book?.title);
  const { title, author, publishedAt, cover, spine } = book;
  if (yield* stepsBetween(0, 0, hasEncryptedText(archive, spine)))
    return unread(Outcome.EPUB_LOCKED, title);

  const { content, chapters, blockIndexOf, lost } = yield* stepsBetween(
    0,
    0.95,
    readChapters(archive, spine),
  );
  if (lost > MOST_LOST) return unread(failure, title);
  const sections = yield* stepsBetween(
    1,
    1,
    applyContents(archive, book, { content, chapters, blockIndexOf }),
  );
  const image = cover ?? content.blocks[0]?.src ?? null;
  return {
    outcome: judgeContent(content),
    title,
    content: { ...content, sections, author, publishedAt, image, isIncomplete: lost > 0 },
  };
}

// Fonts are listed as encrypted too, when they are only obfuscated.
function* hasEncryptedText(archive, spine) {
  const references = findAll(yield* archive.readXml('META-INF/encryption.xml'), 'cipherreference');
  const encrypted = new Set(
    references.map(({ attributes }) => archive.find(resolveTarget(attributes.uri).path)?.name),
  );
  return spine.some(({ path }) => encrypted.has(path));
}

/** Steps that give the book's contents as sections, and use them to silence what is not its body. */
function* applyContents(archive, book, { content, chapters, blockIndexOf }) {
  const { entries, landmarks } = yield* readContents(archive, book);
  const marks = chapters.map(({ index, path, types }) => ({ index, path, types }));
  const sections = [];
  yield* forEachInSteps([...entries, ...landmarks], ({ title, level, type, ...target }) => {
    const index = blockIndexOf(target);
    if (index === undefined) return;
    marks.push(title ? { index, title } : { index, types: type });
    if (title) sections.push({ title, level, start: firstWordsFrom(content, index) });
  });
  yield* silenceAroundBody(content, marks, book);
  // Converters write one entry, "Start", for a book that had no contents.
  const hasContents = sections.length > (sections[0]?.title === 'Start' ? 1 : 0);
  return hasContents ? sections.sort((a, b) => a.start - b.start) : null;
}

// A picture with no caption has the offset at which the section before it ends.
function firstWordsFrom({ blocks, text }, index) {
  const { start, end } = blocks[index];
  return start === end && start > 0 ? Math.min(text.length, start + BLOCK_GAP.length) : start;
}
