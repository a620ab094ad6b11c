import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import FoundLine from '../../components/FoundLine.js';
import ItemCard from '../../components/ItemCard.js';
import SwipeActions from '../../components/SwipeActions.js';
import { isTitleBorrowed } from '../../rules/narration.js';
import { pausePlayback, playItem } from '../../store/commands/listening.js';
import { selectIsSpeaking } from '../../store/playback.js';
import { selectRate } from '../../store/prefs.js';
import { overlayOpened, selectHasNetwork, selectIsOnline, selectNow } from '../../store/shell.js';
import SiteIcon from '../pictures/SiteIcon.js';
import Thumbnail from '../pictures/Thumbnail.js';
import { describeLength, describeStatus, mayPlay, siteAddressOf } from './describeItem.js';
import { useItemActions } from './useItemActions.js';

const SHORTCUTS = {
  books: ['snooze', 'drop'],
  picks: ['snooze', 'drop'],
  posts: ['save', 'pass'],
  saves: ['move', 'snooze', 'delete'],
};

/** `list` says what the row is among: books, picks, posts or saves. */
function ItemRow({ item, list, when, folderName, isSelected, onSelect }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const rate = useSelector(selectRate);
  const now = useSelector(selectNow);
  const isOnline = useSelector(selectIsOnline);
  const hasNetwork = useSelector(selectHasNetwork);
  const isPlaying = useSelector((state) => selectIsSpeaking(state, item.id));
  const actions = useItemActions(item);

  const card = (
    <ItemCard
      item={item}
      when={when}
      folderName={folderName}
      excerpt={
        item.line ? (
          <FoundLine line={item.line} />
        ) : (
          (list === 'posts' || list === 'saves') && !isTitleBorrowed(item) && item.excerpt
        )
      }
      siteIcon={<SiteIcon url={siteAddressOf(item)} name={item.siteName} size={18} />}
      thumbnail={item.image && <Thumbnail item={item} size={72} />}
      isSelected={isSelected}
      onSelect={onSelect && (() => onSelect(item))}
      length={describeLength(item, rate)}
      status={describeStatus(item, { now, isOnline, isPost: list === 'posts' })}
      isPlaying={isPlaying}
      shortcuts={SHORTCUTS[list].map((name) => actions[name])}
      showsShortcuts={list === 'picks' && !item.isHeard}
      onOpen={() => navigation.navigate('Reader', { id: item.id })}
      onPlay={
        mayPlay(item, hasNetwork) &&
        (() => dispatch(isPlaying ? pausePlayback() : playItem(item.id)))
      }
      onMenu={() => dispatch(overlayOpened('itemMenu', { item }))}
    />
  );
  if (list !== 'posts') return card;
  return (
    <SwipeActions toRight={actions.save} toLeft={actions.pass}>
      {card}
    </SwipeActions>
  );
}

export default memo(ItemRow);
