import { spawnSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { integer, sample } from 'fast-check';
import { findItem } from '../../src/database/items.js';
import { prose } from '../support/content.js';
import { createNodeSqlite } from '../support/nodeSqlite.js';
import { newScratchPath, scratchCopyOf } from '../support/scratch.js';
import { openTestApp } from '../support/testApp.js';
import { writeVersion1 } from '../support/version1.js';

const KILLS = { refresh: 6, import: 6, restore: 6, playback: 7 };

const runWorkday = (killAt) => runScript('workday', newScratchPath(), killAt);

function runScript(name, path, killAt = 0) {
  const { stdout, signal } = spawnSync(process.execPath, [`test/faults/${name}.js`, path, killAt]);
  const log = `${stdout}`
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line));
  // This build of SQLite locks with a folder, which outlives a process as a real lock does not.
  rmSync(`${path}.lock`, { recursive: true, force: true });
  return { path, signal, log };
}

async function expectWhole({ path, log }) {
  const { db } = await openTestApp({ sqlite: createNodeSqlite(path) });
  const count = async (from) => (await db.first(`SELECT count(*) AS n FROM ${from}`)).n;
  const allOrNothing = (stage, all, nothing = 0) =>
    log.some((entry) => entry.stage === stage) ? [all] : [all, nothing];

  expect(await db.all('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  expect(await db.all('PRAGMA foreign_key_check')).toEqual([]);
  expect(
    await count('items LEFT JOIN contents USING (id) WHERE (wordCount > 0) != (text IS NOT NULL)'),
  ).toBe(0);
  for (const { id, lastSuccessAt } of await db.all('SELECT * FROM sites')) {
    const check = [
      await count(`listings WHERE siteId = '${id}'`),
      await count(`seenEntries WHERE siteId = '${id}'`),
      lastSuccessAt !== null,
    ];
    expect(allOrNothing('refresh', [20, 1, true], [0, 0, false])).toContainEqual(check);
  }
  expect(allOrNothing('import', 1500)).toContain(await count("items WHERE title LIKE 'Notes%'"));
  expect(allOrNothing('restore', 150)).toContain(await count("items WHERE id LIKE 'kept%'"));

  const sentences = [
    0,
    ...log.filter((entry) => 'position' in entry).map(({ position }) => position),
  ];
  expect(sentences.slice(-2)).toContain((await findItem(db, 'book')).position);
}

let wholeDay;
beforeAll(() => {
  wholeDay = runWorkday();
});

test('a day with no kill leaves everything stored', () => expectWhole(wholeDay));

test.each(Object.entries(KILLS))(
  'killed during %s at %i seeded writes, it reopens whole',
  async (name, numRuns) => {
    const { firstWrite, lastWrite } = wholeDay.log.find(({ stage }) => stage === name);
    for (const killAt of sample(integer({ min: firstWrite, max: lastWrite }), {
      seed: 9,
      numRuns,
      unbiased: true,
    })) {
      const day = runWorkday(killAt);
      expect(day.signal).toBe('SIGKILL');
      await expectWhole(day);
    }
  },
);

test('killed at writes all through an upgrade, it upgrades whole the next time', async () => {
  const original = newScratchPath();
  await writeVersion1(original, 1200, 40);
  const [{ lastWrite }] = runScript('upgrade', scratchCopyOf(original)).log;
  for (let twelfths = 1; twelfths <= 12; twelfths += 1) {
    const { path, signal } = runScript(
      'upgrade',
      scratchCopyOf(original),
      Math.floor((lastWrite * twelfths) / 12),
    );
    const { db } = await openTestApp({ sqlite: createNodeSqlite(path) });
    const saves = await db.all(
      `SELECT count(*) AS count, text, position FROM items
       LEFT JOIN contents USING (id) LEFT JOIN places USING (id) GROUP BY text, position`,
    );
    expect([signal, saves]).toEqual(['SIGKILL', [{ count: 1200, text: prose(40), position: 49 }]]);
    expect(await db.all('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  }
});
