import { ItemKind } from '../../config/itemKinds.js';
import { Outcome } from '../../config/outcomes.js';
import { sampleArticles } from '../../data/samples.js';
import {
  findItem,
  insertItems,
  lookUpAddresses,
  updateItems,
  updateNames,
} from '../../database/items.js';
import { AppError } from '../../i18n/AppError.js';
import { t } from '../../i18n/index.js';
import { idOfAddress, isPage } from '../../rules/identity.js';
import { addressKey, hostOf } from '../../text/addresses.js';
import { plainContent } from '../../text/plainContent.js';
import { tidyName } from '../../text/words.js';
import { atomic } from '../atomic.js';
import { storeDocument } from '../fullText.js';
import { withFreeIds } from './freeIds.js';
import { saveItems } from './status.js';

/** A link as an item whose text is still to be fetched. */
export function toLinkItem(url, title) {
  const hasTitle = Boolean(title) && title !== url;
  return {
    id: idOfAddress(url),
    kind: ItemKind.LINK,
    url,
    title: tidyName(hasTitle ? title : addressKey(url)),
    // The page's own title also replaces one that lost letters to its file's encoding.
    isTitleProvisional: !hasTitle || title.includes('\uFFFD'),
    siteName: hostOf(url),
  };
}

/** The item that is the page at `url`, whether a save or a post. */
export async function findPageItem({ db }, url) {
  return (await lookUpAddresses(db, [url]))(url).find(isPage);
}

/** Puts `item` in the Library, unless it is there already, and returns its id. */
export const saveNewItem = atomic(async (app, item) => {
  if (await findItem(app.db, item.id)) await saveItems(app, [item.id]);
  else await insertItems(app.db, [{ ...item, savedAt: app.clock.now() }]);
  return item.id;
});

/** Saves a link and returns its item's id. `page` is what looking it up found, if anything. */
export const saveLink = atomic(async (app, url, page) => {
  const [link] = await withFreeIds(app, [{ ...toLinkItem(url), wantsText: true }]);
  const id = await saveNewItem(app, (await findPageItem(app, url)) ?? link);
  if (page) await storeDocument(app, id, page);
  return (await findItem(app.db, id)).id;
});

export const addSamples = atomic(({ db, clock }) => {
  const samples = sampleArticles.map(({ id, title, text }, index) => ({
    id,
    kind: ItemKind.SAMPLE,
    title,
    siteName: t('item.sampleSite'),
    savedAt: clock.now() - sampleArticles.length + index,
    outcome: Outcome.OK,
    content: plainContent(text),
  }));
  return insertItems(db, samples);
});

export const renameItem = atomic(async ({ db, clock }, id, typed) => {
  const title = tidyName(typed.trim());
  if (!title) throw new AppError('nameMissing');
  await updateNames(db, { ...(await findItem(db, id)), title, isTitleProvisional: false });
  await updateItems(db, [id], { changedAt: clock.now() });
});
