import { AppError } from '../i18n/AppError.js';

/** What SQL is run through: `all`, `first`, `run`, which counts the rows changed, and `exec`. */
export function queryMethods(sqlite) {
  return {
    all: (sql, params = []) => sqlite.getAllAsync(sql, params),
    first: (sql, params = []) => sqlite.getFirstAsync(sql, params),
    run: (sql, params = []) =>
      sqlite.runAsync(sql, params).then(({ changes }) => changes, failToWrite),
    exec: (sql) => sqlite.execAsync(sql).catch(failToWrite),
  };
}

function failToWrite(cause) {
  throw new AppError(/full/i.test(cause.message) ? 'diskFull' : 'writeFailed', {}, { cause });
}
