import { fingerprint } from '../text/fingerprint.js';
import { insertRows, updateRows } from './statements.js';

/** Names that differ only in case are the same name. */
export const nameKeyOf = (name) => name.toLowerCase();

/** A folder's `key` comes from its first name, and finds it in a backup after any renaming. */
export const folderKeyOf = (name) => fingerprint(`folder ${nameKeyOf(name)}`);

export function listFolders(db) {
  return db.all('SELECT id, name, key, changedAt FROM folders ORDER BY nameKey');
}

/** Takes `{ name, key, changedAt }`. A name that is taken is left as it is. */
export function insertFolders(db, folders) {
  const rows = folders.map(({ name, key, changedAt }) => ({
    name,
    nameKey: nameKeyOf(name),
    key,
    changedAt,
  }));
  return insertRows(db, 'folders', rows);
}

/** Creates those of `names` that are new, and returns a function from a name to its folder's id. */
export async function ensureFolders(db, names, changedAt) {
  const taken = new Set((await listFolders(db)).map(({ key }) => key));
  const freeKey = (name) =>
    folderKeyOf(taken.has(folderKeyOf(name)) ? `${name} ${changedAt}` : name);
  const wanted = [...new Set(names)].filter(Boolean);
  await insertFolders(
    db,
    wanted.map((name) => ({ name, key: freeKey(name), changedAt })),
  );
  const ids = new Map((await listFolders(db)).map(({ id, name }) => [nameKeyOf(name), id]));
  return (name) => (name ? ids.get(nameKeyOf(name)) : null);
}

export function renameFolder(db, id, name, changedAt) {
  return updateRows(db, 'folders', [id], { name, nameKey: nameKeyOf(name), changedAt });
}

/** Its items move to the top of the Library. */
export function deleteFolder(db, id) {
  return db.run('DELETE FROM folders WHERE id = ?', [id]);
}
