import { writeDeletions } from '../../database/deletions.js';
import { deleteItems, listUnusedItems } from '../../database/items.js';
import { eraseDeleted } from '../../database/openDatabase.js';
import { deletionKeysOf } from '../../rules/identity.js';
import { atomic } from '../atomic.js';

/** Removes from the device every item that is not saved, listed or queued. No Undo outlasts this. */
export async function discardUnused(app) {
  const discarded = await deleteUnused(app);
  for (const { fileName } of discarded) if (fileName) await app.files.discard(fileName);
  if (discarded.some(({ isDeleted }) => isDeleted)) await eraseDeleted(app.db);
}

const deleteUnused = atomic(async ({ db }) => {
  const unused = await listUnusedItems(db);
  await writeDeletions(db, unused.filter(({ isDeleted }) => isDeleted).flatMap(deletionsOf));
  await deleteItems(
    db,
    unused.map(({ id }) => id),
  );
  return unused;
});

export const deletionsOf = (item) =>
  deletionKeysOf(item).map((key) => ({ key, deletedAt: item.changedAt }));
