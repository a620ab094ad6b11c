import { MAX_IMPORT_BYTES } from '../../config/limits.js';
import { isBackup } from '../../formats/backup.js';
import { isPdf } from '../../formats/pdf/readPdf.js';
import { readImport } from '../../formats/readImport.js';
import { refuseIfLarger } from '../../text/bytes.js';
import { addPdf } from '../library/addPdf.js';
import { withYielding } from '../yielding.js';
import { measureBackup, restoreBackup } from './restore.js';
import { storeImport } from './storeImport.js';

const TELLING_BYTES = 1024;

/**
 * What a chosen or shared file holds, going by its content: `{ kind, size, store }`. `kind` is pdf,
 * backup or import, and `size` is `{ sites, articles }`. Nothing changes until `store()` is called.
 */
export async function examineFile(app, file, { dateOrder, onProgress } = {}) {
  const report = withYielding(app.clock, onProgress);
  const opening = await file.read(0, Math.min(file.size, TELLING_BYTES));
  if (isBackup(opening)) {
    const size = await measureBackup(file, report);
    return { kind: 'backup', size, store: () => restoreBackup(app, file, report) };
  }
  if (isPdf(opening)) return { kind: 'pdf', store: () => addPdf(app, file, report) };

  refuseIfLarger(file.size, MAX_IMPORT_BYTES);
  const found = readImport(await file.read(), { dateOrder });
  const size = { sites: found.feeds.length, articles: found.articles.length };
  return { kind: 'import', size, store: () => storeImport(app, found, report) };
}
