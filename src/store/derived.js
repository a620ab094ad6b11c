import { SECOND } from '../config/time.js';
import { listIcons } from '../database/pictures.js';
import { updateWordFilters } from '../jobs/library/searchTexts.js';
import { iconOf, pictureOf } from '../rules/pictures.js';
import { loadPicture } from './commands/reading.js';
import { shellChanged } from './shell.js';

// What is worked out from the database, and kept up to date with it.

const QUIET_TIME = 5 * SECOND;

export function keepIconsCurrent({ dispatch }, { db, log }) {
  const update = () =>
    listIcons(db).then(
      (rows) =>
        dispatch(
          shellChanged({ icons: Object.fromEntries(rows.map(({ host, src }) => [host, src])) }),
        ),
      log.caught('icons'),
    );
  db.onChange((tables) => tables.includes('icons') && update());
  update();
}

export function keepSearchCurrent(app) {
  let cancel;
  function updateWhenQuiet() {
    cancel?.();
    const cancelThis = (cancel = app.clock.after(QUIET_TIME, () =>
      updateWordFilters(app, () => cancel === cancelThis).catch(app.log.caught('search')),
    ));
  }
  app.db.onChange((tables) => tables.includes('contents') && updateWhenQuiet());
  updateWhenQuiet();
}

/** Gives the lock screen the item's picture or its site's icon, once speech has begun. */
export function keepArtworkCurrent({ dispatch, getState }, player) {
  player.subscribe(async ({ item, status, artwork }, previous) => {
    if (status !== 'playing' || previous.status === 'playing' || artwork) return;
    const isWanted = () => player.getState().item?.id === item.id;
    for (const source of [pictureOf(item, item.image), iconOf(item.url, getState().shell.icons)]) {
      const picture = source && (await dispatch(loadPicture(source, isWanted)));
      if (picture) return isWanted() && player.setArtwork(picture.uri);
    }
  });
}
