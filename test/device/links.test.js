import { comeToFront, launchWith, openWhileRunning, settle } from './support/phone.js';
import { Linking } from 'react-native';
import { createLinks } from '../../src/device/links.js';
import { baseServices } from './support/services.js';

const PLAY = 'earleaf://play';

async function collectLinks(happen) {
  const links = [];
  const cancel = createLinks(baseServices()).onLink((url) => links.push(url));
  await settle();
  await happen();
  await comeToFront();
  cancel();
  return links;
}

test('the link that launched the app arrives once', async () => {
  await launchWith(PLAY);
  expect(await collectLinks(comeToFront)).toEqual([PLAY]);
  expect(await collectLinks(comeToFront)).toEqual([]);
});

test.each([
  ['in a running app', openWhileRunning],
  ['when the activity is rebuilt', launchWith],
])('a repeated link arrives each time %s', async (_, open) => {
  expect(await collectLinks(() => open(PLAY).then(() => open(PLAY)))).toEqual([PLAY, PLAY]);
});

test('only web addresses are opened', async () => {
  const links = createLinks(baseServices());
  await links.open('https://example.com/story');
  await expect(links.open('tel:123')).rejects.toMatchObject({ code: 'invalidAddress' });
  expect(Linking.openURL.mock.calls).toEqual([['https://example.com/story']]);
});
