import { END_OF_ITEM, END_OF_SECTION, PAUSES } from '../config/limits.js';
import { findItems } from '../database/items.js';
import { passesGate } from '../jobs/plan.js';
import { obstacleOf } from '../rules/fullText.js';
import { JUST_STARTED, positionAfterStep } from '../rules/moving.js';
import { positionAfterSkip } from '../rules/pace.js';
import { dayOf } from '../text/calendar.js';
import { positionAt } from '../text/progress.js';
import { createItemPlayer } from './itemPlayer.js';
import { connectLockScreen } from './lockScreen.js';
import { createPlayback, isActive, willResume } from './playback.js';
import { createQueue, idsOf } from './queue.js';
import { createQueueCommands } from './queueCommands.js';
import { createSleepTimer } from './sleepTimer.js';
import { createTodayStarter } from './today.js';

/**
 * The player, which outlives every screen. It never waits on a timer or a render, because a locked
 * Android phone stops both. `getPrefs` returns the prefs, and `onError` is told of failures that no
 * caller is waiting on.
 */
export function createPlayer(sharedApp, { getPrefs, onError }) {
  const app = { ...sharedApp, db: sharedApp.db.forPlayer };
  const playback = createPlayback();
  const context = { app, playback, getPrefs, onError };
  const itemPlayer = createItemPlayer(context, { onEnd, giveWay });
  const queue = createQueue(context, itemPlayer);
  const { moveOn, moveBack, ...queueCommands } = createQueueCommands(context, queue);
  const startToday = createTodayStarter(context, queue);

  function onEnd() {
    const shouldStop = [END_OF_ITEM, END_OF_SECTION].includes(playback.state.sleep?.choice);
    if (shouldStop) playback.update({ sleep: null });
    moveOn(
      shouldStop ? { shouldPlay: false, isNext: false } : { firstPause: PAUSES.article },
    ).catch(onError);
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
    await queue.change(overtake, { isNext: true, patience: 0 });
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

  /** Starts the item again, or near its start goes to the one before. */
  async function previous() {
    let isNearStart = true;
    await itemPlayer.seek((content, position) => {
      isNearStart = position - positionAt(content, 0) < JUST_STARTED;
      return 0;
    });
    if (isNearStart) await moveBack();
  }

  async function followDatabase(tables) {
    if (tables.includes('aliases') && playback.state.item) await queue.change((entries) => entries);
    const { item, problem, status } = playback.state;
    if (tables.includes('items') || (tables.includes('places') && status === 'paused'))
      await itemPlayer.refresh();
    const isLetIn =
      problem === 'gated' && tables.includes('entitlement') && (await passesGate(app, item));
    if (isLetIn && playback.state.problem === 'gated') playback.update({ problem: null });
  }
  app.db.onChange((tables) => followDatabase(tables).catch(onError));

  const player = {
    ...queueCommands,
    getState: () => playback.state,
    subscribe: playback.subscribe,
    restore: queue.restore,
    /** Resolves to false when there is nothing to hear. */
    playToday: () => (willResume(playback.state, dayOf(app.clock.now())) ? resume() : startToday()),
    pause,
    resume,
    toggle: async () => (isActive(playback.state) ? pause() : resume()),
    previous,
    seek: (offset) => itemPlayer.seek(() => offset),
    skip: (seconds) =>
      itemPlayer.seek((content, position) =>
        positionAfterSkip(content, position, seconds, getPrefs().rate),
      ),
    step: (unit, direction) =>
      itemPlayer.seek((content, position) => positionAfterStep(content, position, unit, direction)),
    setSleep: createSleepTimer(context, pause),
    setArtwork: (artwork) => playback.update({ artwork }),
    applyPrefs: itemPlayer.applyPrefs,
    say: itemPlayer.say,
  };
  const lockScreen = connectLockScreen(context, { ...player, suspend });
  return player;
}
