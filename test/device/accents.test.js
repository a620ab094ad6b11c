import { rankVoices } from '../../src/rules/voices.js';

const VOICES = ['en-AU', 'en-GB', 'en-IN', 'en-US'].map((language) => ({ language, quality: 0 }));

test.each([
  ['en-CA', 'en-US'],
  ['en-IE', 'en-GB'],
  ['en-NZ', 'en-AU'],
  ['en-GB-u-hc-h23', 'en-GB'],
  ['hi-IN', 'en-IN'],
  ['de-DE', 'en-US'],
  ['en', 'en-US'],
])('a phone set to %s starts with the %s voice', (locale, language) => {
  expect(rankVoices(VOICES, locale)[0].language).toBe(language);
});
