import { fileOf } from '../../dev/standIns/files.js';
import { listWholeArticles } from '../../src/database/articles.js';
import { readEntitlement, writePlan } from '../../src/database/entitlement.js';
import { listFolders } from '../../src/database/folders.js';
import { listSites, updateSite } from '../../src/database/sites.js';
import { followSite } from '../../src/jobs/feeds/follow.js';
import { loadItem } from '../../src/jobs/fullText.js';
import { discardDeletedPdfs } from '../../src/jobs/library/addPdf.js';
import { nameFolder } from '../../src/jobs/library/folders.js';
import { addSamples, saveLink, savePost } from '../../src/jobs/library/save.js';
import { deleteItem, snoozeItem } from '../../src/jobs/library/setAside.js';
import { recordProgress } from '../../src/jobs/progress.js';
import { shareBackup, shareOpml } from '../../src/jobs/transfer/backUp.js';
import { examineFile } from '../../src/jobs/transfer/examineFile.js';
import { NOW, prose } from '../support/content.js';
import { pdfFile } from '../support/pdfFile.js';
import {
  followFeed,
  latest,
  library,
  numbered,
  saveArticles,
  titled,
  titlesOf,
} from '../support/seed.js';
import { openTestApp } from '../support/testApp.js';
import { importText, sharedText } from '../support/transfer.js';

let app, newPhone;
beforeEach(async () => {
  [app, newPhone] = await Promise.all([openTestApp(), openTestApp()]);
});

const backUp = (prefs = {}) => sharedText(app, (sharing) => shareBackup(sharing, prefs));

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
    { date: 1_400_000_000_000, listenState: 'heard' },
  ]);
  expect(await library(app, { search: 'undated' })).toMatchObject([
    { date: NOW, listenState: 'unheard' },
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

test('a backup brings everything to a new phone, except the paid tier', async () => {
  await Promise.all([addSamples(app), addSamples(newPhone), nameFolder(app, 'Empty')]);
  await saveArticles(app, ['Filed', 'Snoozed'], { folderId: await nameFolder(app, 'Essays 🍃') });
  await saveArticles(app, ['Unfetched'], { text: '' });
  const site = await followFeed(app, 'Harbour', titled('Tides'));
  await updateSite(app.db, site.id, { playFirst: true });
  await savePost(app, (await latest(app))[0].id);
  await snoozeItem(app, 'Snoozed');
  await recordProgress(app, 'Filed', { position: 49 });
  await recordProgress(app, 'sample-bees', { position: 80 });
  await writePlan(app.db, { source: 'lifetime' });

  const backup = await backUp({ rate: 1.5 });
  expect(await importText(newPhone, backup)).toMatchObject({ added: 5, prefs: { rate: 1.5 } });
  const whole = async ({ db }) =>
    (await listWholeArticles(db, '')).map(({ folderId, ...article }) => article);
  expect(await whole(newPhone)).toEqual(await whole(app));
  expect(await listFolders(newPhone.db)).toMatchObject([{ name: 'Empty' }, { name: 'Essays 🍃' }]);
  expect(await listSites(newPhone.db)).toMatchObject([{ title: 'Harbour', playFirst: true }]);
  expect(await readEntitlement(newPhone.db)).toMatchObject({ tier: 'free' });
  expect(await importText(newPhone, backup)).toMatchObject({ added: 0, duplicates: 8 });
});

test('restoring deletes nothing, and progress on this phone wins', async () => {
  await saveArticles(app, ['Both', 'There'], { text: prose(400) });
  await saveArticles(newPhone, ['Both', 'There', 'Here']);
  for (const id of ['Both', 'There']) await recordProgress(app, id, { position: 96 });
  await recordProgress(newPhone, 'Both', { position: 49 });
  await importText(newPhone, (await backUp()).replace('"id":"There"', '"id":"other-id"'));
  expect(await loadItem(newPhone, 'Both')).toMatchObject({ position: 49, text: prose(200) });
  expect(await loadItem(newPhone, 'There')).toMatchObject({ position: 96, text: prose(400) });
  expect(await library(newPhone)).toHaveLength(3);
});

test('a backup of several megabytes is read in pieces, also after Windows has saved it', async () => {
  const text = `Café 🍃 “${prose(4000).replaceAll('e', 'é')}”`;
  await saveArticles(app, numbered('A', 120), { text });
  await importText(newPhone, `\ufeff${(await backUp()).replaceAll('\n', '\r\n')}\r\n`);
  expect(await newPhone.db.all('SELECT text, count(*) AS copies FROM texts GROUP BY text')).toEqual(
    [{ text, copies: 120 }],
  );
});

test.each([
  ['backupCutShort', (backup) => backup.slice(0, backup.lastIndexOf('{"type":"end"'))],
  ['backupDamaged', (backup) => backup.slice(0, -100)],
  ['backupDamaged', (backup) => backup.replace('https://saves.example/B', 'javascript:void(0)')],
  ['backupTooNew', (backup) => backup.replace('"earleafBackup":1', '"earleafBackup":2')],
])('%s is refused and changes nothing', async (code, spoil) => {
  await saveArticles(app, ['A', 'B']);
  await expect(importText(newPhone, spoil(await backUp()))).rejects.toMatchObject({ code });
  expect(await library(newPhone)).toEqual([]);
});

test('an added PDF is kept until it is deleted, and adding it twice makes one item', async () => {
  const files = { keep: jest.fn(), keepOnly: jest.fn() };
  const phone = await openTestApp({ files });
  const bytes = pdfFile({ title: 'Tide tables', pages: [prose(80)] });
  const add = async () => (await examineFile(phone, fileOf('download', bytes))).store();
  const [id] = [await add(), await add()];
  expect(await library(phone)).toMatchObject([
    { id, kind: 'pdf', title: 'Tide tables', wordCount: 80 },
  ]);
  expect(files.keep).toHaveBeenCalledWith(`${id}.pdf`, bytes);

  await discardDeletedPdfs(phone);
  await deleteItem(phone, id);
  await discardDeletedPdfs(phone);
  expect(files.keepOnly.mock.calls).toEqual([[[`${id}.pdf`]], [[]]]);
});
