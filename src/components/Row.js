import { StyleSheet, View } from 'react-native';
import { space } from '../config/tokens.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import IconTile from './IconTile.js';
import Tappable from './Tappable.js';

/**
 * A titled line in a list or menu. `mark` is an icon or element at the right that belongs to the
 * row's own press, and `control` is a separate control beside it.
 */
export default function Row({ icon, title, detail, tone, lines, mark, control, ...press }) {
  const Body = press.onPress ? Tappable : View;
  return (
    <View style={styles.row}>
      <Body style={[styles.body, control && styles.beforeControl]} {...press}>
        {typeof icon === 'string' ? <IconTile name={icon} tone={tone} /> : icon}
        <View style={styles.words}>
          <AppText tone={tone} numberOfLines={lines}>
            {title}
          </AppText>
          {Boolean(detail) && (
            <AppText variant="detail" tone="secondary" numberOfLines={lines}>
              {detail}
            </AppText>
          )}
        </View>
        {typeof mark === 'string' ? <Icon name={mark} size={20} /> : mark}
      </Body>
      {control && <View style={styles.control}>{control}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    minHeight: 52,
    paddingHorizontal: space.gutter,
    paddingVertical: 10,
  },
  beforeControl: { paddingRight: space.small },
  words: { flex: 1 },
  control: { padding: space.small, paddingLeft: 0 },
});
