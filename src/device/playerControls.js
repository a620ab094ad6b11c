import { createMediaSession } from './mediaSession.js';
import { createSilentTrack } from './silentTrack.js';

/**
 * PlayerControls
 * - `activate()` takes the audio session, or rejects with the AppError `audioBusy`. The player
 *   awaits it each time it is about to speak. From then until a pause, the clock is pulsed.
 * - `show({ title, subtitle, artwork, isPlaying, isInterrupted, elapsedSeconds, totalSeconds })`
 *   fills the lock screen, from the first `activate` on. `artwork` is a local file's URI, if there
 *   is one. `isInterrupted` marks a pause that a call caused and that its end should undo.
 * - `hide()` clears the lock screen and gives the audio session up.
 * - `onCommand(listener)` passes it play, pause, toggle, previous, next, skipForward, skipBack,
 *   interrupted or interruptionEnded, and returns its own cancel function. Unplugging, or another
 *   app starting to play, is an interruption that never ends.
 */
export function createPlayerControls({ clock, log }) {
  const session = createMediaSession({ log });
  const listeners = new Set();
  let track = null;
  // playing, interrupted or paused
  let state = 'paused';

  function onTrackChange(isRunning) {
    if (state === 'playing' && !isRunning) announce('interrupted', 'interrupted');
    else if (state === 'interrupted' && isRunning) announce('playing', 'interruptionEnded');
    // A call's end restarts the track even if the listener paused during the call.
    else if (state === 'paused' && isRunning) track.pause();
  }

  function announce(newState, command) {
    state = newState;
    listeners.forEach((listener) => listener(command));
  }

  function pause() {
    if (state !== 'paused') track?.pause();
    state = 'paused';
  }

  return {
    async activate() {
      state = 'playing';
      await session.open();
      track ??= createSilentTrack({ onTick: clock.pulse, onChange: onTrackChange });
      if (state === 'playing') track.play();
    },
    async show(nowPlaying) {
      if (!nowPlaying.isPlaying && !nowPlaying.isInterrupted) pause();
      await session.show(nowPlaying);
    },
    async hide() {
      pause();
      await session.close();
    },
    onCommand(listener) {
      listeners.add(listener);
      const cancel = session.onCommand(listener);
      return () => {
        listeners.delete(listener);
        cancel();
      };
    },
  };
}
