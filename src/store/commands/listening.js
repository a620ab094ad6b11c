import { t } from '../../i18n/index.js';
import { loadItem } from '../../jobs/content.js';
import { recordPlace } from '../../jobs/progress.js';
import { entriesOf } from '../../player/playback.js';
import { queries } from '../queries.js';
import { noticeShown, readerScrolled } from '../shell.js';
import { command } from './command.js';
import { itemChange, offerUndo } from './undo.js';

export const playToday = command(async ({ player, dispatch }) => {
  if (!(await player.playToday())) dispatch(noticeShown(t('notice.nothingToPlay')));
});

export const playLatest = command(async ({ player, dispatch }) => {
  if (!(await player.playLatest())) dispatch(noticeShown(t('notice.nothingToPlay')));
});

export const playItem = command(({ player, dispatch }, id) => {
  dispatch(readerScrolled(null));
  return player.playNow(id);
});

/** Moves an item's place to an offset. Speech follows only if that item is playing. */
export const seekTo = command(async ({ app, player, dispatch, getState }, id, offset) => {
  dispatch(readerScrolled(null));
  if (player.getState().item?.id === id) return player.seek(offset);
  const item = await loadItem(app, id);
  if (item) await recordPlace(app, item, offset, { rate: getState().prefs.rate });
  dispatch(queries.util.invalidateTags(['places']));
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
