import { insertRows } from './statements.js';

/** Does nothing for an item that was deleted while it played. */
export function writePosition(db, id, position) {
  return db.run(
    `INSERT OR REPLACE INTO positions
     SELECT id, ? FROM articles WHERE id = ? UNION SELECT id, ? FROM posts WHERE id = ?`,
    [position, id, position, id],
  );
}

/** Takes anything with an `id` and a `position`. A position that is already stored stays. */
export function insertPositions(db, items) {
  const started = items.filter(({ position }) => position > 0);
  return insertRows(
    db,
    'positions',
    started.map(({ id, position }) => ({ id, position })),
  );
}
