import { View } from 'react-native';
import { radius, space } from '../config/tokens.js';
import { paletteStyles } from '../context/appearance.js';
import AppText from './AppText.js';
import Button from './Button.js';
import Icon from './Icon.js';

/** A plain note within a screen. `actions` are the props of its Buttons. */
export default function Banner({
  icon = 'information-circle-outline',
  message,
  actions,
  children,
}) {
  const styles = useStyles();
  return (
    <View role="status" style={styles.banner}>
      <View style={styles.line}>
        <Icon name={icon} size={20} />
        <AppText variant="detail" style={styles.message}>
          {message}
        </AppText>
      </View>
      {children && <View style={styles.extra}>{children}</View>}
      {actions && (
        <View style={styles.actions}>
          {actions.filter(Boolean).map((action) => (
            <Button key={action.label} kind="plain" isSmall {...action} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  banner: {
    backgroundColor: palette.tint,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  line: { flexDirection: 'row', gap: space.small, padding: space.medium },
  message: { flex: 1 },
  extra: { paddingHorizontal: space.medium, paddingBottom: space.gutter },
  actions: { flexDirection: 'row', flexWrap: 'wrap', marginTop: -space.medium, paddingLeft: 28 },
}));
