import { listWholeArticles } from '../../database/articles.js';
import { listFolders } from '../../database/folders.js';
import { listSites } from '../../database/sites.js';
import { writeBackup } from '../../formats/backup.js';
import { writeOpml } from '../../formats/opml.js';
import { AppError } from '../../i18n/AppError.js';
import { dayOf } from '../../text/calendar.js';

/** Shares everything the listener has as one file, without ever holding it all in memory. */
export function shareBackup({ db, clock, files }, prefs) {
  async function fill(add) {
    await add('prefs', [{ prefs }]);
    await add('folder', await listFolders(db));
    await add('site', await listSites(db));
    let articles = await listWholeArticles(db, '');
    while (articles.length > 0) {
      await add('article', articles);
      articles = await listWholeArticles(db, articles.at(-1).id);
    }
  }

  const name = `earleaf-backup-${dayOf(clock.now())}.jsonl`;
  return files.share(name, 'application/octet-stream', (write) =>
    writeBackup(write, clock.now(), fill),
  );
}

export async function shareOpml({ db, files }) {
  const sites = await listSites(db);
  if (sites.length === 0) throw new AppError('noSitesToExport');
  await files.share('earleaf-sites.opml', 'text/x-opml', (write) => write(writeOpml(sites)));
}
