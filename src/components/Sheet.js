import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '../config/tokens.js';
import { paletteStyles } from '../context/appearance.js';
import { usePageWidth } from '../context/layout.js';
import { t } from '../i18n/index.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';
import Scrim from './Scrim.js';

const MAX_WIDTH = 560;
const TALL = ['80%'];
const SLIDE = { duration: 220 };

/**
 * As high as its content, or with `isTall` high enough to keep a field above the keyboard. Content
 * with drags of its own gives a `scrollRef`, and then the sheet isn't dragged.
 */
export default function Sheet({ title, isTall, scrollRef, onClose, children }) {
  const Scroller = scrollRef ? Animated.ScrollView : BottomSheetScrollView;
  const styles = useStyles();
  const width = usePageWidth();
  const { height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Scrim label={title} onClose={onClose}>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={SLIDE}
        enablePanDownToClose
        enableContentPanningGesture={!scrollRef}
        enableDynamicSizing={!isTall}
        snapPoints={isTall ? TALL : undefined}
        maxDynamicContentSize={height * 0.85}
        handleComponent={null}
        backgroundComponent={Paper}
        containerStyle={{ marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }}
        onClose={onClose}
      >
        <Scroller ref={scrollRef} keyboardShouldPersistTaps="handled">
          <View style={styles.header}>
            <AppText role="heading" variant="title" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" tone="secondary" label={t('common.close')} onPress={onClose} />
          </View>
          <View style={[styles.content, { paddingBottom: bottom + space.large }]}>{children}</View>
        </Scroller>
      </BottomSheet>
    </Scrim>
  );
}

// The library's own background announces itself to screen readers as a slider.
function Paper({ style }) {
  return <View style={[style, useStyles().paper]} />;
}

const useStyles = paletteStyles((palette) => ({
  paper: {
    backgroundColor: palette.sheet,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.divider,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.medium,
    paddingLeft: 20,
    paddingRight: space.small,
  },
  title: { flex: 1 },
  content: { gap: space.gutter, paddingHorizontal: space.gutter },
}));
