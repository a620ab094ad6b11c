import { useDispatch } from 'react-redux';
import Card from '../../components/Card.js';
import EmptyState from '../../components/EmptyState.js';
import { t } from '../../i18n/index.js';
import { tryPicksAgain } from '../../store/commands/items.js';
import { chooseFile } from '../../store/commands/transfer.js';
import { useWhyNoPicksQuery } from '../../store/queries.js';
import { overlayOpened } from '../../store/shell.js';

export default function NoPicks() {
  const dispatch = useDispatch();
  const { data: state } = useWhyNoPicksQuery();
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
            onPress: () => dispatch(tryPicksAgain()),
          },
          { label: t('add.link'), icon: 'link', onPress: () => dispatch(overlayOpened('add')) },
          { label: t('add.pdf'), icon: 'document-outline', onPress: () => dispatch(chooseFile()) },
        ]}
      />
    </Card>
  );
}
