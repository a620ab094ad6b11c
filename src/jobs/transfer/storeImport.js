import { findArticlesAt } from '../../database/articles.js';
import { ensureFolders } from '../../database/folders.js';
import { insertSites } from '../../database/sites.js';
import { addressKey } from '../../text/addresses.js';
import { toSite } from '../feeds/follow.js';
import { fitFolderName } from '../library/folders.js';
import { addLinks, toWebArticle } from '../library/save.js';

const ROWS_PER_STEP = 500;

/** Stores what readImport found, all of it or none. Returns `{ added, duplicates, failed }`. */
export function storeImport(app, { feeds, articles, duplicates, failed }, onProgress) {
  const now = app.clock.now();
  return app.db.transaction(async (db) => {
    let added = await insertSites(
      db,
      feeds.map((feed) => toSite({ ...feed, feedUrl: feed.url }, now)),
    );
    for (let from = 0; from < articles.length; from += ROWS_PER_STEP) {
      await onProgress(from / articles.length);
      added += await storeRows(db, articles.slice(from, from + ROWS_PER_STEP), now);
    }
    return { added, duplicates: duplicates + feeds.length + articles.length - added, failed };
  });
}

async function storeRows(db, rows, now) {
  const keys = rows.map(({ url }) => addressKey(url));
  const saved = new Set((await findArticlesAt(db, keys)).map(({ url }) => addressKey(url)));
  const fresh = rows.filter((_, index) => !saved.has(keys[index]));
  const folders = fresh.map(({ folder }) => folder && fitFolderName(folder));
  const folderIdOf = await ensureFolders(db, folders);
  const links = fresh.map((row, index) => ({
    ...toWebArticle(row.url, row.title, Math.min(row.savedAt ?? now, now)),
    listenState: row.isArchived ? 'heard' : 'unheard',
    folderId: folderIdOf(folders[index]),
  }));
  return (await addLinks(db, links)).length;
}
