import { toPackedContent } from './contents.js';
import { ITEM_COLUMNS, ITEMS, STORED_AS_GIVEN, toItem } from './items.js';
import { LIST } from './statements.js';

const asJson = (columns) => `json_object(${columns.map((column) => `'${column}', ${column}`)})`;

const listOf = (table, value, order) =>
  `(SELECT json_group_array(${value} ORDER BY ${order}) FROM ${table} WHERE itemId = items.id)`;

const FIELDS = [...STORED_AS_GIVEN, 'position', 'placedAt', 'readingPosition', 'listedAt'];

// One value crosses from SQLite's thread far sooner than thousands. In JSON, a fraction would be rounded.
const SELECT_WHOLE = `
  SELECT json_group_array(json_array(${asJson([...FIELDS, 'folder'])}, quote(progress),
    json(aliases), json(listings), json(passages), text, structure)) AS items
  FROM (SELECT ${ITEM_COLUMNS}, text, structure,
      (SELECT name FROM folders WHERE folders.id = folderId) AS folder,
      ${listOf('aliases', 'alias', 'alias')} AS aliases,
      ${listOf('listings', asJson(['siteId', 'listedAt']), 'listings.sequence')} AS listings,
      ${listOf('passages', asJson(['id', 'start', 'end', 'text', 'keptAt']), 'start')} AS passages
    FROM ${LIST} wanted CROSS JOIN ${ITEMS} LEFT JOIN contents ON contents.id = items.id
    WHERE items.id = wanted.value)`;

/** Every item's id, in the order that they arrived, in groups of about `words` words of text. */
export async function groupAllItems(db, words) {
  // The 100 stands for the rest of an item's record.
  const rows = await db.all(
    `SELECT json_group_array(id ORDER BY sequence) AS ids FROM (
       SELECT id, sequence, sum(wordCount + 100) OVER (ORDER BY sequence) / ${words} AS part
       FROM items)
     GROUP BY part ORDER BY part`,
  );
  return rows.map(({ ids }) => JSON.parse(ids));
}

/** Items with their `folder`'s name, `aliases`, `listings`, `passages` and packed `content`. */
export async function readWholeItems(db, ids) {
  const { items } = await db.first(SELECT_WHOLE, [JSON.stringify(ids)]);
  return JSON.parse(items).map(([row, progress, aliases, listings, passages, text, structure]) => {
    const content = text === null ? null : toPackedContent(text, structure, row.isIncomplete);
    return Object.assign(toItem(row), {
      progress: Number(progress),
      aliases,
      listings,
      passages,
      content,
    });
  });
}
