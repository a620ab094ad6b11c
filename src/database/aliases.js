// An alias is something else that an item is known by: the key of an address that redirects to it,
// or the id of an item that turned out to be the same story.

export function writeAlias(db, alias, itemId) {
  return db.run('INSERT OR REPLACE INTO aliases VALUES (?, ?)', [alias, itemId]);
}

/** Points all that refers to one item at another. */
export async function moveReferences(db, fromId, toId) {
  for (const table of ['aliases', 'listings', 'passages', 'downloads']) {
    await db.run(`UPDATE OR IGNORE ${table} SET itemId = ? WHERE itemId = ?`, [toId, fromId]);
  }
  await db.run('UPDATE entitlement SET freeItemId = ? WHERE freeItemId = ?', [toId, fromId]);
  await writeAlias(db, fromId, toId);
}
