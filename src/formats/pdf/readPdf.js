import { latin1toString } from '@exodus/bytes/single-byte.js';
import { MAX_PDF_BYTES } from '../../config/limits.js';
import { refuseIfLarger } from '../../text/bytes.js';
import { isEnglish } from '../../text/language.js';
import { joinParagraphs } from '../../text/paragraphs.js';
import { createPageDrawer } from './content/drawPage.js';
import { unlessBroken } from './file/damage.js';
import { listPages } from './file/pageTree.js';
import { PdfFile } from './file/PdfFile.js';
import { DocumentLayout } from './layout/DocumentLayout.js';
import { isGarbled } from './legibility.js';
import { findTitle } from './title.js';

const HEADER_BYTES = 1024;
// A scanner or an archive may stamp a few words on each picture.
const LONGEST_STAMP = 50;
const MOST_SCANNED_PAGES = 0.8;
// With more than this fraction of the pages or characters gone, the rest would mislead.
const MOST_LOST = 0.3;

/** Junk may come before the header, but a web page or a feed that quotes one is not a PDF. */
export function isPdf(bytes) {
  const opening = latin1toString(bytes.subarray(0, HEADER_BYTES));
  return /^[^!-~]*%PDF-|%PDF-\d\.\d[ \t]*[\r\n]\s*(?:%|\d+ \d+ obj)/.test(opening);
}

/**
 * A PDF's text for the ear, as `{ state, title, text }`. The state is ok, nonEnglish, pdfScanned,
 * pdfLocked or pdfDamaged, and only the first two have text. `onPage(pagesDone, pageCount)` is
 * awaited after each page. Throws an AppError for a file past a limit.
 */
export async function readPdf(bytes, { onPage } = {}) {
  refuseIfLarger(bytes.length, MAX_PDF_BYTES);
  const file = unlessBroken(() => new PdfFile(bytes));
  const pages = file && !file.isLocked ? unlessBroken(() => listPages(file)) : null;
  if (file?.isLocked) return { state: 'pdfLocked', title: '', text: '' };
  if (!pages?.length) return { state: 'pdfDamaged', title: '', text: '' };

  const { paragraphs, lost, scanned } = await readPages(file, pages, onPage);
  const text = joinParagraphs(paragraphs);
  const isDamaged = lost > MOST_LOST || (lost > 0 && text === '') || isGarbled(text);
  const title = findTitle(file, isDamaged ? [] : paragraphs);
  if (isDamaged) return { state: 'pdfDamaged', title, text: '' };
  if (scanned > MOST_SCANNED_PAGES || text === '') return { state: 'pdfScanned', title, text: '' };
  return { state: isEnglish(text) ? 'ok' : 'nonEnglish', title, text };
}

// `lost` and `scanned` are fractions of the whole file.
async function readPages(file, pages, onPage) {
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
    await onPage?.(index + 1, pages.length);
  }
  const { legibleCharacters, illegibleCharacters } = layout;
  const illegible = illegibleCharacters / (legibleCharacters + illegibleCharacters || 1);
  return {
    paragraphs: layout.finish(),
    lost: Math.max(brokenPages / pages.length, illegible),
    scanned: scannedPages / pages.length,
  };
}

const areaOf = ([x1, y1, x2, y2]) => Math.abs((x2 - x1) * (y2 - y1));
