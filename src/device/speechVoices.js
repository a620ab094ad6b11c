import { t } from '../i18n/index.js';

const ENGLISH = /^eng?(?:[-_]|$)/i;
// Google's "-language" voices stand for whichever voice is set up, which may be a network one.
const MAY_NEED_NETWORK = /-(?:network|language)$/;
const APPLE_NOVELTY = /^com\.apple\.(?:eloquence|speech\.synthesis\.voice)\./;

/** The voices worth offering among those that expo-speech lists. */
export function describeVoices(voices) {
  return voices
    .filter(({ language, localService }) => ENGLISH.test(language) && localService !== false)
    .filter(
      ({ identifier }) => !MAY_NEED_NETWORK.test(identifier) && !APPLE_NOVELTY.test(identifier),
    )
    .sort((a, b) => (a.identifier < b.identifier ? -1 : 1))
    .map((voice, index) => ({
      id: voice.identifier,
      // Android's names are codes, such as en-us-x-iog-local.
      name: ENGLISH.test(voice.name) ? t('voices.numbered', { number: index + 1 }) : voice.name,
      language: voice.language.replace('_', '-'),
      quality: qualityOf(voice),
    }));
}

// iOS reports its premium voices as Default.
function qualityOf({ identifier, quality }) {
  if (identifier.includes('premium')) return 2;
  return quality === 'Enhanced' ? 1 : 0;
}
