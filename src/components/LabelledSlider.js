import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from '../config/tokens.js';
import { usePalette } from '../context/appearance.js';

const NUDGES = { increment: 1, decrement: -1 };
const ACTIONS = Object.keys(NUDGES).map((name) => ({ name }));
const NUDGES_END_TO_END = 20;

/** A slider in our colours. `onDrag` follows the thumb, and `onChange` comes when it is let go. */
export default function LabelledSlider({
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

  function nudge({ nativeEvent }) {
    const distance = NUDGES[nativeEvent.actionName] * (step ?? (max - min) / NUDGES_END_TO_END);
    onChange(Math.min(max, Math.max(min, value + distance)));
  }

  // Screen readers get the wrapper: the native slider reports no change that wasn't a drag.
  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-disabled={disabled}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(((value - min) / (max - min)) * 100)}
      aria-valuetext={valueText}
      accessibilityActions={ACTIONS}
      style={styles.fill}
      onAccessibilityAction={nudge}
    >
      <View aria-hidden>
        <Slider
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
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  slider: { minHeight: TOUCH_TARGET },
});
