import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import App from './App.js';
import { refreshInBackground } from './src/device/backgroundRefresh.js';
import { createBilling } from './src/device/billing.js';
import { createFiles } from './src/device/files.js';
import { createHttp } from './src/device/http.js';
import { createLinks } from './src/device/links.js';
import { createNetwork } from './src/device/network.js';
import { createNotifier } from './src/device/notifier.js';
import { createPhoneClock } from './src/device/phoneClock.js';
import { createPlayerControls } from './src/device/playerControls.js';
import { createShareInbox } from './src/device/shareInbox.js';
import { createSpeech } from './src/device/speech.js';
import { createSqlite } from './src/device/sqlite.js';
import { createWidgets } from './src/device/widgets.js';
import { catchUp } from './src/jobs/catchUp.js';
import { openApp } from './src/jobs/openApp.js';
import { updateWidgets } from './src/jobs/widgets.js';

const clock = createPhoneClock();
const services = {
  billing: createBilling({ clock }),
  clock,
  files: createFiles(),
  http: createHttp({ fetch, clock }),
  links: createLinks(),
  network: createNetwork(),
  notifier: createNotifier(),
  playerControls: createPlayerControls({ clock }),
  prefsStorage: AsyncStorage,
  shareInbox: createShareInbox(),
  speech: createSpeech({ clock }),
  sqlite: createSqlite(),
  widgets: createWidgets({ clock, storage: AsyncStorage }),
};

refreshInBackground(async () => {
  const app = await openApp(services);
  await catchUp(app).finally(() => updateWidgets(app));
});

preventAutoHideAsync();
registerRootComponent(function Earleaf() {
  return <App services={services} />;
});
