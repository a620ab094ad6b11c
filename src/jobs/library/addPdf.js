import { MAX_PDF_BYTES } from '../../config/limits.js';
import { insertArticles, listPdfIds } from '../../database/articles.js';
import { readPdf } from '../../formats/pdf/readPdf.js';
import { t } from '../../i18n/index.js';
import { contentAfterFetch } from '../../rules/fullText.js';
import { refuseIfLarger } from '../../text/bytes.js';
import { fingerprint } from '../../text/fingerprint.js';
import { tidyName } from '../../text/words.js';

// A PDF ends with its identifier and the offsets of its objects, which tell files apart.
const IDENTIFYING_BYTES = 4096;

export const pdfFileName = (id) => `${id}.pdf`;

/** Keeps a PDF, saves its text and returns the item's id. The same file twice is one item. */
export async function addPdf(app, file, onProgress) {
  refuseIfLarger(file.size, MAX_PDF_BYTES);
  const bytes = await file.read();
  const document = await readPdf(bytes, { onPage: (done, total) => onProgress(done / total) });
  const article = {
    id: fingerprint(`${bytes.length} ${bytes.subarray(-IDENTIFYING_BYTES)} ${document.text}`),
    kind: 'pdf',
    title: tidyName(document.title || file.name.replace(/\.pdf$/i, '')) || t('item.untitled'),
    siteName: t('item.pdfSite'),
    date: app.clock.now(),
  };
  await app.files.keep(pdfFileName(article.id), bytes);
  await app.db.transaction((db) =>
    insertArticles(db, [{ ...article, ...contentAfterFetch(article, document) }]),
  );
  return article.id;
}

/** Runs at launch rather than at Delete, which can be undone. */
export async function discardDeletedPdfs(app) {
  await app.files.keepOnly((await listPdfIds(app.db)).map(pdfFileName));
}
