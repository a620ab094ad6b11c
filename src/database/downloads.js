import { selectItems } from './items.js';
import { LIST } from './statements.js';

// What the listener asked to have offline. Each is waiting, done or failed.

export async function queueDownloads(db, ids) {
  await db.run(
    "DELETE FROM downloads WHERE NOT EXISTS (SELECT 1 FROM downloads WHERE state = 'waiting')",
  );
  await db.run(
    `INSERT OR REPLACE INTO downloads SELECT value, 'waiting' FROM ${LIST} WHERE value IN (SELECT id FROM items)`,
    [JSON.stringify(ids)],
  );
}

export async function findWaitingDownload(db, except) {
  const row = await db.first(
    `SELECT itemId FROM downloads WHERE state = 'waiting' AND itemId NOT IN ${LIST} ORDER BY rowid`,
    [JSON.stringify(except)],
  );
  return row?.itemId;
}

export function endDownload(db, id, hasFailed) {
  return db.run('UPDATE downloads SET state = ? WHERE itemId = ?', [
    hasFailed ? 'failed' : 'done',
    id,
  ]);
}

export function clearDownloads(db) {
  return db.run('DELETE FROM downloads');
}

/** `{ total, waiting, failed }`, as numbers. */
export function measureDownloads(db) {
  return db.first(
    "SELECT count(*) AS total, total(state = 'waiting') AS waiting, total(state = 'failed') AS failed FROM downloads",
  );
}

export function listFailedDownloads(db) {
  return selectItems(db, "WHERE items.id IN (SELECT itemId FROM downloads WHERE state = 'failed')");
}
