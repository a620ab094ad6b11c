import { StyleSheet, View } from 'react-native';
import AppText from './AppText.js';
import IconButton from './IconButton.js';

/** `less` and `more` are the props of its two IconButtons. */
export default function Stepper({ value, less, more }) {
  return (
    <View style={styles.stepper}>
      <IconButton icon="remove" {...less} />
      <AppText variant="strong" isCentred aria-live="polite" style={styles.value}>
        {value}
      </AppText>
      <IconButton icon="add" {...more} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  value: { minWidth: 28, flexShrink: 1 },
});
