import { toBase64 } from '@exodus/bytes/base64.js';
import { MEGABYTE } from '../../config/limits.js';
import { listAliasesOf } from '../../database/aliases.js';
import { readContents } from '../../database/contents.js';
import { listPickDates, readPicks } from '../../database/dailyPicks.js';
import { listDeletions } from '../../database/deletions.js';
import { listFolders } from '../../database/folders.js';
import { findItems, groupAllItems } from '../../database/items.js';
import { findListings } from '../../database/listings.js';
import { readQueue } from '../../database/playQueue.js';
import { readSeenKeys } from '../../database/seenEntries.js';
import { listSites } from '../../database/sites.js';
import { writeBackup } from '../../formats/backup/backupFile.js';
import { writeOpml } from '../../formats/opml.js';
import { AppError } from '../../i18n/AppError.js';
import { dayOf } from '../../text/calendar.js';
import { deletionsOf } from '../library/discardUnused.js';

const WORDS_AT_ONCE = 50_000;
const FILE_PART_BYTES = MEGABYTE / 4;

/** Shares everything the listener has as one file, without ever holding it all in memory. */
export function shareBackup(app, prefs) {
  const { db, clock, files } = app;

  async function fill(add) {
    const folders = await listFolders(db);
    await add('prefs', [{ prefs }]);
    await add('deletion', await listDeletions(db));
    await add('folder', folders);
    for (const site of await listSites(db)) {
      await add('site', [{ ...site, seenEntries: await readSeenKeys(db, site.id) }]);
    }
    for (const ids of await groupAllItems(db, WORDS_AT_ONCE))
      await addItems(app, add, ids, folders);
    for (const date of await listPickDates(db))
      await add('picks', [{ date, ...(await readPicks(db, date)) }]);
    await add('queue', [await readQueue(db)]);
  }

  const name = `earleaf-backup-${dayOf(clock.now())}.jsonl`;
  return files.share(name, 'application/octet-stream', (write) =>
    writeBackup(write, clock.now(), fill),
  );
}

async function addItems({ db, files }, add, ids, folders) {
  // Asked for together, so that no write lands between them.
  const [items, contentOf, listings] = await Promise.all([
    findItems(db, ids),
    readContents(db, ids),
    findListings(db, ids),
  ]);
  const aliases = await listAliasesOf(db, ids);
  const isLeaving = ({ isDeleted, listedAt }) => isDeleted && listedAt === null;
  const kept = items.filter((item) => !isLeaving(item));
  await add('deletion', items.filter(isLeaving).flatMap(deletionsOf));
  await add(
    'item',
    kept.map((item) => ({
      ...item,
      folder: folders.find(({ id }) => id === item.folderId)?.name,
      aliases: aliases.filter(({ itemId }) => itemId === item.id).map(({ alias }) => alias),
      listings: listings.filter(({ itemId }) => itemId === item.id),
      content: contentOf(item.id).blocks.length > 0 ? contentOf(item.id) : null,
    })),
  );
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
