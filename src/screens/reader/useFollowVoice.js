import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { readerScrolled } from '../../store/shell.js';

// Shares of the window's height: a sentence is left alone above LOWEST, or brought up to RESTING.
const RESTING = 0.2;
const LOWEST = 0.8;
const SCROLL_SETTLES_AFTER = 350;

/** Scrolls a list of paragraphs after the voice, until the listener scrolls away from it. */
export function useFollowVoice(item, paragraphs) {
  const dispatch = useDispatch();
  const store = useStore();
  const isMotionReduced = useReducedMotion();
  const sentence = useSelector(({ playback }) =>
    playback.item?.id === item.id ? playback.sentence : null,
  );
  const list = useRef(null);
  const ownScrolls = useRef(0);
  // Folding the phone builds the reader anew, so where it was scrolled to is kept in the store.
  const [openedAt] = useState(() => store.getState().shell.reader.scrolledTo);
  const [isAway, setIsAway] = useState(openedAt !== null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [width, setWidth] = useState(0);

  /** The paragraph that holds an offset, how far down it that is, and the same within the window. */
  function locate(offset) {
    const index = Math.max(
      0,
      paragraphs.findLastIndex(({ start }) => start <= offset),
    );
    const { start, end } = paragraphs[index];
    const { y, height } = list.current.getLayout(index);
    const depth = ((offset - start) / (end - start)) * height;
    const top = list.current.getAbsoluteLastScrollOffset() - list.current.getFirstItemOffset();
    return { index, depth, share: (y + depth - top) / list.current.getWindowSize().height };
  }

  async function scrollTo(offset, resting) {
    ownScrolls.current += 1;
    const isNear = Math.abs(locate(offset).share) < 2;
    // A far paragraph has to be drawn before its height is known.
    if (!isNear) await list.current.scrollToIndex({ index: locate(offset).index });
    if (list.current) {
      const { index, depth } = locate(offset);
      const y = list.current.getFirstItemOffset() + list.current.getLayout(index).y + depth;
      const top = Math.max(0, y - resting * list.current.getWindowSize().height);
      list.current.scrollToOffset({ offset: top, animated: isNear && !isMotionReduced });
    }
    setTimeout(() => (ownScrolls.current -= 1), SCROLL_SETTLES_AFTER);
  }

  const keepPlace = useEffectEvent(() => {
    const scrolledTo = store.getState().shell.reader.scrolledTo ?? (sentence ? 0 : item.position);
    if (scrolledTo > 0) scrollTo(scrolledTo, 0);
  });

  const follow = useEffectEvent(() => {
    const isInPlace = locate(sentence.start).share > 0.02 && locate(sentence.end).share < LOWEST;
    if (!isInPlace) scrollTo(sentence.start, RESTING);
  });

  useEffect(() => {
    if (isLoaded) keepPlace();
  }, [isLoaded, width]);

  useEffect(() => {
    if (isLoaded && sentence && !isAway) follow();
  }, [isLoaded, sentence, isAway, width]);

  function onScroll() {
    if (!isLoaded || ownScrolls.current > 0) return;
    const isInView = sentence && locate(sentence.end).share > 0 && locate(sentence.start).share < 1;
    setIsAway(Boolean(sentence) && !isInView);
    const topParagraph = paragraphs[list.current.getFirstVisibleIndex()];
    dispatch(readerScrolled(isInView ? null : (topParagraph?.start ?? 0)));
  }

  function comeBack() {
    setIsAway(false);
    dispatch(readerScrolled(null));
  }

  const listProps = {
    ref: list,
    onScroll,
    onLoad: () => setIsLoaded(true),
    onLayout: ({ nativeEvent }) => setWidth(nativeEvent.layout.width),
  };
  return { listProps, isAway: isAway && Boolean(sentence), comeBack };
}
