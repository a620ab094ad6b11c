import { fileOf } from '../../dev/standIns/files.js';
import { SECOND } from '../../src/config/time.js';
import { readEntitlement } from '../../src/database/entitlement.js';
import { listFolders } from '../../src/database/folders.js';
import { listMutedWords } from '../../src/database/mutedWords.js';
import { listPassages } from '../../src/database/passages.js';
import { listSites } from '../../src/database/sites.js';
import { loadItem } from '../../src/jobs/content.js';
import { listPicks } from '../../src/jobs/picks.js';
import { toMutedWord } from '../../src/rules/muting.js';
import { nameFolder, renameItem, saveText, updatePicks } from '../../src/store/commands/items.js';
import { playNext } from '../../src/store/commands/listening.js';
import { keepPassage, seekTo } from '../../src/store/commands/reading.js';
import { changePrefs, changeReminder } from '../../src/store/commands/settings.js';
import {
  changeSite,
  muteWord,
  refresh,
  renameSite,
  unfollow,
} from '../../src/store/commands/sites.js';
import * as status from '../../src/store/commands/status.js';
import { confirmImport, takeFile } from '../../src/store/commands/transfer.js';
import { noticeDismissed } from '../../src/store/shell.js';
import { epubFile } from '../support/epubFile.js';
import { followFeed, latest, library, saveArticles, titled, titlesOf } from '../support/seed.js';
import { openTestStore } from '../support/testStore.js';

let app;
beforeEach(async () => {
  app = await openTestStore();
  app.clock.advance(SECOND);
});

async function everythingIn(phone) {
  const folders = await listFolders(phone.db);
  const items = [];
  for (const { id } of await phone.db.all('SELECT id FROM items ORDER BY id')) {
    const { folderId, revision, ...item } = await loadItem(phone, id);
    items.push({ ...item, folder: folders.find((folder) => folder.id === folderId)?.name });
  }
  return {
    items,
    folders: folders.map(({ name }) => name),
    sites: (await listSites(phone.db)).map((site) =>
      ['title', 'saveEvery', 'isLeftOut', 'groupName'].map((field) => site[field]),
    ),
    passages: await listPassages(phone.db),
    mutedWords: await listMutedWords(phone.db),
    tagged: titlesOf(await library(phone, { search: 'seabirds' })),
    lists: [await latest(phone), await listPicks(phone)].map(titlesOf),
    queue: await phone.queue(),
    files: [...phone.files.kept],
    prefs: phone.state().prefs,
  };
}

test('a backup restored into an empty app gives the same app, but not the plan', async () => {
  const site = await followFeed(app, 'Harbour', titled('Passed', 'Heard'));
  await app.run(
    changeSite(site.id, { saveEvery: true, isLeftOut: true, groupName: 'Sea' }),
    renameSite(site.id, 'The Quay'),
    muteWord(toMutedWord('muted', site.id)),
    nameFolder('Empty'),
  );
  await followFeed(app, 'Harbour', titled('Passed', 'Heard', 'Kept', 'Deleted', 'Muted'));
  await saveArticles(app, ['Filed', 'Snoozed'], {
    folderId: await app.dispatch(nameFolder('Essays 🍃')),
    tags: 'seabirds',
  });
  const [passed, heard, , deleted] = await latest(app);
  const scan = new TextEncoder().encode(`%PDF-1.7\n${'not text '.repeat(70_000)}`);
  await app.run(
    takeFile(fileOf('scan.pdf', scan)),
    takeFile(fileOf('book.epub', epubFile({ pages: { one: '<p>It was <em>late</em>.</p>' } }))),
    saveText('# Notes\n\n- one thing\n- [another](https://a.example/)'),
    keepPassage('Filed', { start: 49, end: 95 }),
    renameItem('Snoozed', 'My own title'),
    status.passPosts([passed.id]),
    status.markHeard([heard.id]),
    status.deleteItems([deleted.id, 'sample-readers']),
    status.snoozeItems(['Snoozed']),
    ...[
      seekTo('Filed', 49),
      seekTo('sample-bees', 80),
      playNext(['Filed']),
      playNext(['sample-bees']),
    ],
    ...[
      changePrefs({ rate: 1.5, typeface: 'atkinson', neverSaid: ['Hello.'] }),
      updatePicks(),
      noticeDismissed(),
    ],
  );

  const backup = await app.backUp();
  app.clock.advance(SECOND);
  const newPhone = await openTestStore({ stored: {}, web: app.web, clock: app.clock });
  for (let restores = 0; restores < 2; restores += 1) {
    await newPhone.importText(backup);
    await newPhone.run(refresh());
    expect(await everythingIn(newPhone)).toEqual(await everythingIn(app));
  }
  expect(await readEntitlement(newPhone.db)).toMatchObject({ tier: 'free' });
});

describe('over a used app', () => {
  async function changeEverything(phone) {
    phone.clock.advance(5 * SECOND);
    const [folder] = await listFolders(phone.db);
    const [site] = await listSites(phone.db);
    await phone.run(
      ...[
        status.markHeard(['A']),
        status.markUnheard(['B']),
        status.dropItems(['C']),
        status.endSnoozes(['D']),
      ],
      ...[status.moveItems(['A'], null), nameFolder('Long reads', folder.id), seekTo('C', 49)],
      changeSite(site.id, { saveEvery: true }),
      changePrefs({
        rate: 1,
        voiceId: 'plain',
        appearance: 'dark',
        textSize: 24,
        pronunciations: [],
      }),
      changeReminder({ isReminderOn: false }),
      ...[status.deleteItems(['E']), noticeDismissed()],
    );
  }

  let older;
  beforeEach(async () => {
    await saveArticles(app, ['A', 'B', 'C', 'D', 'E'], {
      folderId: await app.dispatch(nameFolder('Essays')),
    });
    await followFeed(app, 'Harbour', titled('Tides'));
    const prefs = { rate: 2, pronunciations: [{ written: 'quay', said: 'key' }] };
    await app.run(
      updatePicks(),
      status.markHeard(['B']),
      status.snoozeItems(['D']),
      changePrefs(prefs),
      changeReminder({ isReminderOn: true }),
    );
    await app.run(noticeDismissed());
    older = await app.backUp();
  });

  test('an older backup undoes nothing', async () => {
    await changeEverything(app);
    const before = await everythingIn(app);
    await app.importText(older);
    expect(await everythingIn(app)).toEqual(before);
    expect(app.notifier.scheduled).toBeNull();
  });

  test('a newer backup brings every change', async () => {
    const other = await openTestStore({ web: app.web });
    await other.importText(older);
    await changeEverything(other);
    await app.importText(await other.backUp());
    expect(await everythingIn(app)).toEqual(await everythingIn(other));
    expect(app.notifier.scheduled).toBeNull();
  });

  test('what was deleted since is left out, and can be restored too', async () => {
    app.clock.advance(SECOND);
    await app.run(status.deleteItems(['E']), unfollow((await listSites(app.db))[0]));
    await app.importText(older);
    expect(app.state().transfer.result).toMatchObject({ added: 0, deleted: 2 });
    await app.run(confirmImport({ takesDeleted: true }));
    expect([await library(app, { search: '/E' }), await latest(app)].map(titlesOf)).toEqual([
      ['E'],
      ['Tides'],
    ]);
  });
});
