import { DAY, SECOND } from '../../config/time.js';
import { AppError } from '../../i18n/AppError.js';
import { dateOrderOf, localMidnight, parseDate } from '../../text/parseDate.js';

// A number is a date only in the one unit that puts it between these.
const EARLIEST = Date.UTC(1990, 0);
const LATEST = Date.UTC(2100, 0);
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
const CHROME_EPOCH = Date.UTC(1601, 0);
const UNITS = [
  (seconds) => seconds * SECOND,
  (milliseconds) => milliseconds,
  (microseconds) => microseconds / 1e3,
  (nanoseconds) => nanoseconds / 1e6,
  (microseconds) => CHROME_EPOCH + microseconds / 1e3,
  (days) => {
    const time = SPREADSHEET_EPOCH + Math.round((days * DAY) / SECOND) * SECOND;
    return Number.isInteger(days) ? localMidnight(time) : time;
  },
];

const NUMBER = /^\d+(?:[.,]\d+)?(?:e\+?\d+)?$/i;
const GROUPED_NUMBER = /^(\d{1,3}(?:[,.'’\s]\d{3}){2,})(?:[.,]0\d?)?$/;
const EXPONENT_FORM = /^\d(?:[.,](\d+))?e\+?\d+$/i;
const DECIMALS_TO_THE_SECOND = 9;
const NEEDS_NO_ORDER = /^(?:\d{4}|$)/;

/** A cell or attribute, in words or as a number of any usual unit, in milliseconds. Else null. */
export function readSavedDate(written, order) {
  const text = written.trim();
  const digits = NUMBER.test(text) ? text : GROUPED_NUMBER.exec(text)?.[1].replace(/\D/g, '');
  if (digits) {
    const number = Number(digits.replace(',', '.'));
    for (let index = 0; index < UNITS.length; index += 1) {
      const time = UNITS[index](number);
      if (time >= EARLIEST && time < LATEST) return Math.floor(time);
    }
  }
  return parseDate(text, order);
}

/**
 * Reads the dates of one import.
 * - `note(date)` must see each one. If it gives false, ask about that date only after the last.
 * - `isRounded(date)` is true for a timestamp that a spreadsheet cut to 1.6E+09. That is exact only
 *   in a file that writes its other timestamps to the last digit in the same form.
 * - `read({ row, date, usualDateOrder })` takes 03/04/2025 in the `chosenOrder`, else in the order
 *   that the other dates show, else in the exporting app's usual one.
 */
export function createDateReader(chosenOrder) {
  const shownOrders = new Set();
  let keepsDigits = false;

  function note(date) {
    if (NEEDS_NO_ORDER.test(date)) return true;
    const exponentForm = EXPONENT_FORM.exec(date);
    keepsDigits ||= exponentForm?.[1]?.length >= DECIMALS_TO_THE_SECOND;
    const order = chosenOrder ?? dateOrderOf(date);
    shownOrders.add(order);
    return !exponentForm && order !== 'either';
  }

  function orderFor({ row, date, usualDateOrder }) {
    const isDayFirst = shownOrders.has('dayFirst');
    if (isDayFirst !== shownOrders.has('monthFirst')) return isDayFirst ? 'dayFirst' : 'monthFirst';
    if (usualDateOrder && !isDayFirst) return usualDateOrder;
    throw new AppError('ambiguousDates', { row, value: date });
  }

  function read(entry) {
    const time = readSavedDate(entry.date, chosenOrder);
    if (time !== null || dateOrderOf(entry.date) !== 'either') return time;
    return parseDate(entry.date, orderFor(entry));
  }

  return { note, read, isRounded: (date) => !keepsDigits && EXPONENT_FORM.test(date) };
}
