import { StyleSheet } from 'react-native';
import { space } from '../config/tokens.js';
import AppText from './AppText.js';

export default function SectionTitle({ style, children }) {
  return (
    <AppText
      role="heading"
      aria-level={2}
      variant="label"
      tone="secondary"
      style={[styles.title, style]}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: {
    textTransform: 'uppercase',
    letterSpacing: 0.5,
    marginTop: space.small,
    marginHorizontal: space.tiny,
  },
});
