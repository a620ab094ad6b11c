import { assert, date, property, string } from 'fast-check';
import { dateOrderOf, parseDate } from '../../src/text/parseDate.js';

const read = (written, order) => new Date(parseDate(written, order)).toISOString();

test.each([
  ['Thu, 10 Jul 2025 11:00:00 GMT', '2025-07-10T11:00:00.000Z'],
  ['Thu, 10 Jul 2025 11:00 EDT', '2025-07-10T15:00:00.000Z'],
  ['Thu,10 Jul 2025 11:00:00 -0700', '2025-07-10T18:00:00.000Z'],
  ['Thu, 10 Jul 2025 11:00:00 −0700', '2025-07-10T18:00:00.000Z'],
  ['Thursday, 10-Jul-25 11:00:00 UT', '2025-07-10T11:00:00.000Z'],
  ['Thu Jul 10 2025 11:00:00 GMT+0200 (Central European Summer Time)', '2025-07-10T09:00:00.000Z'],
  ['Thu Jul 10 11:00:00 +0530 2025', '2025-07-10T05:30:00.000Z'],
  ['04 Mar 25', '2025-03-04T00:00:00.000Z'],
  ['04 Mar 99', '1999-03-04T00:00:00.000Z'],
  ['mar, 04 feb 2025 08:00:00 +0100', '2025-02-04T07:00:00.000Z'],
  ['4. März 2025 08:00', '2025-03-04T08:00:00.000Z'],
  ['14 juillet 2025', '2025-07-14T00:00:00.000Z'],
  ['Sept. 3rd, 2025 at 12:05 a.m.', '2025-09-03T00:05:00.000Z'],
  ['March 4, 2025 at 07:15PM', '2025-03-04T19:15:00.000Z'],
  ['10/Oct/2000:13:55:36 +0300', '2000-10-10T10:55:36.000Z'],
  ['2025-03-04', '2025-03-04T00:00:00.000Z'],
  ['2025-03-04+02:00', '2025-03-04T00:00:00.000Z'],
  ['2025-03-04T08:09:10.5Z', '2025-03-04T08:09:10.500Z'],
  ['2025-03-04T08:09:10,25+01', '2025-03-04T07:09:10.250Z'],
  ['2025-03-04 08:09:10.999999+00:00', '2025-03-04T08:09:10.999Z'],
  ['2025-03-04T24:00:00Z', '2025-03-05T00:00:00.000Z'],
  ['2025-03-04T99:00:00Z', '2025-03-04T00:00:00.000Z'],
  ['20250304T080910Z', '2025-03-04T08:09:10.000Z'],
  ['20250304080910', '2025-03-04T08:09:10.000Z'],
  ['20250304', '2025-03-04T00:00:00.000Z'],
  ['2025/3/4 8:09', '2025-03-04T08:09:00.000Z'],
  ['2025年3月4日 08:09', '2025-03-04T08:09:00.000Z'],
  ['31. 01. 2025', '2025-01-31T00:00:00.000Z'],
  ['1/31/25 1:05 PM', '2025-01-31T13:05:00.000Z'],
  ['04/04/2025', '2025-04-04T00:00:00.000Z'],
  ['29 Feb 2024', '2024-02-29T00:00:00.000Z'],
])('reads %s', (written, expected) => {
  expect(read(written)).toBe(expected);
});

test.each([
  ...[undefined, '', 'unknown', 'May 2025', '11:00', '29 Feb 2025', '2025-13-01', '03/04/2025'],
  ...['0000-00-00 00:00:00', '0001-01-01T00:00:00Z', 'Thu, 01 Jan 1970 00:00:00 -0500'],
])('finds no date in %p', (written) => {
  expect(parseDate(written)).toBeNull();
});

test('an order decides only the dates that could be read both ways', () => {
  expect(read('03/04/2025', 'dayFirst')).toBe('2025-04-03T00:00:00.000Z');
  expect(read('03/04/2025', 'monthFirst')).toBe('2025-03-04T00:00:00.000Z');
  expect(read('31/01/2025', 'monthFirst')).toBe('2025-01-31T00:00:00.000Z');
});

test.each([
  ['31/01/2025 10:00', 'dayFirst'],
  ['1/31/25', 'monthFirst'],
  ['03.04.2025', 'either'],
  ['04/04/2025', null],
  ['2025-03-04', null],
  ['soon', null],
])('the order of %s is %p', (written, order) => {
  expect(dateOrderOf(written)).toBe(order);
});

test('reads back any instant in the two standard forms', () => {
  const instants = date({ min: new Date('1971'), max: new Date('2100'), noInvalidDate: true });
  const readsBack = property(instants, (instant) => {
    expect(parseDate(instant.toISOString())).toBe(instant.getTime());
    expect(parseDate(instant.toUTCString())).toBe(instant - instant.getUTCMilliseconds());
  });
  assert(readsBack, { seed: 7 });
});

test('any text gives a whole number or null', () => {
  const isSound = (text) => Number.isInteger(parseDate(`4 Mar 2025 ${text}`) ?? 0);
  assert(property(string(), isSound), { seed: 7, numRuns: 500 });
});
