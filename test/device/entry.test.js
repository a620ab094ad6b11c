import 'react-native-gesture-handler/jestSetup';
import './support/appStore.js';
import './support/notifications.js';
import './support/shareSheet.js';
import { audio, pressButton, startCall } from './support/audio.js';
import { homeScreen } from './support/homeScreen.js';
import { isIos, settle } from './support/phone.js';
import { engine } from './support/speechEngine.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import '../../index.js';

// The production entry, with nothing replaced but the native modules.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: require('../support/nodeSqlite.js').createNodeSqlite().open,
}));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));

jest.useFakeTimers();

const FIRST_TITLE = 'Every Lighthouse Has a Name';
const queuedTexts = () => engine.queue.map(({ text }) => text);

test('the background task is registered, and updates the widgets with no screen', async () => {
  const [[name, runTask]] = defineTask.mock.calls;
  expect(registerTaskAsync).toHaveBeenCalledWith(name, expect.anything());

  homeScreen.placed = [{ widgetName: 'DailyPicks', widgetId: 1, height: 200 }];
  expect(await runTask()).toBe(BackgroundTaskResult.Success);
  await settle();
  expect(isIos ? homeScreen.reloaded : homeScreen.drawn).not.toBeNull();
});

test('the app boots, speaks, gives way to a call and obeys the lock screen', async () => {
  await AsyncStorage.setItem('prefs', JSON.stringify({ isOnboarded: true }));
  const [[Root]] = registerRootComponent.mock.calls;
  render(<Root />);
  await screen.findByText(FIRST_TITLE, {}, { timeout: 30_000 });
  fireEvent.press(screen.getByLabelText('Play today'));

  const opening = [
    'Stand on a headland on a clear night and you may see three or four lighthouses at once.',
    'At first they seem to be saying the same thing.',
  ];
  await waitFor(() => expect(queuedTexts()).toEqual(opening));
  expect(audio.panel).toMatchObject({ title: FIRST_TITLE, isPlaying: true });

  const endCall = await act(startCall);
  expect(queuedTexts()).toEqual([]);
  await act(endCall);
  expect(queuedTexts()).toEqual(opening);

  await act(() => pressButton('nextTrack'));
  expect(queuedTexts()[0]).toContain(`Next: ${audio.panel.title}`);
  await act(() => pressButton('pause'));
  expect([queuedTexts(), audio.track.phase]).toEqual([[], 'paused']);
});
