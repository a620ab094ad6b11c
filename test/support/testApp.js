import { createSwitchableNetwork } from '../../dev/standIns/network.js';
import { createLocalControls } from '../../dev/standIns/playerControls.js';
import { createHttp } from '../../src/device/http.js';
import { openApp } from '../../src/jobs/openApp.js';
import { createManualClock } from './manualClock.js';
import { createNodeSqlite } from './nodeSqlite.js';
import { createWeb } from './web.js';

/** The `app` that jobs take, on a real SQLite, with `web` as everything it can reach. */
export function openTestApp({
  clock = createManualClock(),
  web = createWeb(),
  fetch = web.fetch,
  ...services
} = {}) {
  return openApp({
    billing: { currentPlan: async () => null },
    clock,
    web,
    http: createHttp({ fetch, clock }),
    network: createSwitchableNetwork(),
    playerControls: createLocalControls(),
    sqlite: createNodeSqlite(),
    ...services,
  });
}

/** Resolves when the promises that are ready to run have run. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));
