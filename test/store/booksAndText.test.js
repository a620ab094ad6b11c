import { fileOf } from '../../dev/standIns/files.js';
import { END_OF_SECTION } from '../../src/config/limits.js';
import { listStartedBooks } from '../../src/database/saves.js';
import { fetchText } from '../../src/jobs/fullText.js';
import { saveLink } from '../../src/jobs/library/save.js';
import { listPicks } from '../../src/jobs/picks.js';
import { pictureOf } from '../../src/rules/pictures.js';
import { saveText, updatePicks } from '../../src/store/commands/items.js';
import { playItem, setSleep } from '../../src/store/commands/listening.js';
import { loadPicture } from '../../src/store/commands/reading.js';
import { takeFile } from '../../src/store/commands/transfer.js';
import { prose } from '../support/content.js';
import { epubFile } from '../support/epubFile.js';
import { pictureFile } from '../support/pictures.js';
import { library, titlesOf } from '../support/seed.js';
import { settle } from '../support/testApp.js';
import { openTestStore } from '../support/testStore.js';

const chapter = (title, words) => `<h1>${title}</h1>${prose(words).replace(/.+/g, '<p>$&</p>')}`;
const BOOK = epubFile({
  pages: { one: chapter('Ebb', 400), two: chapter('Flood', 9000) },
  contents: [
    ['Ebb', 'one.xhtml'],
    ['Flood', 'two.xhtml'],
  ],
  items: '<item id="cover" href="cover.gif" properties="cover-image"/>',
  files: { 'book/cover.gif': pictureFile(400, 600) },
});

let app;
beforeEach(async () => {
  app = await openTestStore();
});

async function addBook() {
  await app.run(takeFile(fileOf('download', BOOK)));
  return (await library(app))[0];
}

async function saveServed(path, body) {
  const url = `https://files.example/${path}`;
  app.web.serve(url, { body });
  return fetchText(app, await saveLink(app, url));
}

test.each([
  ['a file', addBook],
  ['a link', () => saveServed('get?id=1', BOOK)],
])('a book from %s has its names and cover, and is no daily pick', async (_, add) => {
  const book = await add().then(add);
  await app.run(updatePicks());
  expect(await library(app, { search: 'alder' })).toMatchObject([
    { kind: 'book', title: 'Harbour Tales' },
  ]);
  expect(await app.dispatch(loadPicture(pictureOf(book, book.image)))).toMatchObject({
    height: 600,
  });
  expect(titlesOf(await listPicks(app))).not.toContain('Harbour Tales');
});

test('a book shows its chapter on the lock screen, can stop at its end, and waits under Continue', async () => {
  const { id } = await addBook();
  expect(await listStartedBooks(app.db, app.clock.now())).toEqual([]);
  await app.run(playItem(id), setSleep(END_OF_SECTION));
  expect(app.playerControls.shown).toMatchObject({
    title: 'Ebb',
    subtitle: 'Harbour Tales',
    artwork: expect.stringContaining('memory:'),
  });
  while (app.speech.queue.length > 0) await settle(app.speech.finish());
  expect(app.speech.said.at(-1)).toContain('number 40 ');
  expect(app.playerControls.shown).toMatchObject({ title: 'Flood', isPlaying: false });
  expect(await listStartedBooks(app.db, app.clock.now())).toMatchObject([{ id, isHeard: false }]);
});

test('pasted text is one item however short it is, and however often it is pasted', async () => {
  await app.run(saveText(prose(20)), saveText(prose(20)));
  const pasted = await library(app, { search: 'pasted' });
  expect(pasted).toMatchObject([{ outcome: 'ok', wordCount: 20 }]);
  expect(app.screens.get('Reader')).toEqual({ id: pasted[0].id });
});

test('a link to plain text is not read as markup, and a server’s one line is no article', async () => {
  expect(await saveServed('a.txt', `${prose(200)}\n\nIf a <b and b> c, stop.`)).toMatchObject({
    wordCount: 207,
  });
  expect(await saveServed('b', 'Service unavailable')).toMatchObject({ outcome: 'tooShort' });
});
