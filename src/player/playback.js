import { t } from '../i18n/index.js';

const IDLE = {
  status: 'idle',
  item: null,
  position: 0,
  progress: 0,
  sentence: null,
  word: null,
  section: null,
  artwork: null,
  isStarted: false,
  isByHand: false,
  upNext: [],
  playedOn: null,
  isFetching: false,
  problem: null,
  sleep: null,
};

/**
 * The player's state, for screens and the lock screen to watch.
 * - `status` is idle, loading, playing or paused.
 * - `item` is the loaded item, kept as the database has it.
 * - `position` is the offset in its text that speech resumes from, and `progress` that as a fraction.
 * - `sentence` and `word` are the ranges to highlight.
 * - `section` is the chapter of a book or long paper, and `artwork` a picture for the lock screen.
 * - `isStarted` is true once the item's own text has begun to be spoken.
 * - `upNext` has an entry `{ id, isByHand }` for each item to come, and `isByHand` is the loaded one's.
 * - `playedOn` is the last day on which anything played.
 * - `isFetching` is true while the item waits for the network.
 * - `problem` says why it paused unasked: gated, noVoice or engine.
 */
export function createPlayback() {
  const listeners = new Set();
  const playback = {
    state: IDLE,
    update(changes) {
      const previous = playback.state;
      const next = { ...previous, ...changes };
      playback.state = next;
      listeners.forEach((listener) => listener(next, previous));
    },
    reset: () => playback.update({ ...IDLE, playedOn: playback.state.playedOn }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return playback;
}

export const isActive = ({ status }) => status === 'playing' || status === 'loading';

/** The whole queue, the loaded item first. */
export const entriesOf = ({ item, isByHand, upNext }) =>
  item ? [{ id: item.id, isByHand }, ...upNext] : [];

/** The line under the loaded item's title. */
export function describePlayback({ item, problem, isFetching }) {
  if (problem) return t(`lockScreen.${problem}`);
  return isFetching ? t('lockScreen.fetching') : item?.siteName;
}

/** Whether the large Play button carries on, or builds the day's queue. */
export const willResume = ({ item, playedOn, problem }, today) =>
  item !== null && playedOn === today && problem !== 'gated';
