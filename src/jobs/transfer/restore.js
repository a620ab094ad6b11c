import { fromBase64 } from '@exodus/bytes/base64.js';
import { readPicks, writePicks } from '../../database/dailyPicks.js';
import { listFileNames } from '../../database/items.js';
import { readQueue, writeQueue } from '../../database/playQueue.js';
import { readBackup } from '../../formats/backup/backupFile.js';
import { isSaved } from '../../rules/status.js';
import { longAtomic } from '../atomic.js';
import { applyMuting } from '../feeds/muting.js';
import { SAMPLE_IDS } from '../picks.js';
import { restoreDeletions } from './restoreDeletions.js';
import { restoreFolders } from './restoreFolders.js';
import { restoreItems } from './restoreItems.js';
import { restoreIcons, restoreMutedWords, restoreSites } from './restoreSites.js';

const ofType = (records, wanted) => records.filter(({ type }) => type === wanted);

/** Checks a whole backup, and returns its size as `{ sites, articles }`. */
export async function measureBackup(file, onProgress) {
  const size = { sites: 0, articles: 0 };
  await readBackup(file, (records, fractionRead) => {
    size.sites += ofType(records, 'site').length;
    size.articles += ofType(records, 'item').filter(isSaved).length;
    return onProgress(fractionRead);
  });
  return size;
}

// Each takes `(app, records, restoring)`, and they run in this order.
const RESTORERS = {
  prefs: (app, [{ prefs }], { result }) => (result.prefs = prefs),
  deletion: restoreDeletions,
  folder: restoreFolders,
  site: restoreSites,
  mutedWord: restoreMutedWords,
  icon: restoreIcons,
  item: restoreItems,
  file: restoreFiles,
  picks: restorePicks,
  queue: restoreQueue,
};

/**
 * Merges a backup in, all of it or none. Returns `{ added, duplicates, deleted, failed, prefs,
 * createdAt }`, where `deleted` counts what was left out because it was deleted here since. With
 * `takesDeleted`, nothing is.
 */
export const restoreBackup = longAtomic(
  async (app, file, onProgress, { takesDeleted = false } = {}) => {
    const restoring = {
      takesDeleted,
      result: { added: 0, duplicates: 0, deleted: 0, failed: [], prefs: {} },
      // From what the backup calls a thing to its id here.
      folderIds: new Map(),
      siteIds: new Map(),
      itemIds: new Map(),
      // From a file's name to what takes its parts, or to false if no item wants it.
      fileWriters: new Map(),
    };
    const createdAt = await readBackup(file, async (records, fractionRead) => {
      restoring.letOthersIn = () => onProgress(fractionRead);
      for (const [type, restore] of Object.entries(RESTORERS)) {
        const batch = ofType(records, type);
        if (batch.length > 0) await restore(app, batch, restoring);
      }
      await restoring.letOthersIn();
    });
    await applyMuting(app);
    return { ...restoring.result, createdAt };
  },
);

async function restoreFiles({ db, files }, records, { fileWriters }) {
  for (const { fileName, base64, isLast } of records) {
    if (!fileWriters.has(fileName)) {
      const isWanted = (await listFileNames(db)).includes(fileName);
      fileWriters.set(fileName, isWanted && files.keepInParts(fileName));
    }
    const addPart = fileWriters.get(fileName);
    if (addPart) await addPart(fromBase64(base64), isLast);
  }
}

async function restorePicks({ db }, records, { itemIds }) {
  for (const { date, itemIds: pickIds } of records) {
    const here = await readPicks(db, date);
    if (!here.itemIds.every((id) => SAMPLE_IDS.includes(id))) continue;
    await writePicks(db, date, { ...here, itemIds: pickIds.map((id) => itemIds.get(id) ?? id) });
  }
}

async function restoreQueue({ db }, [{ entries, playedOn }], { itemIds }) {
  // A phone that has played anything has had a queue of its own since.
  const here = await readQueue(db);
  if (here.entries.length > 0 || here.playedOn !== null) return;
  const restored = entries.map((entry) => ({ ...entry, id: itemIds.get(entry.id) ?? entry.id }));
  await writeQueue(db, { entries: restored, isStarted: false, playedOn });
}
