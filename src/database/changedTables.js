/**
 * Has SQLite note which tables are written to, whatever statement, trigger or foreign key does it.
 * Returns a function that gives their names and forgets them. A rollback takes its notes with it.
 */
export async function trackChangedTables(db) {
  const tables = await db.all(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
  );
  const triggers = tables.flatMap(({ name }) =>
    ['INSERT', 'UPDATE', 'DELETE'].map(
      (event) => `
        CREATE TEMP TRIGGER ${name}${event} AFTER ${event} ON main.${name}
        WHEN '${name}' NOT IN changedTables BEGIN INSERT INTO changedTables VALUES ('${name}'); END;`,
    ),
  );
  await db.exec(`
    PRAGMA temp_store = MEMORY;
    CREATE TEMP TABLE changedTables (name TEXT PRIMARY KEY) WITHOUT ROWID;
    ${triggers.join('')}`);
  return async () =>
    (await db.all('DELETE FROM changedTables RETURNING name')).map(({ name }) => name);
}
