import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { contentColumn, space } from '../config/tokens.js';

// New rows at the top should push the list down into view, not arrive above it unseen.
const NO_ANCHORING = { disabled: true };

/** A virtualised list in the content column. Every row needs an `id`. */
export default function LongList({ rows, renderRow, header, empty, ...props }) {
  const list = useRef(null);
  useScrollToTop(list);
  return (
    <FlashList
      ref={list}
      data={rows}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
      ListHeaderComponent={
        <View style={[styles.header, header && styles.filledHeader]}>{header}</View>
      }
      ListEmptyComponent={<View style={styles.row}>{empty}</View>}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={NO_ANCHORING}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.large },
  header: { ...contentColumn, gap: space.medium, paddingTop: space.tiny },
  filledHeader: { paddingTop: space.gutter },
  row: { ...contentColumn, paddingTop: space.medium },
});
