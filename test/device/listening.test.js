import { launch, playToday, press, see } from './support/app.js';
import { audio, dismissPlayer, pressButton, startCall, unplug } from './support/audio.js';
import { isIos } from './support/phone.js';
import { engine, speakNext } from './support/speechEngine.js';
import { act } from '@testing-library/react-native';

const queuedTexts = () => engine.queue.map(({ text }) => text);
const isSpeaking = () => engine.queue.length > 0;

beforeEach(async () => {
  await launch();
  await playToday();
});

test('it speaks in the best voice that is installed and needs no network', () => {
  expect(engine.queue[0].voice).toMatch(isIos ? 'Zoe' : 'en-us-x-iog-local');
});

test('the lock screen shows the item with the app’s icon, and is obeyed', async () => {
  expect(audio.panel).toMatchObject({
    title: 'Every Lighthouse Has a Name',
    artwork: isIos
      ? 'file:///Earleaf.app/icon.png'
      : 'android.resource://app.earleaf/drawable/assets_icon',
    isPlaying: true,
  });
  await act(() => pressButton('nextTrack'));
  expect(queuedTexts()[0]).toContain(audio.panel.title);
  await act(() => pressButton('pause'));
  expect([isSpeaking(), audio.track.phase]).toEqual([false, 'paused']);
});

test('a new sentence moves the lock screen’s time, and does not redraw its title', async () => {
  const { redraws, panel } = audio;
  const { elapsedSeconds } = panel;
  for (let count = 0; count < 4; count += 1) await act(async () => speakNext());
  expect(panel.elapsedSeconds).toBeGreaterThan(elapsedSeconds);
  expect(audio.redraws).toBe(redraws);
});

test('a call pauses, and its end resumes', async () => {
  const endCall = await act(startCall);
  expect(isSpeaking()).toBe(false);
  await act(endCall);
  expect(isSpeaking()).toBe(true);
});

test('when the system does not resume after a call, Play does', async () => {
  const endCall = await act(startCall);
  await act(() => endCall({ shouldResume: false }));
  expect([isSpeaking(), audio.panel.isPlaying]).toEqual([false, false]);
  await act(() => pressButton('play'));
  expect([isSpeaking(), audio.track.phase]).toEqual([true, 'playing']);
});

test('unplugging and then a call stays paused', async () => {
  await act(unplug);
  await act(await act(startCall));
  expect(isSpeaking()).toBe(false);
});

test('Play during a call says why it can’t start', async () => {
  const endCall = await act(startCall);
  await press('Play');
  await see(/^A call or another app is using the sound/);
  expect([isSpeaking(), audio.panel.isPlaying]).toEqual([false, false]);
  await act(endCall);
});

if (!isIos) {
  test('dismissing the system’s player pauses, and Play starts its service again', async () => {
    await act(dismissPlayer);
    expect([isSpeaking(), audio.track.phase, audio.panel]).toEqual([false, 'paused', null]);
    await press('Play');
    expect([isSpeaking(), audio.panel.isPlaying]).toEqual([true, true]);
    expect(audio.panel).not.toHaveProperty('isServiceStopped');
  });
}
