// What to try when a region has no voice of its own, before American and then British.
const NEAR_ACCENTS = {
  AU: ['NZ', 'GB'],
  IE: ['GB'],
  IN: ['GB'],
  KE: ['GB'],
  NG: ['GB'],
  NZ: ['AU', 'GB'],
  PK: ['IN', 'GB'],
  SG: ['GB'],
  ZA: ['GB'],
};

const regionOf = (locale) => /-([A-Z]{2})\b/.exec(locale)?.[1];

/** Best first: by quality, then by how near the accent is to the listener's own. */
export function rankVoices(voices, locale) {
  const home = regionOf(locale) ?? 'US';
  const accents = [home, ...(NEAR_ACCENTS[home] ?? []), 'US', 'GB'];
  function distance({ language }) {
    const place = accents.indexOf(regionOf(language));
    return place < 0 ? accents.length : place;
  }
  return [...voices].sort((a, b) => b.quality - a.quality || distance(a) - distance(b));
}

/** Of ranked voices, the chosen one while it is still installed, and otherwise the best. */
export function voiceInUse(voices, chosenId) {
  return voices.find(({ id }) => id === chosenId) ?? voices[0];
}
