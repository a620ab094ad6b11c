import { LIST } from '../statements.js';

/**
 * Version 1 stored a story once for each feed that listed it. This keeps the copy that was listened
 * to, with all that was done to the others. Returns a function from an old id to the one kept.
 */
export async function mergeCopies(db) {
  const groups = await db.all(`
    SELECT json_group_array(id ORDER BY position DESC, wordCount DESC, sequence) AS ids
    FROM items LEFT JOIN places USING (id) WHERE urlKey IS NOT NULL
    GROUP BY urlKey, title HAVING count(*) > 1`);
  const keptIds = new Map();
  for (const group of groups) {
    // Different entries of one feed are different stories, whatever they share.
    const isOneFeed = await db.first(
      `SELECT 1 FROM listings WHERE itemId IN ${LIST} GROUP BY siteId HAVING count(*) > 1`,
      [group.ids],
    );
    if (isOneFeed) continue;
    const [keptId, ...copyIds] = JSON.parse(group.ids);
    await mergeInto(db, keptId, group.ids);
    for (const id of copyIds) keptIds.set(id, keptId);
  }

  const keptIdOf = (id) => keptIds.get(id) ?? id;
  for (const { date, itemIds } of await db.all('SELECT * FROM dailyPicks')) {
    const ids = [...new Set(JSON.parse(itemIds).map(keptIdOf))];
    await db.run('UPDATE dailyPicks SET itemIds = ? WHERE date = ?', [JSON.stringify(ids), date]);
  }
  return keptIdOf;
}

async function mergeInto(db, keptId, ids) {
  await db.run(
    `UPDATE items SET (savedAt, folderId, isPassed, isHeard, isDropped, snoozedUntil, changedAt) = (
       SELECT min(savedAt), max(folderId), min(isPassed), max(isHeard), max(isDropped),
         max(snoozedUntil), max(changedAt)
       FROM items WHERE id IN ${LIST})
     WHERE id = ?`,
    [ids, keptId],
  );
  await db.run(`UPDATE listings SET itemId = ? WHERE itemId IN ${LIST}`, [keptId, ids]);
  await db.run(`UPDATE entitlement SET freeItemId = ? WHERE freeItemId IN ${LIST}`, [keptId, ids]);
  await db.run(`DELETE FROM items WHERE id != ? AND id IN ${LIST}`, [keptId, ids]);
}
