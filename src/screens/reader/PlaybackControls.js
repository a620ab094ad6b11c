import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import Banner from '../../components/Banner.js';
import IconButton from '../../components/IconButton.js';
import PlayButton from '../../components/PlayButton.js';
import RateControl from '../../components/RateControl.js';
import { SKIP_SECONDS } from '../../config/limits.js';
import { contentColumn, space } from '../../config/tokens.js';
import { paletteStyles } from '../../context/appearance.js';
import { useIsSideways } from '../../context/layout.js';
import { t } from '../../i18n/index.js';
import { pausePlayback, playItem, skipBy, skipToNext } from '../../store/commands/listening.js';
import { changePrefs } from '../../store/commands/settings.js';
import { selectIsFetching, selectIsSpeaking } from '../../store/playback.js';
import { selectRate } from '../../store/prefs.js';
import { useVoicesQuery } from '../../store/queries.js';
import { overlayOpened } from '../../store/shell.js';
import VoicePrompt from '../player/VoicePrompt.js';
import Timeline from './Timeline.js';

export default function PlaybackControls({ item, content }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { bottom } = useSafeAreaInsets();
  const isSideways = useIsSideways();
  const rate = useSelector(selectRate);
  const isPlaying = useSelector((state) => selectIsSpeaking(state, item.id));
  const isFetching = useSelector((state) => selectIsFetching(state, item.id));
  const isIdle = useSelector(({ playback }) => playback.item?.id !== item.id);
  const hasNext = useSelector(({ playback }) => playback.upNext.length > 0);
  const isSleepSet = useSelector(({ playback }) => playback.sleep !== null);
  const hasEngineFailed = useSelector(({ playback }) => playback.problem === 'engine');
  const hasNoVoice = useVoicesQuery().data?.length === 0;
  const press = (action) => () => dispatch(action);

  return (
    <View style={[styles.panel, { paddingBottom: bottom + space.tiny }]}>
      <View style={contentColumn}>
        {hasNoVoice && <VoicePrompt />}
        {hasEngineFailed && (
          <Banner icon="alert-circle-outline" message={t('player.engineFailed')} />
        )}
        <Timeline item={item} content={content} />
        <View style={isSideways && styles.sideBySide}>
          <View style={[styles.buttons, isSideways && styles.half]}>
            <IconButton
              icon={isSleepSet ? 'moon' : 'moon-outline'}
              caption={t('sleep.short')}
              label={t('sleep.title')}
              disabled={isIdle}
              style={styles.button}
              onPress={press(overlayOpened('sleep'))}
            />
            <IconButton
              icon="play-back"
              caption={t('player.backShort')}
              label={t('player.back')}
              disabled={isIdle}
              style={styles.button}
              onPress={press(skipBy(-SKIP_SECONDS))}
            />
            <PlayButton
              size={60}
              isPlaying={isPlaying}
              isBusy={isFetching}
              onPress={press(isPlaying ? pausePlayback() : playItem(item.id))}
            />
            <IconButton
              icon="play-forward"
              caption={t('player.forwardShort')}
              label={t('player.forward')}
              disabled={isIdle}
              style={styles.button}
              onPress={press(skipBy(SKIP_SECONDS))}
            />
            <IconButton
              icon="play-skip-forward"
              caption={t('player.next')}
              disabled={isIdle || !hasNext}
              style={styles.button}
              onPress={press(skipToNext())}
            />
          </View>
          <View style={[styles.buttons, isSideways && styles.half]}>
            <RateControl
              rate={rate}
              style={styles.half}
              onChange={(chosen) => dispatch(changePrefs({ rate: chosen }))}
            />
            <IconButton
              icon="list"
              label={t('player.upNext')}
              style={styles.button}
              onPress={press(overlayOpened('upNext'))}
            />
          </View>
        </View>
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
  sideBySide: { flexDirection: 'row', gap: space.large },
  half: { flex: 1 },
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  button: { minWidth: 48 },
}));
