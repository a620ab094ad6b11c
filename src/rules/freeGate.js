import { ItemKind } from '../config/itemKinds.js';

export function isUnlimited({ tier, expiresAt }, now) {
  return tier === 'unlimited' && (expiresAt === null || expiresAt > now);
}

export const isAlwaysFree = ({ kind }) => kind === ItemKind.SAMPLE;

/** Samples always play, and so does the first other item that was ever started. */
export function mayListen(entitlement, item, now) {
  if (isAlwaysFree(item) || isUnlimited(entitlement, now)) return true;
  return entitlement.freeItemId === null || entitlement.freeItemId === item.id;
}
