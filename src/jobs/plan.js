import { readEntitlement, writePlan } from '../database/entitlement.js';
import { mayListen } from '../rules/freeGate.js';

/** An unreachable store is no news: the stored entitlement stands until the store answers. */
export async function syncPlan({ billing, db }) {
  const before = await readEntitlement(db);
  const plan = await billing.currentPlan().catch(() => undefined);
  // Android returns to the foreground mid-purchase, and that answer must not undo the purchase.
  const isOutdated = (await readEntitlement(db)).source !== before.source;
  if (plan !== undefined && !isOutdated) await writePlan(db, plan);
}

/** The free gate. A subscription that looks lapsed may have renewed, so the store is asked first. */
export async function passesGate(app, item) {
  const stored = await readEntitlement(app.db);
  if (mayListen(stored, item, app.clock.now())) return true;
  if (stored.tier === 'free') return false;
  await syncPlan(app);
  return mayListen(await readEntitlement(app.db), item, app.clock.now());
}
