import { ItemKind } from '../../config/itemKinds.js';
import { Outcome } from '../../config/outcomes.js';
import { lookUpDeletions } from '../../database/deletions.js';
import { insertItems, lookUpAddresses, updateItems, updateNames } from '../../database/items.js';
import { findListings, insertListings } from '../../database/listings.js';
import { listMutedWords } from '../../database/mutedWords.js';
import { deletionKeysOf, isSameStory } from '../../rules/identity.js';
import { hasBetterText } from '../../rules/merging.js';
import { createMuteTest } from '../../rules/muting.js';
import { isSaved } from '../../rules/status.js';
import { loadItem, replaceContent } from '../content.js';
import { withFreeIds } from '../library/freeIds.js';

/** Lists a site's new posts. A story that another feed or a save has brought stays that one item. */
export async function addPosts(app, site, posts) {
  const { db } = app;
  const { known, fresh } = await sortOut(app, site, posts);
  const now = app.clock.now();
  const deletedAt = await lookUpDeletions(db, site.saveEvery ? fresh.flatMap(deletionKeysOf) : []);
  const isMuted = createMuteTest(await listMutedWords(db));
  const isToSave = (post) =>
    site.saveEvery &&
    !isMuted(post, site.id) &&
    deletionKeysOf(post).every((key) => deletedAt(key) < 0);
  const added = await withFreeIds(
    app,
    fresh.map((post) => ({
      ...post,
      savedAt: isToSave(post) ? now : null,
    })),
  );
  await insertItems(db, added);

  for (const { item, post } of known) {
    if (isToSave(post) && !isSaved(item) && !item.isDeleted)
      await updateItems(db, [item.id], { savedAt: now });
    await takeBetterText(app, item, post);
  }
  const listed = [
    ...known.map(({ item, post }) => ({
      ...post,
      id: item.id,
      listedAt: item.listedAt ?? post.listedAt,
    })),
    ...added,
  ];
  await insertListings(
    db,
    listed.map((post) => ({
      itemId: post.id,
      siteId: site.id,
      listedAt: post.listedAt,
      isMuted: isMuted(post, site.id),
    })),
  );
}

async function sortOut({ db }, site, posts) {
  const itemsAt = await lookUpAddresses(
    db,
    posts.map(({ url }) => url),
  );
  const listings = await findListings(
    db,
    posts.flatMap(({ url }) => itemsAt(url).map(({ id }) => id)),
  );
  // Different entries of one feed stay apart, even when they share a page.
  const taken = new Set(
    listings.filter(({ siteId }) => siteId === site.id).map(({ itemId }) => itemId),
  );
  const known = [];
  const fresh = [];
  for (const post of posts) {
    const twins = itemsAt(post.url).filter((item) => isSameStory(item, post));
    const item = twins.find(({ id }) => !taken.has(id));
    const isPageTaken = twins.length > 0 || taken.has(post.id);
    if (item) known.push({ item, post });
    else fresh.push(isPageTaken ? asNote(post) : post);
    taken.add(item?.id ?? post.id);
  }
  return { known, fresh };
}

// The page belongs to an earlier entry, so this one is its own words, if it has any.
function asNote(post) {
  const isWhole =
    post.kind === ItemKind.POST && post.outcome === Outcome.PENDING && post.wordCount > 0;
  const kind = post.wordCount > 0 ? ItemKind.NOTE : post.kind;
  return {
    ...post,
    id: post.noteId,
    kind,
    outcome: isWhole ? Outcome.OK : post.outcome,
    content: { ...post.content, isIncomplete: false },
  };
}

async function takeBetterText(app, item, post) {
  const { outcome, content, title } = post;
  if (post.wordCount > 0 && hasBetterText(post, item)) {
    await replaceContent(app, await loadItem(app, item.id), content);
    await updateItems(app.db, [item.id], { outcome });
  }
  if (item.isTitleProvisional)
    await updateNames(app.db, { ...item, title, isTitleProvisional: false });
}
