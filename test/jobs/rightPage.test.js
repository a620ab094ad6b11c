import { webPage } from '../../dev/demo/markup.js';
import { loadItem } from '../../src/jobs/content.js';
import { fetchText } from '../../src/jobs/fullText.js';
import { saveLink } from '../../src/jobs/library/save.js';
import { playNext } from '../../src/store/commands/listening.js';
import { prose } from '../support/content.js';
import { followFeed, latest, library, listenUpTo } from '../support/seed.js';
import { openTestApp, settle } from '../support/testApp.js';
import { openTestStore } from '../support/testStore.js';

const STORY = 'https://harbour.example/tides';
const SHORT = 'https://sho.example/x1';

let app;
beforeEach(async () => {
  app = await openTestApp();
  app.web.servePage(STORY, { title: 'Tides', siteName: 'Harbour' });
});

async function save(url) {
  const id = await saveLink(app, url);
  await fetchText(app, id);
  return loadItem(app, id);
}

test.each([
  ['HTTP', { movedTo: STORY }],
  ['a meta refresh', { body: `<meta http-equiv="refresh" content="0; url=${STORY}">` }],
  ['a Refresh header', { body: 'Moved.', headers: { refresh: `0;URL='${STORY}'` } }],
])('a link that redirects by %s is its target, whichever is saved first', async (_, answer) => {
  app.web.serve(SHORT, answer);
  app.web.serve(`${SHORT}b`, answer);
  const { id } = await save(SHORT);
  await listenUpTo(app, id, 49);
  for (const url of [STORY, SHORT, `${SHORT}b`]) await save(url);
  expect(await library(app)).toMatchObject([
    { id, url: STORY, title: 'Tides', siteName: 'Harbour', position: 49 },
  ]);
});

test('a queued short link keeps its turn when it joins its target', async () => {
  app = await openTestStore({ web: app.web });
  app.web.serve(SHORT, { movedTo: STORY });
  await save(STORY);
  const id = await saveLink(app, SHORT);
  await app.run(playNext(['sample-bees']), playNext([id]));
  await fetchText(app, id).then(settle);
  expect((await (await app.restart()).queue())[1]).toBe('Tides');
});

test('a redirect to plain http is read, but the address stays secure', async () => {
  app.web.serve(SHORT, { movedTo: app.web.servePage('http://old.example/a') });
  expect(await save(SHORT)).toMatchObject({ url: SHORT, wordCount: 400 });
});

test('a story that another site’s feed carries whole is one item with its saved link', async () => {
  await followFeed(app, 'Planet', [{ title: 'Tides', url: STORY }]);
  const { id } = await save(STORY);
  expect([await latest(app), await library(app)]).toMatchObject([
    [{ id }],
    [{ id, wordCount: 400 }],
  ]);
});

describe('an article in several pages', () => {
  const paragraphs = prose(600).split('\n\n');
  function servePart(number, last = 3) {
    const text =
      paragraphs.slice(number * 5 - 5, number * 5).join('\n\n') || `Part ${number}. ${prose(200)}`;
    const next = number < last ? `${STORY}?page=${number + 1}` : 'https://harbour.example/ropes';
    const body = webPage({ title: 'Tides', text }).replace(
      '</head>',
      `<link rel="next" href="${next}"></head>`,
    );
    app.web.serve(number > 1 ? `${STORY}?page=${number}` : STORY, { body });
  }

  test('is incomplete until every page has come, and never runs on into the next post', async () => {
    [1, 3].forEach((number) => servePart(number));
    expect(await save(STORY)).toMatchObject({ isIncomplete: true, wordCount: 200 });
    servePart(2);
    expect(await save(STORY)).toMatchObject({ isIncomplete: false, content: { text: prose(600) } });
    expect(app.web.requests.join()).not.toContain('ropes');
  });

  test('stops at twenty, and says so', async () => {
    for (let number = 1; number <= 30; number += 1) servePart(number, 30);
    expect(await save(STORY)).toMatchObject({ outcome: 'ok', isIncomplete: true });
    expect(app.web.requests).toHaveLength(20);
  });
});

test('requests name Earleaf', async () => {
  const answer = jest.fn(() => ({ status: 404 }));
  app.web.serve(STORY, answer);
  await save(STORY);
  expect(answer.mock.lastCall[0].headers['User-Agent']).toContain('Earleaf');
});
