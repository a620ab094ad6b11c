import { fileOf } from '../../dev/standIns/files.js';
import { listFolders } from '../../src/database/folders.js';
import { listSites } from '../../src/database/sites.js';
import { loadItem } from '../../src/jobs/content.js';
import { followSite } from '../../src/jobs/feeds/follow.js';
import { discardUnused } from '../../src/jobs/library/discardUnused.js';
import { saveLink } from '../../src/jobs/library/save.js';
import { deleteItems } from '../../src/jobs/library/status.js';
import { shareBackup, shareOpml } from '../../src/jobs/transfer/backUp.js';
import { examineFile } from '../../src/jobs/transfer/examineFile.js';
import { NOW, prose } from '../support/content.js';
import { pdfFile } from '../support/pdfFile.js';
import { library, listenUpTo, numbered, saveArticles, titlesOf } from '../support/seed.js';
import { openTestApp } from '../support/testApp.js';
import { importText, sharedText } from '../support/transfer.js';
import { zip } from '../support/zipFile.js';

let app, newPhone;
beforeEach(async () => {
  [app, newPhone] = await Promise.all([openTestApp(), openTestApp()]);
});

const backUp = (prefs = {}) => sharedText(app, (sharing) => shareBackup(sharing, prefs));

function backupOf(...records) {
  const lines = [
    { earleafBackup: 2, createdAt: NOW },
    ...records,
    { type: 'end', count: records.length },
  ];
  return lines.map((line) => JSON.stringify(line)).join('\n');
}

test('an import keeps dates, folders and Heard, skips duplicates, and fetches nothing', async () => {
  await saveLink(app, 'https://a.example/saved');
  const result = await importText(
    app,
    `URL,Title,Selection,Folder,Timestamp
    https://a.example/1,Archived,,Archive,1500000000
    https://a.example/2,Filed,,Essays,1600000000
    https://a.example/3,Undated,,Unread,
    http://www.a.example/1/,Again,,Archive,1400000000
    https://a.example/saved?utm_source=x,Saved,,Unread,1600000000
    ,No link,,Unread,1600000000`,
  );
  expect(result).toMatchObject({ added: 3, duplicates: 2, failed: [{ row: 7 }] });
  expect(await library(app, { search: 'archived' })).toMatchObject([
    { savedAt: 1_400_000_000_000, isHeard: true },
  ]);
  expect(await library(app, { search: 'undated' })).toMatchObject([
    { savedAt: NOW, isHeard: false },
  ]);
  const [folder] = await listFolders(app.db);
  expect([folder.name, titlesOf(await library(app, { folderId: folder.id }))]).toEqual([
    'Essays',
    ['Filed'],
  ]);
  expect(app.web.requests).toEqual([]);
});

test('followed sites survive OPML, offline and whatever their titles', async () => {
  await followSite(app, {
    title: 'Salt & <"Vinegar">',
    feedUrl: 'https://a.example/?feed=rss&x=1',
  });
  newPhone.network.setOnline(false);
  await importText(newPhone, await sharedText(app, shareOpml));
  expect(await listSites(newPhone.db)).toEqual(await listSites(app.db));
});

test('dateless rows keep the file’s order, and routes are different pages', async () => {
  const titles = numbered('Post', 600);
  await importText(
    app,
    ['title,url', ...titles.map((title) => `${title},https://a.example/#!/${title}`)].join('\n'),
  );
  expect(titlesOf(await library(app))).toEqual(titles);
  await importText(newPhone, await backUp());
  expect(titlesOf(await library(newPhone))).toEqual(titles);
});

describe('an export’s texts', () => {
  const saves = numbered('https://a.example/', 120).map((url, index) => ({
    url,
    title: `Story ${index}`,
    author: 'Ann Alder',
    content: prose(200 + 10 * index),
  }));
  const stored = () =>
    app.db.all('SELECT author, wordCount, outcome FROM items ORDER BY wordCount');

  test('go to their own links, also to one that was saved without any', async () => {
    await importText(app, `url,author\n${saves[0].url},Ann Alder`);
    await importText(app, JSON.stringify(saves));
    await importText(app, JSON.stringify([{ ...saves[1], content: prose(5000) }]));
    expect(await stored()).toEqual(
      saves.map((_, index) => ({
        author: 'Ann Alder',
        wordCount: 200 + 10 * index,
        outcome: 'ok',
      })),
    );
  });

  test('that fill the disk leave nothing of a ZIP imported', async () => {
    await app.db.exec(`CREATE TRIGGER noRoom BEFORE INSERT ON contents
      WHEN (SELECT count(*) FROM contents) = 60 BEGIN SELECT raise(ABORT, 'disk is full'); END`);
    const file = fileOf('saves.zip', zip({ 'saves.json': JSON.stringify(saves) }));
    await expect((await examineFile(app, file)).store()).rejects.toMatchObject({
      code: 'diskFull',
    });
    expect(await stored()).toEqual([]);
  });
});

test('the later place wins, at the same words of the text that is here', async () => {
  const text = `First of all.\n\n${prose(400)}`;
  await saveArticles(app, ['Both', 'There'], { text: prose(400) });
  await saveArticles(newPhone, ['Both', 'There', 'Here'], { text });
  for (const id of ['Both', 'There']) await listenUpTo(app, id, 96);
  newPhone.clock.advance(1);
  await listenUpTo(newPhone, 'Both', 49);
  await importText(newPhone, (await backUp()).replace('"id":"There"', '"id":"other-id"'));
  expect(await loadItem(newPhone, 'Both')).toMatchObject({ position: 49 });
  expect(await loadItem(newPhone, 'There')).toMatchObject({
    position: text.indexOf('Nobody'),
    content: { text },
  });
  expect(await library(newPhone)).toHaveLength(3);
});

test('in a backup, each item keeps its own text, whatever those beside it hold', async () => {
  const texts = { A: '', B: 'Odd \0 \x1e0.5\x1f "marks".', C: '', D: 'The ferry is late.' };
  for (const [id, text] of Object.entries(texts)) await saveArticles(app, [id], { text });
  await importText(newPhone, await backUp());
  for (const id of 'ACD') expect((await loadItem(newPhone, id)).content.text).toBe(texts[id]);
});

test('a record that lacks its optional fields, or has unknown ones, is read', async () => {
  const item = {
    type: 'item',
    id: 'A',
    kind: 'link',
    url: 'https://a.example/',
    title: 'A',
    siteName: 'a',
    savedAt: 1,
    mood: 'calm',
  };
  await importText(app, backupOf(item));
  expect(await library(app)).toMatchObject([{ title: 'A', outcome: 'pending', isHeard: false }]);
});

test('a backup of several megabytes is read in pieces, also after Windows has saved it', async () => {
  const text = `Café 🍃 “${prose(4000).replaceAll('e', 'é')}”`;
  await saveArticles(app, numbered('A', 120), { text });
  await importText(newPhone, `\ufeff${(await backUp()).replaceAll('\n', '\r\n')}\r\n`);
  expect(
    await newPhone.db.all('SELECT text, count(*) AS copies FROM contents GROUP BY text'),
  ).toEqual([{ text, copies: 120 }]);
});

test.each([
  ['backupCutShort', (backup) => backup.slice(0, backup.lastIndexOf('{"type":"end"'))],
  ['backupDamaged', (backup) => backup.slice(0, -100)],
  ['backupDamaged', (backup) => backup.replace('https://saves.example/B', 'javascript:void(0)')],
  ['backupTooNew', (backup) => backup.replace('"earleafBackup":2', '"earleafBackup":3')],
])('%s is refused and changes nothing', async (code, spoil) => {
  await saveArticles(app, ['A', 'B']);
  await expect(importText(newPhone, spoil(await backUp()))).rejects.toMatchObject({ code });
  expect(await library(newPhone)).toEqual([]);
});

test('an added PDF is kept until it is deleted, and adding it twice makes one item', async () => {
  const bytes = pdfFile({ title: 'Tide tables', pages: [prose(80)] });
  const add = async () => (await examineFile(app, fileOf('download', bytes))).store();
  const [id] = [await add(), await add()];
  await discardUnused(app);
  expect(await library(app)).toMatchObject([
    { id, kind: 'file', title: 'Tide tables', wordCount: 80 },
  ]);
  expect([...app.files.kept]).toEqual([[`${id}.pdf`, bytes]]);

  await deleteItems(app, [id]);
  await discardUnused(app);
  expect([...app.files.kept]).toEqual([]);
});

test('two records of one feed are restored as one site', async () => {
  const site = {
    type: 'site',
    feedUrl: 'https://a.example/',
    homeUrl: 'https://a.example/',
    title: 'A',
  };
  const backup = backupOf({ ...site, id: 'one' }, { ...site, id: 'two' });
  expect(await importText(await openTestApp(), backup)).toMatchObject({ added: 1, duplicates: 1 });
});
