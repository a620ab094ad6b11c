import { View } from 'react-native';
import { radius, space } from '../config/tokens.js';
import { paletteStyles } from '../context/appearance.js';
import { usePageWidth } from '../context/layout.js';
import { t } from '../i18n/index.js';
import AppText from './AppText.js';
import Tappable from './Tappable.js';

export default function Snackbar({ message, onUndo, edge }) {
  const styles = useStyles();
  return (
    <View style={[styles.anchor, edge, { width: usePageWidth() }]}>
      <View role="status" style={styles.bar}>
        <AppText variant="detail" tone="card" numberOfLines={4} style={styles.message}>
          {message}
        </AppText>
        {onUndo && (
          <Tappable style={styles.undo} onPress={onUndo}>
            <AppText variant="strong" tone="card">
              {t('common.undo')}
            </AppText>
          </Tappable>
        )}
      </View>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  anchor: {
    position: 'absolute',
    paddingHorizontal: space.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: 440,
    minHeight: 48,
    backgroundColor: palette.text,
    borderRadius: radius.card,
    boxShadow: palette.shadow,
    pointerEvents: 'box-none',
  },
  message: { flex: 1, paddingHorizontal: space.gutter, marginVertical: space.medium },
  undo: { paddingHorizontal: space.gutter },
}));
