const BROKEN_WORD = /([A-Za-zÀ-ž]+)-$/;
const OPENING_LETTERS = /^[A-Za-zÀ-ž]+/;
const LONGEST_WORD = 40;
// These start compounds far more often than they start longer words.
const COMPOUND_STARTS = /^(?:self|well|half|cross)$/i;
// As in "pre- and post-war".
const SECOND_OF_A_PAIR = /^(?:and|or) [a-z]+-[a-z]/;

/** Joins lines, telling a hyphen that only broke a word from one that belongs in it. */
export function createLineJoiner() {
  const compounds = new Set();
  const toKey = (before, after) => `${before}-${after}`.toLowerCase();
  const wordBefore = (text, end) => BROKEN_WORD.exec(lastWord(text, end))?.[1];

  /** Notes the words that the document hyphenates even in the middle of a line. */
  function learn(text) {
    for (let at = text.indexOf('-'); at >= 0; at = text.indexOf('-', at + 1)) {
      const after = OPENING_LETTERS.exec(text.slice(at + 1, at + LONGEST_WORD))?.[0];
      const before = after && wordBefore(text, at + 1);
      if (before) compounds.add(toKey(before, after));
    }
  }

  /** A line as it should stand before the next: with a space, with its hyphen, or with neither. */
  function leadInto(line, next) {
    if (!/\S[-–—/]$/.test(line.slice(-2))) return `${line} `;
    const before = wordBefore(line, line.length);
    const after = OPENING_LETTERS.exec(next)?.[0];
    if (!before || !after) return line;
    if (compounds.has(toKey(before, after))) return line;
    if (SECOND_OF_A_PAIR.test(next)) return `${line} `;
    const changesCase = isUpperCase(before.at(-1)) !== isUpperCase(after[0]);
    const belongs = changesCase || before.length === 1 || COMPOUND_STARTS.test(before);
    return belongs ? line : line.slice(0, -1);
  }

  return { learn, leadInto };
}

function lastWord(text, end) {
  const tail = text.slice(Math.max(0, end - LONGEST_WORD), end);
  return tail.slice(tail.lastIndexOf(' ') + 1);
}

const isUpperCase = (letter) => letter !== letter.toLowerCase();
