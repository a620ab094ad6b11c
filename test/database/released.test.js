// What a release stored must open, whole, in every later one. Never regenerate these fixtures.
import { copyFileSync, readFileSync } from 'node:fs';
import { listWholeArticles } from '../../src/database/articles.js';
import { readPicks } from '../../src/database/dailyPicks.js';
import { readEntitlement } from '../../src/database/entitlement.js';
import { readQueue } from '../../src/database/playQueue.js';
import { listSites } from '../../src/database/sites.js';
import { portablePrefs } from '../../src/rules/prefs.js';
import { daysAgo, prose } from '../support/content.js';
import { createNodeSqlite } from '../support/nodeSqlite.js';
import { newScratchPath } from '../support/scratch.js';
import { followFeed, latest, titled } from '../support/seed.js';
import { openTestApp } from '../support/testApp.js';
import { importText } from '../support/transfer.js';

const FIXTURES = 'test/fixtures/released';

async function expectFirstLibrary({ db }) {
  const articles = await listWholeArticles(db, '');
  expect(articles.sort((a, b) => (a.title < b.title ? -1 : 1))).toMatchObject([
    { title: 'Dropped', listenState: 'dropped' },
    {
      title: 'Heard',
      kind: 'savedPost',
      listenState: 'heard',
      siteName: 'Harbour',
      text: prose(320),
    },
    { title: 'Snoozed', snoozedUntil: daysAgo(-7) },
    { title: 'Started', folder: 'Essays 🍃', date: daysAgo(100), position: 49, text: prose(200) },
    { title: 'Tide tables', kind: 'pdf', text: prose(80) },
    { url: 'https://saves.example/unfetched', fetchState: 'pending' },
  ]);
  expect(await listSites(db)).toMatchObject([
    { title: 'Harbour', playFirst: true, saveEvery: true },
  ]);
}

test('database 1 opens whole, and its feed’s entries are still known', async () => {
  const path = newScratchPath();
  copyFileSync(`${FIXTURES}/database-1.db`, path);
  const app = await openTestApp({ sqlite: createNodeSqlite(path) });
  await followFeed(app, 'Harbour', titled('New', 'Heard', 'Passed'));

  await expectFirstLibrary(app);
  expect(await latest(app)).toMatchObject([
    { title: 'New', isSaved: false },
    { title: 'Heard', isSaved: true },
  ]);
  expect((await readPicks(app.db, '2025-03-12')).articleIds).toHaveLength(3);
  expect(await readQueue(app.db)).toMatchObject({ currentId: 'Started', isStarted: true });
  expect(await readEntitlement(app.db)).toMatchObject({
    source: 'lifetime',
    freeItemId: 'Started',
  });
});

test('backup 1 restores whole', async () => {
  const app = await openTestApp();
  const { prefs } = await importText(app, readFileSync(`${FIXTURES}/backup-1.jsonl`, 'utf8'));
  await expectFirstLibrary(app);
  expect(portablePrefs(prefs)).toMatchObject({
    rate: 1.5,
    pronunciations: [{ written: 'quay', said: 'key' }],
  });
});
