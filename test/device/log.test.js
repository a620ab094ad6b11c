import { comeToFront } from './support/phone.js';
import { createSwitchableForeground } from '../../dev/standIns/foreground.js';
import { browserLogFile } from '../../dev/standIns/logFile.js';
import { createForeground } from '../../src/device/foreground.js';
import { createLog } from '../../src/device/log.js';
import { createPhoneLog } from '../../src/device/phoneLog.js';
import { AppError } from '../../src/i18n/AppError.js';
import { createManualClock } from '../support/manualClock.js';

const clock = createManualClock();
const stored = new Map();
globalThis.localStorage = {
  getItem: (key) => stored.get(key),
  setItem: (key, value) => stored.set(key, value),
};

describe.each([
  ['adapter', () => createPhoneLog({ clock })],
  ['stand-in', () => createLog({ clock, file: browserLogFile })],
])('the Log contract: %s', (_, create) => {
  test('an error outlasts a restart with its cause, but with no password, query or quoted text', () => {
    const cause = new SyntaxError('Unexpected token in "Dear diary" at https://a.example/?token=1');
    create().error(
      'checking https://jo:hunter2@a.example/private/feed?token=1',
      new AppError('notAFeed', {}, { cause }),
    );
    clock.advance(1000);
    const text = create().read();
    expect(text).toContain(
      'checking https://a.example\nAppError: notAFeed\ncaused by SyntaxError: Unexpected token in …',
    );
    expect(text).not.toMatch(/hunter2|token=|private|diary/);
  });

  test('it keeps only the latest entries, and one for a failure that repeats', () => {
    const log = create();
    for (let count = 0; count < 1000; count += 1)
      log.error(`step ${Math.min(count, 500)}`, new AppError('offline'));
    const steps = log.read().match(/step \d+/g);
    expect([steps.length, steps[0], steps.at(-1)]).toEqual([300, 'step 201', 'step 500']);
  });
});

test('a crash is written before the app ends', () => {
  const endApp = jest.fn(() => createPhoneLog({ clock }).read());
  ErrorUtils.setGlobalHandler(endApp);
  createPhoneLog({ clock });
  ErrorUtils.getGlobalHandler()(new TypeError('ferry is not a function'), true);
  expect(endApp).toHaveReturnedWith(
    expect.stringContaining('crash\nTypeError: ferry is not a function'),
  );
});

test.each([
  ['adapter', createForeground, comeToFront],
  ['stand-in', createSwitchableForeground, (foreground) => foreground.setActive(true)],
])('the Foreground contract: %s', async (_, create, bringBack) => {
  const foreground = create();
  const [onReturn, onLeave] = [jest.fn(), jest.fn()];
  const cancel = foreground.onReturn(onReturn);
  foreground.onLeave(onLeave);
  await bringBack(foreground);
  cancel();
  await bringBack(foreground);
  expect([onReturn.mock.calls.length, onLeave.mock.calls.length, foreground.isActive()]).toEqual([
    1,
    0,
    true,
  ]);
});
