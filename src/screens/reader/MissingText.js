import { useDispatch, useSelector } from 'react-redux';
import Banner from '../../components/Banner.js';
import EmptyState from '../../components/EmptyState.js';
import Waiting from '../../components/Waiting.js';
import { Outcome } from '../../config/outcomes.js';
import { t } from '../../i18n/index.js';
import { isSummary, needsFetch, obstacleOf } from '../../rules/fullText.js';
import { fetchText } from '../../store/commands/items.js';
import { overlayOpened, selectHasNetwork, selectIsOnline } from '../../store/shell.js';
import { hasOriginal } from '../items/describeItem.js';
import { useItemActions } from '../items/useItemActions.js';
import { useBusyDispatch } from '../useBusyDispatch.js';

/** Says what is missing from an item's text, why, and what can be done about it. */
export default function MissingText({ item }) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const hasNetwork = useSelector(selectHasNetwork);
  const [isRetrying, retry] = useBusyDispatch(fetchText(item.id, { isAsked: true }));
  const { openOriginal } = useItemActions(item);

  if (!obstacleOf(item) && !item.isIncomplete) return null;
  if (isRetrying || (isOnline && item.outcome === Outcome.PENDING))
    return <Waiting message={t('reader.fetching')} />;

  const reason = needsFetch(item) && !isOnline ? Outcome.NO_CONNECTION : item.outcome;
  const follow = () => dispatch(overlayOpened('add', { shared: item.url }));
  const remedies = [
    reason === Outcome.FEED && { label: t('site.follow'), onPress: follow },
    hasOriginal(item) && { label: openOriginal.label, onPress: openOriginal.run },
    item.url && { label: t('common.tryAgain'), disabled: !hasNetwork, onPress: retry },
  ];
  if (item.wordCount > 0) return <Banner message={describePart(item, reason)} actions={remedies} />;
  return (
    <EmptyState
      icon="volume-mute-outline"
      title={t(`reason.${reason}`)}
      message={t(`reason.${reason}Detail`)}
      actions={remedies}
    />
  );
}

function describePart(item, reason) {
  if (obstacleOf(item)) return t(`reason.${reason}`);
  return isSummary(item)
    ? t('reader.summaryOnly', { why: t(`reason.${reason}`) })
    : t('reader.incomplete');
}
