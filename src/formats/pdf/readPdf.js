import { latin1toString } from '@exodus/bytes/single-byte.js';
import { MAX_PDF_BYTES, MAX_PDF_PAGE_BYTES, MEGABYTE } from '../../config/limits.js';
import { Outcome } from '../../config/outcomes.js';
import { AppError } from '../../i18n/AppError.js';
import { refuseIfLarger } from '../../text/bytes.js';
import { EMPTY_CONTENT } from '../../text/content.js';
import { judgeLanguage } from '../../text/language.js';
import { runStepsYielding } from '../../text/steps.js';
import { createPageDrawer } from './content/drawPage.js';
import { readBookmarks } from './file/bookmarks.js';
import { BrokenIndex, stepsUnlessBroken } from './file/damage.js';
import { listPages } from './file/pageTree.js';
import { PdfFile } from './file/PdfFile.js';
import { loadGlyphNames } from './fonts/glyphNames.js';
import { DocumentLayout } from './layout/DocumentLayout.js';
import { isGarbled } from './legibility.js';
import { findStructure } from './structure/findStructure.js';
import { believedTitle } from './structure/title.js';

const HEADER_BYTES = 1024;
const ENDING_BYTES = 4096;
// A scanner or an archive may stamp a few words on each picture.
const LONGEST_STAMP = 50;
const MOST_SCANNED_PAGES = 0.8;
// With more than this fraction of the pages or characters gone, the rest would mislead.
const MOST_LOST = 0.3;
// Covers and plates are pictures too, and no text is missing for them.
const MOST_PICTURE_PAGES = 0.25;

/** Junk may come before the header, but a web page or a feed that quotes one is not a PDF. */
export function isPdf(bytes) {
  const opening = latin1toString(bytes.subarray(0, HEADER_BYTES));
  return /^[^!-~]*%PDF-|%PDF-\d\.\d[ \t]*[\r\n]\s*(?:%|\d+ \d+ obj)/.test(opening);
}

const unread = (outcome, title = '') => ({ outcome, title, content: EMPTY_CONTENT });

/** A PDF as a document: see documents.js. */
export async function readPdf(bytes, { onProgress } = {}) {
  refuseIfLarger(bytes.length, MAX_PDF_BYTES);
  // A step that cannot tell how far along it is yields nothing.
  let done = 0;
  const report = (fraction = 0) => onProgress?.((done = Math.max(done, fraction)));
  return runStepsYielding(readWithEitherIndex(bytes), report);
}

function* readWithEitherIndex(bytes) {
  try {
    return yield* readFile(new PdfFile(bytes), { trustsIndex: true });
  } catch (error) {
    if (!(error instanceof BrokenIndex)) throw error;
    return yield* readFile(new PdfFile(bytes), { trustsIndex: false });
  }
}

function* openPages(file, { trustsIndex }) {
  if (trustsIndex) file.readIndex();
  else yield* file.rebuildIndex();
  return file.isLocked ? null : yield* listPages(file);
}

function* readFile(file, options) {
  const pages = yield* stepsUnlessBroken(openPages(file, options));
  if (file.isLocked) return unread(Outcome.PDF_LOCKED);
  if (!pages?.length) return unread(Outcome.PDF_DAMAGED);
  const stated = {
    title: believedTitle(file.readProperty('Title')),
    author: file.readProperty('Author'),
    bookmarks: (yield* stepsUnlessBroken(readBookmarks(file, pages))) ?? [],
  };

  const { layout, lost, scanned, hasGaps, hasTooLargePage } = yield* readPages(file, pages);
  const { title, content } = yield* findStructure(yield* layout.finish(), layout.joiner, stated);
  yield;
  const { text } = content;
  if (text === '' && hasTooLargePage)
    throw new AppError('tooLarge', { megabytes: MAX_PDF_PAGE_BYTES / MEGABYTE });
  const isWhole = hasEnding(file.bytes);
  if ((lost > MOST_LOST && isWhole) || (lost > 0 && text === '') || isGarbled(text))
    return unread(Outcome.PDF_DAMAGED, stated.title);
  if (scanned > MOST_SCANNED_PAGES || text === '') return unread(Outcome.PDF_SCANNED, title);
  const isIncomplete = hasGaps || hasTooLargePage || scanned > MOST_PICTURE_PAGES || !isWhole;
  const outcome = judgeLanguage(text);
  return { outcome, title, content: { ...content, isIncomplete } };
}

const hasEnding = (bytes) => /%%EOF|startxref/.test(latin1toString(bytes.subarray(-ENDING_BYTES)));

// `lost` and `scanned` are fractions of the whole file.
function* readPages(file, pages) {
  loadGlyphNames();
  yield;
  const drawPage = createPageDrawer(file);
  const layout = new DocumentLayout();
  let brokenPages = 0;
  let scannedPages = 0;
  let hasTooLargePage = false;

  function* readPage(page) {
    const drawn = page && (yield* drawPage(page));
    const characters = drawn ? yield* layout.addPage(drawn.fragments, page.box) : 0;
    if (drawn?.isTooLarge) hasTooLargePage = true;
    else if (!drawn || (drawn.isBroken && characters === 0)) brokenPages += 1;
    else if (characters <= LONGEST_STAMP && drawn.imageArea > areaOf(page.box) / 2)
      scannedPages += 1;
  }

  try {
    for (const [index, page] of pages.entries()) {
      yield* readPage(page);
      yield (index + 1) / pages.length;
    }
  } catch (error) {
    // Only unpacking tells that a file is too large, and what was read until then is worth keeping.
    if (error.code !== 'tooLarge' || layout.legibleCharacters === 0) throw error;
    hasTooLargePage = true;
  }
  const { legibleCharacters, illegibleCharacters } = layout;
  const illegible = illegibleCharacters / (legibleCharacters + illegibleCharacters || 1);
  return {
    layout,
    lost: Math.max(brokenPages / pages.length, illegible),
    scanned: scannedPages / pages.length,
    hasGaps: brokenPages > 0,
    hasTooLargePage,
  };
}

const areaOf = ([x1, y1, x2, y2]) => Math.abs((x2 - x1) * (y2 - y1));
