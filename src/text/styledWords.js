/**
 * The words of a block's `text`, which begins at the offset `start`, as `{ start, end, runs, gap,
 * href }`. A run is `{ text, types }`, with the types of the `ranges` over it, and so is the gap.
 */
export function styledWords(text, start, ranges) {
  function runBetween(from, to, candidates) {
    const types = candidates
      .filter((range) => range.start <= from && range.end >= to)
      .map(({ type }) => type);
    return { text: text.slice(from - start, to - start), types };
  }

  return [...text.matchAll(/(^\s*\S+|\S+)(\s*)/g)].map(({ 1: letters, 2: gap, index }) => {
    const from = start + index;
    const to = from + letters.length;
    const over = ranges.filter((range) => range.start < to && range.end > from);
    const cuts = over
      .flatMap((range) => [range.start, range.end])
      .filter((cut) => cut > from && cut < to);
    const edges = [from, ...new Set(cuts.sort((a, b) => a - b)), to];
    return {
      start: from,
      end: to,
      runs: edges.slice(1).map((edge, at) => runBetween(edges[at], edge, over)),
      gap: runBetween(to, to + gap.length, over),
      href: over.find(({ href }) => href)?.href,
    };
  });
}
