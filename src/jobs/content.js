import { readContent, replaceContents } from '../database/contents.js';
import { findItem, updateNames } from '../database/items.js';
import { findPassages, movePassage } from '../database/passages.js';
import { writePlace } from '../database/places.js';
import { progressAt } from '../text/progress.js';
import { findSamePlace, movePlace } from '../text/samePlace.js';
import { wordAt } from '../text/words.js';
import { atomic } from './atomic.js';

/** An item with its `content`, or null if it is gone. */
export async function loadItem({ db }, id) {
  const [item, content] = await Promise.all([findItem(db, id), readContent(db, id)]);
  return item && (item.id === id ? { ...item, content } : loadItem({ db }, item.id));
}

/** The place of a loaded `item`, at the same words of other `content`. */
export function placeIn(content, item) {
  const [position, readingPosition] = [item.position, item.readingPosition].map((offset) =>
    movePlace(item.content.text, offset, content.text),
  );
  return {
    position,
    readingPosition,
    progress: progressAt(content, position),
    placedAt: item.placedAt,
  };
}

/** Where a passage of `oldText` stands in `newText`. If its words are gone, it covers nothing. */
export function rangeIn(newText, oldText, { start, end }) {
  const newStart = findSamePlace(oldText, start, newText);
  const lastWord = findSamePlace(oldText, wordAt(oldText, end - 1).start, newText);
  const isThere =
    start < end &&
    newStart !== null &&
    lastWord >= newStart &&
    lastWord - newStart < 2 * (end - start);
  const near = newStart ?? movePlace(oldText, start, newText);
  return { start: near, end: isThere ? wordAt(newText, lastWord).end : near };
}

/** Gives a loaded item new content, and moves its place and kept passages to the same words. */
export const replaceContent = atomic(async ({ db }, item, content) => {
  if (item.position > 0 || item.readingPosition > 0)
    await writePlace(db, { ...item, ...placeIn(content, item) });
  for (const passage of await findPassages(db, [item.id])) {
    await movePassage(db, passage.id, rangeIn(content.text, item.content.text, passage));
  }
  await replaceContents(db, [{ ...item, content }]);
  if (content.author !== item.author) await updateNames(db, await findItem(db, item.id));
});
