import { toBase64 } from '@exodus/bytes/base64.js';
import { MEGABYTE } from '../../config/limits.js';
import { listAliasesOf } from '../../database/aliases.js';
import { readContents } from '../../database/contents.js';
import { listPickDates, readPicks } from '../../database/dailyPicks.js';
import { listDeletions } from '../../database/deletions.js';
import { listFolders } from '../../database/folders.js';
import { findItems, groupAllItems } from '../../database/items.js';
import { findListings } from '../../database/listings.js';
import { listMutedWords } from '../../database/mutedWords.js';
import { findPassages } from '../../database/passages.js';
import { listIcons } from '../../database/pictures.js';
import { readQueue } from '../../database/playQueue.js';
import { readSeenKeys } from '../../database/seenEntries.js';
import { listSites } from '../../database/sites.js';
import { writeBackup } from '../../formats/backup/backupFile.js';
import { writeOpml } from '../../formats/opml.js';
import { AppError } from '../../i18n/AppError.js';
import { dayOf } from '../../text/calendar.js';
import { packContent } from '../../text/packedContent.js';
import { deletionsOf } from '../library/discardUnused.js';
import { withYielding } from '../yielding.js';

const WORDS_AT_ONCE = 100_000;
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
    await add('mutedWord', await listMutedWords(db));
    await add('icon', await listIcons(db));
    for (const ids of await groupAllItems(db, WORDS_AT_ONCE))
      await addItems(app, add, ids, folders);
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

async function addItems({ db, files }, add, ids, folders) {
  // Asked for together, so that no write lands between them.
  const [items, contentOf, listings, aliases, passages] = await Promise.all(
    [findItems, readContents, findListings, listAliasesOf, findPassages].map((read) =>
      read(db, ids),
    ),
  );
  const own = (rows, { id }) => rows.filter(({ itemId }) => itemId === id);
  const isLeaving = ({ isDeleted, listedAt }) => isDeleted && listedAt === null;
  const kept = items.filter((item) => !isLeaving(item));
  await add('deletion', items.filter(isLeaving).flatMap(deletionsOf));
  await add(
    'item',
    kept.map((item) => ({
      ...item,
      folder: folders.find(({ id }) => id === item.folderId)?.name,
      aliases: own(aliases, item).map(({ alias }) => alias),
      listings: own(listings, item),
      passages: own(passages, item),
      content: contentOf(item.id).blocks.length > 0 ? packContent(contentOf(item.id)) : null,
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
