import { createSwitchableNetwork } from '../../dev/standIns/network.js';
import { createLocalControls } from '../../dev/standIns/playerControls.js';
import { createHttp } from '../../src/device/http.js';
import { openApp } from '../../src/jobs/openApp.js';
import { createManualClock } from './manualClock.js';
import { createMemoryFiles, createMemoryPictures } from './memoryFiles.js';
import { createStorage } from './memoryStorage.js';
import { createNodeSqlite } from './nodeSqlite.js';
import { createTestLog } from './testLog.js';
import { createWeb } from './web.js';

/** The services that jobs use, on a real SQLite, with `web` as everything they can reach. */
export function createTestServices({
  clock = createManualClock(),
  web = createWeb(),
  fetch = web.fetch,
  network = createSwitchableNetwork(),
  ...services
} = {}) {
  return {
    billing: { currentPlan: async () => null },
    clock,
    files: createMemoryFiles(),
    http: createHttp({ fetch: network.carry(fetch), clock }),
    log: createTestLog(),
    network,
    pictures: createMemoryPictures(),
    prefsStorage: createStorage(),
    playerControls: createLocalControls(),
    sqlite: createNodeSqlite(),
    web,
    ...services,
  };
}

export const openTestApp = (services) => openApp(createTestServices(services));

/** Resolves when the promises that are ready to run have run. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));

/** Lets time pass a little at a time, so that what waits on one deadline can set the next. */
export async function passTime({ clock }, time, step = 100) {
  for (let passed = 0; passed < time; passed += step) {
    await settle();
    clock.advance(step);
  }
  await settle();
}
