import { addressKey } from '../text/addresses.js';
import { searchForm, searchTerms } from '../text/words.js';
import { SELECT_ARTICLE_ITEMS, toItem } from './items.js';
import { insertPositions } from './positions.js';
import { insertRows, LIST, selectPage, updateRow } from './statements.js';
import { insertTexts } from './texts.js';

const WHOLE_ARTICLES_AT_ONCE = 100;
const TO_HEAR = "listenState IN ('unheard', 'partial')";
const MAY_BE_READABLE = "(fetchState != 'failed' OR readState IN ('noConnection', 'loadFailed'))";
const FILTERS = {
  all: 'TRUE',
  unheard: `${TO_HEAR} AND coalesce(snoozedUntil, 0) <= ?`,
  heard: "listenState = 'heard'",
  snoozed: 'snoozedUntil > ?',
};

const searchTextOf = ({ title, siteName, url }) => searchForm(`${title} ${siteName} ${url ?? ''}`);

/** Takes items, each with its `text` and `position` if it has them. */
export async function insertArticles(db, items) {
  const rows = items.map((item) => ({
    id: item.id,
    kind: item.kind,
    sourceUrl: item.url,
    urlKey: item.url && addressKey(item.url),
    title: item.title,
    siteName: item.siteName,
    searchText: searchTextOf(item),
    savedAt: item.date,
    folderId: item.folderId,
    listenState: item.listenState ?? 'unheard',
    snoozedUntil: item.snoozedUntil,
    fetchState: item.fetchState ?? 'pending',
    readState: item.readState ?? 'pending',
    wordCount: item.wordCount ?? 0,
    textLength: item.textLength ?? 0,
  }));
  const inserted = await insertRows(db, 'articles', rows);
  await insertTexts(db, items);
  await insertPositions(db, items);
  return inserted;
}

/** A page of one folder, as `{ items, next }`. A search looks in every folder. */
export async function listArticles(
  db,
  { folderId = null, filter = 'all', search = '', now, after },
) {
  const terms = searchTerms(search);
  const scope = terms.length > 0 ? terms.map(() => 'instr(searchText, ?)') : ['folderId IS ?'];
  const { rows, next } = await selectPage(db, {
    select: SELECT_ARTICLE_ITEMS,
    where: [...scope, FILTERS[filter]],
    params: [
      ...(terms.length > 0 ? terms : [folderId]),
      ...(FILTERS[filter].includes('?') ? [now] : []),
    ],
    order: ['savedAt', 'a.id'],
    after,
  });
  return { items: rows.map(toItem), next };
}

export async function findArticlesAt(db, urlKeys) {
  const list = JSON.stringify(urlKeys);
  return (await db.all(`${SELECT_ARTICLE_ITEMS} WHERE urlKey IN ${LIST}`, [list])).map(toItem);
}

/** The next few articles after the id `afterId`, each with its `text` and its `folder`'s name. */
export function listWholeArticles(db, afterId) {
  return db.all(
    `SELECT item.*, coalesce(text, '') AS text, folders.name AS folder
     FROM (${SELECT_ARTICLE_ITEMS} WHERE a.id > ? ORDER BY a.id LIMIT ${WHOLE_ARTICLES_AT_ONCE}) item
       LEFT JOIN texts USING (id) LEFT JOIN folders ON folders.id = folderId
     ORDER BY item.id`,
    [afterId],
  );
}

/** One saved address from each host, starting with the host that is saved from most. */
export async function listMostSavedHosts(db, limit) {
  const rows = await db.all(
    `SELECT sourceUrl, max(savedAt) AS latest FROM articles WHERE urlKey IS NOT NULL
     GROUP BY substr(urlKey, 1, instr(replace(urlKey, '?', '/') || '/', '/') - 1)
     ORDER BY count(*) DESC, latest DESC LIMIT ?`,
    [limit],
  );
  return rows.map(({ sourceUrl }) => sourceUrl);
}

export async function listPdfIds(db) {
  return (await db.all("SELECT id FROM articles WHERE kind = 'pdf'")).map(({ id }) => id);
}

export async function hasOwnSaves(db) {
  return (await db.first('SELECT 1 FROM articles WHERE NOT isSample LIMIT 1')) !== null;
}

export async function hasSavesToHear(db) {
  const row = await db.first(
    `SELECT 1 FROM articles WHERE ${TO_HEAR} AND ${MAY_BE_READABLE} AND NOT isSample LIMIT 1`,
  );
  return row !== null;
}

/** The id of the oldest save that may be picked. A lasting failure never may. */
export async function findPickable(db, { now, yesterday, samples, fetchStates, except }) {
  const row = await db.first(
    `SELECT id FROM articles
     WHERE ${FILTERS.unheard} AND coalesce(retryAt, 0) <= ?
       AND (listenState = 'unheard' OR lastPickedOn IS NOT ?)
       AND ${MAY_BE_READABLE}
       AND fetchState IN ${LIST} AND isSample = ? AND id NOT IN ${LIST}
     ORDER BY savedAt, id LIMIT 1`,
    [now, now, yesterday, JSON.stringify(fetchStates), samples, JSON.stringify(except)],
  );
  return row?.id;
}

export function markPicked(db, ids, day) {
  return db.run(`UPDATE articles SET lastPickedOn = ? WHERE id IN ${LIST}`, [
    day,
    JSON.stringify(ids),
  ]);
}

export function forgiveFailures(db, day) {
  return db.run(
    `UPDATE articles SET retryAt = NULL, failCount = failCount - 1
     WHERE lastPickedOn = ? AND failCount > 0`,
    [day],
  );
}

export async function readFailCount(db, id) {
  return (await db.first('SELECT failCount FROM articles WHERE id = ?', [id]))?.failCount ?? 0;
}

export function updateArticle(db, id, fields) {
  return updateRow(db, 'articles', id, fields);
}

export function retitleArticle(db, item) {
  const { id, title, siteName } = item;
  return updateArticle(db, id, { title, siteName, searchText: searchTextOf(item) });
}

/** Changes the state only from one of `from`, so that repeating it disturbs no list. */
export function advanceListenState(db, id, from, to) {
  return db.run(`UPDATE articles SET listenState = ? WHERE id = ? AND listenState IN ${LIST}`, [
    to,
    id,
    JSON.stringify(from),
  ]);
}

export function deleteArticle(db, id) {
  return db.run('DELETE FROM articles WHERE id = ?', [id]);
}
