import { SNOOZE_LENGTH } from '../../config/limits.js';
import { listFolders } from '../../database/folders.js';
import { findItems, updateItems } from '../../database/items.js';
import { listPostIdsBetween } from '../../database/listings.js';
import { needsFetch } from '../../rules/fullText.js';
import { DELETED_STATUS, isSaved, savedStatus } from '../../rules/status.js';
import { startOfDay } from '../../text/calendar.js';
import { atomic } from '../atomic.js';

// What the listener can do to items. Each job takes their ids, and resolves to the statuses that it
// replaced, for restoreStatuses.

const statusChange = (changesFor) =>
  atomic(async (app, ids, ...args) => {
    const items = await findItems(app.db, ids);
    const changes = items.map((item) => ({
      id: item.id,
      ...changesFor(item, app.clock.now(), ...args),
    }));
    await writeStatuses(app, changes);
    return changes.map((change, index) =>
      Object.fromEntries(Object.keys(change).map((field) => [field, items[index][field]])),
    );
  });

// Most of a selection gets the same change, and so the same statement.
async function writeStatuses({ db, clock }, statuses) {
  const idsByChange = new Map();
  for (const { id, ...fields } of statuses) {
    const key = JSON.stringify(fields);
    if (!idsByChange.has(key)) idsByChange.set(key, []);
    idsByChange.get(key).push(id);
  }
  for (const [key, ids] of idsByChange)
    await updateItems(db, ids, { ...JSON.parse(key), changedAt: clock.now() });
}

export const restoreStatuses = atomic(async (app, statuses) => {
  const folderIds = (await listFolders(app.db)).map(({ id }) => id);
  const isFolderGone = ({ folderId }) => folderId && !folderIds.includes(folderId);
  await writeStatuses(
    app,
    statuses.map((status) => (isFolderGone(status) ? { ...status, folderId: null } : status)),
  );
});

export const saveItems = statusChange((item, now) => ({
  ...savedStatus(item, now),
  wantsText: needsFetch(item),
}));

/** A post is saved first, so that it is still there in a week. */
export const snoozeItems = statusChange((item, now) => ({
  ...savedStatus(item, now),
  snoozedUntil: now + SNOOZE_LENGTH,
}));

/** A save stays in the Library but is never picked. A post is let pass. */
export const dropItems = statusChange((item) => ({
  isDropped: isSaved(item),
  isPassed: item.listedAt !== null,
}));

/** The rest of the item goes once nothing keeps it: see discardUnused. */
export const deleteItems = statusChange(() => DELETED_STATUS);

export const endSnoozes = statusChange(() => ({ snoozedUntil: null }));
export const undropItems = statusChange(() => ({ isDropped: false }));
export const markHeard = statusChange(() => ({ isHeard: true }));
export const markUnheard = statusChange(() => ({ isHeard: false }));
export const moveItems = statusChange((item, now, folderId) => ({ folderId }));
export const passPosts = statusChange(() => ({ isPassed: true }));

export const passDay = atomic(async (app, time) =>
  passPosts(app, await listPostIdsBetween(app.db, startOfDay(time), startOfDay(time, 1))),
);
