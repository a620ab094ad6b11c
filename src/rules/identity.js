import { PAGE_KINDS } from '../config/itemKinds.js';
import { addressKey } from '../text/addresses.js';
import { fingerprint } from '../text/fingerprint.js';

const TELLING_LENGTH = 60;

/** The id that a site, or the item for a page, gets from its first address. */
export const idOfAddress = (url) => fingerprint(addressKey(url));

export const isPage = ({ kind, url }) => Boolean(url) && PAGE_KINDS.includes(kind);

const wordingOf = ({ title, excerpt }) => `${title} ${excerpt.slice(0, TELLING_LENGTH)}`;

/** Whether two items at one address are one story. A note is only ever the same as its own copy. */
export function isSameStory(one, other) {
  return wordingOf(one) === wordingOf(other) || (isPage(one) && isPage(other));
}

/** What an item is remembered by once it has been deleted. */
export function deletionKeysOf(item) {
  const { id, url } = item;
  if (!url) return [id];
  return [
    id,
    isPage(item) ? idOfAddress(url) : fingerprint(`${addressKey(url)} ${wordingOf(item)}`),
  ];
}
