import wasmSqlite from 'node-sqlite3-wasm';

/**
 * The Sqlite service on a real SQLite in Node. `raw` is the latest connection, for tests to probe.
 * `takeOver()` gives a service on the same data, and this one never answers again.
 */
export function createNodeSqlite(path = ':memory:', inherited) {
  let isEnded = false;
  const unlessEnded =
    (call) =>
    async (...args) =>
      isEnded ? new Promise(() => {}) : call(...args);

  const service = {
    async open() {
      const database = inherited ?? new wasmSqlite.Database(path);
      // This build has no shared memory, so it can use a write-ahead log only when alone.
      database.exec('PRAGMA locking_mode = EXCLUSIVE');
      service.raw = database;
      return {
        execAsync: unlessEnded((sql) => database.exec(sql)),
        runAsync: unlessEnded((sql, params) => database.run(sql, params)),
        getAllAsync: unlessEnded((sql, params) => database.all(sql, params)),
        getFirstAsync: unlessEnded((sql, params) => database.get(sql, params)),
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
