import { Outcome } from '../config/outcomes.js';
import { addressKey, hostOf } from '../text/addresses.js';
import { searchForm } from '../text/words.js';
import { describeContent, insertContents } from './contents.js';
import { insertRows, LIST, selectFor, updateRows } from './statements.js';

// An item is a post or a save. Lists, the reader and the player all get it in this one shape.

const FLAGS =
  'isPassed isHeard isDropped isDeleted isIncomplete isTitleProvisional wantsText'.split(' ');

export const ITEM_COLUMNS = `
  items.id, kind, url, fileName, items.title, siteName, author, tags, image, excerpt, outcome, revision,
  wordCount, savedAt, folderId, snoozedUntil, items.changedAt, ${FLAGS},
  coalesce(position, 0) AS position, coalesce(progress, 0) AS progress,
  coalesce(placedAt, 0) AS placedAt, coalesce(readingPosition, 0) AS readingPosition,
  (SELECT min(listedAt) FROM listings own WHERE own.itemId = items.id) AS listedAt`;

export const ITEMS = 'items LEFT JOIN places ON places.id = items.id';

export function toItem(row) {
  for (const flag of FLAGS) row[flag] = row[flag] === 1;
  return row;
}

export async function selectItems(db, clauses, params) {
  return (await db.all(`SELECT ${ITEM_COLUMNS} FROM ${ITEMS} ${clauses}`, params)).map(toItem);
}

// Pairs of each of `names` and an item that has it, in that `column` or as an alias.
async function selectByNames(db, column, names) {
  const rows = await selectFor(
    db,
    `WITH wanted AS ${LIST}, found (name, id) AS (
       SELECT ${column}, id FROM items WHERE ${column} IN wanted
       UNION ALL SELECT alias, itemId FROM aliases WHERE alias IN wanted)
     SELECT name, ${ITEM_COLUMNS} FROM found CROSS JOIN ${ITEMS} WHERE items.id = found.id`,
    names,
  );
  return rows.map(({ name, ...row }) => [name, toItem(row)]);
}

/** Looks `ids` up at once, and returns a function from an id to its item, which may have a newer id. */
export async function lookUpItems(db, ids) {
  // An item's own id comes first, and wins over an alias.
  const byId = new Map((await selectByNames(db, 'id', ids)).reverse());
  return (id) => byId.get(id);
}

/** The items that still exist, in the order of `ids` and without their content. */
export async function findItems(db, ids) {
  const items = ids.map(await lookUpItems(db, ids)).filter(Boolean);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

export async function findItem(db, id) {
  const [item = null] = await findItems(db, [id]);
  return item;
}

/** Looks `urls` up at once, and returns a function from one of them to the items at that address. */
export async function lookUpAddresses(db, urls) {
  const keys = urls.filter(Boolean).map(addressKey);
  const pairs = await selectByNames(db, 'urlKey', keys);
  const byKey = new Map();
  for (const [key, item] of pairs) byKey.set(key, [...(byKey.get(key) ?? []), item]);
  return (url) => (url && byKey.size > 0 && byKey.get(addressKey(url))) || [];
}

const searchTextOf = ({ title, siteName, url, author, tags }) =>
  searchForm(`${title} ${siteName} ${url ?? ''} ${author ?? ''} ${tags ?? ''}`);

export const STORED_AS_GIVEN = [
  'id',
  'kind',
  'url',
  'fileName',
  'title',
  'siteName',
  'author',
  'tags',
  'outcome',
  'savedAt',
  'folderId',
  'snoozedUntil',
  'changedAt',
  ...FLAGS,
];
const DEFAULTS = {
  ...Object.fromEntries(FLAGS.map((flag) => [flag, 0])),
  outcome: Outcome.PENDING,
  changedAt: 0,
  wordCount: 0,
  title: '',
  excerpt: '',
};

/** Takes items, each with its `content` if it has any. Of two that tie in a list, the later leads. */
export async function insertItems(db, items) {
  const rows = items.map((item) => {
    const row = item.content ? describeContent(item.content) : {};
    STORED_AS_GIVEN.forEach((column) => item[column] && (row[column] ??= item[column]));
    return Object.assign(row, {
      siteName: item.siteName,
      urlKey: item.url && addressKey(item.url),
      searchText: searchTextOf(row),
    });
  });
  const inserted = await insertRows(db, 'items', rows, DEFAULTS);
  await insertContents(db, items);
  return inserted;
}

export function updateItems(db, ids, fields) {
  return updateRows(db, 'items', ids, fields);
}

/** Stores the fields of `item` that a search goes by. */
export function updateNames(db, item) {
  const { id, url, title, isTitleProvisional, siteName } = item;
  const keys = { urlKey: url && addressKey(url), searchText: searchTextOf(item) };
  return updateItems(db, [id], { url, title, isTitleProvisional, siteName, ...keys });
}

export async function listWantingText(db) {
  const rows = await db.all('SELECT id FROM items WHERE wantsText ORDER BY changedAt DESC');
  return rows.map(({ id }) => id);
}

export async function listFileNames(db) {
  const rows = await db.all('SELECT fileName FROM items WHERE fileName IS NOT NULL');
  return rows.map(({ fileName }) => fileName);
}

/** The items that nothing keeps: not the Library, a feed or the queue. */
export function listUnusedItems(db) {
  return selectItems(
    db,
    `WHERE savedAt IS NULL AND NOT EXISTS (SELECT 1 FROM listings WHERE itemId = items.id)
       AND items.id NOT IN (SELECT value ->> 'id' FROM playQueue, json_each(entries))`,
  );
}

/** Their content, place and listings go with them. */
export function deleteItems(db, ids) {
  return db.run(`DELETE FROM items WHERE id IN ${LIST}`, [JSON.stringify(ids)]);
}

/** The items that a site lists or once listed, and that go by its name. */
export function listItemsOfSite(db, { id, title, homeUrl }) {
  return selectItems(
    db,
    'WHERE siteName = ? AND (instr(urlKey, ?) OR items.id IN (SELECT itemId FROM listings WHERE siteId = ?))',
    [title, hostOf(homeUrl), id],
  );
}
