import { latin1toString } from '@exodus/bytes/single-byte.js';
import { MAX_PDF_BYTES } from '../../config/limits.js';
import { Outcome } from '../../config/outcomes.js';
import { refuseIfLarger } from '../../text/bytes.js';
import { buildContent, EMPTY_CONTENT } from '../../text/content.js';
import { isEnglish } from '../../text/language.js';
import { createPageDrawer } from './content/drawPage.js';
import { unlessBroken } from './file/damage.js';
import { listPages } from './file/pageTree.js';
import { PdfFile } from './file/PdfFile.js';
import { DocumentLayout } from './layout/DocumentLayout.js';
import { isGarbled } from './legibility.js';
import { findTitle } from './title.js';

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
  const file = unlessBroken(() => new PdfFile(bytes));
  const pages = file && !file.isLocked ? unlessBroken(() => listPages(file)) : null;
  if (file?.isLocked) return unread(Outcome.PDF_LOCKED);
  if (!pages?.length) return unread(Outcome.PDF_DAMAGED);

  const { paragraphs, lost, scanned, hasGaps } = await readPages(file, pages, onProgress);
  const isIncomplete = hasGaps || scanned > MOST_PICTURE_PAGES || !hasEnding(bytes);
  const content = buildContent(paragraphs.map(toPart), { isIncomplete });
  const { text } = content;
  const isDamaged =
    (lost > MOST_LOST && hasEnding(bytes)) || (lost > 0 && text === '') || isGarbled(text);
  const title = findTitle(file, isDamaged ? [] : paragraphs);
  if (isDamaged) return unread(Outcome.PDF_DAMAGED, title);
  if (scanned > MOST_SCANNED_PAGES || text === '') return unread(Outcome.PDF_SCANNED, title);
  return { outcome: isEnglish(text) ? Outcome.OK : Outcome.NON_ENGLISH, title, content };
}

const hasEnding = (bytes) => /%%EOF|startxref/.test(latin1toString(bytes.subarray(-ENDING_BYTES)));

const toPart = ({ text, isHeading }) =>
  isHeading ? { type: 'heading', level: 2, text } : { type: 'paragraph', text };

// `lost` and `scanned` are fractions of the whole file.
async function readPages(file, pages, onProgress) {
  const drawPage = createPageDrawer(file);
  const layout = new DocumentLayout();
  let brokenPages = 0;
  let scannedPages = 0;
  for (const [index, page] of pages.entries()) {
    const drawn = page && drawPage(page);
    const characters = drawn ? layout.addPage(drawn.fragments, page.box) : 0;
    if (!drawn || (drawn.isBroken && characters === 0)) brokenPages += 1;
    else if (characters <= LONGEST_STAMP && drawn.imageArea > areaOf(page.box) / 2)
      scannedPages += 1;
    await onProgress?.((index + 1) / pages.length);
  }
  const { legibleCharacters, illegibleCharacters } = layout;
  const illegible = illegibleCharacters / (legibleCharacters + illegibleCharacters || 1);
  return {
    paragraphs: layout.finish(),
    lost: Math.max(brokenPages / pages.length, illegible),
    scanned: scannedPages / pages.length,
    hasGaps: brokenPages > 0,
  };
}

const areaOf = ([x1, y1, x2, y2]) => Math.abs((x2 - x1) * (y2 - y1));
