const ROWS_PER_STATEMENT = 500;
const PAGE_SIZE = 40;

/** `column IN ${LIST}` takes any number of values as one JSON parameter. */
export const LIST = '(SELECT value FROM json_each(?))';

/** The rows of a query whose one parameter is a LIST of `values`. For none, SQLite isn't asked. */
export async function selectFor(db, sql, values) {
  return values.length > 0 ? db.all(sql, [JSON.stringify(values)]) : [];
}

/** Inserts objects, many to a statement. Rows whose key is taken are left as they are. */
export async function insertRows(db, table, rows, defaults = {}) {
  let inserted = 0;
  for (let from = 0; from < rows.length; from += ROWS_PER_STATEMENT) {
    const batch = rows.slice(from, from + ROWS_PER_STATEMENT);
    const columns = Object.keys(Object.assign({}, ...batch));
    const placeholders = `(${columns.map(() => '?')})`;
    const values = [];
    batch.forEach((row) =>
      columns.forEach((column) => values.push(row[column] ?? defaults[column] ?? null)),
    );
    inserted += await db.run(
      `INSERT INTO ${table} (${columns}) VALUES ${batch.map(() => placeholders)} ON CONFLICT DO NOTHING`,
      values,
    );
  }
  return inserted;
}

/**
 * Sets `fields` on the rows with these `ids`, where they still have the `expected` values. The names
 * come from our code, never from input.
 */
export function updateRows(db, table, ids, fields, expected = {}) {
  const equations = (values) => Object.keys(values).map((column) => `${column} = ?`);
  const conditions = [`id IN ${LIST}`, ...equations(expected)].join(' AND ');
  return db.run(`UPDATE ${table} SET ${equations(fields)} WHERE ${conditions}`, [
    ...Object.values(fields),
    JSON.stringify(ids),
    ...Object.values(expected),
  ]);
}

/** As updateRows, for `rows` that each have an `id` and their own values of the same fields. */
export function updateEachRow(db, table, rows) {
  const columns = Object.keys(rows[0]).filter((column) => column !== 'id');
  return db.run(
    `UPDATE ${table} SET ${columns.map((column) => `${column} = value ->> '${column}'`)}
     FROM json_each(?) WHERE ${table}.id = value ->> 'id'`,
    [JSON.stringify(rows)],
  );
}

/**
 * One page of rows in the `order` of two columns, as `{ rows, next }`. Pass `next` back as `after`
 * for the page that follows; seeking by it costs the same however deep the page is.
 */
export async function selectPage(db, { columns, from, where, params, order, isAscending, after }) {
  const conditions = after ? [...where, `(${order}) ${isAscending ? '>' : '<'} (?, ?)`] : where;
  const rows = await db.all(
    `SELECT ${columns}, json_array(${order}) AS cursor FROM ${from} WHERE ${conditions.join(' AND ')}
     ORDER BY ${order.map((column) => (isAscending ? column : `${column} DESC`))} LIMIT ${PAGE_SIZE}`,
    [...params, ...(after ?? [])],
  );
  const last = rows[PAGE_SIZE - 1];
  return {
    rows: rows.map(({ cursor, ...row }) => row),
    next: last ? JSON.parse(last.cursor) : null,
  };
}
