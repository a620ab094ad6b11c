import { readContent } from '../database/contents.js';
import { readEntitlement } from '../database/entitlement.js';
import { findItem } from '../database/items.js';
import { isUnlimited } from '../rules/freeGate.js';
import { needsFetch } from '../rules/fullText.js';

const WATCHED_TABLES = ['items', 'places', 'entitlement'];

/**
 * Keeps the next item in memory while one plays, so that going on to it never waits for a busy
 * database. Returns a function that gives that item, if it is up to date and sure to be let in.
 */
export function createReadAhead({ app, playback, onError }) {
  let ahead = {};

  async function read() {
    const { status, upNext } = playback.state;
    const id = status === 'playing' && upNext[0]?.id;
    const { item: known } = ahead;
    const reading = (ahead = { item: known });
    const item = id && (await findItem(app.db, id));
    if (!item || needsFetch(item)) return;
    const entitlement = await readEntitlement(app.db);
    const isSameText = known?.id === item.id && known.revision === item.revision;
    const content = isSameText ? known.content : await readContent(app.db, item.id);
    Object.assign(reading, { item: { ...item, content }, entitlement });
  }

  playback.subscribe(({ status, upNext }, previous) => {
    if (status !== previous.status || upNext !== previous.upNext) read().catch(onError);
  });
  app.db.onChange((tables) => {
    if (tables.some((table) => WATCHED_TABLES.includes(table))) read().catch(onError);
  });

  return () =>
    ahead.entitlement && isUnlimited(ahead.entitlement, app.clock.now()) ? ahead.item : null;
}
