import { MEGABYTE, REQUEST_TIMEOUT } from '../../src/config/limits.js';
import { catchUp } from '../../src/jobs/catchUp.js';
import { prepareItem } from '../../src/jobs/fullText.js';
import { saveLink } from '../../src/jobs/library/save.js';
import { recordProgress } from '../../src/jobs/progress.js';
import { prose } from '../support/content.js';
import { pdfFile } from '../support/pdfFile.js';
import { followFeed, latest, numbered, titled } from '../support/seed.js';
import { openTestApp } from '../support/testApp.js';

const URL = 'https://harbour.example/tides';
const FRENCH =
  'Le vieux bateau est revenu au port par un matin gris, et toute la ville est descendue. '
    .repeat(25)
    .trim();

let app;
beforeEach(async () => {
  app = await openTestApp();
});

async function preparePost(post) {
  await followFeed(app, 'Harbour', [{ title: 'Tides', ...post }]);
  return prepareItem(app, (await latest(app))[0].id);
}

test.each([
  ['a short summary', prose(40)],
  ['a long one that ends in Read more', `${prose(320)}\n\nRead more »`],
  ['a long one that trails off', `${prose(320)} […]`],
])('%s gives way to the page', async (_, text) => {
  app.web.servePage(URL, { text: prose(600) });
  expect(await preparePost({ text })).toMatchObject({ fetchState: 'full', text: prose(600) });
});

test('full text in the feed is not fetched again', async () => {
  await preparePost({ text: `${prose(320)} Everyone should read more poetry.` });
  expect(app.web.requests).not.toContain(URL);
});

test('feed text is never replaced by a shorter extraction', async () => {
  app.web.servePage(URL, { text: prose(160) });
  expect(await preparePost({ text: prose(280) })).toMatchObject({
    fetchState: 'full',
    text: prose(280),
  });
});

test.each([
  [{ status: 401 }, 'summaryOnly', 'paywall'],
  [{ status: 403 }, 'summaryOnly', 'loadFailed'],
  [{ status: 410 }, 'summaryOnly', 'gone'],
  [{ body: '<p>Hello.</p>' }, 'summaryOnly', 'tooShort'],
  [undefined, 'failed', 'noConnection'],
])('the summary stays when the page answers %j', async (answer, fetchState, readState) => {
  app.web.serve(URL, answer);
  expect(await preparePost({ text: prose(40) })).toMatchObject({
    fetchState,
    readState,
    text: prose(40),
  });
});

test('full text restarts a summary’s position, and is then frozen', async () => {
  app.web.serve(URL, { status: 500 });
  const { id } = await preparePost({ text: prose(40) });
  await recordProgress(app, id, { position: 49, isHeard: true });
  app.web.servePage(URL, { text: prose(400) });
  expect(await prepareItem(app, id, { retry: true })).toMatchObject({
    text: prose(400),
    position: 0,
    listenState: 'unheard',
  });
  app.web.servePage(URL, { text: prose(800) });
  expect(await prepareItem(app, id, { retry: true })).toMatchObject({ text: prose(400) });
});

test('a feed’s text in another language can be read but not played', async () => {
  expect(await preparePost({ text: FRENCH })).toMatchObject({
    readState: 'nonEnglish',
    text: FRENCH,
  });
});

test('a public feed can’t make the app fetch from this machine', async () => {
  await preparePost({ text: prose(40), url: 'http://localhost:1/admin' });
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
  const { id } = await prepareItem(app, await saveLink(app, URL));
  expect(await preparePost({})).toMatchObject({
    id,
    title: 'Tides',
    readState: 'ok',
    text: prose(320),
  });
});

test('a feed that was saved while offline is not read as an article', async () => {
  const id = await saveLink(app, app.web.publish('Harbour', titled('Tides')).feedUrl);
  expect(await prepareItem(app, id)).toMatchObject({
    title: 'Harbour',
    readState: 'feed',
    text: '',
  });
});

test.each([
  ['Welcome', 'https://hotel.example/'],
  ['Hotel Wi-Fi', 'http://old.example/essay'],
])('the sign-in page "%s" at %s neither names a save nor rules it out', async (title, url) => {
  const portal = new Response(`<title>${title}</title>Sign in`);
  Object.defineProperty(portal, 'url', { value: url });
  const guest = await openTestApp({ fetch: async () => portal });
  const item = await prepareItem(guest, await saveLink(guest, 'http://old.example/essay'));
  expect(item).toMatchObject({ title: 'old.example/essay', readState: 'loadFailed' });
});

test('a terse English summary is not taken for another language', async () => {
  app.web.serve(URL, { status: 402 });
  const text =
    'Investors question valuations as artificial intelligence companies continue massive infrastructure investments despite uncertain revenue projections.';
  expect(await preparePost({ text })).toMatchObject({ fetchState: 'summaryOnly' });
});

test('a large download may outlast the deadline while megabytes keep coming', async () => {
  const parts = [`<p>${prose(200)}</p>`, ...Array(3).fill(' '.repeat(MEGABYTE))];
  function pull(controller) {
    if (parts.length === 0) return controller.close();
    app.clock.advance(REQUEST_TIMEOUT / 3);
    controller.enqueue(Buffer.from(parts.shift()));
  }
  app.web.serve(URL, { body: new ReadableStream({ pull }, { highWaterMark: 0 }) });
  expect(await prepareItem(app, await saveLink(app, URL))).toMatchObject({ wordCount: 200 });
});

test('a link saved offline gets its title and text later', async () => {
  app.web.servePage(URL, { title: 'Spring tides', siteName: 'Harbour Notes' });
  app.network.setOnline(false);
  const id = await saveLink(app, URL);
  expect(await prepareItem(app, id)).toMatchObject({
    title: 'harbour.example/tides',
    fetchState: 'pending',
  });
  app.network.setOnline(true);
  expect(await prepareItem(app, id)).toMatchObject({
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
  expect(await prepareItem(app, await saveLink(app, URL))).toMatchObject({
    title: 'Tide tables',
    text: prose(80),
  });
});
