import { ScrollView, StyleSheet } from 'react-native';
import { contentColumn, space } from '../config/tokens.js';

/** A screen's scrolling content, in a column that stays readable on a tablet. */
export default function Column({ style, ...props }) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={[styles.column, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  column: {
    ...contentColumn,
    gap: space.gutter,
    paddingTop: space.gutter,
    paddingBottom: space.margin,
  },
});
