import { DAY, HOUR } from '../../src/config/time.js';
import { plainContent } from '../../src/text/plainContent.js';

/** Noon on Wednesday 12 March 2025, which is the same date in nearly every time zone. */
export const NOW = Date.UTC(2025, 2, 12, 12);

export const hoursAgo = (hours) => NOW - hours * HOUR;
export const daysAgo = (days) => NOW - days * DAY;

const TEN_WORDS = [
  'The old ferry number # came back to the harbour.',
  'Half of the town walked down to quay number #.',
  'Nobody thought that repair number # would take so long.',
  'They watched sailing number # until the lamps were lit.',
];

/** English of about that many words, in numbered ten-word sentences, four to a paragraph. */
export function prose(words) {
  let text = '';
  for (let index = 0; index < words / 10; index += 1) {
    const place = index % TEN_WORDS.length;
    text += (place === 0 ? '\n\n' : ' ') + TEN_WORDS[place].replace('#', index + 1);
  }
  return text.trim();
}

export const contentOf = (text) => ({ ...plainContent(text), isPlain: false });
