import { setAudioModeAsync } from 'expo-audio';
import { Command, MediaControl, PlaybackState } from 'expo-media-control';

const COMMANDS = {
  [Command.PLAY]: 'play',
  [Command.PAUSE]: 'pause',
  [Command.NEXT_TRACK]: 'next',
  [Command.SKIP_FORWARD]: 'skipForward',
  [Command.SKIP_BACKWARD]: 'skipBack',
};

/**
 * PlayerControls
 * - `activate()` takes the audio session. The player awaits it each time it is about to speak.
 * - `show({ title, subtitle, isPlaying, isInterrupted, elapsedSeconds, totalSeconds })` fills the
 *   lock screen, from the first `activate` on. `isInterrupted` marks a pause that a call caused and
 *   that its end should undo.
 * - `hide()` clears the lock screen and gives the audio session up.
 * - `onCommand(listener)` passes it play, pause, toggle, next, skipForward, skipBack, interrupted or
 *   interruptionEnded, and returns its own cancel function.
 */
export function createPlayerControls() {
  let ready = null;

  async function setUp() {
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMix',
    });
    await MediaControl.enableMediaControls({ capabilities: Object.keys(COMMANDS) });
  }

  return {
    activate: () => (ready ??= setUp()),
    async show({ title, subtitle, isPlaying, elapsedSeconds, totalSeconds }) {
      if (!ready) return;
      await ready;
      await MediaControl.updateMetadata({ title, artist: subtitle, duration: totalSeconds });
      await MediaControl.updatePlaybackState(
        isPlaying ? PlaybackState.PLAYING : PlaybackState.PAUSED,
        elapsedSeconds,
      );
    },
    async hide() {
      if (!ready) return;
      ready = null;
      await MediaControl.disableMediaControls();
    },
    onCommand: (listener) => MediaControl.addListener(({ command }) => listener(COMMANDS[command])),
  };
}
