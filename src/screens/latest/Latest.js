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
import { selectIsOnline } from '../../store/shell.js';
import { dayOf, formatTime } from '../../text/calendar.js';
import ItemRow from '../items/ItemRow.js';
import { usePages } from '../items/usePages.js';
import { useBusyDispatch } from '../useBusyDispatch.js';
import DayHeading from './DayHeading.js';
import NoPosts from './NoPosts.js';

export default function Latest({ navigation }) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const isRefreshing = useSelector(({ shell }) => shell.isRefreshing);
  const hasSidebar = useLayout() === 'tablet';
  const [isPulled, pull] = useBusyDispatch(refresh());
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
          disabled: !isOnline,
          onPress: () => dispatch(refresh()),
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
        getItemType={({ kind }) => kind}
        renderRow={(row) =>
          row.kind === 'day' ? (
            <DayHeading date={row.date} />
          ) : (
            <ItemRow item={row} when={formatTime(row.date)} />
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
    const day = dayOf(post.date);
    const isSameDay = index > 0 && dayOf(posts[index - 1].date) === day;
    return isSameDay ? [post] : [{ id: day, kind: 'day', date: post.date }, post];
  });
}
