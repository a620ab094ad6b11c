import { lookUpItems } from '../../database/items.js';
import { fingerprint } from '../../text/fingerprint.js';

/** New items, with another id for any whose own is held by an item at another address. */
export async function withFreeIds(app, items) {
  const holderOf = await lookUpItems(
    app.db,
    items.map(({ id }) => id),
  );
  if (!items.some(({ id }) => holderOf(id))) return items;
  return withFreeIds(
    app,
    items.map((item) => (holderOf(item.id) ? { ...item, id: fingerprint(item.id) } : item)),
  );
}
