import { t } from '../../i18n/index.js';
import * as jobs from '../../jobs/library/status.js';
import { announceSave, updatePicks } from './items.js';
import { itemChange, offerUndo } from './undo.js';

// Each of these takes the ids of the items to change.

const idsOf = (statuses) => statuses.map(({ id }) => id);

/** Makes a command that takes items out of the queue and the reader too. */
const setAside = (job, noticeKey) =>
  itemChange(async ({ app, player, navigation, dispatch }, target) => {
    const statuses = await job(app, target);
    const ids = idsOf(statuses);
    const { item, upNext } = player.getState();
    const readingId = navigation.paramsOf('Reader')?.id;
    // The reader follows the player on to its next item, if it has one.
    const willFollow = item?.id === readingId && upNext.some(({ id }) => !ids.includes(id));
    if (ids.includes(readingId) && !willFollow) navigation.close('Reader');
    dispatch(offerUndo(t(noticeKey), { statuses, queue: player.noteQueue(ids) }));
    await player.remove(ids);
  });

export const snoozeItems = setAside(jobs.snoozeItems, 'notice.snoozed');
export const dropItems = setAside(jobs.dropItems, 'notice.dropped');
export const deleteItems = setAside(jobs.deleteItems, 'notice.deleted');
export const passPosts = setAside(jobs.passPosts, 'notice.passed');
export const passDay = setAside(jobs.passDay, 'notice.dayPassed');

/** The item in the player stays there, and plays on. */
export const markHeard = itemChange(async ({ app, player, dispatch }, ids) => {
  const statuses = await jobs.markHeard(app, ids);
  const waiting = ids.filter((id) => id !== player.getState().item?.id);
  dispatch(offerUndo(t('notice.heard'), { statuses, queue: player.noteQueue(waiting) }));
  await player.remove(waiting);
});

const bringBack = (job) =>
  itemChange(async ({ app, dispatch }, ids) => {
    await job(app, ids);
    dispatch(updatePicks());
  });

export const markUnheard = bringBack(jobs.markUnheard);
export const undropItems = bringBack(jobs.undropItems);
export const endSnoozes = bringBack(jobs.endSnoozes);

export const saveItems = itemChange(async ({ app, dispatch }, ids) => {
  await jobs.saveItems(app, ids);
  dispatch(announceSave());
});

export const moveItems = itemChange(async ({ app, dispatch }, ids, folder) => {
  const statuses = await jobs.moveItems(app, ids, folder?.id ?? null);
  dispatch(
    offerUndo(t('notice.moved', { folder: folder?.name ?? t('library.title') }), { statuses }),
  );
});
