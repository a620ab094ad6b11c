import { useCallback, useState } from 'react';
import Sortable from 'react-native-sortables';
import { useDispatch } from 'react-redux';
import { useGradualList } from '../../components/useGradualList.js';
import { space } from '../../config/tokens.js';
import { reorderQueue } from '../../store/commands/listening.js';
import QueueRow from './QueueRow.js';

/** The waiting `items`, which can be dragged within the scroll view of `scrollRef`. */
export default function QueueList({ items, scrollRef }) {
  const dispatch = useDispatch();
  const shown = useGradualList(items);
  const [movingId, setMovingId] = useState(null);
  const renderRow = useCallback(
    ({ item }) => (
      <QueueRow item={item} showsMoves={item.id === movingId} onShowMoves={setMovingId} />
    ),
    [movingId],
  );

  return (
    <Sortable.Grid
      data={shown}
      renderItem={renderRow}
      rowGap={space.small}
      customHandle
      overDrag="vertical"
      activeItemScale={1.02}
      dragActivationDelay={0}
      enableActiveItemSnap={false}
      itemEntering={null}
      itemExiting={null}
      scrollableRef={scrollRef}
      onDragEnd={({ key, fromIndex, toIndex }) =>
        fromIndex !== toIndex && dispatch(reorderQueue(key, toIndex))
      }
    />
  );
}
