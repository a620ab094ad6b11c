import { hostOf } from '../text/addresses.js';
import { LIST } from './statements.js';

// The index of the picture store, and the address of each site's icon.

export function findPicture(db, key) {
  return db.first('SELECT width, height, usedAt FROM pictures WHERE key = ?', [key]);
}

export function writePicture(db, { key, owner, size, width, height, usedAt }) {
  return db.run('INSERT OR REPLACE INTO pictures VALUES (?, ?, ?, ?, ?, ?)', [
    key,
    owner,
    size,
    width,
    height,
    usedAt,
  ]);
}

export function markPictureUsed(db, key, usedAt) {
  return db.run('UPDATE pictures SET usedAt = ? WHERE key = ?', [usedAt, key]);
}

export async function measurePictures(db) {
  return (await db.first('SELECT total(size) AS bytes FROM pictures')).bytes;
}

/** Pictures whose item or icon is gone, and the longest unused of those beyond `mostBytes`. */
export async function listSparePictures(db, mostBytes) {
  const rows = await db.all(
    `SELECT key FROM (SELECT *, sum(size) OVER (ORDER BY usedAt DESC, key) AS total FROM pictures)
     WHERE total > ? OR owner NOT IN (SELECT id FROM items) AND owner NOT IN (SELECT host FROM icons)`,
    [mostBytes],
  );
  return rows.map(({ key }) => key);
}

export function deletePictures(db, keys) {
  return db.run(`DELETE FROM pictures WHERE key IN ${LIST}`, [JSON.stringify(keys)]);
}

/** Notes the icon that the site at `url` gives, unless `isFallback` and one is known. */
export function writeIcon(db, url, src, { isFallback = false } = {}) {
  return db.run(
    'INSERT INTO icons VALUES (?, ?) ON CONFLICT DO UPDATE SET src = excluded.src WHERE src != excluded.src AND NOT ?',
    [hostOf(url), src, isFallback],
  );
}

export function listIcons(db) {
  return db.all('SELECT host, src FROM icons');
}

export function deleteUnusedIcons(db) {
  return db.run(
    `DELETE FROM icons WHERE NOT EXISTS (SELECT 1 FROM items WHERE urlKey >= host AND urlKey < host || '@')
       AND NOT EXISTS (SELECT 1 FROM sites WHERE instr(lower(homeUrl), host))`,
  );
}
