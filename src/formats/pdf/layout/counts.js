export function addTo(counts, key, amount = 1) {
  counts.set(key, (counts.get(key) ?? 0) + amount);
}

/** The key with the highest count in a map of counts. */
export function commonest(counts) {
  let best;
  for (const [key, count] of counts) if (!(counts.get(best) >= count)) best = key;
  return best;
}
