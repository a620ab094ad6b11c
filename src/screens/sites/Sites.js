import { useDispatch, useSelector } from 'react-redux';
import Card from '../../components/Card.js';
import LongList from '../../components/LongList.js';
import Page from '../../components/Page.js';
import QueryState from '../../components/QueryState.js';
import Row from '../../components/Row.js';
import { t } from '../../i18n/index.js';
import { findSiteTrouble } from '../../rules/siteHealth.js';
import { useSitesQuery } from '../../store/queries.js';
import { overlayOpened, selectNow } from '../../store/shell.js';
import { hostOf } from '../../text/addresses.js';
import NoPosts from '../latest/NoPosts.js';

export default function Sites({ navigation }) {
  const dispatch = useDispatch();
  const now = useSelector(selectNow);
  const query = useSitesQuery();
  return (
    <Page
      title={t('sites.title')}
      onBack={navigation.goBack}
      actions={[
        {
          icon: 'compass-outline',
          caption: t('directory.title'),
          onPress: () => navigation.navigate('Directory'),
        },
        {
          icon: 'add-circle-outline',
          caption: t('add.short'),
          onPress: () => dispatch(overlayOpened('add')),
        },
      ]}
    >
      <LongList
        rows={query.data}
        renderRow={(site) => (
          <Card>
            <Row
              title={site.title}
              detail={describe(site, now)}
              lines={2}
              mark="chevron-forward"
              onPress={() => navigation.navigate('Site', { id: site.id })}
            />
          </Card>
        )}
        empty={
          <QueryState query={query}>
            <NoPosts />
          </QueryState>
        }
      />
    </Page>
  );
}

function describe(site, now) {
  const facts = [
    hostOf(site.homeUrl),
    site.playFirst && t('site.playFirst'),
    findSiteTrouble(site, now) && t('site.notUpdating'),
  ];
  return facts.filter(Boolean).join(' · ');
}
