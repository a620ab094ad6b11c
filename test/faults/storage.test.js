import { readFileSync, writeFileSync } from 'node:fs';
import { findSite } from '../../src/database/sites.js';
import { checkAllFeeds } from '../../src/jobs/feeds/checkFeeds.js';
import { followSite } from '../../src/jobs/feeds/follow.js';
import { createNodeSqlite } from '../support/nodeSqlite.js';
import { newScratchPath } from '../support/scratch.js';
import { latest, library, numbered, saveArticles, titled, titlesOf } from '../support/seed.js';
import { openTestApp, settle } from '../support/testApp.js';
import { importText, pocketExport } from '../support/transfer.js';

async function openNearlyFull() {
  const app = await openTestApp({ sqlite: createNodeSqlite(newScratchPath()) });
  await saveArticles(app, ['Kept']);
  const { page_count: pages } = app.sqlite.raw.get('PRAGMA page_count');
  const setRoom = (room) => app.sqlite.raw.exec(`PRAGMA max_page_count = ${pages + room}`);
  setRoom(100);
  return { app, setRoom };
}

test('an import that fills the disk says so, and stores none of its rows', async () => {
  const { app, setRoom } = await openNearlyFull();
  await expect(importText(app, pocketExport(3000))).rejects.toMatchObject({ code: 'diskFull' });
  expect(titlesOf(await library(app))).toEqual(['Kept']);
  setRoom(100_000);
  expect(await importText(app, pocketExport(3000))).toMatchObject({ added: 3000 });
});

test('posts that didn’t fit arrive at the next refresh, and the site is not blamed', async () => {
  const { app, setRoom } = await openNearlyFull();
  const site = await followSite(app, app.web.publish('Harbour', titled(...numbered('Post', 300))));
  await expect(checkAllFeeds(app)).rejects.toMatchObject({ code: 'diskFull' });
  expect(await findSite(app.db, site.id)).toMatchObject({ failCount: 0, lastSuccessAt: null });
  setRoom(100_000);
  await checkAllFeeds(app);
  expect(await latest(app)).toHaveLength(300);
});

test('a transaction that fails takes no one else’s write with it', async () => {
  const app = await openTestApp();
  const failing = app.db.transaction(async (db) => {
    await saveArticles({ db }, ['Lost']);
    await settle();
    throw new Error('Halfway');
  });
  await Promise.all([expect(failing).rejects.toThrow('Halfway'), saveArticles(app, ['Kept'])]);
  expect(titlesOf(await library(app))).toEqual(['Kept']);
});

const SPOILERS = {
  databaseUnreadable: async (path) => writeFileSync(path, 'Not a database. '.repeat(500)),
  async databaseTooNew(path) {
    const sqlite = await createNodeSqlite(path).open();
    await sqlite.execAsync('CREATE TABLE future (x); PRAGMA user_version = 99');
    await sqlite.closeAsync();
  },
};

test.each(Object.keys(SPOILERS))('%s is reported, and the file is left as it was', async (code) => {
  const path = newScratchPath();
  await SPOILERS[code](path);
  const before = readFileSync(path);
  await expect(openTestApp({ sqlite: createNodeSqlite(path) })).rejects.toMatchObject({ code });
  expect(readFileSync(path).equals(before)).toBe(true);
});
