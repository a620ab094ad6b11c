import { pronouncing } from './pronunciations.js';
import { REWRITES } from './rewrites.js';

/**
 * Makes a function that turns written text into `{ text, toWritten }`: what the voice should say,
 * and a map from an offset in that back to the written text. A `prefix` is said first.
 */
export function createSpokenForm(pronunciations) {
  const rewrites = [...REWRITES, pronouncing(pronunciations)];

  return (written, prefix = '') => {
    const matches = rewrites
      .flatMap(([pattern, say]) =>
        (written.search(pattern) < 0 ? [] : [...written.matchAll(pattern)]).map((match) => ({
          match,
          say,
        })),
      )
      .sort((a, b) => a.match.index - b.match.index);
    const edits = [{ start: 0, end: 0, spokenStart: 0, spokenEnd: prefix.length }];
    let text = prefix;
    for (const { match, say } of matches) {
      const { end: done } = edits.at(-1);
      if (match.index < done) continue;
      text += written.slice(done, match.index);
      const spokenStart = text.length;
      text += say(...match);
      edits.push({
        start: match.index,
        end: match.index + match[0].length,
        spokenStart,
        spokenEnd: text.length,
      });
    }
    return {
      text: text + written.slice(edits.at(-1).end),
      toWritten: (offset) => writtenOffset(edits, offset),
    };
  };
}

function writtenOffset(edits, offset) {
  const { start, end, spokenEnd } = edits.findLast(
    ({ spokenStart }) => spokenStart <= Math.max(0, offset),
  );
  return offset < spokenEnd ? start : end + offset - spokenEnd;
}
