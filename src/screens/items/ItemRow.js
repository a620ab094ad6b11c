import { memo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import ItemCard from '../../components/ItemCard.js';
import SwipeActions from '../../components/SwipeActions.js';
import { pausePlayback, playItem } from '../../store/commands/listening.js';
import { selectIsSpeaking } from '../../store/playback.js';
import { selectRate } from '../../store/prefs.js';
import { overlayOpened, readerOpened, selectIsOnline, selectNow } from '../../store/shell.js';
import { describeLength, describeStatus, mayPlay } from './describeItem.js';
import { useItemActions } from './useItemActions.js';

function ItemRow({ item, when, isPick }) {
  const dispatch = useDispatch();
  const rate = useSelector(selectRate);
  const now = useSelector(selectNow);
  const isOnline = useSelector(selectIsOnline);
  const isPlaying = useSelector((state) => selectIsSpeaking(state, item.id));
  const actions = useItemActions(item);

  const card = (
    <ItemCard
      item={item}
      when={when}
      length={describeLength(item, rate)}
      status={describeStatus(item, { now, isOnline })}
      isPlaying={isPlaying}
      shortcuts={shortcutNames(item, isPick).map((name) => actions[name])}
      showsShortcuts={isPick && item.listenState !== 'heard'}
      onOpen={() => dispatch(readerOpened(item.id))}
      onPlay={
        mayPlay(item, isOnline) && (() => dispatch(isPlaying ? pausePlayback() : playItem(item.id)))
      }
      onMenu={() => dispatch(overlayOpened('itemMenu', { item }))}
    />
  );
  if (item.kind !== 'post') return card;
  return (
    <SwipeActions toRight={actions.save} toLeft={actions.pass}>
      {card}
    </SwipeActions>
  );
}

function shortcutNames(item, isPick) {
  if (isPick) return ['snooze', 'drop'];
  return item.kind === 'post' ? ['save', 'pass'] : ['move', 'snooze', 'delete'];
}

export default memo(ItemRow);
