import { MEGABYTE } from '../config/limits.js';
import { AppError } from '../i18n/AppError.js';
import { createConnection } from './connection.js';
import { migrate } from './migrate.js';
import { migrations } from './migrations.js';
import { queryMethods } from './queryMethods.js';

/**
 * Opens and upgrades the database. One that can't be opened is left exactly as it is.
 * `onProgress(fraction)` is awaited now and then during an upgrade.
 */
export async function openDatabase(services, onProgress) {
  const { sqlite, clock, log } = services;
  let opened;
  try {
    opened = await sqlite.open();
    const db = queryMethods(opened);
    const { user_version: version } = await db.first('PRAGMA user_version');
    if (version > migrations.length) throw new AppError('databaseTooNew');
    await db.exec(`
      PRAGMA busy_timeout = 5000;
      PRAGMA cache_size = -32000;
      PRAGMA journal_mode = WAL;
      PRAGMA journal_size_limit = ${20 * MEGABYTE};
      PRAGMA synchronous = NORMAL;
      PRAGMA wal_autocheckpoint = 4000;`);
    if (version < migrations.length) {
      await migrate(db, migrations, version, { now: clock.now(), onProgress });
    }
    await db.exec('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
    await makeShrinkable(db).catch(log.caught('database'));
    return await createConnection(db, services);
  } catch (cause) {
    await opened?.closeAsync();
    if (cause.code === 'databaseTooNew') throw cause;
    throw new AppError('databaseUnreadable', {}, { cause });
  }
}

// Makes the file give back the space of what is deleted. Switching that on rewrites the file once,
// so on a nearly full disk it waits for a later launch.
async function makeShrinkable(db) {
  const { auto_vacuum: isOn } = await db.first('PRAGMA auto_vacuum');
  if (!isOn) await db.exec('PRAGMA auto_vacuum = FULL; VACUUM');
}

/** Deleted text stays readable in the log until then. */
export function emptyWriteAheadLog(db) {
  return db.exec('PRAGMA wal_checkpoint(TRUNCATE)');
}
