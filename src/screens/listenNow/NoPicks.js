import { useDispatch } from 'react-redux';
import Card from '../../components/Card.js';
import EmptyState from '../../components/EmptyState.js';
import { t } from '../../i18n/index.js';
import { chooseFile } from '../../store/commands/transfer.js';
import { useHasSavesToHearQuery } from '../../store/queries.js';
import { overlayOpened } from '../../store/shell.js';

export default function NoPicks() {
  const dispatch = useDispatch();
  const state = useHasSavesToHearQuery().data ? 'picksDone' : 'noPicks';
  return (
    <Card>
      <EmptyState
        icon="bookmarks-outline"
        title={t(`listenNow.${state}`)}
        message={t(`listenNow.${state}Detail`)}
        actions={[
          { label: t('add.link'), icon: 'link', onPress: () => dispatch(overlayOpened('add')) },
          { label: t('add.pdf'), icon: 'document-outline', onPress: () => dispatch(chooseFile()) },
        ]}
      />
    </Card>
  );
}
