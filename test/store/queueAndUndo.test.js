import { DAY, HOUR } from '../../src/config/time.js';
import { fetchText } from '../../src/store/commands/items.js';
import * as listening from '../../src/store/commands/listening.js';
import { seekTo } from '../../src/store/commands/reading.js';
import * as status from '../../src/store/commands/status.js';
import { undoLast } from '../../src/store/commands/undo.js';
import { selectWillResume } from '../../src/store/playback.js';
import { noticeDismissed, overlayOpened } from '../../src/store/shell.js';
import { followFeed, latest, saveArticles, titled } from '../support/seed.js';
import { openTestStore } from '../support/testStore.js';

const { clearQueue, pausePlayback, playItem, playLatest, playNext, playToday, removeFromQueue } =
  listening;

let app;
beforeEach(async () => {
  app = await openTestStore();
  await saveArticles(app, ['A', 'B', 'C', 'D', 'E']);
  await app.run(playToday());
  app.speech.reach('came');
});

function speaking() {
  app.speech.finishNaming();
  return app.speech.queue[0]?.text;
}

test.each([
  ['the large button', () => app.run(playToday())],
  ['the widget', () => app.links.arrive('earleaf://play').then(() => app.run(noticeDismissed()))],
])('after a pause, %s resumes the queue as it was', async (_, play) => {
  await app.run(playNext(['E']), playNext(['D']), removeFromQueue('B'), pausePlayback());
  await play();
  expect([await app.queue(), speaking()]).toEqual([
    ['A', 'D', 'E', 'C'],
    'came back to the harbour.',
  ]);
});

test('a new day builds its own queue, and what was queued by hand follows its first item', async () => {
  await app.run(playNext(['E']), removeFromQueue('B'), pausePlayback());
  app.clock.advance(2 * DAY);
  app = await app.restart();
  expect(selectWillResume(app.state())).toBe(false);
  await app.run(playToday());
  expect(await app.queue()).toEqual(['A', 'E', 'B', 'C']);
});

test('listening past midnight brings new picks, and a pause still resumes', async () => {
  app.clock.set(app.clock.now() + 24 * HOUR);
  app.speech.finish();
  await app.run(pausePlayback());
  expect(app.widgets.shown).toMatchObject({ day: '2025-03-13', picks: titled('B', 'C', 'D') });
  await app.run(playToday());
  expect(await app.queue()).toEqual(['A', 'B', 'C']);
});

test('Play on a row plays it now, with what it interrupted next', async () => {
  await app.run(playItem('E'), playItem('C'));
  expect(await app.queue()).toEqual(['C', 'E', 'A', 'B']);
});

test('a tap on a word moves that item’s place, and starts no speech', async () => {
  await app.run(seekTo('E', 49));
  expect([await app.queue(), (await app.stored('E')).position]).toEqual([['A', 'B', 'C'], 49]);
  await app.run(pausePlayback(), seekTo('A', 49));
  expect([speaking(), (await app.stored('A')).position]).toEqual([undefined, 49]);
});

test('the player shows the title that arrives for its item', async () => {
  await saveArticles(app, ['link'], { text: '', isTitleProvisional: true });
  await app.run(clearQueue(), playNext(['link']));
  app.web.servePage('https://saves.example/link', { title: 'Spring tides' });
  await app.run(fetchText('link'));
  expect(app.state().playback.item.title).toBe('Spring tides');
});

test('Mark as heard neither stops speech nor loses the place', async () => {
  app.speech.finish();
  app.speech.reach();
  await app.run(status.markHeard(['A', 'B']));
  expect([await app.queue(), speaking()]).toEqual([['A', 'C'], expect.stringMatching(/^Half/)]);
  await app.run(undoLast());
  expect(await app.queue()).toEqual(['A', 'B', 'C']);
  expect(await app.stored('A')).toMatchObject({ isHeard: false, position: 49 });
});

test.each([
  ['Snooze', status.snoozeItems],
  ['Drop', status.dropItems],
  ['Delete', status.deleteItems],
])('undoing %s brings back the item that was playing', async (_, setAside) => {
  await app.run(setAside(['A']));
  expect(await app.queue()).toEqual(['B', 'C']);
  await app.run(undoLast());
  expect([await app.queue(), speaking()]).toEqual([['A', 'B', 'C'], 'came back to the harbour.']);
});

test('Undo puts a passed post back where it stood', async () => {
  await followFeed(app, 'Harbour', titled('One', 'Two', 'Three', 'Four'));
  await app.run(playLatest(), status.passPosts([(await latest(app))[2].id]), undoLast());
  expect(await app.queue()).toEqual(['One', 'Two', 'Three', 'Four']);
});

test('clearing the queue can be undone', async () => {
  await app.run(clearQueue());
  expect([await app.queue(), speaking()]).toEqual([[], undefined]);
  await app.run(undoLast());
  expect([await app.queue(), speaking()]).toEqual([['A', 'B', 'C'], 'came back to the harbour.']);
});

test('one Undo takes both taps of a double tap, even after a menu has opened', async () => {
  await app.run(
    status.deleteItems(['D']),
    status.deleteItems(['E']),
    overlayOpened('itemMenu'),
    undoLast(),
  );
  for (const id of ['D', 'E'])
    expect(await app.stored(id)).toMatchObject({ isDeleted: false, wordCount: 200 });
});

test('a deleted item leaves when its Undo does', async () => {
  await app.run(status.deleteItems(['D']), noticeDismissed());
  expect(await app.stored('D')).toBeNull();
});

test('the reader follows the player, and closes when its item is set aside with none to follow', async () => {
  app.screens.set('Reader', { id: 'A' });
  await app.run(status.dropItems(['A']));
  expect(app.screens.get('Reader')).toEqual({ id: 'B' });
  await app.run(status.dropItems(['B', 'C']));
  expect(app.screens.has('Reader')).toBe(false);
});
