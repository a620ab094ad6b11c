import { useEffect } from 'react';
import { BackHandler, Platform, Pressable, StyleSheet, View } from 'react-native';
import { usePalette } from '../context/appearance.js';
import { usePageWidth } from '../context/layout.js';

/** Dims the app behind a sheet or dialog. A tap outside, or the system's Back, closes it. */
export default function Scrim({ label, onClose, children }) {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <View
      role="dialog"
      collapsable={false}
      aria-modal
      accessibilityViewIsModal
      aria-label={label}
      style={StyleSheet.absoluteFill}
      onAccessibilityEscape={onClose}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        style={[StyleSheet.absoluteFill, { backgroundColor: usePalette().scrim }]}
        onPress={onClose}
      />
      <View style={[styles.page, { width: usePageWidth() }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, pointerEvents: 'box-none' },
});
