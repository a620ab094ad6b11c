// What a release stored must open, whole, in every later one. Never regenerate these fixtures.
import { readFileSync } from 'node:fs';
import { readPicks } from '../../src/database/dailyPicks.js';
import { readEntitlement } from '../../src/database/entitlement.js';
import { listFolders } from '../../src/database/folders.js';
import { findItems } from '../../src/database/items.js';
import { listPassages } from '../../src/database/passages.js';
import { readQueue } from '../../src/database/playQueue.js';
import { listSites } from '../../src/database/sites.js';
import { loadItem } from '../../src/jobs/content.js';
import { saveLink } from '../../src/jobs/library/save.js';
import { searchTexts } from '../../src/jobs/library/searchTexts.js';
import { portablePrefs } from '../../src/rules/prefs.js';
import { sectionsOf } from '../../src/text/content.js';
import { fingerprint } from '../../src/text/fingerprint.js';
import { daysAgo, prose } from '../support/content.js';
import { createNodeSqlite } from '../support/nodeSqlite.js';
import { scratchCopyOf } from '../support/scratch.js';
import { followFeed, latest, library, titled, titlesOf } from '../support/seed.js';
import { openTestApp } from '../support/testApp.js';
import { importText } from '../support/transfer.js';

const FIXTURES = 'test/fixtures/released';

const openCopyOf = (name) =>
  openTestApp({ sqlite: createNodeSqlite(scratchCopyOf(`${FIXTURES}/${name}`)) });

/** Every save, by title, with its `text`, its `folder` and the words at its place. */
async function wholeLibrary(app) {
  const folders = await listFolders(app.db);
  const saves = [];
  for (const { id } of await app.db.all(
    'SELECT id FROM items WHERE savedAt IS NOT NULL ORDER BY title',
  )) {
    const item = await loadItem(app, id);
    const { text } = item.content;
    const folder = folders.find((each) => each.id === item.folderId)?.name;
    saves.push({
      ...item,
      text,
      folder,
      place: text.substr(item.position, 13),
      headings: titlesOf(sectionsOf(item.content)),
    });
  }
  return saves;
}

async function expectFirstLibrary(app) {
  expect(await wholeLibrary(app)).toMatchObject([
    { title: 'Dropped', isDropped: true },
    {
      title: 'Heard',
      kind: 'post',
      isHeard: true,
      siteName: 'Harbour',
      text: prose(320),
    },
    { title: 'Snoozed', snoozedUntil: daysAgo(-7) },
    {
      title: 'Started',
      folder: 'Essays 🍃',
      savedAt: daysAgo(100),
      position: 49,
      text: prose(200),
    },
    { title: 'Tide tables', kind: 'file', fileName: '1c67qy81q8zhdg.pdf', text: prose(80) },
    { url: 'https://saves.example/unfetched', outcome: 'pending' },
  ]);
  expect(await listSites(app.db)).toMatchObject([
    { title: 'Harbour', playFirst: true, saveEvery: true },
  ]);
}

test('database 1 opens whole, and its feed’s entries are still known', async () => {
  const app = await openCopyOf('database-1.db');
  await followFeed(app, 'Harbour', titled('New', 'Heard', 'Passed'));

  await expectFirstLibrary(app);
  expect(await latest(app)).toMatchObject([
    { title: 'New', savedAt: null },
    { title: 'Heard', savedAt: expect.any(Number) },
  ]);
  expect((await readPicks(app.db, '2025-03-12')).itemIds).toHaveLength(3);
  const { entries, isStarted } = await readQueue(app.db);
  expect([entries[0].id, isStarted]).toEqual(['Started', true]);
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

// The "used" fixtures were made by working version 1's screens in a browser.
const USED_LIBRARY = [
  {
    title: 'Every Lighthouse Has a Name',
    place: 'wasteful, too',
    headings: expect.arrayContaining(['A fire on a hill']),
  },
  { title: 'First route', isDropped: true },
  { title: 'Gulls', snoozedUntil: expect.any(Number) },
  { title: 'Just a moment...', outcome: 'loadFailed', isTitleProvisional: true },
  { title: 'The Reader on the Factory Floor' },
  { title: 'The ferry', place: '19 would take', headings: ['Winter', 'Spring'], wordCount: 602 },
  { title: 'The vote', text: prose(320) },
  { title: 'Tide tables', folder: 'Sea', text: prose(200) },
];

test('a used database 1 opens whole, with one item for a story that two feeds list', async () => {
  const app = await openCopyOf('database-1-used.db');
  const saves = await wholeLibrary(app);
  expect(saves).toMatchObject(USED_LIBRARY);
  expect((await latest(app)).sort((a, b) => (a.title < b.title ? -1 : 1))).toMatchObject([
    { title: 'Gulls' },
    { title: 'Markets', outcome: 'paywall', isIncomplete: true },
    { title: 'Nets', isHeard: true },
    { title: 'The vote' },
    { title: 'Tides', isHeard: false, outcome: 'ok' },
  ]);
  const { entries } = await readQueue(app.db);
  expect(
    titlesOf(
      await findItems(
        app.db,
        entries.map(({ id }) => id),
      ),
    ),
  ).toEqual(['The ferry', 'The vote', 'Tides', 'Tide tables', 'Every Lighthouse Has a Name']);
  expect(await readEntitlement(app.db)).toMatchObject({ tier: 'free', freeItemId: entries[0].id });

  expect(await saveLink(app, 'https://routes.example/#!/post/1')).toBe(saves[1].id);
  for (const url of ['https://routes.example/#!/post/2', 'https://routes.example/'])
    await saveLink(app, url);
  expect(await library(app, { search: 'routes.example' })).toHaveLength(3);
});

test('a used backup 1 restores whole, and adds nothing to the database that it came from', async () => {
  for (const app of [await openTestApp(), await openCopyOf('database-1-used.db')]) {
    await importText(app, readFileSync(`${FIXTURES}/backup-1-used.jsonl`, 'utf8'));
    expect(await wholeLibrary(app)).toMatchObject(USED_LIBRARY);
    expect(await listSites(app.db)).toHaveLength(4);
  }
});

async function restoreSecondBackup() {
  const app = await openTestApp();
  const { prefs } = await importText(app, readFileSync(`${FIXTURES}/backup-2.jsonl`, 'utf8'));
  expect(prefs).toMatchObject({ rate: 1.5, typeface: 'atkinson' });
  expect([...app.files.kept.keys()]).toEqual([expect.stringMatching(/\.epub$/)]);
  return app;
}

test.each([
  ['database', () => openCopyOf('database-2.db')],
  ['backup', restoreSecondBackup],
])('%s 2 opens whole', async (_, open) => {
  const app = await open();
  await followFeed(app, 'Harbour', titled('New', 'Heard', 'Passed', 'Election'));
  expect(await wholeLibrary(app)).toMatchObject([
    { title: 'Harbour Tales', kind: 'book', headings: ['Ebb'] },
    { title: 'Heard', isHeard: true, siteName: 'The Quay', text: prose(320) },
    {
      title: 'The ferry',
      author: 'Ann Alder',
      place: 'Half of the t',
      headings: ['Winter'],
      image: 'https://saves.example/boat.png',
      content: { ranges: [{ type: 'emphasis', start: 7, end: 11 }] },
    },
    { title: 'Unfetched', folder: 'Essays 🍃', tags: 'seabirds' },
  ]);
  expect(await listSites(app.db)).toMatchObject([{ groupName: 'Sea', isLeftOut: true }]);
  expect(titlesOf(await latest(app))).toEqual(['New', 'Heard']);
  expect(await listPassages(app.db)).toMatchObject([
    { text: 'Half of the town walked down to quay number 2.' },
  ]);
  expect(titlesOf((await searchTexts(app, { search: 'began' })).items)).toEqual(['The ferry']);
  expect((await readQueue(app.db)).entries).toHaveLength(2);
});

test('the fingerprint that stored ids are made of is unchanged', () => {
  expect(fingerprint('saves.example/unfetched')).toBe('0grgjdw0aa429p');
});
