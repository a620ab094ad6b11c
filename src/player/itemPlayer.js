import { t } from '../i18n/index.js';
import { loadItem, prepareItem } from '../jobs/fullText.js';
import { passesGate } from '../jobs/plan.js';
import { obstacleOf } from '../rules/fullText.js';
import { resumePosition } from '../rules/heard.js';
import { createSpokenForm } from '../text/spokenForm.js';
import { createNarrator } from './narrator.js';
import { createPlaceTracker } from './placeTracker.js';
import { isActive } from './playback.js';
import { readScript } from './script.js';
import { findVoiceId } from './voices.js';

/**
 * Plays one item at a time. Every way of starting speech comes through `play`, and so through the
 * free gate. `onEnd` is called when the item, or the reason it can't be read, has been spoken.
 */
export function createItemPlayer(context, onEnd) {
  const { app, playback, getPrefs, onError } = context;
  const narrator = createNarrator(app);
  // Each command takes a new turn, and work begun in an earlier turn is abandoned.
  let turn = 0;
  let place = null;
  let needsAnnouncing = false;
  let voiceId = null;
  let lastObstacle = null;

  function silence() {
    turn += 1;
    narrator.stop();
    place?.storeIfMoved();
  }

  function unload() {
    silence();
    place = null;
  }

  /** Puts an item on the deck, silent until `play`. */
  function load(item, { announce = false, ...state }) {
    unload();
    needsAnnouncing = announce;
    const start = { position: item.position, sentence: null, word: null };
    playback.update({ item, ...start, isStarted: false, problem: null, ...state });
  }

  function pause(problem = null) {
    silence();
    if (playback.state.item) playback.update({ status: 'paused', problem });
  }

  /** Plays on from the current place, or from the offset `from`. */
  async function play(from) {
    const { item: loaded } = playback.state;
    if (!loaded) return;
    silence();
    const myTurn = turn;
    const isCurrent = () => turn === myTurn;
    playback.update({ status: 'loading', problem: null });
    try {
      const { item, problem } = await getReady(playback.state, isCurrent);
      // A pause while the item loads stops the speech, but not the move to the place asked for.
      const isStillWanted = isCurrent() || (!place && playback.state.item === loaded);
      if (item && !obstacleOf(item) && isStillWanted) openAt(item, from);
      if (!isCurrent()) return;
      if (problem) return pause(problem);
      if (!item) return onEnd();
      // Offline, a run of items that need a connection is explained once.
      const isOldNews = needsAnnouncing && lastObstacle === 'noConnection';
      lastObstacle = obstacleOf(item);
      if (isOldNews && lastObstacle === 'noConnection') return onEnd();
      if (lastObstacle) return explainObstacle(item);
      speak();
    } catch (error) {
      if (isCurrent()) pause();
      onError(error);
    }
  }

  async function getReady({ item: loaded, isStarted }, isCurrent) {
    // An item that has begun may finish, even if the plan has lapsed since.
    if (!isStarted && !(await passesGate(app, loaded))) return { problem: 'gated' };
    // The audio session comes before anything slow, since it is what keeps a locked phone awake.
    if (isCurrent()) await app.playerControls.activate();
    voiceId = await findVoiceId(app, getPrefs().voiceId);
    if (!voiceId) return { problem: 'noVoice' };
    return { item: await prepareItem(app, loaded.id) };
  }

  function open(item) {
    const { text, ...listed } = item;
    place = createPlaceTracker(context, item);
    playback.update({ item: listed });
    place.show(playback.state.isStarted ? item.position : resumePosition(item));
  }

  function openAt(item, from) {
    if (place?.item.text !== item.text) open(item);
    if (from === undefined) return;
    place.show(from);
    place.storeIfMoved();
  }

  function speak() {
    const { item, onSentence, onWord, finish } = place;
    const { position, isStarted } = playback.state;
    const intro = [];
    if (!isStarted && needsAnnouncing) intro.push(t('spoken.next', item));
    if (!isStarted && item.fetchState === 'summaryOnly') intro.push(t('spoken.summaryOnly'));
    playback.update({ status: 'playing' });
    narrate(
      { intro, text: item.text, from: position },
      {
        onSentence,
        onWord,
        onEnd() {
          finish();
          onEnd();
        },
      },
    );
  }

  function explainObstacle({ text, ...item }) {
    place = null;
    playback.update({ status: 'playing', item });
    const reason = t(`reason.${obstacleOf(item)}`);
    narrate({ intro: [t('spoken.skipping', { title: item.title, reason })] }, { onEnd });
  }

  function narrate(passage, listener, voice = voiceId) {
    const { rate, pronunciations } = getPrefs();
    const script = readScript(passage, createSpokenForm(pronunciations));
    narrator.start(
      script,
      { voiceId: voice, rate },
      { onFail: () => pause('engine'), ...listener },
    );
  }

  /** Moves to the offset that `locate(text, position)` gives, and plays on if it was playing. */
  async function seek(locate) {
    if (!place) await openStored();
    if (!place) return;
    const { status, position } = playback.state;
    narrator.stop();
    place.show(locate(place.item.text, position));
    place.storeIfMoved();
    needsAnnouncing = false;
    if (status === 'playing') speak();
  }

  /** Loads the loaded item's stored text, so that its place can be shown and moved while paused. */
  async function openStored() {
    const { item: loaded } = playback.state;
    const item = loaded && (await loadItem(app, loaded.id));
    if (!place && item && playback.state.item === loaded && !obstacleOf(item)) open(item);
  }

  /** Says a line that belongs to no item, such as a voice's preview. */
  async function say(line, chosenVoiceId = getPrefs().voiceId) {
    pause();
    const myTurn = turn;
    const voice = await findVoiceId(app, chosenVoiceId);
    if (voice && turn === myTurn) narrate({ intro: [line] }, { onEnd() {} }, voice);
  }

  /** Lets a new rate, voice or pronunciation take effect from the current word. */
  async function applyPrefs() {
    if (isActive(playback.state)) await play();
  }

  return { load, unload, openStored, play, pause, seek, say, applyPrefs };
}
