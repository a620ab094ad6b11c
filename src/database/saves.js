import { ItemKind } from '../config/itemKinds.js';
import { Outcome, RETRYABLE_OUTCOMES } from '../config/outcomes.js';
import { searchTerms } from '../text/words.js';
import { ITEM_COLUMNS, ITEMS, selectItems, toItem } from './items.js';
import { LIST, selectPage } from './statements.js';

// Saves are the items in the Library.

const BOOKS_SHOWN = 3;

const quoted = (names) => names.map((name) => `'${name}'`);

const IS_SAVED = 'savedAt IS NOT NULL';
const IS_OWN = `kind != '${ItemKind.SAMPLE}'`;
const TO_HEAR = `${IS_SAVED} AND isHeard = 0 AND NOT isDropped`;
const TO_PICK = `${TO_HEAR} AND kind != '${ItemKind.BOOK}'`;
const HAS_TEXT = `(wordCount > 0 AND outcome != '${Outcome.NON_ENGLISH}')`;
const FILTERS = {
  all: 'TRUE',
  unheard: `${TO_HEAR} AND coalesce(snoozedUntil, 0) <= ?`,
  inProgress:
    'NOT (isHeard OR isDropped) AND items.id IN (SELECT id FROM places WHERE position > 0)',
  heard: 'isHeard = 1',
  snoozed: 'snoozedUntil > ? AND NOT (isHeard OR isDropped)',
};

const BY_DATE = ['savedAt', 'items.sequence'];
// A sort lists each of its parts in turn. Saves with no text yet have no length, and so come last.
const SORTS = {
  newest: [{ order: BY_DATE }],
  oldest: [{ order: BY_DATE, isAscending: true }],
  shortest: [
    { order: ['wordCount', 'items.sequence'], isAscending: true, only: 'wordCount > 0' },
    { order: BY_DATE, only: 'wordCount = 0' },
  ],
};

export function saveConditions(filter = 'all', now) {
  return { where: [IS_SAVED, FILTERS[filter]], params: FILTERS[filter].includes('?') ? [now] : [] };
}

/**
 * A page of one folder, as `{ items, next }`. A search looks in every folder, and so does a filter
 * at the top of the Library.
 */
export async function listSaves(db, options) {
  const { folderId = null, filter = 'all', sort = 'newest', search = '', now, after } = options;
  const terms = searchTerms(search);
  const isEverywhere = terms.length > 0 || (folderId === null && filter !== 'all');
  const { where, params } = saveConditions(filter, now);
  const { part = 0, cursor } = after ?? {};
  const { only = 'TRUE', ...ordering } = SORTS[sort][part];
  const { rows, next } = await selectPage(db, {
    ...ordering,
    columns: ITEM_COLUMNS,
    from: ITEMS,
    where: [
      ...where,
      only,
      ...(isEverywhere ? terms.map(() => 'instr(searchText, ?)') : ['folderId IS ?']),
    ],
    params: [...params, ...(isEverywhere ? terms : [folderId])],
    after: cursor,
  });
  const items = rows.map(toItem);
  if (next || part === SORTS[sort].length - 1)
    return { items, next: next && { part, cursor: next } };
  const rest = await listSaves(db, { ...options, after: { part: part + 1 } });
  return { ...rest, items: [...items, ...rest.items] };
}

/** The books that have been started and not finished, the last listened to first. */
export function listStartedBooks(db, now) {
  const conditions = `kind = '${ItemKind.BOOK}' AND ${IS_SAVED} AND ${FILTERS.inProgress} AND coalesce(snoozedUntil, 0) <= ?`;
  return selectItems(db, `WHERE ${conditions} ORDER BY placedAt DESC LIMIT ${BOOKS_SHOWN}`, [now]);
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

export const hasOwnSaves = (db) => hasAny(db, `${IS_SAVED} AND kind != '${ItemKind.BOOK}'`);
export const hasUnheardSaves = (db) => hasAny(db, TO_PICK);
export const hasSavesToHear = (db) =>
  hasAny(db, `${TO_PICK} AND (${HAS_TEXT} OR outcome IN (${quoted(RETRYABLE_OUTCOMES)}))`);

/**
 * The id of the oldest save that may be picked today: one that has its text, or one whose fetch is
 * due and last ended in one of `outcomes`.
 */
export async function findPickable(db, { day, samples, outcomes, except }) {
  const { now, today, yesterday, midnight } = day;
  // A wait that began on a day still to come was set by a wrong clock.
  const row = await db.first(
    `SELECT id FROM items LEFT JOIN places USING (id)
     WHERE ${TO_PICK} AND coalesce(snoozedUntil, 0) < ?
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
  return (await db.all(`SELECT id FROM items WHERE ${IS_SAVED} AND folderId = ?`, [folderId])).map(
    ({ id }) => id,
  );
}
