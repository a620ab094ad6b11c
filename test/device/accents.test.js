import { launch, playToday } from './support/app.js';
import { pressButton } from './support/audio.js';
import { engine, installVoices } from './support/speechEngine.js';
import { act } from '@testing-library/react-native';

installVoices(['en-AU', 'en-GB', 'en-IN', 'en-US']);

afterEach(() => act(() => pressButton('pause')));

test.each([
  ['en-CA', 'en-US'],
  ['en-IE', 'en-GB'],
  ['en-NZ', 'en-AU'],
  ['en-GB-u-hc-h23', 'en-GB'],
  ['hi-IN', 'en-IN'],
  ['de-DE', 'en-US'],
  ['en', 'en-US'],
])('a phone set to %s speaks in the %s voice', async (locale, language) => {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue({ locale });
  await launch();
  await playToday();
  expect(engine.queue[0].voice).toContain(language);
});
