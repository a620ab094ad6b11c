import { useWindowDimensions } from 'react-native';

const SMALLEST_WIDE_SIDE = 600;
const TABLET_LONG_SIDE = 1000;
const TABLET_WIDTH = 700;
const NARROWEST_PAGE = 320;
const SIDEWAYS_HEIGHT = 500;

/** Whether this is a phone on its side, with little height to spare. */
export function useIsSideways() {
  return useWindowDimensions().height < SIDEWAYS_HEIGHT;
}

/** The width that a sheet, dialog or notice may take. On a foldable it keeps off the fold. */
export function usePageWidth() {
  const { width } = useWindowDimensions();
  return useLayout() === 'twoPages' ? width / 2 : width;
}

/** phone, twoPages (an open foldable, which is nearly square) or tablet. */
export function useLayout() {
  const { width, height } = useWindowDimensions();
  if (Math.min(width, height) < SMALLEST_WIDE_SIDE) return 'phone';
  if (Math.max(width, height) < TABLET_LONG_SIDE)
    return width >= 2 * NARROWEST_PAGE ? 'twoPages' : 'phone';
  return width >= TABLET_WIDTH ? 'tablet' : 'phone';
}
