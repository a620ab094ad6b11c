import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Banner from '../../components/Banner.js';
import LongList from '../../components/LongList.js';
import Page from '../../components/Page.js';
import QueryState from '../../components/QueryState.js';
import { useLayout } from '../../context/layout.js';
import { t } from '../../i18n/index.js';
import { playLatest } from '../../store/commands/listening.js';
import { refresh } from '../../store/commands/sites.js';
import { usePostsInfiniteQuery } from '../../store/queries.js';
import { selectHasNetwork, selectIsCheckingFeeds, selectIsOnline } from '../../store/shell.js';
import { dayOf, formatTime } from '../../text/calendar.js';
import ItemRow from '../items/ItemRow.js';
import { usePages } from '../items/usePages.js';
import { useBusyDispatch } from '../useBusyDispatch.js';
import DayHeading from './DayHeading.js';
import NoPosts from './NoPosts.js';

export default function Latest({ navigation }) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const hasNetwork = useSelector(selectHasNetwork);
  const isRefreshing = useSelector(selectIsCheckingFeeds);
  const hasSidebar = useLayout() === 'tablet';
  const [isPulled, pull] = useBusyDispatch(refresh({ isAsked: true }));
  const query = usePostsInfiniteQuery({});
  const { items, loadMore } = usePages(query);
  const rows = useMemo(() => withDayHeadings(items), [items]);

  return (
    <Page
      title={t('latest.title')}
      actions={[
        !hasSidebar && {
          icon: 'logo-rss',
          caption: t('sites.short'),
          onPress: () => navigation.navigate('Sites'),
        },
        {
          icon: 'refresh',
          caption: t('latest.refresh'),
          isBusy: isRefreshing,
          disabled: !hasNetwork,
          onPress: () => dispatch(refresh({ isAsked: true })),
        },
        {
          icon: 'play-circle',
          caption: t('latest.play'),
          disabled: items.length === 0,
          onPress: () => dispatch(playLatest()),
        },
      ]}
    >
      <LongList
        rows={rows}
        getItemType={({ kind }) => (kind === 'day' ? 'day' : 'post')}
        renderRow={(row) =>
          row.kind === 'day' ? (
            <DayHeading date={row.date} />
          ) : (
            <ItemRow item={row} list="posts" when={formatTime(row.listedAt)} />
          )
        }
        header={!isOnline && <Banner icon="cloud-offline-outline" message={t('latest.offline')} />}
        empty={
          <QueryState query={query}>
            <NoPosts />
          </QueryState>
        }
        refreshing={isPulled}
        onRefresh={pull}
        onEndReached={loadMore}
      />
    </Page>
  );
}

function withDayHeadings(posts) {
  return posts.flatMap((post, index) => {
    const day = dayOf(post.listedAt);
    const isSameDay = index > 0 && dayOf(posts[index - 1].listedAt) === day;
    return isSameDay ? [post] : [{ id: day, kind: 'day', date: post.listedAt }, post];
  });
}
