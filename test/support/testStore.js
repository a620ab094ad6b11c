import { createLocalBilling } from '../../dev/standIns/billing.js';
import { createSwitchableForeground } from '../../dev/standIns/foreground.js';
import { createBrowserLinks } from '../../dev/standIns/links.js';
import { createLocalNotifier } from '../../dev/standIns/notifier.js';
import { createLocalScreen } from '../../dev/standIns/screen.js';
import { createLocalShareInbox } from '../../dev/standIns/shareInbox.js';
import { createLocalWidgets } from '../../dev/standIns/widgets.js';
import { findItem, findItems } from '../../src/database/items.js';
import { openApp } from '../../src/jobs/openApp.js';
import { entriesOf } from '../../src/player/playback.js';
import { backUp, confirmImport, takeFile } from '../../src/store/commands/transfer.js';
import { openStore } from '../../src/store/openStore.js';
import { createHandSpeech } from './handSpeech.js';
import { createManualClock } from './manualClock.js';
import { createStorage } from './memoryStorage.js';
import { titlesOf } from './seed.js';
import { createTestServices, settle } from './testApp.js';
import { textFile } from './transfer.js';

/** Every service, as stand-ins. `stored` is what AsyncStorage starts with. */
export function createStoreServices({
  stored = { 'dev.plan': { source: 'lifetime', expiresAt: null } },
  prefsStorage = createStorage(stored),
  ...others
} = {}) {
  const services = createTestServices(others);
  return {
    ...services,
    billing: createLocalBilling({ clock: services.clock, storage: prefsStorage }),
    foreground: createSwitchableForeground(),
    links: createBrowserLinks(),
    notifier: createLocalNotifier(),
    prefsStorage,
    screen: createLocalScreen(),
    shareInbox: createLocalShareInbox(),
    speech: createHandSpeech(),
    widgets: createLocalWidgets(),
  };
}

/** `screens` maps each open screen to its params. */
function createNavigation(screens) {
  return {
    navigate: (name, params) => void screens.set(name, params),
    setParams: (name, params) => void screens.set(name, params),
    close: (name) => void screens.delete(name),
    isOpen: (name) => screens.has(name),
    paramsOf: (name) => screens.get(name),
  };
}

/** The whole app but its screens: what jobs take, with the store and ways to work it. */
export async function openTestStore(options) {
  const services = createStoreServices(options);
  const screens = new Map();
  const store = await openStore(services, { navigation: createNavigation(screens) });
  const app = await openApp(services);
  await settle();

  async function run(...commands) {
    for (const command of commands) {
      store.dispatch(command);
      await settle();
    }
  }

  return {
    ...app,
    screens,
    run,
    dispatch: store.dispatch,
    state: store.getState,
    stored: (id) => findItem(app.db, id),
    queue: async () =>
      titlesOf(
        await findItems(
          app.db,
          entriesOf(store.getState().playback).map(({ id }) => id),
        ),
      ),
    backUp: () => run(backUp()).then(() => app.files.shared),
    importText: (text) => run(takeFile(textFile(text)), confirmImport()),

    /** Ends this process without warning, and opens another on what it stored. */
    async restart() {
      await settle();
      const { clock, files, pictures, prefsStorage, sqlite, web } = services;
      return openTestStore({
        clock: createManualClock(clock.now()),
        files,
        pictures,
        prefsStorage,
        sqlite: sqlite.takeOver(),
        web,
      });
    },
  };
}
