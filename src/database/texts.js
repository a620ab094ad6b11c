import { insertRows } from './statements.js';

export async function readText(db, id) {
  const row = await db.first('SELECT text FROM texts WHERE id = ?', [id]);
  return row?.text ?? '';
}

/** Takes anything with an `id` and a `text`. A text that is already stored stays. */
export function insertTexts(db, items) {
  const rows = items.filter(({ text }) => text).map(({ id, text }) => ({ id, text }));
  return insertRows(db, 'texts', rows);
}

export function replaceText(db, id, text) {
  return db.run('INSERT OR REPLACE INTO texts VALUES (?, ?)', [id, text]);
}
