import { t } from '../../i18n/index.js';
import { noticeShown, readerScrolled } from '../shell.js';
import { command } from './command.js';

export const playToday = command(async ({ player, dispatch }) => {
  if (!(await player.playToday())) dispatch(noticeShown(t('notice.nothingToPlay')));
});

export const playLatest = command(async ({ player, dispatch }) => {
  if (!(await player.playLatest())) dispatch(noticeShown(t('notice.nothingToPlay')));
});

/** Plays one item, from the offset `from` if given. The item in the player keeps its queue. */
export const playItem = command(async ({ player, dispatch, getState }, id, from) => {
  const { item, upNext } = player.getState();
  const isSeek = from !== undefined;
  // A tap on another item's text may be a slip, so it leaves the queue waiting behind that item.
  const waiting = isSeek && item ? [item, ...upNext].map((each) => each.id) : [];
  if (item?.id !== id) await player.playItems([id, ...waiting], from);
  else await (isSeek ? player.seek(from) : player.resume());
  if (getState().shell.reader.id === id) dispatch(readerScrolled(null));
});

export const playNext = command(async ({ player, dispatch }, id) => {
  await player.playNext(id);
  dispatch(noticeShown(t('notice.playsNext')));
});

export const togglePlayback = command(({ player }) => player.toggle());
export const pausePlayback = command(({ player }) => player.pause());
export const resumePlayback = command(({ player }) => player.resume());
export const stopPlayback = command(({ player }) => player.stop());
export const skipBy = command(({ player }, seconds) => player.skip(seconds));
export const skipToNext = command(({ player }) => player.next());
export const jumpToItem = command(({ player }, id) => player.jumpTo(id));
export const removeFromQueue = command(({ player }, id) => player.remove([id]));
export const setSleep = command(({ player }, choice) => player.setSleep(choice));
export const previewSpeech = command(({ player }, line, voiceId) => player.say(line, voiceId));
