import pLimit from 'p-limit';
import { trackChangedTables } from './changedTables.js';

/**
 * One SQLite connection behind one queue, so that no query can land inside another caller's
 * transaction. `transaction(work)` hands `work` the same methods, bound to that transaction.
 * `onChange` reports which tables a committed write changed.
 */
export async function createConnection(direct) {
  const inTurn = pLimit(1);
  const listeners = new Set();
  const takeChangedTables = await trackChangedTables(direct);
  const inside = { ...direct, transaction: (work) => work(inside) };

  async function inTransaction(work) {
    await direct.exec('BEGIN IMMEDIATE');
    try {
      const result = await work(inside);
      await direct.exec('COMMIT');
      return result;
    } catch (error) {
      // On a full disk SQLite has rolled back already, and the first error is the one to report.
      await Promise.allSettled([direct.exec('ROLLBACK')]);
      throw error;
    }
  }

  const write = (task) =>
    inTurn(async () => {
      const result = await task();
      const tables = await takeChangedTables();
      if (tables.length > 0) listeners.forEach((listener) => listener(tables));
      return result;
    });

  return {
    all: (sql, params) => inTurn(() => direct.all(sql, params)),
    first: (sql, params) => inTurn(() => direct.first(sql, params)),
    run: (sql, params) => write(() => direct.run(sql, params)),
    exec: (sql) => write(() => direct.exec(sql)),
    transaction: (work) => write(() => inTransaction(work)),
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
