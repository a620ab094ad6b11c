import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Launch from '../../src/navigation/Launch.js';
import Notice from '../../src/navigation/Notice.js';
import { saveLink } from '../../src/store/commands/items.js';
import { openStore } from '../../src/store/openStore.js';
import { plainContent } from '../../src/text/plainContent.js';
import { prose } from '../support/content.js';
import { createNodeSqlite } from '../support/nodeSqlite.js';
import { createStoreServices } from '../support/testStore.js';

jest.mock('expo-font', () => ({ isLoaded: () => true, useFonts: () => [true, null] }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

function launch(sqlite) {
  const services = createStoreServices({ sqlite });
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
    store.dispatch(
      saveLink('https://a.example/', { outcome: 'ok', content: plainContent(prose(5000)) }),
    ),
  );
  expect(await screen.findByText(/out of space/)).toBeOnTheScreen();
});
