import { titled } from '../support/seed.js';
import { expect, test } from './support/fixtures.js';
import { WINDOWS } from './support/tour.js';

const POSTS = [...titled('Free'), { title: 'Second', text: 'Only for those who pay. '.repeat(70) }];

const setBilling = (page, fields) =>
  page.evaluate((value) => void Object.assign(window.earleaf.billing, value), fields);

async function reachPaywall(app) {
  await app.open();
  await app.follow('Harbour', POSTS);
  await app.press('Play: Free');
  await expect.poll(app.spoken).toContainEqual(expect.stringContaining('ferry'));
  await app.press('Play: Second');
  await app.expectText('14 days free, then $29.99 a year');
}

test('acceptance 9: a second item opens the Paywall, and no audio plays', async ({ app, page }) => {
  await reachPaywall(app);
  await app.press('Close');
  await expect(app.button('Play', app.nowPlaying)).toBeVisible();
  expect(await app.spoken()).not.toContain('Only for those who pay.');

  await page.reload();
  await app.press('Play: Free');
  await expect.poll(app.spoken).not.toEqual([]);
});

for (const [plan, buy] of [
  ['Yearly', 'Start 14-day free trial'],
  ['Monthly', 'Subscribe monthly'],
  ['Lifetime', 'Buy lifetime'],
]) {
  test(`buying ${plan} plays the item that was waiting`, async ({ app, page }) => {
    await reachPaywall(app);
    await page.getByRole('radio', { name: plan }).click();
    await app.press(buy);
    await expect.poll(app.spoken).toContain('Only for those who pay.');
    await app.press('Settings');
    await app.expectText(new RegExp(`^${plan}`));
  });
}

test('folding the phone leaves the Paywall on top of the reader', async ({ app, page }) => {
  await reachPaywall(app);
  await app.press('Close');
  await page.setViewportSize(WINDOWS.foldable);
  await app.read('Second');
  await app.press('Play', app.reader);
  await app.expectText('Keep listening');
  await page.setViewportSize(WINDOWS.phone);
  await expect(app.reader).toBeHidden();
  await app.press('Close');
  await expect(app.reader).toBeVisible();
});

test('a cancelled, refused or pending purchase leaves the tier free', async ({ app, page }) => {
  await reachPaywall(app);
  for (const [nextOutcome, words] of Object.entries({
    cancelled: 'Purchase cancelled',
    refused: 'The store refused',
    pending: 'waiting for approval',
  })) {
    await setBilling(page, { nextOutcome });
    await app.press('Start 14-day free trial');
    await app.expectText(words);
  }
  await app.press('Close');
  await app.press('Play: Second');
  await app.expectText('Keep listening');
});

test('a restored plan outlasts an unreachable store, and ends when it expires', async ({
  app,
  page,
}) => {
  await reachPaywall(app);
  await app.press('Restore purchases');
  await app.expectText('No current purchase was found');
  await page.evaluate(() =>
    localStorage.setItem('dev.plan', '{"source":"monthly","expiresAt":null}'),
  );
  await app.press('Restore purchases');
  await expect.poll(app.spoken).toContain('Only for those who pay.');

  await setBilling(page, { isReachable: false });
  await page.evaluate(() => window.earleaf.billing.expire());
  await app.setLocked(false);
  await app.press('Settings');
  await app.expectText('Earleaf Unlimited');
  await setBilling(page, { isReachable: true });
  await app.setLocked(false);
  await app.expectText('See plans for unlimited listening');
});
