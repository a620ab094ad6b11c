import 'react-native-gesture-handler/jestSetup';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { speak } from 'expo-speech';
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
jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: async () => [
    { identifier: 'daniel', name: 'Daniel', language: 'en-GB' },
  ],
  maxSpeechInputLength: 4000,
  speak: jest.fn(),
  stop: jest.fn(),
}));
jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }));
jest.mock('expo-media-control', () => ({
  Command: {},
  PlaybackState: {},
  MediaControl: new Proxy({}, { get: () => jest.fn() }),
}));

jest.useFakeTimers();

test('the app boots, and Play hands the first two sentences to the system voice', async () => {
  const [[Root]] = registerRootComponent.mock.calls;
  render(<Root />);
  await screen.findByText('Every Lighthouse Has a Name', {}, { timeout: 30_000 });
  fireEvent.press(screen.getByLabelText('Play today'));

  await waitFor(() => expect(speak).toHaveBeenCalledTimes(2));
  expect(speak.mock.calls.map(([text, { voice }]) => [text, voice])).toEqual([
    [
      'Stand on a headland on a clear night and you may see three or four lighthouses at once.',
      'daniel',
    ],
    ['At first they seem to be saying the same thing.', 'daniel'],
  ]);
});
