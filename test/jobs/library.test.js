import { loadItem } from '../../src/jobs/content.js';
import { nameFolder, removeFolder } from '../../src/jobs/library/folders.js';
import {
  deleteItems,
  dropItems,
  markHeard,
  markUnheard,
  moveItems,
  passDay,
  passPosts,
  restoreStatuses,
  saveItems,
  snoozeItems,
  undropItems,
} from '../../src/jobs/library/status.js';
import { latestQueue } from '../../src/jobs/queues.js';
import { daysAgo, NOW } from '../support/content.js';
import {
  followFeed,
  latest,
  library,
  listenUpTo,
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
  await saveArticles(app, numbered('A', 130), { savedAt: NOW, text: '' });
  expect((await libraryTitles()).sort()).toEqual(numbered('A', 130).sort());
});

test('the four filters', async () => {
  await saveArticles(app, ['Unheard', 'Partial', 'Heard', 'Snoozed', 'Dropped']);
  await listenUpTo(app, 'Partial', 49);
  await listenUpTo(app, 'Heard');
  await snoozeItems(app, ['Snoozed']);
  await dropItems(app, ['Dropped']);
  expect(await libraryTitles({ filter: 'all' })).toHaveLength(5);
  expect(await libraryTitles({ filter: 'unheard' })).toEqual(['Partial', 'Unheard']);
  expect(await libraryTitles({ filter: 'heard' })).toEqual(['Heard']);
  expect(await libraryTitles({ filter: 'snoozed' })).toEqual(['Snoozed']);

  await markUnheard(app, ['Heard']);
  await undropItems(app, ['Dropped']);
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
  await removeFolder(app, folderId);
  expect(await libraryTitles()).toEqual(['A']);
});

test('undoing Delete brings back the text, the place and the folder', async () => {
  await saveArticles(app, ['A']);
  await moveItems(app, ['A'], await nameFolder(app, 'Essays'));
  await listenUpTo(app, 'A', 49);
  const before = await loadItem(app, 'A');
  const statuses = await deleteItems(app, ['A']);
  expect(await library(app, { search: 'A' })).toEqual([]);
  await restoreStatuses(app, statuses);
  expect(await loadItem(app, 'A')).toEqual(before);
});

test('Let this day pass takes that day only, and Undo restores each post as it was', async () => {
  const today = titled('New', 'Saved', 'Heard').map((post, index) => ({
    ...post,
    publishedAt: NOW - index * 1000,
  }));
  await followFeed(app, 'Harbour', [...today, { title: 'Earlier', publishedAt: daysAgo(1) }]);
  const [, saved, heard] = await latest(app);
  await saveItems(app, [saved.id]);
  await listenUpTo(app, heard.id);
  const before = await latest(app);

  const statuses = await passDay(app, NOW);
  expect(titlesOf(await latest(app))).toEqual(['Earlier']);
  expect(await libraryTitles()).toEqual(['Saved']);
  await restoreStatuses(app, statuses);
  expect(await latest(app)).toMatchObject(before.map(({ changedAt, ...post }) => post));
});

test('for a post, Snooze saves it first and Drop lets it pass', async () => {
  await followFeed(app, 'Harbour', titled('Snoozed', 'Dropped'));
  const [snoozed, dropped] = await latest(app);
  await snoozeItems(app, [snoozed.id]);
  await dropItems(app, [dropped.id]);
  await listenUpTo(app, dropped.id);
  expect(await libraryTitles({ filter: 'snoozed' })).toEqual(['Snoozed']);
  expect(titlesOf(await latest(app))).toEqual(['Snoozed']);
  expect(await latestQueue(app)).toEqual([]);
});

test('saved, passed, heard, dropped and snoozed are independent', async () => {
  await followFeed(app, 'Harbour', titled('Tides'));
  const [{ id }] = await latest(app);
  await listenUpTo(app, id, 49);
  for (const change of [saveItems, passPosts, markHeard, markUnheard]) await change(app, [id]);
  expect(await latest(app)).toEqual([]);
  expect(await loadItem(app, id)).toMatchObject({ position: 49 });

  for (const change of [snoozeItems, markHeard, dropItems]) await change(app, [id]);
  expect(await libraryTitles({ filter: 'heard' })).toEqual(['Tides']);
  for (const change of [markUnheard, undropItems]) {
    expect(await libraryTitles({ filter: 'snoozed' })).toEqual([]);
    await change(app, [id]);
  }
  expect(await libraryTitles({ filter: 'snoozed' })).toEqual(['Tides']);
});

test('a filter looks in every folder, except inside one', async () => {
  const folderId = await nameFolder(app, 'Essays');
  await saveArticles(app, ['Loose', 'Filed'], { isHeard: true });
  await moveItems(app, ['Filed'], folderId);
  expect(await libraryTitles({ filter: 'heard' })).toEqual(['Filed', 'Loose']);
  expect(await libraryTitles({ filter: 'heard', folderId })).toEqual(['Filed']);
});
