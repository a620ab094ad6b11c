import { rssFeed, webPage } from '../../dev/demo/markup.js';
import { hoursAgo, prose } from '../support/content.js';
import { startServer } from '../support/loopback.js';
import { SAMPLES } from './support/driver.js';
import { expect, test } from './support/fixtures.js';

const [LIGHTHOUSES] = SAMPLES;

test('acceptance 1: a fresh Library holds only the three samples, with no badge', async ({
  app,
  page,
}) => {
  await app.open();
  await app.showTab('Library');
  await app.expectTitles([
    'The Reader on the Factory Floor',
    'How a Swarm Makes Up Its Mind',
    LIGHTHOUSES,
  ]);
  await expect(page.getByRole('tablist')).not.toContainText(/\d/);
});

test('acceptance 2: a followed feed fills Latest by day, newest first', async ({ app, page }) => {
  await app.open();
  await app.follow('Harbour', [
    { title: 'Oldest', publishedAt: hoursAgo(72) },
    { title: 'Newest', publishedAt: hoursAgo(1) },
    { title: 'Middle', publishedAt: hoursAgo(24) },
  ]);
  await app.showTab('Latest');
  await app.expectTitles(['Newest', 'Middle', 'Oldest']);
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Today',
    'Yesterday',
    'Sunday 9 Mar',
  ]);
  await expect(app.card('Newest')).toContainText('Harbour');
});

test('acceptance 8: seeking to 96% marks the article Heard', async ({ app }) => {
  await app.open();
  await app.read(LIGHTHOUSES);
  await app.press('Play', app.reader);
  await expect.poll(app.sentence).toContain('Stand on a headland');
  await app.slide('Position', 0.96);
  await expect(app.button('Pause', app.reader)).toBeVisible();
  await app.press('Back');
  await expect(app.card(LIGHTHOUSES)).toContainText('Heard');
});

test('acceptance 10: a 402 page shows the paywall reason and Open original', async ({
  app,
  web,
}) => {
  web.serve('https://ledger.example/markets', { status: 402 });
  await app.open();
  await app.add('https://ledger.example/markets', 'Save');
  await app.showTab('Library');
  await app.read('ledger.example/markets');
  await expect(app.reader).toContainText('This page is behind a paywall.');
  await expect(app.reader.getByText('Open original')).toBeVisible();
  await expect(app.button('Try again')).toBeVisible();
});

test('a page and a feed come through the relay, and a reload keeps the sentence', async ({
  app,
  page,
}) => {
  const article = { title: 'The ferry returns', text: prose(400) };
  const server = await startServer((request, response) => {
    const entries = [
      { ...article, title: 'Tides', url: server.url('/tides'), publishedAt: hoursAgo(1) },
    ];
    const feed = rssFeed({ title: 'Harbour', homeUrl: server.url('/'), entries });
    response.end(request.url === '/feed' ? feed : webPage(article));
  });
  await app.open();
  await app.add(server.url('/feed'), 'Follow');
  await app.add(server.url('/ferry'), 'Save');
  await app.expectTitles(['The ferry returns', 'Tides']);
  await server.close();

  await app.press('Play today');
  await app.read('The ferry returns');
  await expect.poll(app.sentence).toContain('number 2');
  await app.press('Pause', app.reader);
  const sentence = await app.sentence();

  await page.reload();
  await app.press(/The ferry returns/, app.nowPlaying);
  await expect.poll(app.sentence).toBe(sentence);
});

test('a second tab says that the app is already open', async ({ app, context }) => {
  await app.open();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByRole('status')).toContainText('already open in another tab');
});
