import { findArticlesAt, insertArticles, updateArticle } from '../../database/articles.js';
import { ensureFolders } from '../../database/folders.js';
import { findItems } from '../../database/items.js';
import { writePosition } from '../../database/positions.js';
import { syncPostStates } from '../../database/posts.js';
import { insertSites } from '../../database/sites.js';
import { readBackup } from '../../formats/backup.js';
import { mergeArticle } from '../../rules/restoring.js';
import { addressKey } from '../../text/addresses.js';
import { measure } from '../../text/words.js';
import { toSite } from '../feeds/follow.js';
import { storeContent } from '../fullText.js';
import { fitFolderName } from '../library/folders.js';
import { savePost } from '../library/save.js';

const ofType = (records, wanted) => records.filter(({ type }) => type === wanted);

/** Checks a whole backup, and returns its size as `{ sites, articles }`. */
export async function measureBackup(file, onProgress) {
  const size = { sites: 0, articles: 0 };
  await readBackup(file, (records, fractionRead) => {
    size.sites += ofType(records, 'site').length;
    size.articles += ofType(records, 'article').length;
    return onProgress(fractionRead);
  });
  return size;
}

/** Merges a backup in, all of it or none. Returns `{ added, duplicates, failed, prefs }`. */
export function restoreBackup(app, file, onProgress) {
  return app.db.transaction(async (db) => {
    const result = { added: 0, duplicates: 0, failed: [], prefs: {} };
    await readBackup(file, async (records, fractionRead) => {
      const sites = ofType(records, 'site').map((site) => toSite(site, app.clock.now()));
      const folderOf = (record) => fitFolderName(record.name ?? record.folder ?? '');
      const folderIdOf = await ensureFolders(db, records.map(folderOf));
      const articles = ofType(records, 'article').map((article) => ({
        ...article,
        ...measure(article.text),
        folderId: folderIdOf(folderOf(article)),
      }));

      const added =
        (await insertSites(db, sites)) + (await restoreArticles({ ...app, db }, articles));
      result.added += added;
      result.duplicates += sites.length + articles.length - added;
      result.prefs = ofType(records, 'prefs')[0]?.prefs ?? result.prefs;
      await onProgress(fractionRead);
    });
    return result;
  });
}

async function restoreArticles(app, articles) {
  const findTwin = await lookUpTwins(app.db, articles);
  for (const article of articles.filter(findTwin)) await merge(app, findTwin(article), article);
  return insertArticles(
    app.db,
    articles.filter((article) => !findTwin(article)),
  );
}

async function lookUpTwins(db, articles) {
  const keyOf = ({ url }) => url && addressKey(url);
  const sameIds = await findItems(
    db,
    articles.map(({ id }) => id),
  );
  const sameLinks = await findArticlesAt(db, articles.map(keyOf));
  const byId = new Map(sameIds.map((item) => [item.id, item]));
  const byLink = new Map(sameLinks.map((item) => [keyOf(item), item]));
  return (article) => {
    const linked = byLink.get(keyOf(article));
    // Different posts can share one link.
    const isSame =
      linked && ([linked.kind, article.kind].includes('web') || linked.title === article.title);
    return byId.get(article.id) ?? (isSame ? linked : undefined);
  };
}

async function merge(app, here, backedUp) {
  const { db } = app;
  const { fields, takesText, takesPlace } = mergeArticle(here, backedUp);
  const { fetchState, readState, text, position } = backedUp;
  if (!here.isSaved) await savePost(app, here.id);
  await updateArticle(db, here.id, fields);
  if (takesText) await storeContent(db, here.id, { fetchState, readState, ...measure(text) });
  if (takesPlace) await writePosition(db, here.id, position);
  if (fields.listenState !== here.listenState) await syncPostStates(db, [here.id]);
}
