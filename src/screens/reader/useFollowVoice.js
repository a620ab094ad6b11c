import { useCallback, useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { SECOND } from '../../config/time.js';
import { openingPosition } from '../../rules/heard.js';
import { keepReadingPlace, keepScreenAwake } from '../../store/commands/reading.js';
import { selectIsSpeaking } from '../../store/playback.js';
import { readerChanged, selectReader } from '../../store/reader.js';
import { blockIndexAt, fractionOfWindow, offsetAtTop, scrollToText } from './scrolling.js';

// Fractions of the window's height: a word is left alone above LOWEST, or brought up to RESTING.
const HIGHEST = 0.04;
const RESTING = 0.2;
const LOWEST = 0.75;
const STORE_AFTER = 0.3 * SECOND;

/** Props for a list of `blocks` that scrolls after the voice, until the listener scrolls away from it. */
export function useFollowVoice(item, content, blocks) {
  const { id, revision } = item;
  const dispatch = useDispatch();
  const store = useStore();
  const mayGlide = !useReducedMotion();
  const isSpeaking = useSelector((state) => selectIsSpeaking(state, id));
  const isAway = useSelector((state) => selectReader(state, id).scrolledTo !== null);
  const jump = useSelector((state) => selectReader(state, id).jump);
  const [opening] = useState(() => findOpening(store.getState(), item, content));
  const [isLoaded, setIsLoaded] = useState(false);
  const list = useRef(null);
  const isByHand = useRef(false);
  const cancelScroll = useRef(null);
  const storing = useRef(null);

  const scrollTo = useCallback(
    (target) => {
      cancelScroll.current?.();
      isByHand.current = false;
      cancelScroll.current = scrollToText(list.current, blocks, target);
    },
    [blocks],
  );
  useEffect(() => () => cancelScroll.current?.(), [blocks]);

  useEffect(() => {
    if (isLoaded && opening.offset > 0) scrollTo(opening);
  }, [isLoaded, opening, scrollTo]);

  useEffect(() => {
    if (isLoaded && jump && jump !== opening.jump)
      scrollTo({ offset: jump.start, fraction: jump.start > 0 ? RESTING : 1 });
  }, [isLoaded, opening, jump, scrollTo]);

  useEffect(() => {
    if (!isLoaded || isAway) return;
    let followed = isSpeaking ? null : spokenWord(store.getState(), id);
    function follow() {
      const word = spokenWord(store.getState(), id);
      if (!word || word === followed) return;
      followed = word;
      const fraction = fractionOfWindow(list.current, blocks, word.start);
      if (fraction > HIGHEST && fraction < LOWEST) return;
      scrollTo({ offset: word.start, fraction: RESTING, mayGlide });
    }
    follow();
    return store.subscribe(follow);
  }, [store, id, isLoaded, isAway, isSpeaking, blocks, mayGlide, scrollTo]);

  const isFollowing = isSpeaking && !isAway;
  useEffect(() => {
    if (!isFollowing) return;
    dispatch(keepScreenAwake(true));
    return () => void dispatch(keepScreenAwake(false));
  }, [dispatch, isFollowing]);

  function onScroll() {
    if (!isByHand.current) return;
    const word = isSpeaking && spokenWord(store.getState(), id);
    const fraction = word && fractionOfWindow(list.current, blocks, word.start);
    const isWithVoice = fraction > HIGHEST && fraction < LOWEST;
    const top = offsetAtTop(list.current, blocks);
    dispatch(readerChanged({ id, scrolledTo: isWithVoice ? null : top }));
    clearTimeout(storing.current);
    if (!isSpeaking)
      storing.current = setTimeout(
        () => dispatch(keepReadingPlace({ id, revision }, top)),
        STORE_AFTER,
      );
  }

  // The page must not move under a finger.
  const holdStill = () => cancelScroll.current?.();

  function takeInHand() {
    isByHand.current = true;
    holdStill();
  }

  return {
    ref: list,
    initialScrollIndex: opening.offset > 0 ? blockIndexAt(blocks, opening.offset) : null,
    onScroll,
    onTouchStart: holdStill,
    onPointerDown: holdStill,
    onScrollBeginDrag: takeInHand,
    onTouchMove: takeInHand,
    onWheel: takeInHand,
    onKeyDown: takeInHand,
    onLoad: () => setIsLoaded(true),
  };
}

const spokenWord = ({ playback }, id) => (playback.item?.id === id ? playback.word : null);

function findOpening(state, item, content) {
  const { id, scrolledTo, jump } = selectReader(state, item.id);
  const isWithVoice = selectIsSpeaking(state, item.id) || Boolean(spokenWord(state, id));
  const top =
    scrolledTo ?? (!isWithVoice && item.readingPosition > 0 ? item.readingPosition : null);
  if (top !== null) return { offset: top, fraction: 0, jump };
  const { progress } = state.playback;
  const word = progress > 0 && spokenWord(state, item.id);
  return { offset: word ? word.start : openingPosition(item, content), fraction: RESTING, jump };
}
