import { SKIP_SECONDS } from '../config/limits.js';
import { secondsLeft } from '../rules/pace.js';
import { describePlayback, isActive } from './playback.js';

const REDRAW_ON = ['status', 'item', 'sentence', 'problem', 'isFetching', 'artwork', 'section'];

/** Shows the player on the lock screen, and obeys the lock screen, headphones and phone calls. */
export function connectLockScreen({ app, playback, getPrefs, onError }, player) {
  const { playerControls } = app;
  // A call's end resumes only the very pause that its start caused.
  let isPausedByInterruption = false;

  function show() {
    const { state } = playback;
    if (!state.item) return playerControls.hide().catch(onError);
    playerControls
      .show({
        ...titlesOf(state),
        ...timesOf(state, getPrefs().rate),
        artwork: state.artwork,
        isPlaying: isActive(state),
        isInterrupted: isPausedByInterruption,
      })
      .catch(onError);
  }

  const commands = {
    play: player.resume,
    pause: player.pause,
    toggle: player.toggle,
    previous: player.previous,
    next: player.next,
    skipForward: () => player.skip(SKIP_SECONDS),
    skipBack: () => player.skip(-SKIP_SECONDS),
    interrupted() {
      isPausedByInterruption = isActive(playback.state);
      if (isPausedByInterruption) player.suspend();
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
    if (REDRAW_ON.some((field) => state[field] !== previous[field])) show();
  });

  return {
    stayPaused() {
      if (!isPausedByInterruption) return;
      isPausedByInterruption = false;
      show();
    },
  };
}

function titlesOf(state) {
  const { item, section, problem } = state;
  return {
    title: section?.title ?? item.title,
    subtitle: section && !problem ? item.title : describePlayback(state),
  };
}

function timesOf({ item, section, progress }, rate) {
  const { from, to } = section ?? { from: 0, to: 1 };
  const itemSeconds = secondsLeft({ ...item, progress: 0 }, rate);
  return {
    elapsedSeconds: itemSeconds * (progress - from),
    totalSeconds: itemSeconds * (to - from),
  };
}
