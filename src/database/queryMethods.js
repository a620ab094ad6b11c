import { AppError } from '../i18n/AppError.js';

/** What SQL is run through: `all`, `first`, `run`, which counts the rows changed, and `exec`. */
export function queryMethods(sqlite) {
  const all = (sql, params = []) => sqlite.getAllAsync(sql, params);
  return {
    all,
    first: (sql, params) => all(sql, params).then(([row = null]) => row),
    run: (sql, params = []) =>
      sqlite.runAsync(sql, params).then(({ changes }) => changes, failToWrite),
    exec: (sql) => sqlite.execAsync(sql).catch(failToWrite),
  };
}

function failToWrite(cause) {
  throw new AppError(/full/i.test(cause.message) ? 'diskFull' : 'writeFailed', {}, { cause });
}
