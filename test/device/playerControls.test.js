import {
  audio,
  mediaControl,
  pressButton,
  resetAudio,
  startCall,
  unplug,
} from './support/audio.js';
import { isIos, settle } from './support/phone.js';
import { createLocalControls } from '../../dev/standIns/playerControls.js';
import { createPlayerControls } from '../../src/device/playerControls.js';
import { baseServices } from './support/services.js';

const PLAYING = {
  title: 'Tides',
  subtitle: 'The Coast',
  isPlaying: true,
  elapsedSeconds: 12,
  totalSeconds: 300,
};
const PAUSED = { ...PLAYING, isPlaying: false };
const NATIVE_NAMES = {
  toggle: 'togglePlayPause',
  previous: 'previousTrack',
  next: 'nextTrack',
  skipBack: 'skipBackward',
};

// As on a locked Android phone, no timer ever fires.
jest.useFakeTimers();

let clock, controls, commands, stopListening;

function open(create) {
  resetAudio();
  clock = { pulse: jest.fn() };
  controls = create(baseServices({ clock }));
  commands = [];
  stopListening = controls.onCommand((command) => commands.push(command));
}

async function play() {
  await controls.show(PLAYING);
  await controls.activate();
  await settle();
}

afterEach(() => stopListening());

describe.each([
  [
    'adapter',
    createPlayerControls,
    () => audio.panel,
    (name) => pressButton(NATIVE_NAMES[name] ?? name),
  ],
  ['stand-in', createLocalControls, () => controls.shown, (name) => controls.press(name)],
])('the PlayerControls contract: %s', (_, create, shown, press) => {
  beforeEach(() => {
    open(create);
    return play();
  });

  test('the lock screen shows the latest state until it is hidden', async () => {
    expect(shown()).toMatchObject(PLAYING);
    await controls.show({ ...PAUSED, title: 'Moss' });
    expect(shown()).toMatchObject({ title: 'Moss', isPlaying: false });
    await controls.hide();
    expect(shown()).toBeNull();
  });

  test('each button sends its command once, until the listener is cancelled', async () => {
    const buttons = ['pause', 'play', 'toggle', 'previous', 'next', 'skipForward', 'skipBack'];
    for (const button of buttons) await press(button);
    stopListening();
    await press('next');
    expect(commands).toEqual(buttons);
  });

  test('playing straight after hiding brings the controls back', async () => {
    await Promise.all([controls.hide(), play()]);
    await press('next');
    expect(shown()).toMatchObject(PLAYING);
    expect(commands).toEqual(['next']);
  });
});

describe('on a phone', () => {
  beforeEach(() => open(createPlayerControls));

  test('an item restored at launch takes neither the lock screen nor the sound', async () => {
    await controls.show(PAUSED);
    expect(audio).toMatchObject({ panel: null, track: null });
  });

  test('silence loops in the background for as long as speech plays', async () => {
    await play();
    expect(audio.mode).toMatchObject({ shouldPlayInBackground: true, playsInSilentMode: true });
    expect(audio.track).toMatchObject({ phase: 'playing', loop: true });
    await controls.show(PAUSED);
    await settle();
    expect(audio.track.phase).toBe('paused');
    expect(commands).toEqual([]);
  });

  test('each status event pulses the clock', async () => {
    await play();
    clock.pulse.mockClear();
    audio.track.report();
    audio.track.report();
    await settle();
    expect(clock.pulse).toHaveBeenCalledTimes(2);
  });

  test('a pause while the session is being taken leaves the track stopped', async () => {
    await Promise.all([controls.activate(), controls.show(PAUSED)]);
    expect(audio.track.phase).toBe('paused');
  });

  test('a call interrupts, and its end is reported', async () => {
    await play();
    const endCall = await startCall();
    await controls.show({ ...PAUSED, isInterrupted: true });
    await endCall();
    expect(commands).toEqual(['interrupted', 'interruptionEnded']);
  });

  test('a call’s end restarts nothing if the listener paused during it', async () => {
    await play();
    const endCall = await startCall();
    await controls.show(PAUSED);
    await endCall();
    expect(commands).toEqual(['interrupted']);
    expect(audio.track.phase).toBe('paused');
  });

  test('unplugging interrupts, and a later call’s end does not undo it', async () => {
    await play();
    await unplug();
    await controls.show({ ...PAUSED, isInterrupted: true });
    const endCall = await startCall();
    await endCall();
    await play();
    expect(commands).toEqual(['interrupted']);
  });

  test('a late event from our own pause is no interruption', async () => {
    await play();
    audio.track.pause();
    audio.track.play();
    await settle();
    expect(commands).toEqual([]);
  });

  test('a Play that the player refused is shown as paused again', async () => {
    await play();
    await controls.show(PAUSED);
    await pressButton('play');
    await controls.show(PAUSED);
    expect(audio.panel.isPlaying).toBe(false);
  });

  test('an item with no site or length passes the library’s checks', async () => {
    await play();
    await controls.show({ ...PLAYING, subtitle: null, elapsedSeconds: NaN, totalSeconds: NaN });
    expect(audio.panel).toMatchObject({ subtitle: '', elapsedSeconds: 0, totalSeconds: 0 });
  });

  test('a failure to take the session is tried again at the next Play', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    jest.spyOn(mediaControl, 'enableMediaControls').mockRejectedValueOnce(new Error('busy'));
    await expect(play()).rejects.toThrow('busy');
    await play();
    expect(audio.panel).toMatchObject(PLAYING);
  });

  test('a new sentence does not redraw the title, and new artwork does', async () => {
    await play();
    await controls.show({ ...PLAYING, elapsedSeconds: 20 });
    expect(audio).toMatchObject({ redraws: 1, panel: { elapsedSeconds: 20 } });
    await controls.show({ ...PLAYING, artwork: 'file:///tides.jpg' });
    expect(audio.panel.artwork).toBe('file:///tides.jpg');
  });

  if (isIos) {
    test('the loop coming round is no interruption', async () => {
      await play();
      audio.track.enter('waitingToPlayAtSpecifiedRate');
      await settle();
      expect(commands).toEqual([]);
    });
  }
});
