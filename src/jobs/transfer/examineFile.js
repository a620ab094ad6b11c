import { isBackup } from '../../formats/backup/backupFile.js';
import { detectFormat } from '../../formats/documents.js';
import { isForImport, readImport } from '../../formats/readImport.js';
import { addFile } from '../library/addFile.js';
import { withYielding } from '../yielding.js';
import { measureBackup, restoreBackup } from './restore.js';
import { storeImport } from './storeImport.js';

// Enough for the first rows of a table, which tell it from prose.
const OPENING_BYTES = 65_536;

/** The format of a file that starts with these bytes, unless it is an export or of no known kind. */
export function findDocumentFormat(bytes, hints) {
  const opening = bytes.subarray(0, OPENING_BYTES);
  const format = detectFormat(opening, hints);
  return format?.type.startsWith('text/') && isForImport(opening, hints.name) ? undefined : format;
}

/**
 * What a chosen or shared file holds, going by its content: `{ kind, size, store }`. `kind` is
 * document, backup or import, and `size` is `{ sites, articles }`. Nothing changes until `store()`.
 */
export async function examineFile(app, file, { dateOrder, onProgress } = {}) {
  const report = withYielding(app.clock, onProgress);
  const opening = await file.read(0, Math.min(file.size, OPENING_BYTES));
  if (isBackup(opening)) {
    const size = await measureBackup(file, report);
    return { kind: 'backup', size, store: (options) => restoreBackup(app, file, report, options) };
  }
  const format = findDocumentFormat(opening, { name: file.name });
  if (format) return { kind: 'document', store: () => addFile(app, file, format, report) };

  const found = await readImport(file, { dateOrder, onProgress: report });
  const size = { sites: found.feeds.length, articles: found.articles.length };
  return { kind: 'import', size, store: () => storeImport(app, found, report) };
}
