import { createAudioPlayer, createAudioPlaylist } from 'expo-audio';
import { Platform } from 'react-native';
import silence from '../../assets/silence.wav';
import { SECOND } from '../config/time.js';
import { AppError } from '../i18n/AppError.js';

const { create, statusEvent, isRunning } = Platform.select({
  ios: {
    create() {
      const options = { updateInterval: SECOND, keepAudioSessionActive: true };
      return Object.assign(createAudioPlayer(silence, options), { loop: true });
    },
    statusEvent: 'playbackStatusUpdate',
    // `playing` is also false for a moment each time the loop comes round.
    isRunning: ({ timeControlStatus }) => timeControlStatus !== 'paused',
  },
  android: {
    // An AudioPlayer would open a media session of its own, and take the headphone buttons.
    create: () =>
      createAudioPlaylist({ sources: [silence], updateInterval: SECOND, loop: 'single' }),
    statusEvent: 'playlistStatusUpdate',
    isRunning: ({ playing }) => playing,
  },
});

/**
 * A loop of silence to play under speech, which neither system counts as playing audio. It keeps a
 * locked phone awake, and it is what a call or an unplugging pauses.
 * `onTick()` is called every second while it runs, and `onChange(isRunning)` when it starts or stops.
 */
export function createSilentTrack({ onTick, onChange }) {
  const track = create();
  let wasRunning = false;

  track.addListener(statusEvent, (status) => {
    // An event may be older than our last play or pause, so the track has the last word.
    if (isRunning(status) !== wasRunning && isRunning(track.currentStatus) !== wasRunning) {
      wasRunning = !wasRunning;
      onChange(wasRunning);
    }
    onTick();
  });

  function play() {
    try {
      track.play();
    } catch (cause) {
      // Both systems refuse the sound during a call.
      throw new AppError('audioBusy', {}, { cause });
    }
  }

  return { play, pause: () => track.pause() };
}
