import { addressKey } from '../text/addresses.js';
import { isLessSecure, isSameOrigin } from '../text/logins.js';
import { remembered } from '../text/remembered.js';
import { idOfAddress } from './identity.js';

const DAYS_BEFORE_MOVING = 3;

const keysOf = remembered(({ feedUrl, redirectUrl }) =>
  [feedUrl, redirectUrl].filter(Boolean).map(addressKey),
);

/** The one of `sites` that is known by `feedUrl`: its first, its present or its redirected address. */
export function siteAt(sites, feedUrl) {
  const [id, key] = [idOfAddress(feedUrl), addressKey(feedUrl)];
  return sites.find((site) => site.id === id || keysOf(site).includes(key));
}

/** The changes to a site whose feed was served from `finalUrl` on the day `today`. */
export function afterRedirect(site, finalUrl, today) {
  const settled = { redirectUrl: null, redirectDays: '' };
  if (finalUrl === site.feedUrl) return settled;
  const days = new Set(finalUrl === site.redirectUrl ? site.redirectDays.split(' ') : []).add(
    today,
  );
  const mayMove =
    !isLessSecure(finalUrl, site.feedUrl) && (!site.login || isSameOrigin(finalUrl, site.feedUrl));
  return mayMove && days.size >= DAYS_BEFORE_MOVING
    ? { ...settled, feedUrl: finalUrl }
    : { redirectUrl: finalUrl, redirectDays: [...days].slice(-DAYS_BEFORE_MOVING).join(' ') };
}
