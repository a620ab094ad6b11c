import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import App from './App.js';
import { refreshInBackground } from './src/device/backgroundRefresh.js';
import { createBilling } from './src/device/billing.js';
import { createFiles } from './src/device/files.js';
import { createForeground } from './src/device/foreground.js';
import { createHttp } from './src/device/http.js';
import { createLinks } from './src/device/links.js';
import { createNetwork } from './src/device/network.js';
import { createNotifier } from './src/device/notifier.js';
import { createPhoneClock } from './src/device/phoneClock.js';
import { createPhoneLog } from './src/device/phoneLog.js';
import { createPictures } from './src/device/pictures.js';
import { createPlayerControls } from './src/device/playerControls.js';
import { createScreen } from './src/device/screen.js';
import { createShareInbox } from './src/device/shareInbox.js';
import { createSpeech } from './src/device/speech.js';
import { createSqlite } from './src/device/sqlite.js';
import { createWidgets } from './src/device/widgets.js';
import { catchUp } from './src/jobs/catchUp.js';
import { openApp } from './src/jobs/openApp.js';
import { updateWidgets } from './src/jobs/widgets.js';

const foreground = createForeground();
const clock = createPhoneClock({ foreground });
const log = createPhoneLog({ clock });
const services = {
  billing: createBilling({ clock, log }),
  clock,
  files: createFiles({ clock, log }),
  foreground,
  http: createHttp({ fetch, clock }),
  links: createLinks({ foreground }),
  log,
  network: createNetwork({ foreground, log }),
  notifier: createNotifier(),
  pictures: createPictures(),
  playerControls: createPlayerControls({ clock, log }),
  prefsStorage: AsyncStorage,
  screen: createScreen(),
  shareInbox: createShareInbox({ foreground, log }),
  speech: createSpeech({ clock }),
  sqlite: createSqlite(),
  widgets: createWidgets({ clock, log, storage: AsyncStorage }),
};

refreshInBackground(services, async () => {
  const app = await openApp(services);
  await catchUp(app).finally(() => updateWidgets(app));
});

preventAutoHideAsync();
registerRootComponent(function Earleaf() {
  return <App services={services} />;
});
