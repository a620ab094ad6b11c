import { refuseIfMore } from './refuseIfMore.js';

const LONGEST_RUN = 8000;

/** The lines of a text, which is refused if it has more than `most`. A line may end with a "\r". */
export function splitLines(text, most) {
  const lines = text.trimEnd().split(text.includes('\n') ? '\n' : '\r', most + 1);
  refuseIfMore(lines.length, most, 'tooManyLines');
  return lines;
}

/** A text in runs that are each quick to work on, cut between sentences or words. Most are one run. */
export function splitIntoRuns(text) {
  const runs = [];
  let at = 0;
  while (text.length - at > LONGEST_RUN) {
    const longest = text.slice(at, at + LONGEST_RUN);
    const gap = longest.includes('. ') ? longest.lastIndexOf('. ') + 1 : longest.lastIndexOf(' ');
    const length = gap + 1 || LONGEST_RUN;
    runs.push(longest.slice(0, length));
    at += length;
  }
  runs.push(text.slice(at));
  return runs;
}
