import { addTo, commonest } from './counts.js';

/** The `face` of most of these lines' words, and the fraction set as mathematics, `mathShare`. */
export function styleOf(lines) {
  const lengths = new Map();
  let math = 0;
  let total = 0;
  for (const { runs } of lines) {
    for (const { font, length } of runs) {
      total += length;
      if (font.face.isMath) math += length;
      else addTo(lengths, font.face, length);
    }
  }
  return { face: commonest(lengths) ?? lines[0].runs[0].font.face, mathShare: math / total };
}
