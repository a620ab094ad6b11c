// Positions in a FlashList of blocks, by offset in the text.

const DRAWS_WITHIN = 60;
const MOST_CORRECTIONS = 8;
const CLOSE_ENOUGH = 0.02;

const clamped = (fraction) => Math.max(0, Math.min(1, fraction));

export const blockIndexAt = (blocks, offset) =>
  Math.max(
    0,
    blocks.findLastIndex(({ start }) => start <= offset),
  );

function measure(list, blocks, offset) {
  const index = blockIndexAt(blocks, offset);
  const { start, end } = blocks[index];
  const { y, height } = list.getLayout(index);
  return list.getFirstItemOffset() + y + clamped((offset - start) / (end - start || 1)) * height;
}

/** How far down the window an offset is: 0 at its top and 1 at its bottom. */
export function fractionOfWindow(list, blocks, offset) {
  const below = measure(list, blocks, offset) - list.getAbsoluteLastScrollOffset();
  return below / list.getWindowSize().height;
}

/** The offset at the top of the window, which is 0 while the title is in view. */
export function offsetAtTop(list, blocks) {
  const top = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
  const index = Math.max(0, list.getFirstVisibleIndex());
  const { start, end } = blocks[index];
  const { y, height } = list.getLayout(index);
  return top <= 0 ? 0 : Math.round(start + clamped((top - y) / (height || 1)) * (end - start));
}

/** Brings an offset to `fraction` of the way down the window. Returns its own cancel function. */
export function scrollToText(list, blocks, { offset, fraction, mayGlide }) {
  const distance = () => Math.abs(fractionOfWindow(list, blocks, offset) - fraction);
  let timer;

  // Heights are estimates until blocks are drawn, so a long jump is corrected as they are.
  function scroll(correctionsLeft, animated) {
    const top = measure(list, blocks, offset) - fraction * list.getWindowSize().height;
    if (distance() > CLOSE_ENOUGH) list.scrollToOffset({ offset: Math.max(0, top), animated });
    if (!animated && correctionsLeft > 0)
      timer = setTimeout(() => scroll(correctionsLeft - 1, false), DRAWS_WITHIN);
  }

  scroll(MOST_CORRECTIONS, mayGlide && distance() < 1);
  return () => clearTimeout(timer);
}
