import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import Card from '../../components/Card.js';
import EmptyState from '../../components/EmptyState.js';
import Waiting from '../../components/Waiting.js';
import { t } from '../../i18n/index.js';
import { refresh } from '../../store/commands/sites.js';
import { useSitesQuery } from '../../store/queries.js';
import { overlayOpened, selectIsCheckingFeeds, selectIsOnline } from '../../store/shell.js';

const ICONS = {
  noSites: 'newspaper-outline',
  quiet: 'cafe-outline',
  unchecked: 'cloud-offline-outline',
};

export default function NoPosts() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isChecking = useSelector(selectIsCheckingFeeds);
  const isOnline = useSelector(selectIsOnline);
  const { data: sites } = useSitesQuery();
  if (!sites) return null;
  if (isChecking && sites.length > 0) return <Waiting message={t('latest.checking')} />;

  const state = whyEmpty(sites, isOnline);
  const retry = {
    label: t('common.tryAgain'),
    onPress: () => dispatch(refresh({ isAsked: true })),
  };
  const findSites = [
    { label: t('directory.browse'), onPress: () => navigation.navigate('Directory') },
    { label: t('add.pasteAddress'), onPress: () => dispatch(overlayOpened('add')) },
  ];
  return (
    <Card>
      <EmptyState
        icon={ICONS[state]}
        title={t(`latest.${state}`)}
        message={t(`latest.${state}Detail`)}
        actions={state === 'unchecked' ? [retry] : findSites}
      />
    </Card>
  );
}

function whyEmpty(sites, isOnline) {
  if (sites.length === 0) return 'noSites';
  const hasAnswered = ({ lastCheckedAt, failCount }) => lastCheckedAt !== null && failCount === 0;
  return isOnline && sites.some(hasAnswered) ? 'quiet' : 'unchecked';
}
