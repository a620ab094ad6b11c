import { ItemKind } from '../config/itemKinds.js';
import { Outcome, RETRYABLE_OUTCOMES } from '../config/outcomes.js';
import { searchTerms } from '../text/words.js';
import { ITEM_COLUMNS, ITEMS, toItem } from './items.js';
import { LIST, selectPage } from './statements.js';

// Saves are the items in the Library.

const quoted = (names) => names.map((name) => `'${name}'`);

const IS_SAVED = 'savedAt IS NOT NULL';
const IS_OWN = `kind != '${ItemKind.SAMPLE}'`;
const TO_HEAR = `${IS_SAVED} AND isHeard = 0 AND NOT isDropped`;
const HAS_TEXT = `(wordCount > 0 AND outcome != '${Outcome.NON_ENGLISH}')`;
const FILTERS = {
  all: 'TRUE',
  unheard: `${TO_HEAR} AND coalesce(snoozedUntil, 0) <= ?`,
  heard: 'isHeard = 1',
  snoozed: 'snoozedUntil > ? AND NOT (isHeard OR isDropped)',
};

/**
 * A page of one folder, as `{ items, next }`. A search looks in every folder, and so does a filter
 * at the top of the Library.
 */
export async function listSaves(db, { folderId = null, filter = 'all', search = '', now, after }) {
  const terms = searchTerms(search);
  const isEverywhere = terms.length > 0 || (folderId === null && filter !== 'all');
  const scope = isEverywhere ? terms.map(() => 'instr(searchText, ?)') : ['folderId IS ?'];
  const { rows, next } = await selectPage(db, {
    columns: ITEM_COLUMNS,
    from: ITEMS,
    where: [IS_SAVED, ...scope, FILTERS[filter]],
    params: [
      ...(isEverywhere ? terms : [folderId]),
      ...(FILTERS[filter].includes('?') ? [now] : []),
    ],
    order: ['savedAt', 'items.sequence'],
    after,
  });
  return { items: rows.map(toItem), next };
}

/** One saved address from each host, starting with the host that is saved from most. */
export async function listMostSavedHosts(db, limit) {
  const rows = await db.all(
    `SELECT url, max(savedAt) AS latest FROM items WHERE ${IS_SAVED} AND urlKey IS NOT NULL
     GROUP BY substr(urlKey, 1, instr(replace(urlKey, '?', '/') || '/', '/') - 1)
     ORDER BY count(*) DESC, latest DESC LIMIT ?`,
    [limit],
  );
  return rows.map(({ url }) => url);
}

/** The newest saved address that has given its text, and the two newest of all. */
export async function listNewestAddresses(db) {
  const newest = (condition, limit) => `SELECT * FROM (SELECT url FROM items
    WHERE ${IS_SAVED} AND url IS NOT NULL AND ${condition} ORDER BY savedAt DESC LIMIT ${limit})`;
  const rows = await db.all(`${newest(HAS_TEXT, 1)} UNION ${newest('TRUE', 2)}`);
  return rows.map(({ url }) => url);
}

async function hasAny(db, condition) {
  return (await db.first(`SELECT 1 FROM items WHERE ${condition} AND ${IS_OWN} LIMIT 1`)) !== null;
}

export const hasOwnSaves = (db) => hasAny(db, IS_SAVED);
export const hasUnheardSaves = (db) => hasAny(db, TO_HEAR);
export const hasSavesToHear = (db) =>
  hasAny(db, `${TO_HEAR} AND (${HAS_TEXT} OR outcome IN (${quoted(RETRYABLE_OUTCOMES)}))`);

/**
 * The id of the oldest save that may be picked today: one that has its text, or one whose fetch is
 * due and last ended in one of `outcomes`.
 */
export async function findPickable(db, { day, samples, outcomes, except }) {
  const { now, today, yesterday, midnight } = day;
  // A wait that began on a day still to come was set by a wrong clock.
  const row = await db.first(
    `SELECT id FROM items LEFT JOIN places USING (id)
     WHERE ${TO_HEAR} AND coalesce(snoozedUntil, 0) < ?
       AND (coalesce(position, 0) = 0 OR lastPickedOn IS NOT ?)
       AND (${HAS_TEXT} OR outcome IN ${LIST} AND (coalesce(retryAt, 0) <= ? OR lastPickedOn > ?))
       AND (${IS_OWN}) != ? AND id NOT IN ${LIST}
     ORDER BY savedAt, sequence LIMIT 1`,
    [midnight, yesterday, JSON.stringify(outcomes), now, today, samples, JSON.stringify(except)],
  );
  return row?.id;
}

export function forgiveFailures(db, day) {
  return db.run(
    `UPDATE items SET retryAt = NULL, failCount = failCount - 1
     WHERE lastPickedOn = ? AND failCount > 0`,
    [day],
  );
}

export async function readFailCount(db, id) {
  return (await db.first('SELECT failCount FROM items WHERE id = ?', [id]))?.failCount ?? 0;
}

export async function listIdsInFolder(db, folderId) {
  return (await db.all('SELECT id FROM items WHERE folderId = ?', [folderId])).map(({ id }) => id);
}
