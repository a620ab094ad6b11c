import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../components/AppText.js';
import PlayButton from '../../components/PlayButton.js';
import { radius, READING_FONT, space } from '../../config/tokens.js';
import { paletteStyles } from '../../context/appearance.js';
import { t } from '../../i18n/index.js';
import { obstacleOf } from '../../rules/fullText.js';
import { minutesLeft } from '../../rules/pace.js';
import { pausePlayback, playToday } from '../../store/commands/listening.js';
import { selectIsSpeaking, selectPlayingItem } from '../../store/playback.js';
import { selectRate } from '../../store/prefs.js';
import { selectNow } from '../../store/shell.js';
import { formatWeekday } from '../../text/calendar.js';

/** The large Play button, with what it will read. */
export default function PlayToday({ picks, posts }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const now = useSelector(selectNow);
  const rate = useSelector(selectRate);
  const playingId = useSelector(selectPlayingItem)?.id;
  const unheard = picks.filter(({ listenState }) => listenState !== 'heard');
  const isToday = [...picks, ...posts].some(({ id }) => id === playingId);
  const isPlaying = useSelector((state) => isToday && selectIsSpeaking(state, playingId));
  const { headline, detail } = describe(unheard, posts.length > 0, rate);

  return (
    <View style={styles.card}>
      <View style={styles.words}>
        <AppText variant="label" tone="onAccent">
          {formatWeekday(now)}
        </AppText>
        <AppText
          variant="header"
          tone="onAccent"
          maxFontSizeMultiplier={1.3}
          style={styles.headline}
        >
          {headline}
        </AppText>
        <AppText variant="detail" tone="onAccent">
          {detail}
        </AppText>
      </View>
      <PlayButton
        size={76}
        isOnAccent
        isPlaying={isPlaying}
        playLabel={t('listenNow.play')}
        disabled={!isPlaying && unheard.length + posts.length === 0}
        onPress={() => dispatch(isPlaying ? pausePlayback() : playToday())}
      />
    </View>
  );
}

function describe(picks, hasPosts, rate) {
  if (picks.length === 0) {
    const state = hasPosts ? 'onlyPosts' : 'nothing';
    return { headline: t(`listenNow.${state}`), detail: t(`listenNow.${state}Detail`) };
  }
  const minutes = picks.reduce((sum, pick) => sum + minutesLeft(pick, rate), 0);
  return {
    headline: picks.some(obstacleOf) ? t('listenNow.ready') : t('listenNow.minutes', { minutes }),
    detail: t(hasPosts ? 'listenNow.picksThenPosts' : 'listenNow.picksOnly'),
  };
}

const useStyles = paletteStyles((palette) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gutter,
    padding: 20,
    backgroundColor: palette.accent,
    borderRadius: radius.sheet,
    boxShadow: palette.shadow,
  },
  words: { flex: 1, gap: space.tiny },
  headline: { fontFamily: READING_FONT, fontWeight: '400' },
}));
