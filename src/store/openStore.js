import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { RELEASE } from '../config/release.js';
import { explain } from '../i18n/AppError.js';
import { discardDeletedPdfs } from '../jobs/library/addPdf.js';
import { addSamples } from '../jobs/library/save.js';
import { openApp, sharedPerServices } from '../jobs/openApp.js';
import { choosePicks } from '../jobs/picks.js';
import { createPlayer } from '../player/createPlayer.js';
import { keepWidgetsCurrent, watchLinks, watchPlan, watchShares } from './arrivals.js';
import { command } from './commands/command.js';
import { changePrefs } from './commands/settings.js';
import { suggestOnce } from './commands/transfer.js';
import { playbackSlice } from './playback.js';
import { prefsSlice, readPrefs } from './prefs.js';
import { queries } from './queries.js';
import { noticeShown, shellSlice } from './shell.js';
import { transferSlice } from './transfer.js';
import {
  watchClock,
  watchConnection,
  watchDatabase,
  watchOpening,
  watchPlayer,
} from './watchers.js';

/** The store, with the player behind it. Android can rebuild the screens while both live on. */
export const openStore = sharedPerServices(async (services) => {
  const [app, prefs] = await Promise.all([openApp(services), readPrefs(services)]);
  const player = createPlayer(app, {
    getPrefs: () => store.getState().prefs,
    onError: (error) => store.dispatch(noticeShown(explain(error))),
  });
  const store = configureStore({
    reducer: combineSlices(playbackSlice, prefsSlice, shellSlice, transferSlice, queries),
    preloadedState: { prefs, playback: player.getState() },
    middleware: (getDefault) =>
      getDefault({
        // `pending` holds what a later command needs and the store can't: functions and whole files.
        thunk: { extraArgument: { app, player, pending: {} } },
        // These checks walk every cached page, at every spoken word.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(queries.middleware),
  });

  watchPlayer(store, player);
  watchClock(store, app);
  await Promise.all([watchConnection(store, app), store.dispatch(setUpFirstScreen())]);
  watchDatabase(store, app);
  watchOpening(store, app);
  watchPlan(store, app);
  watchShares(store, app);
  watchLinks(store, app);
  keepWidgetsCurrent(app);
  return store;
});

// A command, so that the app still opens when the disk is too full to write to.
const setUpFirstScreen = command(async ({ app, player, dispatch, getState }) => {
  await player.restore();
  const { firstVersion } = getState().prefs;
  if (firstVersion === null) {
    await addSamples(app);
    await dispatch(changePrefs({ firstVersion: RELEASE }));
  } else if (firstVersion !== RELEASE) {
    await dispatch(suggestOnce());
  }
  await choosePicks(app);
  await discardDeletedPdfs(app);
});
