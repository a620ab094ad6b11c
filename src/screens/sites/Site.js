import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import EmptyState from '../../components/EmptyState.js';
import LongList from '../../components/LongList.js';
import Page from '../../components/Page.js';
import QueryState from '../../components/QueryState.js';
import { POST_LIFETIME } from '../../config/limits.js';
import { t } from '../../i18n/index.js';
import { playLatest } from '../../store/commands/listening.js';
import { usePostsInfiniteQuery, useSiteQuery } from '../../store/queries.js';
import { overlayOpened, selectNow, selectToday } from '../../store/shell.js';
import { formatDay } from '../../text/calendar.js';
import ItemRow from '../items/ItemRow.js';
import { usePages } from '../items/usePages.js';
import SiteDetails from './SiteDetails.js';

export default function Site({ navigation, route }) {
  const dispatch = useDispatch();
  const now = useSelector(selectNow);
  const today = useSelector(selectToday);
  const { currentData: site } = useSiteQuery(route.params.id);
  const query = usePostsInfiniteQuery({ siteId: route.params.id });
  const { items, loadMore } = usePages(query);

  useEffect(() => {
    if (site === null) navigation.goBack();
  }, [site, navigation]);

  return (
    <Page
      title={site?.title}
      onBack={navigation.goBack}
      actions={[
        {
          icon: 'play-circle',
          caption: t('player.play'),
          label: t('site.play'),
          disabled: items.length === 0,
          onPress: () => dispatch(playLatest([route.params.id])),
        },
        site && {
          icon: 'close-circle-outline',
          caption: t('site.unfollow'),
          onPress: () => dispatch(overlayOpened('unfollow', { site })),
        },
      ]}
    >
      <LongList
        rows={items}
        renderRow={(post) => (
          <ItemRow item={post} list="posts" when={formatDay(post.listedAt, today)} />
        )}
        header={site && <SiteDetails site={site} now={now} />}
        empty={
          <QueryState query={query}>
            {site && <EmptyState icon="cafe-outline" title={t(whyEmpty(site, now))} />}
          </QueryState>
        }
        onEndReached={loadMore}
      />
    </Page>
  );
}

function whyEmpty(site, now) {
  if (site.failCount > 0) return 'site.checkFailed';
  if (site.lastSuccessAt === null) return 'site.noPostsYet';
  return site.newestPostAt > now - POST_LIFETIME ? 'site.nothingWaiting' : 'site.nothingRecent';
}
