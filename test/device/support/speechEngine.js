// The native half of expo-speech, with our patch.
import { installNativeModule, isIos } from './phone.js';

const apple = (identifier, name, language, quality = 'Default') => ({
  identifier: `com.apple.${identifier}`,
  name,
  language,
  quality,
});
const android = (name, language, details) => ({
  identifier: name,
  name,
  language,
  quality: 'Default',
  installed: true,
  localService: true,
  ...details,
});

const VOICES = isIos
  ? [
      apple('voice.compact.en-US.Samantha', 'Samantha', 'en-US'),
      apple('voice.enhanced.en-GB.Daniel', 'Daniel', 'en-GB', 'Enhanced'),
      apple('voice.premium.en-US.Zoe', 'Zoe', 'en-US'),
      apple('voice.compact.fr-FR.Thomas', 'Thomas', 'fr-FR'),
      apple('eloquence.en-US.Grandpa', 'Grandpa', 'en-US'),
      apple('speech.synthesis.voice.Bubbles', 'Bubbles', 'en-US'),
    ]
  : [
      android('en-us-x-iob-local', 'en-US', { quality: 'Enhanced', installed: false }),
      android('en-us-x-iog-local', 'en-US', { quality: 'Enhanced' }),
      android('en-us-x-iog-network', 'en-US', { quality: 'Enhanced', localService: false }),
      android('en-US-cloud-ava', 'en-US', { quality: 'Enhanced', localService: false }),
      android('en-US-language', 'en-US'),
      android('en-gb-x-rjs-local', 'en-GB'),
      android('fr-fr-x-vlf-local', 'fr-FR'),
    ];

export const engine = { queue: [], voices: VOICES };

/** An ordinary voice for each of `languages`, in place of the usual ones. */
export function installVoices(languages) {
  engine.voices = languages.map((language) =>
    isIos
      ? apple(`voice.${language}.Kim`, 'Kim', language)
      : android(`${language}-local`, language),
  );
}

const report = (event, id, details) =>
  speechModule.emit(`Exponent.speaking${event}`, { id, ...details });

export const speechModule = installNativeModule('ExpoSpeech', {
  ...(!isIos && { maxSpeechInputLength: 4000 }),
  getVoices: async () => engine.voices,
  // Each platform refuses one thing, by rejecting a promise that the library throws away.
  async speak(id, text, { voice, rate, pauseBefore }) {
    const isKnown = engine.voices.some(({ identifier }) => identifier === voice);
    if (isIos ? isKnown : text.length <= 4000)
      engine.queue.push({ id, text, voice, rate, pauseBefore });
  },
  async stop() {
    const dropped = engine.queue.splice(0);
    await Promise.resolve();
    for (const { id } of isIos ? dropped.slice(0, 1) : dropped) report('Stopped', id);
  },
});

export function speakNext() {
  const { id, text } = engine.queue.shift();
  report('Started', id);
  for (const { index, 0: word } of text.matchAll(/\S+/g)) {
    report('WillSayNextString', id, { charIndex: index, charLength: word.length });
  }
  report('Done', id);
}

export function speakAll() {
  while (engine.queue.length > 0) speakNext();
}
