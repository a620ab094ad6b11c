import pLimit from 'p-limit';
import { trackChangedTables } from './changedTables.js';
import { createPlayerAccess } from './playerAccess.js';

/**
 * One SQLite connection behind one queue, so that no query can land inside another caller's
 * transaction.
 * - `transaction(work, { isLong })` hands `work` the same methods, bound to that transaction.
 * - `forPlayer` is this connection, except that it doesn't wait for a long transaction to end.
 * - `onChange` reports which tables a committed write changed.
 */
export async function createConnection(direct, services) {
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

  const connection = {
    all: (sql, params) => inTurn(() => direct.all(sql, params)),
    first: (sql, params) => inTurn(() => direct.first(sql, params)),
    run: (sql, params) => write(() => direct.run(sql, params)),
    exec: (sql) => write(() => direct.exec(sql)),
    transaction: (work, { isLong } = {}) =>
      write(isLong ? playerAccess.share(inTransaction, work) : () => inTransaction(work)),
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  const playerAccess = await createPlayerAccess(connection, direct, services);
  return { ...connection, forPlayer: playerAccess.connection };
}
