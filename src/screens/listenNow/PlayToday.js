import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../components/AppText.js';
import PlayButton from '../../components/PlayButton.js';
import { radius, READING_FONT, space } from '../../config/tokens.js';
import { paletteStyles } from '../../context/appearance.js';
import { t } from '../../i18n/index.js';
import { minutesLeft } from '../../rules/heard.js';
import { pausePlayback, playToday } from '../../store/commands/listening.js';
import {
  selectIsActive,
  selectIsFetching,
  selectPlayingItem,
  selectWillResume,
} from '../../store/playback.js';
import { selectRate } from '../../store/prefs.js';
import { selectIsCheckingFeeds, selectIsChoosingPicks, selectNow } from '../../store/shell.js';
import { formatWeekday } from '../../text/calendar.js';
import { isUnmeasured } from '../items/describeItem.js';

/** The large Play button, with what it will do. */
export default function PlayToday({ picks, posts }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const now = useSelector(selectNow);
  const rate = useSelector(selectRate);
  const item = useSelector(selectPlayingItem);
  const isPlaying = useSelector(selectIsActive);
  const isFetching = useSelector((state) => selectIsFetching(state, item?.id));
  const willResume = useSelector(selectWillResume);
  const isLooking = useSelector(
    (state) => selectIsCheckingFeeds(state) || selectIsChoosingPicks(state),
  );
  const { headline, detail, isEmpty } =
    isPlaying || willResume
      ? {
          headline: t(`listenNow.${isFetching ? 'fetching' : isPlaying ? 'playing' : 'paused'}`),
          detail: item.title,
        }
      : describeDay(picks, posts, { rate, isLooking });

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
        <AppText variant="detail" tone="onAccent" numberOfLines={2}>
          {detail}
        </AppText>
      </View>
      <PlayButton
        size={76}
        isOnAccent
        isPlaying={isPlaying}
        isBusy={isFetching}
        playLabel={t(willResume ? 'listenNow.resume' : 'listenNow.play')}
        disabled={isEmpty}
        onPress={() => dispatch(isPlaying ? pausePlayback() : playToday())}
      />
    </View>
  );
}

function describeDay(allPicks, posts, { rate, isLooking }) {
  const picks = allPicks?.filter(({ isHeard }) => !isHeard) ?? [];
  const hasPosts = posts?.length > 0;
  const words = (state) => ({
    headline: t(`listenNow.${state}`),
    detail: t(`listenNow.${state}Detail`),
  });
  if (!allPicks || !posts) return words('looking');
  if (picks.length === 0) {
    return hasPosts
      ? words('onlyPosts')
      : { ...words(isLooking ? 'looking' : 'nothing'), isEmpty: true };
  }
  const minutes = picks.reduce((sum, pick) => sum + minutesLeft(pick, rate), 0);
  return {
    headline: picks.some(isUnmeasured) ? t('listenNow.ready') : t('listenNow.minutes', { minutes }),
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
