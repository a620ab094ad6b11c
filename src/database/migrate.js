/**
 * Runs `migrations` from the one after `version`, all in one transaction. On failure the caller
 * closes the connection, which rolls it back, and SQLite does the same after a kill.
 */
export async function migrate(db, migrations, version, context) {
  // A table is rebuilt by dropping it and renaming its copy. With these settings, the drop deletes
  // no rows that refer to it, and the rename passes over triggers that name it.
  await db.exec('PRAGMA foreign_keys = OFF; PRAGMA legacy_alter_table = ON; BEGIN IMMEDIATE');
  for (const migration of migrations.slice(version)) {
    await (typeof migration === 'string' ? db.exec(migration) : migration(db, context));
  }
  const broken = await db.first('PRAGMA foreign_key_check');
  if (broken) throw new Error(`A row of ${broken.table} refers to no row of ${broken.parent}.`);
  await db.exec(
    `PRAGMA user_version = ${migrations.length}; COMMIT; PRAGMA legacy_alter_table = OFF`,
  );
}
