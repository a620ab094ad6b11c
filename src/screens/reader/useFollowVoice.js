import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { resumePosition } from '../../rules/heard.js';
import { readerScrolled } from '../../store/shell.js';
import { scrollToText, fractionOfWindow } from './scrolling.js';

// Fractions of the window's height: a sentence is left alone above LOWEST, or brought up to RESTING.
const RESTING = 0.2;
const LOWEST = 0.8;

/** Scrolls a list of paragraphs after the voice, until the listener scrolls away from it. */
export function useFollowVoice(item, paragraphs) {
  const dispatch = useDispatch();
  const store = useStore();
  const mayGlide = !useReducedMotion();
  const sentence = useSelector(({ playback }) =>
    playback.item?.id === item.id ? playback.sentence : null,
  );
  // Turning or folding the phone builds the list anew, so the store keeps where it was scrolled to.
  const isAway = useSelector(({ shell }) => shell.scrolledTo?.id === item.id);
  const [openAt] = useState(() =>
    isAway ? store.getState().shell.scrolledTo.offset : sentence ? 0 : resumePosition(item),
  );
  const [isLoaded, setIsLoaded] = useState(false);
  const list = useRef(null);
  const isByHand = useRef(false);

  useEffect(() => {
    if (isLoaded && openAt > 0)
      return scrollToText(list.current, paragraphs, { offset: openAt, fraction: 0 });
  }, [isLoaded, openAt, paragraphs]);

  useEffect(() => {
    if (!isLoaded || !sentence || isAway) return;
    const fractionOf = (offset) => fractionOfWindow(list.current, paragraphs, offset);
    if (fractionOf(sentence.start) > 0 && fractionOf(sentence.end) < LOWEST) return;
    isByHand.current = false;
    return scrollToText(list.current, paragraphs, {
      offset: sentence.start,
      fraction: RESTING,
      mayGlide,
    });
  }, [isLoaded, sentence, isAway, paragraphs, mayGlide]);

  function onScroll() {
    if (!isByHand.current) return;
    const fractionOf = (offset) => fractionOfWindow(list.current, paragraphs, offset);
    const isInView = sentence && fractionOf(sentence.end) > 0 && fractionOf(sentence.start) < 1;
    const isWellInView =
      isInView && fractionOf(sentence.start) > 0 && fractionOf(sentence.end) < LOWEST;
    const top = paragraphs[list.current.getFirstVisibleIndex()]?.start ?? 0;
    dispatch(
      readerScrolled((isAway ? isWellInView : isInView) ? null : { id: item.id, offset: top }),
    );
  }

  const takeInHand = () => (isByHand.current = true);
  return {
    listProps: {
      ref: list,
      onScroll,
      onScrollBeginDrag: takeInHand,
      onTouchMove: takeInHand,
      onWheel: takeInHand,
      onLoad: () => setIsLoaded(true),
    },
    isAway: isAway && Boolean(sentence),
    comeBack: () => dispatch(readerScrolled(null)),
  };
}
