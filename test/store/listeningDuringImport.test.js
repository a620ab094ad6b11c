import { longAtomic } from '../../src/jobs/atomic.js';
import { request } from '../../src/store/commands/command.js';
import { playItem, playLast, skipToNext } from '../../src/store/commands/listening.js';
import { seekTo } from '../../src/store/commands/reading.js';
import { prose } from '../support/content.js';
import { saveArticles } from '../support/seed.js';
import { settle } from '../support/testApp.js';
import { openTestStore } from '../support/testStore.js';

const importUntil = request(({ app }, ending) =>
  longAtomic((inside) => saveArticles(inside, ['Imported']).then(() => ending))(app),
);

const ENDINGS = {
  ends: ({ app, resolve }) => settle(resolve()).then(() => app),
  fails: ({ app, reject }) => settle(reject(new Error('Halfway'))).then(() => app),
  'is killed': ({ app }) => app,
};

test.each(Object.keys(ENDINGS))(
  'the player moves on during an import, and its places are kept when that %s',
  async (name) => {
    const app = await openTestStore();
    await saveArticles(app, ['A', 'B']);
    await app.run(playItem('A'), playLast(['B']));
    let end;
    const ending = new Promise((resolve, reject) => (end = { resolve, reject }));
    app.dispatch(importUntil(ending)).catch(() => {});
    await settle();

    app.speech.reach('ferry');
    await app.run(skipToNext());
    app.speech.reach();
    app.speech.finish();
    await settle(app.speech.reach());

    const restarted = await (await ENDINGS[name]({ app, ...end })).restart();
    expect(await restarted.stored('A')).toMatchObject({ position: 8 });
    expect(restarted.state().playback).toMatchObject({ item: { id: 'B' }, position: 49 });
    expect(Boolean(await restarted.stored('Imported'))).toBe(name === 'ends');
  },
);

test('a text that the player fetched during an import is whole after a kill', async () => {
  const app = await openTestStore();
  await saveArticles(app, ['A'], { text: '' });
  app.web.servePage((await app.stored('A')).url, { title: 'A', text: prose(200) });
  app.dispatch(importUntil(new Promise(() => {})));
  await app.run(playItem('A'));
  const restarted = await app.restart();
  expect((await restarted.openItem('A')).content.text).toBe(prose(200));
});

test('the next item starts from its latest place while the database answers nobody', async () => {
  const app = await openTestStore();
  await saveArticles(app, ['A', 'B']);
  await app.run(playItem('A'), playLast(['B']), seekTo('B', 49));
  app.db.transaction(() => new Promise(() => {}));
  await app.run(skipToNext());
  app.speech.reach();
  expect(app.state().playback).toMatchObject({
    item: { id: 'B' },
    status: 'playing',
    position: 49,
  });
});

test('a run of short notes plays through while the database answers nobody', async () => {
  const app = await openTestStore();
  await saveArticles(app, ['A', 'B', 'C', 'D'], { text: 'The ferry is late.' });
  await app.run(playItem('A'), playLast(['B', 'C', 'D']));
  app.db.transaction(() => new Promise(() => {}));
  await app.run(skipToNext(), skipToNext(), skipToNext());
  expect(app.state().playback).toMatchObject({ item: { id: 'D' }, status: 'playing' });
});

test('a restore that changes no setting of the voice does not restart its sentence', async () => {
  const app = await openTestStore();
  await saveArticles(app, ['A']);
  await app.run(playItem('A'));
  app.speech.reach('ferry');
  await app.importText(await app.backUp());
  expect(app.state().transfer.step).toBe('done');
  expect(app.speech.dropped).toEqual([]);
});
