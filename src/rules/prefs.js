import { READING_SIZE } from '../config/tokens.js';
import { LINE_SPACINGS, TYPEFACES } from '../config/typefaces.js';
import { clampRate } from './pace.js';

export const APPEARANCES = ['system', 'light', 'dark'];
export const PAGE_COLOURS = ['plain', 'sepia'];
export const PICTURE_SETTINGS = ['always', 'wifi', 'never'];
export const LIBRARY_SORTS = ['newest', 'oldest', 'shortest'];
export const MAX_PRONUNCIATION_LENGTH = 60;
// The listener's own choices, which a backup carries to another phone.
export const CHOICES = {
  rate: 1,
  voiceId: null,
  pronunciations: [],
  neverSaid: [],
  appearance: 'system',
  textSize: 18,
  typeface: 'literata',
  lineSpacing: 'normal',
  pageColour: 'plain',
  pictures: 'always',
  librarySort: 'newest',
  isReminderOn: false,
  reminderHour: 8,
  reminderMinute: 0,
  suggestionsShown: false,
  changedAt: {},
};

export const defaultPrefs = {
  ...CHOICES,
  isOnboarded: false,
  // The release that was first opened on this phone.
  firstVersion: null,
};

const isOneOf = (values) => (value) => values.includes(value);
const isBoolean = (value) => typeof value === 'boolean';
const isTextOrNull = (value) => value === null || typeof value === 'string';
const isBetween = (min, max) => (value) => Number.isInteger(value) && value >= min && value <= max;
const isTerm = (value) =>
  typeof value === 'string' && value.trim() !== '' && value.length <= MAX_PRONUNCIATION_LENGTH;

const CHECKS = new Map(
  Object.entries({
    rate: Number.isFinite,
    voiceId: isTextOrNull,
    pronunciations: (list) =>
      Array.isArray(list) && list.every((pair) => isTerm(pair?.written) && isTerm(pair.said)),
    neverSaid: (list) =>
      Array.isArray(list) && list.every((sentence) => typeof sentence === 'string'),
    appearance: isOneOf(APPEARANCES),
    typeface: isOneOf(Object.keys(TYPEFACES)),
    lineSpacing: isOneOf(Object.keys(LINE_SPACINGS)),
    pageColour: isOneOf(PAGE_COLOURS),
    pictures: isOneOf(PICTURE_SETTINGS),
    librarySort: isOneOf(LIBRARY_SORTS),
    textSize: isBetween(READING_SIZE.min, READING_SIZE.max),
    isReminderOn: isBoolean,
    reminderHour: isBetween(0, 23),
    reminderMinute: isBetween(0, 59),
    suggestionsShown: isBoolean,
    changedAt: (times) =>
      typeof times === 'object' && times !== null && Object.values(times).every(Number.isFinite),

    isOnboarded: isBoolean,
    firstVersion: isTextOrNull,
  }),
);

/** Those of `prefs` that make sense, whether they come from a screen, storage or a backup. */
export function validPrefs(prefs) {
  const valid = Object.fromEntries(
    Object.entries(prefs).filter(([name, value]) => CHECKS.get(name)?.(value)),
  );
  return 'rate' in valid ? { ...valid, rate: clampRate(valid.rate) } : valid;
}

export function portablePrefs(prefs) {
  return Object.fromEntries(Object.entries(validPrefs(prefs)).filter(([name]) => name in CHOICES));
}
