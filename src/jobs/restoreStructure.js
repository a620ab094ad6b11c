import { ItemKind } from '../config/itemKinds.js';
import { findItem } from '../database/items.js';
import { needsFetch } from '../rules/fullText.js';
import { fetchDocument } from './fetchDocument.js';
import { storeDocument } from './fullText.js';
import { readFileAgain } from './library/addFile.js';

/** Gives an item that was stored as plain text its structure, if its page or file still has the text. */
export function restoreStructure(app, id) {
  return app.once(`structure ${id}`, async () => {
    const item = await findItem(app.db, id);
    if (item?.fileName) return readFileAgain(app, item);
    const hasPage = item?.url && item.kind !== ItemKind.NOTE && !needsFetch(item);
    if (hasPage && (await app.network.isOnline()))
      await storeDocument(app, item.id, await fetchDocument(app, item.url));
  });
}
