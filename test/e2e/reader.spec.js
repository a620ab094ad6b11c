import { prose } from '../support/content.js';
import { expect, test } from './support/fixtures.js';

const MUD = 'In Defence of Mud';

async function openSaved(app, url, title) {
  await app.add(url, 'Save');
  await app.showTab('Library');
  await app.read(title);
}

const wordIn = (app, text) => app.reader.getByText(text, { exact: true });

test('an article has its byline, pictures and table, and keeps them offline', async ({
  app,
  page,
}) => {
  await app.open();
  await page.setViewportSize({ width: 390, height: 2400 });
  await openSaved(app, 'https://harbour-notes.example/mud', MUD);
  const picture = app.button(/^Picture: Three wading birds/).locator('img');
  await expect(app.reader).toContainText('Morwenna Pike · 11 Mar 2025');
  await expect(app.reader.getByRole('columnheader')).toHaveText(['Bird', 'Bill', 'Dinner']);
  await expect(picture).toHaveJSProperty('naturalWidth', 1200);

  await page.reload();
  await app.showTab('Library');
  await app.setOnline(false);
  await app.read(MUD);
  await expect(picture).toHaveJSProperty('naturalWidth', 1200);
});

test('a picture that is far down is not fetched, and a missing one leaves no hole', async ({
  app,
  web,
}) => {
  const picture = (name) =>
    `<img src="https://pictures.example/${name}.png" width="800" height="600">`;
  const paragraphs = prose(5000).replace(/.+/g, '<p>$&</p>');
  const markup = `<p>There is a picture below.</p>${picture('near')}${paragraphs}${picture('far')}<p>That was the whole of it.</p>`;
  await app.open();
  await openSaved(app, web.servePage('https://a.example/a', { markup }), 'A page');
  const topOf = async (text) => (await wordIn(app, text).first().boundingBox()).y;
  await expect.poll(async () => (await topOf('ferry')) - (await topOf('below.'))).toBeLessThan(70);
  expect(web.requests).toContain('https://pictures.example/near.png');
  expect(web.requests).not.toContain('https://pictures.example/far.png');
});

test('a tap on a link marks the word, and offers to save where it leads', async ({ app, page }) => {
  await app.open();
  await openSaved(app, 'https://harbour-notes.example/pilot', 'Ten Minutes on a Rope Ladder');
  await wordIn(app, 'opinions').click();
  await expect(page.getByTestId('word')).toHaveText('opinions');
  await app.press('Save link');
  await app.press('Back');
  await expect(app.card(MUD)).toBeVisible();
});

test('Contents jumps and offers a way back, and reading by eye keeps its place', async ({
  app,
  page,
}) => {
  await app.open();
  await openSaved(app, 'https://harbour-notes.example/mud', MUD);
  await app.press('Contents');
  await app.press(/^A sea wall for nothing/);
  await expect(app.reader.getByRole('heading', { name: /^A sea wall/ })).toBeInViewport();
  await app.press('Back to where you were');
  await expect(wordIn(app, 'Visitors')).toBeInViewport();

  await wordIn(app, 'Visitors').hover();
  await page.mouse.wheel(0, 900);
  await expect(wordIn(app, 'tenants')).toBeInViewport();
  await page.waitForTimeout(1000);
  await page.reload();
  await app.read(MUD);
  await expect(wordIn(app, 'tenants')).toBeInViewport();

  await page.mouse.wheel(0, 9000);
  await app.press('Mark as heard');
  await app.expectText('Marked as heard');
});

test('a kept passage is listed, opens at its place and exports', async ({ app }) => {
  await app.open();
  await openSaved(app, 'https://harbour-notes.example/mud', MUD);
  await app.press('Contents');
  await app.sheet.getByRole('textbox').fill('marina');
  await app.press(/marina/, app.sheet);
  await expect(app.sheet).toBeHidden();
  await expect(wordIn(app, 'council')).toBeInViewport();
  await app.hold(wordIn(app, 'council'));
  await app.press('Sentence before');
  await app.press('Keep', app.sheet);
  await app.expectText('Passage kept');
  await app.page.reload();
  await app.showTab('Library');
  await app.press('Kept passages');
  expect(`${await app.sharedFile('Export as Markdown')}`).toMatch(/> The engineers .* marina\.\n$/);
  await app.press(/^The engineers/);
  await expect(wordIn(app, 'council')).toBeInViewport();
});

test('at the largest size, every word of a long sentence is spoken on a lit screen', async ({
  app,
  web,
  page,
}) => {
  const sentence = `${prose(80).replace(/\.\s+/g, ', and ').toLowerCase()}`;
  await app.open({ prefs: { isOnboarded: true, suggestionsShown: true, textSize: 30, rate: 2 } });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openSaved(
    app,
    web.servePage('https://a.example/a', { text: `So ${sentence} Finis. ${prose(200)}` }),
    'A page',
  );
  await app.press('Play', app.reader);
  await expect(page.getByTestId('word')).toBeInViewport();

  const words = await app.reader.evaluate(async (reader) => {
    const wasSeen = new Map();
    for (let word; word?.textContent !== 'Finis.'; await new Promise(requestAnimationFrame)) {
      word = reader.querySelector('[data-testid=word]');
      const { x, y, height } = word.getBoundingClientRect();
      wasSeen.set(
        word,
        wasSeen.get(word) || document.elementFromPoint(x + 3, y + height / 2) === word,
      );
    }
    return [...wasSeen.values()].slice(0, -1);
  });
  expect(words.length).toBeGreaterThan(40);
  expect(words).not.toContain(false);

  const isAwake = () => page.evaluate(() => window.earleaf.screen.isAwake);
  expect(await isAwake()).toBe(true);
  await app.press('Pause', app.reader);
  await expect.poll(isAwake).toBe(false);
});
