// Each statement is a trip to native code, so rows travel in batches under SQLite's variable limit.
const ROWS_PER_STATEMENT = 500;
const PAGE_SIZE = 40;

/** `column IN ${LIST}` takes any number of values as one JSON parameter. */
export const LIST = '(SELECT value FROM json_each(?))';

/** Inserts objects that share their keys. Rows whose key is taken are left as they are. */
export async function insertRows(db, table, rows) {
  let inserted = 0;
  for (let from = 0; from < rows.length; from += ROWS_PER_STATEMENT) {
    const batch = rows.slice(from, from + ROWS_PER_STATEMENT);
    const columns = Object.keys(batch[0]);
    const placeholders = `(${columns.map(() => '?')})`;
    inserted += await db.run(
      `INSERT INTO ${table} (${columns}) VALUES ${batch.map(() => placeholders)}
       ON CONFLICT DO NOTHING`,
      batch.flatMap((row) => columns.map((column) => row[column] ?? null)),
    );
  }
  return inserted;
}

/** Sets `fields` on the rows with these `ids`. Their names come from our code, never from input. */
export function updateRows(db, table, ids, fields) {
  const assignments = Object.keys(fields).map((column) => `${column} = ?`);
  return db.run(`UPDATE ${table} SET ${assignments} WHERE id IN ${LIST}`, [
    ...Object.values(fields),
    JSON.stringify(ids),
  ]);
}

/**
 * One page of rows, newest first, as `{ rows, next }`. Pass `next` back as `after` for the page
 * that follows; seeking by it costs the same however deep the page is.
 */
export async function selectPage(db, { columns, from, where, params, order: [date, tie], after }) {
  const conditions = after ? [...where, `(${date}, ${tie}) < (?, ?)`] : where;
  const rows = await db.all(
    `SELECT ${columns}, json_array(${date}, ${tie}) AS cursor FROM ${from}
     WHERE ${conditions.join(' AND ')} ORDER BY ${date} DESC, ${tie} DESC LIMIT ${PAGE_SIZE}`,
    [...params, ...(after ?? [])],
  );
  const last = rows[PAGE_SIZE - 1];
  return {
    rows: rows.map(({ cursor, ...row }) => row),
    next: last ? JSON.parse(last.cursor) : null,
  };
}
