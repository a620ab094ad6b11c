import { radius, space } from '../config/tokens.js';
import { paletteStyles } from '../context/appearance.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Spinner from './Spinner.js';
import Tappable from './Tappable.js';

const TONES = { primary: 'onAccent', tinted: 'accent', plain: 'accent', danger: 'onAccent' };

export default function Button({
  label,
  icon,
  kind = 'primary',
  isSmall,
  isBusy,
  disabled,
  style,
  ...props
}) {
  const styles = useStyles();
  const tone = TONES[kind];
  return (
    <Tappable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, isSmall ? styles.small : styles.regular, styles[kind], style]}
      {...props}
    >
      {isBusy ? (
        <Spinner tone={tone} />
      ) : (
        icon && <Icon name={icon} size={isSmall ? 16 : 20} tone={tone} />
      )}
      <AppText variant={isSmall ? 'label' : 'strong'} tone={tone} isCentred style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const useStyles = paletteStyles((palette) => ({
  button: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.card },
  regular: {
    minHeight: 50,
    gap: space.small,
    paddingHorizontal: space.gutter,
    paddingVertical: space.small,
  },
  small: { gap: 6, paddingHorizontal: space.medium },
  primary: { backgroundColor: palette.accent },
  tinted: { backgroundColor: palette.tint, borderWidth: 1, borderColor: palette.outline },
  danger: { backgroundColor: palette.danger },
  label: { flexShrink: 1 },
}));
