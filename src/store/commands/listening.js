import { t } from '../../i18n/index.js';
import { noticeShown } from '../shell.js';
import { command } from './command.js';

export const playToday = command(async ({ player, dispatch }) => {
  if (!(await player.playToday())) dispatch(noticeShown(t('notice.nothingToPlay')));
});

export const playLatest = command(async ({ player, dispatch }) => {
  if (!(await player.playLatest())) dispatch(noticeShown(t('notice.nothingToPlay')));
});

/** Plays one item, from the offset `from` if given. The item in the player keeps its queue. */
export const playItem = command(async ({ player }, id, from) => {
  if (player.getState().item?.id !== id) await player.playItems([id], from);
  else if (from === undefined) await player.resume();
  else await player.seek(from);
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
