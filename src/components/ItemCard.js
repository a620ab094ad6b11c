import { StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET } from '../config/tokens.js';
import { t } from '../i18n/index.js';
import AppText from './AppText.js';
import Button from './Button.js';
import Card from './Card.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';
import { screenReaderActions } from './screenReaderActions.js';
import Tappable from './Tappable.js';

/**
 * A post or article in a list. `status` is `{ icon, label }`. `shortcuts` are `{ label, run }`:
 * screen readers always get them, and `showsShortcuts` draws them as buttons too.
 */
export default function ItemCard({
  item,
  when,
  folderName,
  excerpt,
  siteIcon,
  thumbnail,
  isSelected,
  onSelect,
  length,
  status,
  isPlaying,
  shortcuts,
  showsShortcuts,
  onOpen,
  onPlay,
  onMenu,
}) {
  const { title, siteName } = item;
  const actions = [...shortcuts, { label: t('item.more'), run: onMenu }];
  const labelFor = (action) => t('item.actionOn', { action, title });
  const opening = { ...screenReaderActions(actions), onPress: onOpen, onLongPress: onMenu };
  const selecting = { role: 'checkbox', 'aria-checked': isSelected, onPress: onSelect };
  return (
    <Card role="article" aria-label={title}>
      <Tappable style={styles.body} {...(onSelect ? selecting : opening)}>
        <View style={styles.source}>
          {onSelect ? (
            <Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} size={20} />
          ) : (
            siteIcon
          )}
          <AppText variant="tag" tone="accent" numberOfLines={1} style={styles.fill}>
            {siteName}
          </AppText>
          <AppText variant="caption" tone="faint">
            {when}
          </AppText>
        </View>
        <View style={styles.story}>
          <View style={styles.words}>
            <AppText variant="strong" tone={item.isHeard ? 'faint' : 'text'} numberOfLines={3}>
              {title}
            </AppText>
            {Boolean(excerpt) && (
              <AppText variant="detail" tone="secondary" numberOfLines={2}>
                {excerpt}
              </AppText>
            )}
          </View>
          {thumbnail}
        </View>
      </Tappable>
      <View style={styles.footer}>
        <View style={styles.facts}>
          {onPlay && (
            <Button
              kind="plain"
              isSmall
              icon={isPlaying ? 'pause' : 'play'}
              label={length}
              aria-label={labelFor(t(isPlaying ? 'player.pause' : 'player.play'))}
              onPress={onPlay}
            />
          )}
          {[status, folderName && { icon: 'folder-outline', label: folderName }]
            .filter(Boolean)
            .map(({ icon, label }) => (
              <View key={icon} style={styles.status}>
                <Icon name={icon} size={15} tone="faint" />
                <AppText variant="caption" tone="faint" style={styles.shrink}>
                  {label}
                </AppText>
              </View>
            ))}
          <View style={styles.shortcuts}>
            {showsShortcuts &&
              shortcuts.map(({ label, run }) => (
                <Button
                  key={label}
                  kind="plain"
                  isSmall
                  label={label}
                  aria-label={labelFor(label)}
                  onPress={run}
                />
              ))}
          </View>
        </View>
        <IconButton
          icon="ellipsis-horizontal"
          size={20}
          tone="faint"
          label={labelFor(t('item.more'))}
          onPress={onMenu}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.tiny, paddingHorizontal: space.gutter, paddingTop: 14 },
  source: { flexDirection: 'row', alignItems: 'center', gap: space.small, minHeight: 22 },
  story: { flexDirection: 'row', gap: space.medium },
  words: { flex: 1, gap: space.tiny },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  footer: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: space.tiny,
    paddingBottom: 2,
  },
  facts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  status: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.tiny,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.medium,
  },
  shortcuts: { flexDirection: 'row', marginLeft: 'auto' },
});
