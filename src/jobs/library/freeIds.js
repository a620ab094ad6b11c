import { findItems } from '../../database/items.js';
import { fingerprint } from '../../text/fingerprint.js';

/** New items, with another id for any whose own is held by an item that has since changed address. */
export async function withFreeIds(app, items) {
  const holders = await findItems(
    app.db,
    items.map(({ id }) => id),
  );
  if (holders.length === 0) return items;
  const taken = new Set(holders.map(({ id }) => id));
  return withFreeIds(
    app,
    items.map((item) => (taken.has(item.id) ? { ...item, id: fingerprint(item.id) } : item)),
  );
}
