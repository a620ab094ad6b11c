import { findItems } from '../database/items.js';
import { readQueue, writeQueue } from '../database/playQueue.js';
import { prepareItems } from '../jobs/fullText.js';
import { withoutRepeats } from '../rules/identity.js';
import { isActive } from './playback.js';

const FETCHED_AHEAD = 3;

const idsOf = (items) => items.map(({ id }) => id);

/** What is on the itemPlayer and what follows it. Both are stored, and so survive a restart. */
export function createQueue({ app, playback, onError }, itemPlayer) {
  let latestRequest = 0;

  playback.subscribe((state, previous) => {
    const { item, isStarted, upNext, status } = state;
    const hasNewItems = item?.id !== previous.item?.id || upNext !== previous.upNext;
    if (hasNewItems || isStarted !== previous.isStarted) {
      const stored = { currentId: item?.id ?? null, isStarted, upNextIds: idsOf(upNext) };
      writeQueue(app.db, stored).catch(onError);
    }
    if (status === 'playing' && (hasNewItems || previous.status !== 'playing')) {
      prepareItems(app, idsOf(upNext.slice(0, FETCHED_AHEAD))).catch(onError);
    }
  });

  function clear() {
    latestRequest += 1;
    itemPlayer.unload();
    playback.reset();
  }

  async function load([item, ...upNext], { shouldPlay, ...options }) {
    if (!item) return clear();
    itemPlayer.load(item, { upNext, status: shouldPlay ? 'loading' : 'paused', ...options });
    await (shouldPlay ? itemPlayer.play() : itemPlayer.openStored());
  }

  const advance = (shouldPlay) => load(playback.state.upNext, { shouldPlay, announce: true });

  /** Puts `ids` after the current item (`'first'`), or at the end of the queue (`'last'`). */
  async function insert(ids, place) {
    const found = await findItems(app.db, ids);
    const { item, upNext } = playback.state;
    if (!item) return load(found, { shouldPlay: false });
    const all = place === 'first' ? [...found, ...upNext] : [...upNext, ...found];
    playback.update({ upNext: withoutRepeats([item, ...all]).slice(1) });
  }

  return {
    clear,
    advance,
    insert,

    async restore() {
      const { currentId, isStarted, upNextIds } = await readQueue(app.db);
      const items = await findItems(app.db, currentId ? [currentId, ...upNextIds] : []);
      if (items.length === 0) return;
      await load(items, { shouldPlay: false, isStarted: isStarted && items[0].id === currentId });
    },

    /** Replaces the queue and plays it, starting at the offset `from` if there is one. */
    async start(ids, from) {
      const request = (latestRequest += 1);
      const items = await findItems(app.db, ids);
      if (request !== latestRequest || items.length === 0) return;
      const [first, ...upNext] = withoutRepeats(items);
      if (first.id === playback.state.item?.id) playback.update({ upNext });
      else itemPlayer.load(first, { upNext, status: 'loading' });
      if (playback.state.status !== 'playing') await itemPlayer.play(from);
    },

    /** Forgets a `start` that has not yet reached the itemPlayer. */
    cancelStart() {
      latestRequest += 1;
    },

    /** Plays one of the coming items now. Those before it stay in the queue. */
    async jumpTo(id) {
      const { upNext } = playback.state;
      const chosen = upNext.find((item) => item.id === id);
      const others = upNext.filter((item) => item !== chosen);
      if (chosen) await load([chosen, ...others], { shouldPlay: true, announce: true });
    },

    async remove(ids) {
      const { item, upNext } = playback.state;
      const leaving = new Set(ids);
      const staying = upNext.filter(({ id }) => !leaving.has(id));
      if (staying.length < upNext.length) playback.update({ upNext: staying });
      if (leaving.has(item?.id)) await advance(isActive(playback.state));
    },

    /** Runs a job that rewrites an item's text or position, with the item off the itemPlayer meanwhile. */
    async whileUnloaded(id, job) {
      if (playback.state.item?.id !== id) return job();
      itemPlayer.pause();
      itemPlayer.unload();
      const result = await job();
      const [fresh] = await findItems(app.db, [id]);
      const { item, upNext, status } = playback.state;
      if (item?.id === id && status === 'paused')
        await load([fresh, ...upNext], { shouldPlay: false });
      return result;
    },
  };
}
