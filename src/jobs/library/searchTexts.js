import { readTexts } from '../../database/contents.js';
import { findItems } from '../../database/items.js';
import { listCandidates, listUnfiltered, writeWordFilters } from '../../database/wordFilters.js';
import { findLine } from '../../text/findWords.js';
import { runStepsYielding } from '../../text/steps.js';
import { bitsFor, filterOf } from '../../text/wordFilter.js';
import { withYielding } from '../yielding.js';

const WORDS_AT_ONCE = 30_000;
const LAST_SEQUENCE = 2 ** 31 - 1;

// So much text at a time that reading it never keeps the player from the database for long.
function inGroups(rows) {
  const groups = [];
  let words = Infinity;
  for (const row of rows) {
    words += row.wordCount;
    if (words > WORDS_AT_ONCE) {
      groups.push([]);
      words = row.wordCount;
    }
    groups.at(-1).push(row);
  }
  return groups;
}

const textsOf = (db, rows) =>
  readTexts(
    db,
    rows.map(({ id }) => id),
  );

/** The next saves whose text has every word of `search`, as `{ items, next }`. Each has its `line`. */
export async function searchTexts({ db, clock }, { search, filter, after }) {
  const letOthersIn = withYielding(clock);
  const bits = bitsFor(search);
  for (let before = after ?? LAST_SEQUENCE; bits.length > 0;) {
    const candidates = await listCandidates(db, bits, { before, filter, now: clock.now() });
    if (candidates.length === 0) break;
    for (const group of inGroups(candidates)) {
      const texts = await textsOf(db, group);
      const lines = new Map(group.map(({ id }) => [id, findLine(texts.get(id) ?? '', search)]));
      const found = await findItems(
        db,
        [...lines.keys()].filter((id) => lines.get(id)),
      );
      before = group.at(-1).sequence;
      if (found.length > 0)
        return {
          items: found.map((item) => ({ ...item, line: lines.get(item.id) })),
          next: before,
        };
      await letOthersIn();
    }
  }
  return { items: [], next: null };
}

/**
 * Makes the word filters that are missing, for as long as `isQuiet()`. A search finds the same
 * without them, only more slowly.
 */
export function updateWordFilters(app, isQuiet = () => true) {
  return app.once('word filters', async () => {
    const letOthersIn = withYielding(app.clock);
    for (const group of inGroups(await listUnfiltered(app.db))) {
      if (!isQuiet()) return;
      const texts = await textsOf(app.db, group);
      const filters = [];
      for (const item of group)
        filters.push({
          ...item,
          bits: await runStepsYielding(filterOf(texts.get(item.id) ?? ''), letOthersIn),
        });
      await writeWordFilters(app.db, filters);
    }
  });
}
