import { AppState } from 'react-native';
import { MINUTE } from '../config/time.js';
import { dayOf } from '../text/calendar.js';
import { updatePicks } from './commands/items.js';
import { refresh } from './commands/sites.js';
import { playbackChanged } from './playback.js';
import { queries, TAGS } from './queries.js';
import { readerMovedOn, screenOpened, shellChanged } from './shell.js';

// A refresh writes a hundred times in a second or two. Lists need not redraw for each.
const REDRAW_INTERVAL = 150;
// Glancing at another app is not "opening" this one.
const REOPEN_AFTER = 5 * MINUTE;

const { invalidateTags } = queries.util;

export function watchDatabase({ dispatch }, { db, clock }) {
  const stale = new Set();
  let isResting = false;

  function redraw() {
    isResting = stale.size > 0;
    if (!isResting) return;
    dispatch(invalidateTags([...stale]));
    stale.clear();
    clock.after(REDRAW_INTERVAL, redraw);
  }

  db.onChange((tables) => {
    for (const table of tables) if (TAGS.includes(table)) stale.add(table);
    if (!isResting) redraw();
  });
}

export function watchPlayer({ dispatch, getState }, player) {
  const mirror = () => dispatch(playbackChanged(player.getState()));
  onForeground(mirror);
  player.subscribe(({ item, status, problem, upNext }, previous) => {
    // A locked Android phone would save up a redraw for every word, and replay them all on waking.
    const isOnlyPlace =
      item === previous.item && status === previous.status && upNext === previous.upNext;
    if (isOnlyPlace && AppState.currentState === 'background') return;
    mirror();
    if (problem === 'gated' && previous.problem !== 'gated') dispatch(screenOpened('Paywall'));
    const hasMovedOn = previous.item && item?.id !== previous.item.id;
    if (hasMovedOn || (status === 'paused' && previous.status === 'playing')) {
      dispatch(invalidateTags(['progress']));
    }
    if (hasMovedOn && item && getState().shell.reader.id === previous.item.id) {
      dispatch(readerMovedOn(item.id));
    }
  });
}

/** Reads the date every minute rather than wait for midnight, which moves with the time zone. */
export function watchClock({ dispatch, getState }, { clock }) {
  let cancel;

  function tick() {
    cancel?.();
    const now = clock.now();
    const { today } = getState().shell;
    dispatch(shellChanged({ now, today: dayOf(now) }));
    if (today && today !== dayOf(now)) {
      dispatch(updatePicks());
      dispatch(invalidateTags(TAGS));
    }
    cancel = clock.after(MINUTE - (now % MINUTE), tick);
  }

  tick();
  onForeground(tick);
}

export async function watchConnection({ dispatch, getState }, { network }) {
  network.onChange((isOnline) => {
    if (isOnline === getState().shell.isOnline) return;
    dispatch(shellChanged({ isOnline }));
    if (isOnline) dispatch(catchUpNow());
  });
  dispatch(shellChanged({ isOnline: await network.isOnline() }));
}

export function watchOpening({ dispatch }, { clock }) {
  let openedAt = -Infinity;

  function open() {
    // The listener may be back from installing a voice.
    dispatch(invalidateTags(['voices']));
    if (clock.now() - openedAt < REOPEN_AFTER) return;
    openedAt = clock.now();
    dispatch(catchUpNow());
  }

  open();
  onForeground(open);
}

const catchUpNow = () => (dispatch) => {
  dispatch(updatePicks());
  dispatch(refresh());
};

export function onForeground(listener) {
  AppState.addEventListener('change', (state) => state === 'active' && listener());
}
