import pLimit from 'p-limit';
import { AppError } from '../i18n/AppError.js';

const WRITTEN_TABLE = /^\s*(?:INSERT(?: OR \w+)? INTO|UPDATE|DELETE FROM) (\w+)/;

/**
 * One SQLite connection behind one queue, so that no query can land inside another caller's
 * transaction. `transaction(work)` hands `work` an object with the same four query methods.
 * `onChange` reports which tables a committed write changed.
 */
export function createConnection(sqlite) {
  const inTurn = pLimit(1);
  const listeners = new Set();
  const changedTables = new Set();

  const direct = {
    all: (sql, params = []) => sqlite.getAllAsync(sql, params),
    first: (sql, params = []) => sqlite.getFirstAsync(sql, params),
    async run(sql, params = []) {
      const { changes } = await sqlite.runAsync(sql, params).catch(failToWrite);
      if (changes > 0) changedTables.add(WRITTEN_TABLE.exec(sql)[1]);
      return changes;
    },
    transaction: (work) => work(direct),
  };

  async function inTransaction(work) {
    await sqlite.execAsync('BEGIN IMMEDIATE').catch(failToWrite);
    try {
      const result = await work(direct);
      await sqlite.execAsync('COMMIT').catch(failToWrite);
      return result;
    } catch (error) {
      changedTables.clear();
      // On a full disk SQLite has rolled back already, and the first error is the one to report.
      await sqlite.execAsync('ROLLBACK').catch(() => {});
      throw error;
    }
  }

  const write = (task) =>
    inTurn(async () => {
      const result = await task();
      const tables = [...changedTables];
      changedTables.clear();
      if (tables.length > 0) listeners.forEach((listener) => listener(tables));
      return result;
    });

  return {
    all: (sql, params) => inTurn(() => direct.all(sql, params)),
    first: (sql, params) => inTurn(() => direct.first(sql, params)),
    run: (sql, params) => write(() => direct.run(sql, params)),
    transaction: (work) => write(() => inTransaction(work)),
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function failToWrite(cause) {
  throw new AppError(/full/i.test(cause.message) ? 'diskFull' : 'writeFailed', {}, { cause });
}
