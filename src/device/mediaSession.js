import { setAudioModeAsync } from 'expo-audio';
import { Command, MediaControl, PlaybackState } from 'expo-media-control';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import { SKIP_SECONDS } from '../config/limits.js';

const { PLAY, PAUSE, NEXT_TRACK, SKIP_FORWARD, SKIP_BACKWARD } = Command;
const COMMANDS = {
  [PLAY]: 'play',
  [PAUSE]: 'pause',
  [NEXT_TRACK]: 'next',
  [SKIP_FORWARD]: 'skipForward',
  [SKIP_BACKWARD]: 'skipBack',
  // Our patch adds this one.
  togglePlayPause: 'toggle',
};
const BUTTONS = {
  // In the order that Android draws them. Stop is left out, since it would end the service.
  capabilities: [SKIP_BACKWARD, PLAY, PAUSE, SKIP_FORWARD, NEXT_TRACK],
  ios: { skipInterval: SKIP_SECONDS },
  android: { skipInterval: SKIP_SECONDS },
};
const AUDIO_MODE = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'doNotMix',
};

/** The system's now-playing panel. Calls take effect in the order that they were made. */
export function createMediaSession({ log }) {
  const inTurn = pLimit(1);
  let isOpen = false;
  let nowPlaying = null;
  let sentMetadata = null;

  // A voice's preview needs no session, but the silent switch would mute it. `open` tries again.
  if (Platform.OS === 'ios') setAudioModeAsync(AUDIO_MODE).catch(log.caught('audio'));

  async function open() {
    if (isOpen) return;
    await setAudioModeAsync(AUDIO_MODE);
    await MediaControl.enableMediaControls(BUTTONS);
    isOpen = true;
    await publish();
  }

  async function publish() {
    if (!isOpen || !nowPlaying) return;
    const { title, subtitle, isPlaying, elapsedSeconds, totalSeconds } = nowPlaying;
    // Sent even when unchanged, because Android assumes that every command worked.
    await MediaControl.updatePlaybackState(
      isPlaying ? PlaybackState.PLAYING : PlaybackState.PAUSED,
      Math.max(0, elapsedSeconds || 0),
    );
    const metadata = { title, artist: subtitle ?? '', duration: totalSeconds || 0 };
    // Android rations redraws. On iOS, the call above can write an earlier title back.
    if (Platform.OS === 'android' && JSON.stringify(metadata) === sentMetadata) return;
    await MediaControl.updateMetadata(metadata);
    sentMetadata = JSON.stringify(metadata);
  }

  async function close() {
    if (!isOpen) return;
    await MediaControl.disableMediaControls();
    isOpen = false;
    sentMetadata = null;
  }

  return {
    open: () => inTurn(open),
    show(latest) {
      nowPlaying = latest;
      return inTurn(publish);
    },
    close() {
      nowPlaying = null;
      return inTurn(close);
    },
    onCommand: (listener) =>
      MediaControl.addListener(({ command }) => COMMANDS[command] && listener(COMMANDS[command])),
  };
}
