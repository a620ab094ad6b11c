import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import EmptyState from '../components/EmptyState.js';
import { paletteStyles } from '../context/appearance.js';
import { t } from '../i18n/index.js';
import Reader from '../screens/reader/Reader.js';
import { selectPlayingItem } from '../store/playback.js';
import { readerOpened } from '../store/shell.js';

/** The right-hand page of an open foldable. */
export default function ReaderPane() {
  const dispatch = useDispatch();
  const isReading = useSelector(({ shell }) => shell.screens.Reader > 0);
  const playingId = useSelector(selectPlayingItem)?.id;
  const lastPlayingId = useRef(playingId);

  // A blank page takes whatever starts to play.
  useEffect(() => {
    const hasChanged = playingId !== lastPlayingId.current;
    lastPlayingId.current = playingId;
    if (hasChanged && playingId && !isReading) dispatch(readerOpened(playingId));
  }, [dispatch, playingId, isReading]);

  return (
    <View style={useStyles().page}>
      {isReading ? (
        <Reader isPane />
      ) : (
        <EmptyState icon="earleaf" title={t('reader.blank')} message={t('reader.blankDetail')} />
      )}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  page: {
    width: '50%',
    justifyContent: 'center',
    borderLeftWidth: 1,
    borderLeftColor: palette.divider,
  },
}));
