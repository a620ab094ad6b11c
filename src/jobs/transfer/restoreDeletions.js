import { ItemKind } from '../../config/itemKinds.js';
import { applyDeletions, lookUpDeletions, writeDeletions } from '../../database/deletions.js';
import { deleteFolder, listFolders } from '../../database/folders.js';
import { findItems, updateItems } from '../../database/items.js';
import { listIdsInFolder } from '../../database/saves.js';
import { deleteSite, listSites } from '../../database/sites.js';
import { DELETED_STATUS } from '../../rules/status.js';

/** Deletes here what the backup's phone had deleted, unless it was added or changed here since. */
export async function restoreDeletions({ db }, records) {
  const times = new Map(records.map(({ key, deletedAt }) => [key, deletedAt]));
  const isDeletedAfter = (key, ...changes) => times.get(key) > Math.max(...changes);
  await writeDeletions(db, records);
  await applyDeletions(db);

  for (const { id, kind, savedAt, changedAt } of await findItems(db, [...times.keys()])) {
    // A new app saves the samples by itself.
    if (!isDeletedAfter(id, changedAt, kind === ItemKind.SAMPLE ? 0 : savedAt)) continue;
    await updateItems(db, [id], { ...DELETED_STATUS, changedAt: times.get(id) });
  }
  for (const { id, key, changedAt } of await listFolders(db)) {
    if (!isDeletedAfter(key, changedAt)) continue;
    const filed = await findItems(db, await listIdsInFolder(db, id));
    if (filed.every((item) => isDeletedAfter(key, item.changedAt))) await deleteFolder(db, id);
  }
  for (const { id, followedAt, changedAt } of await listSites(db)) {
    if (isDeletedAfter(id, followedAt, changedAt)) await deleteSite(db, id);
  }
}

/** Returns `isDeletedSince(key, time)` for any of `keys`, which is false when restoring those too. */
export async function findLaterDeletions({ db }, keys, { takesDeleted }) {
  const deletedAt = await lookUpDeletions(db, keys);
  return (key, time) => !takesDeleted && deletedAt(key) >= time;
}
