import { createLocalControls } from '../../dev/standIns/playerControls.js';
import { connectLockScreen } from '../../src/player/lockScreen.js';
import { createPlayback } from '../../src/player/playback.js';

const BOOK = { title: 'The Sea', siteName: 'Your books', wordCount: 9000 };
const SECTION = { title: 'Tides', from: 0.25, to: 0.75 };

let controls, playback, player;

beforeEach(() => {
  controls = createLocalControls();
  playback = createPlayback();
  player = {
    previous: jest.fn(),
    resume: jest.fn(),
    suspend: () => playback.update({ status: 'paused' }),
  };
  const app = { playerControls: controls };
  connectLockScreen({ app, playback, getPrefs: () => ({ rate: 1 }) }, player);
  playback.update({ item: BOOK, status: 'playing', progress: 0.5 });
});

test('a section gives the lock screen its title and times', () => {
  const { totalSeconds } = controls.shown;
  playback.update({ section: SECTION });
  expect(controls.shown).toMatchObject({
    title: 'Tides',
    subtitle: 'The Sea',
    elapsedSeconds: totalSeconds / 4,
    totalSeconds: totalSeconds / 2,
  });
  playback.update({ section: null });
  expect(controls.shown).toMatchObject({ title: 'The Sea', subtitle: 'Your books', totalSeconds });
});

test('a problem is shown even in a section', () => {
  playback.update({ section: SECTION, problem: 'noVoice' });
  expect(controls.shown.subtitle).toBe('No English voice is installed');
});

test('artwork is shown when it arrives', () => {
  playback.update({ artwork: 'file:///sea.jpg' });
  expect(controls.shown.artwork).toBe('file:///sea.jpg');
});

test('previous reaches the player', async () => {
  await controls.press('previous');
  expect(player.previous).toHaveBeenCalledTimes(1);
});

test('a call’s end does not undo an unplugging that came before it', async () => {
  for (const command of ['interrupted', 'interrupted', 'interruptionEnded'])
    await controls.press(command);
  expect(player.resume).not.toHaveBeenCalled();
});
