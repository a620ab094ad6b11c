import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import IconButton from '../../components/IconButton.js';
import { contentColumn, space } from '../../config/tokens.js';
import { paletteStyles } from '../../context/appearance.js';
import { t } from '../../i18n/index.js';
import { download } from '../../store/commands/downloads.js';
import { playLast } from '../../store/commands/listening.js';
import { deleteItems, markHeard, markUnheard } from '../../store/commands/status.js';
import { overlayOpened } from '../../store/shell.js';

/** What can be done to the chosen `items` all at once. */
export default function SelectionBar({ items, onDone }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const ids = items.map(({ id }) => id);
  const isAllHeard = items.length > 0 && items.every(({ isHeard }) => isHeard);
  const actions = [
    ['folder-outline', 'item.move', 'item.move', overlayOpened('move', { items })],
    ['list', 'player.queue', 'item.playLast', playLast(ids)],
    ['cloud-download-outline', 'download.short', 'download.title', download(ids)],
    isAllHeard
      ? ['ellipse-outline', 'library.unheard', 'item.markUnheard', markUnheard(ids)]
      : ['checkmark-circle-outline', 'item.heard', 'item.markHeard', markHeard(ids)],
    ['trash-outline', 'item.delete', 'item.delete', deleteItems(ids)],
  ];

  const choose = (action) => () => {
    onDone();
    dispatch(action);
  };

  return (
    <View role="toolbar" aria-label={t('library.selection')} style={styles.bar}>
      <View style={[contentColumn, styles.row]}>
        <AppText variant="label" aria-live="polite">
          {t('library.selected', { size: items.length })}
        </AppText>
        <Button kind="plain" isSmall label={t('common.cancel')} onPress={onDone} />
      </View>
      <View style={[contentColumn, styles.row]}>
        {actions.map(([icon, caption, label, action]) => (
          <IconButton
            key={icon}
            icon={icon}
            caption={t(caption)}
            label={t(label)}
            disabled={items.length === 0}
            onPress={choose(action)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  bar: {
    paddingBottom: space.small,
    backgroundColor: palette.tint,
    borderBottomWidth: 1,
    borderBottomColor: palette.outline,
  },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
