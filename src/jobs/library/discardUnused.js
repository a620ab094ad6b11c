import { writeDeletions } from '../../database/deletions.js';
import { deleteItems, listUnusedItems } from '../../database/items.js';
import { emptyWriteAheadLog } from '../../database/openDatabase.js';
import { deleteUnusedIcons } from '../../database/pictures.js';
import { deletionKeysOf } from '../../rules/identity.js';
import { atomic } from '../atomic.js';
import { trimPictures } from '../pictures.js';

/** Removes from the device every item that is not saved, listed or queued. No Undo outlasts this. */
export async function discardUnused(app) {
  const discarded = await deleteUnused(app);
  for (const { fileName } of discarded) if (fileName) await app.files.discard(fileName);
  if (discarded.length > 0) await deleteUnusedIcons(app.db).then(() => trimPictures(app));
  if (discarded.some(({ isDeleted }) => isDeleted)) await emptyWriteAheadLog(app.db);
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
