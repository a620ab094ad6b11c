import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../components/AppText.js';
import IconButton from '../../components/IconButton.js';
import Tappable from '../../components/Tappable.js';
import { space } from '../../config/tokens.js';
import { paletteStyles } from '../../context/appearance.js';
import { t } from '../../i18n/index.js';
import { togglePlayback } from '../../store/commands/listening.js';
import {
  selectIsFetching,
  selectIsSpeaking,
  selectPlaybackLine,
  selectPlayingItem,
} from '../../store/playback.js';
import { overlayOpened } from '../../store/shell.js';
import { siteAddressOf } from '../items/describeItem.js';
import SiteIcon from '../pictures/SiteIcon.js';
import Thumbnail from '../pictures/Thumbnail.js';

const selectPercent = ({ playback }) => Math.round(playback.progress * 100);

export default function NowPlayingBar() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const item = useSelector(selectPlayingItem);
  const percent = useSelector(selectPercent);
  const problem = useSelector(({ playback }) => playback.problem);
  const isPlaying = useSelector((state) => selectIsSpeaking(state, item?.id));
  const isFetching = useSelector((state) => selectIsFetching(state, item?.id));
  const line = useSelector(selectPlaybackLine);
  if (!item) return null;

  return (
    <View role="region" aria-label={t('player.nowPlaying')} style={styles.bar}>
      <View style={styles.track}>
        <View style={[styles.progress, { width: `${percent}%` }]} />
      </View>
      <View style={styles.row}>
        <Tappable
          style={styles.item}
          onPress={() => navigation.navigate('Reader', { id: item.id })}
        >
          <Thumbnail item={item} size={34}>
            <SiteIcon url={siteAddressOf(item)} name={item.siteName} size={34} />
          </Thumbnail>
          <View style={styles.words}>
            <AppText variant="label" numberOfLines={1}>
              {item.title}
            </AppText>
            <AppText variant="caption" tone={problem ? 'danger' : 'secondary'} numberOfLines={1}>
              {line}
            </AppText>
          </View>
        </Tappable>
        <IconButton
          icon="list"
          label={t('player.upNext')}
          onPress={() => dispatch(overlayOpened('upNext'))}
        />
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          size={24}
          isBusy={isFetching}
          label={t(isPlaying ? 'player.pause' : 'player.play')}
          onPress={() => dispatch(togglePlayback())}
        />
      </View>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  bar: { backgroundColor: palette.card },
  track: { height: 2, backgroundColor: palette.divider },
  progress: { height: 2, backgroundColor: palette.accent },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.medium,
    paddingRight: space.small,
    paddingVertical: 6,
  },
  item: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  words: { flex: 1 },
}));
