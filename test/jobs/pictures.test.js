import { MAX_PICTURE_BYTES, PICTURE_STORE_BYTES } from '../../src/config/limits.js';
import { DAY } from '../../src/config/time.js';
import { discardUnused } from '../../src/jobs/library/discardUnused.js';
import { deleteItems } from '../../src/jobs/library/status.js';
import { loadPicture } from '../../src/jobs/pictures.js';
import { leadPictureOf, pictureOf } from '../../src/rules/pictures.js';
import { pictureFile } from '../support/pictures.js';
import { saveArticles } from '../support/seed.js';
import { openTestApp } from '../support/testApp.js';

const ITEM = { id: 'A', url: 'https://saves.example/A' };
const SRC = 'https://pictures.example/boat.gif';

let app;
beforeEach(async () => {
  app = await openTestApp();
  await saveArticles(app, ['A']);
  app.web.serve(SRC, { body: pictureFile() });
});

const load = (src = SRC, options) =>
  loadPicture(app, pictureOf(ITEM, src), { setting: 'always', ...options });

test('a picture is fetched once, without cookies, and is then there offline', async () => {
  const answer = jest.fn(() => ({ body: pictureFile() }));
  app.web.serve(SRC, answer);
  const picture = await load();
  expect(picture).toMatchObject({ width: 600, height: 400 });
  app.network.setOnline(false);
  expect(await load()).toEqual(picture);
  expect(answer.mock.calls).toMatchObject([[{ credentials: 'omit' }]]);
});

test.each([
  ['always', false, 1],
  ['wifi', true, 1],
  ['wifi', false, 0],
  ['never', true, 0],
])('set to %s, with Wi-Fi %s, it makes %i requests', async (setting, hasWifi, requests) => {
  app.network.hasWifi = hasWifi;
  await load(SRC, { setting });
  expect(app.web.requests).toHaveLength(requests);
});

test('one that has left the screen by its turn is not fetched', async () => {
  expect(await load(SRC, { isWanted: () => false })).toBeNull();
  expect(app.web.requests).toEqual([]);
});

test.each(['http://192.168.1.1/a.gif', 'http://localhost/a.gif', 'http://printer.local/a.gif'])(
  'a public page’s picture at %s is not asked for',
  async (src) => {
    expect(await load(src)).toBeNull();
    expect(app.web.requests).toEqual([]);
  },
);

test.each([
  ['a tracking pixel', { body: pictureFile(1, 1) }],
  ['one too large to draw', { body: pictureFile(30_000, 30_000) }],
  ['a page', { body: '<html>No hotlinking</html>' }],
  ['a missing one', { body: pictureFile(), status: 404 }],
])('%s is neither shown nor kept', async (_, answer) => {
  app.web.serve(SRC, answer);
  expect(await load()).toBeNull();
  expect(app.pictures.kept.size).toBe(0);
});

test('one past the size cap is refused', async () => {
  app.web.serve(SRC, { body: pictureFile(600, 400, MAX_PICTURE_BYTES + 1) });
  await expect(load()).rejects.toMatchObject({ code: 'tooLarge' });
});

test('a full store lets go of the longest unused', async () => {
  const [first, second, third] = ['1', '2', '3'].map((name) => SRC + name);
  for (const src of [first, second, first, third]) {
    await app.db.run('UPDATE pictures SET size = ?', [PICTURE_STORE_BYTES / 2]);
    app.clock.advance(2 * DAY);
    app.web.serve(src, { body: pictureFile() });
    await load(src);
  }
  const isKept = async (src) => (await load(src, { setting: 'never' })) !== null;
  expect(await Promise.all([first, second, third].map(isKept))).toEqual([true, false, true]);
  expect(app.pictures.kept.size).toBe(2);
});

test('deleting an item deletes its pictures', async () => {
  await load();
  await deleteItems(app, ['A']);
  await discardUnused(app);
  expect(app.pictures.kept.size).toBe(0);
});

test('a lead picture that the text has in another size is not shown twice', () => {
  const blocks = [{}, {}, {}, { src: 'https://a.example/boat-1024x768.jpg' }];
  expect(leadPictureOf({ blocks, image: 'https://a.example/boat.jpg?w=90' })).toBeNull();
  expect(leadPictureOf({ blocks, image: SRC.replace('boat', 'gull') })).toContain('gull');
});
