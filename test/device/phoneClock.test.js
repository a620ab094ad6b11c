import './support/audio.js';
import { comeToFront, lockPhone, settle } from './support/phone.js';
import { createPhoneClock } from '../../src/device/phoneClock.js';
import { baseServices } from './support/services.js';

jest.useFakeTimers();

test('a long job’s pause ends when the phone is locked, since its timer may never fire', async () => {
  const clock = createPhoneClock(baseServices());
  const carryOn = jest.fn();
  await comeToFront();
  clock.after(0, carryOn);
  await settle();
  expect(carryOn).not.toHaveBeenCalled();

  await lockPhone();
  expect(carryOn).toHaveBeenCalledTimes(1);
});
