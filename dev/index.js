import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import App from '../App.js';
import { createClock } from '../src/device/clock.js';
import { createHttp } from '../src/device/http.js';
import { createLog } from '../src/device/log.js';
import { createSpeech } from '../src/device/speech.js';
import { createSqlite } from '../src/device/sqlite.js';
import { withDemoSites } from './demo/demoFetch.js';
import { becomeOnlyTab } from './onlyTab.js';
import DevPanel from './panel/DevPanel.js';
import { createLocalBilling } from './standIns/billing.js';
import { preferBrowserVoices } from './standIns/browserVoices.js';
import { createBrowserFiles } from './standIns/files.js';
import { createSwitchableForeground } from './standIns/foreground.js';
import { createBrowserLinks } from './standIns/links.js';
import { browserLogFile } from './standIns/logFile.js';
import { createSwitchableNetwork } from './standIns/network.js';
import { createLocalNotifier } from './standIns/notifier.js';
import { createBrowserPictures } from './standIns/pictures.js';
import { createLocalControls } from './standIns/playerControls.js';
import { relayFetch } from './standIns/relayFetch.js';
import { createLocalScreen } from './standIns/screen.js';
import { createLocalShareInbox } from './standIns/shareInbox.js';
import { shiftedNow } from './standIns/shiftedTime.js';
import { withTimedPauses } from './standIns/timedPauses.js';
import { createTimedSpeech } from './standIns/timedSpeech.js';
import { createLocalWidgets } from './standIns/widgets.js';

const clock = createClock(shiftedNow);
const network = createSwitchableNetwork();
const services = {
  billing: createLocalBilling({ clock, storage: AsyncStorage }),
  clock,
  files: createBrowserFiles(),
  foreground: createSwitchableForeground(),
  http: createHttp({ fetch: network.carry(withDemoSites(relayFetch, clock)), clock }),
  links: createBrowserLinks(),
  log: createLog({ clock, file: browserLogFile }),
  network,
  notifier: createLocalNotifier(),
  pictures: createBrowserPictures(),
  playerControls: createLocalControls(),
  prefsStorage: AsyncStorage,
  screen: createLocalScreen(),
  shareInbox: createLocalShareInbox(),
  speech: preferBrowserVoices(
    withTimedPauses(createSpeech({ clock }), clock),
    createTimedSpeech({ clock }),
  ),
  sqlite: createSqlite(),
  widgets: createLocalWidgets(),
};
// For the console and the browser tests.
window.earleaf = services;

document.addEventListener('visibilitychange', () =>
  services.foreground.setActive(document.visibilityState === 'visible'),
);
window.addEventListener('error', ({ error }) => services.log.crash(error));
window.addEventListener('unhandledrejection', ({ reason }) => services.log.crash(reason));

function EarleafInBrowser() {
  return (
    <App services={services}>
      <DevPanel services={services} />
    </App>
  );
}

becomeOnlyTab().then(() => registerRootComponent(EarleafInBrowser));
