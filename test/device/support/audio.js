// The native halves of expo-audio and expo-media-control, with our patches.
import { SharedObject } from 'expo-modules-core';
import { installNativeModule, isIos, settle } from './phone.js';

export const audio = {};

export function resetAudio() {
  mediaControl.removeAllListeners('mediaControlEvent');
  Object.assign(audio, { mode: null, track: null, panel: null, isInCall: false, redraws: 0 });
}

class Track extends SharedObject {
  phase = 'paused';

  constructor() {
    super();
    audio.track = this;
    this.report();
  }

  get currentStatus() {
    return { playing: this.phase === 'playing', ...(isIos && { timeControlStatus: this.phase }) };
  }

  // Events cross from another thread, so each describes a moment that has passed.
  report() {
    const status = this.currentStatus;
    Promise.resolve().then(() => this.emit(this.statusEvent, status));
  }

  enter(phase) {
    if (phase === this.phase) return;
    this.phase = phase;
    this.report();
  }

  play() {
    if (audio.isInCall) throw new Error(isIos ? 'Session activation failed' : 'Focus was refused');
    this.enter('playing');
  }

  pause() {
    this.enter('paused');
  }
}

class AudioPlayer extends Track {
  statusEvent = 'playbackStatusUpdate';
}

class AudioPlaylist extends Track {
  statusEvent = 'playlistStatusUpdate';

  constructor(sources, updateInterval, loop) {
    super();
    this.loop = loop !== 'none';
  }
}

installNativeModule('ExpoAudio', {
  AudioPlayer,
  AudioPlaylist,
  AudioRecorder: class {},
  setAudioModeAsync: async (mode) => void (audio.mode = mode),
});

const PLAYING = 2;

export const mediaControl = installNativeModule('ExpoMediaControl', {
  enableMediaControls: async ({ capabilities }) => void (audio.panel = { capabilities }),
  disableMediaControls: async () => void (audio.panel = null),
  // Like every native answer, this comes after the events that were sent before it.
  isEnabled: () => settle().then(() => audio.panel !== null),
  async updatePlaybackState(state, elapsedSeconds) {
    Object.assign(audio.panel, { isPlaying: state === PLAYING, elapsedSeconds });
  },
  async updateMetadata({ title, artist, artwork, duration }) {
    Object.assign(audio.panel, {
      title,
      subtitle: artist,
      artwork: artwork?.uri,
      totalSeconds: duration,
    });
    audio.redraws += 1;
  },
});

export async function pressButton(command) {
  const isOffered = [...audio.panel.capabilities, 'togglePlayPause'].includes(command);
  // On Android, an AudioPlayer's own media session takes the buttons.
  if (!isOffered || (!isIos && audio.track instanceof AudioPlayer)) return;
  if (!isIos && ['play', 'pause'].includes(command)) audio.panel.isPlaying = command === 'play';
  mediaControl.emit('mediaControlEvent', { command });
  await settle();
}

/** Swipes Android's player away, which sends `stop` though it is not offered. */
export function dismissPlayer() {
  audio.panel.isServiceStopped = true;
  mediaControl.emit('mediaControlEvent', { command: 'stop' });
  return settle();
}

/**
 * Resolves to a function that ends the call. That restarts the track if the call paused it, unless
 * the system says not to resume.
 */
export async function startCall() {
  const wasPlaying = audio.track.phase === 'playing';
  audio.isInCall = true;
  await unplug();
  return ({ shouldResume = true } = {}) => {
    audio.isInCall = false;
    if (wasPlaying && shouldResume) audio.track.play();
    return settle();
  };
}

export function unplug() {
  audio.track.pause();
  return settle();
}

resetAudio();
