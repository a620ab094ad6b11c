export function isSnoozed({ snoozedUntil }, now) {
  return snoozedUntil > now;
}

/** Snoozed and dropped items stay in the Library, and out of picks and queues. */
export function isSetAside(item, now) {
  return item.listenState === 'dropped' || isSnoozed(item, now);
}
