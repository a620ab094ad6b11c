import { updateArticle } from '../../src/database/articles.js';
import { deleteFolder } from '../../src/database/folders.js';
import { loadItem } from '../../src/jobs/fullText.js';
import { nameFolder } from '../../src/jobs/library/folders.js';
import { savePost } from '../../src/jobs/library/save.js';
import { deleteItem, dropItem, passDay, snoozeItem } from '../../src/jobs/library/setAside.js';
import { bringBack, recordProgress } from '../../src/jobs/progress.js';
import { latestQueue } from '../../src/jobs/queues.js';
import { daysAgo, NOW } from '../support/content.js';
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

let app;
beforeEach(async () => {
  app = await openTestApp();
});

const libraryTitles = async (options) => titlesOf(await library(app, options));

test('pages lose and repeat nothing, even when saves share a date', async () => {
  await saveArticles(app, numbered('A', 130), { date: NOW, text: '' });
  expect((await libraryTitles()).sort()).toEqual(numbered('A', 130).sort());
});

test('the four filters', async () => {
  await saveArticles(app, ['Unheard', 'Partial', 'Heard', 'Snoozed', 'Dropped']);
  await recordProgress(app, 'Partial', { position: 49 });
  await recordProgress(app, 'Heard', { position: 0, isHeard: true });
  await snoozeItem(app, 'Snoozed');
  await dropItem(app, 'Dropped');
  expect(await libraryTitles({ filter: 'all' })).toHaveLength(5);
  expect(await libraryTitles({ filter: 'unheard' })).toEqual(['Partial', 'Unheard']);
  expect(await libraryTitles({ filter: 'heard' })).toEqual(['Heard']);
  expect(await libraryTitles({ filter: 'snoozed' })).toEqual(['Snoozed']);

  await bringBack(app, 'Heard');
  await bringBack(app, 'Dropped');
  expect(await libraryTitles({ filter: 'unheard' })).toHaveLength(4);
});

test.each([
  ['CAFE', ['Café society']],
  ['society saves.example', ['Café society']],
  ['%', ['100% wool']],
  ['_', []],
  ["'; DROP TABLE articles; --", []],
  ["o'brien", ['O’Brien']],
])('a search for %s looks in every folder', async (search, found) => {
  const folderId = await nameFolder(app, 'Essays');
  await saveArticles(app, ['Café society', '100% wool', 'O’Brien'], { folderId });
  expect(await libraryTitles({ search })).toEqual(found);
});

test('folder names are 1 to 60 characters, and unique whatever their case', async () => {
  const id = await nameFolder(app, ' Été ');
  await expect(nameFolder(app, 'éTÉ')).rejects.toMatchObject({ code: 'folderNameTaken' });
  await expect(nameFolder(app, '  ')).rejects.toMatchObject({ code: 'folderNameLength' });
  await expect(nameFolder(app, 'x'.repeat(61))).rejects.toMatchObject({ code: 'folderNameLength' });
  await expect(nameFolder(app, 'ÉTÉ', id)).resolves.toBe(id);
  await expect(nameFolder(app, '🍃'.repeat(60), id)).resolves.toBe(id);
});

test('deleting a folder moves its items to the top', async () => {
  const folderId = await nameFolder(app, 'Essays');
  await saveArticles(app, ['A'], { folderId });
  expect([await libraryTitles(), await libraryTitles({ folderId })]).toEqual([[], ['A']]);
  await deleteFolder(app.db, folderId);
  expect(await libraryTitles()).toEqual(['A']);
});

test('undoing Delete brings back the text, the place and the folder', async () => {
  await saveArticles(app, ['A']);
  await updateArticle(app.db, 'A', { folderId: await nameFolder(app, 'Essays') });
  await recordProgress(app, 'A', { position: 49 });
  const before = await loadItem(app, 'A');
  const { undo } = await deleteItem(app, 'A');
  expect(await app.db.all('SELECT id FROM texts')).toEqual([]);
  await undo();
  expect(await loadItem(app, 'A')).toEqual(before);
});

test('Let this day pass takes that day only, and Undo restores each post as it was', async () => {
  const today = titled('New', 'Saved', 'Heard').map((post, index) => ({
    ...post,
    publishedAt: NOW - index * 1000,
  }));
  await followFeed(app, 'Harbour', [...today, { title: 'Earlier', publishedAt: daysAgo(1) }]);
  const [, saved, heard] = await latest(app);
  await savePost(app, saved.id);
  await recordProgress(app, heard.id, { position: 0, isHeard: true });
  const before = await latest(app);

  const { undo } = await passDay(app, NOW);
  expect(titlesOf(await latest(app))).toEqual(['Earlier']);
  expect(await libraryTitles()).toEqual(['Saved']);
  await undo();
  expect(await latest(app)).toEqual(before);
});

test('for a post, Snooze saves it first and Drop lets it pass', async () => {
  await followFeed(app, 'Harbour', titled('Snoozed', 'Dropped'));
  const [snoozed, dropped] = await latest(app);
  await snoozeItem(app, snoozed.id);
  await dropItem(app, dropped.id);
  await recordProgress(app, dropped.id, { position: 0, isHeard: true });
  expect(await libraryTitles({ filter: 'snoozed' })).toEqual(['Snoozed']);
  expect(titlesOf(await latest(app))).toEqual(['Snoozed']);
  expect(await latestQueue(app)).toEqual([]);
});
