import { readContent, writeContent } from '../database/contents.js';
import { findItem } from '../database/items.js';
import { writePlace } from '../database/places.js';
import { progressAt } from '../text/progress.js';
import { movePlace } from '../text/samePlace.js';
import { atomic } from './atomic.js';

/** An item with its `content`, or null if it is gone. */
export async function loadItem({ db }, id) {
  const [item, content] = await Promise.all([findItem(db, id), readContent(db, id)]);
  return item && (item.id === id ? { ...item, content } : loadItem({ db }, item.id));
}

/** Gives a loaded item new content, and moves its place to the same words. */
export const replaceContent = atomic(async ({ db }, item, content) => {
  const position = movePlace(item.content.text, item.position, content.text);
  if (item.position > 0)
    await writePlace(db, { ...item, position, progress: progressAt(content, position) });
  await writeContent(db, item, content);
});
