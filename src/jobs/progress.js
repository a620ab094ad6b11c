import { findItem, updateItems } from '../database/items.js';
import { writePlace } from '../database/places.js';
import { needsFetch } from '../rules/fullText.js';
import { countsAsHeard } from '../rules/heard.js';
import { progressAt } from '../text/progress.js';
import { atomic } from './atomic.js';

/** Stores a `position` in a loaded item, and marks it Heard near its end. It never takes Heard away. */
export const recordPlace = atomic(
  async ({ db, clock }, item, position, { rate = 1, isFinished } = {}) => {
    const now = clock.now();
    const place = {
      ...item,
      position,
      progress: progressAt(item.content, position),
      placedAt: now,
      readingPosition: 0,
    };
    const isSameText = await writePlace(db, place);
    if (!isSameText || !(isFinished || (position > 0 && countsAsHeard(place, rate)))) return;

    const stored = await findItem(db, item.id);
    // Part of a text is not the item, while the rest may still come.
    if (stored.isHeard || (stored.isIncomplete && needsFetch(stored))) return;
    await updateItems(db, [item.id], {
      isHeard: true,
      wantsText: needsFetch(stored),
      changedAt: now,
    });
  },
);

/** Stores how far an item has been read by eye. Listening takes over from it. */
export const recordReading = atomic(async ({ db }, { id, revision }, readingPosition) => {
  const item = await findItem(db, id);
  if (item && item.readingPosition !== readingPosition)
    await writePlace(db, { ...item, revision, readingPosition });
});
