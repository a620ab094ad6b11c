import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Column from '../../components/Column.js';
import Page from '../../components/Page.js';
import { paletteStyles } from '../../context/appearance.js';
import { t } from '../../i18n/index.js';
import { obstacleOf } from '../../rules/fullText.js';
import { isSaved } from '../../rules/status.js';
import { fetchText } from '../../store/commands/items.js';
import { useContentQuery } from '../../store/queries.js';
import { overlayOpened, selectIsOnline } from '../../store/shell.js';
import { hasOriginal } from '../items/describeItem.js';
import { useItemActions } from '../items/useItemActions.js';
import FollowAlong from './FollowAlong.js';
import Headline from './Headline.js';
import MissingText from './MissingText.js';
import PlaybackControls from './PlaybackControls.js';

export default function OpenItem({ item, exit }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { width } = useWindowDimensions();
  const { id, revision } = item;
  const { data: content } = useContentQuery({ id, revision });
  const isOnline = useSelector(selectIsOnline);
  const isInPlayer = useSelector(({ playback }) => playback.item?.id === id);
  const { save, snooze, drop, openOriginal } = useItemActions(item);

  useEffect(() => {
    dispatch(fetchText(id));
  }, [dispatch, id, isOnline]);

  const headline = (
    <Headline item={item} content={content}>
      <MissingText item={item} />
    </Headline>
  );
  const inBar = ({ icon, label, run }, caption = label) => ({ icon, label, caption, onPress: run });

  return (
    <Page
      {...exit}
      role="region"
      aria-label={t('reader.title')}
      style={styles.paper}
      actions={[
        !isSaved(item) && inBar(save),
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
      {content?.text ? (
        <FollowAlong
          key={`${content.text.length} ${width}`}
          item={item}
          content={content}
          header={headline}
        />
      ) : (
        <Column>{content && headline}</Column>
      )}
      {content && (isInPlayer || !obstacleOf(item)) && (
        <PlaybackControls item={item} content={content} />
      )}
    </Page>
  );
}

const useStyles = paletteStyles((palette) => ({
  paper: { backgroundColor: palette.card },
}));
