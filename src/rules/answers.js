import { Outcome } from '../config/outcomes.js';
import {
  addressKey,
  hostOf,
  isFrontPage,
  mayFollowLink,
  resolveAddress,
} from '../text/addresses.js';
import { isBotCheck } from '../text/botCheck.js';

const { PAYWALL, GONE } = Outcome;
const OUTCOME_OF_STATUS = { 401: PAYWALL, 402: PAYWALL, 404: GONE, 410: GONE };
const SIGN_IN_WORDS = /wi-?fi|wlan|hotspot|captive|guest network|internet access/i;
// Any page that means to show something, even by script, is longer than this.
const LONGEST_EMPTY_PAGE = 120;

export const outcomeOfStatus = (status) => OUTCOME_OF_STATUS[status] ?? Outcome.LOAD_FAILED;

/** `document`, unless the `response` that it was read from is not the whole page at `url`. */
export function judgeAnswer(url, response, document) {
  const { outcome, content } = document;
  if (isSentToFrontPage(url, response.url) && outcome !== Outcome.FEED)
    return { outcome: GONE, feeds: document.feeds };
  if (response.isCutShort || document.isCutShort) {
    if (outcome !== Outcome.OK) return { outcome: Outcome.LOAD_FAILED };
    return { ...document, outcome: Outcome.CUT_SHORT, content: { ...content, isIncomplete: true } };
  }
  if (outcome !== Outcome.TOO_SHORT) return document;

  const html = response.text();

  const isEmpty =
    response.status !== 200 || (!content.text && html.trim().length < LONGEST_EMPTY_PAGE);
  const isOtherPage = isBotCheck(document.title, html) || isSignInPage(url, response.url, html);
  return isEmpty || isOtherPage ? { outcome: Outcome.LOAD_FAILED } : document;
}

// Public Wi-Fi sends every plain http request to a page of its own, which says nothing of the link.
function isSignInPage(url, finalUrl, html) {
  if (!url.startsWith('http:')) return false;
  return (
    hostOf(finalUrl) !== hostOf(url) || (finalUrl.startsWith('http:') && SIGN_IN_WORDS.test(html))
  );
}

// This is how many sites answer for an article that they have removed.
function isSentToFrontPage(url, finalUrl) {
  const isFront = isFrontPage(url.replace(/\/(?:index|home|default)(?:\.\w+)?\/?$|\?.*/i, ''));
  return !isFront && isFrontPage(finalUrl) && hostOf(finalUrl) === hostOf(url);
}

/** Where a page that does nothing but redirect leads, or null. */
export function redirectOf({ url, refresh }, { outcome, redirectUrl }) {
  const inHeader =
    outcome === Outcome.TOO_SHORT && /url\s*=\s*['"]?([^'"]+)/i.exec(refresh ?? '')?.[1];
  const target = redirectUrl ?? (inHeader ? resolveAddress(inHeader, url) : null);
  return target && addressKey(target) !== addressKey(url) && mayFollowLink(target, url)
    ? target
    : null;
}
