import { imageDimensionsFromData } from 'image-dimensions';

const MOST_PIXELS = 40_000_000;
const SMALLEST_SIDE = 8;
const ICO_SIGNATURE = '0,0,1,0';

/** A picture's `{ width, height }`, or null if it is a tracking pixel or nothing that can be shown. */
export function measurePicture(bytes) {
  if (bytes.subarray(0, 4).join() === ICO_SIGNATURE) return { width: 32, height: 32 };
  const { width, height } = imageDimensionsFromData(bytes) ?? {};
  return Math.min(width, height) >= SMALLEST_SIDE && width * height <= MOST_PIXELS
    ? { width, height }
    : null;
}
