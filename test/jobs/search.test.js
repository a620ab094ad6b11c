import { loadItem } from '../../src/jobs/content.js';
import { fetchText } from '../../src/jobs/fullText.js';
import { searchTexts, updateWordFilters } from '../../src/jobs/library/searchTexts.js';
import { prose } from '../support/content.js';
import { library, listenUpTo, numbered, saveArticles, titlesOf } from '../support/seed.js';
import { openTestApp } from '../support/testApp.js';
import { importText } from '../support/transfer.js';

let app;
beforeEach(async () => {
  app = await openTestApp();
});

async function inTexts(search) {
  const items = [];
  for (let page = {}; page.next !== null; items.push(...page.items))
    page = await searchTexts(app, { search, after: page.next });
  return items;
}

test('each sort lists every save once, across pages, with unfetched ones the longest', async () => {
  await saveArticles(app, numbered('Long', 70), { text: prose(300) });
  await saveArticles(app, numbered('Unfetched', 70), { text: '' });
  await saveArticles(app, numbered('Short', 70));
  const sorted = async (sort) => titlesOf(await library(app, { sort }));
  expect(await sorted('oldest')).toEqual((await sorted('newest')).reverse());
  expect(await sorted('shortest')).toEqual([
    ...numbered('Short', 70),
    ...numbered('Long', 70),
    ...numbered('Unfetched', 70).reverse(),
  ]);
});

test('In progress has what was started and not finished', async () => {
  await saveArticles(app, ['Started', 'Finished', 'Untouched']);
  await listenUpTo(app, 'Started', 49);
  await listenUpTo(app, 'Finished');
  expect(titlesOf(await library(app, { filter: 'inProgress' }))).toEqual(['Started']);
});

describe.each([
  ['before', async () => {}],
  ['after', updateWordFilters],
])('%s the word filters are made, a search of stored text', (_, prepare) => {
  beforeEach(async () => {
    await saveArticles(app, numbered('Other', 20));
    await saveArticles(app, ['A'], { text: `${prose(200)}\n\nA heron stood by the Café door.` });
    await prepare(app);
  });

  test.each(['heron', 'CAFE heron', 'hero', 'ferry heron'])('finds "%s"', async (search) => {
    expect(titlesOf(await inTexts(search))).toEqual(['A']);
  });

  test('needs every word, and gives the matching line', async () => {
    expect(await inTexts('heron egret')).toEqual([]);
    expect(JSON.stringify((await inTexts('heron'))[0].line)).toContain('stood by the Café');
  });

  test('goes by the newest text', async () => {
    app.web.servePage('https://saves.example/A', {
      text: `${prose(200)}\n\nAn egret stood there.`,
    });
    await fetchText(app, 'A', { isAsked: true });
    expect([await inTexts('heron'), titlesOf(await inTexts('egret'))]).toEqual([[], ['A']]);
  });
});

test('a fetched page is found by its title and its author', async () => {
  await saveArticles(app, ['A'], { text: '', isTitleProvisional: true });
  app.web.servePage('https://saves.example/A', { title: 'Tides', author: 'Ann Alder' });
  await fetchText(app, 'A');
  expect(titlesOf(await library(app, { search: 'tides alder' }))).toEqual(['Tides']);
});

test('an export’s text is kept, and its author and tags are searched', async () => {
  const entry = { url: 'https://dead.example/a', title: 'Tides', content: `<p>${prose(200)}</p>` };
  await importText(app, JSON.stringify([{ ...entry, published_by: ['Ann Alder'], tags: ['sea'] }]));
  const [{ id }] = await library(app, { search: 'alder sea' });
  expect(await loadItem(app, id)).toMatchObject({ outcome: 'ok', wordCount: 200 });
  expect(app.web.requests).toEqual([]);
});
