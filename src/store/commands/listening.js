import { t } from '../../i18n/index.js';
import { savesQueue } from '../../jobs/queues.js';
import { entriesOf } from '../../player/playback.js';
import { readerChanged } from '../reader.js';
import { noticeShown } from '../shell.js';
import { command } from './command.js';
import { itemChange, offerUndo } from './undo.js';

/** Makes a command of `start`, which resolves to whether there was anything to play. */
const starting = (start) =>
  command(async (context, ...args) => {
    if (!(await start(context, ...args))) context.dispatch(noticeShown(t('notice.nothingToPlay')));
  });

export const playToday = starting(({ player }) => player.playToday());
export const playLatest = starting(({ player }, siteIds) => player.playLatest(siteIds));
export const playSaves = starting(async ({ app, player }, view) =>
  player.playItems(await savesQueue(app, view)),
);

export const playItem = command(({ player, dispatch }, id) => {
  dispatch(readerChanged({ id, scrolledTo: null }));
  return player.playNow(id);
});

export const playNext = command(async ({ player, dispatch }, ids) => {
  await player.playNext(ids);
  dispatch(noticeShown(t('notice.playsNext')));
});

export const playLast = command(async ({ player, dispatch }, ids) => {
  await player.playLast(ids);
  dispatch(noticeShown(t('notice.playsLast')));
});

const removeWithUndo = itemChange(async ({ player, dispatch }, ids, noticeKey) => {
  dispatch(offerUndo(t(noticeKey), { queue: player.noteQueue(ids) }));
  await player.remove(ids);
});

export const removeFromQueue = (id) => removeWithUndo([id], 'notice.unqueued');

export const clearQueue = () => (dispatch, getState) => {
  const ids = entriesOf(getState().playback).map(({ id }) => id);
  return dispatch(removeWithUndo(ids, 'notice.queueCleared'));
};

export const togglePlayback = command(({ player }) => player.toggle());
export const pausePlayback = command(({ player }) => player.pause());
export const resumePlayback = command(({ player }) => player.resume());
export const skipBy = command(({ player }, seconds) => player.skip(seconds));
export const skipToNext = command(({ player }) => player.next());
export const skipToPrevious = command(({ player }) => player.previous());
export const stepBy = command(({ player }, unit, direction) => player.step(unit, direction));
export const reorderQueue = command(({ player }, id, index) => player.reorder(id, index));
export const setSleep = command(({ player }, choice) => player.setSleep(choice));
export const previewSpeech = command(({ player }, line, voiceId) => player.say(line, voiceId));
