import { useDispatch } from 'react-redux';
import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import Row from '../../components/Row.js';
import RowGroup from '../../components/RowGroup.js';
import Waiting from '../../components/Waiting.js';
import { t } from '../../i18n/index.js';
import { keepLink } from '../../store/commands/items.js';
import { follow } from '../../store/commands/sites.js';
import { useFeedOfPageQuery } from '../../store/queries.js';
import { addressKey, hostOf } from '../../text/addresses.js';

/** Save, Follow or both, for a link that has been looked up. */
export default function LinkChoices({ link, onDone }) {
  const dispatch = useDispatch();
  const { url, page, isSaved } = link;
  const search = useFeedOfPageQuery(
    { url: page?.url, state: page?.state, feeds: page?.feeds },
    { skip: !page?.url },
  );
  const feed = link.feed ?? search.currentData;
  const note = !search.isFetching && noteFor(link, feed);
  const choose = (thunk) => async () => (await dispatch(thunk)) && onDone();

  const saveRow = page && (
    <Row
      key="save"
      icon="document-text-outline"
      title={page.title || addressKey(url)}
      detail={isSaved ? t('add.alreadySaved') : page.siteName || hostOf(url)}
      lines={3}
      control={
        !isSaved && <Button isSmall label={t('item.save')} onPress={choose(keepLink(url, page))} />
      }
    />
  );
  const followRow = feed && (
    <Row
      key="follow"
      icon="logo-rss"
      title={feed.title}
      detail={t(feed.isFollowed ? 'add.alreadyFollowing' : 'add.followDetail')}
      lines={3}
      control={
        !feed.isFollowed && (
          <Button isSmall label={t('site.follow')} onPress={choose(follow(feed))} />
        )
      }
    />
  );

  return (
    <>
      <RowGroup>{[saveRow, followRow]}</RowGroup>
      {search.isFetching && <Waiting message={t('add.findingFeed')} />}
      {note && <Banner message={note} />}
    </>
  );
}

function noteFor({ page, isOffline }, feed) {
  if (!page) return null;
  if (page.state === 'noConnection') return t(isOffline ? 'add.offline' : 'add.unreachable');
  // A site's front page is "too short" as an article, which is no news to someone following it.
  const isFine = page.state === 'ok' || (page.state === 'tooShort' && feed);
  return (
    [!isFine && t(`reason.${page.state}`), !feed && t('add.noFeed')].filter(Boolean).join(' ') ||
    null
  );
}
