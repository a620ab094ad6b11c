import { HOUR } from '../../src/config/time.js';
import { findSite, listSites } from '../../src/database/sites.js';
import { previewMuting } from '../../src/jobs/feeds/muting.js';
import { createMuteTest, toMutedWord } from '../../src/rules/muting.js';
import { playLatest } from '../../src/store/commands/listening.js';
import * as sites from '../../src/store/commands/sites.js';
import { exportOpml } from '../../src/store/commands/transfer.js';
import { lookups } from '../../src/store/lookups.js';
import { queries } from '../../src/store/queries.js';
import { followFeed, latest, library, titled, titlesOf } from '../support/seed.js';
import { passTime, settle } from '../support/testApp.js';
import { openTestStore } from '../support/testStore.js';

let app;
let harbour;
beforeEach(async () => {
  app = await openTestStore();
  harbour = await followFeed(app, 'Harbour', titled('Tides', 'The election'));
  await followFeed(app, 'Town', titled('Election night'));
});

const shown = async () => titlesOf(await latest(app)).sort();

describe('a muted word', () => {
  test.each([
    ['art', { title: 'Modern ART!' }, true],
    ['art', { title: 'A party of artists' }, false],
    ['ann alder', { author: 'Ann Alder' }, true],
    ['cafe', { excerpt: 'At the café’s door' }, true],
    ['black friday', { title: 'Black-Friday deals' }, true],
    ['C++', { title: 'Why C++ lasts' }, true],
    ['black friday', { title: 'In black', excerpt: 'Friday came.' }, false],
  ])('"%s" in %j: %s', (phrase, post, expected) => {
    const isMuted = createMuteTest([toMutedWord(phrase)]);
    expect(isMuted({ title: '', excerpt: '', ...post }, 'site')).toBe(expected);
  });

  test('hides what its preview showed, from the queue too, until it is removed', async () => {
    const word = toMutedWord('election', harbour.id);
    expect(titlesOf(await previewMuting(app, word))).toEqual(['The election']);
    await app.run(playLatest(), sites.muteWord(word));
    expect(await shown()).toEqual(['Election night', 'Tides']);
    expect(await app.queue()).not.toContain('The election');
    await app.run(sites.unmuteWord(word));
    expect(await shown()).toHaveLength(3);
  });

  test('keeps a new post out of Latest, Play Latest and Save every post', async () => {
    const word = toMutedWord('election');
    await app.run(sites.muteWord(word), sites.changeSite(harbour.id, { saveEvery: true }));
    app.clock.advance(HOUR);
    await followFeed(app, 'Harbour', titled('Nets', 'Election result', 'Tides', 'The election'));
    await app.run(playLatest());
    expect(await shown()).toEqual(['Nets', 'Tides']);
    expect((await app.queue()).sort()).toEqual(['Nets', 'Tides']);
    expect(titlesOf(await library(app, { search: 'harbour' }))).toEqual(['Nets']);
    await app.run(sites.unmuteWord(word));
    expect(await shown()).toContain('Election result');
  });
});

test('a renamed site is announced by its new name, also after a refresh', async () => {
  await app.run(sites.renameSite(harbour.id, 'The Quay'));
  app.clock.advance(HOUR);
  await followFeed(app, 'Harbour', titled('Nets', 'Tides'));
  await app.run(playLatest([harbour.id]));
  expect(app.speech.queue[0].text).toMatch(/, from The Quay\.$/);
  expect((await latest(app)).filter(({ siteName }) => siteName === 'The Quay')).toHaveLength(3);
});

test('a site left out of Play Latest is still listed, and plays when asked', async () => {
  await app.run(sites.changeSite(harbour.id, { isLeftOut: true }), playLatest());
  expect([await app.queue(), (await shown()).length]).toEqual([['Election night'], 3]);
  await app.run(playLatest([harbour.id]));
  expect((await app.queue()).slice(0, 2)).toEqual(['Tides', 'The election']);
});

test('a new address must be a feed that isn’t followed, and the site keeps its posts', async () => {
  const change = (address) => app.dispatch(sites.changeAddress(harbour.id, address));
  await expect(change(app.web.servePage('https://page.example/a'))).rejects.toMatchObject({
    code: 'notAFeed',
  });
  await expect(change('town.example/feed.xml')).rejects.toMatchObject({ code: 'alreadyFollowing' });

  const { feedUrl } = app.web.publish('Moved', [{ title: 'Nets' }, ...harbour.entries]);
  await app.run(sites.changeAddress(harbour.id, feedUrl));
  expect(await findSite(app.db, harbour.id)).toMatchObject({ feedUrl, title: 'Harbour' });
  expect(await shown()).toEqual(['Election night', 'Nets', 'The election', 'Tides']);
});

test.each([
  [
    'a feed',
    {
      body: '<rss><channel><item><title>Stale</title><description>Old.</description></item></channel></rss>',
    },
  ],
  ['a failure', { status: 500 }],
])('%s from a site’s old address counts for nothing once it has a new one', async (_, answer) => {
  let answerLate;
  app.web.serve(harbour.feedUrl, () => new Promise((resolve) => (answerLate = resolve)));
  const refreshing = app.dispatch(sites.refresh({ isAsked: true }));
  await settle();
  const { feedUrl } = app.web.publish('Moved', titled('Nets'));
  await app.run(sites.changeAddress(harbour.id, feedUrl));
  answerLate(answer);
  await refreshing;
  expect(await findSite(app.db, harbour.id)).toMatchObject({ feedUrl, failCount: 0 });
  expect(await shown()).toEqual(['Election night', 'Nets', 'The election', 'Tides']);
});

test('OPML folders arrive as groups, and are exported again', async () => {
  await app.importText(`<opml><body><outline text="Food &amp; drink">
    <outline text="Kitchen" xmlUrl="https://kitchen.example/feed.xml"/></outline></body></opml>`);
  await app.run(sites.groupSite(harbour.id, 'Sea'), exportOpml());
  const other = await openTestStore();
  await other.importText(app.files.shared);
  expect(
    (await listSites(other.db)).map(({ title, groupName }) => [title, groupName]).sort(),
  ).toEqual([
    ['Harbour', 'Sea'],
    ['Kitchen', 'Food & drink'],
    ['Town', null],
  ]);
});

test('lists show a change while a link is still being looked up', async () => {
  const list = queries.endpoints.sites;
  app.web.serve('https://slow.example/', () => new Promise(() => {}));
  await app.run(list.initiate(), lookups.endpoints.link.initiate('https://slow.example/'));
  await app.run(sites.renameSite(harbour.id, 'The Quay'));
  await passTime(app, 500);
  expect(titlesOf(list.select()(app.state()).data)).toContain('The Quay');
});
