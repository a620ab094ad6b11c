export function readEntitlement(db) {
  return db.first('SELECT tier, source, expiresAt, freeItemId FROM entitlement');
}

/** `plan` is `{ source, expiresAt }`, or null for the free tier. */
export function writePlan(db, plan) {
  return db.run('UPDATE entitlement SET tier = ?, source = ?, expiresAt = ?', [
    plan ? 'unlimited' : 'free',
    plan?.source ?? null,
    plan?.expiresAt ?? null,
  ]);
}

export function spendFreeItem(db, id) {
  return db.run('UPDATE entitlement SET freeItemId = ? WHERE freeItemId IS NULL', [id]);
}
