import { toBase64 } from '@exodus/bytes/base64.js';
import { MEGABYTE } from '../../config/limits.js';
import { listPickDates, readPicks } from '../../database/dailyPicks.js';
import { listDeletions } from '../../database/deletions.js';
import { listFolders } from '../../database/folders.js';
import { listMutedWords } from '../../database/mutedWords.js';
import { listIcons } from '../../database/pictures.js';
import { readQueue } from '../../database/playQueue.js';
import { readSeenKeys } from '../../database/seenEntries.js';
import { listSites } from '../../database/sites.js';
import { groupAllItems, readWholeItems } from '../../database/wholeItems.js';
import { writeBackup } from '../../formats/backup/backupFile.js';
import { writeOpml } from '../../formats/opml.js';
import { AppError } from '../../i18n/AppError.js';
import { dayOf } from '../../text/calendar.js';
import { deletionsOf } from '../library/discardUnused.js';
import { withYielding } from '../yielding.js';

const WORDS_AT_ONCE = 250_000;
const SITES_AT_ONCE = 50;
const FILE_PART_BYTES = MEGABYTE / 4;

/** Shares everything the listener has as one file, without ever holding it all in memory. */
export function shareBackup(app, prefs) {
  const { db, clock, files } = app;

  async function fill(add) {
    await add('prefs', [{ prefs }]);
    await add('deletion', await listDeletions(db));
    await add('folder', await listFolders(db));
    await addSites(db, add);
    await add('mutedWord', await listMutedWords(db));
    await add('icon', await listIcons(db));
    const groups = await groupAllItems(db, WORDS_AT_ONCE);
    // SQLite reads each group while the one before it is written.
    let items = [];
    for (const ids of groups)
      [items] = await Promise.all([readWholeItems(db, ids), addItems(app, add, items)]);
    await addItems(app, add, items);
    for (const date of await listPickDates(db))
      await add('picks', [{ date, ...(await readPicks(db, date)) }]);
    await add('queue', [await readQueue(db)]);
  }

  const letOthersIn = withYielding(clock);
  const name = `earleaf-backup-${dayOf(clock.now())}.jsonl`;
  return files.share(name, 'application/octet-stream', (write) =>
    writeBackup((text) => write(text).then(letOthersIn), clock.now(), fill),
  );
}

async function addSites(db, add) {
  const sites = await listSites(db);
  while (sites.length > 0) {
    const some = sites.splice(0, SITES_AT_ONCE);
    const seenKeysOf = await readSeenKeys(
      db,
      some.map(({ id }) => id),
    );
    await add(
      'site',
      some.map((site) => ({ ...site, seenEntries: seenKeysOf(site.id) })),
    );
  }
}

async function addItems({ files }, add, items) {
  const isLeaving = ({ isDeleted, listedAt }) => isDeleted && listedAt === null;
  const kept = items.filter((item) => !isLeaving(item));
  await add('deletion', items.filter(isLeaving).flatMap(deletionsOf));
  await add('item', kept);
  for (const { fileName } of kept) {
    const file = fileName && (await files.find(fileName));
    for (let offset = 0; offset < file?.size; offset += FILE_PART_BYTES) {
      const base64 = toBase64(await file.read(offset, FILE_PART_BYTES));
      await add('file', [{ fileName, base64, isLast: offset + FILE_PART_BYTES >= file.size }]);
    }
  }
}

export async function shareOpml({ db, files }) {
  const sites = await listSites(db);
  if (sites.length === 0) throw new AppError('noSitesToExport');
  await files.share('earleaf-sites.opml', 'text/x-opml', (write) => write(writeOpml(sites)));
}
