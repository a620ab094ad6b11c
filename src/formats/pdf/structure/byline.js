import { parseDate } from '../../../text/parseDate.js';
import { tidyName } from '../../../text/words.js';
import { isInCapitals } from '../layout/wording.js';
import { readNames } from './names.js';
import { Role } from './roles.js';

// What a computer's account is called when nobody has named it.
const ACCOUNT_NAME =
  /\b(?:user|admin|administrator|owner|author|unknown|anonymous|customer|default|office)\b/i;
const DAY = String.raw`(\d{1,2}(?:st|nd|rd|th)? \p{L}{3,9}\.?,? \d{4}|\p{L}{3,9}\.? \d{1,2}(?:st|nd|rd|th)?,? \d{4}|\d{4}-\d\d-\d\d)`;
const PUBLISHED = new RegExp(
  `(?:published(?: online| on)?|available online|date of publication|publication date):? ${DAY}`,
  'iu',
);
const DATE_LINE = new RegExp(String.raw`^\(?(?:dated?: )?${DAY}[.)]?$`, 'iu');

/** The names printed under the title, else the file's `stated` author if that is a name, else null. */
export function findAuthor(opening, stated) {
  const printed = opening
    .filter(({ role }) => role === Role.AUTHORS)
    .flatMap(({ text }) => readNames(text));
  if (printed.length > 0) return tidyName(printed.map(withoutCapitals).join(', '));
  if (!stated.includes(' ') || ACCOUNT_NAME.test(stated)) return null;
  const isName = readNames(stated).length > 0 && !/[A-Z]{3}/.test(stated);
  return isName || opening.some(({ text }) => text.includes(stated)) ? tidyName(stated) : null;
}

function withoutCapitals(name) {
  if (!isInCapitals(name)) return name;
  return name.replace(/\p{L}+/gu, (word) => word[0] + word.slice(1).toLowerCase());
}

/** The day that the first page says it was published, or null. When the file was made is no guide. */
export function findPublishedAt(opening) {
  const firstPage = opening.filter(
    ({ page, role, isProse }) => page === opening[0].page && (role || !isProse),
  );
  const datesBy = (pattern) => firstPage.flatMap(({ text }) => pattern.exec(text)?.[1] ?? []);
  // Several lines that are dates are a timetable.
  const lines = datesBy(DATE_LINE);
  const written = datesBy(PUBLISHED)[0] ?? (lines.length === 1 ? lines[0] : null);
  return written && parseDate(written);
}
