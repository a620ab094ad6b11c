import { MIN_ARTICLE_WORDS } from '../../config/limits.js';
import { Outcome } from '../../config/outcomes.js';
import { ensureFolders } from '../../database/folders.js';
import { insertItems, lookUpAddresses, updateItems } from '../../database/items.js';
import { isPage } from '../../rules/identity.js';
import { isSaved } from '../../rules/status.js';
import { countSpokenWords } from '../../text/content.js';
import { isEnglish } from '../../text/language.js';
import { runStepsYielding } from '../../text/steps.js';
import { longAtomic } from '../atomic.js';
import { addSites, toSite } from '../feeds/follow.js';
import { fitFolderName } from '../library/folders.js';
import { withFreeIds } from '../library/freeIds.js';
import { toLinkItem } from '../library/save.js';

const ROWS_PER_STEP = 250;

/** Stores what readImport found, all of it or none. Returns `{ added, duplicates, failed }`. */
export const storeImport = longAtomic(
  async (app, { feeds, articles, duplicates, failed }, onProgress) => {
    const now = app.clock.now();
    let added = await addSites(
      app,
      feeds.map((feed) => toSite({ ...feed, feedUrl: feed.url }, now)),
    );
    // Of rows that tie the later leads, so the file's first row goes in last.
    const rows = [...articles].reverse();
    for (let from = 0; from < rows.length; from += ROWS_PER_STEP) {
      await onProgress(from / rows.length);
      added += await storeRows(app, rows.slice(from, from + ROWS_PER_STEP), now, () =>
        onProgress(from / rows.length),
      );
    }
    return { added, duplicates: duplicates + feeds.length + rows.length - added, failed };
  },
);

async function storeRows(app, rows, now, letOthersIn) {
  const { db } = app;
  const itemsAt = await lookUpAddresses(
    db,
    rows.map(({ url }) => url),
  );
  const itemOf = ({ url }) => itemsAt(url).find(isPage);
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
      const { author, tags, readContent } = row;
      const text = readContent && (await readText(app, row, letOthersIn));
      links.push(
        Object.assign(
          toLinkItem(row.url, row.title),
          status,
          { author, tags: tags?.join(', ') },
          text,
        ),
      );
    }
  }
  await insertItems(db, await withFreeIds(app, links));
  return unsaved.length;
}

// An export's own copy of the text outlasts the link.
async function readText({ log }, row, letOthersIn) {
  const content = await runStepsYielding(row.readContent(), letOthersIn).catch(
    log.caught('importing a text'),
  );
  await letOthersIn();
  const wordCount = content ? countSpokenWords(content) : 0;
  if (wordCount === 0) return null;
  // Other apps store their own error messages, and teasers, as text.
  if (wordCount < MIN_ARTICLE_WORDS) return { content };
  return { content, outcome: isEnglish(content.text) ? Outcome.OK : Outcome.NON_ENGLISH };
}
