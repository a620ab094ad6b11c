import { retitleArticle, updateArticle } from '../database/articles.js';
import { findItem } from '../database/items.js';
import { writePosition } from '../database/positions.js';
import { updatePost } from '../database/posts.js';
import { readText, replaceText } from '../database/texts.js';
import { contentAfterFetch, judgeLanguage, needsFetch } from '../rules/fullText.js';
import { addressKey } from '../text/addresses.js';
import { tidyName } from '../text/words.js';
import { fetchDocument } from './fetchDocument.js';
import { bringBack } from './progress.js';

/** An item with the `text` that is stored for it, or null if it is gone. */
export async function loadItem(app, id) {
  const [item, text] = await Promise.all([findItem(app.db, id), readText(app.db, id)]);
  return item && { ...item, text };
}

/** Like loadItem, but first fetches the full text if that is still to do, or on `retry`. */
export function prepareItem(app, id, { retry = false } = {}) {
  return app.once(`prepare ${id}`, async () => {
    const item = await loadItem(app, id);
    if (!item) return null;
    if (item.fetchState === 'full') {
      if (item.readState !== 'pending') return item;
      await storeContent(app.db, id, judgeLanguage(item.text, { readState: 'ok' }));
    } else {
      const isWanted = item.url && (retry || needsFetch(item));
      if (!isWanted || !(await app.network.isOnline())) return item;
      await storeDocument(app.db, item, await fetchDocument(app, item.url));
    }
    return loadItem(app, id);
  });
}

/** One at a time, so that fetching ahead never crowds out what the listener is waiting for. */
export async function prepareItems(app, ids) {
  for (const id of ids) await prepareItem(app, id);
}

/** Records what was found at an item's address. */
export function storeDocument(connection, item, document) {
  return connection.transaction(async (db) => {
    if (!(await findItem(db, item.id))) return;
    const content = contentAfterFetch(item, document);
    await storeContent(db, item.id, content);
    const hasHeardSummary = item.fetchState === 'summaryOnly' && item.listenState === 'heard';
    if (hasHeardSummary && content.text) await bringBack({ db }, item.id);
    // A page with hardly any text may be a sign-in or error page, whose name is not the article's.
    if (item.kind !== 'web' || (document.state === 'tooShort' && item.url.startsWith('http:')))
      return;
    const isUntitled = item.title === tidyName(addressKey(item.url));
    await retitleArticle(db, {
      ...item,
      title: (isUntitled && tidyName(document.title ?? '')) || item.title,
      siteName: tidyName(document.siteName ?? '') || item.siteName,
    });
  });
}

export function storeContent(connection, id, { text, ...fields }) {
  return connection.transaction(async (db) => {
    await updateArticle(db, id, fields);
    await updatePost(db, id, fields);
    if (text === undefined) return;
    await replaceText(db, id, text);
    await writePosition(db, id, 0);
  });
}
