import { insertRows } from './statements.js';

export function listMutedWords(db) {
  return db.all('SELECT * FROM mutedWords ORDER BY phrase COLLATE NOCASE');
}

export function insertMutedWords(db, words) {
  return insertRows(
    db,
    'mutedWords',
    words.map(({ id, phrase, siteId, addedAt }) => ({ id, phrase, siteId, addedAt })),
  );
}

export function deleteMutedWord(db, id) {
  return db.run('DELETE FROM mutedWords WHERE id = ?', [id]);
}
