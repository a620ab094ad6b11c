import { useWindowDimensions } from 'react-native';

const SMALLEST_WIDE_SIDE = 600;
const TABLET_LONG_SIDE = 1000;
const TABLET_WIDTH = 700;

/** phone, twoPages (an open foldable, which is nearly square) or tablet. */
export function useLayout() {
  const { width, height } = useWindowDimensions();
  if (Math.min(width, height) < SMALLEST_WIDE_SIDE) return 'phone';
  if (Math.max(width, height) < TABLET_LONG_SIDE) return width >= 640 ? 'twoPages' : 'phone';
  return width >= TABLET_WIDTH ? 'tablet' : 'phone';
}
