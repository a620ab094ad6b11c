import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../config/tokens.js';
import { usePalette } from '../context/appearance.js';

/** A slider in our colours. `onDrag` follows the thumb, and `onChange` comes when it is let go. */
export default function Scrubber({
  label,
  valueText,
  value,
  min,
  max,
  step,
  onDrag,
  onChange,
  disabled,
}) {
  const palette = usePalette();
  return (
    <Slider
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(((value - min) / (max - min)) * 100)}
      aria-valuetext={valueText}
      minimumValue={min}
      maximumValue={max}
      step={step}
      value={value}
      disabled={disabled}
      tapToSeek
      minimumTrackTintColor={palette.accent}
      maximumTrackTintColor={palette.outline}
      thumbTintColor={palette.accent}
      style={styles.slider}
      onValueChange={onDrag}
      onSlidingComplete={(chosen) => {
        onDrag(null);
        onChange(chosen);
      }}
    />
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: TOUCH_TARGET },
});
