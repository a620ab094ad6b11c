import wasmSqlite from 'node-sqlite3-wasm';
import { keepPrepared } from '../../src/device/preparedStatements.js';

/**
 * The Sqlite service on a real SQLite in Node. `raw` is the latest connection, for tests to probe.
 * `takeOver()` gives a service on the same data, and this one never answers again.
 */
export function createNodeSqlite(path = ':memory:', inherited) {
  let connection;
  let isEnded = false;
  const unlessEnded =
    (call) =>
    async (...args) =>
      isEnded ? new Promise(() => {}) : call(...args);

  // This library must be told whether rows are wanted, so it runs when the result is read.
  const toStatement = (statement) => ({
    executeAsync: unlessEnded((params) => ({
      get changes() {
        return statement.run(params).changes;
      },
      getAllAsync: async () => statement.all(params),
    })),
    finalizeAsync: async () => statement.finalize(),
  });

  const service = {
    open: async () => (connection = keepPrepared(await service.openDatabaseAsync())),
    close: () => connection.closeAsync(),
    /** As much of expo-sqlite's own as the adapter uses. */
    async openDatabaseAsync() {
      const database = inherited ?? new wasmSqlite.Database(path);
      // This build has no shared memory, so it can use a write-ahead log only when alone.
      database.exec('PRAGMA locking_mode = EXCLUSIVE');
      service.raw = database;
      return {
        execAsync: unlessEnded((sql) => database.exec(sql)),
        prepareAsync: unlessEnded((sql) => toStatement(database.prepare(sql))),
        closeAsync: async () => database.close(),
      };
    },
    takeOver() {
      isEnded = true;
      if (service.raw.inTransaction) service.raw.exec('ROLLBACK');
      // Changing this setting drops the temporary tables, as closing would.
      service.raw.exec('PRAGMA temp_store = DEFAULT');
      return createNodeSqlite(path, service.raw);
    },
  };
  return service;
}
