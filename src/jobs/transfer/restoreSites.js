import { insertMutedWords } from '../../database/mutedWords.js';
import { writeIcon } from '../../database/pictures.js';
import { writeSeenKeys } from '../../database/seenEntries.js';
import { insertSites, listSites, updateSite } from '../../database/sites.js';
import { siteAt } from '../../rules/siteAddress.js';
import { renameSite } from '../feeds/editSite.js';
import { toSite } from '../feeds/follow.js';
import { findLaterDeletions } from './restoreDeletions.js';

// What the listener has set for a site, as opposed to what its checks have found.
const CHOICES = [
  'title',
  'feedUrl',
  'login',
  'groupName',
  'playFirst',
  'saveEvery',
  'isLeftOut',
  'changedAt',
];
const choicesOf = (record) => Object.fromEntries(CHOICES.map((name) => [name, record[name]]));

export async function restoreSites(app, records, restoring) {
  const { db } = app;
  const { result, siteIds } = restoring;
  const idOf = (record) => record.id ?? toSite(record).id;
  const isDeletedSince = await findLaterDeletions(app, records.map(idOf), restoring);
  const followed = await listSites(db);
  const added = [];
  const changed = [];
  const seenKeys = {};

  for (const record of records) {
    const { feedUrl, followedAt, changedAt, lastSuccessAt, newestPostAt } = record;
    const id = idOf(record);
    const here = followed.find((site) => site.id === id) ?? siteAt(followed, feedUrl);
    if (here) {
      if (changedAt > here.changedAt) changed.push({ here, record });
      result.duplicates += 1;
    } else if (isDeletedSince(id, Math.max(followedAt, changedAt))) {
      result.deleted += 1;
      continue;
    } else {
      const site = { ...toSite(record, followedAt ?? app.clock.now()), ...choicesOf(record), id };
      followed.push(site);
      added.push({ ...site, lastSuccessAt, newestPostAt });
      seenKeys[id] = record.seenEntries;
      result.added += 1;
    }
    siteIds.set(id, here?.id ?? id);
  }
  await insertSites(db, added);
  await writeSeenKeys(db, seenKeys);
  for (const { here, record } of changed) {
    if (record.title !== here.title) await renameSite(app, here.id, record.title);
    await updateSite(db, here.id, choicesOf(record));
  }
}

export async function restoreMutedWords(app, records, restoring) {
  const isDeletedSince = await findLaterDeletions(
    app,
    records.map(({ id }) => id),
    restoring,
  );
  const words = records
    .filter(({ id, addedAt }) => !isDeletedSince(id, addedAt))
    .map((word) => ({ ...word, siteId: word.siteId && restoring.siteIds.get(word.siteId) }));
  await insertMutedWords(
    app.db,
    words.filter(({ siteId }) => siteId !== undefined),
  );
}

export async function restoreIcons({ db }, records) {
  for (const { host, src } of records)
    await writeIcon(db, `https://${host}`, src, { isFallback: true });
}
