import { ItemKind } from '../config/itemKinds.js';
import { Outcome } from '../config/outcomes.js';
import { findItem, updateItems, updateNames } from '../database/items.js';
import { writeIcon } from '../database/pictures.js';
import { changesAfterFetch, isComment } from '../rules/afterFetch.js';
import { needsFetch, READ_OUTCOMES } from '../rules/fullText.js';
import { hostOf } from '../text/addresses.js';
import { countSpokenWords } from '../text/content.js';
import { tidyName } from '../text/words.js';
import { atomic } from './atomic.js';
import { loadItem, replaceContent } from './content.js';
import { fetchDocument } from './fetchDocument.js';
import { settleAddress } from './library/mergeItems.js';
import { learnRepeatedLines } from './repeatedLines.js';

// Text that has grown by this much since it was heard has not been heard.
const MUCH_LONGER = 1.25;

/** Fetches an item's text if that is still to do, or if the listener asked. Resolves to the item. */
export function fetchText(app, id, { isAsked = false } = {}) {
  return app.once(`fetch ${id} ${isAsked}`, async () => {
    const item = await findItem(app.db, id);
    const isWanted = item?.url && (isAsked || needsFetch(item));
    if (!isWanted || !(await app.network.isOnline())) return item;
    await storeDocument(app, id, await fetchDocument(app, item.url), isAsked);
    return findItem(app.db, id);
  });
}

/** One at a time, so that fetching ahead never crowds out what the listener is waiting for. */
export async function fetchTexts(app, ids) {
  for (const id of ids) {
    if (app.signal.isLost()) return;
    await fetchText(app, id);
  }
}

/** Records what was found at an item's address, against the item as it is by then. */
export const storeDocument = atomic(async (app, id, document, isAsked) => {
  const item = await loadItem(app, id);
  if (!item) return;
  const { content, ...fields } = changesAfterFetch(item, document, isAsked);
  if (!fields.outcome) return;

  const wasPartial = item.wordCount > 0 && (item.isIncomplete || item.outcome !== Outcome.OK);
  const isMostlyNew =
    wasPartial && content && countSpokenWords(content) > item.wordCount * MUCH_LONGER;
  await updateItems(app.db, [item.id], {
    ...fields,
    wantsText: item.wantsText && needsFetch({ ...item, ...fields }),
    // Only listening moves the place, so an item that was marked by hand stays Heard.
    isHeard: item.isHeard && !(isMostlyNew && item.placedAt >= item.changedAt),
  });
  if (item.kind === ItemKind.LINK) await updateNames(app.db, withNamesFrom(document, item));
  if (content) {
    const skipRepeated = await learnRepeatedLines(app, document.url ?? item.url, [
      { id: item.id, content },
    ]);
    await replaceContent(app, item, skipRepeated(withKnownFacts(content, item)));
  }
  if (content && document.icon) await writeIcon(app.db, document.url ?? item.url, document.icon);
  if (content && document.book) await keepAsBook(app, item, document.book);
  if (fields.outcome === Outcome.OK && !isComment(item, document))
    await settleAddress(app, item, document);
});

async function keepAsBook({ db, files }, { id }, { bytes, extension }) {
  const fileName = `${id}.${extension}`;
  await files.keep(fileName, bytes);
  await updateItems(db, [id], { kind: ItemKind.BOOK, fileName });
}

// A feed's author and date are surer than what can be made out on a page.
function withKnownFacts(content, item) {
  const known = { ...item.content, author: item.author };
  const [first, second] = item.kind === ItemKind.LINK ? [content, known] : [known, content];
  return {
    ...content,
    author: first.author ?? second.author,
    publishedAt: first.publishedAt ?? second.publishedAt,
    image: content.image ?? item.image,
  };
}

// The title of a page that couldn't be read is kept only until the page can be.
function withNamesFrom({ outcome, url, title = '', siteName = '' }, item) {
  const isElsewhere = url && outcome !== Outcome.LOAD_FAILED && hostOf(url) !== hostOf(item.url);
  return {
    ...item,
    title: (item.isTitleProvisional && tidyName(title)) || item.title,
    isTitleProvisional: item.isTitleProvisional && !(title && READ_OUTCOMES.includes(outcome)),
    siteName: tidyName(siteName) || (isElsewhere ? hostOf(url) : item.siteName),
  };
}
