import { array, assert, asyncProperty, constantFrom, nat, record } from 'fast-check';
import { webPage } from '../../dev/demo/markup.js';
import { DAY, MINUTE, SECOND } from '../../src/config/time.js';
import { readQueue } from '../../src/database/playQueue.js';
import { loadItem } from '../../src/jobs/content.js';
import { fetchText, fetchTextAgain, saveLink } from '../../src/store/commands/items.js';
import * as listening from '../../src/store/commands/listening.js';
import { seekTo } from '../../src/store/commands/reading.js';
import { changePrefs } from '../../src/store/commands/settings.js';
import { refresh } from '../../src/store/commands/sites.js';
import * as status from '../../src/store/commands/status.js';
import { undoLast } from '../../src/store/commands/undo.js';
import { noticeDismissed } from '../../src/store/shell.js';
import { prose } from '../support/content.js';
import { followFeed, numbered, saveArticles, titled } from '../support/seed.js';
import { passTime, settle } from '../support/testApp.js';
import { openTestStore } from '../support/testStore.js';

const TEXT = prose(400);
const PAGE = webPage({ title: 'A page', text: TEXT });
// Every one of these failures may pass.
const ANSWERS = [
  () => ({ body: PAGE }),
  () => ({ status: 503 }),
  () => ({ status: 429 }),
  () => ({ body: '' }),
  () => ({ body: '<title>Just a moment...</title>' }),
  () => ({ body: PAGE.slice(0, PAGE.length * 0.7) }),
  () => Promise.reject(new TypeError('fetch failed')),
  () => new Promise(() => {}),
];
const LINKS = numbered('https://links.example/', 4);

async function openUsedApp() {
  const app = await openTestStore();
  await saveArticles(app, ['A', 'B', 'C'], { text: TEXT });
  const { entries } = await followFeed(app, 'Harbour', titled('One', 'Two', 'Three'), {
    isSummaries: true,
  });
  const world = { app, answer: ANSWERS[1] };
  const pages = [
    ...LINKS,
    ...entries.map(({ url }) => url),
    ...[...'ABC'].map((id) => `https://saves.example/${id}`),
  ];
  pages.forEach((url) => app.web.serve(url, () => world.answer()));
  await app.run(...LINKS.map((url) => saveLink(url)));
  return Object.assign(world, { backup: await app.backUp() });
}

/** What the listener has made, as it is stored. */
async function survey(app) {
  const items = {};
  for (const { id } of await app.db.all('SELECT id FROM items')) {
    const { savedAt, isPassed, isHeard, isDropped, isDeleted, snoozedUntil, position, wordCount } =
      await loadItem(app, id);
    items[id] = {
      status: { savedAt, isPassed, isDropped, isDeleted, snoozedUntil },
      isHeard,
      position,
      wordCount,
    };
  }
  const { item, position } = app.state().playback;
  if (item) items[item.id].position = position;
  return { items, queue: (await readQueue(app.db)).entries, rate: app.state().prefs.rate };
}

// Each action resolves to what it is allowed to change.
const run =
  (toCommand, allowed = () => ({})) =>
  async ({ app }, id, luck, loadedId) => {
    await app.run(toCommand(id, luck));
    return allowed(id, loadedId);
  };
const removing = (setAside) =>
  run(
    (id) => setAside([id]),
    (id) => ({ status: id, heard: id, unqueued: [id], offersUndo: true }),
  );

const ACTIONS = {
  playToday: run(listening.playToday),
  playLatest: run(listening.playLatest),
  playRow: run(listening.playItem),
  playNext: run((id) => listening.playNext([id])),
  pause: run(listening.pausePlayback),
  next: run(listening.skipToNext, (_, loadedId) => ({ unqueued: [loadedId] })),
  async tap({ app }, id, luck) {
    if ((await app.stored(id)).wordCount > 0)
      await app.run(seekTo(id, TEXT.indexOf(' ', luck / 2) + 1));
    return { place: id, heard: id };
  },
  unqueue: run(listening.removeFromQueue, (id) => ({ unqueued: [id], offersUndo: true })),
  snooze: removing(status.snoozeItems),
  drop: removing(status.dropItems),
  delete: removing(status.deleteItems),
  pass: removing(status.passPosts),
  markHeard: removing(status.markHeard),
  markUnheard: run(
    (id) => status.markUnheard([id]),
    (id) => ({ heard: id }),
  ),
  save: run(
    (id) => status.saveItems([id]),
    (id) => ({ status: id }),
  ),
  setRate: run(
    (_, luck) => changePrefs({ rate: 1 + (luck % 3) }),
    () => ({ rate: true }),
  ),
  open: run((id) => fetchText(id)),
  fetchAgain: run(fetchTextAgain),
  refresh: run(() => refresh()),
  dismiss: run(noticeDismissed),
  async listen({ app }, id, luck, loadedId) {
    for (let said = 0; said < luck / 3 && app.speech.queue.length > 0; said += 1)
      app.speech.finish();
    return { place: loadedId, heard: loadedId, unqueued: [loadedId] };
  },
  serve: (world, id, luck) => void (world.answer = ANSWERS[luck % ANSWERS.length]),
  connect: ({ app }, id, luck) => app.network.setOnline(luck % 2 === 0),
  weaken: ({ app }, id, luck) => app.network.setWeak(luck % 2 === 0),
  wait: ({ app }) => passTime(app, 25 * SECOND, 5 * SECOND),
  restart: async (world) => void (world.app = await world.app.restart()),
  backUp: async (world) => void (world.backup = await world.app.backUp()),
  restore: ({ app, backup }) => app.importText(backup),
};

function expectNothingLost(before, after, { unqueued = [], ...allowed }) {
  for (const [id, was] of Object.entries(before.items)) {
    const is = after.items[id];
    if (was.status.isDeleted && !is) continue;
    expect(is.wordCount).toBeGreaterThanOrEqual(was.wordCount);
    if (id !== allowed.status) expect(is.status).toEqual(was.status);
    if (id !== allowed.heard) expect(is.isHeard).toBe(was.isHeard);
    if (id !== allowed.place) expect(is.position).toBe(was.position);
  }
  // An item with no text is skipped when its turn comes.
  const kept = before.queue.filter(
    ({ id, isByHand }) => isByHand && !unqueued.includes(id) && before.items[id].wordCount > 0,
  );
  expect(after.queue).toEqual(expect.arrayContaining(kept));
  if (!allowed.rate) expect(after.rate).toBe(before.rate);
}

async function act(world, { name, luck }) {
  await passTime(world.app, SECOND, SECOND);
  const before = await survey(world.app);
  const ids = Object.keys(before.items).filter((id) => !before.items[id].status.isDeleted);
  const allowed =
    (await ACTIONS[name](world, ids[luck % ids.length], luck, before.queue[0]?.id)) ?? {};
  await settle();
  expectNothingLost(before, await survey(world.app), allowed);
  if (!allowed.offersUndo || luck % 3 === 0) return;

  await world.app.run(undoLast());
  const after = await survey(world.app);
  expectNothingLost(before, after, {});
  if (before.queue.every(({ id }) => before.items[id].wordCount === 400))
    expect(after.queue).toEqual(before.queue);
}

test('whatever happens, only the listener’s own acts lose anything, and passing failures pass', async () => {
  const action = record({
    name: constantFrom(...Object.keys(ACTIONS), 'playNext', 'listen'),
    luck: nat(150),
  });
  const property = asyncProperty(
    array(action, { minLength: 40, maxLength: 60 }),
    async (actions) => {
      const world = await openUsedApp();
      for (const each of actions) await act(world, each);

      [world.answer] = ANSWERS;
      world.app.clock.set(world.app.clock.now() + DAY + MINUTE);
      const app = await world.app.restart();
      for (const { id } of await app.db.all('SELECT id FROM items WHERE url IS NOT NULL')) {
        await app.run(fetchText(id));
        expect(await loadItem(app, id)).toMatchObject({
          outcome: 'ok',
          isIncomplete: false,
          content: { text: TEXT },
        });
      }
    },
  );
  await assert(property, { seed: 13, numRuns: 12, endOnFailure: true, includeErrorInReport: true });
});
