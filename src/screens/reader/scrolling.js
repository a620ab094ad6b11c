// Positions in a FlashList of paragraphs, by offset in the text.

const DRAWS_WITHIN = 60;
const MOST_CORRECTIONS = 8;
const CLOSE_ENOUGH = 0.02;

function measure(list, paragraphs, offset) {
  const index = Math.max(
    0,
    paragraphs.findLastIndex(({ start }) => start <= offset),
  );
  const { start, end } = paragraphs[index];
  const { y, height } = list.getLayout(index);
  return list.getFirstItemOffset() + y + ((offset - start) / (end - start)) * height;
}

/** How far down the window an offset is: 0 at its top and 1 at its bottom. */
export function fractionOfWindow(list, paragraphs, offset) {
  const below = measure(list, paragraphs, offset) - list.getAbsoluteLastScrollOffset();
  return below / list.getWindowSize().height;
}

/** Brings an offset to `fraction` of the way down the window. Returns its own cancel function. */
export function scrollToText(list, paragraphs, { offset, fraction, mayGlide }) {
  const distance = () => Math.abs(fractionOfWindow(list, paragraphs, offset) - fraction);
  let timer;

  // Heights are estimates until paragraphs are drawn, so a long jump is corrected as they are.
  function scroll(correctionsLeft, animated) {
    const top = measure(list, paragraphs, offset) - fraction * list.getWindowSize().height;
    if (distance() > CLOSE_ENOUGH) list.scrollToOffset({ offset: Math.max(0, top), animated });
    if (!animated && correctionsLeft > 0)
      timer = setTimeout(() => scroll(correctionsLeft - 1, false), DRAWS_WITHIN);
  }

  scroll(MOST_CORRECTIONS, mayGlide && distance() < 1);
  return () => clearTimeout(timer);
}
