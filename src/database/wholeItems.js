import { toPackedContent } from './contents.js';
import { ITEM_COLUMNS, ITEMS, STORED_AS_GIVEN, toItem } from './items.js';
import { LIST } from './statements.js';

const asJson = (columns) => `json_object(${columns.map((column) => `'${column}', ${column}`)})`;

const listOf = (table, value, order) =>
  `(SELECT json_group_array(${value} ORDER BY ${order}) FROM ${table} WHERE itemId = items.id)`;

const FIELDS = [...STORED_AS_GIVEN, 'position', 'placedAt', 'readingPosition', 'listedAt'];

// A few long values cross from SQLite's thread far sooner than thousands of short ones. Texts stay
// out of the JSON, which is slow to escape them, and so does a fraction, which it would round.
// printf keeps a stray NUL from ending the texts that follow it.
const SELECT_WHOLE = `
  SELECT group_concat(printf('%s', text), ?) AS texts,
    json_group_array(json_array(${asJson([...FIELDS, 'folder'])}, quote(progress),
      json(aliases), json(listings), json(passages), structure)) AS items
  FROM (SELECT ${ITEM_COLUMNS}, text, structure,
      (SELECT name FROM folders WHERE folders.id = folderId) AS folder,
      ${listOf('aliases', 'alias', 'alias')} AS aliases,
      ${listOf('listings', asJson(['siteId', 'listedAt']), 'listings.sequence')} AS listings,
      ${listOf('passages', asJson(['id', 'start', 'end', 'text', 'keptAt']), 'start')} AS passages
    FROM ${LIST} wanted CROSS JOIN ${ITEMS} LEFT JOIN contents ON contents.id = items.id
    WHERE items.id = wanted.value)`;

/** Every item's id, in the order that they arrived, in groups of about `words` words of text. */
export async function groupAllItems(db, words) {
  // An item's own fields are as much work as a thousand words.
  const rows = await db.all(
    `SELECT json_group_array(id ORDER BY sequence) AS ids FROM (
       SELECT id, sequence, sum(max(wordCount, 1000)) OVER (ORDER BY sequence) / ${words} AS part
       FROM items)
     GROUP BY part ORDER BY part`,
  );
  return rows.map(({ ids }) => JSON.parse(ids));
}

/** Items with their `folder`'s name, `aliases`, `listings`, `passages` and packed `content`. */
export async function readWholeItems(db, ids) {
  const separator = `\x1e${Math.random()}\x1f`;
  const found = await db.first(SELECT_WHOLE, [separator, JSON.stringify(ids)]);
  const texts = (found.texts ?? '').split(separator);
  return JSON.parse(found.items).map(
    ([row, progress, aliases, listings, passages, structure], index) => {
      const text = texts[index];
      const content = text || structure ? toPackedContent(text, structure, row.isIncomplete) : null;
      return Object.assign(toItem(row), {
        progress: Number(progress),
        aliases,
        listings,
        passages,
        content,
      });
    },
  );
}
