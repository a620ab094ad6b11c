import { HOUR, MINUTE } from '../config/time.js';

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

const TIME = new RegExp(
  String.raw`(\d\d?):(\d\d?)(?::(\d\d?(?:\.\d+)?))?(?:\s*([ap])\.?m\b\.?)?` +
    String.raw`(?:\s*(${Object.keys(ZONE_HOURS).join('|')})\b)?(?:\s*([+-])(\d\d?):?(\d\d)?\b)?`,
);
const COMPACT_ISO = /^(\d{4})(\d\d)(\d\d)t(\d\d):?(\d\d):?(\d\d)/;
const YEAR_FIRST = /(\d{4})[-/.](\d\d?)[-/.](\d\d?)/;
const YEAR_LAST = /\b(\d\d?)[-/.](\d\d?)[-/.](\d{4}|\d\d)\b/;
const LONGEST_DATE = 100;

/**
 * A written date in milliseconds, or null. A time with no zone is read as UTC. 03/04/2025 is null
 * unless `order` is 'dayFirst' or 'monthFirst'.
 */
export function parseDate(written, order) {
  const trimmed = written?.trim();
  if (!trimmed || trimmed.length > LONGEST_DATE) return null;
  const text = trimmed.toLowerCase().replace(COMPACT_ISO, '$1-$2-$3 $4:$5:$6');
  const time = TIME.exec(text);
  const day = readDay(time ? text.replace(time[0], ' ') : text, order);
  if (day === null) return null;
  const instant = day + (time ? readTime(time) : 0);
  // Generators write 1970, or the year 1, for "no date".
  return instant > 0 ? instant : null;
}

function readDay(text, order) {
  const iso = YEAR_FIRST.exec(text);
  if (iso) return midnight(iso[1], iso[2], iso[3]);
  const numeric = YEAR_LAST.exec(text);
  return numeric ? readNumericDay(numeric, order) : readNamedDay(text);
}

function readNumericDay([, first, second, year], order) {
  const dayFirst = midnight(year, second, first);
  const monthFirst = midnight(year, first, second);
  if (order) return order === 'dayFirst' ? dayFirst : monthFirst;
  const isAmbiguous = dayFirst !== null && monthFirst !== null && dayFirst !== monthFirst;
  return isAmbiguous ? null : (dayFirst ?? monthFirst);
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

function midnight(writtenYear, month, day) {
  const century = Number(writtenYear) < 70 ? 2000 : 1900;
  const year = Number(writtenYear) + (writtenYear.length === 2 ? century : 0);
  if (year < 1970 || year > 9999 || month < 1 || month > 12) return null;
  const instant = Date.UTC(year, month - 1, day);
  return day >= 1 && instant < Date.UTC(year, month, 1) ? instant : null;
}

function readTime([, hour, minute, second = 0, half, zone, sign, zoneHour, zoneMinute = 0]) {
  const hours = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  const offset = sign
    ? Number(`${sign}1`) * (zoneHour * HOUR + zoneMinute * MINUTE)
    : (ZONE_HOURS[zone] ?? 0) * HOUR;
  return hours * HOUR + minute * MINUTE + Math.floor(second * 1000 + 1e-6) - offset;
}
