import { ItemKind } from '../../config/itemKinds.js';
import { Outcome } from '../../config/outcomes.js';
import { t } from '../../i18n/index.js';
import { isSummary, needsFetch, obstacleOf } from '../../rules/fullText.js';
import { hasPlace, minutesLeft } from '../../rules/heard.js';
import { isSaved, isSnoozed } from '../../rules/status.js';
import { formatDate } from '../../text/calendar.js';

/** Whether pressing Play could lead to hearing the item. */
export function mayPlay(item, hasNetwork) {
  return !obstacleOf(item) || (hasNetwork && needsFetch(item));
}

/** An address on the site that an item is named after. A link blog's own is not the one it links to. */
export const siteAddressOf = ({ kind, url }) => (kind === ItemKind.NOTE ? null : url);

export const hasOriginal = ({ url, fileName }) => Boolean(url ?? fileName);

/** Whether the text that Play would read is still to be fetched, so that its length is unknown. */
export const isUnmeasured = (item) =>
  Boolean(obstacleOf(item)) || (isSummary(item) && needsFetch(item));

export function describeLength(item, rate) {
  if (isUnmeasured(item)) return t('player.play');
  return t(hasPlace(item) ? 'item.minutesLeft' : 'item.minutes', {
    minutes: minutesLeft(item, rate),
  });
}

/** Heard, dropped or snoozed, as `{ icon, label }`, or null. */
export function describeListening(item, now) {
  const { isHeard, isDropped, snoozedUntil } = item;
  if (isSnoozed(item, now)) {
    return {
      icon: 'time-outline',
      label: t('item.snoozedUntil', { date: formatDate(snoozedUntil) }),
    };
  }
  const label = [isHeard && t('item.heard'), isDropped && t('item.dropped')]
    .filter(Boolean)
    .join(' · ');
  return label ? { icon: isHeard ? 'checkmark-circle' : 'remove-circle-outline', label } : null;
}

/** The one fact about an item that matters most, in the same form. `isPost` is true in a feed's list. */
export function describeStatus(item, { now, isOnline, isPost }) {
  const listening = describeListening(item, now);
  if (listening) return listening;
  const isWaiting = item.outcome === Outcome.PENDING && isOnline;
  const obstacle =
    needsFetch(item) && !isOnline ? obstacleOf(item) && Outcome.NO_CONNECTION : obstacleOf(item);
  if (obstacle && !isWaiting) {
    const icon =
      obstacle === Outcome.NO_CONNECTION ? 'cloud-offline-outline' : 'alert-circle-outline';
    return { icon, label: t(`reason.${obstacle}`) };
  }
  if (isPost && isSaved(item)) return { icon: 'bookmark', label: t('item.saved') };
  // A summary is worth a mention only when the rest can't be had.
  if (!item.isIncomplete || (isSummary(item) && needsFetch(item) && isOnline)) return null;
  return {
    icon: 'cut-outline',
    label: t(isSummary(item) ? 'item.summaryOnly' : 'item.incomplete'),
  };
}
