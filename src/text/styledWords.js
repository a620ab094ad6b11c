import { overlaps } from './content.js';
import { skipSpaces, wordAt } from './words.js';

const inOrder = (offsets) => [...new Set(offsets)].sort((a, b) => a - b);

/**
 * The words of a block's `text`, which begins at the offset `start`, as `{ start, end, runs, gap,
 * href }`. A run is `{ text, types }`, with the types of the `ranges` over it, and so is the gap.
 */
export function styledWords(text, start, ranges) {
  const cuts = [...text.matchAll(/^\s*\S+|\S+/g)].map(({ index }) => index);
  return styledPieces(text, start, ranges, cuts);
}

/** The same with words run together, and cut only around each of `highlights`. */
export function styledPhrases(text, start, ranges, highlights) {
  const cuts = highlights.flatMap((range) => [
    wordAt(text, Math.max(0, range.start - start)).start,
    skipSpaces(text, wordAt(text, range.end - start - 1).end),
  ]);
  const inside = cuts.filter((cut) => cut < text.length);
  return styledPieces(text, start, ranges, inOrder([0, ...inside]));
}

function styledPieces(text, start, ranges, cuts) {
  function runBetween(from, to, candidates) {
    const types = candidates
      .filter((range) => range.start <= from && range.end >= to)
      .map(({ type }) => type);
    return { text: text.slice(from - start, to - start), types };
  }

  return cuts.map((cut, index) => {
    const withGap = text.slice(cut, cuts[index + 1]);
    const from = start + cut;
    const to = from + withGap.trimEnd().length;
    const over = ranges.filter((range) => overlaps(range, { start: from, end: to }));
    const changes = over
      .flatMap((range) => [range.start, range.end])
      .filter((offset) => offset > from && offset < to);
    const edges = inOrder([from, ...changes, to]);
    return {
      start: from,
      end: to,
      runs: edges.slice(1).map((edge, at) => runBetween(edges[at], edge, over)),
      gap: runBetween(to, from + withGap.length, over),
      href: over.find(({ href }) => href)?.href,
    };
  });
}
