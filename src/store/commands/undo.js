import { DOUBLE_TAP } from '../../config/limits.js';
import { insertPassages } from '../../database/passages.js';
import { muteWord } from '../../jobs/feeds/muting.js';
import { discardUnused } from '../../jobs/library/discardUnused.js';
import { restoreStatuses } from '../../jobs/library/status.js';
import { noticeDismissed, noticeShown } from '../shell.js';
import { command, during } from './command.js';
import { changePrefs } from './settings.js';

/**
 * Shows `message` with Undo. `step` says what to put back: any of `statuses` (from a job in
 * library/status.js), `queue` (from `player.noteQueue`), `prefs`, `passage` and `mutedWord`. The
 * notice holds it, as its `undo: { steps, at }`.
 */
export const offerUndo =
  (message, step) =>
  (dispatch, getState, { app }) => {
    const at = app.clock.now();
    const last = getState().shell.notice?.undo;
    // The second tap of a double tap lands on whatever slid under the finger. One Undo takes both.
    const earlier = at - last?.at < DOUBLE_TAP ? last.steps : [];
    dispatch(noticeShown(message, { steps: [step, ...earlier], at }));
  };

/** Makes a command that changes items. Nothing is discarded while it runs. */
export const itemChange = (run) =>
  command((context, ...args) =>
    during(context.dispatch, 'changingItems', () => run(context, ...args)),
  );

export const undoLast = itemChange(async ({ app, player, dispatch, getState }) => {
  const steps = getState().shell.notice?.undo?.steps ?? [];
  dispatch(noticeDismissed());
  for (const { statuses, queue, prefs, passage, mutedWord } of steps) {
    if (statuses) await restoreStatuses(app, statuses);
    if (queue) await player.putBack(queue);
    if (prefs) await dispatch(changePrefs(prefs));
    if (passage) await insertPassages(app.db, [{ ...passage, keptAt: app.clock.now() }]);
    if (mutedWord) await muteWord(app, mutedWord);
  }
});

const selectMayUndo = ({ shell }) => Boolean(shell.notice?.undo) || shell.work.changingItems > 0;

/** Removes from the device whatever nothing keeps, unless Undo may still want it back. */
export const tidyUp = command(
  ({ app, getState }) => selectMayUndo(getState()) || discardUnused(app),
);

export function tidyUpAfterUndo({ subscribe, getState, dispatch }) {
  let mayUndo = false;
  subscribe(() => {
    const hasEnded = mayUndo && !selectMayUndo(getState());
    mayUndo = selectMayUndo(getState());
    if (hasEnded) dispatch(tidyUp());
  });
}
