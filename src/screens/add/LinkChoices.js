import { useDispatch } from 'react-redux';
import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import Row from '../../components/Row.js';
import RowGroup from '../../components/RowGroup.js';
import Waiting from '../../components/Waiting.js';
import { Outcome } from '../../config/outcomes.js';
import { t } from '../../i18n/index.js';
import { saveLink } from '../../store/commands/items.js';
import { follow } from '../../store/commands/sites.js';
import { useFeedOfPageQuery } from '../../store/lookups.js';
import { addressKey, hostOf } from '../../text/addresses.js';
import LoginForm from './LoginForm.js';

/** Save, Follow or both, for a link that has been looked up. */
export default function LinkChoices({ link, onLookUp, onLogin, onDone }) {
  const dispatch = useDispatch();
  const { url, login, page, isSaved } = link;
  const search = useFeedOfPageQuery(
    { url: page?.url, outcome: page?.outcome, feeds: page?.feeds, access: { url, login } },
    { skip: !page?.url || page.needsLogin },
  );
  const feed = link.feed ?? search.currentData;
  const note = !search.isFetching && noteFor(link, feed, search.error);
  const remedy = link.plainUrl
    ? { label: t('add.tryPlain'), onPress: () => onLookUp(link.plainUrl) }
    : search.error && { label: t('common.tryAgain'), onPress: () => search.refetch() };
  const choose = (thunk) => async () => (await dispatch(thunk)) && onDone();

  const saveRow = page && (
    <Row
      key="save"
      icon="document-text-outline"
      title={page.title || addressKey(url)}
      detail={isSaved ? t('add.alreadySaved') : page.siteName || hostOf(url)}
      lines={3}
      control={
        !isSaved && <Button isSmall label={t('item.save')} onPress={choose(saveLink(url, page))} />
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
          <Button
            isSmall
            label={t('site.follow')}
            onPress={choose(follow({ ...feed, icon: page?.icon }))}
          />
        )
      }
    />
  );

  return (
    <>
      {page?.needsLogin && <LoginForm wasRefused={Boolean(login)} onSubmit={onLogin} />}
      <RowGroup>{[saveRow, followRow]}</RowGroup>
      {search.isFetching && <Waiting message={t('add.findingFeed')} />}
      {note && <Banner message={note} actions={remedy && [remedy]} />}
    </>
  );
}

function noteFor({ page, isOffline, plainUrl }, feed, feedError) {
  if (feed?.isPodcast) return t('add.podcast');
  if (!page || page.needsLogin) return null;
  const { outcome } = page;
  if (isOffline) return t('add.offline');
  if (outcome === Outcome.NO_CONNECTION) return t(plainUrl ? 'add.noHttps' : 'add.unreachable');
  // A site's front page is "too short" as an article, which is no news to someone following it.
  const isFine = outcome === Outcome.OK || (outcome === Outcome.TOO_SHORT && feed);
  // A page that didn't load may name a feed that we never saw.
  const feedNote = feedError ?? (!feed && outcome !== Outcome.LOAD_FAILED && t('add.noFeed'));
  return [!isFine && t(`reason.${outcome}`), feedNote].filter(Boolean).join(' ') || null;
}
