import { AppError } from '../i18n/AppError.js';
import { createConnection } from './connection.js';
import { migrations } from './migrations.js';

/** Opens and upgrades the database. One that can't be opened is left exactly as it is. */
export async function openDatabase(sqliteService) {
  let sqlite;
  try {
    sqlite = await sqliteService.open();
    const { user_version: version } = await sqlite.getFirstAsync('PRAGMA user_version', []);
    if (version > migrations.length) throw new AppError('databaseTooNew');
    await sqlite.execAsync(`
      PRAGMA busy_timeout = 5000;
      PRAGMA cache_size = -32000;
      PRAGMA journal_mode = WAL;
      PRAGMA synchronous = NORMAL;
      PRAGMA foreign_keys = ON;`);
    for (let next = version; next < migrations.length; next += 1) {
      await sqlite.execAsync(
        `BEGIN; ${migrations[next]} PRAGMA user_version = ${next + 1}; COMMIT;`,
      );
    }
    return createConnection(sqlite);
  } catch (cause) {
    // Closing rolls back a migration that stopped halfway.
    await sqlite?.closeAsync();
    throw cause instanceof AppError ? cause : new AppError('databaseUnreadable', {}, { cause });
  }
}
