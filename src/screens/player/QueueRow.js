import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import IconButton from '../../components/IconButton.js';
import Row from '../../components/Row.js';
import { screenReaderActions } from '../../components/screenReaderActions.js';
import { space } from '../../config/tokens.js';
import { t } from '../../i18n/index.js';
import { playItem, removeFromQueue, reorderQueue } from '../../store/commands/listening.js';
import { selectRate } from '../../store/prefs.js';
import { selectIsOnline, selectNow } from '../../store/shell.js';
import { describeLength, describeStatus, isUnmeasured } from '../items/describeItem.js';

/** Its handle drags it. Pressing the handle offers the same moves as buttons. */
export default function QueueRow({ item, showsMoves, onShowMoves }) {
  const dispatch = useDispatch();
  const { id, title, siteName } = item;
  const rate = useSelector(selectRate);
  const status = describeStatus(item, {
    now: useSelector(selectNow),
    isOnline: useSelector(selectIsOnline),
  });
  const index = useSelector(({ playback }) =>
    playback.upNext.findIndex((entry) => entry.id === id),
  );
  const moves = Object.entries({
    moveFirst: 0,
    moveUp: Math.max(0, index - 1),
    moveDown: index + 1,
  }).map(([name, to]) => ({
    label: t(`player.${name}`),
    run: () => dispatch(reorderQueue(id, to)),
  }));

  return (
    <Card>
      <Row
        title={title}
        detail={[siteName, !isUnmeasured(item) && describeLength(item, rate), status?.label]
          .filter(Boolean)
          .join(' · ')}
        lines={2}
        control={
          <View style={styles.buttons}>
            <IconButton
              icon="close-circle-outline"
              tone="faint"
              label={t('player.remove', item)}
              onPress={() => dispatch(removeFromQueue(id))}
            />
            <Sortable.Handle>
              <IconButton
                icon="reorder-three"
                tone="faint"
                label={t('player.reorder', item)}
                aria-expanded={showsMoves}
                onPress={() => onShowMoves(showsMoves ? null : id)}
              />
            </Sortable.Handle>
          </View>
        }
        {...screenReaderActions(moves)}
        onPress={() => dispatch(playItem(id))}
      />
      {showsMoves && (
        <View style={[styles.buttons, styles.moves]}>
          {moves.map(({ label, run }) => (
            <Button key={label} kind="plain" isSmall label={label} onPress={run} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
  moves: { flexWrap: 'wrap', paddingHorizontal: space.tiny },
});
