import { writeSeenKeys } from '../../database/seenEntries.js';
import { findSite, insertSites, updateSite } from '../../database/sites.js';
import { findFollowed, toSite } from '../feeds/follow.js';
import { findLaterDeletions } from './restoreDeletions.js';

// What the listener has set for a site, as opposed to what its checks have found.
const choicesOf = ({ playFirst, saveEvery, changedAt }) => ({ playFirst, saveEvery, changedAt });

export async function restoreSites(app, records, restoring) {
  const { db } = app;
  const { result, siteIds } = restoring;
  const idOf = (record) => record.id ?? toSite(record).id;
  const isDeletedSince = await findLaterDeletions(app, records.map(idOf), restoring);

  for (const record of records) {
    const { feedUrl, followedAt, changedAt, lastSuccessAt, newestPostAt } = record;
    const id = idOf(record);
    const here = (await findSite(db, id)) ?? (await findFollowed(app, [feedUrl]));
    if (here) {
      if (changedAt > here.changedAt) await updateSite(db, here.id, choicesOf(record));
      result.duplicates += 1;
    } else if (isDeletedSince(id, Math.max(followedAt, changedAt))) {
      result.deleted += 1;
      continue;
    } else {
      const site = toSite(record, followedAt ?? app.clock.now());
      await insertSites(db, [{ ...site, ...choicesOf(record), id, lastSuccessAt, newestPostAt }]);
      await writeSeenKeys(db, id, record.seenEntries);
      result.added += 1;
    }
    siteIds.set(id, here?.id ?? id);
  }
}
