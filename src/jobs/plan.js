import { readEntitlement, writePlan } from '../database/entitlement.js';
import { mayListen } from '../rules/freeGate.js';
import { atomic } from './atomic.js';

/** Resolves to whether the store answered. Until it does, the stored entitlement stands. */
export async function syncPlan(app) {
  const before = await readEntitlement(app.db);
  const plan = await app.billing.currentPlan().catch(app.log.caught('checking the plan'));
  if (plan !== undefined) await replacePlan(app, before, plan);
  return plan !== undefined;
}

// A plan can be granted while the store is being asked, and the older answer must not undo it.
const replacePlan = atomic(async ({ db }, before, plan) => {
  const { source, expiresAt } = await readEntitlement(db);
  if (source === before.source && expiresAt === before.expiresAt) await writePlan(db, plan);
});

/** The free gate. A subscription that looks lapsed may have renewed, so the store is asked first. */
export async function passesGate(app, item) {
  const stored = await readEntitlement(app.db);
  if (mayListen(stored, item, app.clock.now())) return true;
  if (stored.tier === 'free') return false;
  await syncPlan(app);
  return mayListen(await readEntitlement(app.db), item, app.clock.now());
}
