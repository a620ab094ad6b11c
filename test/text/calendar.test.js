import { execFileSync } from 'node:child_process';
import { formatDuration } from '../../src/text/calendar.js';

// A process has one time zone, so each case gets a process.
function inZone(TZ, iso) {
  const code = `import { dayOf, startOfDay } from './src/text/calendar.js';
    const time = Date.parse('${iso}');
    console.log(dayOf(startOfDay(time, -1)), dayOf(time), String((startOfDay(time, 1) - startOfDay(time)) / 3600000));`;
  return execFileSync(process.execPath, ['--input-type=module', '-e', code], { env: { TZ } })
    .toString()
    .trim();
}

test.each([
  ['America/New_York', '2025-03-10T03:30Z', '2025-03-08 2025-03-09 23'],
  ['America/New_York', '2025-03-10T04:30Z', '2025-03-09 2025-03-10 24'],
  ['America/New_York', '2025-11-03T04:30Z', '2025-11-01 2025-11-02 25'],
  ['Pacific/Auckland', '2025-03-09T11:30Z', '2025-03-09 2025-03-10 24'],
])('yesterday, today and its hours in %s at %s', (zone, iso, expected) => {
  expect(inZone(zone, iso)).toBe(expected);
});

test('durations', () => {
  expect([0, 59.6, 247, 3847].map(formatDuration)).toEqual(['0:00', '1:00', '4:07', '1:04:07']);
});
