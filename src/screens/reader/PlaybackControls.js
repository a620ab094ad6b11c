import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import Banner from '../../components/Banner.js';
import IconButton from '../../components/IconButton.js';
import PlayButton from '../../components/PlayButton.js';
import { contentColumn, space } from '../../config/tokens.js';
import { paletteStyles } from '../../context/appearance.js';
import { t } from '../../i18n/index.js';
import { pausePlayback, playItem } from '../../store/commands/listening.js';
import { useVoicesQuery } from '../../store/lookups.js';
import { selectIsFetching, selectIsSpeaking } from '../../store/playback.js';
import VoicePrompt from '../player/VoicePrompt.js';
import AllControls from './AllControls.js';
import Timeline from './Timeline.js';

/** One row while the item isn't playing, and every control while it is. */
export default function PlaybackControls({ item, content }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { bottom } = useSafeAreaInsets();
  const [isExpanded, setIsExpanded] = useState(false);
  const isPlaying = useSelector((state) => selectIsSpeaking(state, item.id));
  const isFetching = useSelector((state) => selectIsFetching(state, item.id));
  const hasEngineFailed = useSelector(({ playback }) => playback.problem === 'engine');
  const hasNoVoice = useVoicesQuery().data?.length === 0;

  function toggle() {
    setIsExpanded(false);
    dispatch(isPlaying ? pausePlayback() : playItem(item.id));
  }

  const playButton = (size) => (
    <PlayButton size={size} isPlaying={isPlaying} isBusy={isFetching} onPress={toggle} />
  );
  const timeline = <Timeline item={item} content={content} />;
  return (
    <View style={[styles.panel, { paddingBottom: bottom + space.tiny }]}>
      <View style={[contentColumn, styles.column]}>
        {hasNoVoice && <VoicePrompt />}
        {hasEngineFailed && (
          <Banner icon="alert-circle-outline" message={t('player.engineFailed')} />
        )}
        {isPlaying || isExpanded ? (
          <AllControls item={item} timeline={timeline} playButton={playButton(60)} />
        ) : (
          <View style={styles.oneRow}>
            {playButton(48)}
            {timeline}
            <IconButton
              icon="chevron-up"
              label={t('player.allControls')}
              onPress={() => setIsExpanded(true)}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  panel: {
    paddingTop: space.tiny,
    backgroundColor: palette.card,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
  },
  column: { paddingHorizontal: space.small },
  oneRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    paddingLeft: space.small,
    paddingVertical: 2,
  },
}));
