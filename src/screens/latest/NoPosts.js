import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import Card from '../../components/Card.js';
import EmptyState from '../../components/EmptyState.js';
import { t } from '../../i18n/index.js';
import { useHasSitesQuery } from '../../store/queries.js';
import { overlayOpened } from '../../store/shell.js';

export default function NoPosts() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { data: hasSites } = useHasSitesQuery();
  if (hasSites === undefined) return null;
  const state = hasSites ? 'quiet' : 'noSites';
  return (
    <Card>
      <EmptyState
        icon={hasSites ? 'cafe-outline' : 'newspaper-outline'}
        title={t(`latest.${state}`)}
        message={t(`latest.${state}Detail`)}
        actions={[
          { label: t('directory.browse'), onPress: () => navigation.navigate('Directory') },
          { label: t('add.pasteAddress'), onPress: () => dispatch(overlayOpened('add')) },
        ]}
      />
    </Card>
  );
}
