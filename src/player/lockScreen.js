import { SKIP_SECONDS } from '../config/limits.js';
import { secondsLeft } from '../rules/pace.js';
import { describePlayback, isActive } from './playback.js';

/** Shows the player on the lock screen, and obeys the lock screen, headphones and phone calls. */
export function connectLockScreen({ app, playback, getPrefs, onError }, player) {
  const { playerControls } = app;
  // A call's end resumes only the very pause that its start caused.
  let isPausedByInterruption = false;

  function show() {
    const { item, progress } = playback.state;
    if (!item) return playerControls.hide().catch(onError);
    const { rate } = getPrefs();
    const totalSeconds = secondsLeft({ ...item, progress: 0 }, rate);
    playerControls
      .show({
        title: item.title,
        subtitle: describePlayback(playback.state),
        isPlaying: isActive(playback.state),
        isInterrupted: isPausedByInterruption,
        elapsedSeconds: totalSeconds * progress,
        totalSeconds,
      })
      .catch(onError);
  }

  const commands = {
    play: player.resume,
    pause: player.pause,
    toggle: player.toggle,
    next: player.next,
    skipForward: () => player.skip(SKIP_SECONDS),
    skipBack: () => player.skip(-SKIP_SECONDS),
    interrupted() {
      if (!isActive(playback.state)) return;
      isPausedByInterruption = true;
      player.suspend();
    },
    interruptionEnded: () => isPausedByInterruption && player.resume(),
  };

  playerControls.onCommand(async (command) => {
    try {
      await commands[command]();
    } catch (error) {
      onError(error);
    }
    // Android assumes that a command worked, even one that changed nothing.
    show();
  });

  playback.subscribe((state, previous) => {
    if (state.status !== 'paused') isPausedByInterruption = false;
    const shown = ['status', 'item', 'sentence', 'problem', 'isFetching'];
    if (shown.some((field) => state[field] !== previous[field])) show();
  });

  return {
    stayPaused() {
      if (!isPausedByInterruption) return;
      isPausedByInterruption = false;
      show();
    },
  };
}
