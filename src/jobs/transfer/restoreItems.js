import { writeAlias } from '../../database/aliases.js';
import { describeContent } from '../../database/contents.js';
import { findItems, insertItems, lookUpAddresses } from '../../database/items.js';
import { insertListings } from '../../database/listings.js';
import { insertPassages } from '../../database/passages.js';
import { insertPlaces } from '../../database/places.js';
import { deletionKeysOf, isSameStory } from '../../rules/identity.js';
import { DELETED_STATUS, isSaved } from '../../rules/status.js';
import { countSpokenWordsSteps, EMPTY_CONTENT } from '../../text/content.js';
import { unpackContent } from '../../text/packedContent.js';
import { runStepsYielding } from '../../text/steps.js';
import { loadItem, rangeIn } from '../content.js';
import { mergeInto } from '../library/mergeItems.js';
import { findLaterDeletions } from './restoreDeletions.js';
import { restoreFolders } from './restoreFolders.js';

export async function restoreItems(app, records, restoring) {
  const { folderIds } = restoring;
  const unlisted = new Set(
    records.map(({ folder }) => folder).filter((name) => name && !folderIds.has(name)),
  );
  await restoreFolders(
    app,
    [...unlisted].map((name) => ({ name, changedAt: 0 })),
    restoring,
  );

  const items = [];
  for (const record of records) {
    const content = unpackContent(record.content ?? EMPTY_CONTENT);
    await runStepsYielding(countSpokenWordsSteps(content), restoring.letOthersIn);
    items.push({
      ...record,
      ...describeContent(content),
      author: content.author ?? record.author,
      content,
      folderId: folderIds.get(record.folder) ?? null,
    });
  }
  // Backup 1 has a story once for each feed that listed it. Copies follow, and join the first.
  const urls = new Set();
  const firsts = new Set(items.filter(({ url }) => !url || (!urls.has(url) && urls.add(url))));
  await restoreBatch(app, [...firsts], restoring);
  for (const item of items) if (!firsts.has(item)) await restoreBatch(app, [item], restoring);
}

async function restoreBatch(app, items, restoring) {
  const { result, itemIds, siteIds, takesDeleted } = restoring;
  const findTwin = await lookUpTwins(app, items);
  const isDeletedSince = await findLaterDeletions(app, items.flatMap(deletionKeysOf), restoring);
  const fresh = [];
  for (const item of items) {
    const twin = findTwin(item);
    const changedAt = Math.max(item.changedAt, item.savedAt);
    const isUnwanted = twin
      ? twin.isDeleted && twin.changedAt >= changedAt && !takesDeleted
      : deletionKeysOf(item).some((key) => isDeletedSince(key, changedAt));
    if (isSaved(item)) result[countedAs(twin, isUnwanted)] += 1;

    if (twin) {
      const isRevived = twin.isDeleted && isSaved(item) && !isUnwanted;
      await mergeInto(
        app,
        twin,
        isRevived ? { ...item, changedAt: Math.max(changedAt, twin.changedAt + 1) } : item,
      );
      if (twin.id !== item.id) itemIds.set(item.id, twin.id);
    } else if (!isUnwanted || item.listings.length > 0) {
      fresh.push(isUnwanted ? { ...item, ...DELETED_STATUS } : item);
    }
  }
  await insertItems(app.db, fresh);
  await insertPlaces(app.db, fresh);
  for (const { id, aliases } of fresh)
    for (const alias of aliases) await writeAlias(app.db, alias, id);
  for (const item of items)
    if (item.passages.length > 0) await restorePassages(app, item, restoring);

  const listings = items.flatMap(({ id, listings: listed }) =>
    listed.map(({ siteId, listedAt }) => ({
      itemId: itemIds.get(id) ?? id,
      siteId: siteIds.get(siteId),
      listedAt,
    })),
  );
  await insertListings(
    app.db,
    listings.filter(({ siteId }) => siteId),
  );
}

async function restorePassages(app, { id, content, passages }, restoring) {
  const here = await loadItem(app, restoring.itemIds.get(id) ?? id);
  if (!here) return;
  const isDeletedSince = await findLaterDeletions(
    app,
    passages.map((passage) => passage.id),
    restoring,
  );
  const moved = passages
    .filter((passage) => !isDeletedSince(passage.id, passage.keptAt))
    .map((passage) => ({
      ...passage,
      ...rangeIn(here.content.text, content.text, passage),
      itemId: here.id,
    }));
  await insertPassages(app.db, moved);
}

function countedAs(twin, isUnwanted) {
  if (isUnwanted) return 'deleted';
  return twin && isSaved(twin) ? 'duplicates' : 'added';
}

async function lookUpTwins({ db }, items) {
  const sameIds = await findItems(
    db,
    items.map(({ id }) => id),
  );
  const byId = new Map(sameIds.map((item) => [item.id, item]));
  const itemsAt = await lookUpAddresses(
    db,
    items.map(({ url }) => url),
  );
  return (item) => {
    const here = itemsAt(item.url);
    return (
      here.find(({ id }) => id === item.id) ??
      here.find((other) => isSameStory(other, item)) ??
      byId.get(item.id)
    );
  };
}
