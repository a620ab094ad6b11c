import { StyleSheet, View } from 'react-native';
import { space } from '../config/tokens.js';
import AppText from './AppText.js';
import Button from './Button.js';
import IconTile from './IconTile.js';

/** `actions` are the props of its Buttons, the main one first. */
export default function EmptyState({ icon, title, message, actions = [] }) {
  return (
    <View style={styles.state}>
      <IconTile name={icon} size={88} isRound />
      <AppText role="heading" variant="section" isCentred style={styles.text}>
        {title}
      </AppText>
      {message && (
        <AppText tone="secondary" isCentred style={styles.text}>
          {message}
        </AppText>
      )}
      {actions.some(Boolean) && (
        <View style={styles.actions}>
          {actions.filter(Boolean).map((action, index) => (
            <Button key={action.label} kind={index === 0 ? 'primary' : 'tinted'} {...action} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: space.medium,
    paddingHorizontal: space.gutter,
    paddingVertical: space.large,
  },
  text: { width: '100%', maxWidth: 380 },
  actions: { width: '100%', maxWidth: 280, gap: space.small, marginTop: space.tiny },
});
