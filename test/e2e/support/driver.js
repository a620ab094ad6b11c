import { expect } from '@playwright/test';
import { NOW } from '../../support/content.js';

/** The app in a browser page, worked as a listener would work it. */
export function createDriver(page, web) {
  const button = (name, within = page) =>
    within.getByRole('button', { name, exact: typeof name === 'string' });

  const app = {
    page,
    button,
    cards: page.getByRole('article'),
    card: (title) => page.getByRole('article', { name: title, exact: true }),
    sheet: page.getByRole('dialog'),
    reader: page.getByRole('region', { name: 'Reader' }),
    nowPlaying: page.getByRole('region', { name: 'Now playing' }),

    /** Starts the app with its clock at NOW. `stored` is put in localStorage first, once. */
    async open({ prefs = { isOnboarded: true }, ...stored } = {}) {
      const entries = { prefs, 'dev.timeShift': NOW - Date.now(), ...stored };
      await page.addInitScript((initial) => {
        if (localStorage.length > 0) return;
        for (const [key, value] of Object.entries(initial))
          localStorage.setItem(key, JSON.stringify(value));
      }, entries);
      // The same silent, timed voice whichever voices this machine has.
      await page.addInitScript(() =>
        Object.defineProperty(window, 'speechSynthesis', { value: undefined }),
      );
      await page.goto('/');
      await expect(button('Dev tools')).toBeVisible();
    },

    press: (name, within) => button(name, within).click(),
    showTab: (name) => page.getByRole('tab', { name }).click(),
    read: (title) => app.card(title).getByText(title, { exact: true }).click(),

    async paste(address) {
      await app.press('Add');
      await app.sheet.getByRole('textbox').fill(address);
    },

    async add(address, choice) {
      await app.paste(address);
      await app.press(choice, app.sheet);
      await expect(app.sheet).toBeHidden();
    },

    /** Publishes a feed with these posts, follows it and returns its address. */
    async follow(title, posts) {
      const { feedUrl } = web.publish(title, posts);
      await app.add(feedUrl, 'Follow');
      return feedUrl;
    },

    async choose(title, action) {
      await app.press(`More actions: ${title}`);
      await app.press(action, app.sheet);
    },

    /** The titles of the cards, top to bottom. Recycled rows sit in any order in the document. */
    titles: () =>
      app.cards.evaluateAll((cards) =>
        cards
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map((card) => card.ariaLabel),
      ),

    expectTitles: (titles) => expect.poll(app.titles).toEqual(titles),

    sentence: async () => (await page.getByTestId(/^(word|sentence)$/).allTextContents()).join(' '),
    spoken: () => page.evaluate(() => window.earleaf.speech.silent.spoken),
    remote: (command) =>
      page.evaluate((name) => window.earleaf.playerControls.press(name), command),
    setOnline: (isOnline) =>
      page.evaluate((value) => window.earleaf.network.setOnline(value), isOnline),

    async slide(name, share) {
      const slider = page.getByRole('slider', { name });
      const { width, height } = await slider.boundingBox();
      await slider.click({ position: { x: width * share, y: height / 2 } });
    },

    async passDays(days) {
      await app.press('Dev tools');
      for (let day = 0; day < days; day += 1) await app.press(/^Next day/);
      await app.press('Close');
    },
  };
  return app;
}
