import { readContent } from '../database/contents.js';
import { readEntitlement } from '../database/entitlement.js';
import { findItems } from '../database/items.js';
import { isUnlimited } from '../rules/freeGate.js';
import { needsFetch } from '../rules/fullText.js';

const WATCHED_TABLES = ['items', 'places', 'entitlement'];
// One item is usually enough, but a run of short notes is over in seconds.
const MOST_ITEMS = 5;
const ENOUGH_WORDS = 200;

/**
 * Keeps what comes next in memory while an item plays, so that going on never waits for a busy
 * database. Returns a function from an id to its item as last read, if it is sure to be let in.
 */
export function createReadAhead({ app, playback, onError }) {
  const { db, clock } = app;
  let ahead = { items: [] };
  let isReading = false;
  let isStale = false;
  const held = (id) => ahead.items.find((item) => item.id === id);

  async function read(ids) {
    const items = [];
    let words = 0;
    for (const item of await findItems(db, ids)) {
      if (words >= ENOUGH_WORDS || needsFetch(item)) break;
      const known = held(item.id);
      const content =
        known?.revision === item.revision ? known.content : await readContent(db, item.id);
      items.push({ ...item, content });
      words += item.wordCount;
    }
    return { items, entitlement: items.length > 0 && (await readEntitlement(db)) };
  }

  // Changes that come during a read share the next one, so that reads can't pile up.
  async function update() {
    isStale = true;
    if (isReading) return;
    isReading = true;
    try {
      // The item that is starting has first call on the database.
      while (isStale && playback.state.status !== 'loading') {
        isStale = false;
        const { status, upNext } = playback.state;
        const wanted = status === 'playing' ? upNext.slice(0, MOST_ITEMS) : [];
        ahead = await read(wanted.map(({ id }) => id));
      }
    } finally {
      isReading = false;
    }
  }

  playback.subscribe(({ status, upNext }, previous) => {
    if (status !== previous.status || upNext !== previous.upNext) update().catch(onError);
  });
  db.onChange((tables) => {
    if (tables.some((table) => WATCHED_TABLES.includes(table))) update().catch(onError);
  });

  return (id) => (held(id) && isUnlimited(ahead.entitlement, clock.now()) ? held(id) : null);
}

/** An item with its content, if it needs no fetch and is sure to be let in. Otherwise null. */
export async function openIfReady({ db, clock, openItem }, item) {
  const isReady = item && !needsFetch(item) && isUnlimited(await readEntitlement(db), clock.now());
  return isReady ? openItem(item.id) : null;
}
