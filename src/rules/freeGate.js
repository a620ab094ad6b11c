export function isUnlimited({ tier, expiresAt }, now) {
  return tier === 'unlimited' && (expiresAt === null || expiresAt > now);
}

/** Samples always play, and so does the first other item that was ever started. */
export function mayListen(entitlement, item, now) {
  if (item.isSample || isUnlimited(entitlement, now)) return true;
  return entitlement.freeItemId === null || entitlement.freeItemId === item.id;
}
