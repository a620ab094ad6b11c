import { createClock } from '../../src/device/clock.js';
import { createManualClock } from '../support/manualClock.js';

jest.useFakeTimers();

const CLOCKS = {
  adapter: () => ({ ...createClock(), advance: jest.advanceTimersByTime, set: jest.setSystemTime }),
  'stand-in': createManualClock,
};

describe.each(Object.entries(CLOCKS))('the Clock contract: %s', (_, create) => {
  test('calls back once when the time comes, unless cancelled', () => {
    const clock = create();
    const calls = [];
    clock.after(100, () => calls.push('kept'));
    clock.after(100, () => calls.push('cancelled'))();
    clock.advance(99);
    expect(calls).toEqual([]);
    clock.advance(1);
    clock.pulse();
    expect(calls).toEqual(['kept']);
  });

  test('a pulse runs what is due while timers are stopped', () => {
    const clock = create();
    const callback = jest.fn();
    clock.after(100, callback);
    clock.set(clock.now() + 100);
    expect(callback).not.toHaveBeenCalled();
    clock.pulse();
    expect(callback).toHaveBeenCalledTimes(1);
    clock.advance(100);
    expect(callback).toHaveBeenCalledTimes(1);
  });
});
