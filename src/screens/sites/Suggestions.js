import { useSelector } from 'react-redux';
import AppText from '../../components/AppText.js';
import Column from '../../components/Column.js';
import EmptyState from '../../components/EmptyState.js';
import Page from '../../components/Page.js';
import QueryState from '../../components/QueryState.js';
import { t } from '../../i18n/index.js';
import { useSuggestionsQuery } from '../../store/lookups.js';
import FollowRow from './FollowRow.js';

export default function Suggestions({ navigation }) {
  const query = useSuggestionsQuery();
  const feeds = useSelector(({ shell }) => shell.suggested);
  return (
    <Page title={t('suggestions.title')} onClose={navigation.goBack}>
      <Column>
        {feeds.length > 0 && <AppText tone="secondary">{t('suggestions.intro')}</AppText>}
        {feeds.map((feed) => (
          <FollowRow key={feed.feedUrl} feed={feed} />
        ))}
        <QueryState query={query} waiting={t('suggestions.looking')}>
          {feeds.length === 0 && (
            <EmptyState
              icon="sparkles-outline"
              title={t('suggestions.none')}
              message={t('suggestions.noneDetail')}
              actions={[
                { label: t('directory.browse'), onPress: () => navigation.navigate('Directory') },
              ]}
            />
          )}
        </QueryState>
      </Column>
    </Page>
  );
}
