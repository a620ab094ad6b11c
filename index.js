import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import App from './App.js';
import { createClock } from './src/device/clock.js';
import { createHttp } from './src/device/http.js';
import { createLinks } from './src/device/links.js';
import { createNetwork } from './src/device/network.js';
import { createPlayerControls } from './src/device/playerControls.js';
import { createSpeech } from './src/device/speech.js';
import { createSqlite } from './src/device/sqlite.js';

const clock = createClock();
const services = {
  clock,
  http: createHttp({ fetch, clock }),
  links: createLinks(),
  network: createNetwork(),
  playerControls: createPlayerControls({ clock }),
  prefsStorage: AsyncStorage,
  speech: createSpeech({ clock }),
  sqlite: createSqlite(),
};

preventAutoHideAsync();
registerRootComponent(function Earleaf() {
  return <App services={services} />;
});
