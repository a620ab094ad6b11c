import { launch, press, see } from './support/app.js';
import { store } from './support/appStore.js';
import { isIos } from './support/phone.js';
import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { collectNotices } from '../../scripts/legal/notices.js';
import legal from '../../src/data/legal.json';

describe('what scripts/writeLegal.js wrote is up to date', () => {
  test.each(['PRIVACY.md', 'TERMS.md'])('the Paywall leads to all of %s', async (file) => {
    const [title, ...lines] = readFileSync(file, 'utf8').replace(/^#+ /gm, '').trim().split(/\n+/);
    await launch();
    await press('Settings', 'Free', title);
    for (const line of lines) expect(screen.getByText(line)).toBeOnTheScreen();

    const sections = legal[file.replace('.md', '').toLowerCase()];
    expect(sections.flatMap(Object.values).flat()).toEqual(lines);
  });

  test('the notices are those of the production dependencies', () => {
    expect(legal.notices).toEqual(collectNotices());
  });
});

test('a subscriber can go to the store’s page for the subscription', async () => {
  await launch();
  await press('Settings');
  await see('Free');
  expect(screen.queryByText('Manage subscription')).toBeNull();

  await press('Free', /free trial$/, 'Manage subscription');
  expect(isIos ? Linking.openURL.mock.lastCall[0] : store.managed).toEqual(
    isIos
      ? 'https://apps.apple.com/account/subscriptions'
      : { skuAndroid: 'app.earleaf.yearly', packageNameAndroid: 'app.earleaf' },
  );
});
