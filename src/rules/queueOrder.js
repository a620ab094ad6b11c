// A queue is a list of entries `{ id, isByHand }`, the loaded item first.

/** The first entry for each item, which counts as queued by hand if any of its entries does. */
export function distinct(entries) {
  const byId = new Map();
  for (const { id, isByHand } of entries)
    byId.set(id, { id, isByHand: Boolean(isByHand || byId.get(id)?.isByHand) });
  return [...byId.values()];
}

export const toEntries = (ids, isByHand = false) => ids.map((id) => ({ id, isByHand }));

/** A new queue of `ids`. What was queued by hand in the `old` one follows its first item. */
export function replaceQueue(old, ids) {
  const [first, ...rest] = toEntries(ids);
  return distinct([first, ...old.filter(({ isByHand }) => isByHand), ...rest]);
}

/** `queue` with those of `removedIds` back where they stood in the queue as it was `before`. */
export function putBack(queue, before, removedIds) {
  const result = [...queue];
  const indexOf = ({ id }) => result.findIndex((entry) => entry.id === id);
  for (const [place, entry] of before.entries()) {
    if (!removedIds.includes(entry.id) || indexOf(entry) >= 0) continue;
    const neighbour = before.slice(0, place).findLast((earlier) => indexOf(earlier) >= 0);
    // One whose turn has gone by comes next. Only the one that was loaded is loaded again.
    result.splice(neighbour ? indexOf(neighbour) + 1 : Math.min(place, 1), 0, entry);
  }
  return result;
}
