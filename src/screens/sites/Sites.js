import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Card from '../../components/Card.js';
import EmptyState from '../../components/EmptyState.js';
import LongList from '../../components/LongList.js';
import Page from '../../components/Page.js';
import QueryState from '../../components/QueryState.js';
import Row from '../../components/Row.js';
import SearchField from '../../components/SearchField.js';
import Segments from '../../components/Segments.js';
import { space } from '../../config/tokens.js';
import { t } from '../../i18n/index.js';
import { findSiteTrouble } from '../../rules/siteHealth.js';
import { useSitesQuery } from '../../store/queries.js';
import { overlayOpened, selectNow } from '../../store/shell.js';
import { hostOf } from '../../text/addresses.js';
import { searchForm, searchTerms } from '../../text/words.js';
import NoPosts from '../latest/NoPosts.js';
import SiteIcon from '../pictures/SiteIcon.js';
import SiteGroup, { withGroups } from './SiteGroup.js';

export default function Sites({ navigation }) {
  const dispatch = useDispatch();
  const now = useSelector(selectNow);
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState('all');
  const query = useSitesQuery();
  const sites = query.data ?? [];
  const failing = sites.filter((site) => describeTrouble(site, now));
  const terms = searchTerms(search);
  const isFound = ({ title, feedUrl, groupName }) =>
    terms.every((term) => searchForm(`${title} ${feedUrl} ${groupName ?? ''}`).includes(term));
  const shown = (filter === 'failing' && failing.length > 0 ? failing : sites).filter(isFound);

  function renderRow(row) {
    if (row.siteIds) return <SiteGroup group={row} style={styles.group} />;
    return (
      <Card>
        <Row
          icon={<SiteIcon url={row.homeUrl} name={row.title} size={34} />}
          title={row.title}
          detail={describe(row, now)}
          lines={2}
          mark={failing.includes(row) ? 'alert-circle-outline' : 'chevron-forward'}
          onPress={() => navigation.navigate('Site', { id: row.id })}
        />
      </Card>
    );
  }

  return (
    <Page
      title={t('sites.short')}
      onBack={navigation.goBack}
      actions={[
        {
          icon: 'eye-off-outline',
          caption: t('muting.short'),
          label: t('muting.title'),
          onPress: () => navigation.navigate('MutedWords'),
        },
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
        rows={withGroups(shown)}
        getItemType={(row) => (row.siteIds ? 'group' : 'site')}
        renderRow={renderRow}
        header={
          sites.length > 0 && (
            <>
              <SearchField label={t('sites.search')} value={search} onChange={setSearch} />
              {failing.length > 0 && (
                <Segments
                  label={t('library.filter')}
                  choices={['all', 'failing']}
                  labelOf={(name) => t(`sites.${name}`)}
                  chosen={filter}
                  onChoose={setFilter}
                />
              )}
            </>
          )
        }
        empty={
          <QueryState query={query}>
            {sites.length > 0 ? (
              <EmptyState icon="search" title={t('library.noMatch')} />
            ) : (
              <NoPosts />
            )}
          </QueryState>
        }
      />
    </Page>
  );
}

function describeTrouble(site, now) {
  if (site.failCount > 0) return t('site.notAnswering');
  return findSiteTrouble(site, now) && t('site.notUpdating');
}

function describe(site, now) {
  return [hostOf(site.homeUrl), site.playFirst && t('site.playFirst'), describeTrouble(site, now)]
    .filter(Boolean)
    .join(' · ');
}

const styles = StyleSheet.create({ group: { marginVertical: -space.small } });
