import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Banner from '../../components/Banner.js';
import Column from '../../components/Column.js';
import EmptyState from '../../components/EmptyState.js';
import Page from '../../components/Page.js';
import Waiting from '../../components/Waiting.js';
import { paletteStyles } from '../../context/appearance.js';
import { t } from '../../i18n/index.js';
import { needsFetch } from '../../rules/fullText.js';
import { fetchText, fetchTextAgain } from '../../store/commands/items.js';
import { overlayOpened, selectIsOnline } from '../../store/shell.js';
import { hasOriginal, mayPlay } from '../items/describeItem.js';
import { useItemActions } from '../items/useItemActions.js';
import { useBusyDispatch } from '../useBusyDispatch.js';
import FollowAlong from './FollowAlong.js';
import Headline from './Headline.js';
import PlaybackControls from './PlaybackControls.js';

export default function OpenItem({ item: { text, ...item }, exit }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { width } = useWindowDimensions();
  const isOnline = useSelector(selectIsOnline);
  const isInPlayer = useSelector(({ playback }) => playback.item?.id === item.id);
  const [isRetrying, retry] = useBusyDispatch(fetchTextAgain(item.id));
  const { save, snooze, drop, openOriginal } = useItemActions(item);

  useEffect(() => {
    dispatch(fetchText(item.id));
  }, [dispatch, item.id, isOnline]);

  const isFetching = isRetrying || (isOnline && item.fetchState === 'pending');
  const reason = needsFetch(item) && !isOnline ? 'noConnection' : item.readState;
  const follow = () => dispatch(overlayOpened('add', { shared: item.url }));
  const remedies = [
    reason === 'feed' && { label: t('site.follow'), onPress: follow },
    hasOriginal(item) && { label: openOriginal.label, onPress: openOriginal.run },
    item.url && { label: t('common.tryAgain'), disabled: !isOnline, onPress: retry },
  ];

  function renderShortfall() {
    if (isFetching) return <Waiting message={t('reader.fetching')} />;
    if (item.fetchState === 'full') return null;
    const why = t(`reason.${reason}`);
    if (!text) {
      return (
        <EmptyState
          icon="volume-mute-outline"
          title={why}
          message={t(`reason.${reason}Detail`)}
          actions={remedies}
        />
      );
    }
    return (
      <Banner
        message={reason === 'nonEnglish' ? why : t('reader.summaryOnly', { why })}
        actions={remedies}
      />
    );
  }

  const headline = <Headline item={item}>{renderShortfall()}</Headline>;
  const inBar = ({ icon, label, run }, caption = label) => ({ icon, label, caption, onPress: run });

  return (
    <Page
      {...exit}
      role="region"
      aria-label={t('reader.title')}
      style={styles.paper}
      actions={[
        !item.isSaved && inBar(save),
        inBar(snooze),
        inBar(drop),
        hasOriginal(item) && inBar(openOriginal, t('reader.original')),
        {
          icon: 'ellipsis-horizontal',
          caption: t('reader.more'),
          onPress: () => dispatch(overlayOpened('itemMenu', { item })),
        },
      ]}
    >
      {text ? (
        <FollowAlong key={`${text.length} ${width}`} item={item} text={text} header={headline} />
      ) : (
        <Column>{headline}</Column>
      )}
      {(isInPlayer || (mayPlay(item, isOnline) && Boolean(text))) && (
        <PlaybackControls item={item} />
      )}
    </Page>
  );
}

const useStyles = paletteStyles((palette) => ({
  paper: { backgroundColor: palette.card },
}));
