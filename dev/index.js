import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import App from '../App.js';
import { createClock } from '../src/device/clock.js';
import { createHttp } from '../src/device/http.js';
import { createSpeech } from '../src/device/speech.js';
import { createSqlite } from '../src/device/sqlite.js';
import { withDemoSites } from './demo/demoFetch.js';
import { becomeOnlyTab } from './onlyTab.js';
import DevPanel from './panel/DevPanel.js';
import { preferBrowserVoices } from './standIns/browserVoices.js';
import { createBrowserLinks } from './standIns/links.js';
import { createSwitchableNetwork } from './standIns/network.js';
import { createLocalControls } from './standIns/playerControls.js';
import { relayFetch } from './standIns/relayFetch.js';
import { shiftedNow } from './standIns/shiftedTime.js';
import { createTimedSpeech } from './standIns/timedSpeech.js';

const clock = createClock(shiftedNow);
const services = {
  clock,
  http: createHttp({ fetch: withDemoSites(relayFetch, clock), clock }),
  links: createBrowserLinks(),
  network: createSwitchableNetwork(),
  playerControls: createLocalControls(),
  prefsStorage: AsyncStorage,
  speech: preferBrowserVoices(createSpeech({ clock }), createTimedSpeech({ clock })),
  sqlite: createSqlite(),
};
// For the console and the browser tests.
window.earleaf = services;

function EarleafInBrowser() {
  return (
    <App services={services}>
      <DevPanel services={services} />
    </App>
  );
}

becomeOnlyTab().then(() => registerRootComponent(EarleafInBrowser));
