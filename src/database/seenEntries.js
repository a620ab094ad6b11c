export async function readSeenKeys(db, siteId) {
  const row = await db.first('SELECT keys FROM seenEntries WHERE siteId = ?', [siteId]);
  return row ? JSON.parse(row.keys) : [];
}

export function writeSeenKeys(db, siteId, keys) {
  return db.run('INSERT OR REPLACE INTO seenEntries VALUES (?, ?)', [siteId, JSON.stringify(keys)]);
}
