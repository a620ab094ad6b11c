import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../components/AppText.js';
import LabelledSlider from '../../components/LabelledSlider.js';
import { space } from '../../config/tokens.js';
import { t } from '../../i18n/index.js';
import { obstacleOf } from '../../rules/fullText.js';
import { secondsLeft } from '../../rules/pace.js';
import { playItem } from '../../store/commands/listening.js';
import { selectRate } from '../../store/prefs.js';
import { formatDuration } from '../../text/calendar.js';

export default function Timeline({ item }) {
  const dispatch = useDispatch();
  const rate = useSelector(selectRate);
  const position = useSelector(
    ({ playback }) => (playback.item?.id === item.id ? playback : item).position,
  );
  const [draggedFraction, setDraggedFraction] = useState(null);
  const fraction = item.textLength ? position / item.textLength : 0;
  const offsetAt = (part) => Math.round(part * item.textLength);
  const time = formatDuration(secondsLeft(item, offsetAt(draggedFraction ?? fraction), rate));
  const timeLeft = t('player.timeLeft', { time });

  return (
    <View style={styles.timeline}>
      <LabelledSlider
        label={t('player.position')}
        valueText={timeLeft}
        min={0}
        max={1}
        value={draggedFraction ?? fraction}
        disabled={Boolean(obstacleOf(item))}
        onDrag={setDraggedFraction}
        onChange={(chosen) => dispatch(playItem(item.id, offsetAt(chosen)))}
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
