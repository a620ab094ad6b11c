const TIFF = 2;

// PNG's ways of guessing a byte from its neighbours, by the number that starts each row.
const GUESSES = [
  () => 0,
  (left) => left,
  (left, above) => above,
  (left, above) => (left + above) >> 1,
  (left, above, corner) => {
    const miss = (value) => Math.abs(left + above - corner - value);
    if (miss(left) <= miss(above) && miss(left) <= miss(corner)) return left;
    return miss(above) <= miss(corner) ? above : corner;
  },
];

/** Restores rows that were stored as differences, as cross-reference streams usually are. */
export function undoPrediction(input, settings) {
  const predictor = settings.number('Predictor');
  if (predictor < TIFF) return input;
  const sampleBits = settings.number('Colors', 1) * settings.number('BitsPerComponent', 8);
  const step = Math.ceil(sampleBits / 8);
  const width = Math.ceil((sampleBits * settings.number('Columns', 1)) / 8);
  if (!(width > 0)) throw new Error('Predicted rows have no width');

  const output = new Uint8Array(input.length);
  let to = 0;
  for (let from = 0; from < input.length;) {
    const guess = GUESSES[predictor === TIFF ? 1 : input[from]];
    if (predictor !== TIFF) from += 1;
    for (let column = 0; column < width && from < input.length; column += 1, from += 1, to += 1) {
      const left = column < step ? 0 : output[to - step];
      const above = to < width ? 0 : output[to - width];
      const corner = column < step || to < width ? 0 : output[to - width - step];
      output[to] = input[from] + guess(left, above, corner);
    }
  }
  return output.subarray(0, to);
}
