import { ItemKind } from '../../config/itemKinds.js';
import { Outcome } from '../../config/outcomes.js';
import { moveReferences, writeAlias } from '../../database/aliases.js';
import {
  deleteItems,
  findItem,
  lookUpAddresses,
  updateItems,
  updateNames,
} from '../../database/items.js';
import { findListings } from '../../database/listings.js';
import { writePlace } from '../../database/places.js';
import { isPage } from '../../rules/identity.js';
import { hasBetterText, mergeStatus } from '../../rules/merging.js';
import { isSameTitle, opensAlike } from '../../rules/samePiece.js';
import { addressKey } from '../../text/addresses.js';
import { isLessSecure } from '../../text/logins.js';
import { loadItem, placeIn, replaceContent } from '../content.js';

/** Gives the stored `item` whatever is later or better about `other`, a loaded copy of its story. */
export async function mergeInto(app, item, other) {
  const { db } = app;
  const takesText = hasBetterText(other, item);
  const fields = { ...mergeStatus(item, other), outcome: (takesText ? other : item).outcome };
  if (Object.keys(fields).some((name) => fields[name] !== item[name]))
    await updateItems(db, [item.id], fields);
  const isRenamed = other.changedAt > item.changedAt && other.title !== item.title;
  if ((item.isTitleProvisional || isRenamed) && !other.isTitleProvisional)
    await updateNames(db, { ...other, id: item.id, url: item.url });
  if (takesText) await replaceContent(app, await loadItem(app, item.id), other.content);

  if (other.placedAt <= item.placedAt) return;
  const merged = await loadItem(app, item.id);
  await writePlace(db, { ...merged, ...placeIn(merged.content, other) });
}

/**
 * Once an item is known to be the page that was fetched, moves it to that page's final address, and
 * makes it one item with any that is there already.
 */
export async function settleAddress(app, item, { url = item.url, title }) {
  const { db } = app;
  // Sites send old links to section fronts too, so a save with a title of its own must still have it.
  const isSamePage =
    item.isTitleProvisional || item.wordCount > 0 || isSameTitle(item.title, title);
  const hasMoved = isSamePage && addressKey(url) !== addressKey(item.url);
  if (item.kind === ItemKind.NOTE) await updateItems(db, [item.id], { kind: ItemKind.POST });
  if (hasMoved) {
    const [kept, alias] = isLessSecure(url, item.url) ? [item.url, url] : [url, item.url];
    await updateNames(db, { ...(await findItem(db, item.id)), url: kept });
    await writeAlias(db, addressKey(alias), item.id);
  }

  const address = hasMoved ? url : item.url;
  for (const other of (await lookUpAddresses(db, [address]))(address)) {
    if (other.id === item.id) continue;
    const [loaded, twin] = await Promise.all([loadItem(app, item.id), loadItem(app, other.id)]);
    const isSyndicated =
      twin.outcome === Outcome.PENDING && opensAlike(twin.content, loaded.content);
    if (!isPage(twin) && !isSyndicated) continue;
    // Different entries of one feed stay apart, even when they lead to one page.
    const siteIds = (await findListings(db, [item.id, twin.id])).map(({ siteId }) => siteId);
    if (new Set(siteIds).size < siteIds.length) continue;
    if (isSyndicated) await updateItems(db, [twin.id], { kind: ItemKind.POST });
    await mergeInto(app, twin, loaded);
    await moveReferences(db, item.id, twin.id);
    return deleteItems(db, [item.id]);
  }
}
