import { Outcome } from '../config/outcomes.js';
import { findItem } from '../database/items.js';
import { t } from '../i18n/index.js';
import { passesGate } from '../jobs/plan.js';
import { obstacleOf } from '../rules/fullText.js';
import { resumePosition } from '../rules/heard.js';
import { createPlaceTracker } from './placeTracker.js';
import { isActive } from './playback.js';
import { createSpeaker } from './speaker.js';
import { findVoiceId } from './voices.js';
import { PATIENCE, waitForText } from './waitForText.js';

/**
 * Plays one item at a time. Every way of starting speech comes through `play`, and so through the
 * free gate. `onEnd` is called when the item, or the reason it can't be read, has been spoken.
 * `giveWay(item)` is asked to play something else when its text is slow to come.
 */
export function createItemPlayer(context, { onEnd, giveWay }) {
  const { app, playback, getPrefs, onError } = context;
  const speaker = createSpeaker(context, () => pause('engine'));
  // Each command takes a new turn, and work begun in an earlier turn is abandoned.
  let turn = 0;
  let place = null;
  let entrance = {};
  let voiceId = null;
  let lastObstacle = null;
  let previewTurn = null;

  function silence() {
    turn += 1;
    speaker.stop();
    place?.storeIfMoved();
  }

  function unload() {
    silence();
    place = null;
  }

  /** Loads an item, silent until `play`. */
  function load({ content, ...item }, { isNext = false, firstPause = 0, ...state }) {
    unload();
    entrance = { isNext, firstPause };
    const { position, progress } = item;
    const unstarted = {
      sentence: null,
      word: null,
      section: null,
      artwork: null,
      isStarted: false,
      isFetching: false,
      problem: null,
    };
    playback.update({ item, position, progress, ...unstarted, ...state });
  }

  function pause(problem = null) {
    silence();
    if (playback.state.item) playback.update({ status: 'paused', isFetching: false, problem });
  }

  /**
   * Plays on from the current place. Text that is still to come gets `patience` to arrive. `ready`
   * is the loaded item, if it was read ahead.
   */
  async function play({ patience = PATIENCE, ready } = {}) {
    if (!playback.state.item) return;
    silence();
    const myTurn = turn;
    const isCurrent = () => turn === myTurn;
    playback.update({ status: 'loading', problem: null });
    try {
      const { item, problem } = await getReady(app.clock.now() + patience, isCurrent, ready);
      if (!isCurrent()) return;
      if (problem) return pause(problem);
      if (!item) return onEnd();
      // Offline, a run of items that need a connection is explained once.
      const isOldNews = entrance.isNext && lastObstacle === Outcome.NO_CONNECTION;
      lastObstacle = obstacleOf(item);
      if (isOldNews && lastObstacle === Outcome.NO_CONNECTION) return onEnd();
      if (lastObstacle) return explainObstacle(item);
      if (place?.item.revision !== item.revision) open(item);
      const { content, ...listed } = item;
      playback.update({ status: 'playing', isFetching: false, item: listed });
      speak({ entrance });
      // It may have changed since it was read.
      if (ready) refresh().catch(onError);
    } catch (error) {
      if (isCurrent()) pause();
      onError(error);
    }
  }

  async function getReady(deadline, isCurrent, ready) {
    const { item, isStarted } = playback.state;
    // An item that has begun may finish, even if the plan has lapsed since.
    const isLetIn = isStarted || Boolean(ready);
    if (!isLetIn && !(await passesGate(app, item))) return { problem: 'gated' };
    // The audio session comes before anything slow, since it is what keeps a locked phone awake.
    if (isCurrent()) await app.playerControls.activate();
    voiceId = await findVoiceId(app, getPrefs().voiceId);
    if (!voiceId) return { problem: 'noVoice' };
    if (!isLetIn) {
      await waitForText(context, item.id, {
        deadline,
        onFetch: () => isCurrent() && playback.update({ isFetching: true }),
        giveWay: (slow) => !isCurrent() || giveWay(slow),
      });
    }
    return { item: ready ?? (await app.openItem(item.id)) };
  }

  function open(item) {
    const { content, ...listed } = item;
    place = createPlaceTracker(context, item);
    playback.update({ item: listed });
    place.show(playback.state.isStarted ? item.position : resumePosition(item));
  }

  function speak(options) {
    function onSleep() {
      playback.update({ sleep: null });
      pause();
    }
    speaker.readOn(place, { voiceId, onEnd, onSleep, ...options });
    entrance = { ...entrance, firstPause: 0 };
  }

  function explainObstacle({ content, ...item }) {
    place = null;
    playback.update({ status: 'playing', isFetching: false, item });
    const line = t('spoken.skipping', {
      title: item.title,
      reason: t(`reason.${obstacleOf(item)}`),
    });
    speaker.sayLine(line, { ...entrance, voiceId, onEnd });
  }

  /** Moves to the offset that `locate(content, position)` gives, and plays on if it was playing. */
  async function seek(locate) {
    if (!place) await openStored();
    if (!place) return;
    const { status, position } = playback.state;
    speaker.stop();
    place.show(locate(place.item.content, position));
    place.storeIfMoved();
    entrance = {};
    if (status === 'playing') speak();
  }

  /** Reads the loaded item's stored text, so that its place can be shown and moved while paused. */
  async function openStored() {
    const id = playback.state.item?.id;
    const item = id && (await app.openItem(id));
    if (!place && item && playback.state.item?.id === id && !obstacleOf(item)) open(item);
  }

  /** Takes up what has changed about the loaded item in the database: its title, text or place. */
  async function refresh() {
    const [tracked, expected] = [place, place?.storedPosition()];
    const item = playback.state.item && (await findItem(app.db, playback.state.item.id));
    if (!item || item.id !== playback.state.item?.id) return;
    playback.update({ item });
    if (!place || place !== tracked) return;
    const wasMoved = item.position !== expected && expected === place.storedPosition();
    if (item.revision === place.item.revision && !wasMoved) return;
    place = null;
    await (isActive(playback.state) ? play({ patience: 0 }) : openStored());
  }

  /** Says a line that belongs to no item, such as a voice's preview, and then carries on. */
  async function say(line, chosenVoiceId = getPrefs().voiceId) {
    const shouldResume = isActive(playback.state) || previewTurn === turn;
    pause();
    const myTurn = turn;
    previewTurn = shouldResume ? turn : null;
    const voice = await findVoiceId(app, chosenVoiceId);
    if (voice && turn === myTurn)
      speaker.sayLine(line, { voiceId: voice, onEnd: () => shouldResume && play() });
  }

  /** Lets a new rate, voice or pronunciation take effect from the current word. */
  async function applyPrefs() {
    if (isActive(playback.state)) await play();
  }

  return { load, unload, openStored, refresh, play, pause, seek, say, applyPrefs };
}
