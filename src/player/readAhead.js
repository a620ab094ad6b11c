import { readContent } from '../database/contents.js';
import { readEntitlement } from '../database/entitlement.js';
import { findItem } from '../database/items.js';
import { isUnlimited } from '../rules/freeGate.js';
import { needsFetch } from '../rules/fullText.js';

const WATCHED_TABLES = ['items', 'places', 'entitlement'];

/**
 * Keeps the next item in memory while one plays, so that going on to it never waits for a busy
 * database. Returns a function that gives that item as last read, if it is sure to be let in.
 */
export function createReadAhead({ app, playback, onError }) {
  let ahead = {};

  async function read() {
    const known = ahead;
    const item = known.id && (await findItem(app.db, known.id));
    if (!item || needsFetch(item)) return void (known.item = null);
    const entitlement = await readEntitlement(app.db);
    const isSameText = known.item?.id === item.id && known.item.revision === item.revision;
    const content = isSameText ? known.item.content : await readContent(app.db, item.id);
    Object.assign(known, { item: { ...item, content }, entitlement });
  }

  playback.subscribe(({ status, upNext }, previous) => {
    if (status === previous.status && upNext === previous.upNext) return;
    ahead = { id: status === 'playing' && upNext[0]?.id };
    read().catch(onError);
  });
  app.db.onChange((tables) => {
    if (tables.some((table) => WATCHED_TABLES.includes(table))) read().catch(onError);
  });

  return () =>
    ahead.entitlement && isUnlimited(ahead.entitlement, app.clock.now()) ? ahead.item : null;
}
