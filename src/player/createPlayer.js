import { END_OF_ITEM } from '../config/limits.js';
import { choosePicks, preparePicks } from '../jobs/picks.js';
import { latestQueue, unheardPickIds } from '../jobs/queues.js';
import { positionAfterSkip } from '../rules/pace.js';
import { createItemPlayer } from './itemPlayer.js';
import { connectLockScreen } from './lockScreen.js';
import { createPlayback, isActive } from './playback.js';
import { createQueue } from './queue.js';
import { createSleepTimer } from './sleepTimer.js';

/**
 * The player, which outlives every screen. It never waits on a timer or a render, because a locked
 * Android phone stops both. `getPrefs` returns `{ rate, voiceId, pronunciations }`, and `onError`
 * is told of failures that no caller is waiting on.
 */
export function createPlayer(app, { getPrefs, onError }) {
  const playback = createPlayback();
  const context = { app, playback, getPrefs, onError };
  const itemPlayer = createItemPlayer(context, onItemEnd);
  const queue = createQueue(context, itemPlayer);

  function onItemEnd() {
    const shouldStop = playback.state.sleep?.choice === END_OF_ITEM;
    if (shouldStop) playback.update({ sleep: null });
    queue.advance(!shouldStop).catch(onError);
  }

  function suspend() {
    queue.cancelStart();
    itemPlayer.pause();
  }

  function pause() {
    suspend();
    lockScreen.stayPaused();
  }

  async function resume() {
    if (!isActive(playback.state)) await itemPlayer.play();
  }

  /** Today's picks, then Play Latest. Resolves to false when there is nothing to hear. */
  async function playToday() {
    await choosePicks(app);
    const pickIds = await unheardPickIds(app);
    if (pickIds.length === 0) return startIfAny(currentFirst(await latestQueue(app)));
    // Speech starts first. Ordering thousands of posts can happen while it runs.
    await queue.start(currentFirst(pickIds));
    if (!pickIds.includes(playback.state.item?.id)) return true;
    await queue.insert(await latestQueue(app), 'last');
    queueReplacementPicks(pickIds).catch(onError);
    return true;
  }

  // Play may be pressed before a pick has turned out to be a dead link.
  async function queueReplacementPicks(queuedIds) {
    await preparePicks(app);
    const ids = await unheardPickIds(app);
    const added = ids.filter((id) => !queuedIds.includes(id));
    if (added.length === 0 || !playback.state.item) return;
    const waiting = new Set(playback.state.upNext.map(({ id }) => id));
    await queue.insert(
      ids.filter((id) => waiting.has(id) || added.includes(id)),
      'first',
    );
    await queue.remove(queuedIds.filter((id) => waiting.has(id) && !ids.includes(id)));
  }

  // Play after a pause carries on with the same item.
  function currentFirst(ids) {
    const currentId = playback.state.isStarted && playback.state.item.id;
    return ids.includes(currentId) ? [...new Set([currentId, ...ids])] : ids;
  }

  async function startIfAny(ids) {
    await queue.start(ids);
    return ids.length > 0;
  }

  const player = {
    getState: () => playback.state,
    subscribe: playback.subscribe,
    restore: queue.restore,
    playToday,
    playLatest: async () => startIfAny(await latestQueue(app)),
    playItems: queue.start,
    pause,
    resume,
    toggle: async () => (isActive(playback.state) ? pause() : resume()),
    seek: (offset) => itemPlayer.seek(() => offset),
    skip: (seconds) =>
      itemPlayer.seek((text, position) =>
        positionAfterSkip(text, position, seconds, getPrefs().rate),
      ),
    next: () => queue.advance(true),
    stop: queue.clear,
    playNext: (...ids) => queue.insert(ids, 'first'),
    jumpTo: queue.jumpTo,
    remove: queue.remove,
    whileUnloaded: queue.whileUnloaded,
    setSleep: createSleepTimer(context, pause),
    applyPrefs: itemPlayer.applyPrefs,
    say: itemPlayer.say,
  };
  const lockScreen = connectLockScreen(context, { ...player, suspend });
  return player;
}
