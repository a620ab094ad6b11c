import { findItem } from '../database/items.js';
import { loadItem } from './content.js';

/**
 * Makes `openItem(id)`, which is loadItem but for remembering the last content. The reader and the
 * player mostly want the same one, and it may be a whole book.
 */
export function createItemOpener(db) {
  let last = null;
  // An item that is deleted and then added again counts its revisions anew.
  db.onChange((tables) => tables.includes('contents') && (last = null));

  return async function openItem(id) {
    if (last?.id === id) {
      const [loaded, item] = await Promise.all([last.loading.catch(() => null), findItem(db, id)]);
      if (item?.id === id && item.revision === loaded?.revision)
        return { ...item, content: loaded.content };
    }
    last = { id, loading: loadItem({ db }, id) };
    return last.loading;
  };
}
