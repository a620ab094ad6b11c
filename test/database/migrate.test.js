import { readFileSync, statSync } from 'node:fs';
import { migrate } from '../../src/database/migrate.js';
import { migrations } from '../../src/database/migrations.js';
import { queryMethods } from '../../src/database/queryMethods.js';
import { deleteSite } from '../../src/database/sites.js';
import { atomic } from '../../src/jobs/atomic.js';
import { discardUnused } from '../../src/jobs/library/discardUnused.js';
import { saveLink } from '../../src/jobs/library/save.js';
import { deleteItems } from '../../src/jobs/library/status.js';
import { prose } from '../support/content.js';
import { createNodeSqlite } from '../support/nodeSqlite.js';
import { newScratchPath, scratchCopyOf } from '../support/scratch.js';
import { followFeed, library, saveArticles, titled } from '../support/seed.js';
import { openTestApp } from '../support/testApp.js';

const FIXTURE = 'test/fixtures/released/database-1.db';

async function migrateCopy(...steps) {
  const path = scratchCopyOf(FIXTURE);
  const sqlite = await createNodeSqlite(path).open();
  const db = queryMethods(sqlite);
  await db.exec('PRAGMA foreign_keys = ON');
  return { path, db, sqlite, migrating: migrate(db, [migrations[0], ...steps], 1, {}) };
}

test.each(['articles', 'sites'])(
  'a migration can rebuild %s without losing what refers to it',
  async (table) => {
    const { db, migrating } = await migrateCopy(async (inside) => {
      const { sql } = await inside.first('SELECT sql FROM sqlite_schema WHERE name = ?', [table]);
      const columns = (await inside.all(`PRAGMA table_info(${table})`)).map(({ name }) => name);
      await inside.exec(`${sql.replace(table, 'copy')};
      INSERT INTO copy (${columns}) SELECT ${columns} FROM ${table};
      DROP TABLE ${table}; ALTER TABLE copy RENAME TO ${table}`);
    });
    await migrating;
    expect(
      await db.first(
        'SELECT (SELECT count(*) FROM posts) AS posts, count(*) AS articles FROM articles',
      ),
    ).toEqual({ posts: 3, articles: 6 });
  },
);

test.each([
  ['throws', () => Promise.reject(new Error('Halfway'))],
  ['breaks a foreign key', 'DELETE FROM sites'],
])('a migration that %s leaves the file as it was', async (_, step) => {
  const { path, sqlite, migrating } = await migrateCopy('DELETE FROM texts', step);
  await expect(migrating).rejects.toThrow();
  await sqlite.closeAsync();
  expect(readFileSync(path).equals(readFileSync(FIXTURE))).toBe(true);
});

test('changed tables are reported for any statement, cascades included, and not after a rollback', async () => {
  const app = await openTestApp();
  const site = await followFeed(app, 'Harbour', titled('Tides'));
  const onChange = jest.fn();
  app.db.onChange(onChange);
  const fail = atomic((inside) =>
    saveLink(inside, 'https://a.example/').then(() => Promise.reject(new Error('No'))),
  );
  await expect(fail(app)).rejects.toThrow('No');
  await app.db.run(
    "WITH new (title) AS (VALUES ('Ropes')) UPDATE items SET title = (SELECT title FROM new)",
  );
  await deleteSite(app.db, site.id);
  expect(onChange.mock.calls.flat()).toEqual([['items'], ['listings', 'seenEntries', 'sites']]);
});

test('a job can hand its app to another inside a transaction', async () => {
  const saveAndList = atomic((inside) =>
    saveLink(inside, 'https://a.example/').then(() => library(inside)),
  );
  expect(await saveAndList(await openTestApp())).toHaveLength(1);
});

test('deleted text leaves the file and its log, and the file shrinks', async () => {
  const path = newScratchPath();
  const app = await openTestApp({ sqlite: createNodeSqlite(path) });
  await saveArticles(app, ['Diary'], { text: prose(200_000) });
  await deleteItems(app, ['Diary']);
  await discardUnused(app);
  expect([path, `${path}-wal`].map((name) => readFileSync(name, 'latin1')).join()).not.toMatch(
    /ferry|saves\.example/,
  );
  expect(statSync(path).size).toBeLessThan(400_000);
});
