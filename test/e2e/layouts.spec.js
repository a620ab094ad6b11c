import { prose } from '../support/content.js';
import { titled } from '../support/seed.js';
import { SAMPLES } from './support/driver.js';
import { expect, test } from './support/fixtures.js';
import { WINDOWS } from './support/tour.js';

test('onboarding has three cards and a way to the voices, then a sample is two taps away', async ({
  app,
  page,
}) => {
  await app.open({ prefs: {} });
  await app.press('Next');
  await app.press('Next');
  await app.press('Choose a voice');
  await app.press('Preview Rowan');
  await expect.poll(app.spoken).toEqual(['This is how I sound, reading your articles aloud.']);
  await app.press('Back');
  await app.press('Get started');
  await app.press('Play today');
  await expect.poll(app.spoken).toContainEqual(expect.stringContaining('Stand on a headland'));
  await page.reload();
  await app.expectTitles(SAMPLES);
});

test('a tablet lists sites in a sidebar, with the Site page beside it', async ({ app, page }) => {
  const sidebar = page.getByRole('navigation');
  await page.setViewportSize(WINDOWS.tablet);
  await app.open();
  await app.follow('Harbour', titled('Tides'));
  await app.follow('Kitchen', titled('Onions'));
  await app.press('Harbour', sidebar);
  await app.expectTitles(['Tides']);
  await app.read('Tides');
  await app.press('Kitchen', sidebar);
  await app.expectTitles(['Onions']);
  await app.read('Onions');
  await expect(app.reader).toBeVisible();
  await app.showTab('Library');
  await expect(app.cards).toHaveCount(3);
});

test('turning or folding keeps a paused word in view, or the passage being read', async ({
  app,
  web,
  page,
}) => {
  const sizes = [{ width: 844, height: 390 }, WINDOWS.foldable, WINDOWS.tablet, WINDOWS.phone];
  await app.open();
  await app.add(web.servePage('https://books.example/long', { text: prose(5000) }), 'Save');
  await app.read('A page');

  async function expectKeptInView(word) {
    for (const size of sizes) {
      await page.setViewportSize(size);
      await page.waitForTimeout(600);
      await expect(word).toBeInViewport();
    }
  }

  await app.reader.getByText('ferry').first().hover();
  await page.mouse.wheel(0, 2000);
  await page.waitForTimeout(600);
  const topParagraph = await page.evaluate(() =>
    [70, 100]
      .map((y) => document.elementFromPoint(100, y).closest('div').textContent)
      .find((text) => text.length < 300),
  );
  await expectKeptInView(app.reader.getByText(topParagraph).last());

  await app.press('Play', app.reader);
  await expect(app.button('Pause', app.reader)).toBeVisible();
  await app.slide('Position', 0.6);
  await app.press('Pause', app.reader);
  await expectKeptInView(page.getByTestId('word'));
});

test('a foldable splits at the middle, and folding keeps the place and the speech', async ({
  app,
  page,
}) => {
  await page.setViewportSize(WINDOWS.foldable);
  await app.open();
  await app.press('Play today');
  await expect(page.getByTestId('word')).toBeVisible();
  await app.slide('Position', 0.6);

  for (const size of ['phone', 'foldable', 'tablet', 'foldable']) {
    await page.setViewportSize(WINDOWS[size]);
    await expect(app.cards).toHaveCount(size === 'foldable' ? 3 : 0);
    await expect(page.getByTestId('word')).toBeInViewport();
    await expect(app.button('Pause', app.reader)).toBeVisible();
  }
  expect((await app.reader.boundingBox()).x).toBeCloseTo(WINDOWS.foldable.width / 2, -1);
  // A restart would say the rest of a sentence as an utterance of its own.
  const spoken = await app.spoken();
  expect(spoken.filter((line, index) => spoken[index - 1]?.endsWith(line))).toEqual([]);
});
