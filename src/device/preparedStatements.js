const MOST_KEPT = 80;
// A statement holds on to what was last bound to it.
const MOST_BOUND_LENGTH = 100_000;

/**
 * The query methods of an expo-sqlite `database`, keeping the latest statements prepared. Its own
 * prepare and finalize each time, which is two more trips to SQLite's thread.
 */
export function keepPrepared(database) {
  // From SQL to its statement, the longest unused first. One that is running is not here.
  const idle = new Map();

  async function execute(sql, params, read) {
    const statement = take(sql) ?? (await database.prepareAsync(sql));
    let result;
    try {
      result = await read(await statement.executeAsync(params));
    } catch (error) {
      // Finalizing reports the same error again.
      await Promise.allSettled([statement.finalizeAsync()]);
      throw error;
    }
    const boundLength = params.reduce((sum, value) => sum + (value?.length ?? 0), 0);
    if (boundLength > MOST_BOUND_LENGTH || idle.has(sql)) await statement.finalizeAsync();
    else idle.set(sql, statement);
    if (idle.size > MOST_KEPT) await take(idle.keys().next().value).finalizeAsync();
    return result;
  }

  function take(sql) {
    const statement = idle.get(sql);
    idle.delete(sql);
    return statement;
  }

  return {
    execAsync: (sql) => database.execAsync(sql),
    runAsync: (sql, params) => execute(sql, params, ({ changes }) => ({ changes })),
    getAllAsync: (sql, params) => execute(sql, params, (result) => result.getAllAsync()),
    async closeAsync() {
      for (const sql of idle.keys()) await take(sql).finalizeAsync();
      await database.closeAsync();
    },
  };
}
