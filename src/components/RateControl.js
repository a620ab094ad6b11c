import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RATE } from '../config/limits.js';
import { t } from '../i18n/index.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';
import LabelledSlider from './LabelledSlider.js';

export default function RateControl({ rate, isCompact, onChange, style }) {
  const [dragged, setDragged] = useState(null);
  const shown = t('player.rate', { rate: Number((dragged ?? rate).toFixed(2)) });
  return (
    <View style={[styles.control, style]}>
      <AppText
        variant="label"
        tone="secondary"
        aria-live="polite"
        style={[styles.value, isCompact && styles.compact]}
      >
        {isCompact ? shown : t('player.speedIs', { rate: shown })}
      </AppText>
      <IconButton
        icon="remove"
        label={t('player.slower')}
        disabled={rate <= RATE.min}
        onPress={() => onChange(rate - RATE.step)}
      />
      <LabelledSlider
        {...RATE}
        label={t('player.speed')}
        valueText={shown}
        value={rate}
        onDrag={setDragged}
        onChange={onChange}
      />
      <IconButton
        icon="add"
        label={t('player.faster')}
        disabled={rate >= RATE.max}
        onPress={() => onChange(rate + RATE.step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 86, fontVariant: ['tabular-nums'] },
  compact: { minWidth: 48, textAlign: 'right' },
});
