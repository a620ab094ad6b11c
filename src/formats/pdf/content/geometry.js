export const IDENTITY = [1, 0, 0, 1, 0, 0];

// The tangent of 15 degrees. Scans lean less than this, and watermarks more.
const STEEPEST_LEAN = 0.27;

/** The transform that does `m` and then `n`. */
export function multiply(m, n) {
  return [
    m[0] * n[0] + m[1] * n[2],
    m[0] * n[1] + m[1] * n[3],
    m[2] * n[0] + m[3] * n[2],
    m[2] * n[1] + m[3] * n[3],
    m[4] * n[0] + m[5] * n[2] + n[4],
    m[4] * n[1] + m[5] * n[3] + n[5],
  ];
}

export const isMatrix = (values) => values.length === 6 && values.every(Number.isFinite);

/** By how many quarter turns text that runs along this vector is turned, or -1 if it is slanted. */
export function quarterTurns(x, y) {
  if (Math.abs(y) < Math.abs(x) * STEEPEST_LEAN) return x > 0 ? 0 : 2;
  if (Math.abs(x) < Math.abs(y) * STEEPEST_LEAN) return y > 0 ? 1 : 3;
  return -1;
}

/** For each quarter turn, the transform after which text runs rightwards and y grows downwards. */
export const UPRIGHT = [
  [1, 0, 0, -1, 0, 0],
  [0, 1, 1, 0, 0, 0],
  [-1, 0, 0, 1, 0, 0],
  [0, -1, -1, 0, 0, 0],
];

/** A page's box as its reader sees it when the text is turned so. */
export function uprightBox(corners, turns) {
  const [x1, y1, x2, y2] = multiply([...corners, 0, 0], UPRIGHT[turns]);
  return {
    left: Math.min(x1, x2),
    right: Math.max(x1, x2),
    top: Math.min(y1, y2),
    bottom: Math.max(y1, y2),
  };
}
