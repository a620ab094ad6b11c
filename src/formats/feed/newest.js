import { mapInSteps, stepsBetween } from '../../text/steps.js';

/** Steps that give the `most` newest of `entries`, in their own order. Of those that tie, the first. */
export function* keepNewest(entries, most, dateOf) {
  if (entries.length <= most) return entries;
  const dating = mapInSteps(entries, (entry) => dateOf(entry) ?? Infinity);
  const dates = yield* stepsBetween(0, 0, dating);
  const oldest = Float64Array.from(dates).sort().at(-most);
  let roomForTies = most - dates.filter((date) => date > oldest).length;
  return entries.filter(
    (_, index) => dates[index] > oldest || (dates[index] === oldest && (roomForTies -= 1) >= 0),
  );
}
