import { useDispatch, useSelector } from 'react-redux';
import Column from '../../components/Column.js';
import Page from '../../components/Page.js';
import QueryState from '../../components/QueryState.js';
import SectionTitle from '../../components/SectionTitle.js';
import { space } from '../../config/tokens.js';
import { t } from '../../i18n/index.js';
import { useNewPostsQuery, usePicksQuery, useStartedBooksQuery } from '../../store/queries.js';
import { overlayOpened, selectToday } from '../../store/shell.js';
import { formatDay } from '../../text/calendar.js';
import ItemRow from '../items/ItemRow.js';
import NoPosts from '../latest/NoPosts.js';
import NoPicks from './NoPicks.js';
import PlayToday from './PlayToday.js';

export default function ListenNow({ navigation }) {
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const picksQuery = usePicksQuery();
  const postsQuery = useNewPostsQuery();
  const { data: books = [] } = useStartedBooksQuery();
  const picks = picksQuery.data ?? [];
  const posts = postsQuery.data ?? [];

  return (
    <Page
      title={t('listenNow.title')}
      actions={[
        {
          icon: 'add-circle-outline',
          caption: t('add.short'),
          onPress: () => dispatch(overlayOpened('add')),
        },
        {
          icon: 'settings-outline',
          caption: t('settings.title'),
          onPress: () => navigation.navigate('Settings'),
        },
      ]}
    >
      <Column style={{ gap: space.medium }}>
        <PlayToday picks={picksQuery.data} posts={postsQuery.data} />

        {books.length > 0 && <SectionTitle>{t('listenNow.continue')}</SectionTitle>}
        {books.map((book) => (
          <ItemRow key={book.id} item={book} list="books" />
        ))}

        <SectionTitle>{t('listenNow.picks')}</SectionTitle>
        <QueryState query={picksQuery}>
          {picks.length === 0 && <NoPicks />}
          {picks.map((pick) => (
            <ItemRow key={pick.id} item={pick} list="picks" />
          ))}
        </QueryState>

        <SectionTitle>{t('listenNow.newPosts')}</SectionTitle>
        <QueryState query={postsQuery}>
          {posts.length === 0 && <NoPosts />}
          {posts.map((post) => (
            <ItemRow
              key={post.id}
              item={post}
              list="posts"
              when={formatDay(post.listedAt, today)}
            />
          ))}
        </QueryState>
      </Column>
    </Page>
  );
}
