import { setAudioModeAsync } from 'expo-audio';
import { Command, MediaControl, PlaybackState } from 'expo-media-control';
import pLimit from 'p-limit';
import { Image, Platform } from 'react-native';
import appIcon from '../../assets/icon.png';
import { SKIP_SECONDS } from '../config/limits.js';
import { ANDROID_PACKAGE } from './androidPackage.js';

const { PLAY, PAUSE, STOP, PREVIOUS_TRACK, NEXT_TRACK, SKIP_FORWARD, SKIP_BACKWARD } = Command;
const COMMANDS = {
  [PLAY]: 'play',
  [PAUSE]: 'pause',
  [STOP]: 'pause',
  [PREVIOUS_TRACK]: 'previous',
  [NEXT_TRACK]: 'next',
  [SKIP_FORWARD]: 'skipForward',
  [SKIP_BACKWARD]: 'skipBack',
  // Our patch adds this one.
  togglePlayPause: 'toggle',
};
const BUTTONS = {
  // In the order that Android draws them. Stop is left out, since it would end the service.
  capabilities: [PREVIOUS_TRACK, SKIP_BACKWARD, PLAY, PAUSE, SKIP_FORWARD, NEXT_TRACK],
  compactCapabilities: [SKIP_BACKWARD, PLAY, SKIP_FORWARD],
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
    const { title, subtitle, artwork, isPlaying, elapsedSeconds, totalSeconds } = nowPlaying;
    // Sent even when unchanged, because Android assumes that every command worked.
    await MediaControl.updatePlaybackState(
      isPlaying ? PlaybackState.PLAYING : PlaybackState.PAUSED,
      Math.max(0, elapsedSeconds || 0),
    );
    const metadata = {
      title,
      artist: subtitle ?? '',
      artwork: { uri: artwork ?? appIconUri() },
      duration: totalSeconds || 0,
    };
    // Each update decodes the artwork again, and Android rations redraws.
    if (JSON.stringify(metadata) === sentMetadata) return;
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
      MediaControl.addListener(({ command }) => {
        // Dismissing Android's player sends this and ends the service, so Play must open it anew.
        if (command === STOP) inTurn(close).catch(log.caught('audio'));
        if (COMMANDS[command]) listener(COMMANDS[command]);
      }),
  };
}

// An Android release build knows its pictures only by resource name.
function appIconUri() {
  const { uri } = Image.resolveAssetSource(appIcon);
  return uri.includes(':') ? uri : `android.resource://${ANDROID_PACKAGE}/drawable/${uri}`;
}
