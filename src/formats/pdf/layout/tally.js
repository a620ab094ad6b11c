export function addTo(tally, key, amount = 1) {
  tally.set(key, (tally.get(key) ?? 0) + amount);
}

/** The key with the highest count in a map of counts. */
export function commonest(tally) {
  let best;
  for (const [key, count] of tally) if (!(tally.get(best) >= count)) best = key;
  return best;
}
