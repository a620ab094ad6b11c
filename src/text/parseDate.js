import { HOUR, MINUTE, SECOND } from '../config/time.js';

// English feeds come from servers set to other languages too.
const MONTH_SPELLINGS = [
  'jan ene gen',
  'feb fev fév',
  'mar mär mrz mrt',
  'apr abr avr',
  'may mai mag mei maj',
  'jun juin giu',
  'jul juil lug',
  'aug ago aoû',
  'sep set',
  'oct okt out ott',
  'nov',
  'dec dez dic déc',
];
const MONTHS = new Map(
  MONTH_SPELLINGS.flatMap((names, index) => names.split(' ').map((name) => [name, index + 1])),
);

// prettier-ignore
const ZONE_HOURS = {
  z: 0, ut: 0, utc: 0, gmt: 0, wet: 0, bst: 1, west: 1, cet: 1, cest: 2, eet: 2, eest: 3, sast: 2,
  msk: 3, ist: 5.5, hkt: 8, sgt: 8, awst: 8, jst: 9, kst: 9, acst: 9.5, aest: 10, aedt: 11,
  nzst: 12, nzdt: 13, ast: -4, adt: -3, est: -5, edt: -4, cst: -6, cdt: -5, mst: -7, mdt: -6,
  pst: -8, pdt: -7, akst: -9, akdt: -8, hst: -10,
};

// Not after a digit or a plus, where the colon is in 10/Oct/2000:13:55:36 or 2025-03-04+02:00.
const TIME = new RegExp(
  String.raw`(?<![\d+])(\d\d?):(\d\d?)(?::(\d\d?)(?:[.,](\d+))?)?(?:\s*([ap])\.?m\b\.?)?` +
    String.raw`(?:\s*(${Object.keys(ZONE_HOURS).join('|')})\b)?(?:\s*([+−-])(\d\d?):?(\d\d)?\b)?`,
);
const COMPACT_ISO = /^(19\d\d|20\d\d)(\d\d)(\d\d)(?:t?(\d\d):?(\d\d):?(\d\d)(?!\d)|$)/;
const YEAR_FIRST = /(?<!\d)(\d{4})[-/.年] ?(\d\d?)[-/.月] ?(\d\d?)/;
const YEAR_LAST = /\b(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)\b/;
const LONGEST_DATE = 100;

/**
 * A written date in milliseconds, or null. A time with no zone is read as UTC, and a date with no
 * time as that day here. 03/04/2025 is null unless `order` is 'dayFirst' or 'monthFirst'.
 */
export function parseDate(written, order) {
  const parts = splitDate(written);
  const day = parts && readDay(parts.day, order);
  // Generators write the first day of 1970, in any zone, or the year 1, for "no date".
  if (!day) return null;
  return parts.time ? day + readTime(parts.time) : localMidnight(day);
}

/** The start, in the listener's time zone, of the date that begins at `utcMidnight`. */
export function localMidnight(utcMidnight) {
  const date = new Date(utcMidnight);
  return new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate()).getTime();
}

/** 'dayFirst' for 31/01/2025, 'monthFirst' for 01/31/2025, 'either' for 03/04/2025, else null. */
export function dateOrderOf(written) {
  const day = splitDate(written)?.day;
  const numeric = day && !YEAR_FIRST.test(day) && YEAR_LAST.exec(day);
  if (!numeric) return null;
  const { dayFirst, monthFirst } = readBothWays(numeric);
  if (dayFirst === monthFirst) return null;
  if (dayFirst === null) return 'monthFirst';
  return monthFirst === null ? 'dayFirst' : 'either';
}

function splitDate(written) {
  const trimmed = written?.trim();
  if (!trimmed || trimmed.length > LONGEST_DATE) return null;
  const text = trimmed.toLowerCase().replace(COMPACT_ISO, '$1-$2-$3 $4:$5:$6');
  const time = TIME.exec(text);
  return { day: time ? text.replace(time[0], ' ') : text, time };
}

function readDay(text, order) {
  const iso = YEAR_FIRST.exec(text);
  if (iso) return midnight(iso[1], iso[2], iso[3]);
  const numeric = YEAR_LAST.exec(text);
  if (!numeric) return readNamedDay(text);
  const readings = readBothWays(numeric);
  const { dayFirst, monthFirst } = readings;
  const isAmbiguous = dayFirst !== null && monthFirst !== null && dayFirst !== monthFirst;
  return isAmbiguous ? (readings[order] ?? null) : (dayFirst ?? monthFirst);
}

function readBothWays({ 1: first, 2: second, 3: year }) {
  return { dayFirst: midnight(year, second, first), monthFirst: midnight(year, first, second) };
}

function readNamedDay(text) {
  let month;
  // The last name wins, because "Mar" is also Tuesday in Spanish.
  for (const word of text.replace(/\(.*/, '').match(/[a-zäéû]{3,}/g) ?? []) {
    month = MONTHS.get(word.slice(0, 3)) ?? MONTHS.get(word.slice(0, 4)) ?? month;
  }
  const [first, second] = text.match(/\d+/g) ?? [];
  if (!month || !second) return null;
  return first.length === 4 ? midnight(first, month, second) : midnight(second, month, first);
}

function midnight(writtenYear, writtenMonth, writtenDay) {
  const month = Number(writtenMonth);
  const day = Number(writtenDay);
  let year = Number(writtenYear);
  if (writtenYear.length === 2) year += year < 70 ? 2000 : 1900;
  if (year < 1970 || year > 9999 || month < 1 || month > 12 || day < 1) return null;
  const instant = Date.UTC(year, month - 1, day);
  return day <= 28 || instant < Date.UTC(year, month, 1) ? instant : null;
}

// Groups are taken by number, because destructuring an array is slow without a JIT.
function readTime(time) {
  const { 1: hour, 2: minute, 3: second = 0, 4: fraction, 5: half } = time;
  const { 6: zone, 7: sign, 8: zoneHour, 9: zoneMinute = 0 } = time;
  // An impossible time would carry over into another day. The day alone is closer to the truth.
  if (hour > 24 || minute > 59) return 0;
  const hours = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  const milliseconds = fraction ? Number(fraction.padEnd(3, '0').slice(0, 3)) : 0;
  const offset = sign
    ? (sign === '+' ? 1 : -1) * (zoneHour * HOUR + zoneMinute * MINUTE)
    : ZONE_HOURS[zone ?? 'utc'] * HOUR;
  return hours * HOUR + minute * MINUTE + second * SECOND + milliseconds - offset;
}
