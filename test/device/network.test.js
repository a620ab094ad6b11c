import { comeToFront } from './support/phone.js';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { createNetwork } from '../../src/device/network.js';
import { baseServices } from './support/services.js';

jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
  addNetworkStateListener: jest.fn(() => ({ remove() {} })),
}));

test('a phone that can’t say counts as online', async () => {
  getNetworkStateAsync.mockRejectedValueOnce(new Error('Unable to access network information'));
  expect(await createNetwork(baseServices()).isOnline()).toBe(true);
});

test('a connection that came back unannounced is noticed on returning to the app', async () => {
  const answers = [];
  createNetwork(baseServices()).onChange((isOnline) => answers.push(isOnline));
  const [announce] = addNetworkStateListener.mock.lastCall;
  announce({ isConnected: false });
  await comeToFront();
  expect(answers).toEqual([false, true]);
});
