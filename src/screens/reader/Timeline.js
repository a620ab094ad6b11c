import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../components/AppText.js';
import LabelledSlider from '../../components/LabelledSlider.js';
import { space } from '../../config/tokens.js';
import { t } from '../../i18n/index.js';
import { obstacleOf } from '../../rules/fullText.js';
import { sectionAt } from '../../rules/longItems.js';
import { secondsLeft } from '../../rules/pace.js';
import { jumpTo } from '../../store/commands/reading.js';
import { selectRate } from '../../store/prefs.js';
import { formatDuration } from '../../text/calendar.js';
import { positionAt, progressAt } from '../../text/progress.js';
import { wordAt } from '../../text/words.js';

// The far end of the slider is still in the section that it shows.
const ALMOST_ALL = 0.999;

/** The whole item, or in a book or long paper the section that the place is in. */
export default function Timeline({ item, content }) {
  const dispatch = useDispatch();
  const rate = useSelector(selectRate);
  const position = useSelector(
    ({ playback }) => (playback.item?.id === item.id ? playback : item).position,
  );
  const [dragged, setDragged] = useState(null);
  const {
    title,
    from = 0,
    to = 1,
  } = sectionAt(item, content, position || positionAt(content, 0)) ?? {};
  const fraction = dragged ?? (progressAt(content, position) - from) / (to - from);
  const seconds = secondsLeft({ ...item, progress: fraction }, rate) * (to - from);
  const timeLeft = t('player.timeLeft', { time: formatDuration(seconds) });

  function seek(chosen) {
    const { start } = wordAt(
      content.text,
      positionAt(content, from + Math.min(chosen, ALMOST_ALL) * (to - from)),
    );
    dispatch(jumpTo(item.id, { start, end: start }, { movesPlace: true }));
  }

  return (
    <View style={styles.timeline}>
      {Boolean(title) && (
        <AppText variant="tag" tone="accent" numberOfLines={1} style={styles.section}>
          {title}
        </AppText>
      )}
      <View style={styles.row}>
        <LabelledSlider
          label={t('player.position')}
          valueText={timeLeft}
          min={0}
          max={1}
          value={fraction}
          disabled={Boolean(obstacleOf(item))}
          onDrag={setDragged}
          onChange={seek}
        />
        <AppText variant="caption" tone="secondary" style={styles.time}>
          {timeLeft}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { flex: 1 },
  section: { marginTop: space.tiny, marginBottom: -space.small, marginLeft: space.small },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  time: { minWidth: 52, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
