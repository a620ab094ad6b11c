import { MAX_FOLDER_NAME_LENGTH } from '../../config/limits.js';
import { ensureFolders, folderKey, listFolders, updateFolderName } from '../../database/folders.js';
import { AppError } from '../../i18n/AppError.js';
import { collapseSpaces } from '../../text/words.js';

/** A name from another app, cut to fit. */
export function fitFolderName(name) {
  return [...collapseSpaces(name)].slice(0, MAX_FOLDER_NAME_LENGTH).join('').trim();
}

/** Renames the folder `id`, or creates one when there is no `id`. Returns the folder's id. */
export function nameFolder(app, typed, id) {
  return app.db.transaction(async (db) => {
    const name = collapseSpaces(typed);
    if (!name || name !== fitFolderName(name)) {
      throw new AppError('folderNameLength', { most: MAX_FOLDER_NAME_LENGTH });
    }
    const namesake = (await listFolders(db)).find(
      (other) => folderKey(other.name) === folderKey(name),
    );
    if (namesake && namesake.id !== id) throw new AppError('folderNameTaken');

    if (!id) return (await ensureFolders(db, [name]))(name);
    await updateFolderName(db, id, name);
    return id;
  });
}
