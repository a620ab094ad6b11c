/** Best first: by quality, then by the listener's own accent. */
export function rankVoices(voices, locale) {
  const accent = locale.startsWith('en-') ? locale.slice(0, 5) : 'en-US';
  const isLocal = ({ language }) => language === accent;
  return [...voices].sort((a, b) => b.quality - a.quality || isLocal(b) - isLocal(a));
}

/** Of ranked voices, the chosen one while it is still installed, and otherwise the best. */
export function voiceInUse(voices, chosenId) {
  return voices.find(({ id }) => id === chosenId) ?? voices[0];
}
