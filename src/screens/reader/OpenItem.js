import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Column from '../../components/Column.js';
import Page from '../../components/Page.js';
import { paletteStyles } from '../../context/appearance.js';
import { usePageWidth } from '../../context/layout.js';
import { t } from '../../i18n/index.js';
import { obstacleOf } from '../../rules/fullText.js';
import { isSaved } from '../../rules/status.js';
import { fetchText } from '../../store/commands/items.js';
import { restoreStructure } from '../../store/commands/reading.js';
import { useContentQuery } from '../../store/queries.js';
import { overlayOpened, selectIsOnline } from '../../store/shell.js';
import { hasOriginal } from '../items/describeItem.js';
import { useItemActions } from '../items/useItemActions.js';
import Ending from './Ending.js';
import FollowAlong from './FollowAlong.js';
import Headline from './Headline.js';
import PlaybackControls from './PlaybackControls.js';
import { useReadingType } from './useReadingType.js';

const BUTTON_WIDTH = 52;

export default function OpenItem({ item, exit }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { width } = useWindowDimensions();
  const { id, revision } = item;
  const { data: content } = useContentQuery({ id, revision });
  const type = useReadingType();
  const actions = useBarActions(item);
  const isOnline = useSelector(selectIsOnline);
  const isInPlayer = useSelector(({ playback }) => playback.item?.id === id);
  const isPlain = content?.isPlain;

  useEffect(() => {
    dispatch(fetchText(id));
  }, [dispatch, id, isOnline]);

  useEffect(() => {
    if (isPlain) dispatch(restoreStructure(id));
  }, [dispatch, id, isOnline, isPlain]);

  const shown = content && type && { item, content, type };
  return (
    <Page
      {...exit}
      role="region"
      aria-label={t('reader.title')}
      style={styles.paper}
      actions={actions}
    >
      {shown && content.text ? (
        <FollowAlong
          // A list measures its rows once, so it is built anew when they would change.
          key={[content.text.length, width, ...Object.values(type)].join()}
          {...shown}
          header={<Headline {...shown} />}
          footer={<Ending item={item} />}
        />
      ) : (
        <Column>{shown && <Headline {...shown} />}</Column>
      )}
      {content && (isInPlayer || !obstacleOf(item)) && (
        <PlaybackControls item={item} content={content} />
      )}
    </Page>
  );
}

// As many as fit. All but the first two are in the menu too.
function useBarActions(item) {
  const dispatch = useDispatch();
  const room = Math.floor(usePageWidth() / BUTTON_WIDTH) - 2;
  const { save, snooze, drop, openOriginal } = useItemActions(item);
  const inBar = ({ icon, label, run }, caption = label) => ({ icon, label, caption, onPress: run });
  const opening = (name, icon, key) => ({
    icon,
    caption: t(key),
    onPress: () => dispatch(overlayOpened(name, { item })),
  });
  const wanted = [
    item.wordCount > 0 && opening('contents', 'list-outline', 'contents.title'),
    opening('appearance', 'text-outline', 'reader.text'),
    !isSaved(item) && inBar(save),
    inBar(snooze),
    inBar(drop),
    hasOriginal(item) && inBar(openOriginal, t('reader.original')),
  ];
  return [
    ...wanted.filter(Boolean).slice(0, room),
    opening('itemMenu', 'ellipsis-horizontal', 'reader.more'),
  ];
}

const useStyles = paletteStyles((palette) => ({
  paper: { backgroundColor: palette.card },
}));
