import {
  folderKeyOf,
  insertFolders,
  listFolders,
  nameKeyOf,
  renameFolder,
} from '../../database/folders.js';
import { fitFolderName } from '../library/folders.js';
import { findLaterDeletions } from './restoreDeletions.js';

export async function restoreFolders(app, records, restoring) {
  const keyOf = ({ key, name }) => key ?? folderKeyOf(name);
  const isDeletedSince = await findLaterDeletions(app, records.map(keyOf), restoring);
  for (const record of records) {
    const folder = { ...record, key: keyOf(record), name: fitFolderName(record.name) };
    const isWanted = folder.name !== '' && !isDeletedSince(folder.key, folder.changedAt);
    restoring.folderIds.set(record.name, await restoreFolder(app.db, folder, isWanted));
  }
}

async function restoreFolder(db, folder, isWanted) {
  const folders = await listFolders(db);
  const same = folders.find(({ key }) => key === folder.key);
  const namesake = folders.find(({ name }) => nameKeyOf(name) === nameKeyOf(folder.name));
  if (same && folder.changedAt > same.changedAt && (namesake ?? same) === same) {
    await renameFolder(db, same.id, folder.name, folder.changedAt);
  }
  if (same || namesake || !isWanted) return (same ?? namesake)?.id ?? null;
  await insertFolders(db, [folder]);
  return restoreFolder(db, folder, false);
}
