import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button.js';
import IconButton from '../../components/IconButton.js';
import Row from '../../components/Row.js';
import RowGroup from '../../components/RowGroup.js';
import Sheet from '../../components/Sheet.js';
import { t } from '../../i18n/index.js';
import { playItem, removeFromQueue, clearQueue } from '../../store/commands/listening.js';
import { selectPlayingItem } from '../../store/playback.js';
import { useItemsQuery } from '../../store/queries.js';

export default function UpNextSheet({ onClose }) {
  const dispatch = useDispatch();
  const playing = useSelector(selectPlayingItem);
  const entries = useSelector(({ playback }) => playback.upNext);
  const { data: upNext } = useItemsQuery(entries.map(({ id }) => id));
  const clear = () => dispatch(clearQueue()).then(onClose);
  if (!upNext) return null;

  return (
    <Sheet title={t('player.upNext')} onClose={onClose}>
      {playing && (
        <RowGroup>
          <Row
            icon="headset"
            title={playing.title}
            detail={playing.siteName}
            lines={2}
            control={<Button kind="plain" isSmall label={t('player.clear')} onPress={clear} />}
          />
        </RowGroup>
      )}
      <RowGroup title={t('player.then')} role="group" aria-label={t('player.queue')}>
        {upNext.length === 0 && (
          <Row title={t('player.queueEmpty')} detail={t('player.queueEmptyDetail')} />
        )}
        {upNext.map(({ id, title, siteName }) => (
          <Row
            key={id}
            title={title}
            detail={siteName}
            lines={2}
            control={
              <IconButton
                icon="close-circle-outline"
                tone="faint"
                label={t('player.remove', { title })}
                onPress={() => dispatch(removeFromQueue(id))}
              />
            }
            onPress={() => dispatch(playItem(id))}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
