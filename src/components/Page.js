import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../config/tokens.js';
import { paletteStyles } from '../context/appearance.js';
import { t } from '../i18n/index.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';

/** A screen's ground and top bar. `actions` are the props of the IconButtons at the right. */
export default function Page({ title, onBack, onClose, actions = [], children, style, ...props }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isInner = Boolean(onBack ?? onClose);
  return (
    <View style={[styles.page, style]} {...props}>
      <View style={[styles.bar, isInner && styles.innerBar, { paddingTop: top + space.small }]}>
        {onBack && (
          <IconButton icon="chevron-back" size={26} label={t('common.back')} onPress={onBack} />
        )}
        {onClose && (
          <IconButton icon="close" size={26} label={t('common.close')} onPress={onClose} />
        )}
        <View style={styles.title}>
          {title && (
            <AppText
              role="heading"
              variant={isInner ? 'section' : 'header'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {title}
            </AppText>
          )}
        </View>
        {actions.filter(Boolean).map((action) => (
          <IconButton key={action.caption} {...action} />
        ))}
      </View>
      {children}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.ground },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    padding: space.small,
    paddingLeft: space.gutter,
    backgroundColor: palette.card,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
  innerBar: { paddingLeft: space.tiny },
  title: { flex: 1, minHeight: 48, justifyContent: 'center' },
}));
