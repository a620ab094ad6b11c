import { MAX_FOLDER_NAME_LENGTH } from '../../config/limits.js';
import { writeDeletions } from '../../database/deletions.js';
import {
  deleteFolder,
  ensureFolders,
  listFolders,
  nameKeyOf,
  renameFolder,
} from '../../database/folders.js';
import { updateItems } from '../../database/items.js';
import { listIdsInFolder } from '../../database/saves.js';
import { AppError } from '../../i18n/AppError.js';
import { collapseSpaces } from '../../text/words.js';
import { atomic } from '../atomic.js';

/** A name from another app, cut to fit. */
export function fitFolderName(name) {
  return [...collapseSpaces(name)].slice(0, MAX_FOLDER_NAME_LENGTH).join('').trim();
}

/** Renames the folder `id`, or creates one when there is no `id`. Returns the folder's id. */
export const nameFolder = atomic(async ({ db, clock }, typed, id) => {
  const name = collapseSpaces(typed);
  if (!name || name !== fitFolderName(name)) {
    throw new AppError('folderNameLength', { most: MAX_FOLDER_NAME_LENGTH });
  }
  const namesake = (await listFolders(db)).find(
    (other) => nameKeyOf(other.name) === nameKeyOf(name),
  );
  if (namesake && namesake.id !== id) throw new AppError('folderNameTaken');

  if (!id) return (await ensureFolders(db, [name], clock.now()))(name);
  await renameFolder(db, id, name, clock.now());
  return id;
});

/** Its items move to the top of the Library. */
export const removeFolder = atomic(async ({ db, clock }, id) => {
  const folder = (await listFolders(db)).find((each) => each.id === id);
  if (!folder) return;
  await updateItems(db, await listIdsInFolder(db, id), { changedAt: clock.now() });
  await writeDeletions(db, [{ key: folder.key, deletedAt: clock.now() }]);
  await deleteFolder(db, id);
});
