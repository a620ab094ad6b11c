import { updateItems, updateNames } from '../../database/items.js';
import { writePlace } from '../../database/places.js';
import { hasBetterText, mergeStatus } from '../../rules/merging.js';
import { progressAt } from '../../text/progress.js';
import { movePlace } from '../../text/samePlace.js';
import { loadItem, replaceContent } from '../content.js';

/** Gives the stored `item` whatever is later or better about `other`, a loaded copy of its story. */
export async function mergeInto(app, item, other) {
  const { db } = app;
  const takesText = hasBetterText(other, item);
  const fields = { ...mergeStatus(item, other), outcome: (takesText ? other : item).outcome };
  if (Object.keys(fields).some((name) => fields[name] !== item[name]))
    await updateItems(db, [item.id], fields);
  if (item.isTitleProvisional && !other.isTitleProvisional)
    await updateNames(db, { ...other, id: item.id, url: item.url });
  if (takesText) await replaceContent(app, await loadItem(app, item.id), other.content);

  if (other.placedAt <= item.placedAt) return;
  const merged = await loadItem(app, item.id);
  const position = movePlace(other.content.text, other.position, merged.content.text);
  const progress = progressAt(merged.content, position);
  await writePlace(db, { ...merged, position, progress, placedAt: other.placedAt });
}
