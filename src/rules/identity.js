import { PAGE_KINDS } from '../config/itemKinds.js';
import { addressKey } from '../text/addresses.js';
import { fingerprint } from '../text/fingerprint.js';

const TELLING_LENGTH = 60;

/** The id that a site, or the item for a page, gets from its first address. */
export const idOfAddress = (url) => fingerprint(addressKey(url));

export const isPage = ({ kind, url }) => Boolean(url) && PAGE_KINDS.includes(kind);

/** Whether two items at one address are one story. A note is only ever the same as its own copy. */
export function isSameStory(one, other) {
  const opening = ({ excerpt }) => excerpt.slice(0, TELLING_LENGTH);
  const isCopy = one.title === other.title && opening(one) === opening(other);
  return isCopy || (isPage(one) && isPage(other));
}

/** What an item is remembered by once it has been deleted. */
export const deletionKeysOf = (item) =>
  isPage(item) ? [item.id, idOfAddress(item.url)] : [item.id];
