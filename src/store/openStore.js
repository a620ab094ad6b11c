import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { RELEASE } from '../config/release.js';
import { listFileNames } from '../database/items.js';
import { explain } from '../i18n/AppError.js';
import { discardUnused } from '../jobs/library/discardUnused.js';
import { addSamples } from '../jobs/library/save.js';
import { openApp, sharedPerServices } from '../jobs/openApp.js';
import { choosePicks } from '../jobs/picks.js';
import { createPlayer } from '../player/createPlayer.js';
import { keepWidgetsCurrent, watchLinks, watchPlan, watchShares } from './arrivals.js';
import { command } from './commands/command.js';
import { changePrefs } from './commands/settings.js';
import { suggestOnce } from './commands/transfer.js';
import { tidyUpAfterUndo } from './commands/undo.js';
import { keepArtworkCurrent, keepIconsCurrent, keepSearchCurrent } from './derived.js';
import { createImporter } from './importer.js';
import { lookups } from './lookups.js';
import { playbackSlice } from './playback.js';
import { prefsSlice, readPrefs } from './prefs.js';
import { queries } from './queries.js';
import { readerSlice } from './reader.js';
import { noticeShown, shellSlice } from './shell.js';
import { transferSlice } from './transfer.js';
import {
  watchClock,
  watchConnection,
  watchDatabase,
  watchOpening,
  watchPlayer,
} from './watchers.js';

/**
 * The store, with the player behind it. Android can rebuild the screens while both live on.
 * `navigation` is what navigation/rootNavigation.js describes.
 */
export const openStore = sharedPerServices(async (services, { navigation, onUpgrade }) => {
  const [app, prefs] = await Promise.all([openApp(services, onUpgrade), readPrefs(services)]);
  const player = createPlayer(app, {
    getPrefs: () => store.getState().prefs,
    onError(error) {
      app.log.error('player', error);
      store.dispatch(noticeShown(explain(error)));
    },
  });
  const context = { app, player, navigation, importer: createImporter(app) };
  const store = configureStore({
    reducer: combineSlices(
      playbackSlice,
      prefsSlice,
      readerSlice,
      shellSlice,
      transferSlice,
      queries,
      lookups,
    ),
    preloadedState: { prefs, playback: player.getState() },
    middleware: (getDefault) =>
      getDefault({
        thunk: { extraArgument: context },
        // These checks walk every cached page, at every spoken word.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(queries.middleware, lookups.middleware),
    // By default, what a query finds is drawn a frame late.
    enhancers: (getDefault) => getDefault({ autoBatch: { type: 'tick' } }),
  });

  watchPlayer(store, context);
  watchClock(store, app);
  await Promise.all([watchConnection(store, app), store.dispatch(setUpFirstScreen())]);
  watchDatabase(store, context);
  // So that the first screen is drawn once, with the picks on it.
  await store.dispatch(queries.endpoints.picks.initiate());
  watchOpening(store, app);
  watchPlan(store, app);
  watchShares(store, app);
  watchLinks(store, app);
  tidyUpAfterUndo(store);
  keepWidgetsCurrent(app);
  keepIconsCurrent(store, app);
  keepArtworkCurrent(store, player);
  keepSearchCurrent(app);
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
  await discardUnused(app);
  await app.files.keepOnly(await listFileNames(app.db));
});
