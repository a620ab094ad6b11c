const LONGEST_COPIED = 8;

/** `list` with `item` added. An array that is pushed to reserves room for many more, and most stay short. */
export function withLast(list, item) {
  if (list.length === 0) return [item];
  if (list.length < LONGEST_COPIED) return list.concat([item]);
  list.push(item);
  return list;
}
