import { MAX_IMPORT_BYTES } from '../../config/limits.js';
import { isBackup } from '../../formats/backup/backupFile.js';
import { detectFormat, OPENING_BYTES } from '../../formats/documents.js';
import { readImport } from '../../formats/readImport.js';
import { refuseIfLarger } from '../../text/bytes.js';
import { addFile } from '../library/addFile.js';
import { withYielding } from '../yielding.js';
import { measureBackup, restoreBackup } from './restore.js';
import { storeImport } from './storeImport.js';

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
  const format = detectFormat(opening);
  if (format?.extension)
    return { kind: 'document', store: () => addFile(app, file, format, report) };

  refuseIfLarger(file.size, MAX_IMPORT_BYTES);
  const found = readImport(await file.read(), { dateOrder });
  const size = { sites: found.feeds.length, articles: found.articles.length };
  return { kind: 'import', size, store: () => storeImport(app, found, report) };
}
