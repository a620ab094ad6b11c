import { AppState } from 'react-native';
import { createPhoneClock } from '../../src/device/phoneClock.js';
import { baseServices } from './support/services.js';

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

test('a long job’s pauses end without a timer once the phone is locked', async () => {
  const listen = jest.spyOn(AppState, 'addEventListener');
  const clock = createPhoneClock(baseServices());
  const carryOn = jest.fn();
  AppState.currentState = 'active';
  clock.after(0, carryOn);
  await Promise.resolve();
  expect(carryOn).not.toHaveBeenCalled();

  AppState.currentState = 'background';
  listen.mock.lastCall[1]('background');
  clock.after(0, carryOn);
  await Promise.resolve();
  expect(carryOn).toHaveBeenCalledTimes(2);
});
