import { insertRows, updateRows } from './statements.js';

const toSite = (row) => ({
  ...row,
  playFirst: row.playFirst === 1,
  saveEvery: row.saveEvery === 1,
  isLeftOut: row.isLeftOut === 1,
});

export async function listSites(db) {
  return (await db.all('SELECT * FROM sites ORDER BY title COLLATE NOCASE')).map(toSite);
}

export async function findSite(db, id) {
  const row = await db.first('SELECT * FROM sites WHERE id = ?', [id]);
  return row && toSite(row);
}

export function insertSites(db, sites) {
  return insertRows(db, 'sites', sites);
}

export function updateSite(db, id, fields) {
  return updateRows(db, 'sites', [id], fields);
}

/** Stores what a check of `site` found, unless the site has had a new address since. */
export function updateCheckedSite(db, { id, feedUrl }, fields) {
  return updateRows(db, 'sites', [id], fields, { feedUrl });
}

/** Its posts go with it. */
export function deleteSite(db, id) {
  return db.run('DELETE FROM sites WHERE id = ?', [id]);
}

/** The addresses of the two feeds that answered last. */
export async function listLastAnsweredFeeds(db) {
  const rows = await db.all('SELECT feedUrl FROM sites ORDER BY lastSuccessAt DESC LIMIT 2');
  return rows.map(({ feedUrl }) => feedUrl);
}
