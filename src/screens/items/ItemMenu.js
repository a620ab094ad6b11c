import { useSelector } from 'react-redux';
import Row from '../../components/Row.js';
import RowGroup from '../../components/RowGroup.js';
import Sheet from '../../components/Sheet.js';
import { isInLatest, isSaved, isSnoozed } from '../../rules/status.js';
import { selectPlayingItem } from '../../store/playback.js';
import { selectNow } from '../../store/shell.js';
import { hasOriginal, mayPlay } from './describeItem.js';
import { useItemActions } from './useItemActions.js';

export default function ItemMenu({ item, onClose }) {
  const now = useSelector(selectNow);
  const playing = useSelector(selectPlayingItem);
  const actions = useItemActions(item);
  const { isHeard, isDropped } = item;
  const isInLibrary = isSaved(item);
  const mayQueue = playing?.id !== item.id && mayPlay(item, true);

  const offered = {
    playNext: mayQueue,
    playLast: mayQueue,
    save: !isInLibrary,
    pass: isInLatest(item, now),
    move: isInLibrary,
    snooze: !isHeard && !isDropped && !isSnoozed(item, now),
    endSnooze: isSnoozed(item, now),
    markHeard: !isHeard,
    markUnheard: isHeard,
    drop: isInLibrary && !isDropped,
    undrop: isDropped,
    share: Boolean(item.url),
    rename: isInLibrary,
    fetchAgain: Boolean(item.url),
    openOriginal: hasOriginal(item),
    delete: isInLibrary,
  };
  const shown = Object.keys(offered).filter((name) => offered[name]);

  return (
    <Sheet title={item.title} onClose={onClose}>
      <RowGroup>
        {shown.map((name) => {
          const { icon, label, tone, run } = actions[name];
          const choose = () => {
            onClose();
            run();
          };
          return <Row key={name} icon={icon} title={label} tone={tone} onPress={choose} />;
        })}
      </RowGroup>
    </Sheet>
  );
}
