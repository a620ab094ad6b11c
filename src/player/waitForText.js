import { SECOND } from '../config/time.js';
import { findItem } from '../database/items.js';
import { fetchText } from '../jobs/fullText.js';
import { needsFetch, obstacleOf } from '../rules/fullText.js';

// This leaves time for something else to be speaking within three seconds of Play.
export const PATIENCE = 2.5 * SECOND;

/**
 * Resolves when an item's text has been fetched, or when waiting any longer would be worse than
 * playing what there is. `giveWay(item)` resolves to whether another item went first instead.
 */
export async function waitForText({ app, onError }, id, { deadline, onFetch, giveWay }) {
  const item = await findItem(app.db, id);
  if (!item || !needsFetch(item)) return;
  onFetch();
  const fetching = fetchText(app, id).catch(onError);
  const patience = app.signal.isLost() ? 0 : deadline - app.clock.now();
  if (await settlesWithin(app.clock, patience, fetching)) return;

  const seemsWhole = !obstacleOf(item) && !item.isIncomplete;
  if (seemsWhole || (await giveWay(item))) return;
  if (obstacleOf(item)) await fetching;
}

function settlesWithin(clock, time, promise) {
  if (time <= 0) return false;
  return new Promise((resolve) => {
    const cancel = clock.after(time, () => resolve(false));
    promise.then(cancel).then(() => resolve(true));
  });
}
