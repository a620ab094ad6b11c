import { StyleSheet } from 'react-native';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Spinner from './Spinner.js';
import Tappable from './Tappable.js';

/** `label` is for screen readers. Without one they get the `caption`, which shows under the icon. */
export default function IconButton({
  icon,
  caption,
  label = caption,
  size,
  tone = 'accent',
  isBusy,
  style,
  ...props
}) {
  return (
    <Tappable aria-label={label} aria-busy={isBusy} style={[styles.button, style]} {...props}>
      {isBusy ? <Spinner style={styles.spinner} /> : <Icon name={icon} size={size} tone={tone} />}
      {caption && (
        <AppText variant="caption" tone="secondary" maxFontSizeMultiplier={1.2}>
          {caption}
        </AppText>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', paddingHorizontal: 4 },
  spinner: { height: 24 },
});
