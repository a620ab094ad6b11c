import { deleteItems } from '../../src/database/items.js';
import { replaceContent } from '../../src/jobs/content.js';
import { contentOf } from '../support/content.js';
import { listenUpTo, saveArticles } from '../support/seed.js';
import { openTestApp } from '../support/testApp.js';

let app, first;

beforeEach(async () => {
  app = await openTestApp();
  await saveArticles(app, ['A']);
  first = await app.openItem('A');
});

test('an item that is opened again has the very same content, and its latest place', async () => {
  await listenUpTo(app, 'A', 49);
  const again = await app.openItem('A');
  expect(again.content).toBe(first.content);
  expect(again.position).toBe(49);
});

test.each([
  ['replaced', (text) => replaceContent(app, first, contentOf(text))],
  [
    'deleted and added again',
    (text) => deleteItems(app.db, ['A']).then(() => saveArticles(app, ['A'], { text })),
  ],
])('content that was %s is read anew', async (_, change) => {
  await change('The ferry is late.');
  expect((await app.openItem('A')).content.text).toBe('The ferry is late.');
});
