import { webPage } from '../../dev/demo/markup.js';
import { catchUp } from '../../src/jobs/catchUp.js';
import { loadItem } from '../../src/jobs/content.js';
import { fetchText } from '../../src/jobs/fullText.js';
import { saveLink } from '../../src/jobs/library/save.js';
import { shareBackup } from '../../src/jobs/transfer/backUp.js';
import { isSummary } from '../../src/rules/fullText.js';
import { prose } from '../support/content.js';
import { pdfFile } from '../support/pdfFile.js';
import { followFeed, latest, listenUpTo, numbered, saveArticles, titled } from '../support/seed.js';
import { openTestApp, settle } from '../support/testApp.js';
import { importText, sharedText } from '../support/transfer.js';

const URL = 'https://harbour.example/tides';
const FRENCH =
  'Le vieux bateau est revenu au port par un matin gris, et toute la ville est descendue. '
    .repeat(25)
    .trim();
const CONSENT =
  'We and our partners use cookies to store data, and you can choose which of them you allow. '
    .repeat(20)
    .trim();

let app;
beforeEach(async () => {
  app = await openTestApp();
});

async function fetched(id, options) {
  const item = await loadItem(app, (await fetchText(app, id, options)).id);
  return { ...item, text: item.content.text, isSummary: isSummary(item) };
}

async function fetchedPost(post) {
  await followFeed(app, 'Harbour', [{ title: 'Tides', ...post }]);
  return fetched((await latest(app))[0].id);
}

test.each([
  ['a short summary', prose(40)],
  ['an editor’s summary', 'A harbour town watched its ferry come home.'],
  ['a long one that ends in Read more', `${prose(320)}\n\nRead more »`],
  ['a long one that trails off', `${prose(320)} […]`],
])('%s gives way to the page', async (_, text) => {
  app.web.servePage(URL, { text: prose(600) });
  expect(await fetchedPost({ text })).toMatchObject({
    outcome: 'ok',
    isIncomplete: false,
    text: prose(600),
  });
});

test('full text in the feed is not fetched again', async () => {
  await fetchedPost({ text: `${prose(320)} Everyone should read more poetry.` });
  expect(app.web.requests).not.toContain(URL);
});

test('feed text is never replaced by a shorter extraction', async () => {
  app.web.servePage(URL, { text: prose(160) });
  expect(await fetchedPost({ text: prose(280) })).toMatchObject({
    outcome: 'ok',
    text: prose(280),
  });
});

test.each([
  ['401', { status: 401 }, 'paywall'],
  ['403', { status: 403 }, 'loadFailed'],
  ['410', { status: 410 }, 'gone'],
  ['a line', { body: '<p>Hello.</p>' }, 'tooShort'],
  ['a consent page', { body: webPage({ title: 'Your privacy', text: CONSENT }) }, 'loadFailed'],
  ['the front page', { movedTo: 'https://harbour.example/' }, 'gone'],
  ['nothing', undefined, 'loadFailed'],
])('the summary stays when the page answers with %s', async (_, answer, outcome) => {
  app.web.serve(URL, answer);
  app.web.servePage('https://harbour.example/', { title: 'Harbour' });
  expect(await fetchedPost({ text: prose(40) })).toMatchObject({
    outcome,
    isSummary: true,
    text: prose(40),
  });
});

test.each([
  ['whose page can’t be had', 100, { status: 404 }],
  ['whose page has no more', 40, { body: webPage({ title: 'Tides', text: prose(40) }) }],
])('a short post %s is whole', async (_, words, answer) => {
  app.web.serve(URL, answer);
  expect(await fetchedPost({ text: prose(words) })).toMatchObject({
    isIncomplete: false,
    text: prose(words),
  });
});

test.each([503, 429])(
  'after a %i, a summary that is heard leaves the post new, and the rest still comes',
  async (status) => {
    app.web.serve(URL, { status });
    const { id } = await fetchedPost({ text: prose(40) });
    await listenUpTo(app, id, 49);
    expect(await loadItem(app, id)).toMatchObject({ isHeard: false });
    app.web.servePage(URL, { title: 'Tides', text: `At last.\n\n${prose(400)}` });
    const { text, position, outcome } = await fetched(id);
    expect([outcome, text.slice(position, position + 16)]).toEqual(['ok', 'Half of the town']);
  },
);

test('fetching again takes an edited page, with the place at the same words, and nothing worse', async () => {
  const id = await saveLink(app, app.web.servePage(URL));
  await fetched(id);
  await listenUpTo(app, id, prose(400).indexOf('number 21'));
  const edited = `This story was corrected on Tuesday.\n\n${prose(400)}`;
  app.web.servePage(URL, { text: edited });
  const expected = { outcome: 'ok', text: edited, position: edited.indexOf('number 21') };
  expect(await fetched(id, { isAsked: true })).toMatchObject(expected);

  for (const answer of [
    { status: 404 },
    { status: 402 },
    { body: webPage({ title: 'A page', text: prose(160) }) },
  ]) {
    app.web.serve(URL, answer);
    expect(await fetched(id, { isAsked: true })).toMatchObject(expected);
  }
});

test.each([
  ['a bot check', { body: '<title>Just a moment...</title><p>Checking your browser.</p>' }],
  ['an empty 200', { body: '' }],
  ['an empty page', { body: '<html><head></head><body></body></html>' }],
  ['a 202', { status: 202, body: '<title>Wait</title><p>Wait.</p>' }],
])('%s is tried again, and doesn’t name the save', async (_, answer) => {
  app.web.serve(URL, answer);
  const id = await saveLink(app, URL);
  expect(await fetched(id)).toMatchObject({
    outcome: 'loadFailed',
    title: 'harbour.example/tides',
  });
  app.web.servePage(URL, { title: 'Spring tides' });
  expect(await fetched(id)).toMatchObject({ outcome: 'ok', title: 'Spring tides' });
});

test('the title of a page that couldn’t be read gives way once it can be', async () => {
  app.web.serve(URL, { body: '<title>Hold on</title><p>Nearly there.</p>' });
  const id = await saveLink(app, URL);
  expect(await fetched(id)).toMatchObject({ outcome: 'tooShort', title: 'Hold on' });
  app.web.servePage(URL, { title: 'Spring tides' });
  expect(await fetched(id, { isAsked: true })).toMatchObject({ title: 'Spring tides' });
});

describe('a late answer', () => {
  async function fetchAround(id, answer, meanwhile) {
    let reply;
    app.web.serve((await loadItem(app, id)).url, () => new Promise((resolve) => (reply = resolve)));
    const fetching = fetched(id);
    await settle();
    await meanwhile();
    reply(answer);
    return fetching;
  }

  test('of 402 leaves the text that a feed has given since', async () => {
    const item = await fetchAround(await saveLink(app, URL), { status: 402 }, () =>
      followFeed(app, 'Harbour', titled('Tides')),
    );
    expect(item).toMatchObject({ outcome: 'ok', isIncomplete: false, text: prose(320) });
  });

  test.each([{ status: 404 }, { body: webPage({ title: 'A', text: prose(400) }) }])(
    'leaves a restored text and place',
    async (answer) => {
      const oldPhone = await openTestApp();
      await saveArticles(oldPhone, ['A'], { text: prose(400) });
      await listenUpTo(oldPhone, 'A', 96);
      const backup = await sharedText(oldPhone, (sharing) => shareBackup(sharing, {}));
      await saveArticles(app, ['A'], { text: '' });
      const item = await fetchAround('A', answer, () => importText(app, backup));
      expect(item).toMatchObject({ outcome: 'ok', text: prose(400), position: 96 });
    },
  );
});

test.each([
  ['ends early', (part) => part],
  [
    'is dropped',
    (part) => {
      const chunks = [Buffer.from(part)];
      const pull = (controller) =>
        chunks[0] ? controller.enqueue(chunks.pop()) : controller.error(new Error('reset'));
      return new ReadableStream({ pull }, { highWaterMark: 0 });
    },
  ],
])('a download that %s is kept as incomplete, and fetched again', async (_, deliver) => {
  const page = webPage({ title: 'Tides', text: prose(800) });
  app.web.serve(URL, { body: deliver(page.slice(0, page.length / 2)) });
  const id = await saveLink(app, URL);
  expect(await fetched(id)).toMatchObject({
    outcome: 'cutShort',
    isIncomplete: true,
    text: expect.stringContaining(prose(320)),
  });
  app.web.serve(URL, { body: page });
  expect(await fetched(id)).toMatchObject({ outcome: 'ok', isIncomplete: false, wordCount: 800 });
});

test('a feed’s text in another language can be read but not played', async () => {
  expect(await fetchedPost({ text: FRENCH })).toMatchObject({
    outcome: 'nonEnglish',
    text: FRENCH,
  });
});

test('a public feed can’t make the app fetch from this machine', async () => {
  await fetchedPost({ text: prose(40), url: 'http://localhost:1/admin' });
  expect(app.web.requests).toEqual(['https://harbour.example/feed.xml']);
});

test('catching up fetches only the first ten posts that Play would reach', async () => {
  const { entries, feedUrl } = await followFeed(app, 'Harbour', titled(...numbered('P', 30)), {
    isSummaries: true,
  });
  await catchUp(app);
  expect(app.web.requests.filter((url) => url !== feedUrl)).toEqual(
    entries.slice(0, 10).map(({ url }) => url),
  );
});

test('a feed’s text rescues a saved link whose page can’t be read', async () => {
  app.web.serve(URL, { status: 403 });
  const { id } = await fetched(await saveLink(app, URL));
  expect(await fetchedPost({})).toMatchObject({
    id,
    title: 'Tides',
    outcome: 'ok',
    text: prose(320),
  });
});

test('a feed that was saved while offline is not read as an article', async () => {
  const id = await saveLink(app, app.web.publish('Harbour', titled('Tides')).feedUrl);
  expect(await fetched(id)).toMatchObject({ title: 'Harbour', outcome: 'feed', text: '' });
});

test.each([
  ['Welcome', 'https://hotel.example/'],
  ['Hotel Wi-Fi', 'http://old.example/essay'],
])('the sign-in page "%s" at %s neither names a save nor rules it out', async (title, url) => {
  app.web.serve('http://old.example/essay', { movedTo: url });
  app.web.serve(url, { body: `<title>${title}</title>Sign in` });
  const item = await fetched(await saveLink(app, 'http://old.example/essay'));
  expect(item).toMatchObject({ title: 'old.example/essay', outcome: 'loadFailed' });
});

test('a terse English summary is not taken for another language', async () => {
  app.web.serve(URL, { status: 402 });
  const text =
    'Investors question valuations as artificial intelligence companies continue massive infrastructure investments despite uncertain revenue projections.';
  expect(await fetchedPost({ text })).toMatchObject({ outcome: 'paywall', isSummary: true });
});

test('a link saved offline gets its title and text when there is a connection, though it is no pick', async () => {
  await saveArticles(app, ['A', 'B', 'C']);
  app.web.servePage(URL, { title: 'Spring tides', siteName: 'Harbour Notes' });
  app.network.setOnline(false);
  const id = await saveLink(app, URL);
  expect(await fetched(id)).toMatchObject({ title: 'harbour.example/tides', outcome: 'pending' });
  app.network.setOnline(true);
  await catchUp(app);
  expect(await loadItem(app, id)).toMatchObject({
    title: 'Spring tides',
    siteName: 'Harbour Notes',
    wordCount: 400,
  });
});

test('a link to a PDF is read as a PDF, whatever type it is served as', async () => {
  app.web.serve(URL, {
    body: pdfFile({ title: 'Tide tables', pages: [prose(80)] }),
    headers: { 'content-type': 'application/octet-stream' },
  });
  expect(await fetched(await saveLink(app, URL))).toMatchObject({
    title: 'Tide tables',
    text: prose(80),
  });
});
