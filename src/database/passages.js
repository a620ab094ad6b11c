import { insertRows, LIST, selectFor, updateRows } from './statements.js';

// A kept passage has its own copy of its words, so it outlasts any change to the item's text.

export function insertPassages(db, passages) {
  const rows = passages.map(({ id, itemId, start, end, text, keptAt }) => ({
    id,
    itemId,
    start,
    end,
    text,
    keptAt,
  }));
  return insertRows(db, 'passages', rows);
}

export function findPassages(db, itemIds) {
  return selectFor(db, `SELECT * FROM passages WHERE itemId IN ${LIST} ORDER BY start`, itemIds);
}

/** Every passage of a save, with its item's names. The item last kept from comes first. */
export function listPassages(db) {
  return db.all(
    `SELECT passages.*, title, siteName, author, url FROM passages CROSS JOIN items ON items.id = itemId
     WHERE savedAt IS NOT NULL ORDER BY max(keptAt) OVER (PARTITION BY itemId) DESC, itemId, start`,
  );
}

export function movePassage(db, id, range) {
  return updateRows(db, 'passages', [id], range);
}

export function deletePassage(db, id) {
  return db.run('DELETE FROM passages WHERE id = ?', [id]);
}
