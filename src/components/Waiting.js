import { StyleSheet, View } from 'react-native';
import { space } from '../config/tokens.js';
import AppText from './AppText.js';
import Spinner from './Spinner.js';

export default function Waiting({ message }) {
  return (
    <View style={styles.waiting}>
      <Spinner />
      {message && (
        <AppText variant="detail" tone="secondary" isCentred>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  waiting: { alignItems: 'center', gap: space.medium, padding: space.large },
});
