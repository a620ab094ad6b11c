import { t } from '../i18n/index.js';

const ENGLISH = /^eng?(?:[-_]|$)/i;
// Google's "-language" voices stand for whichever voice is set up, which may be a network one.
const GOOGLE_ALIAS = /-language$/;
const APPLE_NOVELTY = /^com\.apple\.(?:eloquence|speech\.synthesis\.voice)\./;

/** The voices worth offering among those that expo-speech lists. */
export function describeVoices(voices) {
  return voices
    .filter(({ language, identifier }) => ENGLISH.test(language) && !APPLE_NOVELTY.test(identifier))
    .filter(isOnDevice)
    .sort((a, b) => (a.identifier < b.identifier ? -1 : 1))
    .map((voice, index) => ({
      id: voice.identifier,
      // Android's names are codes, such as en-us-x-iog-local.
      name: ENGLISH.test(voice.name) ? t('voices.numbered', { number: index + 1 }) : voice.name,
      language: voice.language.replace('_', '-'),
      quality: qualityOf(voice),
    }));
}

// Our patch adds these flags on Android. iOS has neither, and lists only what is on the device.
function isOnDevice({ identifier, installed = true, localService = true }) {
  return installed && localService && !GOOGLE_ALIAS.test(identifier);
}

// iOS reports its premium voices as Default.
function qualityOf({ identifier, quality }) {
  if (identifier.includes('premium')) return 2;
  return quality === 'Enhanced' ? 1 : 0;
}
