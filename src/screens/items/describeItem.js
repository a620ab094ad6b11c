import { t } from '../../i18n/index.js';
import { needsFetch, obstacleOf } from '../../rules/fullText.js';
import { resumePosition } from '../../rules/heard.js';
import { isSnoozed } from '../../rules/listenState.js';
import { minutesLeft } from '../../rules/pace.js';
import { formatDate } from '../../text/calendar.js';

/** Whether pressing Play could lead to hearing the item. */
export function mayPlay(item, isOnline) {
  return !obstacleOf(item) || (isOnline && needsFetch(item));
}

export const hasOriginal = (item) => Boolean(item.url) || item.kind === 'pdf';

export function describeLength(item, rate) {
  if (obstacleOf(item)) return t('player.play');
  const position = resumePosition(item);
  const minutes = minutesLeft({ ...item, position }, rate);
  return t(position > 0 ? 'item.minutesLeft' : 'item.minutes', { minutes });
}

/** Heard, dropped or snoozed, as `{ icon, label }`, or null. */
export function describeListenState(item, now) {
  if (item.listenState === 'heard') return { icon: 'checkmark-circle', label: t('item.heard') };
  if (item.listenState === 'dropped')
    return { icon: 'remove-circle-outline', label: t('item.dropped') };
  if (isSnoozed(item, now)) {
    return {
      icon: 'time-outline',
      label: t('item.snoozedUntil', { date: formatDate(item.snoozedUntil) }),
    };
  }
  return null;
}

/** The one fact about an item that matters most, in the same form. */
export function describeStatus(item, { now, isOnline }) {
  const listenState = describeListenState(item, now);
  if (listenState) return listenState;
  if (needsFetch(item) && !isOnline)
    return { icon: 'cloud-offline-outline', label: t('reason.noConnection') };
  if (item.fetchState === 'failed')
    return { icon: 'alert-circle-outline', label: t(`reason.${item.readState}`) };
  if (item.kind === 'post' && item.isSaved) return { icon: 'bookmark', label: t('item.saved') };
  if (item.fetchState === 'summaryOnly')
    return { icon: 'cut-outline', label: t('item.summaryOnly') };
  return null;
}
