// The production entry, with nothing replaced but the native modules. Import this first.
import 'react-native-gesture-handler/jestSetup';
import './appStore.js';
import './audio.js';
import './homeScreen.js';
import './internet.js';
import './notifications.js';
import { comeToFront, openWhileRunning, settle } from './phone.js';
import { sheet } from './shareSheet.js';
import { engine } from './speechEngine.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { Dimensions } from 'react-native';
import { NOW } from '../../support/content.js';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// Metro takes these from their source too.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/src'));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: require('../../support/nodeSqlite.js').createNodeSqlite().openDatabaseAsync,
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

jest.useFakeTimers({ now: NOW });

// The preset's window is a tablet's.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

// Only now, since its clock keeps the `Date.now` that it finds.
require('../../../index.js');

const [[Root]] = registerRootComponent.mock.calls;
const PATIENCE = { timeout: 5000 };

export const { services } = Root().props;

/** Draws the app. Its database, store and player live on from one test of a file to the next. */
export async function launch({ isOnboarded = true } = {}) {
  await AsyncStorage.setItem('prefs', JSON.stringify({ isOnboarded, suggestionsShown: true }));
  await comeToFront();
  render(<Root />);
  await screen.findAllByRole('button', {}, PATIENCE);
  const [sheetLeftOpen] = screen.UNSAFE_queryAllByProps({ role: 'dialog' });
  if (sheetLeftOpen) fireEvent(sheetLeftOpen, 'accessibilityEscape');
  await act(settle);
}

export const see = (text) => screen.findAllByText(text, {}, PATIENCE);

/** Presses, in turn, the last control that has each label or text. */
export async function press(...names) {
  for (const name of names) {
    const controls = await screen.findAllByRole(
      /button|checkbox|tab$/,
      { name, disabled: false },
      PATIENCE,
    );
    fireEvent.press(controls.at(-1));
    await act(settle);
  }
}

export async function hold(word) {
  fireEvent((await see(word))[0], 'longPress');
  await act(settle);
}

export async function playToday() {
  await act(() => openWhileRunning('earleaf://play'));
  await waitFor(() => expect(engine.queue).not.toEqual([]), PATIENCE);
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENCE), text);
}

export async function share(payload) {
  sheet.waiting = [payload];
  await act(() => openWhileRunning('earleaf://expo-sharing'));
}
