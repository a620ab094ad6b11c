import { t } from '../i18n/index.js';

export const twoDigits = (number) => String(number).padStart(2, '0');

/** The local calendar day, as 2025-03-04. */
export function dayOf(time) {
  const date = new Date(time);
  return `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
}

/** Local midnight, `daysLater` days on. Days are not all 24 hours long. */
export function startOfDay(time, daysLater = 0) {
  const date = new Date(time);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + daysLater).getTime();
}

// A formatter is slow to make, and goes on using the time zone that it was made in.
function formatter(options) {
  const byZone = new Map();
  return (time) => {
    const zone = new Date(time).getTimezoneOffset();
    if (!byZone.has(zone)) byZone.set(zone, new Intl.DateTimeFormat(undefined, options));
    return byZone.get(zone).format(time);
  };
}

export const formatDate = formatter({ day: 'numeric', month: 'short', year: 'numeric' });
export const formatTime = formatter({ hour: 'numeric', minute: '2-digit' });
export const formatWeekday = formatter({ weekday: 'long', day: 'numeric', month: 'short' });

/** Today, Yesterday, or the weekday and date. `today` is a day from dayOf. */
export function formatDay(time, today) {
  if (dayOf(time) === today) return t('date.today');
  if (dayOf(startOfDay(time, 1)) === today) return t('date.yesterday');
  return formatWeekday(time);
}

/** 4:07, or 1:04:07. */
export function formatDuration(totalSeconds) {
  const seconds = Math.round(totalSeconds);
  const minutes = Math.floor(seconds / 60);
  const lead = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;
  return `${lead}:${twoDigits(seconds % 60)}`;
}
