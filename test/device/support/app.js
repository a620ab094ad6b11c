// The production entry, with nothing replaced but the native modules. Import this first.
import 'react-native-gesture-handler/jestSetup';
import './appStore.js';
import './audio.js';
import './homeScreen.js';
import './internet.js';
import './notifications.js';
import './speechEngine.js';
import { comeToFront, openWhileRunning, settle } from './phone.js';
import { sheet } from './shareSheet.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import '../../../index.js';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// Metro takes this library's source too.
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/src'));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: require('../../support/nodeSqlite.js').createNodeSqlite().open,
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

const [[Root]] = registerRootComponent.mock.calls;
const PATIENCE = { timeout: 5000 };

export const { services } = Root().props;

/** Draws the app. Its database and player live on from one test of a file to the next. */
export async function launch({ isOnboarded = true } = {}) {
  await AsyncStorage.setItem('prefs', JSON.stringify({ isOnboarded, suggestionsShown: true }));
  await comeToFront();
  render(<Root />);
  await screen.findAllByRole('button', {}, PATIENCE);
  await act(settle);
}

export const see = (text) => screen.findAllByText(text, {}, PATIENCE);

/** Presses the last control that has this label or text. */
export async function press(name) {
  const controls = await screen.findAllByRole(/button|tab$/, { name }, PATIENCE);
  fireEvent.press(controls.at(-1));
  await act(settle);
}

export async function share(payload) {
  sheet.waiting = [payload];
  await act(() => openWhileRunning('earleaf://expo-sharing'));
}
