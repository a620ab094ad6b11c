import pLimit from 'p-limit';
import { lookUpItems } from '../database/items.js';
import { readQueue, writeQueue } from '../database/playQueue.js';
import { fetchTexts } from '../jobs/fullText.js';
import { distinct } from '../rules/queueOrder.js';
import { dayOf } from '../text/calendar.js';
import { entriesOf, isActive } from './playback.js';
import { createReadAhead, openIfReady } from './readAhead.js';

const FETCHED_AHEAD = 3;

export const idsOf = (entries) => entries.map(({ id }) => id);

/** The loaded item and what follows it. Both are stored, and so survive a restart. */
export function createQueue(context, itemPlayer) {
  const { app, playback, onError } = context;
  const getItemAhead = createReadAhead(context);
  // Changes take turns, since each waits on the database between reading the queue and writing it.
  const inTurn = pLimit(1);
  let pauses = 0;
  let isUnstored = false;

  playback.subscribe((state, previous) => {
    const { item, isStarted, upNext, status, playedOn } = state;
    const today = (isActive(state) || isActive(previous)) && dayOf(app.clock.now());
    const hasNewItems = item?.id !== previous.item?.id || upNext !== previous.upNext;
    isUnstored ||=
      hasNewItems || isStarted !== previous.isStarted || playedOn !== previous.playedOn;
    // The item that is starting has first call on the database.
    if (isUnstored && (status !== 'loading' || state.isFetching)) {
      isUnstored = false;
      writeQueue(app.db, { entries: entriesOf(state), isStarted, playedOn }).catch(onError);
    }
    if (status === 'playing' && (hasNewItems || previous.status !== 'playing')) {
      fetchTexts(app, idsOf(upNext.slice(0, FETCHED_AHEAD))).catch(onError);
    }
    if (today && today !== playback.state.playedOn) playback.update({ playedOn: today });
  });

  /**
   * Makes the queue what `edit(entries)` gives, less any items that are gone. A new first item plays
   * if the old one was playing, unless `shouldPlay` says otherwise, and is loaded with `options`.
   */
  async function change(edit, { shouldPlay, patience, ...options } = {}) {
    const pausesBefore = pauses;
    const { playing } = await inTurn(async () => {
      const wanted = edit(entriesOf(playback.state));
      const ahead = options.isNext ? getItemAhead(wanted[0]?.id) : null;
      const { item, entries } = ahead ? { item: ahead, entries: wanted } : await lookUp(wanted);
      // Loading redraws the screen, so what speech needs is read first.
      const ready = ahead ?? (shouldPlay ? await openIfReady(app, item) : null);
      const [first, ...upNext] = entries;
      if (!first) return clear();

      const isAsked = shouldPlay !== undefined && pauses === pausesBefore;
      const willPlay = isAsked ? shouldPlay : isActive(playback.state);
      const rest = { isByHand: first.isByHand, upNext };
      if (first.id === playback.state.item?.id) {
        playback.update(rest);
        return { playing: willPlay && !isActive(playback.state) && itemPlayer.play() };
      }
      itemPlayer.load(item, {
        ...rest,
        status: willPlay ? 'loading' : 'paused',
        ...options,
      });
      return { playing: willPlay ? itemPlayer.play({ patience, ready }) : itemPlayer.openStored() };
    });
    await playing;
  }

  async function lookUp(wanted) {
    const itemOf = await lookUpItems(app.db, idsOf(wanted));
    const existing = wanted.filter(({ id }) => itemOf(id));
    return {
      item: itemOf(existing[0]?.id),
      entries: distinct(existing.map((entry) => ({ ...entry, id: itemOf(entry.id).id }))),
    };
  }

  function clear() {
    itemPlayer.unload();
    playback.reset();
    return {};
  }

  return {
    change,
    whenSettled: () => inTurn(() => {}),

    /** Takes up the stored queue, unless there is one here already. */
    async restore() {
      const { entries, isStarted, playedOn } = await readQueue(app.db);
      if (playback.state.item) return;
      if (entries.length === 0) playback.update({ playedOn });
      else await change(() => entries, { isStarted, playedOn });
    },

    /** Keeps any change that is under way from starting speech. */
    cancelPlay() {
      pauses += 1;
    },
  };
}
