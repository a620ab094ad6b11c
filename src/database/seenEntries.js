import { LIST, selectFor } from './statements.js';

/** Reads the keys of `siteIds` at once, and returns a function from a site's id to its own. */
export async function readSeenKeys(db, siteIds) {
  const rows = await selectFor(db, `SELECT * FROM seenEntries WHERE siteId IN ${LIST}`, siteIds);
  return (id) => JSON.parse(rows.find(({ siteId }) => siteId === id)?.keys ?? '[]');
}

/** Takes an object from each site's id to its keys. */
export function writeSeenKeys(db, keysBySite) {
  return db.run('INSERT OR REPLACE INTO seenEntries SELECT key, value FROM json_each(?)', [
    JSON.stringify(keysBySite),
  ]);
}
