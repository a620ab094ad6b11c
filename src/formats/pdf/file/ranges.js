/** A look-up among `[{ first, last }]`. Ranges are never spelled out, since one may be vast. */
export function indexRanges(ranges) {
  const sorted = [...ranges].sort((a, b) => a.first - b.first);
  return (number) => {
    let low = 0;
    let high = sorted.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (sorted[middle].first <= number) low = middle + 1;
      else high = middle;
    }
    return low > 0 && number <= sorted[low - 1].last ? sorted[low - 1] : undefined;
  };
}
