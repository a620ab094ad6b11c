import { MINUTE, SECOND } from '../config/time.js';
import { dayOf } from '../text/calendar.js';
import { resumeDownloads } from './commands/downloads.js';
import { updatePicks } from './commands/items.js';
import { refresh } from './commands/sites.js';
import { lookups } from './lookups.js';
import { playbackChanged } from './playback.js';
import { queries, TAGS } from './queries.js';
import { shellChanged } from './shell.js';

const REDRAW_INTERVAL = 150;
// A refresh stores many feeds a second. Lists need not redraw for each.
const NEW_POSTS_INTERVAL = SECOND;
// Glancing at another app is not "opening" this one.
const REOPEN_AFTER = 5 * MINUTE;

const { invalidateTags } = queries.util;

export function watchDatabase({ dispatch }, { app: { db, clock }, player }) {
  const [redraw, showNewPosts] = [REDRAW_INTERVAL, NEW_POSTS_INTERVAL].map((interval) =>
    gathering(clock, interval, (tags) => dispatch(invalidateTags(tags))),
  );
  db.onChange((tables) => {
    // The place changes too often to follow while speech runs.
    const isFollowed = (tag) => tag !== 'places' || player.getState().status !== 'playing';
    const tags = TAGS.filter((tag) => tables.includes(tag) && isFollowed(tag));
    (tables.includes('seenEntries') ? showNewPosts : redraw)(tags);
  });
}

/** Makes a function that passes tags to `send` at once, but no more often than every `interval`. */
function gathering(clock, interval, send) {
  const waiting = new Set();
  let isResting = false;

  function flush() {
    isResting = waiting.size > 0;
    if (!isResting) return;
    send([...waiting]);
    waiting.clear();
    clock.after(interval, flush);
  }

  return (tags) => {
    for (const tag of tags) waiting.add(tag);
    if (!isResting) flush();
  };
}

export function watchPlayer({ dispatch }, { app: { foreground }, player, navigation }) {
  const mirror = () => dispatch(playbackChanged(player.getState()));
  foreground.onReturn(mirror);
  player.subscribe(({ item, status, problem, upNext }, previous) => {
    // A locked Android phone would save up a redraw for every word, and replay them all on waking.
    const isOnlyPlace =
      item === previous.item && status === previous.status && upNext === previous.upNext;
    if (isOnlyPlace && !foreground.isActive()) return;
    mirror();
    if (problem === 'gated' && previous.problem !== 'gated')
      navigation.navigate('Paywall', { hasStoppedPlay: true });
    const hasMovedOn = previous.item && item?.id !== previous.item.id;
    if (hasMovedOn || (status === 'paused' && previous.status === 'playing')) {
      dispatch(invalidateTags(['places']));
    }
    if (hasMovedOn && item && navigation.paramsOf('Reader')?.id === previous.item.id) {
      navigation.setParams('Reader', { id: item.id });
    }
  });
}

/** Reads the date every minute rather than wait for midnight, which moves with the time zone. */
export function watchClock({ dispatch, getState }, { clock, foreground, signal }) {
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
    // Nothing announces that a weak signal is back.
    signal.retest();
    cancel = clock.after(MINUTE - (now % MINUTE), tick);
  }

  tick();
  foreground.onReturn(tick);
}

export async function watchConnection({ dispatch, getState }, { network, signal }) {
  signal.onChange((isSignalLost) => {
    dispatch(shellChanged({ isSignalLost }));
    if (!isSignalLost) dispatch(catchUpNow());
  });
  network.onChange((isOnline) => {
    if (isOnline === getState().shell.isOnline) return;
    dispatch(shellChanged({ isOnline }));
    if (!isOnline) return;
    signal.retest();
    dispatch(catchUpNow());
  });
  dispatch(shellChanged({ isOnline: await network.isOnline() }));
}

export function watchOpening({ dispatch }, { clock, foreground }) {
  let openedAt = -Infinity;

  function open() {
    // The listener may be back from installing a voice.
    dispatch(lookups.util.invalidateTags(['voices']));
    if (clock.now() - openedAt < REOPEN_AFTER) return;
    openedAt = clock.now();
    dispatch(catchUpNow());
  }

  open();
  foreground.onReturn(open);
}

const catchUpNow = () => (dispatch) => {
  dispatch(updatePicks());
  dispatch(refresh());
  dispatch(resumeDownloads());
};
