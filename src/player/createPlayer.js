import { END_OF_ITEM } from '../config/limits.js';
import { findItems } from '../database/items.js';
import { passesGate } from '../jobs/plan.js';
import { latestQueue } from '../jobs/queues.js';
import { obstacleOf } from '../rules/fullText.js';
import { positionAfterSkip } from '../rules/pace.js';
import { putBack, replaceQueue, toEntries } from '../rules/queueOrder.js';
import { dayOf } from '../text/calendar.js';
import { createItemPlayer } from './itemPlayer.js';
import { connectLockScreen } from './lockScreen.js';
import { createPlayback, entriesOf, isActive, willResume } from './playback.js';
import { createQueue, idsOf } from './queue.js';
import { createSleepTimer } from './sleepTimer.js';
import { createTodayStarter } from './today.js';

/**
 * The player, which outlives every screen. It never waits on a timer or a render, because a locked
 * Android phone stops both. `getPrefs` returns `{ rate, voiceId, pronunciations }`, and `onError`
 * is told of failures that no caller is waiting on.
 */
export function createPlayer(app, { getPrefs, onError }) {
  const playback = createPlayback();
  const context = { app, playback, getPrefs, onError };
  const itemPlayer = createItemPlayer(context, { onEnd, giveWay });
  const queue = createQueue(context, itemPlayer);
  const startToday = createTodayStarter(context, queue);

  const without = (ids) => (entries) => entries.filter(({ id }) => !ids.includes(id));
  const remove = (ids, options) => queue.change(without(ids), { announce: true, ...options });

  function onEnd() {
    const shouldStop = playback.state.sleep?.choice === END_OF_ITEM;
    if (shouldStop) playback.update({ sleep: null });
    remove([playback.state.item.id], shouldStop && { shouldPlay: false }).catch(onError);
  }

  // An item whose text is slow to come lets the first that is ready go ahead of it.
  async function giveWay(slow) {
    const playable = (await findItems(app.db, idsOf(playback.state.upNext))).filter(
      (item) => !obstacleOf(item),
    );
    const ready =
      playable.find(({ isIncomplete }) => !isIncomplete) ?? (obstacleOf(slow) && playable[0]);
    if (!ready) return false;
    const overtake = (entries) =>
      entries[0]?.id === slow.id ? [{ id: ready.id }, ...entries] : entries;
    await queue.change(overtake, { announce: true, patience: 0 });
    return true;
  }

  function suspend() {
    queue.cancelPlay();
    itemPlayer.pause();
  }

  function pause() {
    suspend();
    lockScreen.stayPaused();
  }

  async function resume() {
    if (!playback.state.item) return startToday();
    if (!isActive(playback.state)) await itemPlayer.play();
    return true;
  }

  async function playItems(ids) {
    if (ids.length > 0) await queue.change((old) => replaceQueue(old, ids), { shouldPlay: true });
    return ids.length > 0;
  }

  async function followDatabase(tables) {
    const { item, problem, status } = playback.state;
    if (tables.includes('items') || (tables.includes('places') && status === 'paused'))
      await itemPlayer.refresh();
    const isLetIn =
      problem === 'gated' && tables.includes('entitlement') && (await passesGate(app, item));
    if (isLetIn && playback.state.problem === 'gated') playback.update({ problem: null });
  }
  app.db.onChange((tables) => followDatabase(tables).catch(onError));

  const player = {
    getState: () => playback.state,
    subscribe: playback.subscribe,
    restore: queue.restore,

    // These three resolve to false when there is nothing to hear.
    playToday: () => (willResume(playback.state, dayOf(app.clock.now())) ? resume() : startToday()),
    playLatest: async () => playItems(await latestQueue(app)),
    playItems,

    /** Plays one item now. What it interrupts comes next, and the rest waits. */
    playNow: (id, options) =>
      queue.change((entries) => [{ id }, ...entries], { shouldPlay: true, ...options }),
    playNext: (...ids) =>
      queue.change((entries) => [
        ...entries.slice(0, 1),
        ...toEntries(ids, true),
        ...entries.slice(1),
      ]),
    remove,
    /** What `putBack` needs to undo the removal of `ids`. */
    noteQueue: (ids) => ({
      ids,
      before: entriesOf(playback.state),
      wasPlaying: isActive(playback.state),
    }),
    putBack: ({ ids, before, wasPlaying }) =>
      queue.change(
        (entries) => putBack(entries, before, ids),
        !playback.state.item && { shouldPlay: wasPlaying && ids.includes(before[0].id) },
      ),

    pause,
    resume,
    toggle: async () => (isActive(playback.state) ? pause() : resume()),
    // On the last item there is nothing to go on to, so it plays on.
    next: () =>
      queue.change((entries) => entries.slice(Math.min(1, entries.length - 1)), {
        announce: true,
        shouldPlay: true,
      }),
    seek: (offset) => itemPlayer.seek(() => offset),
    skip: (seconds) =>
      itemPlayer.seek((content, position) =>
        positionAfterSkip(content, position, seconds, getPrefs().rate),
      ),
    setSleep: createSleepTimer(context, pause),
    applyPrefs: itemPlayer.applyPrefs,
    say: itemPlayer.say,
  };
  const lockScreen = connectLockScreen(context, { ...player, suspend });
  return player;
}
