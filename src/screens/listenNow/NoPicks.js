import { useDispatch, useSelector } from 'react-redux';
import Card from '../../components/Card.js';
import EmptyState from '../../components/EmptyState.js';
import Waiting from '../../components/Waiting.js';
import { t } from '../../i18n/index.js';
import { retryPicks } from '../../store/commands/items.js';
import { chooseFile } from '../../store/commands/transfer.js';
import { useWhyNoPicksQuery } from '../../store/queries.js';
import { overlayOpened, selectIsChoosingPicks } from '../../store/shell.js';

export default function NoPicks() {
  const dispatch = useDispatch();
  const isChoosing = useSelector(selectIsChoosingPicks);
  const { data: state } = useWhyNoPicksQuery();
  if (isChoosing && state !== 'noPicks') return <Waiting message={t('listenNow.choosing')} />;
  if (!state) return null;
  return (
    <Card>
      <EmptyState
        icon="bookmarks-outline"
        title={t(`listenNow.${state}`)}
        message={t(`listenNow.${state}Detail`)}
        actions={[
          state === 'picksFailed' && {
            label: t('common.tryAgain'),
            onPress: () => dispatch(retryPicks()),
          },
          { label: t('add.link'), icon: 'link', onPress: () => dispatch(overlayOpened('add')) },
          { label: t('add.pdf'), icon: 'document-outline', onPress: () => dispatch(chooseFile()) },
        ]}
      />
    </Card>
  );
}
