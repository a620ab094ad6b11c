import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../components/AppText.js';
import LabelledSlider from '../../components/LabelledSlider.js';
import { space } from '../../config/tokens.js';
import { t } from '../../i18n/index.js';
import { obstacleOf } from '../../rules/fullText.js';
import { secondsLeft } from '../../rules/pace.js';
import { seekTo } from '../../store/commands/listening.js';
import { selectRate } from '../../store/prefs.js';
import { formatDuration } from '../../text/calendar.js';
import { positionAt } from '../../text/progress.js';
import { wordAt } from '../../text/words.js';

export default function Timeline({ item, content }) {
  const dispatch = useDispatch();
  const rate = useSelector(selectRate);
  const progress = useSelector(
    ({ playback }) => (playback.item?.id === item.id ? playback : item).progress,
  );
  const [draggedFraction, setDraggedFraction] = useState(null);
  const time = formatDuration(
    secondsLeft({ ...item, progress: draggedFraction ?? progress }, rate),
  );
  const timeLeft = t('player.timeLeft', { time });

  return (
    <View style={styles.timeline}>
      <LabelledSlider
        label={t('player.position')}
        valueText={timeLeft}
        min={0}
        max={1}
        value={draggedFraction ?? progress}
        disabled={Boolean(obstacleOf(item))}
        onDrag={setDraggedFraction}
        onChange={(chosen) =>
          dispatch(seekTo(item.id, wordAt(content.text, positionAt(content, chosen)).start))
        }
      />
      <AppText variant="caption" tone="secondary" style={styles.time}>
        {timeLeft}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  time: { minWidth: 52, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
