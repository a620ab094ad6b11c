import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Row from '../../components/Row.js';
import RowGroup from '../../components/RowGroup.js';
import Sheet from '../../components/Sheet.js';
import { space } from '../../config/tokens.js';
import { t } from '../../i18n/index.js';
import { minutesLeft } from '../../rules/heard.js';
import { download } from '../../store/commands/downloads.js';
import { clearQueue } from '../../store/commands/listening.js';
import { selectPlayingItem } from '../../store/playback.js';
import { selectRate } from '../../store/prefs.js';
import { useItemsQuery } from '../../store/queries.js';
import { isUnmeasured } from '../items/describeItem.js';
import DownloadStatus from '../library/DownloadStatus.js';
import QueueList from './QueueList.js';

const idsOf = (list) => list.map(({ id }) => id);

export default function UpNextSheet({ onClose }) {
  const dispatch = useDispatch();
  const scrollRef = useAnimatedRef();
  const playing = useSelector(selectPlayingItem);
  const upNext = useUpNext();

  return (
    <Sheet title={t('player.upNext')} isTall scrollRef={scrollRef} onClose={onClose}>
      {playing && (
        <RowGroup>
          <Row icon="headset" title={playing.title} detail={playing.siteName} lines={2} />
          <View style={styles.tools}>
            <QueueLength upNext={upNext ?? []} />
            <Button
              kind="plain"
              isSmall
              label={t('download.short')}
              aria-label={t('download.title')}
              onPress={() => dispatch(download(idsOf([playing, ...upNext])))}
            />
            <Button
              kind="plain"
              isSmall
              label={t('player.clear')}
              onPress={() => dispatch(clearQueue()).then(onClose)}
            />
          </View>
        </RowGroup>
      )}
      <DownloadStatus />
      {upNext && (
        <View role="group" aria-label={t('player.queue')}>
          {upNext.length === 0 ? (
            <RowGroup>
              <Row title={t('player.queueEmpty')} detail={t('player.queueEmptyDetail')} />
            </RowGroup>
          ) : (
            <QueueList items={upNext} scrollRef={scrollRef} />
          )}
        </View>
      )}
    </Sheet>
  );
}

// Asked for in a fixed order, so that a new order needs no new query.
function useUpNext() {
  const entries = useSelector(({ playback }) => playback.upNext);
  const { data: items } = useItemsQuery(idsOf(entries).sort());
  return useMemo(
    () => items && entries.flatMap(({ id }) => items.find((item) => item.id === id) ?? []),
    [entries, items],
  );
}

function QueueLength({ upNext }) {
  const rate = useSelector(selectRate);
  const first = useSelector(({ playback: { item, position, progress } }) =>
    item && !isUnmeasured(item) ? minutesLeft({ ...item, position, progress }, rate) : null,
  );
  const measured = upNext.filter((item) => !isUnmeasured(item));
  const minutes = measured.reduce((sum, item) => sum + minutesLeft(item, rate), first ?? 0);
  const isExact = first !== null && measured.length === upNext.length;
  return (
    <AppText variant="detail" tone="secondary" style={styles.length}>
      {minutes > 0 && t(isExact ? 'player.queueLength' : 'player.queueAtLeast', { minutes })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.gutter,
    paddingRight: space.tiny,
  },
  length: { flex: 1 },
});
