import { t } from '../../i18n/index.js';
import * as jobs from '../../jobs/library/setAside.js';
import { noticeDismissed, noticeShown, readerClosed } from '../shell.js';
import { command } from './command.js';

const DOUBLE_TAP = 500;

const setAside = (job, noticeKey) =>
  command(async ({ app, player, pending, dispatch, getState }, target) => {
    const { ids, undo } = await job(app, target);
    const { item, upNext } = player.getState();
    const queued = [item, ...upNext].map((each) => each?.id).filter((id) => ids.includes(id));
    // The second tap of a double tap lands on whatever slid under the finger. One Undo takes both.
    const isDoubleTap = app.clock.now() - pending.setAsideAt < DOUBLE_TAP;
    pending.undos = [{ undo, queued }, ...(isDoubleTap ? pending.undos : [])];
    pending.setAsideAt = app.clock.now();
    dispatch(noticeShown(t(noticeKey), true));
    const removal = player.remove(ids);
    // By now the reader has followed the player on to its next item, if it had one.
    if (ids.includes(getState().shell.reader.id)) dispatch(readerClosed());
    await removal;
  });

export const snoozeItem = setAside(jobs.snoozeItem, 'notice.snoozed');
export const dropItem = setAside(jobs.dropItem, 'notice.dropped');
export const deleteItem = setAside(jobs.deleteItem, 'notice.deleted');
export const passPost = setAside(jobs.passPost, 'notice.passed');
export const passDay = setAside(jobs.passDay, 'notice.dayPassed');

export const undoLast = command(async ({ player, pending, dispatch }) => {
  dispatch(noticeDismissed());
  for (const { undo, queued } of pending.undos.splice(0)) {
    await undo();
    if (queued.length > 0) await player.playNext(...queued);
  }
});
