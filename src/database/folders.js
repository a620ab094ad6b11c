import { insertRows, updateRow } from './statements.js';

/** Names that differ only in case are the same name. */
export const folderKey = (name) => name.toLowerCase();

export function listFolders(db) {
  return db.all('SELECT id, name FROM folders ORDER BY nameKey');
}

/** Creates those of `names` that are new, and returns a function from a name to its folder's id. */
export async function ensureFolders(db, names) {
  const rows = [...new Set(names)]
    .filter(Boolean)
    .map((name) => ({ name, nameKey: folderKey(name) }));
  await insertRows(db, 'folders', rows);
  const ids = new Map((await listFolders(db)).map(({ id, name }) => [folderKey(name), id]));
  return (name) => (name ? ids.get(folderKey(name)) : null);
}

export function updateFolderName(db, id, name) {
  return updateRow(db, 'folders', id, { name, nameKey: folderKey(name) });
}

/** Its articles move to the top of the Library. */
export function deleteFolder(db, id) {
  return db.run('DELETE FROM folders WHERE id = ?', [id]);
}
