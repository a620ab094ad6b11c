import { MIN_ARTICLE_WORDS } from '../../config/limits.js';
import { replaceContents } from '../../database/contents.js';
import { ensureFolders } from '../../database/folders.js';
import { insertItems, lookUpAddresses, updateItems } from '../../database/items.js';
import { isPage } from '../../rules/identity.js';
import { isSaved } from '../../rules/status.js';
import { countSpokenWords } from '../../text/content.js';
import { judgeLanguage } from '../../text/language.js';
import { mapInSteps, progressBetween, runStepsYielding } from '../../text/steps.js';
import { longAtomic } from '../atomic.js';
import { addSites, toSite } from '../feeds/follow.js';
import { fitFolderName } from '../library/folders.js';
import { withFreeIds } from '../library/freeIds.js';
import { toLinkItem } from '../library/save.js';

// Beside their texts, rows take this share of the time.
const SHARE_OF_ROWS = 0.1;

/** Stores what readImport found, all of it or none. Returns `{ added, duplicates, failed }`. */
export const storeImport = longAtomic(async (app, found, onProgress) => {
  const { feeds, articles, duplicates, failed, forEachText } = found;
  const now = app.clock.now();
  const toSites = mapInSteps(feeds, (feed) => toSite({ ...feed, feedUrl: feed.url }, now));
  let added = await addSites(app, await runStepsYielding(toSites, () => onProgress(0)));
  const reportRows = progressBetween(0, forEachText ? SHARE_OF_ROWS : 1, onProgress);
  // Of rows that tie the later leads, so the file's first row goes in last.
  const batches = [...articles.batches].reverse();
  for (const [index, unpack] of batches.entries()) {
    await reportRows(index / batches.length);
    added += await storeArticles(app, unpack().reverse(), now);
  }
  await forEachText?.(
    (texts) => storeTexts(app, texts),
    progressBetween(SHARE_OF_ROWS, 1, onProgress),
  );
  return { added, duplicates: duplicates + feeds.length + articles.length - added, failed };
});

async function storeArticles(app, rows, now) {
  const { db } = app;
  const itemOf = await lookUpPages(db, rows);
  const unsaved = rows.filter((row) => !itemOf(row) || !isSaved(itemOf(row)));
  const folderOf = ({ folder }) => folder && fitFolderName(folder);
  const folderIdOf = await ensureFolders(db, unsaved.map(folderOf), now);

  const links = [];
  for (const row of unsaved) {
    const post = itemOf(row);
    const status = {
      savedAt: Math.min(row.savedAt ?? now, now),
      folderId: folderIdOf(folderOf(row)),
      isHeard: Boolean(row.isArchived || post?.isHeard),
      isDeleted: false,
    };
    if (post) await updateItems(db, [post.id], status);
    else {
      const { author, tags } = row;
      links.push(
        Object.assign(toLinkItem(row.url, row.title), status, { author, tags: tags?.join(', ') }),
      );
    }
  }
  await insertItems(db, await withFreeIds(app, links));
  return unsaved.length;
}

// An export's own copy of the text outlasts the link.
async function storeTexts({ db, log }, texts) {
  const itemOf = await lookUpPages(db, texts);
  const changed = new Map();
  for (const text of texts) {
    const item = itemOf(text);
    if (item?.wordCount !== 0 || changed.has(item.id)) continue;
    const content = await text.readContent().catch(log.caught('importing a text'));
    const wordCount = content ? countSpokenWords(content) : 0;
    if (wordCount > 0)
      changed.set(item.id, { ...item, wordCount, content: { ...content, author: item.author } });
  }
  const items = [...changed.values()];
  if (items.length > 0) await replaceContents(db, items);

  // Other apps store their own error messages, and teasers, as text.
  const idsByOutcome = {};
  for (const { id, wordCount, content } of items)
    if (wordCount >= MIN_ARTICLE_WORDS) (idsByOutcome[judgeLanguage(content.text)] ??= []).push(id);
  for (const [outcome, ids] of Object.entries(idsByOutcome))
    await updateItems(db, ids, { outcome, wantsText: false });
}

async function lookUpPages(db, rows) {
  const itemsAt = await lookUpAddresses(
    db,
    rows.map(({ url }) => url),
  );
  return ({ url }) => itemsAt(url).find(isPage);
}
