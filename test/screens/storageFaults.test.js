import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createLocalBilling } from '../../dev/standIns/billing.js';
import { createBrowserLinks } from '../../dev/standIns/links.js';
import { createSwitchableNetwork } from '../../dev/standIns/network.js';
import { createLocalControls } from '../../dev/standIns/playerControls.js';
import { createLocalShareInbox } from '../../dev/standIns/shareInbox.js';
import { createLocalWidgets } from '../../dev/standIns/widgets.js';
import Launch from '../../src/navigation/Launch.js';
import Notice from '../../src/navigation/Notice.js';
import { keepLink } from '../../src/store/commands/items.js';
import { openStore } from '../../src/store/openStore.js';
import { prose } from '../support/content.js';
import { createManualClock } from '../support/manualClock.js';
import { createNodeSqlite } from '../support/nodeSqlite.js';

jest.mock('expo-font', () => ({ isLoaded: () => true, useFonts: () => [true, null] }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

function launch(sqlite) {
  const clock = createManualClock();
  const storage = { getItem: async () => null, setItem: async () => {} };
  const services = {
    billing: createLocalBilling({ clock, storage }),
    clock,
    files: { keepOnly: async () => {} },
    links: createBrowserLinks(),
    network: createSwitchableNetwork(),
    playerControls: createLocalControls(),
    prefsStorage: storage,
    shareInbox: createLocalShareInbox(),
    sqlite,
    widgets: createLocalWidgets(),
  };
  render(
    <Launch services={services}>
      <Notice />
    </Launch>,
  );
  return services;
}

test('a database that won’t open is explained, and can be tried again', async () => {
  const open = jest.fn(createNodeSqlite().open).mockRejectedValueOnce(new Error('SQLITE_IOERR'));
  launch({ open });
  expect(await screen.findByText(/Nothing has been deleted/)).toBeOnTheScreen();
  await act(async () => fireEvent.press(screen.getByLabelText('Try again')));
  expect(open).toHaveBeenCalledTimes(2);
  expect(screen.queryByText(/Nothing has been deleted/)).toBeNull();
});

test('a save that finds the disk full says so', async () => {
  const sqlite = createNodeSqlite();
  const services = launch(sqlite);
  const store = await act(() => openStore(services));
  sqlite.raw.exec('PRAGMA max_page_count = 1');
  await act(() =>
    store.dispatch(keepLink('https://a.example/', { state: 'ok', text: prose(5000) })),
  );
  expect(await screen.findByText(/out of space/)).toBeOnTheScreen();
});
