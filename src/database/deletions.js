import { LIST, selectFor } from './statements.js';

// When the listener deleted something, so that neither a second feed nor an older backup
// brings it back. A key is a fingerprint, which tells nothing of what was deleted.

/** Takes `{ key, deletedAt }`. The later time is kept. */
export function writeDeletions(db, deletions) {
  return db.run(
    `INSERT INTO deletions SELECT value ->> 'key', value ->> 'deletedAt' FROM json_each(?) WHERE TRUE
     ON CONFLICT DO UPDATE SET deletedAt = max(deletedAt, excluded.deletedAt)`,
    [JSON.stringify(deletions)],
  );
}

export function listDeletions(db) {
  return db.all('SELECT key, deletedAt FROM deletions');
}

/** Looks `keys` up at once, and returns a function from a key to when it was deleted, or -1. */
export async function lookUpDeletions(db, keys) {
  const rows = await selectFor(db, `SELECT * FROM deletions WHERE key IN ${LIST}`, keys);
  const times = new Map(rows.map(({ key, deletedAt }) => [key, deletedAt]));
  return (key) => times.get(key) ?? -1;
}

/** Deletes the passages and muted words whose deletion is on record from after they were added. */
export async function applyDeletions(db) {
  for (const [table, addedAt] of Object.entries({ passages: 'keptAt', mutedWords: 'addedAt' })) {
    await db.run(
      `DELETE FROM ${table} WHERE ${addedAt} < (SELECT deletedAt FROM deletions WHERE key = id)`,
    );
  }
}
