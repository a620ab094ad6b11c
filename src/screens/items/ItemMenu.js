import { useSelector } from 'react-redux';
import Row from '../../components/Row.js';
import RowGroup from '../../components/RowGroup.js';
import Sheet from '../../components/Sheet.js';
import { isSnoozed } from '../../rules/listenState.js';
import { selectPlayingItem } from '../../store/playback.js';
import { selectNow } from '../../store/shell.js';
import { hasOriginal, mayPlay } from './describeItem.js';
import { useItemActions } from './useItemActions.js';

export default function ItemMenu({ item, onClose }) {
  const now = useSelector(selectNow);
  const playing = useSelector(selectPlayingItem);
  const actions = useItemActions(item);
  const isPost = item.kind === 'post';
  const isHeard = item.listenState === 'heard';
  const isDropped = item.listenState === 'dropped';

  const offered = {
    playNext: playing?.id !== item.id && mayPlay(item, true),
    save: !item.isSaved,
    pass: isPost,
    move: !isPost,
    snooze: !isHeard && !isDropped && !isSnoozed(item, now),
    endSnooze: isSnoozed(item, now),
    markHeard: !isHeard,
    markUnheard: isHeard,
    drop: !isPost && !isDropped,
    undrop: isDropped,
    openOriginal: hasOriginal(item),
    delete: !isPost,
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
