import { readEntitlement } from '../../src/database/entitlement.js';
import { playItem } from '../../src/store/commands/listening.js';
import { checkPlan, restorePlan } from '../../src/store/commands/plan.js';
import { saveArticles } from '../support/seed.js';
import { settle } from '../support/testApp.js';
import { openTestStore } from '../support/testStore.js';

let app;
beforeEach(async () => {
  app = await openTestStore({ stored: {} });
  await saveArticles(app, ['A', 'B']);
  await app.run(playItem('A'));
  app.speech.reach();
  await app.run(playItem('B'));
});

test('a pending purchase that is granted closes the Paywall and plays what was waiting', async () => {
  expect(app.screens.has('Paywall')).toBe(true);
  await app.billing.grant('yearly').then(settle);
  expect(app.screens.has('Paywall')).toBe(false);
  expect(app.playerControls.shown).toMatchObject({
    title: 'B',
    subtitle: 'Saves',
    isPlaying: true,
  });
});

test('after a Restore in Settings, nothing still asks for a plan', async () => {
  app.screens.clear();
  app.billing.restore = async () => ({ source: 'lifetime', expiresAt: null });
  await app.run(restorePlan());
  expect(app.playerControls.shown).toMatchObject({ subtitle: 'Saves', isPlaying: false });
});

test.each([0, 3, 6, 12, 24])(
  'a plan granted while the store’s older answer is on its way stays (%i ticks)',
  async (ticks) => {
    app.dispatch(checkPlan());
    for (let tick = 0; tick < ticks; tick += 1) await null;
    await app.billing.grant('yearly').then(settle);
    expect(await readEntitlement(app.db)).toMatchObject({ source: 'yearly' });
  },
);
