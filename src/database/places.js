import { insertRows } from './statements.js';

/** A position is true only of one revision of the text. For any other, this does nothing. */
export function writePlace(db, { id, revision, position, progress, placedAt, readingPosition }) {
  return db.run(
    'INSERT OR REPLACE INTO places SELECT id, ?, ?, ?, ? FROM items WHERE id = ? AND revision = ?',
    [position, progress, placedAt, readingPosition, id, revision],
  );
}

export function insertPlaces(db, items) {
  const rows = items
    .filter(({ placedAt, readingPosition }) => placedAt > 0 || readingPosition > 0)
    .map(({ id, position, progress, placedAt, readingPosition }) => ({
      id,
      position,
      progress,
      placedAt,
      readingPosition,
    }));
  return insertRows(db, 'places', rows);
}
