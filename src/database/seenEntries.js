import { insertRows, LIST, selectFor } from './statements.js';

/** Reads the keys of `siteIds` at once, and returns a function from a site's id to its own. */
export async function readSeenKeys(db, siteIds) {
  const rows = await selectFor(db, `SELECT * FROM seenEntries WHERE siteId IN ${LIST}`, siteIds);
  return (id) => JSON.parse(rows.find(({ siteId }) => siteId === id)?.keys ?? '[]');
}

export function writeSeenKeys(db, siteId, keys) {
  return db.run('INSERT OR REPLACE INTO seenEntries VALUES (?, ?)', [siteId, JSON.stringify(keys)]);
}

/** Takes `{ siteId, keys }` for sites that have none yet. */
export function insertSeenKeys(db, sites) {
  const rows = sites.map(({ siteId, keys }) => ({ siteId, keys: JSON.stringify(keys) }));
  return insertRows(db, 'seenEntries', rows);
}
