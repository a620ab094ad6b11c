import { clearDownloads, queueDownloads } from '../../database/downloads.js';
import { listIdsInFolder } from '../../database/saves.js';
import { runDownloads } from '../../jobs/downloads.js';
import { command } from './command.js';

export const resumeDownloads = command(({ app, getState }) =>
  runDownloads(app, getState().prefs.pictures),
);

export const download = command(async ({ app, dispatch }, ids) => {
  await queueDownloads(app.db, ids);
  // The first call may only join a run that is just ending.
  await dispatch(resumeDownloads());
  await dispatch(resumeDownloads());
});

export const downloadFolder = command(async ({ app, dispatch }, id) =>
  dispatch(download(await listIdsInFolder(app.db, id))),
);

/** Cancels what is waiting, or puts away the result. */
export const endDownloads = command(({ app }) => clearDownloads(app.db));
