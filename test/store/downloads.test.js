import { webPage } from '../../dev/demo/markup.js';
import { listFailedDownloads, measureDownloads } from '../../src/database/downloads.js';
import { download, endDownloads } from '../../src/store/commands/downloads.js';
import { prose } from '../support/content.js';
import { pictureFile } from '../support/pictures.js';
import { library, numbered, saveArticles, titlesOf } from '../support/seed.js';
import { settle } from '../support/testApp.js';
import { openTestStore } from '../support/testStore.js';

const IDS = numbered('Save', 10);

let app;
let waiting;
beforeEach(async () => {
  app = await openTestStore();
  waiting = [];
  // Dropped, so that none is fetched as a pick.
  await saveArticles(app, IDS, { text: '', isDropped: true });
  for (const title of IDS) {
    const image = `https://pictures.example/${title}.gif`;
    const body = webPage({ title, image, text: prose(200) });
    app.web.serve(image, { body: pictureFile() });
    app.web.serve(
      `https://saves.example/${title}`,
      () => new Promise((resolve) => waiting.push(() => resolve({ body }))),
    );
  }
});

async function answer() {
  for (const resolve of waiting.splice(0)) resolve();
  await settle();
}

const countFetched = async () =>
  (await library(app, { search: 'Save' })).filter(({ wordCount }) => wordCount > 0).length;

test('text and pictures come six at a time, and what failed is listed', async () => {
  app.web.serve('https://saves.example/Save10', { body: '', status: 404 });
  app.web.serve('https://pictures.example/Save9.gif', { body: '', status: 503 });
  await app.run(download(IDS));
  expect(waiting).toHaveLength(6);
  await answer().then(answer);
  expect(await measureDownloads(app.db)).toEqual({ total: 10, waiting: 0, failed: 2 });
  expect(titlesOf(await listFailedDownloads(app.db)).sort()).toEqual(['Save10', 'Save9']);
  expect([await countFetched(), app.pictures.kept.size]).toEqual([9, 8]);
});

test('Cancel starts no more', async () => {
  await app.run(download(IDS), endDownloads());
  await answer().then(answer);
  expect(await countFetched()).toBe(6);
  expect(await measureDownloads(app.db)).toMatchObject({ total: 0 });
});

test('it carries on after a kill', async () => {
  await app.run(download(IDS));
  await answer();
  app = await app.restart();
  await answer();
  expect(await countFetched()).toBe(10);
});

test('it waits out a lost connection, and counts nothing as failed', async () => {
  await app.run(download(IDS));
  app.network.setOnline(false);
  await answer();
  expect(await measureDownloads(app.db)).toEqual({ total: 10, waiting: 10, failed: 0 });
  app.network.setOnline(true);
  await settle().then(answer);
  expect([await countFetched(), app.pictures.kept.size]).toEqual([10, 10]);
});
