import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import EmptyState from '../components/EmptyState.js';
import { paletteStyles } from '../context/appearance.js';
import { t } from '../i18n/index.js';
import Reader from '../screens/reader/Reader.js';
import { selectPlayingItem } from '../store/playback.js';
import { rootNavigation } from './rootNavigation.js';

/** The right-hand page of an open foldable. `route` is the reader's, if it is open. */
export default function ReaderPane({ route }) {
  const playingId = useSelector(selectPlayingItem)?.id;
  const lastPlayingId = useRef(playingId);
  const isBlank = !route;

  // A blank page takes whatever starts to play.
  useEffect(() => {
    const hasChanged = playingId !== lastPlayingId.current;
    lastPlayingId.current = playingId;
    if (hasChanged && playingId && isBlank) rootNavigation.navigate('Reader', { id: playingId });
  }, [playingId, isBlank]);

  return (
    <View style={useStyles().page}>
      {isBlank ? (
        <EmptyState icon="earleaf" title={t('reader.blank')} message={t('reader.blankDetail')} />
      ) : (
        <Reader route={route} onClose={() => rootNavigation.close('Reader')} />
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
