import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { radius, space, TOUCH_TARGET, typeScale } from '../config/tokens.js';
import { paletteStyles, usePalette } from '../context/appearance.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

// A pasted text keeps its paragraphs, and Return still submits.
const LINE_BREAKS = { multiline: true, submitBehavior: 'blurAndSubmit', blurOnSubmit: true };

/** With an `icon`, the label is for screen readers only. `control` sits inside, at the right. */
export default function TextField({ label, icon, control, error, keepsLineBreaks, ...props }) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!icon && (
        <AppText variant="label" tone="secondary">
          {label}
        </AppText>
      )}
      <View style={[styles.box, isFocused && styles.focused, error && styles.invalid]}>
        {icon && <Icon name={icon} size={18} tone="faint" />}
        <TextInput
          aria-label={label}
          autoCorrect={false}
          placeholderTextColor={usePalette().dimmed}
          maxFontSizeMultiplier={2}
          style={[styles.input, keepsLineBreaks && styles.oneLine]}
          {...(keepsLineBreaks && LINE_BREAKS)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...props}
        />
        {control}
      </View>
      {error && (
        <AppText role="alert" variant="detail" tone="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    paddingLeft: space.medium,
    backgroundColor: palette.card,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  focused: { borderColor: palette.accent },
  invalid: { borderColor: palette.danger },
  oneLine: {
    height: TOUCH_TARGET,
    paddingVertical: 0,
    lineHeight: TOUCH_TARGET,
    overflow: 'hidden',
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    fontSize: typeScale.body.fontSize,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
