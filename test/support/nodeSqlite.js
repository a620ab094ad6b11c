import wasmSqlite from 'node-sqlite3-wasm';

/** The Sqlite service on a real SQLite in Node. `raw` is the latest connection, for tests to probe. */
export function createNodeSqlite(path = ':memory:') {
  const service = {
    async open() {
      const database = new wasmSqlite.Database(path);
      // This build has no shared memory, so it can use a write-ahead log only when alone.
      database.exec('PRAGMA locking_mode = EXCLUSIVE');
      service.raw = database;
      return {
        execAsync: async (sql) => database.exec(sql),
        runAsync: async (sql, params) => database.run(sql, params),
        getAllAsync: async (sql, params) => database.all(sql, params),
        getFirstAsync: async (sql, params) => database.get(sql, params),
        closeAsync: async () => database.close(),
      };
    },
  };
  return service;
}
