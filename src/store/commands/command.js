import { explain } from '../../i18n/AppError.js';
import { noticeShown, workEnded, workStarted } from '../shell.js';

/**
 * Makes a thunk creator of `run({ app, player, navigation, importer, dispatch, getState }, ...args)`.
 * A failure is logged and rejects, for the screen to show beside its cause.
 */
export const request =
  (run) =>
  (...args) =>
  async (dispatch, getState, extra) => {
    try {
      return await run({ ...extra, dispatch, getState }, ...args);
    } catch (error) {
      extra.app.log.error('command', error);
      throw error;
    }
  };

/** Like `request`, but a failure is shown as a notice. Resolves to whether it worked. */
export const command =
  (run) =>
  (...args) =>
  async (dispatch) => {
    try {
      await dispatch(request(run)(...args));
      return true;
    } catch (error) {
      dispatch(noticeShown(explain(error)));
      return false;
    }
  };

/** Runs `task`, while the store knows that work of that `name` is under way. */
export function during(dispatch, name, task) {
  dispatch(workStarted(name));
  return task().finally(() => dispatch(workEnded(name)));
}
