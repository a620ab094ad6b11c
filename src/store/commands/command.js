import { explain } from '../../i18n/AppError.js';
import { noticeShown } from '../shell.js';

/**
 * Makes a thunk creator of `run({ app, player, dispatch, getState }, ...arguments)`. A failure
 * rejects, for the screen to show beside its cause.
 */
export const request =
  (run) =>
  (...args) =>
  async (dispatch, getState, extra) =>
    run({ ...extra, dispatch, getState }, ...args);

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
