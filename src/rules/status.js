import { POST_LIFETIME } from '../config/limits.js';

export const isSaved = ({ savedAt }) => savedAt !== null;

export const isInLatest = ({ listedAt, isPassed }, now) =>
  listedAt > now - POST_LIFETIME && !isPassed;

/** A snooze means nothing while its item is heard or dropped, and counts again if that is reversed. */
export function isSnoozed({ snoozedUntil, isHeard, isDropped }, now) {
  return snoozedUntil > now && !isHeard && !isDropped;
}

/** Snoozed and dropped items stay in the Library, and out of picks and queues. */
export function isSetAside({ isDropped, snoozedUntil }, now) {
  return isDropped || snoozedUntil > now;
}

/** The change of status that saves an item. One that is saved already keeps its date. */
export const savedStatus = (item, now) => ({ savedAt: item.savedAt ?? now, isDeleted: false });

export const DELETED_STATUS = {
  savedAt: null,
  isDeleted: true,
  folderId: null,
  snoozedUntil: null,
  wantsText: false,
};
