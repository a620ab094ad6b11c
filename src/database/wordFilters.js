import { saveConditions } from './saves.js';

const CANDIDATES_AT_ONCE = 40;
const MOST_BITS = 40;

const JOIN_FILTERS = `LEFT JOIN wordFilters
  ON wordFilters.itemSequence = items.sequence AND wordFilters.itemRevision = items.revision`;

/** `{ id, sequence, revision, wordCount }` for the saves whose text has no word filter yet. */
export function listUnfiltered(db) {
  return db.all(
    `SELECT id, sequence, revision, wordCount FROM items ${JOIN_FILTERS}
     WHERE savedAt IS NOT NULL AND wordCount > 0 AND itemSequence IS NULL`,
  );
}

/** Takes `{ id, revision, bits }`s. Those whose item has gone meanwhile are passed over. */
export function writeWordFilters(db, filters) {
  return db.run(
    `INSERT OR REPLACE INTO wordFilters
     SELECT sequence, column2, column3 FROM (VALUES ${filters.map(() => '(?, ?, ?)')}) JOIN items ON id = column1`,
    filters.flatMap(({ id, revision, bits }) => [id, revision, bits]),
  );
}

/** The next saves, latest first, whose text `bits` don't rule out. */
export function listCandidates(db, bits, { before, filter, now }) {
  const { where, params } = saveConditions(filter, now);
  const tests = bits
    .slice(0, MOST_BITS)
    .map(({ place, bit }) => `unicode(substr(bits, ${place} % length(bits) + 1, 1)) & ${bit}`);
  return db.all(
    `SELECT id, sequence, wordCount FROM items NOT INDEXED ${JOIN_FILTERS}
     WHERE sequence < ? AND wordCount > 0 AND ${where.join(' AND ')} AND (bits IS NULL OR ${tests.join(' AND ')})
     ORDER BY sequence DESC LIMIT ${CANDIDATES_AT_ONCE}`,
    [before, ...params],
  );
}
